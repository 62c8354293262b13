import { addMilliseconds, DAY_MS } from '../../src/lib/clock.js';
import { COMMITMENT_PATTERN } from './compose-text.js';
import type { ParsedPrompt } from './parse-prompt.js';

const WEEKDAYS = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];

export interface FakeToolCall {
  name: string;
  /** A string is sent as it is, so that it can be malformed JSON. */
  input: object | string;
}

/** Returns the next date of the weekday that `text` names. */
export function findDueDate(text: string): string | undefined {
  const weekdayIndex = WEEKDAYS.findIndex((weekday) => text.includes(weekday));
  if (weekdayIndex === -1) return undefined;
  const today = new Date();
  const dayCount = (weekdayIndex - today.getUTCDay() + WEEKDAYS.length) % WEEKDAYS.length;
  return addMilliseconds(today, dayCount * DAY_MS)
    .toISOString()
    .slice(0, 10);
}

function composeCreations({ messages, members }: ParsedPrompt): FakeToolCall[] {
  return messages.flatMap(({ number, senderName, text }) => {
    const commitment = COMMITMENT_PATTERN.exec(text)?.[1];
    if (!commitment) return [];
    const title = commitment.replace(/ (by \w+|today)$/, '').replace(/^./, (letter) => letter.toUpperCase());
    const assignee = members.find((member) => member.displayName === senderName)?.username;
    return { name: 'create_task', input: { title, assignee, dueDate: findDueDate(commitment), source: number } };
  });
}

/** Assigns or moves the tasks that the request names. For a summary or a task request, each "I'll …" is a new task. */
export function composeToolCalls(prompt: ParsedPrompt): FakeToolCall[] {
  const isRequested = (text: string) => prompt.request.toLowerCase().includes(text.toLowerCase());
  const changes = prompt.tasks
    .filter(({ title }) => isRequested(title))
    .flatMap(({ reference: task, stages }) => [
      ...stages.filter(isRequested).map((stage) => ({ name: 'move_task', input: { task, stage } })),
      ...prompt.members
        .filter(({ username, displayName }) => isRequested(username) || isRequested(displayName))
        .map(({ username }) => ({ name: 'assign_task', input: { task, assignee: username } })),
    ]);
  return changes.length === 0 && /summar|task/i.test(prompt.request) ? composeCreations(prompt) : changes;
}
