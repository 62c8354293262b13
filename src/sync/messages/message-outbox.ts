import type { QueryClient } from '@tanstack/react-query';

import { getErrorStatus } from '../../api/api-error';
import { api } from '../../api/client';
import { upsertMessage } from '../../api/messages/message-cache';
import type { RequestBody } from '../../types/api';
import type { OutboxHandler } from '../outbox/outbox-handler';

export type NewMessage = Omit<RequestBody<'post', '/rooms/{id}/messages'>, 'clientTempId'>;

export const sendMessageHandler: OutboxHandler<NewMessage> = {
  kind: 'message.send',
  getEntityId: (_payload, clientTempId) => clientTempId,
  async sendItem({ roomId, clientTempId, payload }, queryClient) {
    const body = { ...payload, clientTempId };
    upsertMessage(queryClient, await api.post('/rooms/{id}/messages', { path: { id: roomId }, body }));
  },
  shouldKeepFailedItem: () => true,
};

export const editMessageHandler: OutboxHandler<{ messageId: string; text: string }> = {
  kind: 'message.edit',
  getEntityId: ({ messageId }) => messageId,
  async sendItem({ payload: { messageId, text } }, queryClient) {
    upsertMessage(queryClient, await api.patch('/messages/{id}', { path: { id: messageId }, body: { text } }));
  },
  shouldKeepFailedItem: () => true,
  supersedesEarlierItems: true,
};

/** Waits for `request`, whose 204 has no body, then caches the changed message. A 404 counts as success. */
async function completeDeletion(queryClient: QueryClient, messageId: string, request: Promise<unknown>): Promise<void> {
  try {
    await request;
    upsertMessage(queryClient, await api.get('/messages/{id}', { path: { id: messageId } }));
  } catch (error) {
    if (getErrorStatus(error) !== 404) throw error;
  }
}

export const deleteMessageHandler: OutboxHandler<{ messageId: string }> = {
  kind: 'message.delete',
  getEntityId: ({ messageId }) => messageId,
  sendItem: ({ payload: { messageId } }, queryClient) =>
    completeDeletion(queryClient, messageId, api.delete('/messages/{id}', { path: { id: messageId } })),
  rollbackMessage: "The message wasn't deleted",
  supersedesEarlierItems: true,
};

export interface ReactionChange {
  messageId: string;
  emoji: string;
  isSet: boolean;
}

export const setReactionHandler: OutboxHandler<ReactionChange> = {
  kind: 'reaction.set',
  getEntityId: ({ messageId, emoji }) => `${messageId}/reactions/${emoji}`,
  async sendItem({ payload: { messageId, emoji, isSet } }, queryClient) {
    const path = { id: messageId, emoji };
    if (isSet) return upsertMessage(queryClient, await api.put('/messages/{id}/reactions/{emoji}', { path }));
    await completeDeletion(queryClient, messageId, api.delete('/messages/{id}/reactions/{emoji}', { path }));
  },
  rollbackMessage: "Your reaction wasn't saved",
  supersedesEarlierItems: true,
};
