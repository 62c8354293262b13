import type { MarkedToken, Token, Tokens } from 'marked';

import type { RichTextInline, RichTextMark } from './body-schema.js';
import { splitMentions, type MentionIndex } from './mentions.js';
import { narrowTokens } from './tokenize-markdown.js';

const MARK_BY_TOKEN_TYPE = { strong: 'bold', em: 'italic', del: 'strikethrough' } as const;
const SAFE_HREF_PATTERN = /^(?:https?:\/\/|mailto:)[^\s\p{Cc}]+$/iu;

function addMark(inline: RichTextInline, mark: RichTextMark): RichTextInline {
  return { ...inline, marks: [...new Set([mark, ...(inline.marks ?? [])])] };
}

/** An image becomes a link to it, so that no client loads a remote file unasked. */
function convertLink(token: Tokens.Link | Tokens.Image): RichTextInline[] {
  const { href } = token;
  if (!SAFE_HREF_PATTERN.test(href) || !URL.canParse(href)) return [{ type: 'text', text: token.raw }];
  if (token.text.trim() === '') return [{ type: 'link', text: href, href }];
  return convertInlines(token.tokens).map((inline) => ({ ...inline, type: 'link', href }));
}

function convertToken(token: MarkedToken, mentionIndex?: MentionIndex): RichTextInline[] {
  switch (token.type) {
    case 'strong':
    case 'em':
    case 'del':
      return convertInlines(token.tokens, mentionIndex).map((inline) =>
        addMark(inline, MARK_BY_TOKEN_TYPE[token.type]),
      );
    case 'link':
    case 'image':
      return convertLink(token);
    case 'codespan':
      return [{ type: 'text', text: token.text, marks: ['code'] }];
    case 'escape':
      return [{ type: 'text', text: token.text }];
    case 'checkbox':
      return [];
    case 'br':
      return [{ type: 'text', text: '\n' }];
    default:
      // `raw` keeps character references such as `&#64;` as typed; `text` decodes them.
      return mentionIndex ? splitMentions(token.raw, mentionIndex) : [{ type: 'text', text: token.raw }];
  }
}

function mergeAdjacentText(inlines: RichTextInline[]): RichTextInline[] {
  const mergedInlines: RichTextInline[] = [];
  for (const inline of inlines) {
    const previousInline = mergedInlines.at(-1);
    if (
      inline.type === 'text' &&
      previousInline?.type === 'text' &&
      inline.marks?.join() === previousInline.marks?.join()
    ) {
      previousInline.text += inline.text;
    } else if (inline.text !== '') {
      mergedInlines.push(inline);
    }
  }
  return mergedInlines;
}

/** Flattens inline tokens. Without `mentionIndex`, every `@name` stays text. */
export function convertInlines(tokens: Token[], mentionIndex?: MentionIndex): RichTextInline[] {
  return mergeAdjacentText(narrowTokens(tokens).flatMap((token) => convertToken(token, mentionIndex)));
}
