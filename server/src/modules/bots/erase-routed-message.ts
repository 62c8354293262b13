import type { ServerContext } from '../context.js';
import { updateMessage } from '../messages/change-message.js';
import { eraseMessageContent } from '../messages/erase-message-content.js';
import { findMessage } from '../messages/read-message.js';
import { changeRoom } from '../rooms/change-room.js';

export async function eraseRoutedMessage(context: ServerContext, messageId: string): Promise<void> {
  const message = await findMessage(context.database, messageId);
  if (!message || message.deletedAt) return;
  await changeRoom(context, message.roomId, async (transaction) => {
    await eraseMessageContent(transaction, [messageId]);
    await updateMessage(transaction, messageId, 'message.deleted');
  });
}
