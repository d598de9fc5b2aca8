// ─── uploadEntryStore ────────────────────────────────────────────────────────
// Keeps upload entries and their files on the device. Each entry is held by one browser tab at a time.

import { mapValues, noop, omit, sortBy } from 'es-toolkit';
import { DomainError } from '@domain/common/errors';
import type { LocalFile } from '@/types/localFile';
import type { UserStorage } from '../../common/userStorage';
import { uploadEntrySchema, type UploadEntry, type UploadPersistence } from './uploadEntry';

const UPLOAD_KEY_PREFIX = 'upload:';
/** Copying a larger file for a possible restart would cost too much time and space. */
const MAX_RETAINED_FILE_SIZE_BYTES = 200e6;

interface HeldEntry {
  unlock: () => void;
  fileKeys: Set<string>;
  /** The files that need no further copy. */
  knownFiles: WeakSet<LocalFile>;
  retention?: Promise<unknown>;
}

/** `files` lacks those whose content is gone. */
type RestoreListener = (entry: UploadEntry, files: UploadEntry['files']) => void;

export class UploadEntryStore {
  /** By message id, as is `lastOperations`. */
  private readonly heldEntries = new Map<string, HeldEntry>();
  private readonly lastOperations = new Map<string, Promise<void>>();
  private isDisposed = false;

  constructor(
    private readonly storage: UserStorage,
    private readonly persistence: UploadPersistence,
  ) {}

  /** Stores a new entry, or replaces the one with the same id. */
  saveEntry(entry: UploadEntry): Promise<void> {
    return this.runInOrder(entry.id, async () => {
      if (this.isDisposed) return;
      const held = this.heldEntries.get(entry.id);
      if (!held) return this.addEntry(entry);
      // In this order, the stored entry never describes a file whose stored copy is an older one.
      await held.retention;
      await Promise.all(this.retainFiles(entry, held)).catch((error: unknown) => {
        throw new DomainError('device-storage-full', `Cannot retain a file of messageId ${entry.id}: ${String(error)}`);
      });
      await this.writeEntry(entry);
    });
  }

  removeEntry(messageId: string): Promise<void> {
    return this.runInOrder(messageId, async () => {
      await this.storage.removeDurable(UPLOAD_KEY_PREFIX + messageId);
      const held = this.heldEntries.get(messageId);
      if (!held) return;
      this.heldEntries.delete(messageId);
      held.unlock();
      await held.retention;
      await Promise.allSettled([...held.fileKeys].map(this.persistence.releaseFile));
    });
  }

  /** Reports the stored entries, oldest first. One that another tab holds is reported when that tab closes. */
  async restoreEntries(onRestore: RestoreListener): Promise<void> {
    const entries = sortBy(Object.values(await this.listEntries()), ['queuedAt']);
    await Promise.all(entries.map(({ id }) => this.restoreEntry(id, onRestore)));
  }

  async clearEntries(): Promise<void> {
    await Promise.all([...this.heldEntries.keys()].map((messageId) => this.removeEntry(messageId)));
  }

  dispose(): void {
    this.isDisposed = true;
    for (const { unlock } of this.heldEntries.values()) unlock();
  }

  private runInOrder(messageId: string, runOperation: () => Promise<void>): Promise<void> {
    const operation = (this.lastOperations.get(messageId) ?? Promise.resolve()).catch(noop).then(runOperation);
    this.lastOperations.set(messageId, operation);
    return operation.finally(() => {
      if (this.lastOperations.get(messageId) === operation) this.lastOperations.delete(messageId);
    });
  }

  private listEntries(): Promise<Record<string, UploadEntry>> {
    return this.storage.listDurable(UPLOAD_KEY_PREFIX, uploadEntrySchema);
  }

  private writeEntry(entry: UploadEntry): Promise<void> {
    const files = mapValues(entry.files, (file) => omit(file, ['blob']));
    return this.storage.writeDurable(UPLOAD_KEY_PREFIX + entry.id, { ...entry, files });
  }

  private retainFiles({ files }: UploadEntry, { fileKeys, knownFiles }: HeldEntry): Promise<void>[] {
    return Object.entries(files)
      .filter(([, file]) => !knownFiles.has(file) && file.sizeBytes <= MAX_RETAINED_FILE_SIZE_BYTES)
      .map(([fileKey, file]) => {
        fileKeys.add(fileKey);
        knownFiles.add(file);
        return this.persistence.retainFile(fileKey, file);
      });
  }

  private async addEntry(entry: UploadEntry): Promise<void> {
    const unlock = await this.persistence.lockMessage(entry.id);
    await this.writeEntry(entry).catch((error: unknown) => {
      unlock();
      throw error;
    });
    if (this.isDisposed) return unlock();
    const held: HeldEntry = { unlock, fileKeys: new Set(), knownFiles: new WeakSet() };
    // A file that cannot be retained is still uploaded; after a restart its entry reports `file-unavailable`.
    held.retention = Promise.allSettled(this.retainFiles(entry, held));
    this.heldEntries.set(entry.id, held);
  }

  private async restoreEntry(messageId: string, onRestore: RestoreListener): Promise<void> {
    const unlock = await this.persistence.lockMessage(messageId);
    // The tab that held the entry may have changed or removed it.
    const entry = (await this.listEntries())[messageId];
    if (this.isDisposed || !entry || this.heldEntries.has(messageId)) return unlock();
    const knownFiles = new WeakSet(Object.values(entry.files));
    this.heldEntries.set(messageId, { unlock, fileKeys: new Set(Object.keys(entry.files)), knownFiles });
    const files: UploadEntry['files'] = {};
    for (const [fileKey, storedFile] of Object.entries(entry.files)) {
      const file = await this.persistence.restoreFile(fileKey, storedFile).catch(() => null);
      if (!file) continue;
      files[fileKey] = file;
      knownFiles.add(file);
    }
    onRestore(entry, files);
  }
}
