// ─── useCloseOnBrowserBack ───────────────────────────────────────────────────
// On a phone, an open overlay receives the back button itself.

export function useCloseOnBrowserBack(_onClose: (() => void) | undefined): void {}
