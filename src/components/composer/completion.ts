import { replaceRange, type EditorState } from './text-edit';

const MAX_WORD_LENGTH = 80;

/** Returns the word that ends at the caret, such as `@ki`; empty after a space or while text is selected. */
export function getWordBeforeCaret({ text, selection }: EditorState): string {
  if (selection.start !== selection.end) return '';
  const precedingText = text.slice(Math.max(0, selection.end - MAX_WORD_LENGTH), selection.end);
  return precedingText.split(/[\s(*]/).at(-1) ?? '';
}

/** Replaces the word before the caret with `completion` and one space. */
export function completeWord(state: EditorState, completion: string): EditorState {
  const { text, selection } = state;
  const start = selection.end - getWordBeforeCaret(state).length;
  const end = text[selection.end] === ' ' ? selection.end + 1 : selection.end;
  return replaceRange(text, { start, end }, `${completion} `);
}

/** Starts a new word with `trigger`, which opens its suggestions. */
export function insertTrigger({ text, selection: { end } }: EditorState, trigger: string): EditorState {
  const needsSpace = /\S/.test(text.charAt(end - 1));
  return replaceRange(text, { start: end, end }, needsSpace ? ` ${trigger}` : trigger);
}
