// ─── useGlobalShortcuts ──────────────────────────────────────────────────────
// Binds the shortcuts that work anywhere in a browser page, except while a dialog or menu is open.

import { useEffect, useEffectEvent } from 'react';
import { tinykeys } from 'tinykeys';
import { KEY_BINDINGS } from '@/config/keyBindings';

type ActionName = keyof typeof KEY_BINDINGS.navigation;

const BOUND_ACTIONS = [
  ...Object.entries(KEY_BINDINGS.navigation),
  // Many layouts need Shift for a slash.
  ['openShortcutList', `Shift+${KEY_BINDINGS.navigation.openShortcutList}`],
] as [ActionName, string][];

function hasTypedText(target: EventTarget | null): boolean {
  const isTextField =
    target instanceof HTMLTextAreaElement || (target instanceof HTMLInputElement && target.type !== 'checkbox');
  return isTextField && target.value !== '';
}

export function useGlobalShortcuts(actions: Record<ActionName, () => unknown>): void {
  const runAction = useEffectEvent((actionName: ActionName, event: KeyboardEvent): void => {
    const isModalOpen = document.querySelector('[aria-modal=true]') !== null;
    if (actionName !== 'close') {
      event.preventDefault();
      if (!isModalOpen) actions[actionName]();
    } else if (!isModalOpen && !event.repeat && !hasTypedText(event.target)) {
      // The focused control has precedence, and it receives the event after this capturing listener.
      setTimeout(() => event.defaultPrevented || actions.close());
    }
  });

  useEffect(() => {
    const bindings = BOUND_ACTIONS.map(
      ([actionName, binding]) => [binding, (event: KeyboardEvent) => runAction(actionName, event)] as const,
    );
    // TextInput stops the propagation of key events, so they are handled in the capture phase.
    return tinykeys(window, Object.fromEntries(bindings), { capture: true });
  }, []);
}
