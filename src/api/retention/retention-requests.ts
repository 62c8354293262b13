import type { QueryClient } from '@tanstack/react-query';

import type { RetentionPreview } from '../../types/retention';
import type { RoomType } from '../../types/rooms';
import { api } from '../client';
import { getRetentionStatusQuery } from './retention-queries';

export function previewDefaultRetention(roomType: RoomType, retentionDays: number): Promise<RetentionPreview> {
  return api.get('/retention/preview', { query: { roomType, retentionDays } });
}

export function previewRoomRetention(roomId: string, retentionDays: number): Promise<RetentionPreview> {
  return api.get('/rooms/{id}/retention/preview', { path: { id: roomId }, query: { retentionDays } });
}

export async function startRetentionRun(queryClient: QueryClient): Promise<void> {
  const lastRun = await api.post('/retention/runs');
  queryClient.setQueryData(getRetentionStatusQuery().queryKey, { lastRun });
}
