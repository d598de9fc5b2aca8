// ─── useSubmitKey.web ────────────────────────────────────────────────────────
// Makes Enter send on a hardware keyboard. Shift+Enter, and the Enter that confirms IME input, do not send.

import type { TextInputProps } from 'react-native';

/** Safari ends the composition before the confirming keydown, which only this key code identifies. */
const IME_KEY_CODE = 229;
const MIN_ON_SCREEN_KEYBOARD_HEIGHT = 150;

interface KeyDetails {
  key: string;
  keyCode?: number;
  shiftKey?: boolean;
  isComposing?: boolean;
}

function isOnScreenKeyboardOpen(): boolean {
  const { visualViewport, innerHeight } = window;
  return (
    visualViewport !== null &&
    innerHeight - visualViewport.height * visualViewport.scale > MIN_ON_SCREEN_KEYBOARD_HEIGHT
  );
}

export function useSubmitKey(onSubmit: () => void): TextInputProps {
  return {
    onKeyPress: (event) => {
      const { key, keyCode, shiftKey, isComposing }: KeyDetails = event.nativeEvent;
      if (key !== 'Enter' || shiftKey || isComposing || keyCode === IME_KEY_CODE || isOnScreenKeyboardOpen()) return;
      event.preventDefault();
      onSubmit();
    },
  };
}
