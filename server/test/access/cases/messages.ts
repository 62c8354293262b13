import { sendTestMessage } from '../../support/messages.js';
import { createRoomCase } from '../room-case.js';
import type { RouteCase, RouteCases, RouteRequest } from '../route-cases.js';

function createMessageCase({ path, body }: RouteRequest = {}): RouteCase {
  return {
    access: 'room',
    async createRequest({ owner, room }) {
      const message = await sendTestMessage(owner, room);
      return { path: { id: message.id, ...path }, body };
    },
  };
}

export const cases: RouteCases = {
  listMessages: createRoomCase(),
  sendMessage: createRoomCase({ clientTempId: 'first', text: 'Hello' }),
  advanceReadMarker: createRoomCase({ sequence: 1 }),
  announceTyping: createRoomCase({}),
  listPinnedMessages: createRoomCase(),

  getMessage: createMessageCase(),
  editMessage: createMessageCase({ body: { text: 'Edited' } }),
  deleteMessage: createMessageCase(),
  listReplies: createMessageCase(),
  markMessageUnread: createMessageCase(),
  addReaction: createMessageCase({ path: { emoji: '👍' } }),
  removeReaction: createMessageCase({ path: { emoji: '👍' } }),
  pinMessage: createMessageCase(),
  unpinMessage: createMessageCase(),
  saveMessage: createMessageCase(),
  unsaveMessage: createMessageCase(),

  listSavedMessages: {
    access: 'filtered',
    async createRequest({ owner, room }) {
      const message = await sendTestMessage(owner, room);
      await owner.put(`/messages/${message.id}/saved`);
      return {};
    },
  },
  // Returns only ids that the caller supplied.
  listSavedMessageIds: { access: 'user' },
};
