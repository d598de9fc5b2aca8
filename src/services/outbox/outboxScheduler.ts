// ─── outboxScheduler ─────────────────────────────────────────────────────────
// Schedules the requests of outbox entries, and classifies their failures. Each partition is a FIFO queue.

import { delay, isEqual, noop, omit } from 'es-toolkit';
import { SECOND_MS } from '@domain/common/durations';
import type { DomainError } from '@domain/common/errors';
import { isTransientError, normalizeError } from '../common/normalizeError';
import { sendEntry, type OutboxServer } from './entryRequests';
import {
  isAwaitingUpload,
  isBackgroundEntry,
  isPaymentRefusal,
  type MessageEntry,
  type MessageWithFiles,
  type OutboxEntry,
} from './outboxEntry';
import type { OutboxStore } from './outboxStore';

export const WRITE_TIMEOUT_MS = 10 * SECOND_MS;
const MAX_FAILURE_COUNT = 3;
const RETRY_DELAY_MS = 400;
const UPLOAD_RETRY_DELAY_MS = SECOND_MS;
const MAX_RETRY_DELAY_MS = 15 * SECOND_MS;

export interface SchedulerDependencies extends OutboxServer {
  /** False while the device is offline, the server is updating or the app is too old. */
  isOnline: () => boolean;
  reportError: (error: unknown) => void;
}

export function isTransientUploadError(error: DomainError): boolean {
  return isTransientError(error) || error.code === 'upload-failed' || error.code === 'upload-stalled';
}

/** Uploads have their own partition, so they block no text. A cancellation shares the partition of its message. */
function getPartitionKey(entry: OutboxEntry): string {
  if (entry.kind === 'payment') return entry.id;
  if (entry.kind !== 'message' && entry.kind !== 'cancellation') return entry.kind === 'write' ? 'writes' : 'changes';
  return `${entry.workspaceId}/${entry.conversationId}/${entry.isUploaded ? 'messages' : 'uploads'}`;
}

export class OutboxScheduler {
  private readonly workersByPartitionKey = new Map<string, Promise<void>>();
  /** By entry id. */
  private readonly uploadControllers = new Map<string, AbortController>();
  /** A refusal is a failure after which the server will not apply the request. */
  private readonly countsByEntryId = new Map<
    string,
    { failureCount: number; refusalCount: number; acceptedBytes?: number }
  >();
  private readonly writeTimers = new Set<ReturnType<typeof setInterval>>();
  private readonly disposalController = new AbortController();

  constructor(
    private readonly entryStore: OutboxStore,
    private readonly dependencies: SchedulerDependencies,
  ) {
    entryStore.store.subscribe(({ entries, heldIds }, previousState) => {
      if (entries === previousState.entries && heldIds === previousState.heldIds) return;
      for (const [entryId, controller] of this.uploadControllers)
        if (entryStore.findEntry(entryId)?.kind !== 'message') controller.abort();
      void this.flushEntries();
    });
  }

  /** Starts sending, and resolves when no request is in flight. */
  async flushEntries(): Promise<void> {
    for (const partitionKey of new Set(this.entryStore.store.getState().entries.map(getPartitionKey))) {
      if (!this.workersByPartitionKey.has(partitionKey) && this.findNextEntry(partitionKey))
        this.workersByPartitionKey.set(partitionKey, this.runWorker(partitionKey));
    }
    while (this.workersByPartitionKey.size > 0) await Promise.all(this.workersByPartitionKey.values());
  }

  resetFailures(entryId: string): void {
    this.countsByEntryId.delete(entryId);
  }

  dispose(): void {
    this.disposalController.abort();
    for (const controller of this.uploadControllers.values()) controller.abort();
    for (const timer of this.writeTimers) clearInterval(timer);
  }

  private canSend(): boolean {
    return !this.disposalController.signal.aborted && this.dependencies.isOnline();
  }

  private findNextEntry(partitionKey: string): OutboxEntry | undefined {
    if (!this.canSend()) return undefined;
    const { entries, heldIds } = this.entryStore.store.getState();
    // An upload may need the quota that a cancellation frees.
    const isFreeingQuota = entries.some(
      (entry) => entry.kind === 'cancellation' && entry.attachmentIds.length > 0 && heldIds.includes(entry.id),
    );
    return entries.find((entry) => {
      if (entry.status === 'draft' || entry.status === 'rejected' || getPartitionKey(entry) !== partitionKey)
        return false;
      if (isAwaitingUpload(entry)) return !isFreeingQuota && heldIds.includes(entry.id);
      // Any tab may write a message, so that a suspended tab does not block the conversation.
      return entry.kind === 'message' || heldIds.includes(entry.id);
    });
  }

  private async runWorker(partitionKey: string): Promise<void> {
    for (let entry = this.findNextEntry(partitionKey); entry; entry = this.findNextEntry(partitionKey)) {
      // This rejects only if the device cannot store the result.
      await this.attemptEntry(entry).catch((error: unknown) => {
        if (!this.disposalController.signal.aborted) this.dependencies.reportError(error);
        return this.waitBeforeRetry(MAX_RETRY_DELAY_MS);
      });
    }
    this.workersByPartitionKey.delete(partitionKey);
  }

  private async attemptEntry(entry: OutboxEntry): Promise<void> {
    try {
      if (isAwaitingUpload(entry)) return await this.uploadFiles(entry);
      await sendEntry(entry, {
        ...this.dependencies,
        waitForWrite: (write) => this.waitForWrite(entry.id, write),
        onAcknowledged: (message) =>
          this.disposalController.signal.aborted || this.dependencies.onAcknowledged(message),
      });
    } catch (cause) {
      // An error while offline is not counted: the entry is retried after the reconnection.
      if (this.canSend()) await this.handleFailure(entry, normalizeError(cause));
      return;
    }
    this.resetFailures(entry.id);
    this.entryStore.store.setState({ lastDeliveredEntry: entry });
    await this.replaceUnchangedEntry(entry, undefined);
  }

