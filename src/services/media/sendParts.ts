// ─── sendParts ───────────────────────────────────────────────────────────────
// Sends the missing parts of an upload, a few at a time, and detects a transfer that has stalled.

import { debounce, range, sum, sumBy } from 'es-toolkit';
import { SECOND_MS } from '@domain/common/durations';
import { DomainError } from '@domain/common/errors';
import type { SignedPart } from '@domain/media/mediaCallables';
import type { MediaUpload, PartSender, UploadProgressListener } from './mediaStore';

const CONCURRENT_PART_COUNT = 2;
const DEFAULT_STALL_TIMEOUT_MS = 20 * SECOND_MS;

export interface PartTransferOptions {
  sendPart: PartSender;
  /** An upload fails with `upload-stalled` after this time without progress. */
  stallTimeoutMs?: number;
}

export async function sendParts(
  { sendPart, stallTimeoutMs = DEFAULT_STALL_TIMEOUT_MS }: PartTransferOptions,
  upload: Pick<MediaUpload, 'original' | 'thumbnail'>,
  parts: SignedPart[],
  onProgress: UploadProgressListener,
  callerSignal?: AbortSignal,
): Promise<void> {
  const stallController = new AbortController();
  const signal = AbortSignal.any([stallController.signal, ...(callerSignal ? [callerSignal] : [])]);
  const restartStallTimer = debounce(() => stallController.abort(), stallTimeoutMs);

  const originalParts = parts.filter(({ variant }) => variant === 'original');
  const storedBytes = upload.original.sizeBytes - sumBy(originalParts, ({ sizeBytes }) => sizeBytes);
  let acceptedBytes = storedBytes;
  const sentBytesByOffset = new Map<number, number>();
  const recordProgress = ({ variant, offset }: SignedPart, sentBytes: number): void => {
    restartStallTimer();
    if (variant === 'original')
      onProgress(storedBytes + sum([...sentBytesByOffset.set(offset, sentBytes).values()]), acceptedBytes);
  };

  const remainingParts = [...parts];
  const errors: unknown[] = [];
  const runWorker = async (): Promise<void> => {
    for (let part = remainingParts.shift(); part && errors.length === 0; part = remainingParts.shift()) {
      const currentPart = part;
      const file = upload[part.variant];
      if (!file) throw new Error(`The upload has no ${part.variant} file`);
      const status = await sendPart({
        ...part,
        file,
        signal,
        onProgress: (sentBytes) => recordProgress(currentPart, sentBytes),
      });
      if (status !== 200) throw new Error(`The part at offset ${part.offset} got status ${status}`);
      if (part.variant === 'original') acceptedBytes += part.sizeBytes;
      recordProgress(part, part.sizeBytes);
    }
  };

  onProgress(storedBytes, acceptedBytes);
  restartStallTimer();
  // After a failure no new part starts, but one in flight can finish, so that a retry need not repeat it.
  await Promise.all(range(CONCURRENT_PART_COUNT).map(() => runWorker().catch((error: unknown) => errors.push(error))));
  restartStallTimer.cancel();
  if (errors.length === 0) return;
  const [error] = errors;
  throw error instanceof DomainError
    ? error
    : new DomainError(stallController.signal.aborted ? 'upload-stalled' : 'upload-failed', String(error));
}
