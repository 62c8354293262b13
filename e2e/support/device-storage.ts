import { FONT_SCALE_KEY, SECURE_STORAGE_KEY_PREFIX } from '../../dev/preview/storage-keys';
import type { Server } from '../../src/store/server-store';
import type { Session } from '../../src/types/session';
import type { TestUser } from '../../test/fixtures/users';

/** With neither field, the app starts as a new install. */
export interface DeviceState {
  /** Starts signed in with this user's token. */
  user?: TestUser;
  /** Starts signed out, with this server already chosen. */
  server?: Pick<Server, 'url'>;
}

function serializeStore(state: { server: Server } | { session: Session }): string {
  return JSON.stringify({ state, version: 1 });
}

/** Returns the localStorage entries of a preview in the given state. */
export function createStorageEntries({ user, server = user?.server }: DeviceState): { name: string; value: string }[] {
  const entries = [];
  if (process.env.FONT_SCALE) entries.push({ name: FONT_SCALE_KEY, value: process.env.FONT_SCALE });
  if (server) {
    entries.push({ name: 'server', value: serializeStore({ server: { url: server.url, name: 'Roomstead' } }) });
  }
  if (user) {
    const session = { serverUrl: user.server.url, userId: user.id, token: user.token, refreshedAt: Date.now() };
    entries.push({ name: `${SECURE_STORAGE_KEY_PREFIX}session`, value: serializeStore({ session }) });
  }
  return entries;
}
