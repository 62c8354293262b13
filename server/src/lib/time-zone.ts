import { z } from 'zod';

/** Returns the wall-clock time in `timeZone` as HH:MM. Throws a `RangeError` for an unknown zone. */
export function formatTimeOfDay(time: Date, timeZone: string): string {
  return time.toLocaleTimeString('en-GB', { timeZone, hour: '2-digit', minute: '2-digit', hourCycle: 'h23' });
}

// `Intl.supportedValuesOf` omits aliases that phones report, such as Asia/Kolkata and UTC.
function isTimeZone(name: string): boolean {
  try {
    formatTimeOfDay(new Date(0), name);
    return true;
  } catch {
    return false;
  }
}

export const timeZoneSchema = z
  .string()
  .max(64)
  .refine(isTimeZone, 'Invalid time zone: expected an IANA name such as Europe/Berlin');
