import type { QueryClient } from '@tanstack/react-query';

import type { RequestBody } from '../../types/api';
import { api } from '../client';
import { updateQueries } from '../query-cache';
import { getNotificationPreferencesQuery, refreshNotifications } from './notification-queries';

export async function setNotificationRead(queryClient: QueryClient, id: string, isRead: boolean): Promise<void> {
  await api.patch('/notifications/{id}', { path: { id }, body: { isRead } });
  await refreshNotifications(queryClient);
}

export async function markAllNotificationsRead(
  queryClient: QueryClient,
  body: RequestBody<'post', '/notifications/mark-read'>,
): Promise<void> {
  await api.post('/notifications/mark-read', { body });
  await refreshNotifications(queryClient);
}

export async function updateNotificationPreferences(
  queryClient: QueryClient,
  body: RequestBody<'patch', '/me/notification-preferences'>,
): Promise<void> {
  const preferences = await api.patch('/me/notification-preferences', { body });
  updateQueries(queryClient, getNotificationPreferencesQuery().queryKey, () => preferences);
}
