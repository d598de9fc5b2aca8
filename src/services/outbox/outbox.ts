// ─── outbox ──────────────────────────────────────────────────────────────────
// Holds every unfinished operation of the user until the server has applied it.
// Each method that queues one resolves once it is stored on the device.

import pTimeout from 'p-timeout';
import type { StoreApi } from 'zustand/vanilla';
import { SECOND_MS } from '@domain/common/durations';
import type { DomainError } from '@domain/common/errors';
import type { MessageLocation, TimelineKey } from '@domain/messages/message';
import type { LocalFile } from '@/types/localFile';
import type { UserStorage } from '../common/userStorage';
import type { SessionPart } from '../session/sessionPart';
import {
  getChangeId,
  getEntryError,
  getFileKey,
  isVoiceDraft,
  listTimelineMessages,
  type EntryOfKind,
  type MessageEntry,
  type MessageWithFiles,
  type Operation,
  type OutboxEntry,
  type OutboxPlatform,
} from './outboxEntry';
import { isTransientUploadError, OutboxScheduler, type SchedulerDependencies } from './outboxScheduler';
import { OutboxStore, type OutboxState } from './outboxStore';

const DELIVERY_TIMEOUT_MS = 5 * SECOND_MS;

interface OutboxDependencies extends SchedulerDependencies {
  storage: UserStorage;
  platform: OutboxPlatform;
}

function buildMessageOperation(message: MessageWithFiles): Operation {
  const isUploaded = message.content.attachments.length === 0;
  return { files: {}, incompleteIds: [], ...message, kind: 'message', isUploaded, isCorrected: false };
}

function buildCancellation(entry: MessageEntry): OutboxEntry {
  return { ...entry, kind: 'cancellation', attachmentIds: entry.content.attachmentIds, status: 'pending', error: null };
}

export class Outbox implements SessionPart {
  readonly store: StoreApi<OutboxState>;

  private readonly entryStore: OutboxStore;
  private readonly scheduler: OutboxScheduler;

  constructor(private readonly dependencies: OutboxDependencies) {
    this.entryStore = new OutboxStore(dependencies.storage, dependencies.platform, dependencies.reportError);
    this.scheduler = new OutboxScheduler(this.entryStore, dependencies);
    this.store = this.entryStore.store;
  }

  async restoreState(): Promise<void> {
    await this.entryStore.restoreEntries();
    await this.retryRejectedEntries(isTransientUploadError);
  }

  /** Resolves when no request is in flight. */
  async resumeRequests(): Promise<void> {
    await this.retryRejectedEntries(isTransientUploadError);
    await this.scheduler.flushEntries();
  }

  listUnsentWorkspaceIds(): string[] {
    return this.store.getState().entries.map(({ workspaceId }) => workspaceId);
  }

  async clearWorkspace(workspaceId: string): Promise<void> {
    for (const entry of this.store.getState().entries)
      if (entry.workspaceId === workspaceId) await this.entryStore.updateEntry(entry.id, () => undefined);
  }

  dispose(): void {
    this.scheduler.dispose();
    this.entryStore.dispose();
  }

  /** Replaces the entry with the same id. */
  enqueueOperation(operation: Operation): Promise<void> {
    return this.entryStore.updateEntry(operation.id, () => this.buildPendingEntry(operation));
  }

  /** Replaces the draft with the same id, so a restart finds either the draft or the queued message. */
  enqueueMessage(message: MessageWithFiles): Promise<void> {
    return this.enqueueOperation(buildMessageOperation(message));
  }

  /** Stores the files of a message that the user has not sent. A result without attachments removes the draft. */
  updateDraft(
    messageId: string,
    computeDraft: (storedEntry?: MessageEntry) => MessageWithFiles | undefined,
  ): Promise<void> {
    return this.entryStore.updateEntry(messageId, (storedEntry) => {
      if (storedEntry && (storedEntry.kind !== 'message' || storedEntry.status !== 'draft')) return storedEntry;
      const draft = computeDraft(storedEntry);
      if (!draft || draft.content.attachments.length === 0) return undefined;
      return { ...this.buildPendingEntry(buildMessageOperation(draft)), status: 'draft' };
    });
  }

  /** Another browser tab's recording may still be running, so it is returned only after that tab releases its lock. */
  findVoiceDraft(key: TimelineKey): MessageEntry | undefined {
    const { entries, heldIds } = this.store.getState();
    return listTimelineMessages(entries, key).find((entry) => isVoiceDraft(entry) && heldIds.includes(entry.id));
  }

  /** Corrects a queued message, or edits a sent one whose `editedAt` is `previousEditedAt`. */
  editMessage(
    location: MessageLocation,
    content: EntryOfKind<'edit'>['content'],
    previousEditedAt: number | null,
  ): Promise<void> {
    const id = getChangeId(location.messageId);
    return this.changeMessage({ ...location, kind: 'edit', id, content, previousEditedAt }, (queuedEntry) => {
      const correctedEntry = { ...queuedEntry, content: { ...queuedEntry.content, ...content }, isCorrected: true };
      return queuedEntry.status === 'rejected' ? this.buildPendingEntry(correctedEntry) : correctedEntry;
    });
  }

