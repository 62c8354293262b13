import { Cron } from 'croner';

import { ValidationError } from '../../lib/errors.js';
import type { BotTrigger, TriggerOfKind } from './schemas.js';

function getCronOptions({ timeZone }: TriggerOfKind<'schedule'>) {
  return { timezone: timeZone, mode: '5-part' } as const;
}

/** Returns up to `count` times after `currentTime`, and none for a trigger that is not a schedule. */
export function listNextRunTimes(trigger: BotTrigger, currentTime: Date, count: number): Date[] {
  if (trigger.kind !== 'schedule') return [];
  return new Cron(trigger.cron, getCronOptions(trigger)).nextRuns(count, currentTime);
}

export function findNextRunTime(trigger: BotTrigger, currentTime: Date): Date | null {
  return listNextRunTimes(trigger, currentTime, 1)[0] ?? null;
}

export function requireValidSchedule(trigger: TriggerOfKind<'schedule'>, currentTime: Date): void {
  const validation = Cron.validate(trigger.cron, getCronOptions(trigger));
  if (!validation.valid) throw new ValidationError('trigger.cron', 'invalid_schedule', validation.message);
  if (findNextRunTime(trigger, currentTime)) return;
  throw new ValidationError('trigger.cron', 'schedule_never_runs', `cron "${trigger.cron}" matches no future time`);
}
