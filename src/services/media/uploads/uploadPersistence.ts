// ─── uploadPersistence ───────────────────────────────────────────────────────
// Keeps copies of unsent files in the app's documents, since the system can empty the pickers' cache.

import { Directory, File, Paths } from 'expo-file-system';
import type { UploadPersistence } from './uploadEntry';

const DIRECTORY_NAME = 'pending-uploads';

function getRetainedFile(fileKey: string): File {
  return new File(Paths.document, DIRECTORY_NAME, fileKey);
}

export const uploadPersistence: UploadPersistence = {
  retainFile: async (fileKey, { uri }) => {
    new Directory(Paths.document, DIRECTORY_NAME).create({ idempotent: true });
    await new File(uri).copy(getRetainedFile(fileKey));
  },
  restoreFile: (fileKey, file) => {
    // The size excludes a copy that the restart interrupted.
    const found = [new File(file.uri), getRetainedFile(fileKey)].find(
      (candidate) => candidate.exists && candidate.size === file.sizeBytes,
    );
    return Promise.resolve(found ? { ...file, uri: found.uri } : null);
  },
  releaseFile: (fileKey) => {
    const file = getRetainedFile(fileKey);
    if (file.exists) file.delete();
    return Promise.resolve();
  },
  // A phone runs one instance of the app.
  lockMessage: () => Promise.resolve(() => undefined),
};
