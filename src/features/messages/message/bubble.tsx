import type { ReactNode } from 'react';
import { Keyboard, View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles } from '../../../theme/create-styles';
import { bubbleMetrics, radii, sizes, spacing } from '../../../theme/metrics';
import { Pressable } from '../../../ui/pressable';

export const AVATAR_SIZE = 34;

const JOINED_CORNER_RADIUS = 6;

export interface GroupPosition {
  isGroupStart: boolean;
  isGroupEnd: boolean;
}

interface MessagePressableProps {
  onPress?: () => void;
  onLongPress: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Takes a message's long press. It is no accessibility element, which would hide the links and buttons inside it. */
export function MessagePressable({ onPress = Keyboard.dismiss, ...pressableProps }: MessagePressableProps): ReactNode {
  return <Pressable accessible={false} role="none" onPress={onPress} {...pressableProps} />;
}

interface BubbleProps extends GroupPosition, Omit<MessagePressableProps, 'style'> {
  isOwn: boolean;
  /** Draws an outline in place of the fill. */
  isDeleted?: boolean;
}

export function Bubble({ isOwn, isDeleted, isGroupStart, isGroupEnd, ...pressableProps }: BubbleProps): ReactNode {
  const styles = useStyles();
  const fillStyle = isOwn
    ? [styles.ownBubble, !isGroupStart && styles.ownJoinedAbove]
    : [styles.otherBubble, !isGroupEnd && styles.otherJoinedBelow];

  return <MessagePressable style={[styles.bubble, isDeleted ? styles.deletedBubble : fillStyle]} {...pressableProps} />;
}

/** Aligns a bubble, and the lines above and below it, to its sender's side. */
export function BubbleColumn({ isOwn, children }: { isOwn: boolean; children: ReactNode }): ReactNode {
  const styles = useStyles();
  return <View style={[styles.column, isOwn ? styles.ownColumn : styles.otherColumn]}>{children}</View>;
}

const useStyles = createStyles(({ colors }) => ({
  column: { width: `${bubbleMetrics.maxWidthPercent}%`, gap: spacing.xxs },
  ownColumn: { alignSelf: 'flex-end', alignItems: 'flex-end' },
  otherColumn: { marginLeft: AVATAR_SIZE + spacing.sm, alignItems: 'flex-start' },
  bubble: {
    maxWidth: '100%',
    minWidth: sizes.touchTarget,
    gap: spacing.xs,
    paddingHorizontal: bubbleMetrics.paddingHorizontal,
    paddingVertical: bubbleMetrics.paddingVertical,
    borderRadius: radii.bubble,
    borderCurve: 'continuous',
  },
  ownBubble: { borderBottomRightRadius: JOINED_CORNER_RADIUS, backgroundColor: colors.primaryContainer },
  ownJoinedAbove: { borderTopRightRadius: JOINED_CORNER_RADIUS },
  otherBubble: { borderTopLeftRadius: JOINED_CORNER_RADIUS, backgroundColor: colors.surface },
  otherJoinedBelow: { borderBottomLeftRadius: JOINED_CORNER_RADIUS },
  deletedBubble: { borderWidth: sizes.divider, borderColor: colors.border },
}));
