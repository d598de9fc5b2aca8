// ─── forwardSsoReturn ────────────────────────────────────────────────────────
// On a phone the system's authentication session receives the return link, so the app has nothing to forward.

export function forwardSsoReturn(): Promise<void> {
  return Promise.resolve();
}
