// ─── localFiles ──────────────────────────────────────────────────────────────
// Opens, reads and sends files on a phone, one byte range at a time.

import { randomUUID } from 'expo-crypto';
import { File, FileMode, Paths } from 'expo-file-system';
import { DomainError } from '@domain/common/errors';
import type { LocalFile } from '@/types/localFile';
import { applyPatches } from './bytePatches';
import type { PartSender } from './mediaStore';

export function createLocalFile(
  source: string | Blob,
  description: Pick<LocalFile, 'name' | 'mime'>,
): Promise<LocalFile> {
  if (typeof source !== 'string') return Promise.reject(new TypeError('source is a Blob, expected a URI'));
  return Promise.resolve({ ...description, uri: source, sizeBytes: new File(source).size });
}

export function createTextFile(text: string, name: string): Promise<LocalFile> {
  const file = new File(Paths.cache, `${randomUUID()}.txt`);
  file.create();
  file.write(text);
  return createLocalFile(file.uri, { name, mime: 'text/plain' });
}

export function deleteLocalFile({ uri }: LocalFile): void {
  const file = new File(uri);
  if (file.exists) file.delete();
}

/** `File.slice` is no alternative: it reads the whole file. */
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
