// ─── outboxPlatform ──────────────────────────────────────────────────────────
// Keeps copies of unsent files in the app's documents, since the system can empty the pickers' cache.

import { Directory, File, Paths } from 'expo-file-system';
import type { OutboxPlatform } from './outboxEntry';

const DIRECTORY_NAME = 'pending-uploads';
/** The directories in `Paths.cache` where the pickers and the photo encoder write a new file for each choice. */
const PICKER_COPY_PATTERN = /\/(DocumentPicker|ImageManipulator|ImagePicker)\/[^/]+$/;

function getRetainedDirectory(fileKey: string): Directory {
  return new Directory(Paths.document, DIRECTORY_NAME, fileKey);
}

/** The copy keeps the extension of `sourceUri`, from which the system's players and photo library infer the format. */
function getRetainedFile(fileKey: string, sourceUri: string): File {
  return new File(getRetainedDirectory(fileKey), `attachment${Paths.extname(sourceUri)}`);
}

export const outboxPlatform: OutboxPlatform = {
  retainFile: async (fileKey, { uri }) => {
    getRetainedDirectory(fileKey).create({ intermediates: true, idempotent: true });
    await new File(uri).copy(getRetainedFile(fileKey, uri), { overwrite: true });
  },
  restoreFile: (fileKey, file) => {
    // Comparing `sizeBytes` excludes a partial copy that the restart interrupted.
    const existingFile = [new File(file.uri), getRetainedFile(fileKey, file.uri)].find(
      (candidate) => candidate.exists && candidate.size === file.sizeBytes,
    );
    return Promise.resolve(existingFile ? { ...file, uri: existingFile.uri } : null);
  },
  releaseFile: (fileKey, file) => {
    const directory = getRetainedDirectory(fileKey);
    if (directory.exists) directory.delete();
    const pickerCopy = file && PICKER_COPY_PATTERN.test(file.uri) ? new File(file.uri) : null;
    if (pickerCopy?.exists) pickerCopy.delete();
    return Promise.resolve();
  },
  // A phone runs one instance of the app.
  lockEntry: (_entryId, _shouldSteal, onChange) => {
    onChange(true);
    return () => undefined;
  },
};
