// ─── authWindow ──────────────────────────────────────────────────────────────
// On a phone the system's authentication session needs no preparation, and delivers the return link itself.

import type { AuthWindow } from '@/types/authWindow';

export function reserveAuthWindow(): AuthWindow | null {
  return null;
}

export function forwardSsoReturn(): Promise<void> {
  return Promise.resolve();
}
