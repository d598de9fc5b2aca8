// ─── useComposerKeys.web ─────────────────────────────────────────────────────
// Binds a hardware keyboard's keys in the composer. During IME input, no handler runs.

import type { TextInputProps } from 'react-native';
import { matchKeyBindingPress, parseKeybinding } from 'tinykeys';
import type { TextFormat } from '@domain/messages/textEditing';
import { KEY_BINDINGS } from '@/config/keyBindings';
import type { ComposerKey, ComposerKeyHandlers, EditorKeyOptions } from './useComposerKeys';

/** Safari ends the composition before the confirming keydown, which only this key code identifies. */
const IME_KEY_CODE = 229;
const MIN_ON_SCREEN_KEYBOARD_HEIGHT = 150;

function isOnScreenKeyboardOpen(): boolean {
  const { visualViewport, innerHeight } = window;
  return (
    visualViewport !== null &&
    innerHeight - visualViewport.height * visualViewport.scale > MIN_ON_SCREEN_KEYBOARD_HEIGHT
  );
}

function findFormat(event: KeyboardEvent): TextFormat | undefined {
  if (!event.ctrlKey && !event.metaKey) return undefined;
  return (Object.keys(KEY_BINDINGS.formatting) as TextFormat[]).find((format) =>
    parseKeybinding(KEY_BINDINGS.formatting[format]).every((press) => matchKeyBindingPress(event, press)),
  );
}

export function useComposerKeys(handlers: ComposerKeyHandlers, options?: EditorKeyOptions): TextInputProps {
  return {
    onKeyPress: (event) => {
      const keyEvent = event.nativeEvent as KeyboardEvent;
      const { key, keyCode, shiftKey, altKey, ctrlKey, metaKey, isComposing } = keyEvent;
      if (isComposing || keyCode === IME_KEY_CODE) return;
      const format = options && findFormat(keyEvent);
      if (format) {
        event.preventDefault();
        return options.onFormat(format);
      }
      const handleKey = handlers[key as ComposerKey];
      if (!handleKey || shiftKey || altKey) return;
      if (key === 'Enter' && (isOnScreenKeyboardOpen() || (!ctrlKey && !metaKey && options?.isLineBreakExpected())))
        return;
      event.preventDefault();
      handleKey();
    },
  };
}
