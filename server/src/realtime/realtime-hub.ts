import type { Logger } from 'pino';

import type { Config } from '../config.js';
import type { Database } from '../db/connection.js';
import { BatchQueue } from '../lib/batch-queue.js';
import { SECOND_MS, type Clock } from '../lib/clock.js';
import { ConnectionRegistry } from './connection-registry.js';
import { CloseCode, Connection, encodeFrame, type AuthenticatedSocket, type TransientEvent } from './connection.js';
import { EventBus, type BusMessage } from './event-bus.js';
import type { LogEntry } from './event-log.js';
import { SubscriptionReconciler } from './subscription-reconciler.js';
import { WriteCoalescer } from './write-coalescer.js';

export const HEARTBEAT_INTERVAL_MS = 25 * SECOND_MS;
export const RECONCILE_INTERVAL_MS = 15 * SECOND_MS;
const RECONCILE_BATCH_SIZE = 200;

interface RealtimeDependencies {
  config: Config;
  database: Database;
  clock: Clock;
  logger: Logger;
}

/** This process's sockets, and the way to reach those of every process. Publish only what is committed. */
export class RealtimeHub<Event extends TransientEvent> {
  readonly #dependencies: RealtimeDependencies;
  readonly #registry: ConnectionRegistry;
  readonly #reconciler: SubscriptionReconciler;
  readonly #eventBus: EventBus;
  readonly #timers: NodeJS.Timeout[];
  readonly #writeCoalescer = new WriteCoalescer();
  readonly #reconcileQueue = new BatchQueue<Connection>((connections) => this.#reconcileBatch(connections));
  readonly #periodicQueue = new BatchQueue<void>(() => this.#reconcileAllConnections());
  readonly #inboundQueue = new BatchQueue<BusMessage>(async (messages) => {
    // One at a time, so that a socket whose session ended is closed before a later event is delivered.
    for (const message of messages) await this.#handleMessage(message);
  });

  constructor(dependencies: RealtimeDependencies) {
    const { config, database, logger } = dependencies;
    this.#dependencies = dependencies;
    this.#registry = new ConnectionRegistry(database, logger);
    this.#reconciler = new SubscriptionReconciler(database, this.#registry);
    this.#eventBus = new EventBus({
      databaseUrl: config.databaseUrl,
      logger,
      onMessage: (message) => void this.#inboundQueue.add(message),
      onDisconnect: () => interruptConnections(this.#registry.listConnections()),
    });
    const sendHeartbeats = () => sendEvent(this.#registry.listConnections(), { type: 'heartbeat', data: {} });
    this.#timers = [
      setInterval(sendHeartbeats, HEARTBEAT_INTERVAL_MS).unref(),
      // Covers a process that died between its commit and its NOTIFY, and sessions that expired.
      setInterval(() => void this.#periodicQueue.add(), RECONCILE_INTERVAL_MS).unref(),
    ];
  }

  async registerSocket(socket: AuthenticatedSocket): Promise<void> {
    const connection = new Connection(socket, this.#writeCoalescer);
    this.#registry.addConnection(connection);
    socket.webSocket.once('close', () => this.#registry.removeConnection(connection));
    await this.#reconcileQueue.add(connection);
  }

  /** Call after the users' sessions or memberships changed. Resolves once this process's sockets match. */
  async reconcileUsers(userIds: readonly string[]): Promise<void> {
    await Promise.all(userIds.map((userId) => this.#broadcastMessage({ kind: 'accessChanged', userId })));
  }

  /** Delivers the log entries of one committed room transaction. `hasQueuedWrites` says that another follows at once. */
  publishLogEntries(roomId: string, entries: readonly LogEntry[], hasQueuedWrites: boolean): void {
    const lastEntry = entries.at(-1);
    if (!lastEntry) return;
    this.#registry.findFanOut(roomId)?.sendEntries(entries, hasQueuedWrites);
    void this.#broadcastMessage({ kind: 'roomCommitted', roomId, sequence: lastEntry.sequence });
  }

  publishToUser(userId: string, event: Event): void {
    void this.#broadcastMessage({ kind: 'userEvent', userId, event });
  }

  publishToRoom(roomId: string, event: Event): void {
    void this.#broadcastMessage({ kind: 'roomEvent', roomId, event });
  }

  publishToWorkspace(event: Event): void {
    void this.#broadcastMessage({ kind: 'workspaceEvent', event });
  }

  async close(): Promise<void> {
    for (const timer of this.#timers) clearInterval(timer);
    await this.#periodicQueue.drain();
    await this.#reconcileQueue.drain();
    await this.#eventBus.close();
  }

  async #broadcastMessage(message: BusMessage): Promise<void> {
    await Promise.all([this.#handleMessage(message), this.#eventBus.publishMessage(message)]);
  }

  async #handleMessage(message: BusMessage): Promise<void> {
    switch (message.kind) {
      case 'roomCommitted':
        this.#reconciler.recordCommit(message.roomId, message.sequence);
        return this.#registry.findFanOut(message.roomId)?.announceSequence(message.sequence);
      case 'accessChanged':
        return this.#reconcileConnections(this.#registry.listUserConnections(message.userId));
      case 'userEvent':
        return sendEvent(this.#registry.listUserConnections(message.userId), message.event);
      case 'roomEvent':
        return this.#registry.findFanOut(message.roomId)?.sendTransientFrame(encodeFrame(message.event));
      case 'workspaceEvent':
        return sendEvent(this.#registry.listConnections(), message.event);
    }
  }

  async #reconcileAllConnections(): Promise<void> {
    const connections = this.#registry.listConnections();
    if (connections.length === 0) return;
    try {
      await this.#reconciler.announceLastSequences();
      for (let index = 0; index < connections.length; index += RECONCILE_BATCH_SIZE) {
        const batch = connections.slice(index, index + RECONCILE_BATCH_SIZE);
        const currentTime = this.#dependencies.clock.getCurrentTime();
        await this.#reconcileConnections(await this.#reconciler.findStaleConnections(batch, currentTime));
      }
    } catch (error) {
      this.#handleReconcileError(error, connections);
    }
  }

  async #reconcileConnections(connections: Connection[]): Promise<void> {
    await Promise.all(connections.map((connection) => this.#reconcileQueue.add(connection)));
  }

  async #reconcileBatch(connections: Connection[]): Promise<void> {
    try {
      // Listening starts before the snapshot is read, so that no commit falls between the two.
      await this.#eventBus.startListening();
      await this.#reconciler.reconcileSubscriptions(connections, this.#dependencies.clock.getCurrentTime());
    } catch (error) {
      this.#handleReconcileError(error, connections);
    }
  }

  #handleReconcileError(error: unknown, connections: Connection[]): void {
    this.#dependencies.logger.error({ err: error }, 'Failed to reconcile subscriptions');
    interruptConnections(connections);
  }
}

function sendEvent(connections: Connection[], event: TransientEvent): void {
  const frame = encodeFrame(event);
  for (const connection of connections) {
    if (connection.isReady) connection.sendFrame(frame);
  }
}

function interruptConnections(connections: Connection[]): void {
  for (const connection of connections) connection.close(CloseCode.deliveryInterrupted);
}
