import { wrapWebSocket, type Socket, type SocketOptions } from '../../src/services/socket';

/** A browser cannot set handshake headers, so `token` is a subprotocol, which server/dev copies to `Authorization`. */
export function createPreviewSocket({ url, token, ...listeners }: SocketOptions): Socket {
  return wrapWebSocket(new WebSocket(url, ['bearer', token]), listeners);
}
