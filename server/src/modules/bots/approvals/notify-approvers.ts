import type { ApprovalRow } from '../../../db/schema/bots.js';
import { truncateText } from '../../../lib/text.js';
import { requireMessage } from '../../messages/read-message.js';
import { notifyUsers } from '../../notifications/write-notifications.js';
import type { RoomTransaction } from '../../rooms/change-room.js';
import { getUser } from '../../users/read-users.js';

const MAX_TITLE_LENGTH = 120;

/** Adds the request to the Activity of `userIds`, except for the requester, who cannot decide it. */
export async function notifyApprovers(
  transaction: RoomTransaction,
  { id, messageId, requestedBy, escalatedAt }: ApprovalRow,
  userIds: string[],
): Promise<void> {
  const message = await requireMessage(transaction.database, messageId);
  const requester = requestedBy ? await getUser(transaction.database, requestedBy) : undefined;
  const requesterName = requester?.displayName ?? message.senderName;
  const recipientIds = userIds.filter((userId) => userId !== requestedBy);
  await notifyUsers(transaction, recipientIds, {
    kind: 'approvalRequested',
    subjectId: id,
    message,
    title: truncateText(message.plainText.replace(/\s+/g, ' '), MAX_TITLE_LENGTH),
    body: escalatedAt ? `Escalated to you: ${requesterName} is still waiting` : `${requesterName} asks for approval`,
    needsAction: true,
  });
}
