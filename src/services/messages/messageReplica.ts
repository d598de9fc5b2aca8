// ─── messageReplica ──────────────────────────────────────────────────────────
// The local copy of a conversation's loaded messages. One bounded listener on `updatedAt`
// keeps all of them current, whichever page or thread they belong to.

import { compact, isEqual } from 'es-toolkit';
import { SECOND_MS } from '@domain/common/durations';
import type { DomainError } from '@domain/common/errors';
import { buildMessage, compareMessagePositions, type Message, type OutgoingMessage } from '@domain/messages/message';
import { CURSOR_OVERLAP_MS, getRestartDelay, type Unsubscribe } from '../common/collections';
import { normalizeError } from '../common/normalizeError';
import type { ChangeSnapshot, MessageReader, PageRequest, QueryResult } from './messageTransport';

export const CHANGE_LIMIT = 50;
const LISTENER_CHECK_DELAY_MS = 10 * SECOND_MS;

/** `invalidated`: changes were missed, and all earlier messages were dropped. */
export type ReplicaEvent = 'changed' | 'invalidated';

/** Whether the message is acknowledged but its server copy, with the real times, has not arrived. */
export function isProvisional(message: Message): boolean {
  return message.updatedAt === 0;
}

/** The `createdAt` of the last of `messages` that has a server time, or 0. */
export function getLastServerTime(messages: Message[]): number {
  return messages.findLast((message) => !isProvisional(message))?.createdAt ?? 0;
}

export class MessageReplica {
  /** The server time of the latest write that the cached messages reflect. */
  cursor = 0;
  /** Whether the open listener has delivered its first snapshot. */
  isSynchronized = false;
  /** The listener's failure, until a restarted listener delivers a snapshot. */
  error: DomainError | null = null;
  /** Increases with each `invalidated` event. */
  invalidationCount = 0;
  /** Increases when a check restarts a listener that is behind the server. */
  listenerRepairCount = 0;

  private readonly messages = new Map<string, Message>();
  private readonly listeners = new Set<(event: ReplicaEvent) => void>();
  /** No write up to this server time is missing or can still commit. A listener starts here. */
  private verifiedTime = 0;
  /** The latest snapshot holds every committed write after this server time. */
  private coveredTime = 0;
  /** By message id: the `updatedAt` of each change that the listener has delivered after `verifiedTime`. */
  private readonly unverifiedChanges = new Map<string, number>();
  private unsubscribe: Unsubscribe | null = null;
  /** Verifies the changes while the listener is open, and restarts it after a failure. */
  private timer: ReturnType<typeof setTimeout> | undefined;
  private checkTimer: ReturnType<typeof setTimeout> | undefined;
  /** The listener's failures and repairs since its latest snapshot. */
  private failureCount = 0;
  private activeFetchCount = 0;

  constructor(readonly reader: MessageReader) {}

  /** The cursor to save with the messages. It lags `cursor` while a write may be missing. */
  get resumeCursor(): number {
    return Math.min(this.cursor, this.verifiedTime + CURSOR_OVERLAP_MS);
  }

  /** Whether a write may be missing until the server's count has been compared with the delivered changes. */
  get isAwaitingVerification(): boolean {
    return this.coveredTime > this.verifiedTime;
  }

  get isAwaitingListenerCheck(): boolean {
    return this.checkTimer !== undefined;
  }

