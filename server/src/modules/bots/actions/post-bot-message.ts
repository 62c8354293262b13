import { ConflictError } from '../../../lib/errors.js';
import { truncateText } from '../../../lib/text.js';
import { escapeMarkdown } from '../../messages/markdown/escape-markdown.js';
import { createPlainContent, parseContentWithMentions, type MessageContent } from '../../messages/message-content.js';
import { postMessage, type NewMessage } from '../../messages/post-message.js';
import { MAX_MESSAGE_LENGTH, type Message } from '../../messages/schemas.js';
import { renderTemplate, type TemplateValues } from '../templates.js';
import type { ActionContext } from './action-context.js';

// A fenced block or an inline code span.
const CODE_PATTERN = /(^```.*\n[^]*?\n```$|(?<![\\`])`[^`\n]+`(?!`))/m;

/** Markdown has no escapes inside code, so the characters that would end it are replaced. */
function encodeCodeValue(value: string, isBlock: boolean): string {
  return (isBlock ? value : value.replace(/\s+/g, ' ')).replaceAll('`', "'") || ' ';
}

/** Keeps the template's own formatting and mentions. Values add neither. */
function renderMarkdown(template: string, values: TemplateValues): string {
  // split() puts the captured code at the odd indexes.
  const segments = template.split(CODE_PATTERN).map((segment, index) => {
    const encodeCode = (value: string) => encodeCodeValue(value, segment.startsWith('```'));
    return renderTemplate(segment, values, index % 2 === 1 ? encodeCode : escapeMarkdown);
  });
  return segments.join('').trim();
}

/** Renders `template` as plain text of at most `maxLength` code points. Throws if nothing is left of it. */
export function renderRequiredText({ run }: ActionContext, template: string, maxLength: number): string {
  const text = renderTemplate(template, run.templateValues).trim();
  if (text === '') throw new ConflictError('empty_text', `The template of run "${run.id}" rendered as empty text`);
  return truncateText(text, maxLength);
}

export async function renderMessageContent(actionContext: ActionContext, template: string): Promise<MessageContent> {
  const plainText = renderRequiredText(actionContext, template, MAX_MESSAGE_LENGTH);
  const text = renderMarkdown(template, actionContext.run.templateValues);
  // Truncating Markdown could cut off the delimiter that keeps a value inert.
  if ([...text].length > MAX_MESSAGE_LENGTH) return createPlainContent(plainText);
  return parseContentWithMentions(actionContext.transaction.database, text);
}

export function postBotMessage(
  { transaction, run }: ActionContext,
  message: Omit<NewMessage, 'sender'>,
): Promise<Message> {
  return postMessage(transaction, { ...message, sender: { kind: 'bot', id: run.botId, name: run.botName } });
}
