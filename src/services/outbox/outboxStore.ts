// ─── outboxStore ─────────────────────────────────────────────────────────────
// Keeps the outbox's entries and their files on the device. Each entry has its own storage key, so browser tabs
// never overwrite each other's entries. Every tab lists all entries, and one tab at a time holds each entry's lock.

import { isEqual, Mutex, noop, omitBy, sortBy, union, without } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import { DomainError } from '@domain/common/errors';
import { MAX_THUMBNAIL_SIZE_BYTES } from '@domain/media/attachment';
import type { LocalFile } from '@/types/localFile';
import type { UserStorage } from '../common/userStorage';
import {
  getEntryFiles,
  getFileKey,
  isVoiceDraft,
  outboxEntrySchema,
  type OutboxEntry,
  type OutboxPlatform,
} from './outboxEntry';

const OUTBOX_KEY_PREFIX = 'outbox:';
/** Larger files are not retained across a restart, to bound the copy's duration and storage. */
const MAX_RETAINED_FILE_SIZE_BYTES = 200e6;

type FilesByKey = Record<string, LocalFile>;

export interface OutboxState {
  /** In sending order. */
  entries: OutboxEntry[];
  /** The entries whose lock this browser tab holds. */
  heldIds: string[];
  /** By `getFileKey`: the files whose content this tab can read. */
  localFiles: FilesByKey;
  /** The progress of running uploads, by entry id. Absent until the first byte can be sent. */
  percentages: Record<string, number>;
  lastDeliveredEntry: OutboxEntry | null;
}

function isSameFile(file: LocalFile, otherFile: LocalFile | undefined): boolean {
  return file.uri === otherFile?.uri && file.sizeBytes === otherFile.sizeBytes;
}

async function listStoredEntries(storage: UserStorage): Promise<OutboxEntry[]> {
  return sortBy(Object.values(await storage.listDurable(OUTBOX_KEY_PREFIX, outboxEntrySchema)), ['queuedAt']);
}

/**
 * Deletes the retained files of a user whose data is being erased. Resolves to the durable keys of the cancellations:
 * they contain only ids, and their uploads must still be deleted on the server.
 */
export async function releaseOutboxFiles(storage: UserStorage, platform: OutboxPlatform): Promise<string[]> {
  const entries = await listStoredEntries(storage);
  await Promise.allSettled(
    entries.flatMap((entry) => Object.keys(getEntryFiles(entry))).map((fileKey) => platform.releaseFile(fileKey)),
  );
  return entries.filter(({ kind }) => kind === 'cancellation').map(({ id }) => OUTBOX_KEY_PREFIX + id);
}

export class OutboxStore {
  readonly store = createStore<OutboxState>(() => ({
    entries: [],
    heldIds: [],
    localFiles: {},
    percentages: {},
    lastDeliveredEntry: null,
  }));

  /** Serializes storage operations, so that a reload cannot undo a concurrent change. */
  private readonly mutex = new Mutex();
  /** By entry id: releases the lock, or withdraws the request for it. */
  private readonly lockReleasers = new Map<string, () => void>();
  /** By file key: the latest copy, which may still be running. */
  private readonly fileCopies = new Map<string, Promise<void>>();
  private isDisposed = false;

  constructor(
    private readonly storage: UserStorage,
    private readonly platform: OutboxPlatform,
    private readonly reportError: (error: unknown) => void,
  ) {}

  restoreEntries(): Promise<void> {
    this.storage.subscribeToDurable(OUTBOX_KEY_PREFIX, (entryId) => this.reloadEntry(entryId));
    return this.runExclusively(async () => {
      const entries = await listStoredEntries(this.storage);
      for (const entry of entries) await this.restoreFiles(entry);
      this.store.setState({ entries });
      for (const { id } of entries) this.requestLock(id);
    });
  }

  findEntry(entryId: string): OutboxEntry | undefined {
    return this.store.getState().entries.find(({ id }) => id === entryId);
  }

  /** Replaces the stored entry by the result of `computeEntry`, or removes it if that is undefined. */
  updateEntry(entryId: string, computeEntry: (storedEntry?: OutboxEntry) => OutboxEntry | undefined): Promise<void> {
    return this.runExclusively(async () => {
      const storedEntry = await this.readEntry(entryId);
      const nextEntry = computeEntry(storedEntry);
      // Parsing removes each file's `blob`.
      const entry = nextEntry && outboxEntrySchema.parse(nextEntry);
      if (nextEntry && nextEntry !== storedEntry) {
        await this.retainNewFiles(nextEntry, storedEntry);
        await this.storage.writeDurable(OUTBOX_KEY_PREFIX + entryId, entry).catch((error: unknown) => {
          this.releaseFiles(entry, storedEntry);
          throw error;
        });
      } else if (!nextEntry && storedEntry) {
        await this.storage.removeDurable(OUTBOX_KEY_PREFIX + entryId);
      }
      this.releaseFiles(storedEntry, entry);
      await this.publishEntry(entryId, entry);
    });
  }

  dispose(): void {
    this.isDisposed = true;
    for (const releaseLock of this.lockReleasers.values()) releaseLock();
  }

  private async runExclusively(runOperation: () => Promise<void>): Promise<void> {
    await this.mutex.acquire();
    await runOperation().finally(() => this.mutex.release());
  }

  private readEntry(entryId: string): Promise<OutboxEntry | undefined> {
    return this.storage.readDurable(OUTBOX_KEY_PREFIX + entryId, outboxEntrySchema);
  }

