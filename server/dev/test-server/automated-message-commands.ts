import { parseContentWithoutMentions } from '../../src/modules/messages/message-content.js';
import { postMessage } from '../../src/modules/messages/post-message.js';
import type { Message } from '../../src/modules/messages/schemas.js';
import { changeRoom } from '../../src/modules/rooms/change-room.js';
import type { TestWorkspace } from './workspace.js';

interface AutomatedMessageInput {
  roomId: string;
  kind: 'agent' | 'bot';
  name: string;
  text: string;
  threadParentId?: string;
}

/** Posts as an agent or a bot without defining or running one. */
export function postAutomatedMessage(
  { context }: TestWorkspace,
  { roomId, kind, name, text, threadParentId }: AutomatedMessageInput,
): Promise<Message> {
  const sender = { kind, name, id: crypto.randomUUID() };
  const content = parseContentWithoutMentions(text);
  return changeRoom(context, roomId, (transaction) => postMessage(transaction, { sender, content, threadParentId }));
}
