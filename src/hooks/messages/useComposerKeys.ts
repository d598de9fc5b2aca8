// ─── useComposerKeys ─────────────────────────────────────────────────────────
// Binds a hardware keyboard's keys in the composer; a phone reports only Enter. The on-screen return key breaks the line.

import type { TextInputProps } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

/** With a hardware keyboard attached, the system shows at most a suggestion bar. */
const MAX_SUGGESTION_BAR_HEIGHT = 120;

export type ComposerKey = 'Enter' | 'Escape' | 'Tab' | 'ArrowUp' | 'ArrowDown';

/** A key without a handler keeps its default behaviour. */
export type ComposerKeyHandlers = Partial<Record<ComposerKey, (() => void) | false>>;

export function useComposerKeys({ Enter: onEnter }: ComposerKeyHandlers): TextInputProps {
  const hasHardwareKeyboard = useKeyboardState(({ height }) => height < MAX_SUGGESTION_BAR_HEIGHT);
  return hasHardwareKeyboard && onEnter
    ? { submitBehavior: 'submit', onSubmitEditing: onEnter }
    : { submitBehavior: 'newline' };
}
