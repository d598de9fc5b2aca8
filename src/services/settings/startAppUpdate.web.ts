// ─── startAppUpdate.web ──────────────────────────────────────────────────────
// Loads the published version of the web app.

export function startAppUpdate(): Promise<void> {
  return Promise.resolve(window.location.reload());
}
