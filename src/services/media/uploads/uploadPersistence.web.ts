// ─── uploadPersistence.web ───────────────────────────────────────────────────
// Keeps copies of unsent files in IndexedDB, and gives each message to one tab at a time.

import { createStore, del, get, set } from 'idb-keyval';
import { createLocalFile } from '../localFiles';
import type { UploadPersistence } from './uploadEntry';

const fileStore = createStore('halyard-uploads', 'files');

export const uploadPersistence: UploadPersistence = {
  retainFile: (fileKey, { blob }) => set(fileKey, blob, fileStore),
  restoreFile: async (fileKey, { name, mime }) => {
    const blob = await get<Blob>(fileKey, fileStore);
    return blob ? createLocalFile(blob, { name, mime }) : null;
  },
  releaseFile: (fileKey) => del(fileKey, fileStore),
  lockMessage: (messageId) =>
    new Promise((resolve) => {
      // Web Locks exist only in a secure context.
      if (!isSecureContext) return resolve(() => undefined);
      void navigator.locks.request(`halyard-upload:${messageId}`, () => new Promise<void>((unlock) => resolve(unlock)));
    }),
};
