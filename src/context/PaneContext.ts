// ─── PaneContext ─────────────────────────────────────────────────────────────
// The pane of the wide layout that a screen is rendered in. It is `stack` in the phone layout.

import { createContext } from 'react';

export type PaneKind = 'stack' | 'list' | 'main' | 'side' | 'hidden';

export const PaneContext = createContext<PaneKind>('stack');
