import { formatCount } from '../../../lib/format-count';

export function formatReplyCount(replyCount: number): string {
  return replyCount === 0 ? 'No replies yet' : formatCount(replyCount, 'reply', 'replies');
}
