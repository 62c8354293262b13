export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** The source of every stored timestamp and expiry check, so that tests and sample data can set the time. */
export interface Clock {
  getCurrentTime(): Date;
}

export const systemClock: Clock = { getCurrentTime: () => new Date() };

export function addMilliseconds(time: Date, durationMs: number): Date {
  return new Date(time.getTime() + durationMs);
}
