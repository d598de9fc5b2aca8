// ─── uploadQueue ─────────────────────────────────────────────────────────────
// Uploads the files of outgoing messages, in order per conversation, then hands each message to the send queue.
// Text messages never wait for it. An entry is stored on the device until that handover or until the user discards it.

import { delay, mapValues, noop, omit, pickBy, sortBy, sumBy } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import { SECOND_MS } from '@domain/common/durations';
import { DomainError, type ErrorCode } from '@domain/common/errors';
import type { OutgoingMessage } from '@domain/messages/message';
import type { LocalFile } from '@/types/localFile';
import { normalizeError } from '../../common/normalizeError';
import type { UserStorage } from '../../common/userStorage';
import { getPartitionKey } from '../../messages/sendQueue';
import type { MediaStore } from '../mediaStore';
import {
  buildUploadEntry,
  getFileKey,
  MAX_RETAINED_FILE_SIZE_BYTES,
  uploadEntrySchema,
  type PreparedFile,
  type UploadEntry,
  type UploadPersistence,
} from './uploadEntry';

const UPLOAD_KEY_PREFIX = 'upload:';
const MAX_ATTEMPT_COUNT = 3;
const TRANSIENT_ERROR_CODES: ErrorCode[] = ['offline', 'unreachable', 'upload-failed', 'upload-stalled'];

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

  /** By partition key. */
  private readonly transfers = new Map<string, Transfer>();
  /** By message id: frees the entry's lock and retained files. */
  private readonly resources = new Map<string, { unlock: () => void; retention?: Promise<unknown> }>();
  private isDisposed = false;

  constructor(private readonly dependencies: UploadQueueDependencies) {}

  /** Resolves once the message is stored on the device. */
  async enqueueFiles(message: OutgoingMessage, preparedFiles: PreparedFile[]): Promise<void> {
    const { persistence, storage } = this.dependencies;
    const entry = buildUploadEntry(message, preparedFiles);
    const unlock = await persistence.lockMessage(entry.id);
    await storage.writeDurable(UPLOAD_KEY_PREFIX + entry.id, {
      ...entry,
      files: mapValues(entry.files, (file) => omit(file, ['blob'])),
    });
    // A file that cannot be retained is still uploaded; after a restart its entry reports `file-unavailable`.
    const retention = Promise.allSettled(
      Object.entries(entry.files)
        .filter(([, { sizeBytes }]) => sizeBytes <= MAX_RETAINED_FILE_SIZE_BYTES)
        .map(([fileKey, file]) => persistence.retainFile(fileKey, file)),
    );
    this.resources.set(entry.id, { unlock, retention });
    this.addEntry(entry, entry.files);
  }

  /** Continues the stored entries. One that another tab is uploading is taken over when that tab closes. */
  async restoreEntries(): Promise<void> {
    const stored = await this.dependencies.storage.listDurable(UPLOAD_KEY_PREFIX, uploadEntrySchema);
    await Promise.all(sortBy(Object.values(stored), ['queuedAt']).map((entry) => this.restoreEntry(entry)));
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

  /** Removes all entries and their files from the device, for a sign-out. */
  async clearEntries(): Promise<void> {
    this.dispose();
    await Promise.all(this.store.getState().entries.map((entry) => this.removeEntry(entry)));
  }

  startTransfers(): void {
    if (this.isDisposed || !this.dependencies.isOnline()) return;
    const { entries, errors } = this.store.getState();
    for (const entry of entries) {
      const partitionKey = getPartitionKey(entry);
      if (errors[entry.id] || this.transfers.has(partitionKey)) continue;
      const abortController = new AbortController();
      const completion = this.runTransfer(entry, abortController.signal).finally(() => {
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
    for (const { unlock } of this.resources.values()) unlock();
  }

  private findEntry(messageId: string): UploadEntry | undefined {
    return this.store.getState().entries.find(({ id }) => id === messageId);
  }

  private async restoreEntry(entry: UploadEntry): Promise<void> {
    const { persistence, storage } = this.dependencies;
    const unlock = await persistence.lockMessage(entry.id);
    const stored = await storage.listDurable(UPLOAD_KEY_PREFIX, uploadEntrySchema);
    if (this.isDisposed || !stored[entry.id] || this.resources.has(entry.id)) return unlock();
    this.resources.set(entry.id, { unlock });
    const files: UploadEntry['files'] = {};
    for (const [fileKey, storedFile] of Object.entries(entry.files)) {
      const file = await persistence.restoreFile(fileKey, storedFile).catch(() => null);
      if (file) files[fileKey] = file;
    }
    this.addEntry(entry, files);
  }

  private addEntry(entry: UploadEntry, files: UploadEntry['files']): void {
    this.store.setState(({ entries, localFiles }) => ({
      entries: sortBy([...entries, entry], ['queuedAt']),
      localFiles: { ...localFiles, ...files },
    }));
    this.startTransfers();
  }

  private async removeEntry({ id, files, content }: UploadEntry): Promise<void> {
    const { persistence, storage } = this.dependencies;
    const { unlock, retention } = this.resources.get(id) ?? {};
    const thumbnailKeys = content.attachmentIds.map((attachmentId) => getFileKey('thumbnail', attachmentId));
    // A thumbnail stays, so that its bubble does not flicker, unless it is a retained copy.
    const isKept = (file: LocalFile, fileKey: string): boolean =>
      !files[fileKey] || (thumbnailKeys.includes(fileKey) && files[fileKey] === file);
    this.store.setState(({ entries, errors, localFiles }) => ({
      entries: entries.filter((entry) => entry.id !== id),
      errors: omit(errors, [id]),
      localFiles: pickBy(localFiles, isKept) as UploadEntry['files'],
    }));
    await storage.removeDurable(UPLOAD_KEY_PREFIX + id);
    this.resources.delete(id);
    unlock?.();
    await retention;
    await Promise.allSettled(Object.keys(files).map(persistence.releaseFile));
  }

  private async runTransfer(entry: UploadEntry, signal: AbortSignal): Promise<void> {
    const { isOnline, sendMessage } = this.dependencies;
    for (let attemptCount = 1; !signal.aborted; attemptCount += 1) {
      try {
        await this.uploadFiles(entry, signal);
        if (signal.aborted) return;
        await sendMessage(omit(entry, ['files', 'queuedAt']));
        return await this.removeEntry(entry);
      } catch (cause) {
        // Time offline is no failure: the reconnection starts the transfer again.
        if (signal.aborted || !isOnline()) return;
        const error = normalizeError(cause);
        if (attemptCount >= MAX_ATTEMPT_COUNT || !TRANSIENT_ERROR_CODES.includes(error.code))
          return this.store.setState(({ errors }) => ({ errors: { ...errors, [entry.id]: error } }));
        await delay(attemptCount * SECOND_MS);
      }
    }
  }

  private async uploadFiles(entry: UploadEntry, signal: AbortSignal): Promise<void> {
    const { id: messageId, workspaceId, conversationId } = entry;
    const requireFile = (fileKey: string): LocalFile => {
      const file = this.store.getState().localFiles[fileKey];
      if (!file) throw new DomainError('file-unavailable', `fileKey ${fileKey} was not retained`);
      return file;
    };
    const uploads = entry.content.attachments.map((attachment) => ({
      workspaceId,
      conversationId,
      messageId,
      attachment,
      original: requireFile(getFileKey('original', attachment.id)),
      thumbnail: attachment.hasThumbnail ? requireFile(getFileKey('thumbnail', attachment.id)) : null,
    }));
    const totalBytes = sumBy(uploads, ({ original }) => original.sizeBytes);
    let completedBytes = 0;
    const reportProgress = (sentBytes: number): void => {
      const percentage = Math.floor((100 * (completedBytes + sentBytes)) / Math.max(totalBytes, 1));
      const { percentages } = this.store.getState();
      if (percentages[messageId] !== percentage)
        this.store.setState({ percentages: { ...percentages, [messageId]: percentage } });
    };
    for (const upload of uploads) {
      if (signal.aborted) return;
      await this.dependencies.mediaStore.upload(upload, reportProgress, signal);
      completedBytes += upload.original.sizeBytes;
    }
  }
}
