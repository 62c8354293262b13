/** A pattern as the editor shows it. Only the `expression` mode exposes the regular expression. */
export interface PatternRule {
  mode: 'contains' | 'startsWith' | 'command' | 'expression';
  text: string;
  /** For a command: whether it matches only with text after it. */
  requiresArgument?: boolean;
}

const REQUIRED_REST = String.raw`\s+(.+)`;
const OPTIONAL_REST = String.raw`\s*(.*)`;

// An unescaped leading slash would make the pattern a command.
const escapeText = (text: string) => text.replace(/^\/|[\\^$.*+?()[\]{}|]/g, '\\$&');
const unescapeText = (pattern: string) => pattern.replace(/\\(.)/g, '$1');

/** Returns an empty string for a rule without text. */
export function formatPattern({ mode, text, requiresArgument }: PatternRule): string {
  if (mode === 'expression') return text;
  const literal = escapeText(mode === 'command' ? text.trim().replace(/^\/+/, '') : text.trim());
  if (literal === '') return '';
  if (mode === 'command') return `/${literal}${requiresArgument ? REQUIRED_REST : OPTIONAL_REST}`;
  return mode === 'startsWith' ? `^${literal}${OPTIONAL_REST}` : literal;
}

/** Returns the simplest rule from which `formatPattern` makes `pattern`. */
export function parsePattern(pattern: string): PatternRule {
  const textBeforeRest = unescapeText(pattern.slice(1, -OPTIONAL_REST.length));
  const candidates: PatternRule[] = [
    { mode: 'contains', text: unescapeText(pattern) },
    { mode: 'startsWith', text: textBeforeRest },
    { mode: 'command', text: `/${textBeforeRest}`, requiresArgument: true },
    { mode: 'command', text: `/${textBeforeRest}`, requiresArgument: false },
  ];
  return candidates.find((rule) => formatPattern(rule) === pattern) ?? { mode: 'expression', text: pattern };
}

/** Counts the capturing groups, ignoring parentheses that are escaped or in a character class. */
export function countGroups(pattern: string): number {
  return pattern.replace(/\\.|\[(?:\\.|[^\]\\])*\]/g, '').match(/\((?!\?)|\(\?P?</g)?.length ?? 0;
}
