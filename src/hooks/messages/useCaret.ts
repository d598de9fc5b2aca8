// ─── useCaret ────────────────────────────────────────────────────────────────
// Tracks an input's caret, and moves it after code has changed the text.

import { useState, type RefObject } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

export interface Caret {
  caretIndex: number;
  /** Focuses the input, with the caret at `index` once its value is `text`. */
  moveCaret: (text: string, index: number) => void;
  inputProps: Pick<TextInputProps, 'selection' | 'onSelectionChange'>;
}

export function useCaret(inputRef: RefObject<TextInput | null>, currentText: string): Caret {
  const [caretIndex, setCaretIndex] = useState(currentText.length);
  const [requestedText, setRequestedText] = useState<string>();
  return {
    caretIndex,
    moveCaret: (text, index) => {
      setCaretIndex(index);
      setRequestedText(text);
      inputRef.current?.focus();
    },
    inputProps: {
      selection: requestedText === currentText ? { start: caretIndex, end: caretIndex } : undefined,
      onSelectionChange: ({ nativeEvent }) => {
        setCaretIndex(nativeEvent.selection.end);
        setRequestedText(undefined);
      },
    },
  };
}
