// ─── startIdlePreload ────────────────────────────────────────────────────────
// A phone's bundle contains all code, so a lazy module is evaluated on first use.

export function startIdlePreload(): (() => void) | undefined {
  return undefined;
}
