// ─── fetchFile ───────────────────────────────────────────────────────────────
// Reads the start of a stored file, and names the cause when the file server fails.

import { SECOND_MS } from '@domain/common/durations';
import { DomainError } from '@domain/common/errors';

/** The longest wait for the response, or for its next bytes. */
const IDLE_TIMEOUT_MS = 15 * SECOND_MS;
/** The response to a range of an empty file. */
const RANGE_NOT_SATISFIABLE_STATUS = 416;

/** Resolves to at most `maxSizeBytes`, also if the server ignores the range. */
export async function fetchFileStart(
  url: string,
  maxSizeBytes: number,
  signal?: AbortSignal,
): Promise<Uint8Array<ArrayBuffer>> {
  const abortController = new AbortController();
  const abortRequest = (): void => abortController.abort();
  signal?.addEventListener('abort', abortRequest);
  let timer = setTimeout(abortRequest, IDLE_TIMEOUT_MS);
  try {
    const { ok, status, body } = await fetch(url, {
      headers: { Range: `bytes=0-${maxSizeBytes - 1}` },
      // A response that an image element has cached lacks the CORS headers.
      cache: 'no-store',
      signal: abortController.signal,
    });
    if (status === RANGE_NOT_SATISFIABLE_STATUS) return new Uint8Array();
    if (status === 404) throw new DomainError('file-missing');
    if (!ok || !body) throw new Error(`The file server answered with status ${status}`);
    const reader = body.getReader();
    const bytes = new Uint8Array(maxSizeBytes);
    let sizeBytes = 0;
    while (sizeBytes < maxSizeBytes) {
      const { value } = await reader.read();
      if (!value) break;
      const part = value.subarray(0, maxSizeBytes - sizeBytes);
      bytes.set(part, sizeBytes);
      sizeBytes += part.length;
      clearTimeout(timer);
      timer = setTimeout(abortRequest, IDLE_TIMEOUT_MS);
    }
    return bytes.subarray(0, sizeBytes);
  } catch (error) {
    throw error instanceof DomainError ? error : new DomainError('file-server-unreachable', String(error));
  } finally {
    clearTimeout(timer);
    abortRequest();
  }
}
