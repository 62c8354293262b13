import type { Room, RoomListEntry } from '../../src/types/rooms';
import type { TestUser } from '../fixtures/users';
import type { HeadlessApp } from '../jest/headless-app';

export interface Simulation {
  app: HeadlessApp;
  /** The app's user. A request through `user.api` comes from their other device. */
  user: TestUser;
  /** Owns every room. */
  teammate: TestUser;
  /** `user` is in some of them at any time. */
  rooms: Room[];
  /** The functions that close the queries that are on screen. */
  subscriptions: (() => void)[];
  /** Assertions that actions registered, which hold from the next point of convergence on. */
  assertions: (() => Promise<void>)[];
  /** Returns a seeded random element of `options`, which must not be empty. */
  pickOne<Option>(options: readonly Option[]): Option;
}

export interface ConvergenceDomain {
  actions: Record<string, (simulation: Simulation) => unknown>;
  /** Throws unless the app's cache equals what the server returns now. `joinedRooms` is the user's room list. */
  assertConverged?(simulation: Simulation, joinedRooms: RoomListEntry[]): Promise<void>;
}

/** Waits for an action on an entity that the app's outbox may delete between its selection and the request. */
export async function ignoreConcurrentDeletion(actionResult: unknown): Promise<void> {
  try {
    await actionResult;
  } catch (error) {
    if (!/"code":"(not_found|message_deleted)"/.test(String(error))) throw error;
  }
}