  private reloadEntry(entryId: string): Promise<void> {
    return this.updateEntry(entryId, (storedEntry) => storedEntry);
  }

  private async publishEntry(entryId: string, entry: OutboxEntry | undefined): Promise<void> {
    // Another tab's running recording changes every second.
    if (entry && !isVoiceDraft(entry)) await this.restoreFiles(entry);
    if (entry) this.requestLock(entryId);
    else this.releaseLock(entryId);
    const previousEntry = this.findEntry(entryId);
    if (isEqual(previousEntry, entry)) return;
    const isObsolete = (file: LocalFile, fileKey: string): boolean => {
      const previousFile = getEntryFiles(previousEntry)[fileKey];
      // A thumbnail stays, so that its bubble does not flicker, unless it is a retained copy.
      const isOriginalThumbnail = fileKey.endsWith(getFileKey('thumbnail', '')) && isSameFile(file, previousFile);
      return previousFile !== undefined && !getEntryFiles(entry)[fileKey] && !isOriginalThumbnail;
    };
    this.store.setState(({ entries, localFiles }) => ({
      entries: sortBy([...entries.filter(({ id }) => id !== entryId), ...(entry ? [entry] : [])], ['queuedAt']),
      localFiles: omitBy(localFiles, isObsolete) as FilesByKey,
    }));
  }

  private requestLock(entryId: string, shouldSteal = false): void {
    const isStealing = shouldSteal && !this.store.getState().heldIds.includes(entryId);
    if (this.isDisposed || (this.lockReleasers.has(entryId) && !isStealing)) return;
    this.lockReleasers.get(entryId)?.();
    const handleChange = (isHeld: boolean): void =>
      void this.runExclusively(() => this.applyLockChange(entryId, isHeld)).catch(this.reportError);
    this.lockReleasers.set(entryId, this.platform.lockEntry(entryId, isStealing, handleChange));
  }

  private async applyLockChange(entryId: string, isHeld: boolean): Promise<void> {
    // The previous holder of the lock may have changed or removed it.
    const entry = await this.readEntry(entryId);
    if (entry) await this.restoreFiles(entry);
    await this.publishEntry(entryId, entry);
    this.setLockHeld(entryId, isHeld && entry !== undefined);
  }

  private releaseLock(entryId: string): void {
    this.lockReleasers.get(entryId)?.();
    if (this.lockReleasers.delete(entryId)) this.setLockHeld(entryId, false);
  }

  private setLockHeld(entryId: string, isHeld: boolean): void {
    this.store.setState(({ heldIds }) => ({ heldIds: isHeld ? union(heldIds, [entryId]) : without(heldIds, entryId) }));
  }

  private setLocalFile(fileKey: string, file: LocalFile): void {
    this.store.setState(({ localFiles }) => ({ localFiles: { ...localFiles, [fileKey]: file } }));
  }

  private async restoreFiles(entry: OutboxEntry): Promise<void> {
    for (const [fileKey, storedFile] of Object.entries(getEntryFiles(entry))) {
      if (this.store.getState().localFiles[fileKey]?.sizeBytes === storedFile.sizeBytes) continue;
      const file = await this.platform.restoreFile(fileKey, storedFile).catch(() => null);
      if (file) this.setLocalFile(fileKey, file);
    }
  }

  private async retainNewFiles(entry: OutboxEntry, storedEntry: OutboxEntry | undefined): Promise<void> {
    const storedFiles = getEntryFiles(storedEntry);
    const { localFiles } = this.store.getState();
    const newFiles = Object.entries(getEntryFiles(entry)).filter(
      ([fileKey, file]) => !isSameFile(file, localFiles[fileKey]) && !isSameFile(file, storedFiles[fileKey]),
    );
    // Only this tab can read a file that has no retained copy.
    this.requestLock(entry.id, newFiles.length > 0);
    for (const [fileKey, file] of newFiles) {
      this.setLocalFile(fileKey, file);
      if (file.sizeBytes > MAX_RETAINED_FILE_SIZE_BYTES || this.isDisposed) continue;
      await this.fileCopies.get(fileKey);
      const fileCopy = this.platform.retainFile(fileKey, file);
      // A file that cannot be retained is still uploaded; after a restart its entry reports `file-unavailable`.
      this.fileCopies.set(fileKey, fileCopy.catch(noop));
      if (localFiles[fileKey]) {
        // The stored entry must never describe a file whose retained copy is an older one.
        await fileCopy.catch((error: unknown) => {
          throw new DomainError('device-storage-full', `Cannot retain fileKey ${fileKey}: ${String(error)}`);
        });
      } else if (file.sizeBytes <= MAX_THUMBNAIL_SIZE_BYTES) {
        // Other tabs read the thumbnail as soon as the entry is stored.
        await this.fileCopies.get(fileKey);
      }
    }
  }

  /** Deletes the retained files of `entry` that `keptEntry` does not have. */
  private releaseFiles(entry: OutboxEntry | undefined, keptEntry: OutboxEntry | undefined): void {
    for (const [fileKey, file] of Object.entries(getEntryFiles(entry))) {
      if (getEntryFiles(keptEntry)[fileKey]) continue;
      // The sent message's bubble still shows the thumbnail.
      const originalFile = fileKey.endsWith(getFileKey('original', '')) ? file : undefined;
      Promise.resolve(this.fileCopies.get(fileKey))
        .then(() => this.platform.releaseFile(fileKey, originalFile))
        .catch(this.reportError);
      this.fileCopies.delete(fileKey);
    }
  }
}
