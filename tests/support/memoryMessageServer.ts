// ─── memoryMessageServer ─────────────────────────────────────────────────────
// One conversation's messages in memory, behind the interfaces that the timeline reads from.

import { DomainError } from '@domain/common/errors';
import {
  buildMessage,
  compareMessagePositions,
  EMPTY_MESSAGE_CONTENT,
  type Message,
  type MessagePosition,
  type OutgoingMessage,
} from '@domain/messages/message';
import type { MessageReader, PageRequest } from '@/services/messages/messageTransport';

export const TEST_CONVERSATION = { workspaceId: 'w1', conversationId: 'c1' };

export function createOutgoingMessage(id: string, overrides: Partial<OutgoingMessage> = {}): OutgoingMessage {
  return {
    ...TEST_CONVERSATION,
    id,
    parentId: null,
    authorId: 'u1',
    content: { ...EMPTY_MESSAGE_CONTENT, text: id },
    ...overrides,
  };
}

export class MemoryMessageServer {
  /** Oldest first. */
  readonly messages: Message[] = [];
  readCount = 0;
  /** The time between writes. */
  intervalMs = 5000;
  time = 1_000_000;

  private readonly listeners = new Map<() => void, (error: unknown) => void>();
  private isConnected = true;

  readonly reader: MessageReader = {
    fetchMessage: async (messageId) =>
      this.serveMessages(this.messages.filter(({ id }) => id === messageId))[0] ?? null,
    fetchPage: async (request) => {
      const messages = this.serveMessages(this.listPage(request));
      return { messages, isFull: messages.length === request.count };
    },
    countPage: async (request, until) => this.serveCount(this.listPage(request, until)),
    countChanges: async (since, until = Infinity) =>
      this.serveCount(this.messages.filter(({ updatedAt }) => updatedAt > since && updatedAt <= until)),
    subscribeToChanges: (since, count, { onData, onError }) => {
      const emitSnapshot = () => {
        if (!this.listeners.has(emitSnapshot) || !this.isReachable) return;
        const changedMessages = this.messages
          .filter(({ updatedAt }) => updatedAt > since)
          .sort((left, right) => right.updatedAt - left.updatedAt);
        onData({
          messages: changedMessages.slice(0, count),
          isFull: changedMessages.length >= count,
          hasPendingWrites: false,
        });
      };
      this.listeners.set(emitSnapshot, onError);
      setTimeout(emitSnapshot);
      return () => this.listeners.delete(emitSnapshot);
    },
  };

  get isReachable() {
    return this.isConnected;
  }

  set isReachable(isReachable) {
    this.isConnected = isReachable;
    this.emitSnapshots();
  }

  /** Message number N has the id and text `mN`. */
  addMessages(count: number, overrides: Partial<OutgoingMessage> = {}) {
    for (let index = 0; index < count; index += 1) {
      this.messages.push(
        buildMessage(createOutgoingMessage(`m${this.messages.length}`, overrides), (this.time += this.intervalMs)),
      );
    }
    this.emitSnapshots();
  }

  updateMessage(index: number, changes: Partial<Message>) {
    this.messages[index] = { ...this.messages[index]!, ...changes, updatedAt: (this.time += this.intervalMs) };
    this.emitSnapshots();
  }

  /** Commits a change whose server timestamp was taken `delayMs` ago. */
  commitLateUpdate(index: number, changes: Partial<Message>, delayMs: number) {
    this.messages[index] = { ...this.messages[index]!, ...changes, updatedAt: this.time - delayMs };
    this.emitSnapshots();
  }

  /** The open listeners get no snapshot of the changes of `runWrites`. */
  writeWithoutSnapshots(runWrites: () => void) {
    this.isConnected = false;
    runWrites();
    this.isConnected = true;
  }

  failListeners(error: unknown) {
    for (const onError of [...this.listeners.values()]) onError(error);
  }

  private emitSnapshots() {
    for (const emitSnapshot of this.listeners.keys()) emitSnapshot();
  }

  private listPage({ parentId, direction, from, count }: PageRequest, until?: MessagePosition | null) {
    const sign = direction === 'older' ? -1 : 1;
    const matches = this.messages.filter(
      (message) =>
        message.parentId === parentId &&
        (from === null || sign * compareMessagePositions(message, { id: message.id, ...from }) > 0) &&
        (!until || sign * compareMessagePositions(message, until) <= 0),
    );
    return (sign < 0 ? matches.reverse() : matches).slice(0, count);
  }

  /** A count costs one read. */
  private serveCount(messages: Message[]) {
    this.serveMessages([]);
    this.readCount += 1;
    return messages.length;
  }

  private serveMessages(messages: Message[]) {
    if (!this.isReachable) throw new DomainError('offline');
    this.readCount += messages.length;
    return messages;
  }
}
