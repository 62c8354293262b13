import { formatLexeme, tokenizeText } from './tokenize-text.js';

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

function formatTerm({ tokenValues, isPrefix }: SearchTerm, lexemePrefix: string): string {
  return tokenValues
    .map((value, index) => {
      const nextValue = tokenValues[index + 1];
      if (nextValue !== undefined) return formatLexeme(lexemePrefix, value, nextValue);
      // Any token may follow the last one, so even a whole word is a prefix of its lexeme.
      return isPrefix ? `'${lexemePrefix}${value}':*` : `${formatLexeme(lexemePrefix, value)}:*`;
    })
    .join(' <-> ');
}

/** Returns the `tsquery` literal that requires every term. */
export function formatSearchQuery(terms: SearchTerm[], lexemePrefix = ''): string {
  return terms.map((term) => formatTerm(term, lexemePrefix)).join(' & ');
}
