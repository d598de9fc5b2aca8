// ─── backgroundDelivery.web ──────────────────────────────────────────────────
// A hidden browser tab keeps its send queue running, so there is no task to register.

export function registerBackgroundDelivery(_flushQueue: () => Promise<void>): Promise<void> {
  return Promise.resolve();
}
