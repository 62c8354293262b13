import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { createSnippet } from '../../src/lib/search/create-snippet.js';
import { formatSearchQuery, parseSearchTerms } from '../../src/lib/search/search-terms.js';
import { createSearchVector } from '../../src/lib/search/tokenize-text.js';
import { useTestServer } from '../support/server.js';

const server = useTestServer();

async function isMatch(query: string, text: string) {
  const searchQuery = formatSearchQuery(parseSearchTerms(query));
  const { rows } = await server.database.execute(
    sql`select ${createSearchVector(text)}::tsvector @@ ${searchQuery}::tsquery as is_match`,
  );
  return rows[0].is_match;
}

/** Returns the snippet with each highlight in square brackets. */
function renderSnippet(query: string, text: string) {
  const { snippet, highlights } = createSnippet(text, parseSearchTerms(query));
  return highlights.reduceRight(
    (result, { start, end }) => `${result.slice(0, start)}[${result.slice(start, end)}]${result.slice(end)}`,
    snippet,
  );
}

describe('matching', () => {
  it.each([
    ['预算', '明天下午讨论预算问题'],
    ['题', '明天下午讨论预算问题'],
    ['讨论预算', '明天下午讨论预算问题'],
    ['iphone', '新しいiPhoneを買った'],
    ['サーバー', '本番ｻｰﾊﾞｰの再起動'],
    ['예산', '내년예산을 검토합니다'.normalize('NFD')],
    ['ประชุม', 'พรุ่งนี้มีประชุมทีม'],
    ['creme', 'crème brûlée'],
    ['CRÈME', 'creme brulee'],
    ['brulee', 'crème brûlée'.normalize('NFD')],
    ['strasse', 'Die Straße'],
    ['lodz', 'Łódź'],
    ['istanbul', 'İSTANBUL'],
    ['ΠΡΟΣ', 'προσφορά'],
    ['бюджет', 'План БЮДЖЕТА'],
    ['مرحبا', 'مَرْحَبًا'],
    ['बैठक', 'कल बैठक है'],
    ['onboard', 'The onboarding flow'],
    ['to be or not', 'To be, or not to be'],
    ['flow onboarding', 'The onboarding flow'],
    ['contrast', 'high-contrast icons'],
    ['tokens-v2', 'Merging tokens-v2 now'],
    ['kit@work.test', 'Write to kit@work.test.'],
    ['fernhill.example/guide', 'https://brand.fernhill.example/guide'],
    ["don't", 'I don’t know'],
    ['"release notes"', 'The release notes are out'],
    ['"release no', 'The release notes are out'],
    ['❤', 'Thanks ❤️'],
    ["a & !b | 'c':* \\", 'a b c'],
  ])('finds %s in %s', async (query, text) => {
    expect(await isMatch(query, text)).toBe(true);
  });

  it.each([
    ['boarding', 'The onboarding flow'],
    ['onboarding review', 'The onboarding flow'],
    ['tokens-v2', 'v2 has new tokens'],
    ['2.14', 'Version 14.2'],
    ['"release notes"', 'Notes on the release'],
    ['“release notes”', 'Notes on the release'],
    ['"cat"', 'catalog'],
    ['C++', 'catalog'],
    ['预算', '预先计算'],
    ['かき', 'かぎ'],
  ])('does not find %s in %s', async (query, text) => {
    expect(await isMatch(query, text)).toBe(false);
  });

  it('finds a word that is longer than a PostgreSQL lexeme may be', async () => {
    expect(await isMatch('ж'.repeat(200), 'ж'.repeat(10_000))).toBe(true);
  });

  it('finds any text that has a term when the query is that text', async () => {
    const textArbitrary = fc.oneof(fc.string(), fc.string({ unit: 'grapheme' }), fc.string({ unit: 'binary' }));
    const property = fc.asyncProperty(textArbitrary, async (text) => {
      fc.pre(parseSearchTerms(text).length > 0);
      expect(await isMatch(text, text)).toBe(true);
    });

    await fc.assert(property, { seed: 1, numRuns: 1000 });
  });
});

describe('createSnippet', () => {
  it('highlights each word that a term matches', () => {
    expect(renderSnippet('creme bru', 'Crème brûlée, more crème')).toBe('[Crème] [brûlée], more [crème]');
  });

  it('highlights a phrase, but not its words elsewhere', () => {
    expect(renderSnippet('"release notes"', 'No release without release notes')).toBe(
      'No release without [release notes]',
    );
  });

  it('highlights exactly the matching CJK characters', () => {
    expect(renderSnippet('预算', '明天下午讨论预算问题')).toBe('明天下午讨论[预算]问题');
  });

  it('merges overlapping highlights', () => {
    expect(renderSnippet('tokens tokens-v2', 'tokens-v2')).toBe('[tokens-v2]');
  });

  it('joins lines', () => {
    expect(renderSnippet('blue', '🎉 red\n\nblue')).toBe('🎉 red [blue]');
  });

  it('cuts a long text between words, around the first match', () => {
    const filler = 'word '.repeat(500);

    expect(renderSnippet('budget', `${filler}budget ${filler}`)).toMatch(/^…(word ){4}\[budget\]( word){27}…$/);
  });
});
