import type { StateStorage } from 'zustand/middleware';

/** The storage of a persisted store that is not attached to its real storage. It discards writes. */
export const nullStorage: StateStorage = {
  getItem: () => null,
  setItem: () => undefined,
  removeItem: () => undefined,
};