  subscribe = (listener: (event: ReplicaEvent) => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  getMessage(messageId: string): Message | undefined {
    return this.messages.get(messageId);
  }

  /** Oldest first. */
  listMessages(parentId: string | null): Message[] {
    return [...this.messages.values()].filter((message) => message.parentId === parentId).sort(compareMessagePositions);
  }

  hasUndeletedMessageBefore(time: number): boolean {
    return [...this.messages.values()].some(({ createdAt, deletedAt }) => createdAt < time && deletedAt === null);
  }

  restoreMessages(messages: Message[], cursor: number): void {
    this.upsertMessages(messages);
    this.resetCursor(cursor);
  }

  /** `knownServerTime` is any server time from before the call. The listener then skips the changes up to that time. */
  fetchPage(request: PageRequest, knownServerTime: number): Promise<QueryResult> {
    return this.runFetch(() => this.reader.fetchPage(request), knownServerTime);
  }

  async fetchMessage(messageId: string, knownServerTime: number): Promise<Message | null> {
    if (!this.messages.has(messageId))
      await this.runFetch(
        async () => ({ messages: compact([await this.reader.fetchMessage(messageId)]) }),
        knownServerTime,
      );
    return this.messages.get(messageId) ?? null;
  }

  /** Shows an acknowledged message until the listener delivers its server copy. */
  addProvisionalMessage(outgoing: OutgoingMessage): void {
    const message = { ...buildMessage(outgoing, Math.max(Date.now(), this.cursor + 1)), updatedAt: 0 };
    if (this.upsertMessages([message])) this.emitEvent('changed');
  }

  pruneMessages(isNeeded: (message: Message) => boolean): void {
    // A fetch in progress can return an older version of a message that only the listener has delivered so far.
    if (this.activeFetchCount > 0) return;
    for (const message of this.messages.values()) {
      if (!isNeeded(message)) this.messages.delete(message.id);
    }
  }

  /** Replaces all messages by `currentMessages`, which makes every timeline load its window again. */
  invalidateMessages(currentMessages: Message[] = []): void {
    this.messages.clear();
    this.upsertMessages(currentMessages);
    this.resetCursor(this.cursor);
    this.invalidationCount += 1;
    this.emitEvent('invalidated');
  }

  startListener(): void {
    if (this.unsubscribe) return;
    this.clearTimer();
    this.unsubscribe = this.reader.subscribeToChanges(this.verifiedTime, CHANGE_LIMIT, {
      onData: (snapshot) => this.applySnapshot(snapshot),
      onError: (cause) => this.handleFailure(cause),
    });
    this.scheduleListenerCheck();
  }

  /** A listener can miss a write that commits while it connects, and stay behind until the next write. */
  scheduleListenerCheck(): void {
    if (!this.unsubscribe) return;
    const delayMs = LISTENER_CHECK_DELAY_MS + (this.failureCount > 0 ? getRestartDelay(this.failureCount) : 0);
    this.checkTimer ??= setTimeout(() => void this.checkListener(), delayMs);
  }

  stopListener(): void {
    this.clearTimer();
    this.unsubscribe?.();
    this.unsubscribe = null;
    clearTimeout(this.checkTimer);
    this.checkTimer = undefined;
    this.isSynchronized = false;
    this.error = null;
  }

  private clearTimer(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
  }

  private handleFailure(cause: unknown): void {
    this.stopListener();
    this.error = normalizeError(cause);
    this.timer = setTimeout(() => this.startListener(), getRestartDelay(this.failureCount++));
    this.emitEvent('changed');
  }

  /** Restarts the listener if the server answers a count, and the listener has no snapshot or lacks the counted changes. */
  private async checkListener(): Promise<void> {
    const { checkTimer, cursor } = this;
    const missingCount = await this.reader.countChanges(cursor).catch(() => null);
    if (checkTimer !== this.checkTimer) return;
    this.checkTimer = undefined;
    if (missingCount === null || (this.isSynchronized && (missingCount === 0 || this.cursor > cursor))) return;
    this.failureCount += 1;
    this.listenerRepairCount += 1;
    this.stopListener();
    this.startListener();
  }

  private async runFetch<Result extends { messages: Message[] }>(
    startFetch: () => Promise<Result>,
    knownServerTime: number,
  ): Promise<Result> {
    const { invalidationCount } = this;
    this.activeFetchCount += 1;
    const result = await startFetch().finally(() => (this.activeFetchCount -= 1));
    // The result may predate the missed changes.
    if (invalidationCount !== this.invalidationCount) return this.runFetch(startFetch, knownServerTime);
    if (this.cursor === 0)
      this.resetCursor(Math.max(knownServerTime, ...result.messages.map(({ updatedAt }) => updatedAt)));
    if (this.upsertMessages(result.messages)) this.emitEvent('changed');
    return result;
  }

  private resetCursor(cursor: number): void {
    this.cursor = cursor;
    this.advanceVerifiedTime(cursor - CURSOR_OVERLAP_MS);
  }

  private advanceVerifiedTime(time: number): void {
    this.verifiedTime = Math.max(this.verifiedTime, time);
    for (const [id, updatedAt] of this.unverifiedChanges) {
      if (updatedAt <= this.verifiedTime) this.unverifiedChanges.delete(id);
    }
  }

  private applySnapshot({ messages, isFull, hasPendingWrites }: ChangeSnapshot): void {
    const updateTimes = messages.map(({ updatedAt }) => updatedAt);
    this.coveredTime = isFull ? Math.min(...updateTimes) : 0;
    const { cursor: previousCursor, isSynchronized: wasSynchronized } = this;
    this.cursor = Math.max(this.cursor, ...updateTimes);
    this.isSynchronized = true;
    this.error = null;
    this.failureCount = 0;
    for (const { id, updatedAt } of messages) {
      if (updatedAt > this.verifiedTime) this.unverifiedChanges.set(id, updatedAt);
    }
    if (this.isAwaitingVerification) this.scheduleVerification();
    else if (!hasPendingWrites) this.advanceVerifiedTime(this.cursor - CURSOR_OVERLAP_MS);

    if (this.coveredTime > previousCursor) this.invalidateMessages(messages);
    else if (this.upsertMessages(messages) || !wasSynchronized) this.emitEvent('changed');
  }

  /** A write that commits after CHANGE_LIMIT later-stamped ones is in no snapshot. A count reveals it. */
  private scheduleVerification(): void {
    const { cursor } = this;
    this.timer ??= setTimeout(() => void this.verifyChanges(cursor), CURSOR_OVERLAP_MS);
  }

  private async verifyChanges(until: number): Promise<void> {
    const { timer, verifiedTime } = this;
    const serverCount = await this.reader.countChanges(verifiedTime, until).catch(() => null);
    if (timer !== this.timer) return;
    this.clearTimer();
    if (serverCount !== null && verifiedTime === this.verifiedTime) {
      const deliveredCount = [...this.unverifiedChanges.values()].filter((updatedAt) => updatedAt <= until).length;
      this.advanceVerifiedTime(until);
      if (serverCount > deliveredCount) this.invalidateMessages();
      else this.emitEvent('changed');
    }
    if (this.isSynchronized && this.isAwaitingVerification) this.scheduleVerification();
  }

  /** Pages and snapshots race, so an older version never replaces a newer one. */
  private upsertMessages(messages: Message[]): boolean {
    const changedMessages = messages.filter((message) => {
      const cachedMessage = this.messages.get(message.id);
      return (
        !cachedMessage ||
        message.updatedAt > cachedMessage.updatedAt ||
        (message.updatedAt === cachedMessage.updatedAt && !isEqual(message, cachedMessage))
      );
    });
    for (const message of changedMessages) this.messages.set(message.id, message);
    return changedMessages.length > 0;
  }

  private emitEvent(event: ReplicaEvent): void {
    for (const listener of [...this.listeners]) listener(event);
  }
}
