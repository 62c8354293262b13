import { foldCase, sanitizeText, truncateText } from '../../lib/text.js';
import { MAX_MESSAGE_LENGTH } from '../messages/schemas.js';
import { createPatternMatcher } from './patterns.js';
import type { BotDefinition, BotTrigger } from './schemas.js';
import { listValueNames, type TemplateValues } from './templates.js';

/** Something that happened in a room, as triggers and templates see it. */
export interface TriggerEvent {
  /** What the trigger's `pattern` or `stage` is compared with. */
  subject: string;
  values: TemplateValues;
  /** A webhook's parsed body. */
  payload?: unknown;
}

export const PAYLOAD_VALUE_PATTERN = /^payload(\.|$)/;

/** The values of each trigger, besides `match.N`, `payload.*` and, after an approval, `approver.name`. */
export const TRIGGER_VALUE_NAMES: Record<BotTrigger['kind'], string[]> = {
  messageMatched: ['room.name', 'user.name', 'message.text', 'message.link'],
  taskStageChanged: ['room.name', 'user.name', 'task.title', 'task.stage', 'task.previousStage'],
  fileUploaded: ['room.name', 'user.name', 'file.name'],
  webhookReceived: ['room.name', 'webhook.name', 'message.text', 'message.link'],
  schedule: ['room.name', 'date'],
};

export function createScheduleEvent(time: Date, timeZone: string): TriggerEvent {
  const date = time.toLocaleDateString('en-GB', { timeZone, weekday: 'long', day: 'numeric', month: 'long' });
  return { subject: '', values: { date } };
}

/** Reads a dotted path such as `payload.alerts.0.status`. Anything but a string is returned as JSON. */
function readPayloadValue(payload: unknown, name: string): string {
  let value = payload;
  for (const key of name.split('.').slice(1)) value = Object.getOwnPropertyDescriptor(value ?? {}, key)?.value;
  if (value === undefined || value === null) return '';
  return truncateText(sanitizeText(typeof value === 'string' ? value : JSON.stringify(value)), MAX_MESSAGE_LENGTH);
}

function matchCondition(trigger: BotTrigger, subject: string): string[] | null {
  if ('pattern' in trigger && trigger.pattern) return createPatternMatcher(trigger.pattern)(subject);
  if ('stage' in trigger && trigger.stage && foldCase(trigger.stage) !== foldCase(subject)) return null;
  return [];
}

/** Returns the values for the bot's actions, or null if `event` does not meet the trigger's condition. */
export function matchTriggerEvent({ trigger, actions }: BotDefinition, event: TriggerEvent): TemplateValues | null {
  const groups = matchCondition(trigger, event.subject);
  if (!groups) return null;
  const payloadNames = actions.flatMap(listValueNames).filter((name) => PAYLOAD_VALUE_PATTERN.test(name));
  return {
    ...event.values,
    ...Object.fromEntries(groups.map((group, index) => [`match.${index}`, group])),
    ...Object.fromEntries(payloadNames.map((name) => [name, readPayloadValue(event.payload, name)])),
  };
}