  /** The SDK retries a write by itself and cannot cancel it, so `write` is issued once and awaited until it settles. */
  private async waitForWrite(entryId: string, write: Promise<unknown>): Promise<void> {
    const { writer, reportError } = this.dependencies;
    const timer = setInterval(() => {
      if (this.canSend())
        Promise.all([this.countFailure(entryId, false), writer.restartConnection()]).catch(reportError);
    }, WRITE_TIMEOUT_MS);
    this.writeTimers.add(timer);
    await write.finally(() => {
      clearInterval(timer);
      this.writeTimers.delete(timer);
    });
  }

  private async countFailure(entryId: string, isRefusal: boolean): Promise<number> {
    const counts = this.countsByEntryId.get(entryId) ?? { failureCount: 0, refusalCount: 0 };
    this.countsByEntryId.set(entryId, counts);
    counts.failureCount += 1;
    if (isRefusal) counts.refusalCount += 1;
    if (counts.failureCount >= MAX_FAILURE_COUNT && counts.refusalCount < MAX_FAILURE_COUNT) {
      await this.entryStore.updateEntry(entryId, (storedEntry) =>
        storedEntry?.kind === 'message' && storedEntry.isUploaded && storedEntry.status === 'pending'
          ? { ...storedEntry, status: 'failed' }
          : storedEntry,
      );
    }
    return isRefusal ? counts.refusalCount : counts.failureCount;
  }

  private async handleFailure(entry: OutboxEntry, error: DomainError): Promise<void> {
    if (this.entryStore.findEntry(entry.id)?.kind !== entry.kind) return this.resetFailures(entry.id);
    const isUpload: boolean = isAwaitingUpload(entry);
    const isRefusal = entry.kind === 'payment' ? isPaymentRefusal(error) : isUpload || !isTransientError(error);
    const attemptCount = await this.countFailure(entry.id, isRefusal);
    if ((isRefusal && attemptCount >= MAX_FAILURE_COUNT) || (isUpload && !isTransientUploadError(error))) {
      this.resetFailures(entry.id);
      const rejectedEntry = {
        ...entry,
        status: 'rejected' as const,
        error: { code: error.code, values: error.values },
      };
      // The server frees the reservation of a refused cancellation when it expires.
      return this.replaceUnchangedEntry(entry, isBackgroundEntry(entry) ? undefined : rejectedEntry);
    }
    // The rules refuse a message whose reservation has expired. Another upload renews it, or reports the cause.
    if (isRefusal && !isUpload && entry.kind === 'message' && entry.content.attachments.length > 0)
      return this.replaceUnchangedEntry(entry, { ...entry, status: 'pending', isUploaded: false });
    await this.waitBeforeRetry(attemptCount * (isUpload ? UPLOAD_RETRY_DELAY_MS : RETRY_DELAY_MS));
  }

  private waitBeforeRetry(delayMs: number): Promise<void> {
    return delay(Math.min(delayMs, MAX_RETRY_DELAY_MS), { signal: this.disposalController.signal }).catch(noop);
  }

  /** Does nothing if the stored entry differs from `sentEntry`, as after an edit during the request. */
  private replaceUnchangedEntry(sentEntry: OutboxEntry, replacement: OutboxEntry | undefined): Promise<void> {
    return this.entryStore.updateEntry(sentEntry.id, (storedEntry) =>
      isEqual({ ...storedEntry, status: sentEntry.status, error: sentEntry.error }, sentEntry)
        ? replacement
        : storedEntry,
    );
  }

  private async uploadFiles(entry: MessageEntry): Promise<void> {
    const { store } = this.entryStore;
    const controller = new AbortController();
    const reportProgress = (percentage: number, acceptedBytes: number): void => {
      // An increase of `acceptedBytes` resets the counts.
      if (acceptedBytes > (this.countsByEntryId.get(entry.id)?.acceptedBytes ?? 0))
        this.countsByEntryId.set(entry.id, { failureCount: 0, refusalCount: 0, acceptedBytes });
      const { percentages } = store.getState();
      if (percentages[entry.id] !== percentage)
        store.setState({ percentages: { ...percentages, [entry.id]: percentage } });
    };
    // The user can correct the caption or cancel the message during the upload.
    const storeResult = (
      { content: { attachments } }: MessageWithFiles,
      changes: Partial<MessageEntry>,
    ): Promise<void> =>
      this.entryStore.updateEntry(entry.id, (storedEntry) =>
        storedEntry?.kind === 'message'
          ? { ...storedEntry, ...changes, content: { ...storedEntry.content, attachments } }
          : storedEntry,
      );
    this.uploadControllers.set(entry.id, controller);
    try {
      const { completeEntry, uploadEntryFiles } = await import('../media/uploads/entryTransfer');
      const completedEntry = await completeEntry(entry, store.getState().localFiles);
      // If this fails, the stored entry is still the incomplete one, and a restart completes it again.
      if (completedEntry !== entry)
        await storeResult(completedEntry, { files: completedEntry.files, incompleteIds: [] }).catch(noop);
      const { localFiles } = store.getState();
      if (!controller.signal.aborted)
        await uploadEntryFiles(
          this.dependencies.mediaStore,
          completedEntry,
          localFiles,
          reportProgress,
          controller.signal,
        );
      if (!controller.signal.aborted) await storeResult(completedEntry, { isUploaded: true });
    } finally {
      this.uploadControllers.delete(entry.id);
      store.setState(({ percentages }) => ({ percentages: omit(percentages, [entry.id]) }));
    }
  }
}
