import type { MessageBody, RichTextBlock } from './body-schema.js';
import { convertBlocks, createLiteralParagraph } from './convert-blocks.js';
import { createMentionIndex, type MentionableUser } from './mentions.js';
import { tokenizeMarkdown } from './tokenize-markdown.js';

interface ParsedMarkdown {
  body: MessageBody;
  plainText: string;
  mentionedUserIds: string[];
  mentionsAll: boolean;
}

function formatPlainText(block: RichTextBlock): string {
  const text = block.type === 'code' ? block.text : block.inlines.map((inline) => inline.text).join('');
  return block.listMarker ? `${block.listMarker} ${text}` : text;
}

/**
 * Parses a message. `mentionableUsers` are the users that `extractMentionCandidates(text)` names. Omit it for
 * untrusted text: nothing is then a mention, including `@all`.
 */
export function parseMarkdown(text: string, mentionableUsers?: readonly MentionableUser[]): ParsedMarkdown {
  const convertedBlocks = convertBlocks(
    tokenizeMarkdown(text),
    mentionableUsers && createMentionIndex(mentionableUsers),
  );
  // Syntax with no content, such as a lone ">" or "#", would otherwise be an empty message.
  const hasContent = convertedBlocks.some((block) => formatPlainText(block).trim() !== '');
  const blocks = hasContent ? convertedBlocks : [createLiteralParagraph(text)];

  const mentions = blocks
    .flatMap((block) => (block.type === 'code' ? [] : block.inlines))
    .filter((inline) => inline.type === 'mention');
  return {
    body: { blocks },
    plainText: blocks.map(formatPlainText).join('\n'),
    mentionedUserIds: [...new Set(mentions.flatMap((mention) => mention.userId ?? []))],
    mentionsAll: mentions.some((mention) => mention.userId === null),
  };
}
