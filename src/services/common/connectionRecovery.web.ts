// ─── connectionRecovery.web ─────────────────────────────────────────────────
// A hidden browser tab keeps its connection, and its network events arrive in order.

export function startConnectionRecovery(): void {
  return undefined;
}