  /** Cancels a queued message, or deletes a sent one. */
  deleteMessage(location: MessageLocation): Promise<void> {
    return this.changeMessage(
      { ...location, kind: 'deletion', id: getChangeId(location.messageId) },
      buildCancellation,
    );
  }

  /** A rejected entry moves to the end of the queue. `replacements` replace missing files of equal name and size. */
  async retryEntry(entryId: string, replacements: LocalFile[] = []): Promise<void> {
    const hasFailed = this.entryStore.findEntry(entryId)?.status === 'failed';
    this.scheduler.resetFailures(entryId);
    await this.entryStore.updateEntry(entryId, (storedEntry) => {
      if (storedEntry?.status === 'failed') return { ...storedEntry, status: 'pending' };
      if (storedEntry?.status !== 'rejected') return storedEntry;
      return this.buildPendingEntry(
        storedEntry.kind === 'message' ? this.replaceFiles(storedEntry, replacements) : storedEntry,
      );
    });
    if (hasFailed) await this.dependencies.writer.restartConnection();
  }

  retryUploadsOverQuota(): Promise<void> {
    return this.retryRejectedEntries(({ code }) => code === 'storage-quota-exceeded');
  }

  /** Only a rejected entry can be discarded: the server may still apply any other. */
  discardEntry(entryId: string): Promise<void> {
    return this.entryStore.updateEntry(entryId, (storedEntry) =>
      storedEntry?.status === 'rejected' ? undefined : storedEntry,
    );
  }

  /** Cancels the queued messages with files, for a sign-out, and waits for the server to release their quota. */
  async cancelUploads(): Promise<void> {
    for (const { id } of this.store.getState().entries) {
      await this.entryStore.updateEntry(id, (storedEntry) =>
        storedEntry?.kind === 'message' && storedEntry.status !== 'draft' && storedEntry.content.attachments.length > 0
          ? buildCancellation(storedEntry)
          : storedEntry,
      );
    }
    await this.waitForEntries((entries) => entries.every(({ kind }) => kind !== 'cancellation'));
  }

  /**
   * Queues `operation`, and resolves to whether the server has applied it yet. An immediate rejection discards it and
   * throws.
   */
  async submitOperation(operation: Operation): Promise<boolean> {
    await this.enqueueOperation(operation);
    await this.waitForEntries((entries) => entries.every(({ id, error }) => id !== operation.id || error !== null));
    const entry = this.entryStore.findEntry(operation.id);
    const error = entry && getEntryError(entry);
    if (!error) return entry === undefined;
    await this.discardEntry(operation.id);
    throw error;
  }

  /** Resolves at once while offline, and at the latest after DELIVERY_TIMEOUT_MS. */
  private async waitForEntries(isExpected: (entries: OutboxEntry[]) => boolean): Promise<void> {
    if (!this.dependencies.isOnline() || isExpected(this.store.getState().entries)) return;
    let unsubscribe: (() => void) | undefined;
    const expectedState = new Promise<void>((resolve) => {
      unsubscribe = this.store.subscribe(({ entries }) => isExpected(entries) && resolve());
    });
    await pTimeout(expectedState, { milliseconds: DELIVERY_TIMEOUT_MS, message: false }).finally(unsubscribe);
  }

  private buildPendingEntry(operation: Operation): OutboxEntry {
    // Strictly increasing, even if the device's clock is set back.
    const queuedAt = Math.max(Date.now(), (this.store.getState().entries.at(-1)?.queuedAt ?? 0) + 1);
    return { ...operation, queuedAt, status: 'pending', error: null };
  }

  /** Branches on the stored entry, since the message can be delivered while its menu or editor is open. */
  private async changeMessage(
    change: Operation<EntryOfKind<'edit' | 'deletion'>>,
    changeQueuedMessage: (queuedEntry: MessageEntry) => OutboxEntry,
  ): Promise<void> {
    let isQueued = false;
    await this.entryStore.updateEntry(change.messageId, (storedEntry) => {
      isQueued = storedEntry !== undefined;
      return storedEntry?.kind === 'message' ? changeQueuedMessage(storedEntry) : storedEntry;
    });
    if (!isQueued) await this.enqueueOperation(change);
  }

  private async retryRejectedEntries(shouldRetry: (error: DomainError) => boolean): Promise<void> {
    for (const entry of this.store.getState().entries) {
      const error = getEntryError(entry);
      if (error && shouldRetry(error)) await this.retryEntry(entry.id);
    }
  }

  private replaceFiles(entry: MessageEntry, replacements: LocalFile[]): MessageEntry {
    const files = { ...entry.files };
    const incompleteIds = new Set(entry.incompleteIds);
    for (const { id, name, sizeBytes, hasThumbnail } of entry.content.attachments) {
      const replacement = replacements.find((file) => file.name === name && file.sizeBytes === sizeBytes);
      if (!replacement) continue;
      files[getFileKey('original', id)] = replacement;
      if (hasThumbnail && !this.store.getState().localFiles[getFileKey('thumbnail', id)]) incompleteIds.add(id);
    }
    return { ...entry, files, incompleteIds: [...incompleteIds] };
  }
}
