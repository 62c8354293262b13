import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { UserAvatar } from '../../../components/user-avatar';
import { formatCount } from '../../../lib/format-count';
import { useCurrentUserId } from '../../../store/session-store';
import { createStyles } from '../../../theme/create-styles';
import { radii, sizes, spacing } from '../../../theme/metrics';
import type { Message } from '../../../types/messages';
import { AvatarStack } from '../../../ui/avatar';
import { Icon } from '../../../ui/icon';
import { Pressable } from '../../../ui/pressable';
import { Text } from '../../../ui/text';
import { useConversation } from '../conversation-context';
import { showReactionsSheet } from '../reactions/reactions-sheet';
import { toggleReaction } from '../reactions/toggle-reaction';
import { formatReplyCount } from './format-reply-count';

const CHIP_HEIGHT = 28;
const TOUCH_PADDING = (sizes.touchTarget - CHIP_HEIGHT) / 2;

/** The reactions and the thread summary below a message. */
export function MessageChips({ message, isOwn }: { message: Message; isOwn: boolean }): ReactNode {
  const styles = useStyles();
  const { isThread } = useConversation();
  const showsThread = !isThread && message.replyCount > 0;
  if (message.reactions.length === 0 && !showsThread) return null;

  return (
    <View style={[styles.chips, isOwn && styles.ownChips]}>
      {message.reactions.map((reaction) => (
        <ReactionChip key={reaction.emoji} message={message} {...reaction} />
      ))}
      {showsThread && <ThreadChip message={message} />}
    </View>
  );
}

function ReactionChip({ message, emoji, userIds }: { message: Message; emoji: string; userIds: string[] }): ReactNode {
  const styles = useStyles();
  const { canWrite } = useConversation();
  const currentUserId = useCurrentUserId();
  const isSelected = userIds.includes(currentUserId);

  return (
    <Pressable
      aria-label={`${emoji} ${formatCount(userIds.length, 'reaction')}${isSelected ? ', including yours' : ''}`}
      longPressLabel="See who reacted"
      onPress={() => (canWrite ? toggleReaction(message, emoji, currentUserId) : showReactionsSheet(message))}
      onLongPress={() => showReactionsSheet(message)}
      style={styles.touchTarget}
    >
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        <Text variant="label" color={isSelected ? 'primary' : 'textPrimary'}>{`${emoji} ${userIds.length}`}</Text>
      </View>
    </Pressable>
  );
}

function ThreadChip({ message: { id, replyCount, replierIds } }: { message: Message }): ReactNode {
  const styles = useStyles();

  return (
    <Pressable
      accessibilityHint="Opens the thread"
      onPress={() => router.navigate(`/threads/${id}`)}
      style={styles.touchTarget}
    >
      <View style={[styles.chip, styles.threadChip]}>
        {replierIds.length > 0 ? (
          <AvatarStack>
            {replierIds.map((userId) => (
              <UserAvatar key={userId} userId={userId} size={20} />
            ))}
          </AvatarStack>
        ) : (
          <Icon icon={MessageCircle} size={16} color="primary" />
        )}
        <Text variant="label" color="primary">
          {formatReplyCount(replyCount)}
        </Text>
      </View>
    </Pressable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  chips: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  ownChips: { justifyContent: 'flex-end' },
  // The touch target is taller than the space that the chip takes.
  touchTarget: { paddingVertical: TOUCH_PADDING, marginVertical: spacing.xxs - TOUCH_PADDING },
  chip: {
    minHeight: CHIP_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    borderRadius: radii.capsule,
    backgroundColor: colors.surface,
  },
  selectedChip: { backgroundColor: colors.primaryContainer },
  threadChip: { paddingLeft: 6 },
}));
