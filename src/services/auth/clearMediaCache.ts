// ─── clearMediaCache ─────────────────────────────────────────────────────────
// Removes the images and files that a phone has cached. They are not stored by user or workspace.

import { Directory, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

/** In `Paths.cache`: the copies that the pickers, the image manipulator and the recorder make of outgoing files. */
const OUTGOING_DIRECTORY_NAMES = ['Audio', 'DocumentPicker', 'ExpoAudio', 'ImageManipulator', 'ImagePicker'];

function deleteCacheDirectory(name: string): void {
  const directory = new Directory(Paths.cache, name);
  if (directory.exists) directory.delete();
}

export async function clearDownloadedMedia(): Promise<void> {
  deleteCacheDirectory('downloads');
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}

/** An unsent file that is too large to retain has no other copy, so call it only when unsent data is erased. */
export function clearOutgoingMedia(): void {
  OUTGOING_DIRECTORY_NAMES.forEach(deleteCacheDirectory);
}
