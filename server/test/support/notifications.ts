import type { Notification } from '../../src/modules/notifications/schemas.js';
import type { TestClient } from './client.js';

export async function fetchNotifications(client: TestClient, query?: Record<string, string>): Promise<Notification[]> {
  return (await client.get('/notifications', query)).json().items;
}

export async function fetchUnreadNotificationCount(client: TestClient): Promise<number> {
  return (await client.get('/notifications/unread-count')).json().unreadCount;
}
