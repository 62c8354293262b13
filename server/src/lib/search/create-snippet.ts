import type { SearchTerm } from './search-terms.js';
import { tokenizeText, type SearchToken } from './tokenize-text.js';

/** UTF-16 offsets; `end` is exclusive. */
interface TextRange {
  start: number;
  end: number;
}

export interface Snippet {
  snippet: string;
  highlights: TextRange[];
}

const SNIPPET_LENGTH = 160;
// A phone shows about 100 characters of a result, so a later match moves the start of the snippet.
const MAX_UNSHIFTED_OFFSET = 60;
const LEADING_CONTEXT_LENGTH = 24;
const ELLIPSIS = '…';

function findTermRanges(tokens: SearchToken[], { tokenValues, isPrefix }: SearchTerm): TextRange[] {
  const lastOffset = tokenValues.length - 1;
  return tokens.flatMap(({ start }, index) => {
    const isMatch = tokenValues.every((expectedValue, offset) => {
      const value = tokens[index + offset]?.value;
      return isPrefix && offset === lastOffset ? value?.startsWith(expectedValue) : value === expectedValue;
    });
    const lastToken = tokens[index + lastOffset];
    return isMatch && lastToken ? { start, end: lastToken.end } : [];
  });
}

function mergeRanges(ranges: TextRange[]): TextRange[] {
  const mergedRanges: TextRange[] = [];
  for (const range of ranges.toSorted((first, second) => first.start - second.start)) {
    const previousRange = mergedRanges.at(-1);
    if (previousRange && range.start <= previousRange.end) previousRange.end = Math.max(previousRange.end, range.end);
    else mergedRanges.push({ ...range });
  }
  return mergedRanges;
}

/** Cuts only at token boundaries, and therefore never inside a surrogate pair. */
function chooseExcerptRange(text: string, tokens: SearchToken[], matchOffset: number): TextRange {
  const firstToken = tokens.find((token) => token.start >= matchOffset - LEADING_CONTEXT_LENGTH);
  const start = firstToken && matchOffset > MAX_UNSHIFTED_OFFSET ? firstToken.start : 0;
  const lastToken = tokens.find((token) => token.end >= start + SNIPPET_LENGTH);
  return { start, end: lastToken?.end ?? text.length };
}

/** Returns a single-line excerpt of `sourceText` around its first match, and the ranges in it that match `terms`. */
export function createSnippet(sourceText: string, terms: SearchTerm[]): Snippet {
  const text = sourceText.replace(/\s+/g, ' ');
  const tokens = tokenizeText(text);
  const matches = mergeRanges(terms.flatMap((term) => findTermRanges(tokens, term)));
  const { start, end } = chooseExcerptRange(text, tokens, matches[0]?.start ?? 0);

  const prefix = start > 0 ? ELLIPSIS : '';
  const shift = prefix.length - start;
  return {
    snippet: `${prefix}${text.slice(start, end)}${end < text.length ? ELLIPSIS : ''}`,
    highlights: matches
      .filter((match) => match.start < end)
      .map((match) => ({ start: match.start + shift, end: Math.min(match.end, end) + shift })),
  };
}
