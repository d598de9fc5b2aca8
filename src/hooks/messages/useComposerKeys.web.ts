// ─── useComposerKeys.web ─────────────────────────────────────────────────────
// Binds a hardware keyboard's keys in the composer. With Shift or Alt, and during IME input, no handler runs.

import type { TextInputProps } from 'react-native';
import type { ComposerKey, ComposerKeyHandlers } from './useComposerKeys';

/** Safari ends the composition before the confirming keydown, which only this key code identifies. */
const IME_KEY_CODE = 229;
const MIN_ON_SCREEN_KEYBOARD_HEIGHT = 150;

interface KeyDetails {
  key: string;
  keyCode?: number;
  shiftKey?: boolean;
  altKey?: boolean;
  isComposing?: boolean;
}

function isOnScreenKeyboardOpen(): boolean {
  const { visualViewport, innerHeight } = window;
  return (
    visualViewport !== null &&
    innerHeight - visualViewport.height * visualViewport.scale > MIN_ON_SCREEN_KEYBOARD_HEIGHT
  );
}

export function useComposerKeys(handlers: ComposerKeyHandlers): TextInputProps {
  return {
    onKeyPress: (event) => {
      const { key, keyCode, shiftKey, altKey, isComposing }: KeyDetails = event.nativeEvent;
      const handleKey = handlers[key as ComposerKey];
      if (!handleKey || shiftKey || altKey || isComposing || keyCode === IME_KEY_CODE) return;
      if (key === 'Enter' && isOnScreenKeyboardOpen()) return;
      event.preventDefault();
      handleKey();
    },
  };
}
