// ─── restoreLostFocus ────────────────────────────────────────────────────────
// A browser drops the focus when the focused element is removed, hidden or disabled.

import { Platform } from 'react-native';

/** Focuses `element` unless another element has the focus. It does nothing on a phone. */
export function restoreLostFocus(element: unknown): void {
  if (Platform.OS === 'web' && element instanceof HTMLElement && document.activeElement === document.body)
    element.focus({ preventScroll: true });
}
