import type { RoomTransaction } from '../rooms/change-room.js';
import { getUser } from '../users/read-users.js';
import { createPlainContent } from './message-content.js';
import { postMessage } from './post-message.js';

/** Posts the system message "<user's name> <actionText>", such as "Maya Lind joined". It never counts as unread. */
export async function postNotice(transaction: RoomTransaction, userId: string, actionText: string): Promise<void> {
  const { displayName } = await getUser(transaction.database, userId);
  const content = createPlainContent(`${displayName} ${actionText}`);
  await postMessage(transaction, { sender: { kind: 'system', id: userId }, content });
}
