import type { Message } from '../../../types/messages';
import type { ConversationAccess } from '../conversation-context';

const EDIT_WINDOW_MS = 24 * 60 * 60_000;

interface MessagePermissions {
  /** React and pin. */
  canAnnotate: boolean;
  canMarkUnread: boolean;
  canEdit: boolean;
  canDelete: boolean;
}

/** Returns which actions to offer `userId`. The server enforces the same rules. */
export function getMessagePermissions(
  { senderId, threadParentId, createdAt, deletedAt, agentAnswer }: Message,
  { isMember, canWrite, canModerate }: ConversationAccess,
  userId: string,
  serverTime: number,
): MessagePermissions {
  const isOwn = senderId === userId;
  const canChange = canWrite && !deletedAt;
  return {
    canAnnotate: canChange,
    // Only other people's top-level messages count as unread.
    canMarkUnread: isMember && !isOwn && !deletedAt && !threadParentId,
    canEdit: canChange && isOwn && serverTime - Date.parse(createdAt) < EDIT_WINDOW_MS,
    canDelete: canChange && (isOwn || canModerate || agentAnswer?.requestedBy === userId),
  };
}
