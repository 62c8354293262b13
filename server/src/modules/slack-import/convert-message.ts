import { createHash } from 'node:crypto';

import { MAX_NAME_LENGTH, sanitizeText, truncateText } from '../../lib/text.js';
import { formatSlackPayload } from '../integrations/incoming/format-slack-payload.js';
import { escapeMarkdown } from '../messages/markdown/escape-markdown.js';
import { joinParagraphs } from '../messages/markdown/format-markdown.js';
import { encodeSlackEntities } from '../messages/markdown/slack-entities.js';
import { parseContent, type MessageContent } from '../messages/message-content.js';
import type { Message } from '../messages/schemas.js';
import type { User } from '../users/schemas.js';
import { convertExportedText } from './convert-exported-text.js';
import { findEmoji, replaceShortcodes } from './emoji.js';
import type { ImportContext } from './import-context.js';
import type { SlackMessage } from './schemas.js';

/** Slack's own limit, which is above the limit for a message that is sent here. */
const MAX_SLACK_TEXT_LENGTH = 40_000;
const ROOM_MENTION_TARGETS = ['!channel', '!here', '!everyone'];

/** Returns a version 8 UUID that depends only on `key`, so that a repeated import computes the same id. */
export function deriveId(key: string): string {
  const digest = createHash('sha256').update(key).digest('hex');
  return digest.replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
}

export function convertText(
  { userDirectory, channelNamesBySlackId }: ImportContext,
  text: string,
  appendedMarkdown = '',
): MessageContent {
  const mentionedUsers: User[] = [];

  function formatReference(target: string): string | undefined {
    if (ROOM_MENTION_TARGETS.includes(target)) return '@all';
    const [sigil, slackId] = [target.charAt(0), target.slice(1)];
    const user = userDirectory.findUser(slackId);
    if (user) {
      mentionedUsers.push(user);
      return `@${user.username}`;
    }
    const name = userDirectory.findBotName(slackId) ?? channelNamesBySlackId.get(slackId);
    return name && escapeMarkdown(sigil + name);
  }

  const options = { formatReference, transformText: replaceShortcodes };
  const markdown = convertExportedText(truncateText(text, MAX_SLACK_TEXT_LENGTH), options);
  return parseContent(joinParagraphs([markdown, appendedMarkdown]), mentionedUsers);
}

/** Returns the message's `mrkdwn`, followed by a link to each of its files. */
function collectText({ text, files }: SlackMessage): string {
  const fileLines = (files ?? []).map(({ name, permalink }) => {
    const label = encodeSlackEntities(name ?? '');
    return label && permalink ? `<${permalink}|${label}>` : label;
  });
  return [text, ...fileLines].filter(Boolean).join('\n').trim();
}

/** Returns the Markdown of what an app attached. `blocks` beside a text only repeat it. */
function formatCards({ text, blocks, attachments }: SlackMessage): string {
  // An attachment with `from_url` previews a link. Without text it is a shared message, and all that there is.
  const cards = (attachments ?? []).filter((attachment) => !attachment.from_url || !text);
  if (text && cards.length === 0) return '';
  const markdown = formatSlackPayload({ blocks: text ? [] : blocks, attachments: cards });
  return truncateText(sanitizeText(markdown), MAX_SLACK_TEXT_LENGTH);
}

export function hasContent(message: SlackMessage): boolean {
  return Boolean(collectText(message) || formatCards(message));
}

export function convertContent(importContext: ImportContext, message: SlackMessage): MessageContent {
  return convertText(importContext, collectText(message), formatCards(message));
}

export function convertSender(
  { userDirectory }: ImportContext,
  message: SlackMessage,
): Pick<Message, 'senderKind' | 'senderId' | 'senderName'> {
  const user = userDirectory.findUser(message.user);
  if (user) return { senderKind: 'user', senderId: user.id, senderName: null };

  const name = message.username || message.bot_profile?.name || userDirectory.findBotName(message.user) || 'Slack app';
  const senderId = deriveId(`bot/${message.bot_id ?? message.user ?? name}`);
  return { senderKind: 'bot', senderId, senderName: truncateText(name, MAX_NAME_LENGTH) };
}

export function convertReactions(
  { userDirectory, report }: ImportContext,
  message: SlackMessage,
): { emoji: string; userId: string }[] {
  // `+1` and `thumbsup` are the same emoji.
  const reactionsByKey = new Map<string, { emoji: string; userId: string }>();
  for (const { name, users } of message.reactions ?? []) {
    const emoji = findEmoji(name);
    for (const slackId of users) {
      const user = userDirectory.findUser(slackId);
      if (emoji && user) reactionsByKey.set(emoji + user.id, { emoji, userId: user.id });
      else report.addCount('skippedReactions');
    }
  }
  return [...reactionsByKey.values()];
}
