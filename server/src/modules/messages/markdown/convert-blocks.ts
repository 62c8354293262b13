import type { MarkedToken, Token, Tokens } from 'marked';

import type { RichTextBlock } from './body-schema.js';
import { convertInlines } from './convert-inlines.js';
import type { MentionIndex } from './mentions.js';
import { narrowTokens } from './tokenize-markdown.js';

export function createLiteralParagraph(text: string): RichTextBlock {
  return { type: 'paragraph', inlines: [{ type: 'text', text: text.trim() }] };
}

function getListMarker(list: Tokens.List, item: Tokens.ListItem, itemIndex: number): string {
  if (item.task) return item.checked ? '☑' : '☐';
  return list.ordered ? `${Number(list.start) + itemIndex}.` : '•';
}

function convertList(list: Tokens.List, mentionIndex?: MentionIndex): RichTextBlock[] {
  return list.items.flatMap((item, itemIndex) => {
    const [firstBlock, ...otherBlocks] = convertBlocks(item.tokens, mentionIndex).map((block) => ({
      ...block,
      indentLevel: (block.indentLevel ?? 0) + 1,
    }));
    // A marker with no content is an answer such as "42." or "+".
    if (!firstBlock) return [createLiteralParagraph(item.raw)];
    return [{ listMarker: getListMarker(list, item, itemIndex), ...firstBlock }, ...otherBlocks];
  });
}

function convertToken(token: MarkedToken, mentionIndex?: MentionIndex): RichTextBlock[] {
  switch (token.type) {
    case 'space':
    case 'checkbox':
      return [];
    case 'paragraph':
    case 'text':
      return [{ type: 'paragraph', inlines: convertInlines(token.tokens ?? [token], mentionIndex) }];
    case 'heading':
      return [{ type: 'heading', inlines: convertInlines(token.tokens, mentionIndex) }];
    case 'code':
      return [{ type: 'code', text: token.text }];
    case 'table':
      // A code block keeps the columns aligned and scrolls horizontally on a phone.
      return [{ type: 'code', text: token.raw.trim() }];
    case 'blockquote':
      return convertBlocks(token.tokens, mentionIndex).map((block) => ({ ...block, isQuoted: true }));
    case 'list':
      return convertList(token, mentionIndex);
    default:
      return [createLiteralParagraph(token.raw)];
  }
}

/** Flattens block tokens; quotes and lists become attributes of the blocks that they contain. */
export function convertBlocks(tokens: Token[], mentionIndex?: MentionIndex): RichTextBlock[] {
  return narrowTokens(tokens).flatMap((token) => convertToken(token, mentionIndex));
}
