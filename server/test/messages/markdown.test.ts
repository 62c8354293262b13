import { describe, expect, it } from 'vitest';

import { extractMentionCandidates } from '../../src/modules/messages/markdown/mentions.js';
import { parseMarkdown } from '../../src/modules/messages/markdown/parse-markdown.js';

const kit = { id: 'kit-id', username: 'kit', displayName: 'Kit Moss' };
const kitV = { id: 'kit-v-id', username: 'kit.v', displayName: 'Kit Vance' };
const zhang = { id: 'zhang-id', username: '张三', displayName: '张三' };
const underscored = { id: 'underscored-id', username: 'ola_b_c', displayName: 'Ola' };
const users = [kit, kitV, zhang, underscored];

const parseBlocks = (text: string) => parseMarkdown(text, users).body.blocks;
const parseInlines = (text: string) => parseBlocks(text).flatMap((block) => ('inlines' in block ? block.inlines : []));

describe('mentions', () => {
  it.each([
    ['Ask @kit.v.', kitV],
    ['Ask @kit.', kit],
    ["@KIT's turn", kit],
    ['@kit...are you there?', kit],
    ['**@kit** and @kit', kit],
    ['请@张三看一下', zhang],
    ['hi @ola_b_c', underscored],
    ['_@kit_', kit],
  ])('resolves %j to exactly one user', (text, expectedUser) => {
    expect(parseMarkdown(text, users).mentionedUserIds).toEqual([expectedUser.id]);
  });

  it.each([
    '`@kit`',
    '```\n@kit\n```',
    'https://social.test/@kit',
    '[@kit](https://social.test)',
    'ola@kit.test',
    '\\@kit',
    '&#64;kit',
    '@kitten',
    '@kit.w',
  ])('finds no mention in %j', (text) => {
    expect(parseMarkdown(text, users).mentionedUserIds).toEqual([]);
  });

  it('replaces the username with the display name', () => {
    expect(parseMarkdown('Ask @kit.v.', users).plainText).toBe('Ask @Kit Vance.');
  });

  it('reports @all', () => {
    expect(parseMarkdown('Lunch, @all!', [])).toMatchObject({ mentionsAll: true, mentionedUserIds: [] });
  });

  it('ignores @all when mentionableUsers is omitted', () => {
    expect(parseMarkdown('Lunch, @all!').mentionsAll).toBe(false);
  });

  it('extracts each candidate username once, case-folded', () => {
    expect(extractMentionCandidates('Ask @Kit.V. or @kit.v')).toEqual(['kit.v']);
  });
});

describe('links', () => {
  it('keeps a URL with underscores and parentheses as one unchanged link', () => {
    const url = 'https://docs.test/a_-_b_c_(d)';

    expect(parseInlines(url)).toEqual([{ type: 'link', text: url, href: url }]);
  });

  it('links an email address', () => {
    expect(parseInlines('kit@work.test')).toMatchObject([{ type: 'link', href: 'mailto:kit@work.test' }]);
  });

  it.each(['[open](javascript:alert(1))', '<file:///notes.txt>', '[open](roomstead://rooms)', '[open](/rooms)'])(
    'keeps %j as text',
    (text) => {
      expect(parseInlines(text)).toEqual([{ type: 'text', text }]);
    },
  );

  it('converts an image to a link', () => {
    expect(parseInlines('![chart](https://docs.test/a.png)')).toEqual([
      { type: 'link', text: 'chart', href: 'https://docs.test/a.png' },
    ]);
  });
});

describe('formatting', () => {
  it('flattens nested emphasis into marks', () => {
    expect(parseInlines('**a _b_** ~~c~~ `d`').filter((inline) => inline.marks)).toEqual([
      { type: 'text', text: 'a ', marks: ['bold'] },
      { type: 'text', text: 'b', marks: ['bold', 'italic'] },
      { type: 'text', text: 'c', marks: ['strikethrough'] },
      { type: 'text', text: 'd', marks: ['code'] },
    ]);
  });

  it('flattens nested lists into markers and indent levels', () => {
    expect(parseBlocks('3. a\n   - b\n4. [x] c')).toMatchObject([
      { listMarker: '3.', indentLevel: 1 },
      { listMarker: '•', indentLevel: 2 },
      { listMarker: '☑', indentLevel: 1, inlines: [{ text: 'c' }] },
    ]);
  });

  it('omits the checkbox syntax from the items of a loose task list', () => {
    expect(parseMarkdown('- [x] a\n\n- [ ] b').plainText).toBe('☑ a\n☐ b');
  });

  it('ends a quote at the first unmarked line', () => {
    expect(parseBlocks('> a\nb').map((block) => block.isQuoted)).toEqual([true, undefined]);
  });

  it('ends a list at the first unmarked line', () => {
    expect(parseBlocks('- a\nb').map((block) => block.listMarker)).toEqual(['•', undefined]);
  });

  it('keeps the whitespace of a code block', () => {
    expect(parseBlocks('```\nif a:\n    b\n```')).toEqual([{ type: 'code', text: 'if a:\n    b' }]);
  });

  it.each(['one\ntwo', '<b>bold</b> &amp; <!-- note -->', '[todo]: later', '42.', '+', '>', '#', '2 * 3 * 4', 'a_b_c'])(
    'keeps %j as typed',
    (text) => {
      expect(parseInlines(text)).toEqual([{ type: 'text', text }]);
    },
  );

  it.each(['24*60*60', '2*(3+4)*5', '2**8 or 2**16', '5~10 or 20~30'])('keeps the operators of %j', (text) => {
    expect(parseInlines(text)).toEqual([{ type: 'text', text }]);
  });

  it('keeps the text of 5,000 nested quotes', () => {
    expect(parseMarkdown(`${'>'.repeat(5000)} deep`).plainText).toMatch(/^>+ deep$/);
  });

  it('keeps the text of 3,000 unclosed delimiters', () => {
    const text = `${'*a '.repeat(3000)}b*`;

    expect(parseMarkdown(text).plainText).toBe(text);
  });
});
