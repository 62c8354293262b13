import { randomUUID } from 'node:crypto';

import { InfiniteQueryObserver, noop } from '@tanstack/react-query';
import { differenceInDays } from 'date-fns/differenceInDays';

import { getMessagesQuery } from '../../src/api/messages/message-queries';
import { useOutboxStore } from '../../src/store/outbox-store';
import * as writes from '../../src/sync/messages/message-writes';
import type { Message, MessagePage } from '../../src/types/messages';
import { listMessages, sendMessage } from '../fixtures/messages';
import { openFeed } from '../jest/headless-app';
import { ignoreConcurrentDeletion, type ConvergenceDomain, type Simulation } from './simulation';

const EMOJI = ['👍', '🎉'];

interface Conversation {
  roomId: string;
  threadParentId?: string;
}

function createText({ user, pickOne }: Simulation): string {
  return `${randomUUID()} ${pickOne(['hello', `@${user.username}`, '@all'])}`;
}

async function fetchMessages({ teammate }: Simulation, { roomId, threadParentId }: Conversation): Promise<Message[]> {
  const path = threadParentId ? `/messages/${threadParentId}/replies` : `/rooms/${roomId}/messages`;
  return (await teammate.api.get<MessagePage>(path)).items;
}

/** Retention deletes an old message outright if its first reply is still in the outbox. */
async function isExpiredThread(simulation: Simulation, { roomId, threadParentId }: Conversation): Promise<boolean> {
  const topLevelMessages = await fetchMessages(simulation, { roomId });
  return threadParentId !== undefined && !topLevelMessages.some(({ id }) => id === threadParentId);
}

/** Makes an action on a random undeleted top-level message of `sender`. It does nothing in a room without one. */
function actOnMessage(sender: 'user' | 'teammate', action: (message: Message, simulation: Simulation) => unknown) {
  return async (simulation: Simulation) => {
    const { teammate, rooms, pickOne } = simulation;
    const messages = await listMessages(teammate, pickOne(rooms));
    const candidates = messages.filter(({ senderId, deletedAt }) => senderId === simulation[sender].id && !deletedAt);
    if (candidates.length > 0) await ignoreConcurrentDeletion(action(pickOne(candidates), simulation));
  };
}

/** Sends through the outbox, and expects the message to end up either on the server once or as a failed item. */
async function sendFromApp(simulation: Simulation, conversation: Conversation): Promise<void> {
  await writes.sendMessage({ ...conversation, text: createText(simulation) });
  const clientTempId = useOutboxStore.getState().items.at(-1)?.clientTempId;
  simulation.assertions.push(async () => {
    if (await isExpiredThread(simulation, conversation)) return;
    const copies = (await fetchMessages(simulation, conversation)).filter((copy) => copy.clientTempId === clientTempId);
    const isQueued = useOutboxStore.getState().items.some((item) => item.clientTempId === clientTempId);
    // A retry after a restart is refused if the user has lost the room, even though the first attempt arrived.
    expect(isQueued ? [0, 1] : [1]).toContain(copies.length);
  });
}

function getCachedMessages({ app }: Simulation, conversation: Conversation): Message[] | undefined {
  const { queryKey } = getMessagesQuery({ ...conversation, isMember: true });
  return app.queryClient.getQueryData(queryKey)?.pages.flatMap((page) => page.items);
}

async function assertConversation(simulation: Simulation, conversation: Conversation): Promise<void> {
  const cachedMessages = getCachedMessages(simulation, conversation);
  // A thread is cached only once it has been opened.
  if (conversation.threadParentId && !cachedMessages) return;
  expect(cachedMessages?.slice(0, 50)).toEqual(await fetchMessages(simulation, conversation));
}

export const messagesDomain: ConvergenceDomain = {
  actions: {
    openRoom: ({ app, rooms, subscriptions, pickOne }) => subscriptions.push(openFeed(app, pickOne(rooms).id)),
    openThread: actOnMessage('teammate', ({ id, roomId }, { app, subscriptions }) => {
      const query = getMessagesQuery({ roomId, threadParentId: id, isMember: true });
      subscriptions.push(new InfiniteQueryObserver(app.queryClient, query).subscribe(noop));
    }),

    sendMessage: (simulation) => sendFromApp(simulation, { roomId: simulation.pickOne(simulation.rooms).id }),
    sendReply: actOnMessage('teammate', ({ id, roomId }, simulation) =>
      sendFromApp(simulation, { roomId, threadParentId: id }),
    ),
    editMessage: actOnMessage('user', (message, simulation) => writes.editMessage(message, createText(simulation))),
    deleteMessage: actOnMessage('user', writes.deleteMessage),
    setReaction: actOnMessage('teammate', (message, { pickOne }) =>
      writes.setReaction(message, pickOne(EMOJI), pickOne([true, false])),
    ),
    markRead: actOnMessage('teammate', ({ roomId, sequence }) => writes.setReadMarker({ roomId, sequence })),
    markUnread: actOnMessage('teammate', writes.markMessageUnread),

    receiveMessage: (simulation) =>
      sendMessage(simulation.teammate, simulation.pickOne(simulation.rooms), createText(simulation)),
    receiveReply: actOnMessage('teammate', ({ id, roomId }, simulation) =>
      sendMessage(simulation.teammate, { id: roomId }, createText(simulation), { threadParentId: id }),
    ),
    receiveEdit: actOnMessage('teammate', async ({ id, createdAt }, simulation) => {
      // The retention domain's old messages are past the edit window.
      if (differenceInDays(new Date(), createdAt) > 0) return;
      await simulation.teammate.api.patch(`/messages/${id}`, { text: createText(simulation) });
    }),
    receiveDelete: actOnMessage('teammate', ({ id }, { teammate }) => teammate.api.delete(`/messages/${id}`)),
    receiveReaction: actOnMessage('user', ({ id }, { teammate, pickOne }) =>
      teammate.api.put(`/messages/${id}/reactions/${pickOne(EMOJI)}`),
    ),
  },
  async assertConverged(simulation, joinedRooms) {
    for (const room of joinedRooms) {
      await assertConversation(simulation, { roomId: room.id });
      for (const { id } of getCachedMessages(simulation, { roomId: room.id }) ?? []) {
        await assertConversation(simulation, { roomId: room.id, threadParentId: id });
      }
    }
  },
};
