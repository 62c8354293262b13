import { addMilliseconds, type Clock } from '../src/lib/clock.js';

export interface FakeClock extends Clock {
  setTime(time: Date): void;
  advanceTime(durationMs: number): void;
}

/** Creates a clock that starts at the real time and moves only when told to. */
export function createFakeClock(): FakeClock {
  let currentTime = new Date();
  return {
    getCurrentTime: () => currentTime,
    setTime(time) {
      currentTime = time;
    },
    advanceTime(durationMs) {
      currentTime = addMilliseconds(currentTime, durationMs);
    },
  };
}
