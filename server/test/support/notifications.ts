import type { AlertList, Notification, PreferenceFields } from '../../src/modules/notifications/schemas.js';
import type { TestClient } from './client.js';
import { sendTestMessage } from './messages.js';
import { createRoomFixture } from './rooms.js';
import type { TestServer } from './server.js';

export async function fetchNotifications(client: TestClient, query?: Record<string, string>): Promise<Notification[]> {
  return (await client.get('/notifications', query)).json().items;
}

export async function fetchUnreadNotificationCount(client: TestClient): Promise<number> {
  return (await client.get('/notifications/unread-count')).json().unreadCount;
}

export async function fetchAlerts(client: TestClient): Promise<AlertList> {
  return (await client.get('/me/alerts')).json();
}

export function savePreferences(client: TestClient, changes: Partial<PreferenceFields>) {
  return client.patch('/me/notification-preferences', changes);
}

/** Creates the channel "design", in which Maya Lind (`owner`) has mentioned Jonas Weber (`member`). */
export async function createMentionFixture(server: TestServer) {
  const fixture = await createRoomFixture(server, { type: 'channel', name: 'design' });
  const message = await sendTestMessage(fixture.owner, fixture.room, `@${fixture.member.username} check the icons`);
  return { ...fixture, message };
}

export function createDirectRoomFixture(server: TestServer) {
  return createRoomFixture(server, { type: 'direct', name: undefined });
}
