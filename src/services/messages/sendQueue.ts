// ─── sendQueue ───────────────────────────────────────────────────────────────
// Delivers each outgoing message exactly once, first in first out per conversation.
// An entry has its document id and its own storage key from the start. So a repeated write, from a retry
// or from another browser tab, is refused by the rules, and tabs never overwrite each other's entries.

import { delay } from 'es-toolkit';
import pTimeout from 'p-timeout';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { SECOND_MS } from '@domain/common/durations';
import type { MessageContent, OutgoingMessage } from '@domain/messages/message';
import { isConnectionError } from '../common/normalizeError';
import type { UserStorage } from '../common/userStorage';
import type { MessageWriter } from './messageTransport';

export const QUEUE_KEY_PREFIX = 'queue:';
export const WRITE_TIMEOUT_MS = 10 * SECOND_MS;
const MAX_FAILURE_COUNT = 3;
const RETRY_DELAY_MS = 400;

export interface QueueEntry extends OutgoingMessage {
  queuedAt: number;
  /** The server refused it and does not hold it. It waits for the user, and does not block later entries. */
  isRejected: boolean;
}

interface QueueState {
  /** In sending order. */
  entries: QueueEntry[];
  /** Consecutive failures by message id. */
  failureCounts: Record<string, number>;
}

/** A `failed` entry is still being retried; a `rejected` one can also be edited or discarded. */
export type DeliveryStatus = 'pending' | 'failed' | 'rejected';

export interface SendQueueDependencies {
  storage: UserStorage;
  writer: MessageWriter;
  isOnline: () => boolean;
  onAcknowledged: (message: OutgoingMessage) => void;
}

type AttemptOutcome = 'acknowledged' | 'found' | 'refused' | 'unreachable';

export const storedEntrySchema = z.object({
  id: z.string(),
  workspaceId: z.string(),
  conversationId: z.string(),
  parentId: z.string().nullable(),
  authorId: z.string(),
  content: z.custom<MessageContent>((content) => z.object({ text: z.string() }).safeParse(content).success),
  queuedAt: z.number(),
  isRejected: z.boolean(),
});

export function getDeliveryStatus(entry: QueueEntry, failureCounts: QueueState['failureCounts']): DeliveryStatus {
  if (entry.isRejected) return 'rejected';
  return (failureCounts[entry.id] ?? 0) >= MAX_FAILURE_COUNT ? 'failed' : 'pending';
}

export function getPartitionKey({ workspaceId, conversationId }: OutgoingMessage): string {
  return `${workspaceId}/${conversationId}`;
}

export class SendQueue {
  readonly store = createStore<QueueState>(() => ({ entries: [], failureCounts: {} }));

  /** Writes that the SDK holds. It retries them by itself, so a message is never handed over twice. */
  private readonly unsettledWrites = new Map<string, Promise<'acknowledged' | 'refused'>>();
  private readonly workers = new Map<string, Promise<void>>();
  /** Serializes storage operations, so that a reload cannot undo a concurrent change. */
  private storageOperation: Promise<unknown> = Promise.resolve();
  private isDisposed = false;

  constructor(private readonly dependencies: SendQueueDependencies) {}

  /** Reads the stored entries, including those of other tabs, and starts sending. */
  reloadEntries(): Promise<void> {
    return this.updateEntries(async () =>
      Object.values(await this.dependencies.storage.listDurable(QUEUE_KEY_PREFIX, storedEntrySchema)),
    );
  }

  /** Resolves once the message is stored on the device. An entry with the same id moves to the end of the queue. */
  enqueueMessage(message: OutgoingMessage): Promise<void> {
    this.setFailureCount(message.id, 0);
    return this.updateEntries((entries) => {
      // Strictly increasing, even if the device's clock is set back.
      const queuedAt = Math.max(Date.now(), (entries.at(-1)?.queuedAt ?? 0) + 1);
      return this.storeEntry(entries, { ...message, queuedAt, isRejected: false });
    });
  }

  async retryMessage(messageId: string): Promise<void> {
    const entry = this.findEntry(messageId);
    if (entry?.isRejected) return this.enqueueMessage(entry);
    this.setFailureCount(messageId, 0);
    await this.dependencies.writer.restartConnection();
  }

  /** Only a rejected entry can be discarded: any other may be stored on the server or held by the SDK. */
  async discardMessage(messageId: string): Promise<void> {
    if (this.findEntry(messageId)?.isRejected) await this.removeEntry(messageId);
  }

