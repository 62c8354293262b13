import { memo, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { isAutomatedSender, SenderAvatar, SenderBadge, useSenderName } from '../../../components/message-sender';
import { showUserCard } from '../../../components/user-card';
import { formatTime } from '../../../lib/format-date';
import { useCurrentUserId } from '../../../store/session-store';
import type { OverlaidMessage } from '../../../sync/messages/message-overlay';
import { createStyles } from '../../../theme/create-styles';
import { radii, sizes, spacing } from '../../../theme/metrics';
import { Pressable } from '../../../ui/pressable';
import { Text } from '../../../ui/text';
import { useHasLargeText } from '../../../ui/use-has-large-text';
import { useMessageActions } from '../actions/use-message-actions';
import { AVATAR_SIZE, Bubble, BubbleColumn, MessagePressable, type GroupPosition } from './bubble';
import { QueuedStatus, SentStatus } from './delivery-status';
import { MessageChips } from './message-chips';
import { MessageContent } from './message-content';

interface MessageItemProps extends GroupPosition {
  message: OverlaidMessage;
}

/** A delivered message: a notice, an agent's or bot's card, or a person's bubble. */
export const MessageItem = memo(function MessageItem({ message, ...position }: MessageItemProps): ReactNode {
  if (message.senderKind === 'system') {
    return (
      <Text variant="caption" color="textTertiary" align="center">
        {message.plainText}
      </Text>
    );
  }
  if (isAutomatedSender(message.senderKind)) return <CardMessage message={message} />;
  return <BubbleMessage message={message} {...position} />;
});

function CardMessage({ message }: { message: OverlaidMessage }): ReactNode {
  const styles = useStyles();
  const showActions = useMessageActions(message);

  return (
    <View style={styles.cardColumn}>
      <MessagePressable onLongPress={showActions} style={styles.card}>
        <View style={styles.senderLine}>
          <SenderAvatar sender={message} size={28} />
          <SenderLabels message={message} />
        </View>
        <MessageContent message={message} onLongPress={showActions} />
      </MessagePressable>
      <MessageChips message={message} isOwn={false} />
    </View>
  );
}

function BubbleMessage({ message, ...position }: MessageItemProps): ReactNode {
  const styles = useStyles();
  const showActions = useMessageActions(message);
  const isOwn = useCurrentUserId() === message.senderId;
  const isDeleted = message.deletedAt !== null;
  const showsSender = !isOwn && position.isGroupStart;
  const showsSentStatus = isOwn && position.isGroupEnd && !isDeleted && !message.pendingEdit;

  return (
    <View>
      {showsSender && <AvatarButton message={message} />}
      <BubbleColumn isOwn={isOwn}>
        {showsSender && !isDeleted && <SenderLabels message={message} style={styles.bubbleSenderLabels} />}
        <Bubble isOwn={isOwn} isDeleted={isDeleted} onLongPress={showActions} {...position}>
          <MessageContent message={message} onLongPress={showActions} />
        </Bubble>
        <MessageChips message={message} isOwn={isOwn} />
        {message.pendingEdit && <QueuedStatus item={message.pendingEdit} />}
        {showsSentStatus && <SentStatus createdAt={message.createdAt} />}
      </BubbleColumn>
    </View>
  );
}

function AvatarButton({ message }: { message: OverlaidMessage }): ReactNode {
  const styles = useStyles();
  const senderName = useSenderName(message);

  return (
    <Pressable
      aria-label={`About ${senderName}`}
      onPress={() => showUserCard(message.senderId)}
      style={styles.avatarButton}
    >
      <SenderAvatar sender={message} size={AVATAR_SIZE} />
    </Pressable>
  );
}

function SenderLabels({ message, style }: { message: OverlaidMessage; style?: StyleProp<ViewStyle> }): ReactNode {
  const styles = useStyles();
  const senderName = useSenderName(message);
  const hasLargeText = useHasLargeText();

  return (
    <View style={[styles.senderLabels, hasLargeText && styles.wrappingLabels, style]}>
      <Text variant="label" numberOfLines={1} style={styles.senderName}>
        {senderName}
      </Text>
      <SenderBadge sender={message} />
      <Text variant="caption" color="textTertiary">
        {formatTime(message.createdAt)}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  cardColumn: { gap: spacing.xxs },
  card: {
    gap: spacing.sm,
    padding: 14,
    borderRadius: radii.bubble,
    borderCurve: 'continuous',
    backgroundColor: colors.surface,
  },
  avatarButton: { position: 'absolute', width: sizes.touchTarget, height: sizes.touchTarget },
  senderLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  senderLabels: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', columnGap: spacing.sm },
  wrappingLabels: { flexWrap: 'wrap' },
  bubbleSenderLabels: { maxWidth: '100%', paddingLeft: spacing.xs },
  senderName: { flexShrink: 1 },
}));
