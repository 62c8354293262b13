import type { ServerContext } from '../context.js';
import { listNextRunTimes } from './schedules.js';
import type { BotTrigger, TriggerPreview } from './schemas.js';
import { validateTrigger } from './validate-bot.js';

const PREVIEW_RUN_COUNT = 3;

/** Validates a trigger on its own, so that an editor can report a bad pattern or schedule while it is typed. */
export function previewTrigger({ clock }: ServerContext, trigger: BotTrigger): TriggerPreview {
  const currentTime = clock.getCurrentTime();
  validateTrigger(trigger, currentTime);
  return { nextRunTimes: listNextRunTimes(trigger, currentTime, PREVIEW_RUN_COUNT).map((time) => time.toISOString()) };
}
