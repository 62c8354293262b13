import type { Writable } from 'node:stream';

import type { WebSocket } from '@fastify/websocket';

import type { WriteCoalescer } from './write-coalescer.js';

const MAX_BUFFERED_BYTES = 2 * 1024 * 1024;
const TEXT_FRAME_OPTIONS = { binary: false };

export const CloseCode = {
  /** Events may have been missed; the client reconnects and refetches. */
  deliveryInterrupted: 1013,
  sessionEnded: 4401,
} as const;

export interface AuthenticatedSocket {
  webSocket: WebSocket;
  /** The TCP stream under `webSocket`. */
  stream: Writable;
  userId: string;
  sessionId: string;
}

export interface TransientEvent {
  type: string;
  roomId?: string;
  data: unknown;
}

export function encodeFrame(event: TransientEvent): Buffer {
  return Buffer.from(JSON.stringify(event));
}

/** One client's socket. */
export class Connection {
  readonly userId: string;
  readonly sessionId: string;
  /** Whether `connection.ready` has been sent. No other frame may precede it. */
  isReady = false;
  /** Identifies the memberships that the socket was last reconciled with. */
  membershipDigest: string | null = null;
  readonly #webSocket: WebSocket;
  readonly #stream: Writable;
  readonly #writeCoalescer: WriteCoalescer;

  constructor({ webSocket, stream, userId, sessionId }: AuthenticatedSocket, writeCoalescer: WriteCoalescer) {
    this.userId = userId;
    this.sessionId = sessionId;
    this.#webSocket = webSocket;
    this.#stream = stream;
    this.#writeCoalescer = writeCoalescer;
  }

  get isOpen(): boolean {
    return this.#webSocket.readyState === this.#webSocket.OPEN;
  }

  sendFrame(frame: Buffer, expectsMoreFrames = false): void {
    if (!this.isOpen) return;
    // Bytes behind a cork have not been offered to the client yet, so only an uncorked backlog shows a slow reader.
    if (!this.#stream.writableCorked && this.#webSocket.bufferedAmount > MAX_BUFFERED_BYTES) {
      // A close frame would queue behind the backlog.
      this.#webSocket.terminate();
      return;
    }
    this.#writeCoalescer.corkStream(this.#stream, expectsMoreFrames);
    this.#webSocket.send(frame, TEXT_FRAME_OPTIONS);
  }

  close(code: number): void {
    this.#webSocket.close(code);
  }
}
