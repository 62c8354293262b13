import ArrowDown from 'lucide-react-native/icons/arrow-down';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { useRoomEntry } from '../../../sync/rooms/use-room-entries';
import { createStyles } from '../../../theme/create-styles';
import { durations, floatingShadow, sizes, spacing } from '../../../theme/metrics';
import { CountBadge } from '../../../ui/badge';
import { IconButton } from '../../../ui/icon-button';
import { useConversation } from '../conversation-context';
import { AboveKeyboardView } from '../keyboard-layout';

export function JumpToLatestButton({ roomId, onPress }: { roomId: string; onPress: () => void }): ReactNode {
  const styles = useStyles();
  const { isThread } = useConversation();
  const entry = useRoomEntry(roomId);
  const unreadCount = entry && !isThread ? entry.unreadCount : 0;

  return (
    <AboveKeyboardView style={styles.container}>
      <Animated.View entering={FadeIn.duration(durations.short)}>
        <IconButton icon={ArrowDown} label="Jump to latest" onPress={onPress} style={styles.button} />
        <View style={styles.badge}>
          <CountBadge count={unreadCount} label={`${unreadCount} unread below`} />
        </View>
      </Animated.View>
    </AboveKeyboardView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { position: 'absolute', right: spacing.page, bottom: spacing.md },
  // The border separates the button from a bubble of the same color beneath it.
  button: {
    borderWidth: sizes.divider,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: floatingShadow,
  },
  badge: { position: 'absolute', top: -spacing.lg, alignSelf: 'center', pointerEvents: 'none' },
}));
