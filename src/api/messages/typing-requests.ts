import { api } from '../client';

export function announceTyping(roomId: string, threadParentId?: string): Promise<void> {
  return api.post('/rooms/{id}/typing', { path: { id: roomId }, body: { threadParentId } });
}
