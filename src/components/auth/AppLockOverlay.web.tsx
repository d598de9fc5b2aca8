// ─── AppLockOverlay.web ──────────────────────────────────────────────────────
// A browser has no biometric lock.

export function AppLockOverlay(): null {
  return null;
}
