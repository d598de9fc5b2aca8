// ─── saveTextFile ────────────────────────────────────────────────────────────
// Writes a text file to a directory that the user picks.

import { Directory } from 'expo-file-system';

/** Resolves to false if the user closes the picker. */
export async function saveTextFile(fileName: string, text: string, mime = 'text/plain'): Promise<boolean> {
  const directory = await Directory.pickDirectoryAsync().catch((error: unknown) => {
    // The module reports a cancellation as an error, with a different code on each platform.
    if (error instanceof Error && 'code' in error && String(error.code).endsWith('_CANCELLED')) return null;
    throw error;
  });
  directory?.createFile(fileName, mime).write(text);
  return directory !== null;
}
