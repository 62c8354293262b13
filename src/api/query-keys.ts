import type { QueryKey } from '@tanstack/react-query';

// Every query key starts with one of three scopes, which decides when the query is refetched and erased.

/** For content of one room. It is refetched when the room resyncs and erased when the user loses the room. */
export function createRoomKey(roomId: string, ...parts: unknown[]): QueryKey {
  return ['room', roomId, ...parts];
}

/**
 * For room content that is not addressed by a room id: search results, an inbox, an entity fetched by its own id.
 * It is refetched on each reconnection, and dropped or refetched whenever any room's content is erased.
 */
export function createCrossRoomKey(...parts: unknown[]): QueryKey {
  return ['crossRoom', ...parts];
}

/** For everything else: users, settings, admin lists. It is refetched on each reconnection. */
export function createWorkspaceKey(...parts: unknown[]): QueryKey {
  return ['workspace', ...parts];
}

/** Returns the room id of a key made by `createRoomKey`. */
export function getKeyRoomId([scope, roomId]: QueryKey): string | undefined {
  return scope === 'room' && typeof roomId === 'string' ? roomId : undefined;
}

/** The `meta` of a query that is saved for offline use. Of an infinite query, only the first page is saved. */
export const PERSISTED = { isPersisted: true };
