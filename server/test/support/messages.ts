import type { Message, MessagePage, SendMessageInput } from '../../src/modules/messages/schemas.js';
import { createEntity, type TestClient } from './client.js';
import { createRoomFixture } from './rooms.js';
import type { TestServer } from './server.js';

export function sendTestMessage(
  sender: TestClient,
  room: { id: string },
  text = 'Hello',
  fields: Partial<SendMessageInput> = {},
): Promise<Message> {
  return createEntity(sender, `/rooms/${room.id}/messages`, { clientTempId: crypto.randomUUID(), text, ...fields });
}

export function sendTestReply(sender: TestClient, parent: Message, text = 'Reply') {
  return sendTestMessage(sender, { id: parent.roomId }, text, { threadParentId: parent.id });
}

/** Sends the texts "1", "2" and so on, in that order. */
export async function sendNumberedMessages(
  sender: TestClient,
  room: { id: string },
  messageCount: number,
  fields?: Partial<SendMessageInput>,
) {
  const messages: Message[] = [];
  for (let number = 1; number <= messageCount; number++)
    messages.push(await sendTestMessage(sender, room, String(number), fields));
  return messages;
}

export async function fetchMessage(client: TestClient, message: { id: string }): Promise<Message> {
  return (await client.get(`/messages/${message.id}`)).json();
}

export async function fetchMessagePage(
  client: TestClient,
  room: { id: string },
  query?: Record<string, string>,
): Promise<MessagePage> {
  return (await client.get(`/rooms/${room.id}/messages`, query)).json();
}

/** Returns the texts of the room's latest notices, oldest first. */
export async function fetchNoticeTexts(client: TestClient, room: { id: string }) {
  const { items } = await fetchMessagePage(client, room);
  return items
    .filter((message) => message.senderKind === 'system')
    .map((message) => message.plainText)
    .reverse();
}

/** Creates a room with one message from its ordinary member. */
export async function createMessageFixture(server: TestServer, text?: string) {
  const roomFixture = await createRoomFixture(server);
  return { ...roomFixture, message: await sendTestMessage(roomFixture.member, roomFixture.room, text) };
}
