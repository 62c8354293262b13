import type { BotAction, BotTrigger } from '../../../types/bots';
import { countGroups } from './patterns';

const VALUE_LABELS = new Map([
  ['match.1', 'Matched text'],
  ['message.text', 'Message'],
  ['message.link', 'Message link'],
  ['user.name', 'Person'],
  ['room.name', 'Room'],
  ['task.title', 'Task'],
  ['task.stage', 'New stage'],
  ['task.previousStage', 'Previous stage'],
  ['file.name', 'File name'],
  ['webhook.name', 'Webhook'],
  ['date', 'Date'],
  ['approver.name', 'Approver'],
  ...[2, 3, 4, 5, 6, 7, 8, 9].map((index) => [`match.${index}`, `Matched text ${index}`] as const),
]);

const TRIGGER_VALUE_NAMES: Record<BotTrigger['kind'], string[]> = {
  messageMatched: ['user.name', 'message.text', 'message.link'],
  taskStageChanged: ['task.title', 'user.name', 'task.stage', 'task.previousStage'],
  fileUploaded: ['file.name', 'user.name'],
  webhookReceived: ['message.text', 'webhook.name', 'message.link'],
  schedule: ['date'],
};

const PLACEHOLDER_PATTERN = /\{\{\s*([^{}\s]+)\s*\}\}/g;
const PAYLOAD_NAME_PREFIX = 'payload.';
export const PAYLOAD_LABEL_PREFIX = 'Field: ';

/** Returns the values that an action can use after `trigger` and `previousActions`, other than a payload's. */
export function listAvailableValues(trigger: BotTrigger, previousActions: BotAction[]): string[] {
  const groupCount = 'pattern' in trigger ? countGroups(trigger.pattern ?? '') : 0;
  return [
    ...Array.from({ length: groupCount }, (_value, index) => `match.${index + 1}`),
    ...TRIGGER_VALUE_NAMES[trigger.kind],
    ...(previousActions.some((action) => action.kind === 'requestApproval') ? ['approver.name'] : []),
    'room.name',
  ];
}

export function getValueLabel(name: string): string {
  if (name.startsWith(PAYLOAD_NAME_PREFIX)) return name.replace(PAYLOAD_NAME_PREFIX, PAYLOAD_LABEL_PREFIX);
  return VALUE_LABELS.get(name) ?? name;
}

function findValueName(label: string): string | undefined {
  if (label.startsWith(PAYLOAD_LABEL_PREFIX))
    return label.replace(PAYLOAD_LABEL_PREFIX, PAYLOAD_NAME_PREFIX).replace(/\s/g, '');
  return [...VALUE_LABELS].find(([, knownLabel]) => knownLabel.toLowerCase() === label.trim().toLowerCase())?.[0];
}

/** Returns the literal text at the even indexes and the value names at the odd ones. */
export function splitTemplate(template: string): string[] {
  return template.split(PLACEHOLDER_PATTERN);
}

/** Turns `Order {{match.1}}` into `Order {Matched text}`, which is what the user edits. */
export function formatEditableText(template: string): string {
  return template.replace(PLACEHOLDER_PATTERN, (placeholder, name: string) => {
    const label = getValueLabel(name);
    return label === name ? placeholder : `{${label}}`;
  });
}

/** The inverse of `formatEditableText`. Other text in braces stays as it is. */
export function parseEditableText(text: string): string {
  return text.replace(/\{\{[^{}]*\}\}|\{([^{}]+)\}/g, (bracedText, label?: string) => {
    const name = label && findValueName(label);
    return name ? `{{${name}}}` : bracedText;
  });
}
