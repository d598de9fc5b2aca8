// ─── memoryMessageServer ─────────────────────────────────────────────────────
// One conversation's messages in memory, behind the interfaces that the timeline reads from.

import { DomainError } from '@domain/common/errors';
import {
  buildMessage,
  compareMessagePositions,
  EMPTY_MESSAGE_CONTENT,
  type Message,
  type OutgoingMessage,
} from '@domain/messages/message';
import type { MessageReader } from '@/services/messages/messageTransport';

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
  isReachable = true;
  time = 1_000_000;

  private readonly listeners = new Set<() => void>();

  readonly reader: MessageReader = {
    fetchMessage: async (messageId) =>
      this.serveMessages(this.messages.filter(({ id }) => id === messageId))[0] ?? null,
    fetchPage: async ({ parentId, direction, from, count }) => {
      const sign = direction === 'older' ? -1 : 1;
      const isAfterStart = (message: Message) =>
        from === null || sign * compareMessagePositions(message, { id: message.id, ...from }) > 0;
      const matches = this.messages.filter((message) => message.parentId === parentId && isAfterStart(message));
      return this.serveMessages((sign < 0 ? matches.reverse() : matches).slice(0, count));
    },
    subscribeToChanges: (since, count, { onData }) => {
      const emitSnapshot = () => {
        if (!this.listeners.has(emitSnapshot) || !this.isReachable) return;
        const changed = this.messages
          .filter(({ updatedAt }) => updatedAt > since)
          .sort((left, right) => right.updatedAt - left.updatedAt);
        onData({ messages: changed.slice(0, count), isFull: changed.length >= count });
      };
      this.listeners.add(emitSnapshot);
      setTimeout(emitSnapshot);
      return () => this.listeners.delete(emitSnapshot);
    },
  };

  /** Message number N has the id and text `mN`. */
  addMessages(count: number, overrides: Partial<OutgoingMessage> = {}) {
    for (let index = 0; index < count; index += 1) {
      this.messages.push(
        buildMessage(createOutgoingMessage(`m${this.messages.length}`, overrides), (this.time += 5000)),
      );
    }
    this.listeners.forEach((emitSnapshot) => emitSnapshot());
  }

  updateMessage(index: number, changes: Partial<Message>) {
    this.messages[index] = { ...this.messages[index]!, ...changes, updatedAt: (this.time += 5000) };
    this.listeners.forEach((emitSnapshot) => emitSnapshot());
  }

  private serveMessages(messages: Message[]) {
    if (!this.isReachable) throw new DomainError('offline');
    this.readCount += messages.length;
    return messages;
  }
}
