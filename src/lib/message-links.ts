import type { Message } from '../types/messages';

/** Returns the address that opens a message from outside the app. */
export function createMessageUrl(serverUrl: string, messageId: string): string {
  return `${serverUrl}/links/messages/${messageId}`;
}

/** Returns the message id in a URL that `createMessageUrl` made for `serverUrl`. */
export function parseMessageUrl(serverUrl: string, url: string): string | undefined {
  const prefix = createMessageUrl(serverUrl, '');
  return url.startsWith(prefix) ? /^[\da-f-]{36}$/.exec(url.slice(prefix.length))?.[0] : undefined;
}

/** Returns the route that shows `message` highlighted in its room or, for a reply, in its thread. */
export function getMessageRoute({
  id,
  roomId,
  threadParentId,
}: Pick<Message, 'id' | 'roomId' | 'threadParentId'>): string {
  return threadParentId ? `/threads/${threadParentId}?messageId=${id}` : `/rooms/${roomId}?messageId=${id}`;
}
