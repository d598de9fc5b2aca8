// ─── useInitialCaretAtEnd ────────────────────────────────────────────────────
// Moves the caret to the end of the initial text of a multiline input. A browser leaves it at index 0.

import { useEffect, type RefObject } from 'react';
import { Platform, type TextInput } from 'react-native';

export function useInitialCaretAtEnd(inputRef: RefObject<TextInput | null>): void {
  useEffect(() => {
    const input = inputRef.current;
    if (Platform.OS === 'web' && input instanceof HTMLTextAreaElement && input.value !== '')
      input.setSelectionRange(input.value.length, input.value.length);
  }, [inputRef]);
}
