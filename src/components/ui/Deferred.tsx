// ─── Deferred ────────────────────────────────────────────────────────────────
// Mounts its children in a later render of low priority, so that they do not delay the content beside them.

import { useDeferredValue, type PropsWithChildren, type ReactNode } from 'react';

export function Deferred({ children }: PropsWithChildren): ReactNode {
  return useDeferredValue(true, false) && children;
}
