import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { messageBodySchema } from '../../src/modules/messages/markdown/body-schema.js';
import { escapeMarkdown } from '../../src/modules/messages/markdown/escape-markdown.js';
import { parseMarkdown } from '../../src/modules/messages/markdown/parse-markdown.js';

const RUN_OPTIONS = { seed: 20270109, numRuns: 3000 };

const fragmentArbitrary = fc.constantFrom(
  ...'*_~`[]()<>#-+|\\!&:.=@ \t\nab预😀',
  ...['**', '```', '](', '> ', '- ', '1. ', '[x] ', '&#106;', '@all', 'www.', 'docs.test', '<a href="'],
  ...['https://', 'ftp://', 'mailto:', 'javascript:', 'JaVa\tScript:', 'data:', 'file:///', '//'],
);
const syntaxArbitrary = fc.string({ unit: fragmentArbitrary, maxLength: 40, size: 'max' });
const textArbitrary = fc.oneof(
  syntaxArbitrary,
  fc.string({ unit: fragmentArbitrary, maxLength: 4 }).map((destination) => `[label](${destination})`),
  fc.string({ unit: 'binary' }),
);

const parseInlines = (text: string) =>
  parseMarkdown(text, []).body.blocks.flatMap((block) => ('inlines' in block ? block.inlines : []));
const collapseWhitespace = (text: string) => text.replace(/\s+/g, ' ').trim();

describe('parseMarkdown', () => {
  it('returns a valid body for any text', () => {
    const property = fc.property(textArbitrary, (text) => {
      expect(messageBodySchema.safeParse(parseMarkdown(text, []).body).error).toBeUndefined();
    });

    fc.assert(property, RUN_OPTIONS);
  });

  it('emits only http, https and mailto links', () => {
    const property = fc.property(textArbitrary, (text) => {
      for (const link of parseInlines(text).filter((inline) => inline.type === 'link')) {
        expect(['http:', 'https:', 'mailto:']).toContain(new URL(link.href).protocol);
      }
    });

    fc.assert(property, RUN_OPTIONS);
  });
});

describe('escapeMarkdown', () => {
  it('preserves every visible character through parseMarkdown', () => {
    const property = fc.property(textArbitrary, (text) => {
      expect(collapseWhitespace(parseMarkdown(escapeMarkdown(text), []).plainText)).toBe(collapseWhitespace(text));
    });

    fc.assert(property, RUN_OPTIONS);
  });

  it('produces no mention', () => {
    const property = fc.property(syntaxArbitrary, (text) => {
      expect(parseMarkdown(escapeMarkdown(text), []).mentionsAll).toBe(false);
    });

    fc.assert(property, RUN_OPTIONS);
  });

  it('keeps a URL as one link', () => {
    const url = 'https://docs.test/a_-_b_c_(d)';

    expect(parseInlines(escapeMarkdown(`See ${url}.`))).toContainEqual({ type: 'link', text: url, href: url });
  });

  it('leaves an ordinary sentence unchanged', () => {
    const text = 'Build #42 (release-1.2) passed: 3 + 4 checks!';

    expect(escapeMarkdown(text)).toBe(text);
  });
});
