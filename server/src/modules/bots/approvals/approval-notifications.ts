import type { ApprovalRow } from '../../../db/schema/bots.js';
import { truncateText } from '../../../lib/text.js';
import { requireMessage } from '../../messages/read-message.js';
import type { Message } from '../../messages/schemas.js';
import { notifyUsers, resolveNotifications, type NewNotification } from '../../notifications/write-notifications.js';
import type { RoomTransaction } from '../../rooms/change-room.js';
import { getUser } from '../../users/read-users.js';

const MAX_TITLE_LENGTH = 120;

function createNotification(approval: ApprovalRow, message: Message, body: string): NewNotification {
  const title = truncateText(message.plainText.replace(/\s+/g, ' '), MAX_TITLE_LENGTH);
  return { kind: 'approval', subjectId: approval.id, message, title, body };
}

/** Adds the request to the Activity of `userIds`, except for the requester, who cannot decide it. */
export async function notifyApprovers(
  transaction: RoomTransaction,
  approval: ApprovalRow,
  userIds: string[],
): Promise<void> {
  const { messageId, requestedBy, escalatedAt } = approval;
  const message = await requireMessage(transaction.database, messageId);
  const requester = requestedBy ? await getUser(transaction.database, requestedBy) : undefined;
  const requesterName = requester?.displayName ?? message.senderName;
  const body = escalatedAt
    ? `Escalated to you: ${requesterName} is still waiting`
    : `${requesterName} asks for approval`;
  const recipientIds = userIds.filter((userId) => userId !== requestedBy);
  await notifyUsers(transaction, recipientIds, { ...createNotification(approval, message, body), needsAction: true });
}

/** Resolves the approvers' notifications with `outcomeText`, and tells the requester. */
export async function notifyAboutOutcome(
  transaction: RoomTransaction,
  approval: ApprovalRow,
  outcomeText: string,
): Promise<void> {
  await resolveNotifications(transaction, approval.id, outcomeText);
  if (!approval.requestedBy) return;
  const message = await requireMessage(transaction.database, approval.messageId);
  await notifyUsers(transaction, [approval.requestedBy], createNotification(approval, message, outcomeText));
}
