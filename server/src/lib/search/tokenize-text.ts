import { foldCase } from '../text.js';

export interface SearchToken {
  /** Without case or accents. Holds no quote, backslash or whitespace, so it is safe in a `tsvector` or `tsquery`. */
  value: string;
  /** UTF-16 offsets of the token's source in the text. */
  start: number;
  end: number;
  /** The token is one character of a script that has no spaces, and `value` also holds the character after it. */
  isUnspacedScript: boolean;
}

// PostgreSQL rejects a lexeme of 2 KiB or more.
const MAX_TOKEN_LENGTH = 64;

const UNSPACED_SCRIPTS = ['Han', 'Hiragana', 'Katakana', 'Hangul', 'Thai', 'Lao', 'Khmer', 'Myanmar'];
// U+30FC and U+FF70, the kana long vowel signs, belong to no single script.
const UNSPACED_CHARACTER = `[${UNSPACED_SCRIPTS.map((script) => `\\p{Script=${script}}`).join('')}\\u30FC\\uFF70]`;
// Combining marks, half-width kana voicing signs, and the vowel and final jamo of decomposed Hangul.
const CHARACTER_EXTENDER = String.raw`[\p{M}\uFF9E\uFF9F\u1160-\u11FF]`;
const WORD_CHARACTER = String.raw`[[\p{L}\p{N}\p{M}]--${UNSPACED_CHARACTER}--\p{Variation_Selector}]`;
const TOKEN_PATTERN = new RegExp(
  String.raw`(${UNSPACED_CHARACTER}${CHARACTER_EXTENDER}*)|${WORD_CHARACTER}+|\p{Extended_Pictographic}`,
  'gv',
);

const ASCII_WORD_PATTERN = /^[A-Za-z0-9]+$/;
// Latin, Greek and Cyrillic accents, Hebrew points, Arabic vowel signs, and separators that decomposition produced.
const IGNORED_CHARACTER_PATTERN = /(?=\p{M})[\u0300-\u036F\u0591-\u0670]|[\p{Z}\p{P}]/gu;
const UNDECOMPOSABLE_LETTERS: Record<string, string> = { æ: 'ae', đ: 'd', ł: 'l', ø: 'o', œ: 'oe', ς: 'σ' };

function foldWord(word: string): string {
  if (ASCII_WORD_PATTERN.test(word)) return word.slice(0, MAX_TOKEN_LENGTH).toLowerCase();
  const characters = [...foldCase(word.normalize('NFKD').replace(IGNORED_CHARACTER_PATTERN, ''))];
  return characters
    .slice(0, MAX_TOKEN_LENGTH)
    .map((character) => UNDECOMPOSABLE_LETTERS[character] ?? character)
    .join('');
}

/**
 * Splits `text` into words and emoji. Text in a script without spaces becomes overlapping bigrams, one per character,
 * so that any substring of it is a phrase of adjacent tokens.
 */
export function tokenizeText(text: string): SearchToken[] {
  const tokens: SearchToken[] = [];
  for (const { 0: source, 1: unspacedCharacter, index: start } of text.matchAll(TOKEN_PATTERN)) {
    const value = foldWord(source);
    if (value === '') continue;
    const isUnspacedScript = unspacedCharacter !== undefined;
    const previousToken = tokens.at(-1);
    if (isUnspacedScript && previousToken?.isUnspacedScript && previousToken.end === start)
      previousToken.value += value;
    tokens.push({ value, start, end: start + source.length, isUnspacedScript });
  }
  return tokens;
}

/**
 * A lexeme ends with the first character of the next token. GIN stores no positions, so a phrase would otherwise read
 * every row that has its words anywhere.
 */
export function formatLexeme(lexemePrefix: string, value: string, nextValue = ''): string {
  const [nextCharacter = ''] = nextValue;
  return `'${lexemePrefix}${value} ${nextCharacter}'`;
}

/** Returns the `tsvector` literal of `text`. A query matches it only with the same `lexemePrefix`. */
export function createSearchVector(text: string, lexemePrefix = ''): string {
  const tokens = tokenizeText(text);
  return tokens
    .map(({ value }, index) => `${formatLexeme(lexemePrefix, value, tokens[index + 1]?.value)}:${index + 1}`)
    .join(' ');
}
