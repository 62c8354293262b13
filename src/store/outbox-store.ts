import type { OutboxItem } from '../types/outbox';
import { createAccountStore } from './account-store';

export const useOutboxStore = createAccountStore<{ items: OutboxItem[] }>({
  name: 'outbox',
  version: 1,
  initialState: { items: [] },
});

/** Applies `update` synchronously and resolves when the result is in storage. */
export async function updateOutbox(update: (items: OutboxItem[]) => OutboxItem[]): Promise<void> {
  await useOutboxStore.setState((state) => ({ items: update(state.items) }));
}

export function updateOutboxItem(clientTempId: string, changes: Partial<OutboxItem>): void {
  void updateOutbox((items) =>
    items.map((item) => (item.clientTempId === clientTempId ? { ...item, ...changes } : item)),
  );
}

export function retryOutboxItem(clientTempId: string): void {
  updateOutboxItem(clientTempId, { attempts: 0, nextAttemptAt: 0, errorCode: null });
}

export function removeOutboxItem(clientTempId: string): void {
  void updateOutbox((items) => items.filter((item) => item.clientTempId !== clientTempId));
}
