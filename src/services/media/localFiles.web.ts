// ─── localFiles.web ──────────────────────────────────────────────────────────
// Opens, reads and sends files in a browser, one byte range at a time.

import type { DocumentPickerOptions } from 'expo-document-picker';
import { DomainError } from '@domain/common/errors';
import type { LocalFile } from '@/types/localFile';
import { applyPatches, listPatchesInRange } from './bytePatches';
import type { PartSender } from './mediaStore';

export const DOCUMENT_PICKER_OPTIONS: DocumentPickerOptions = { base64: false };

export async function createLocalFile(
  source: string | Blob,
  description: Pick<LocalFile, 'name' | 'mime'>,
): Promise<LocalFile> {
  const blob = typeof source === 'string' ? await (await fetch(source)).blob() : source;
  return {
    ...description,
    blob,
    uri: typeof source === 'string' ? source : URL.createObjectURL(blob),
    sizeBytes: blob.size,
  };
}

export function createTextFile(text: string, name: string): Promise<LocalFile> {
  return createLocalFile(new Blob([text], { type: 'text/plain' }), { name, mime: 'text/plain' });
}

export function deleteLocalFile({ uri }: LocalFile): void {
  URL.revokeObjectURL(uri);
}

function sliceFile({ blob, uri }: LocalFile, offset: number, sizeBytes: number): Blob {
  if (!blob) throw new DomainError('file-unavailable', `File ${uri} has no blob`);
  return blob.slice(offset, offset + sizeBytes);
}

export async function readFileRange(
  file: LocalFile,
  offset: number,
  sizeBytes: number,
): Promise<Uint8Array<ArrayBuffer>> {
  try {
    return applyPatches(file, offset, new Uint8Array(await sliceFile(file, offset, sizeBytes).arrayBuffer()));
  } catch (error) {
    throw new DomainError('file-unavailable', String(error));
  }
}

/** `fetch` reports no upload progress. */
export const sendFileRange: PartSender = async ({ file, offset, sizeBytes, url, signal, onProgress }) => {
  // The request would report a file that was changed or deleted on disk as a network error.
  await readFileRange(file, offset, 1);
  const isPatched = listPatchesInRange(file, offset, sizeBytes).length > 0;
  const body = isPatched ? await readFileRange(file, offset, sizeBytes) : sliceFile(file, offset, sizeBytes);
  signal.throwIfAborted();
  return new Promise((resolve) => {
    const request = new XMLHttpRequest();
    const abortRequest = (): void => request.abort();
    signal.addEventListener('abort', abortRequest);
    request.upload.onprogress = ({ loaded }) => onProgress(loaded);
    // The status is 0 after an abort or a network error.
    request.onloadend = () => {
      signal.removeEventListener('abort', abortRequest);
      resolve(request.status);
    };
    request.open('PUT', url);
    request.send(body);
  });
};
