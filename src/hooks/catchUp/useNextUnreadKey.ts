// ─── useNextUnreadKey ────────────────────────────────────────────────────────
// Binds the browser's key that moves through Catch up, except while the user types or a dialog is open.

import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
import { tinykeys } from 'tinykeys';
import { KEY_BINDINGS } from '@/config/keyBindings';

export function useNextUnreadKey(isEnabled: boolean, onPress: () => void): void {
  const handleKey = useEffectEvent((event: KeyboardEvent): void => {
    const isTyping = event.target instanceof HTMLTextAreaElement || event.target instanceof HTMLInputElement;
    if (!isTyping && !event.repeat && document.querySelector('[aria-modal=true]') === null) onPress();
  });
  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'web') return;
    return tinykeys(window, { [KEY_BINDINGS.catchUp.markReadAndContinue]: (event) => handleKey(event) });
  }, [isEnabled]);
}
