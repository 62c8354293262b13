import type { BotAction } from './schemas.js';

/** Text by value name, such as `message.text`. */
export type TemplateValues = Record<string, string>;

const PLACEHOLDER_PATTERN = /\{\{\s*([^{}\s]+)\s*\}\}/g;

/** Returns the field of `action` that holds a template, if it has one. */
export function getActionTemplate(action: BotAction): { field: string; template: string } | undefined {
  switch (action.kind) {
    case 'postMessage':
    case 'requestApproval':
      return { field: 'text', template: action.text };
    case 'createTask':
      return { field: 'title', template: action.title };
    case 'runAgent':
      return { field: 'prompt', template: action.prompt };
    case 'routeToRoom':
      return undefined;
  }
}

export function listValueNames(action: BotAction): string[] {
  const matches = getActionTemplate(action)?.template.matchAll(PLACEHOLDER_PATTERN) ?? [];
  return [...matches].flatMap((match) => match[1] ?? []);
}

/** Inserts each value once, so a value that itself looks like a placeholder stays as it is. A missing value is empty. */
export function renderTemplate(template: string, values: TemplateValues, encodeValue = (text: string) => text): string {
  return template.replace(PLACEHOLDER_PATTERN, (_placeholder, name: string) => encodeValue(values[name] ?? ''));
}
