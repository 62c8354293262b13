import type { Message } from '../../src/modules/messages/schemas.js';
import { sendMessage } from '../../src/modules/messages/send-message.js';
import type { TestWorkspace } from './workspace.js';

interface SendMessagesInput {
  senderId: string;
  roomId: string;
  texts: string[];
  threadParentId?: string;
  createdAt?: string;
}

export async function sendMessages(
  { context }: TestWorkspace,
  { senderId, roomId, texts, threadParentId, createdAt }: SendMessagesInput,
): Promise<Message[]> {
  const clock = createdAt ? { getCurrentTime: () => new Date(createdAt) } : context.clock;
  const messages: Message[] = [];
  for (const text of texts) {
    const input = { roomId, text, threadParentId, clientTempId: crypto.randomUUID() };
    const { message } = await sendMessage({ ...context, clock }, { id: senderId }, input);
    messages.push(message);
  }
  return messages;
}
