import { Lexer, Tokenizer, type MarkedToken, type Token, type Tokens } from 'marked';

// marked recurses once per nested construct, and overflows the stack on a few thousand.
const MAX_NESTING_DEPTH = 6;
// marked scans the remaining text for each opening delimiter, which is quadratic when none is closed.
const MAX_UNCLOSED_DELIMITER_COUNT = 32;

const EMPHASIS_OPENER_PATTERN = /^(?:\*{1,3}[^\s*]|_{1,3}[^\s_])/;
const STRIKETHROUGH_OPENER_PATTERN = /^~{1,2}[^\s~]/;
const ALPHANUMERIC_PATTERN = /[\p{L}\p{N}]/u;

// Markdown continues a quote or a list on the next unmarked line; in a chat, that line is the sender's reply to it.
const BLOCKQUOTE_END_PATTERN = /\n(?! *>)/;
const LIST_END_PATTERN = /\n(?!\s|[-*+] |\d+[.)] )/;

function truncateAt(source: string, endPattern: RegExp): string {
  const endIndex = source.search(endPattern);
  return endIndex === -1 ? source : source.slice(0, endIndex);
}

/** Markdown would drop the operators of `2*3*4` and `5~10 or 20~30`, and so show other numbers. */
function isNumericOperator(source: string, previousCharacter: string): boolean {
  return /[\d*]/.test(previousCharacter) && /^(?:\*{1,2}|~)[\d(]/.test(source);
}

/** GitHub-flavored Markdown with bounded work. A rule that returns undefined leaves its source as text. */
class MessageTokenizer extends Tokenizer {
  #nestingDepth = 0;
  #unclosedDelimiterCount = 0;

  // HTML, link definitions, underlined headings and indented code would hide or restyle ordinary chat text.
  override html(): undefined {}
  override tag(): undefined {}
  override def(): undefined {}
  override lheading(): undefined {}
  override code(): undefined {}

  override blockquote(source: string): Tokens.Blockquote | undefined {
    return this.#tokenizeNested(() => super.blockquote(truncateAt(source, BLOCKQUOTE_END_PATTERN)));
  }

  override list(source: string): Tokens.List | undefined {
    return this.#tokenizeNested(() => super.list(truncateAt(source, LIST_END_PATTERN)));
  }

  override link(source: string): Tokens.Link | Tokens.Image | undefined {
    return this.#tokenizeNested(() => super.link(source));
  }

  override emStrong(
    source: string,
    maskedSource: string,
    previousCharacter = '',
  ): Tokens.Em | Tokens.Strong | undefined {
    // Delimiters that cannot open a span, as in snake_case or `2 * 3`, must not count as unclosed.
    if (source.startsWith('_') && ALPHANUMERIC_PATTERN.test(previousCharacter)) return undefined;
    if (!EMPHASIS_OPENER_PATTERN.test(source) || isNumericOperator(source, previousCharacter)) return undefined;
    return this.#tokenizeDelimited(() => super.emStrong(source, maskedSource, previousCharacter));
  }

  override del(source: string, maskedSource: string, previousCharacter = ''): Tokens.Del | undefined {
    if (!STRIKETHROUGH_OPENER_PATTERN.test(source) || isNumericOperator(source, previousCharacter)) return undefined;
    return this.#tokenizeDelimited(() => super.del(source, maskedSource, previousCharacter));
  }

  #tokenizeNested<Result>(tokenize: () => Result): Result | undefined {
    if (this.#nestingDepth >= MAX_NESTING_DEPTH) return undefined;
    this.#nestingDepth += 1;
    const token = tokenize();
    this.#nestingDepth -= 1;
    return token;
  }

  #tokenizeDelimited<Result>(tokenize: () => Result): Result | undefined {
    if (this.#unclosedDelimiterCount >= MAX_UNCLOSED_DELIMITER_COUNT) return undefined;
    const token = this.#tokenizeNested(tokenize);
    if (!token) this.#unclosedDelimiterCount += 1;
    return token;
  }
}

export function tokenizeMarkdown(text: string): Token[] {
  return new Lexer({ gfm: true, tokenizer: new MessageTokenizer() }).lex(text);
}

/** Drops the catch-all member of marked's `Token` union, which prevents narrowing by `type`. */
export function narrowTokens(tokens: Token[]): MarkedToken[] {
  // Only extensions produce other tokens, and none is registered.
  return tokens as MarkedToken[];
}
