import { replaceRange, type EditorState, type TextSelection } from './text-edit';

const LIST_MARKER_PATTERN = /^(?:[-*]|\d+\.) /;
const LIST_STYLES = {
  bulleted: { pattern: /^[-*] /, getMarker: () => '- ' },
  numbered: { pattern: /^\d+\. /, getMarker: (lineIndex: number) => `${lineIndex + 1}. ` },
};

/** Markdown ignores a delimiter that has whitespace on its inner side. */
function trimSelection({ text, selection }: EditorState): TextSelection {
  const selectedText = text.slice(selection.start, selection.end);
  const start = selection.end - selectedText.trimStart().length;
  return { start, end: start + selectedText.trim().length };
}

function expandSelectionToLines({ text, selection }: EditorState): TextSelection {
  const lineEndIndex = text.indexOf('\n', selection.end);
  return {
    start: text.slice(0, selection.start).lastIndexOf('\n') + 1,
    end: lineEndIndex === -1 ? text.length : lineEndIndex,
  };
}

/** Wraps the selection in `delimiter`, or unwraps it. A caret at the end of a formatted span moves out of it. */
export function toggleDelimiter(state: EditorState, delimiter: string): EditorState {
  const { text } = state;
  const { start, end } = trimSelection(state);
  const selectedText = text.slice(start, end);
  const isClosed = text.startsWith(delimiter, end);

  if (isClosed && text.endsWith(delimiter, start)) {
    return replaceRange(text, { start: start - delimiter.length, end: end + delimiter.length }, '', selectedText);
  }
  if (isClosed && selectedText === '') return replaceRange(text, { start, end: end + delimiter.length }, delimiter);
  return replaceRange(text, { start, end }, delimiter, selectedText, delimiter);
}

/** Formats a selection within one line as inline code, and one that spans lines as a code block. */
export function toggleCode(state: EditorState): EditorState {
  const { text, selection } = state;
  if (!text.slice(selection.start, selection.end).includes('\n')) return toggleDelimiter(state, '`');

  const range = expandSelectionToLines(state);
  return replaceRange(text, range, '```\n', text.slice(range.start, range.end), '\n```');
}

export function toggleList(state: EditorState, style: keyof typeof LIST_STYLES): EditorState {
  const { pattern, getMarker } = LIST_STYLES[style];
  const range = expandSelectionToLines(state);
  const lines = state.text.slice(range.start, range.end).split('\n');
  const hasStyle = lines.every((line) => pattern.test(line));

  const toggledLines = lines.map(
    (line, index) => (hasStyle ? '' : getMarker(index)) + line.replace(LIST_MARKER_PATTERN, ''),
  );
  return replaceRange(state.text, range, toggledLines.join('\n'));
}

/** Turns the selection into a link, and selects the part that is still a placeholder. */
export function insertLink(state: EditorState): EditorState {
  const range = trimSelection(state);
  const selectedText = state.text.slice(range.start, range.end);

  if (selectedText === '' || /^https?:\/\/\S+$/.test(selectedText)) {
    return replaceRange(state.text, range, '[', 'text', `](${selectedText || 'https://'})`);
  }
  return replaceRange(state.text, range, `[${selectedText}](`, 'https://', ')');
}

/** Returns the edit for a line break typed after a final list item: the next marker, or the end of the list. */
export function continueList(previousText: string, text: string): EditorState | undefined {
  if (text !== `${previousText}\n`) return undefined;
  const lineStartIndex = previousText.lastIndexOf('\n') + 1;
  const line = previousText.slice(lineStartIndex);
  const [marker] = LIST_MARKER_PATTERN.exec(line) ?? [];
  if (!marker) return undefined;

  if (line === marker) return replaceRange(text, { start: lineStartIndex, end: text.length }, '');
  const nextMarker = marker.replace(/\d+/, (number) => String(Number(number) + 1));
  return replaceRange(text, { start: text.length, end: text.length }, nextMarker);
}