  findEntry(messageId: string): QueueEntry | undefined {
    return this.store.getState().entries.find(({ id }) => id === messageId);
  }

  /** Starts sending, and resolves when nothing more can be sent. */
  async flushEntries(): Promise<void> {
    for (const partitionKey of this.store.getState().entries.map(getPartitionKey)) {
      if (!this.workers.has(partitionKey) && this.findNextEntry(partitionKey))
        this.workers.set(partitionKey, this.runWorker(partitionKey));
    }
    await Promise.all(this.workers.values());
  }

  dispose(): void {
    this.isDisposed = true;
  }

  private findNextEntry(partitionKey: string): QueueEntry | undefined {
    if (this.isDisposed || !this.dependencies.isOnline()) return undefined;
    return this.store.getState().entries.find((entry) => getPartitionKey(entry) === partitionKey && !entry.isRejected);
  }

  private async runWorker(partitionKey: string): Promise<void> {
    try {
      for (let entry = this.findNextEntry(partitionKey); entry; entry = this.findNextEntry(partitionKey)) {
        await this.applyOutcome(entry, await this.attemptDelivery(entry));
      }
    } finally {
      this.workers.delete(partitionKey);
    }
  }

  private async attemptDelivery(entry: QueueEntry): Promise<AttemptOutcome> {
    const { writer } = this.dependencies;
    const write =
      this.unsettledWrites.get(entry.id) ??
      writer.writeMessage(entry).then(
        () => 'acknowledged' as const,
        () => 'refused' as const,
      );
    this.unsettledWrites.set(entry.id, write);
    const result = await pTimeout(write, { milliseconds: WRITE_TIMEOUT_MS, fallback: () => 'timeout' as const });
    if (result === 'timeout') {
      if (!this.isDisposed) await writer.restartConnection();
      return 'unreachable';
    }
    this.unsettledWrites.delete(entry.id);
    if (result === 'acknowledged') return result;
    // After a lost acknowledgement the repeated write is refused although the message is stored.
    return writer.fetchStoredMessage(entry).then(
      (stored) => (stored ? 'found' : 'refused'),
      (error: unknown) => (isConnectionError(error) ? 'unreachable' : 'refused'),
    );
  }

  private async applyOutcome(entry: QueueEntry, outcome: AttemptOutcome): Promise<void> {
    if (outcome === 'acknowledged' && !this.isDisposed) this.dependencies.onAcknowledged(entry);
    if (outcome === 'acknowledged' || outcome === 'found') return this.removeEntry(entry.id);
    if (this.isDisposed || !this.dependencies.isOnline()) return;

    const failureCount = (this.store.getState().failureCounts[entry.id] ?? 0) + 1;
    if (outcome === 'refused' && failureCount >= MAX_FAILURE_COUNT) {
      return this.updateEntries((entries) =>
        this.findEntry(entry.id) ? this.storeEntry(entries, { ...entry, isRejected: true }) : Promise.resolve(entries),
      );
    }
    this.setFailureCount(entry.id, failureCount);
    await delay(RETRY_DELAY_MS * Math.min(failureCount, MAX_FAILURE_COUNT));
  }

  private setFailureCount(messageId: string, failureCount: number): void {
    const { failureCounts } = this.store.getState();
    if ((failureCounts[messageId] ?? 0) !== failureCount)
      this.store.setState({ failureCounts: { ...failureCounts, [messageId]: failureCount } });
  }

  private async storeEntry(entries: QueueEntry[], entry: QueueEntry): Promise<QueueEntry[]> {
    await this.dependencies.storage.writeDurable(QUEUE_KEY_PREFIX + entry.id, entry);
    return [...entries.filter(({ id }) => id !== entry.id), entry];
  }

  private removeEntry(messageId: string): Promise<void> {
    return this.updateEntries(async (entries) => {
      await this.dependencies.storage.removeDurable(QUEUE_KEY_PREFIX + messageId);
      return entries.filter(({ id }) => id !== messageId);
    });
  }

  private updateEntries(computeEntries: (entries: QueueEntry[]) => Promise<QueueEntry[]>): Promise<void> {
    const operation = this.storageOperation.then(async () => {
      const entries = await computeEntries(this.store.getState().entries);
      this.store.setState({ entries: entries.sort((left, right) => left.queuedAt - right.queuedAt) });
      void this.flushEntries();
    });
    this.storageOperation = operation.catch(() => undefined);
    return operation;
  }
}
