// ─── messageTransport ────────────────────────────────────────────────────────
// What the timeline and the send queue need from the server.

import type { Message, OutgoingMessage } from '@domain/messages/message';
import type { Observer, Unsubscribe } from '../common/collections';

export type PageDirection = 'older' | 'newer';

export interface PageRequest {
  parentId: string | null;
  direction: PageDirection;
  /** The exclusive start. Null starts at the newest message for `older`. */
  from: { createdAt: number; id?: string } | null;
  count: number;
}

export interface ChangeSnapshot {
  messages: Message[];
  /** Whether the listener's limit was reached, so that earlier changes may be missing. */
  isFull: boolean;
}

export interface MessageReader {
  fetchMessage: (messageId: string) => Promise<Message | null>;
  /** Returns messages in the order of `direction`, nearest to `from` first. */
  fetchPage: (request: PageRequest) => Promise<Message[]>;
  /** Observes the `count` most recently written messages with `updatedAt > since`. */
  subscribeToChanges: (since: number, count: number, observer: Observer<ChangeSnapshot>) => Unsubscribe;
}

export interface MessageWriter {
  /** Settles when the server answers. It cannot be cancelled, and stays pending while disconnected. */
  writeMessage: (message: OutgoingMessage) => Promise<void>;
  fetchStoredMessage: (message: OutgoingMessage) => Promise<Message | null>;
  restartConnection: () => Promise<void>;
}
