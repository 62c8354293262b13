import type { AgentRow, AgentRunRow } from '../../../db/schema/agents.js';
import { truncateText } from '../../../lib/text.js';
import { ModelError } from '../model/model-error.js';
import { createAnswerInstructions, DEFAULT_SUMMARY_PROMPT } from './instructions.js';
import type { ContextMember, ContextMessage, ContextTask, RoomContext } from './read-context.js';

/** The model's tokenizer is unknown. English takes about 4 bytes a token, and CJK about 3. */
const BYTES_PER_TOKEN = 3;
const MAX_OUTPUT_TOKENS = 4096;
/** The tool definitions and the chat template. */
const REQUEST_OVERHEAD_TOKENS = 400;
/** A message's number, time and reply marker, in which a digit can be a token. */
const MESSAGE_OVERHEAD_TOKENS = 16;

interface ModelPrompt {
  system: string;
  prompt: string;
  maxOutputTokens: number;
  /** What `prompt` holds. A message's or task's number there is its index here plus one. */
  sources: RoomContext;
}

function estimateTokenCount(text: string): number {
  return Math.ceil(Buffer.byteLength(text) / BYTES_PER_TOKEN);
}

/** Returns the longest prefix of `items` that fits `tokenBudget`. */
function takeWithinBudget<Item>(
  items: Item[],
  tokenBudget: number,
  countTokens: (item: Item, index: number) => number,
): Item[] {
  let remainingTokens = tokenBudget;
  const overflowIndex = items.findIndex((item, index) => (remainingTokens -= countTokens(item, index)) < 0);
  return overflowIndex === -1 ? items : items.slice(0, overflowIndex);
}

function formatSection(name: string, lines: string[]): string {
  return lines.length > 0 ? `<${name}>\n${lines.join('\n')}\n</${name}>\n\n` : '';
}

// Users' text is written as JSON strings, so that it cannot imitate another line or section.

function formatMember({ username, displayName }: ContextMember): string {
  return `@${username} ${JSON.stringify(displayName)}`;
}

function formatTask(
  { title, stage, stages, assigneeIds, dueAt }: ContextTask,
  index: number,
  members: ContextMember[],
): string {
  const assignees = members.filter(({ id }) => assigneeIds.includes(id)).map(({ username }) => ` @${username}`);
  const dueDate = dueAt ? ` due ${dueAt}` : '';
  return `T${index + 1} ${JSON.stringify(title)} in ${JSON.stringify(stage)} of ${JSON.stringify(stages)}${assignees.join('')}${dueDate}`;
}

/** Writes each date once, above that day's messages. */
function formatMessages(messages: ContextMessage[], dateFormat: Intl.DateTimeFormat, timeZone: string): string[] {
  const timeFormat = new Intl.DateTimeFormat('en-GB', { timeZone, timeStyle: 'short' });
  const dates = messages.map((message) => dateFormat.format(message.createdAt));
  return messages.map(({ threadParentId, senderName, text, createdAt }, index) => {
    const heading = dates[index] === dates[index - 1] ? '' : `${dates[index]}\n`;
    const parentIndex = messages.findIndex((message) => message.id === threadParentId);
    const replyMarker = parentIndex === -1 ? '' : ` (reply to ${parentIndex + 1})`;
    return `${heading}[${index + 1}] ${timeFormat.format(createdAt)} ${JSON.stringify(senderName)}${replyMarker}: ${JSON.stringify(text)}`;
  });
}

/** Drops the oldest messages. A very long one is shortened, so that it cannot displace all others. */
function trimMessages(messages: ContextMessage[], tokenBudget: number): ContextMessage[] {
  const maxTextLength = Math.floor(tokenBudget / 2);
  const newestFirst = messages
    .map((message) => ({ ...message, text: truncateText(message.text, maxTextLength) }))
    .reverse();
  const countTokens = ({ senderName, text }: ContextMessage) =>
    estimateTokenCount(JSON.stringify(senderName + text)) + MESSAGE_OVERHEAD_TOKENS;
  return takeWithinBudget(newestFirst, tokenBudget, countTokens).reverse();
}

/** Builds a prompt that leaves room for the answer within `maxContextTokens`, which Ollama would exceed silently. */
export function buildPrompt(
  agent: AgentRow,
  run: AgentRunRow,
  room: RoomContext,
  maxContextTokens: number,
): ModelPrompt {
  const dateFormat = new Intl.DateTimeFormat('en-GB', { timeZone: run.timeZone, dateStyle: 'full' });
  const system = createAnswerInstructions(agent, run.capability);
  const request = [
    `Today is ${dateFormat.format(run.createdAt)}.`,
    `Request from ${JSON.stringify(run.requesterName)}:`,
    run.prompt || DEFAULT_SUMMARY_PROMPT,
  ].join('\n');
  const maxOutputTokens = Math.min(MAX_OUTPUT_TOKENS, Math.floor(maxContextTokens / 4));
  const tokenBudget =
    maxContextTokens - maxOutputTokens - REQUEST_OVERHEAD_TOKENS - estimateTokenCount(system + request);
  if (tokenBudget <= 0) throw new ModelError('contextExceeded');

  const formatRoomTask = (task: ContextTask, index: number) => formatTask(task, index, room.members);
  const members = takeWithinBudget(room.members, tokenBudget / 8, (member) => estimateTokenCount(formatMember(member)));
  const tasks = takeWithinBudget(room.tasks, tokenBudget / 4, (task, index) =>
    estimateTokenCount(formatRoomTask(task, index)),
  );
  const taskSections =
    formatSection('members', members.map(formatMember)) + formatSection('open_tasks', tasks.map(formatRoomTask));

  const messages = trimMessages(room.messages, tokenBudget - estimateTokenCount(taskSections));
  const messageSection = formatSection('messages', formatMessages(messages, dateFormat, run.timeZone));
  return {
    system,
    prompt: taskSections + messageSection + request,
    maxOutputTokens,
    sources: { messages, members, tasks },
  };
}
