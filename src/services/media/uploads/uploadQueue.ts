// ─── uploadQueue ─────────────────────────────────────────────────────────────
// Uploads the files of outgoing messages, in order per conversation, then hands each message to the send queue.
// Text messages never wait for it. An entry is stored on the device until that handover or until the user discards it.

import { delay, noop, omit, pickBy, sortBy } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import { SECOND_MS } from '@domain/common/durations';
import type { DomainError, ErrorCode } from '@domain/common/errors';
import type { OutgoingMessage } from '@domain/messages/message';
import type { LocalFile } from '@/types/localFile';
import { normalizeError } from '../../common/normalizeError';
import type { UserStorage } from '../../common/userStorage';
import { getPartitionKey } from '../../messages/sendQueue';
import type { MediaStore } from '../mediaStore';
import { UploadDraftStore } from './uploadDrafts';
import {
  buildUploadEntry,
  getFileKey,
  type PreparedFile,
  type UploadEntry,
  type UploadPersistence,
} from './uploadEntry';
import { UploadEntryStore } from './uploadEntryStore';

const MAX_ATTEMPT_COUNT = 3;
const TRANSIENT_ERROR_CODES: ErrorCode[] = [
  'offline',
  'unreachable',
  'server-error',
  'server-updating',
  'upload-failed',
  'upload-stalled',
];

interface UploadQueueState {
  /** In sending order. */
  entries: UploadEntry[];
  /** By message id. Absent until the first byte can be sent. */
  percentages: Record<string, number>;
  /** By message id. An entry with an error waits for the user, and does not block later ones. */
  errors: Record<string, DomainError>;
  /** By `getFileKey`: what bubbles can show without a download. */
  localFiles: Record<string, LocalFile>;
}

export interface UploadQueueDependencies {
  mediaStore: MediaStore;
  persistence: UploadPersistence;
  storage: UserStorage;
  isOnline: () => boolean;
  sendMessage: (message: OutgoingMessage) => Promise<void>;
}

interface Transfer {
  messageId: string;
  abortController: AbortController;
  completion: Promise<void>;
}

export class UploadQueue {
  readonly store = createStore<UploadQueueState>(() => ({ entries: [], percentages: {}, errors: {}, localFiles: {} }));
  readonly drafts: UploadDraftStore;

  private readonly entryStore: UploadEntryStore;
  /** By partition key. */
  private readonly transfers = new Map<string, Transfer>();
  private isDisposed = false;

  constructor(private readonly dependencies: UploadQueueDependencies) {
    this.entryStore = new UploadEntryStore(dependencies.storage, dependencies.persistence);
    this.drafts = new UploadDraftStore(this.entryStore);
  }

  /** Resolves once the message is stored on the device. It replaces a draft with the same id. */
  async enqueueFiles(message: OutgoingMessage, preparedFiles: PreparedFile[]): Promise<void> {
    const entry = buildUploadEntry(message, preparedFiles);
    await this.entryStore.saveEntry(entry);
    this.drafts.unlistDraft(entry.id);
    this.setEntry(entry, entry.files);
  }

  /** Continues the stored entries. One that another tab is uploading is taken over when that tab closes. */
  restoreEntries(): Promise<void> {
    return this.entryStore.restoreEntries((entry, files) =>
      entry.isDraft ? this.drafts.restoreDraft(entry, files) : this.setEntry(entry, files),
    );
  }

  /** Continues after the parts that are already stored. `replacements` stand in for files of equal name and size. */
  retryUpload(messageId: string, replacements: LocalFile[] = []): void {
    const localFiles = { ...this.store.getState().localFiles };
    for (const [fileKey, { name, sizeBytes }] of Object.entries(this.findEntry(messageId)?.files ?? {})) {
      const replacement = replacements.find((file) => file.name === name && file.sizeBytes === sizeBytes);
      if (replacement) localFiles[fileKey] = replacement;
    }
    this.store.setState(({ errors }) => ({ errors: omit(errors, [messageId]), localFiles }));
    this.startTransfers();
  }

  retryUploadsOverQuota(): void {
    for (const [messageId, { code }] of Object.entries(this.store.getState().errors))
      if (code === 'storage-quota-exceeded') this.retryUpload(messageId);
  }

  async discardUpload(messageId: string): Promise<void> {
    const entry = this.findEntry(messageId);
    if (!entry) return;
    const transfer = [...this.transfers.values()].find((candidate) => candidate.messageId === messageId);
    transfer?.abortController.abort();
    await this.removeEntry(entry);
    // A reservation that is still in flight must exist before it can be cancelled.
    await transfer?.completion;
    // If this fails, the server frees the reservation when it expires.
    for (const attachmentId of entry.content.attachmentIds)
      await this.dependencies.mediaStore.remove({ workspaceId: entry.workspaceId, attachmentId }).catch(noop);
  }

