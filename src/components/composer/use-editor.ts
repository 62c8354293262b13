import { useState } from 'react';
import type { TextInputProps } from 'react-native';

import { continueList } from './formatting';
import type { EditorState, TextSelection } from './text-edit';

interface Editor {
  state: EditorState;
  applyEdit: (state: EditorState) => void;
  inputProps: Pick<TextInputProps, 'value' | 'selection' | 'onChangeText' | 'onSelectionChange'>;
}

/** Tracks the selection of a controlled input, so that an edit can replace its text and selection together. */
export function useEditor(text: string, onChangeText: (text: string) => void): Editor {
  const [selection, setSelection] = useState<TextSelection>({ start: Infinity, end: Infinity });
  // The selection is controlled only until the input reports a change: controlling it while typing moves the caret.
  const [isSelectionControlled, setIsSelectionControlled] = useState(false);
  const clampedSelection = { start: Math.min(selection.start, text.length), end: Math.min(selection.end, text.length) };

  function applyEdit(state: EditorState): void {
    onChangeText(state.text);
    setSelection(state.selection);
    setIsSelectionControlled(true);
  }

  return {
    state: { text, selection: clampedSelection },
    applyEdit,
    inputProps: {
      value: text,
      selection: isSelectionControlled ? clampedSelection : undefined,
      onChangeText: (nextText) => {
        const listEdit = continueList(text, nextText);
        if (listEdit) return applyEdit(listEdit);
        setIsSelectionControlled(false);
        onChangeText(nextText);
      },
      onSelectionChange: (event) => {
        setIsSelectionControlled(false);
        setSelection(event.nativeEvent.selection);
      },
    },
  };
}
