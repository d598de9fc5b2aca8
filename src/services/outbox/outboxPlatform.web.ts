// ─── outboxPlatform.web ──────────────────────────────────────────────────────
// Keeps copies of unsent files in IndexedDB, and locks each entry for one tab at a time.

import { createStore, del, get, set } from 'idb-keyval';
import { createLocalFile } from '../media/localFiles';
import type { OutboxPlatform } from './outboxEntry';

const fileStore = createStore('halyard-uploads', 'files');

export const outboxPlatform: OutboxPlatform = {
  retainFile: (fileKey, { blob }) => set(fileKey, blob, fileStore),
  restoreFile: async (fileKey, { name, mime }) => {
    const blob = await get<Blob>(fileKey, fileStore);
    return blob ? createLocalFile(blob, { name, mime }) : null;
  },
  releaseFile: (fileKey) => del(fileKey, fileStore),
  lockEntry: (entryId, shouldSteal, onChange) => {
    const controller = new AbortController();
    const { signal } = controller;
    const holdLock = async (): Promise<void> => {
      if (signal.aborted) return;
      onChange(true);
      await new Promise((resolve) => signal.addEventListener('abort', resolve));
    };
    const requestLock = (steal: boolean): void =>
      void navigator.locks.request(`halyard-outbox:${entryId}`, { steal }, holdLock).catch((error: DOMException) => {
        // An AbortError means that another tab has stolen the lock.
        if (error.name !== 'AbortError') throw error;
        if (signal.aborted) return;
        onChange(false);
        requestLock(false);
      });
    // Web Locks exist only in a secure context.
    if (isSecureContext) requestLock(shouldSteal);
    else onChange(true);
    return () => controller.abort();
  },
};