  /** Removes all entries, drafts and their files from the device, for a sign-out. */
  clearEntries(): Promise<void> {
    this.dispose();
    return this.entryStore.clearEntries();
  }

  startTransfers(): void {
    if (this.isDisposed || !this.dependencies.isOnline()) return;
    const { entries, errors } = this.store.getState();
    for (const entry of entries) {
      const partitionKey = getPartitionKey(entry);
      if (errors[entry.id] || this.transfers.has(partitionKey)) continue;
      const abortController = new AbortController();
      const completion = this.runTransfer(entry.id, abortController.signal).finally(() => {
        this.store.setState(({ percentages }) => ({ percentages: omit(percentages, [entry.id]) }));
        this.transfers.delete(partitionKey);
        this.startTransfers();
      });
      this.transfers.set(partitionKey, { messageId: entry.id, abortController, completion });
    }
  }

  dispose(): void {
    this.isDisposed = true;
    for (const { abortController } of this.transfers.values()) abortController.abort();
    this.entryStore.dispose();
  }

  private findEntry(messageId: string): UploadEntry | undefined {
    return this.store.getState().entries.find(({ id }) => id === messageId);
  }

  private setEntry(entry: UploadEntry, files: UploadEntry['files']): void {
    this.store.setState(({ entries, localFiles }) => ({
      entries: sortBy([...entries.filter(({ id }) => id !== entry.id), entry], ['queuedAt']),
      localFiles: { ...localFiles, ...files },
    }));
    this.startTransfers();
  }

  private removeEntry({ id, files, content }: UploadEntry): Promise<void> {
    const thumbnailKeys = content.attachmentIds.map((attachmentId) => getFileKey('thumbnail', attachmentId));
    // A thumbnail stays, so that its bubble does not flicker, unless it is a retained copy.
    const isKept = (file: LocalFile, fileKey: string): boolean =>
      !files[fileKey] || (thumbnailKeys.includes(fileKey) && files[fileKey] === file);
    this.store.setState(({ entries, errors, localFiles }) => ({
      entries: entries.filter((entry) => entry.id !== id),
      errors: omit(errors, [id]),
      localFiles: pickBy(localFiles, isKept) as UploadEntry['files'],
    }));
    return this.entryStore.removeEntry(id);
  }

  private async runTransfer(messageId: string, signal: AbortSignal): Promise<void> {
    const { isOnline, sendMessage } = this.dependencies;
    for (let attemptCount = 1; !signal.aborted; attemptCount += 1) {
      try {
        const entry = await this.uploadFiles(messageId, signal);
        if (!entry || signal.aborted) return;
        await sendMessage(omit(entry, ['files', 'incompleteIds', 'isDraft', 'queuedAt']));
        return await this.removeEntry(entry);
      } catch (cause) {
        // Time offline is no failure: the reconnection starts the transfer again.
        if (signal.aborted || !isOnline()) return;
        const error = normalizeError(cause);
        if (attemptCount >= MAX_ATTEMPT_COUNT || !TRANSIENT_ERROR_CODES.includes(error.code))
          return this.store.setState(({ errors }) => ({ errors: { ...errors, [messageId]: error } }));
        await delay(attemptCount * SECOND_MS);
      }
    }
  }

  /** Resolves to the entry as it was uploaded. */
  private async uploadFiles(messageId: string, signal: AbortSignal): Promise<UploadEntry | undefined> {
    const { completeEntry, uploadEntryFiles } = await import('./entryTransfer');
    let entry = this.findEntry(messageId);
    if (!entry) return undefined;
    if (entry.incompleteIds.length > 0) {
      entry = await completeEntry(entry, this.store.getState().localFiles);
      if (signal.aborted) return undefined;
      this.setEntry(entry, entry.files);
      // If this fails, the stored entry is still the incomplete one, and a restart completes it again.
      await this.entryStore.saveEntry(entry).catch(noop);
    }
    const reportProgress = (percentage: number): void => {
      const { percentages } = this.store.getState();
      if (percentages[messageId] !== percentage)
        this.store.setState({ percentages: { ...percentages, [messageId]: percentage } });
    };
    const { localFiles } = this.store.getState();
    await uploadEntryFiles(this.dependencies.mediaStore, entry, localFiles, reportProgress, signal);
    return entry;
  }
}
