import type { Logger } from 'pino';

import type { Database } from '../db/connection.js';
import { BatchQueue } from '../lib/batch-queue.js';
import { CloseCode, type Connection } from './connection.js';
import { readLogEntries, type LogEntry } from './event-log.js';

/** Delivers one room's events to this process's sockets, in sequence order. */
export class RoomFanOut {
  readonly roomId: string;
  readonly #database: Database;
  readonly #logger: Logger;
  /** Each socket has its own position, so it can subscribe from a snapshot that is already behind the others. */
  readonly #deliveredSequences = new Map<Connection, number>();
  /** The sockets that have received their user's removal, until they are reconciled. */
  readonly #removalSequences = new Map<Connection, number>();
  readonly #logReadQueue = new BatchQueue<void>(() => this.#deliverFromLog(this.#lastKnownSequence));
  #lastKnownSequence = 0;

  constructor(roomId: string, database: Database, logger: Logger) {
    this.roomId = roomId;
    this.#database = database;
    this.#logger = logger;
  }

  get isEmpty(): boolean {
    return this.#deliveredSequences.size === 0 && this.#removalSequences.size === 0;
  }

  addConnection(connection: Connection, afterSequence: number): void {
    this.#deliveredSequences.set(connection, afterSequence);
    if (afterSequence < this.#lastKnownSequence) void this.deliverKnownEvents();
  }

  removeConnection(connection: Connection): void {
    this.#deliveredSequences.delete(connection);
    this.#removalSequences.delete(connection);
  }

  /** True if the socket subscribed during a membership that ended before the one that began at `joinedSequence`. */
  hasEarlierMembership(connection: Connection, joinedSequence: number): boolean {
    const deliveredSequence = this.#deliveredSequences.get(connection) ?? Infinity;
    const earliestRemovalSequence = this.#removalSequences.get(connection) ?? deliveredSequence + 1;
    return earliestRemovalSequence < joinedSequence;
  }

  sendTransientFrame(frame: Buffer): void {
    for (const connection of this.#deliveredSequences.keys()) connection.sendFrame(frame);
  }

  /** Sends each entry to the sockets for which it is the next one. */
  sendEntries(entries: readonly LogEntry[], expectsMoreFrames = false): void {
    for (const { sequence, removedUserId, frame } of entries) {
      const encodedFrame = Buffer.from(frame);
      for (const [connection, deliveredSequence] of this.#deliveredSequences) {
        if (sequence !== deliveredSequence + 1) continue;
        connection.sendFrame(encodedFrame, expectsMoreFrames);
        if (connection.userId === removedUserId) {
          this.#deliveredSequences.delete(connection);
          this.#removalSequences.set(connection, sequence);
        } else {
          this.#deliveredSequences.set(connection, sequence);
        }
      }
    }
  }

  /** Starts delivering the events through `sequence`, which is committed. */
  announceSequence(sequence: number): void {
    if (sequence <= this.#lastKnownSequence) return;
    this.#lastKnownSequence = sequence;
    void this.deliverKnownEvents();
  }

  /** Brings every socket up to the last announced sequence, reading the log only if one is behind. Never rejects. */
  async deliverKnownEvents(): Promise<void> {
    if (this.#getLowestDeliveredSequence() < this.#lastKnownSequence) await this.#logReadQueue.add();
  }

  async #deliverFromLog(targetSequence: number): Promise<void> {
    try {
      while (this.#getLowestDeliveredSequence() < targetSequence) {
        const afterSequence = this.#getLowestDeliveredSequence();
        const entries = await readLogEntries(this.#database, this.roomId, afterSequence);
        if (entries[0]?.sequence !== afterSequence + 1) this.#closeConnectionsBehind(afterSequence + 1);
        this.sendEntries(entries);
      }
    } catch (error) {
      this.#logger.error({ err: error, roomId: this.roomId }, 'Failed to read the room event log');
      this.#closeConnectionsBehind(targetSequence);
    }
  }

  #getLowestDeliveredSequence(): number {
    let lowestSequence = Infinity;
    for (const sequence of this.#deliveredSequences.values()) lowestSequence = Math.min(lowestSequence, sequence);
    return lowestSequence;
  }

  #closeConnectionsBehind(sequence: number): void {
    for (const [connection, deliveredSequence] of this.#deliveredSequences) {
      if (deliveredSequence >= sequence) continue;
      this.#deliveredSequences.delete(connection);
      connection.close(CloseCode.deliveryInterrupted);
    }
  }
}
