// ─── localFiles ──────────────────────────────────────────────────────────────
// Opens, reads and sends files on a phone, one byte range at a time.

import { randomUUID } from 'expo-crypto';
import type { DocumentPickerOptions } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { DomainError } from '@domain/common/errors';
import type { LocalFile } from '@/types/localFile';
import { applyPatches } from './bytePatches';
import type { PartSender } from './mediaStore';

/** Android's picker would copy on the main thread, so `createLocalFile` copies instead. On iOS the copy is a clone. */
export const DOCUMENT_PICKER_OPTIONS: DocumentPickerOptions = { copyToCacheDirectory: Platform.OS !== 'android' };

/** In the picker's directory, whose files are deleted with their message and at sign-out. */
function getTemporaryFile(extension: string): File {
  const directory = new Directory(Paths.cache, 'DocumentPicker');
  directory.create({ idempotent: true });
  return new File(directory, randomUUID() + extension);
}

/** Resolves to the URI of the copy. */
export async function copyToCache(sourceUri: string, name: string): Promise<string> {
  const copy = getTemporaryFile(/\.\w{1,16}$/.exec(name)?.[0] ?? '');
  await new File(sourceUri).copy(copy).catch((error: unknown) => {
    if (copy.exists) copy.delete();
    throw new DomainError('file-copy-failed', String(error), { name });
  });
  return copy.uri;
}

export async function createLocalFile(
  source: string | Blob,
  description: Pick<LocalFile, 'name' | 'mime'>,
): Promise<LocalFile> {
  if (typeof source !== 'string') throw new TypeError('source is a Blob, expected a URI');
  // A provider's document may not be seekable, and access to it ends with the activity.
  const uri = source.startsWith('content:') ? await copyToCache(source, description.name) : source;
  return { ...description, uri, sizeBytes: new File(uri).size };
}

export function writeTemporaryFile(
  content: string | Uint8Array,
  extension: string,
  description: Pick<LocalFile, 'name' | 'mime'>,
): Promise<LocalFile> {
  const file = getTemporaryFile(extension);
  file.create();
  file.write(content);
  return createLocalFile(file.uri, description);
}

export function createTextFile(text: string, name: string): Promise<LocalFile> {
  return writeTemporaryFile(text, '.txt', { name, mime: 'text/plain' });
}

export function deleteLocalFile({ uri }: LocalFile): void {
  const file = new File(uri);
  if (file.exists) file.delete();
}

/** `File.slice` is unsuitable: it reads the whole file. */
export function readFileRange(localFile: LocalFile, offset: number, sizeBytes: number): Promise<Uint8Array> {
  const file = new File(localFile.uri);
  if (!file.exists) return Promise.reject(new DomainError('file-unavailable', `File ${file.uri} does not exist`));
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return Promise.resolve(applyPatches(localFile, offset, handle.readBytes(sizeBytes)));
  } finally {
    handle.close();
  }
}

/** The native uploader takes only whole files, so the range passes through a temporary one. */
export const sendFileRange: PartSender = async ({ file, offset, sizeBytes, url, signal, onProgress }) => {
  const partFile = new File(Paths.cache, `${randomUUID()}.part`);
  partFile.create();
  try {
    partFile.write(await readFileRange(file, offset, sizeBytes));
    const { status } = await partFile.upload(url, {
      httpMethod: 'PUT',
      sessionType: 'foreground',
      signal,
      onProgress: ({ bytesSent }) => onProgress(bytesSent),
    });
    return status;
  } finally {
    partFile.delete();
  }
};
