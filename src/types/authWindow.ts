// ─── authWindow ──────────────────────────────────────────────────────────────
// A browser window that is reserved for a sign-in.

export interface AuthWindow {
  name: string;
  isClosed: () => boolean;
  close: () => void;
}
