import { inArray } from 'drizzle-orm';

import type { Queryable } from '../../db/connection.js';
import { users } from '../../db/schema/users.js';
import { createLiteralParagraph } from './markdown/convert-blocks.js';
import { escapeMarkdown } from './markdown/escape-markdown.js';
import { extractMentionCandidates, type MentionableUser } from './markdown/mentions.js';
import { parseMarkdown } from './markdown/parse-markdown.js';
import type { Message } from './schemas.js';

/** A message's text and everything derived from it. */
export type MessageContent = Pick<Message, 'text' | 'body' | 'plainText' | 'mentions' | 'mentionsAll'>;

export function parseContent(text: string, mentionableUsers?: MentionableUser[]): MessageContent {
  const { mentionedUserIds, ...parsedText } = parseMarkdown(text, mentionableUsers);
  return { text, ...parsedText, mentions: mentionedUserIds };
}

export async function parseContentWithMentions(database: Queryable, text: string): Promise<MessageContent> {
  const usernames = extractMentionCandidates(text);
  if (usernames.length === 0) return parseContent(text, []);
  const mentionableUsers = await database
    .select({ id: users.id, username: users.username, displayName: users.displayName })
    .from(users)
    .where(inArray(users.normalizedUsername, usernames));
  return parseContent(text, mentionableUsers);
}

/** For Markdown that must notify no one, such as a model's output. */
export function parseContentWithoutMentions(text: string): MessageContent {
  return parseContent(text);
}

/** Shows `plainText` exactly as it is. */
export function createPlainContent(plainText: string): MessageContent {
  const body = { blocks: [createLiteralParagraph(plainText)] };
  return { text: escapeMarkdown(plainText), body, plainText, mentions: [], mentionsAll: false };
}
