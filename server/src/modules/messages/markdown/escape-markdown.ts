// Parentheses belong to a URL only in pairs, and sentence punctuation after it does not.
const URL_PATTERN = /(https?:\/\/(?:[^\s\p{Cc}<>()\\`]|\([^\s\p{Cc}<>()\\`]*\))+(?<![.,:;!?'"*_~\]]))/u;
const INLINE_SYNTAX_PATTERN = /[\\`*_~[\]<>|@]|(?<=www)\.|:(?=\/\/)/gi;
const BLOCK_SYNTAX_PATTERN = /^([ \t]*)(?:([#+-])|(\d+)([.)])(?!\S))/gm;

function escapeSyntax(text: string): string {
  return text.replace(INLINE_SYNTAX_PATTERN, '\\$&').replace(BLOCK_SYNTAX_PATTERN, '$1$3\\$2$4');
}

/**
 * Returns Markdown that displays `text` literally, with no formatting and no mentions. An http(s) URL stays a link
 * whose label is the URL itself. Not for use inside code, where Markdown has no escapes.
 */
export function escapeMarkdown(text: string): string {
  // split() puts the captured URLs at the odd indexes.
  return text
    .split(URL_PATTERN)
    .map((segment, index) => (index % 2 === 1 && URL.canParse(segment) ? `<${segment}>` : escapeSyntax(segment)))
    .join('');
}
