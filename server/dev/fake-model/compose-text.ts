import { truncateText } from '../../src/lib/text.js';
import type { ParsedPrompt, PromptMessage } from './parse-prompt.js';

export const COMMITMENT_PATTERN = /\bI(?:['’]ll| will| can) ([^.!?\n]+)/;
const DECISION_PATTERN = /\b(let['’]s|decided|we will)\b/i;
const QUESTION_PATTERN = /\?/;

function formatQuotation({ text, number }: PromptMessage): string {
  return `${truncateText(text.replace(/\s+/g, ' '), 120)} [${number}]`;
}

function formatList(heading: string, messages: PromptMessage[]): string {
  if (messages.length === 0) return 'I found nothing about that in these messages.';
  return [heading, ...messages.map((message) => `- ${message.senderName}: ${formatQuotation(message)}`)].join('\n');
}

function filterMessages(messages: PromptMessage[], pattern: RegExp): PromptMessage[] {
  return messages.filter((message) => pattern.test(message.text));
}

function composeSummary(messages: PromptMessage[]): string {
  const patternsByLabel = { Decided: DECISION_PATTERN, 'Still open': QUESTION_PATTERN, Next: COMMITMENT_PATTERN };
  const lines = Object.entries(patternsByLabel).flatMap(([label, pattern]) => {
    const message = filterMessages(messages, pattern).at(-1);
    return message ? `**${label}:** ${formatQuotation(message)}` : [];
  });
  return lines.length > 0 ? lines.join('\n') : formatList('**In short**', messages.slice(-3));
}

/** Answers by quoting the prompt's messages, which it selects by keyword. */
export function composeText({ messages, request }: ParsedPrompt): string {
  if (/summar/i.test(request)) return composeSummary(messages);
  if (/\b(assign|move)\b/i.test(request)) return 'Here is what I would change.';
  if (/\btasks?\b/i.test(request))
    return formatList('People agreed to do this:', filterMessages(messages, COMMITMENT_PATTERN));
  if (/\bquestions\b/i.test(request))
    return formatList('**Open questions**', filterMessages(messages, QUESTION_PATTERN).slice(-3));
  if (/\b(draft|write)\b/i.test(request))
    return formatList('Here is a draft from the latest messages:', messages.slice(-3));

  const keywords = request.toLowerCase().match(/\p{L}{5,}/gu) ?? [];
  const matches = messages.filter(({ text }) => keywords.some((keyword) => text.toLowerCase().includes(keyword)));
  return formatList('This is what people said:', matches.slice(-3));
}
