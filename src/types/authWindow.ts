// ─── authWindow ──────────────────────────────────────────────────────────────
// The window in which an identity provider shows its sign-in page.

interface AuthWindowRequest {
  authorizationUrl: string;
  codeChallenge: string;
  /** A browser calls it while the page is open. It resolves to true to open the page again, or to false to cancel. */
  confirmReopening: () => Promise<boolean>;
}

export interface AuthWindow {
  /** Opens the sign-in page and resolves to the return link, or to null if the user cancels. */
  waitForReturnUrl: (request: AuthWindowRequest) => Promise<string | null>;
  close: () => void;
}
