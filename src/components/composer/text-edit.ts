export interface TextSelection {
  start: number;
  end: number;
}

/** The content of the input: what an edit takes and returns. */
export interface EditorState {
  text: string;
  selection: TextSelection;
}

/** Replaces `range` of `text` with `prefix + selectedText + suffix`, and selects `selectedText`. */
export function replaceRange(
  text: string,
  range: TextSelection,
  prefix: string,
  selectedText = '',
  suffix = '',
): EditorState {
  const start = range.start + prefix.length;
  return {
    text: text.slice(0, range.start) + prefix + selectedText + suffix + text.slice(range.end),
    selection: { start, end: start + selectedText.length },
  };
}
