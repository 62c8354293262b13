import { runAction } from '../../../components/run-action';
import { setReaction } from '../../../sync/messages/message-writes';
import type { Message } from '../../../types/messages';
import { playSelectionHaptic } from '../../../ui/haptics';

export function hasReacted(message: Message, emoji: string, userId: string): boolean {
  return message.reactions.some((reaction) => reaction.emoji === emoji && reaction.userIds.includes(userId));
}

export function toggleReaction(message: Message, emoji: string, userId: string): void {
  playSelectionHaptic();
  void runAction(() => setReaction(message, emoji, !hasReacted(message, emoji, userId)));
}
