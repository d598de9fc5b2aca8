// ─── useComposerKeys ─────────────────────────────────────────────────────────
// On a phone, Return always breaks the line. React Native reports no modifier keys, so an input that submits on Return
// does so on Shift+Return too on iOS, and Android replaces its on-screen line break key with an action key.

import type { TextInputProps } from 'react-native';
import type { TextFormat } from '@domain/messages/textEditing';

export type ComposerKey = 'Enter' | 'Escape' | 'Tab' | 'ArrowUp' | 'ArrowDown';

/** A key without a handler keeps its default behaviour. */
export type ComposerKeyHandlers = Partial<Record<ComposerKey, (() => void) | false>>;

export interface EditorKeyOptions {
  onFormat: (format: TextFormat) => void;
  /** Whether Enter without Ctrl or Cmd breaks the line instead of running its handler. */
  isLineBreakExpected: () => boolean;
}

export function useComposerKeys(_handlers: ComposerKeyHandlers, _options?: EditorKeyOptions): TextInputProps {
  return { submitBehavior: 'newline' };
}
