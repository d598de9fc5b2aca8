// ─── useSubmitKey ────────────────────────────────────────────────────────────
// Makes Enter send on a hardware keyboard. The on-screen keyboard's return key breaks the line.

import type { TextInputProps } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

/** With a hardware keyboard attached, the system shows at most a suggestion bar. */
const MAX_SUGGESTION_BAR_HEIGHT = 120;

export function useSubmitKey(onSubmit: () => void): TextInputProps {
  const hasHardwareKeyboard = useKeyboardState(({ height }) => height < MAX_SUGGESTION_BAR_HEIGHT);
  return hasHardwareKeyboard ? { submitBehavior: 'submit', onSubmitEditing: onSubmit } : { submitBehavior: 'newline' };
}
