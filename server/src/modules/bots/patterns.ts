import { RE2JS, RE2JSException } from 're2js';

import { ValidationError } from '../../lib/errors.js';
import { foldCase } from '../../lib/text.js';

/** Matching takes time proportional to the text's length times the program's size, and blocks the event loop. */
const MAX_PROGRAM_SIZE = 400;

/** `/name` at the start, followed by the end or by something that can match whitespace. `/issues/\d+` is no command. */
const COMMAND_PATTERN = /^\^?\/([\p{L}\p{N}_-]+)(?=$|\$|\\b|(?:\((?:\?:)?)?(?: |\\s|\.))/u;

type PatternMatcher = (text: string) => string[] | null;

/** Throws a `ValidationError` for a pattern that is malformed or too large. */
export function compilePattern(pattern: string): RE2JS {
  try {
    const expression = RE2JS.compile(pattern.normalize('NFC'), RE2JS.CASE_INSENSITIVE | RE2JS.DOTALL);
    const programSize = expression.programSize();
    if (programSize <= MAX_PROGRAM_SIZE) return expression;
    const detail = `The pattern's programSize is ${programSize}, expected at most ${MAX_PROGRAM_SIZE}`;
    throw new ValidationError('trigger.pattern', 'pattern_too_complex', detail);
  } catch (error) {
    throw error instanceof RE2JSException
      ? new ValidationError('trigger.pattern', 'invalid_pattern', error.message)
      : error;
  }
}

export function extractCommand(pattern: string): string | null {
  const name = COMMAND_PATTERN.exec(pattern)?.[1];
  return name ? foldCase(name) : null;
}

/** The matcher returns the whole match followed by each group. A command matches only as the text's first word. */
export function createPatternMatcher(pattern: string): PatternMatcher {
  const expression = compilePattern(pattern);
  const command = extractCommand(pattern);
  return (text) => {
    const [firstWord = ''] = text.split(/\s/, 1);
    if (command && foldCase(firstWord) !== `/${command}`) return null;
    const matcher = expression.matcher(text.normalize('NFC'));
    if (!matcher.find()) return null;
    return Array.from({ length: expression.groupCount() + 1 }, (_value, index) => matcher.group(index) ?? '');
  };
}
