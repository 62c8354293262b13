import { infiniteQueryOptions, queryOptions, useQuery, type QueryClient } from '@tanstack/react-query';

import type { Page } from '../../types/api';
import type { Notification, NotificationKind, NotificationPreferences } from '../../types/notifications';
import { api } from '../client';
import { refreshQueries } from '../query-cache';
import { createCrossRoomKey, createWorkspaceKey, PERSISTED } from '../query-keys';
import type { PagedQueryDefinition, QueryDefinition } from '../query-options';

/** The notifications that need action, then the rest, newest first. Without `kind`, those of every kind. */
export function getNotificationsQuery(kind?: NotificationKind): PagedQueryDefinition<Page<Notification>> {
  return infiniteQueryOptions({
    queryKey: createCrossRoomKey('notifications', 'list', kind ?? 'all'),
    queryFn: ({ pageParam }: { pageParam: string | null }) =>
      api.get('/notifications', { query: { kind, cursor: pageParam ?? undefined } }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    meta: PERSISTED,
  });
}

export function useUnreadNotificationCount(): number {
  const { data: unreadCount = 0 } = useQuery({
    queryKey: createCrossRoomKey('notifications', 'unreadCount'),
    queryFn: async () => (await api.get('/notifications/unread-count')).unreadCount,
    // Events and each reconnection keep it current.
    staleTime: Infinity,
    meta: PERSISTED,
  });
  return unreadCount;
}

/** Refetches the lists and the unread count. */
export function refreshNotifications(queryClient: QueryClient): Promise<void> {
  return refreshQueries(queryClient, createCrossRoomKey('notifications'));
}

export function getNotificationPreferencesQuery(): QueryDefinition<NotificationPreferences> {
  return queryOptions({
    queryKey: createWorkspaceKey('notificationPreferences'),
    queryFn: () => api.get('/me/notification-preferences'),
    meta: PERSISTED,
  });
}
