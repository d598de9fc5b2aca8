// ─── messageReplica ──────────────────────────────────────────────────────────
// The local copy of a conversation's loaded messages. One bounded listener on `updatedAt`
// keeps all of them current, whichever page or thread they belong to.

import { isEqual } from 'es-toolkit';
import { buildMessage, compareMessagePositions, type Message, type OutgoingMessage } from '@domain/messages/message';
import { CURSOR_OVERLAP_MS, type Unsubscribe } from '../common/collections';
import type { ChangeSnapshot, MessageReader, PageRequest } from './messageTransport';

export const CHANGE_LIMIT = 50;

export type ReplicaEvent =
  | { type: 'changed' }
  /** More changes happened than the listener holds, and all earlier messages were dropped. */
  | { type: 'invalidated' }
  | { type: 'failed'; error: unknown };

/** Whether the message is acknowledged but its server copy, with the real times, has not arrived. */
export function isProvisional(message: Message): boolean {
  return message.updatedAt === 0;
}

export class MessageReplica {
  /** Every held message reflects all writes up to this server time. */
  cursor = 0;
  /** Whether the open listener has delivered its first snapshot. */
  isSynchronized = false;
  /** Increases with each `invalidated` event. */
  invalidationCount = 0;

  private readonly messages = new Map<string, Message>();
  private readonly listeners = new Set<(event: ReplicaEvent) => void>();
  private unsubscribe: Unsubscribe | null = null;

  constructor(private readonly reader: MessageReader) {}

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

  restoreMessages(messages: Message[], cursor: number): void {
    this.upsertMessages(messages);
    this.cursor = cursor;
  }

  /** `knownServerTime` is any server time from before the call. It spares the listener the changes up to then. */
  async fetchPage(request: PageRequest, knownServerTime: number): Promise<Message[]> {
    const page = await this.reader.fetchPage(request);
    this.addFetchedMessages(page, knownServerTime);
    return page;
  }

  async fetchMessage(messageId: string, knownServerTime: number): Promise<Message | null> {
    const held = this.messages.get(messageId);
    if (held) return held;
    const message = await this.reader.fetchMessage(messageId);
    if (message) this.addFetchedMessages([message], knownServerTime);
    return message;
  }

  /** Shows an acknowledged message until the listener brings its server copy. */
  addProvisionalMessage(outgoing: OutgoingMessage): void {
    const message = { ...buildMessage(outgoing, Math.max(Date.now(), this.cursor + 1)), updatedAt: 0 };
    if (this.upsertMessages([message])) this.emitEvent({ type: 'changed' });
  }

  pruneMessages(isNeeded: (message: Message) => boolean): void {
    for (const message of this.messages.values()) {
      if (!isNeeded(message)) this.messages.delete(message.id);
    }
  }

  startListener(): void {
    this.unsubscribe ??= this.reader.subscribeToChanges(Math.max(0, this.cursor - CURSOR_OVERLAP_MS), CHANGE_LIMIT, {
      onData: (snapshot) => this.applySnapshot(snapshot),
      onError: (error) => {
        this.stopListener();
        this.emitEvent({ type: 'failed', error });
      },
    });
  }

  stopListener(): void {
    this.unsubscribe?.();
    this.unsubscribe = null;
    this.isSynchronized = false;
  }

  private addFetchedMessages(messages: Message[], knownServerTime: number): void {
    if (this.cursor === 0) this.cursor = Math.max(knownServerTime, ...messages.map(({ updatedAt }) => updatedAt));
    if (this.upsertMessages(messages)) this.emitEvent({ type: 'changed' });
  }

  private applySnapshot({ messages, isFull }: ChangeSnapshot): void {
    const updateTimes = messages.map(({ updatedAt }) => updatedAt);
    const hasGap = isFull && Math.min(...updateTimes) > this.cursor;
    if (hasGap) {
      this.messages.clear();
      this.invalidationCount += 1;
    }
    const hasChanged = this.upsertMessages(messages);
    this.cursor = Math.max(this.cursor, ...updateTimes);
    if (hasGap) this.emitEvent({ type: 'invalidated' });
    if (hasChanged || !this.isSynchronized) {
      this.isSynchronized = true;
      this.emitEvent({ type: 'changed' });
    }
  }

  /** Pages and snapshots race, so an older version never replaces a newer one. */
  private upsertMessages(messages: Message[]): boolean {
    const changed = messages.filter((message) => {
      const held = this.messages.get(message.id);
      return (
        !held || message.updatedAt > held.updatedAt || (message.updatedAt === held.updatedAt && !isEqual(message, held))
      );
    });
    for (const message of changed) this.messages.set(message.id, message);
    return changed.length > 0;
  }

  private emitEvent(event: ReplicaEvent): void {
    for (const listener of [...this.listeners]) listener(event);
  }
}
