// ─── storageEvents ───────────────────────────────────────────────────────────
// A phone runs one instance of the app, so nothing else changes its storage.

export function subscribeToExternalStorageChanges(_onChange: (key: string) => void): () => void {
  return () => undefined;
}
