// ─── ScreenFocusAnchor ───────────────────────────────────────────────────────
// A phone's native stack moves the focus between screens by itself.

import type { ReactNode } from 'react';

export function ScreenFocusAnchor(): ReactNode {
  return null;
}
