import { randomUUID } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';

import pg from 'pg';
import type { Logger } from 'pino';

import { BatchQueue } from '../lib/batch-queue.js';
import { SECOND_MS } from '../lib/clock.js';
import type { TransientEvent } from './connection.js';

const CHANNEL_NAME = 'roomstead_realtime';
export const EVENT_BUS_APPLICATION_NAME = 'roomstead-event-bus';
const QUERY_TIMEOUT_MS = 10 * SECOND_MS;
const MIN_NOTIFY_INTERVAL_MS = 5;

export type BusMessage =
  | { kind: 'roomCommitted'; roomId: string; sequence: number }
  | { kind: 'accessChanged'; userId: string }
  | { kind: 'userEvent'; userId: string; event: TransientEvent }
  | { kind: 'roomEvent'; roomId: string; event: TransientEvent }
  | { kind: 'workspaceEvent'; event: TransientEvent };

interface EventBusOptions {
  databaseUrl: string;
  logger: Logger;
  /** Receives the messages of other processes, in the order in which each process published them. */
  onMessage: (message: BusMessage) => void;
  /** Called when the connection is lost, and with it any number of messages. */
  onDisconnect: () => void;
}

/** Keeps only the last `roomCommitted` of each room, since a receiver reads the earlier events from the log. */
function coalesceMessages(messages: BusMessage[]): BusMessage[] {
  const lastCommitsByRoomId = new Map<string, BusMessage>();
  for (const message of messages) {
    if (message.kind === 'roomCommitted') lastCommitsByRoomId.set(message.roomId, message);
  }
  return messages.filter(
    (message) => message.kind !== 'roomCommitted' || lastCommitsByRoomId.get(message.roomId) === message,
  );
}

/** LISTEN and NOTIFY between server processes, on a dedicated connection that is opened, and reopened, on demand. */
export class EventBus {
  readonly #options: EventBusOptions;
  readonly #processId = randomUUID();
  readonly #publishQueue = new BatchQueue<BusMessage>((messages) => this.#notifyProcesses(messages));
  #client: Promise<pg.Client> | undefined;
  #lastNotifyTimeMs = -Infinity;
  #isClosed = false;

  constructor(options: EventBusOptions) {
    this.#options = options;
  }

  /** Resolves once this process receives the other processes' messages. */
  async startListening(): Promise<void> {
    await this.#getClient();
  }

  /** Never rejects: the change is already committed, and the receivers' periodic reconciliation finds it. */
  publishMessage(message: BusMessage): Promise<void> {
    return this.#publishQueue.add(message);
  }

  async close(): Promise<void> {
    await this.#publishQueue.drain();
    this.#isClosed = true;
    const client = await this.#client?.catch(() => undefined);
    await client?.end();
  }

  async #notifyProcesses(messages: BusMessage[]): Promise<void> {
    // During a burst, the wait lets the next batch grow, so that many writes share one statement.
    const delayMs = this.#lastNotifyTimeMs + MIN_NOTIFY_INTERVAL_MS - performance.now();
    if (delayMs > 0) await delay(delayMs);
    this.#lastNotifyTimeMs = performance.now();

    const payloads = coalesceMessages(messages).map((message) =>
      JSON.stringify({ processId: this.#processId, message }),
    );
    let client: pg.Client | undefined;
    try {
      client = await this.#getClient();
      await client.query({
        name: 'notify_processes',
        text: 'select pg_notify($1, payload) from unnest($2::text[]) as payload',
        values: [CHANNEL_NAME, payloads],
      });
    } catch (error) {
      this.#options.logger.error({ err: error, messageCount: payloads.length }, 'Failed to notify other processes');
      // PostgreSQL did not answer, so no message arrives on this connection either. pg keeps it open after a timeout.
      if (!(error instanceof pg.DatabaseError)) await client?.end();
    }
  }

  #getClient(): Promise<pg.Client> {
    if (this.#isClosed) throw new Error('The event bus is closed');
    this.#client ??= this.#connectClient().catch((error: unknown) => {
      this.#client = undefined;
      throw error;
    });
    return this.#client;
  }

  async #connectClient(): Promise<pg.Client> {
    const { databaseUrl, logger, onMessage, onDisconnect } = this.#options;
    const client = new pg.Client({
      connectionString: databaseUrl,
      application_name: EVENT_BUS_APPLICATION_NAME,
      connectionTimeoutMillis: QUERY_TIMEOUT_MS,
      query_timeout: QUERY_TIMEOUT_MS,
      keepAlive: true,
      keepAliveInitialDelayMillis: QUERY_TIMEOUT_MS,
    });
    client.on('error', (error) => logger.warn({ err: error }, 'The event bus connection failed'));
    client.on('notification', ({ payload }) => {
      if (!payload) return;
      const { processId, message }: { processId: string; message: BusMessage } = JSON.parse(payload);
      if (processId !== this.#processId) onMessage(message);
    });

    try {
      await client.connect();
      await client.query(`listen ${CHANNEL_NAME}`);
    } catch (error) {
      await client.end();
      throw error;
    }
    client.once('end', () => {
      this.#client = undefined;
      onDisconnect();
    });
    return client;
  }
}
