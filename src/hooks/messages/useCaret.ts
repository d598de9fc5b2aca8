// ─── useCaret ────────────────────────────────────────────────────────────────
// Tracks an input's selection, and moves it after code has changed the text.

import { useState, type RefObject } from 'react';
import type { TextInput, TextInputProps } from 'react-native';
import type { EditorState, TextSelection } from '@domain/messages/textEditing';

export interface Caret {
  selection: TextSelection;
  /** For a key's handler. A browser reports a new selection some time after the key that made it. */
  readSelection: () => TextSelection;
  /** For the handler of a text change. It saves the render that the browser's later report would cause. */
  updateSelection: () => void;
  /** Focuses the input, with `state.selection` once its value is `state.text`. */
  moveCaret: (state: EditorState) => void;
  inputProps: Pick<TextInputProps, 'selection' | 'onSelectionChange'>;
}

export function useCaret(inputRef: RefObject<TextInput | null>, currentText: string): Caret {
  const [selection, setSelection] = useState({ start: currentText.length, end: currentText.length });
  const [requestedText, setRequestedText] = useState<string>();
  const readSelection = (): TextSelection => {
    const element = inputRef.current as { selectionStart?: number; selectionEnd?: number } | null;
    return { start: element?.selectionStart ?? selection.start, end: element?.selectionEnd ?? selection.end };
  };
  const applySelection = (nextSelection: TextSelection): void => {
    if (nextSelection.start !== selection.start || nextSelection.end !== selection.end) setSelection(nextSelection);
  };
  return {
    selection,
    readSelection,
    updateSelection: () => applySelection(readSelection()),
    moveCaret: (state) => {
      setSelection(state.selection);
      setRequestedText(state.text);
      inputRef.current?.focus();
    },
    inputProps: {
      selection: requestedText === currentText ? selection : undefined,
      onSelectionChange: ({ nativeEvent }) => {
        applySelection(nativeEvent.selection);
        if (requestedText !== undefined) setRequestedText(undefined);
      },
    },
  };
}
