interface SocketListeners {
  onMessage(data: string): void;
  /** Called once, after a refused handshake, a lost connection or `Socket.close`. */
  onClose(): void;
}

export interface SocketOptions extends SocketListeners {
  /** A `ws:` or `wss:` URL. */
  url: string;
  token: string;
}

export interface Socket {
  close(): void;
}

export type SocketFactory = (options: SocketOptions) => Socket;

export function wrapWebSocket(webSocket: WebSocket, { onMessage, onClose }: SocketListeners): Socket {
  webSocket.onmessage = (event) => onMessage(String(event.data));
  webSocket.onclose = () => onClose();
  return webSocket;
}

export function createDeviceSocket({ url, token, ...listeners }: SocketOptions): Socket {
  // @ts-expect-error React Native's WebSocket takes a third argument, which the DOM's type declaration hides.
  const webSocket = new WebSocket(url, undefined, { headers: { Authorization: `Bearer ${token}` } });
  return wrapWebSocket(webSocket, listeners);
}
