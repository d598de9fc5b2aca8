// ─── ScreenFocusAnchor ───────────────────────────────────────────────────────
// A phone's native stack moves the focus between screens automatically.

import type { ReactNode } from 'react';

export function ScreenFocusAnchor(): ReactNode {
  return null;
}
