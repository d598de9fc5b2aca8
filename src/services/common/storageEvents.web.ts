// ─── storageEvents.web ───────────────────────────────────────────────────────
// Reports the keys that another browser tab changes.

export function subscribeToExternalStorageChanges(onChange: (key: string) => void): () => void {
  const handleEvent = ({ key }: StorageEvent): void => onChange(key ?? '');
  window.addEventListener('storage', handleEvent);
  return () => window.removeEventListener('storage', handleEvent);
}
