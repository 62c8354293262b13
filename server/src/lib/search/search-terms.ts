import { tokenizeText } from './tokenize-text.js';

/** One or more tokens that must be adjacent, in this order. */
export interface SearchTerm {
  tokenValues: string[];
  /** The last token also matches longer tokens that begin with it. */
  isPrefix: boolean;
}

// Phone keyboards replace a straight quote with the locale's typographic one. The closing quote is optional.
const TERM_PATTERN = /["“”„«»][^"“”„«»]*["“”„«»]?|[^\s"“”„«»]+/gu;

/** Returns no terms if `query` has no letter, digit or emoji. */
export function parseSearchTerms(query: string): SearchTerm[] {
  return (query.match(TERM_PATTERN) ?? []).flatMap((source) => {
    const tokens = tokenizeText(source);
    const lastToken = tokens.at(-1);
    if (!lastToken) return [];
    // Punctuation or a closing quote ends a word, so `C++` does not match `cat`.
    const isPrefix = lastToken.end === source.length || lastToken.isUnspacedScript;
    return { tokenValues: tokens.map((token) => token.value), isPrefix };
  });
}

/** Returns the `tsquery` literal that requires every term. */
export function formatSearchQuery(terms: SearchTerm[], lexemePrefix = ''): string {
  return terms
    .map(({ tokenValues, isPrefix }) => {
      const phrase = tokenValues.map((value) => `'${lexemePrefix}${value}'`).join(' <-> ');
      return isPrefix ? `${phrase}:*` : phrase;
    })
    .join(' & ');
}
