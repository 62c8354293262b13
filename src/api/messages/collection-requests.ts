import type { QueryClient } from '@tanstack/react-query';

import { api } from '../client';
import { refreshSavedMessages, updateMessageInCollections } from './collection-cache';
import { upsertMessage } from './message-cache';

// Each function resolves once the cache shows its change, without waiting for the event.

export async function setMessageSaved(queryClient: QueryClient, messageId: string, isSaved: boolean): Promise<void> {
  const path = { id: messageId };
  if (isSaved) await api.put('/messages/{id}/saved', { path });
  else await api.delete('/messages/{id}/saved', { path });
  await refreshSavedMessages(queryClient);
}

export async function setMessagePinned(queryClient: QueryClient, messageId: string, isPinned: boolean): Promise<void> {
  const path = { id: messageId };
  if (isPinned) await api.put('/messages/{id}/pin', { path });
  else await api.delete('/messages/{id}/pin', { path });

  const message = await api.get('/messages/{id}', { path });
  upsertMessage(queryClient, message);
  updateMessageInCollections(queryClient, message);
}
