// ─── ScreenFocusAnchor.web ───────────────────────────────────────────────────
// Moves the focus to the start of a screen that was opened by keyboard, and back to its opener when it closes.

import { useEffect, useRef, useState, type ReactNode } from 'react';
import { restoreLostFocus } from '@/utils/restoreLostFocus';

/** A text input matches `:focus-visible` after a tap too, and focusing it would open the on-screen keyboard. */
const KEYBOARD_FOCUS_SELECTOR = ':focus-visible:not(input, textarea)';

function getKeyboardFocus(): Element | null {
  return document.activeElement?.matches(KEYBOARD_FOCUS_SELECTOR) ? document.activeElement : null;
}

export function ScreenFocusAnchor(): ReactNode {
  const anchorRef = useRef<HTMLDivElement>(null);
  const [opener] = useState(getKeyboardFocus);
  useEffect(() => {
    if (!opener) return;
    if (document.activeElement === opener || document.activeElement === document.body) anchorRef.current?.focus();
    return () => restoreLostFocus(opener);
  }, [opener]);
  return opener && <div ref={anchorRef} tabIndex={-1} style={{ outline: 'none' }} />;
}
