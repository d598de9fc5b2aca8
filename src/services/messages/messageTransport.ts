// ─── messageTransport ────────────────────────────────────────────────────────
// The timeline's interface to the server.

import type { Message, MessagePosition } from '@domain/messages/message';
import type { Observer, Unsubscribe } from '../common/collections';

export type PageDirection = 'older' | 'newer';

export interface PageRequest {
  parentId: string | null;
  direction: PageDirection;
  /** The exclusive start. Null starts at the newest message for `older`. */
  from: { createdAt: number; id?: string } | null;
  count: number;
}

export interface QueryResult {
  messages: Message[];
  /** Whether the query's limit was reached. This device's unacknowledged writes count, but are not in `messages`. */
  isFull: boolean;
}

export interface ChangeSnapshot extends QueryResult {
  /** Whether an unacknowledged write of this device hides the server's version of a message. */
  hasPendingWrites: boolean;
}

/** Counts come directly from the server, whereas the SDK assembles every other result from its cache. */
export interface MessageReader {
  fetchMessage: (messageId: string) => Promise<Message | null>;
  /** Returns messages in the order of `direction`, nearest to `from` first. */
  fetchPage: (request: PageRequest) => Promise<QueryResult>;
  /** Counts the messages of a page, up to and including `until`. */
  countPage: (request: PageRequest, until?: MessagePosition | null) => Promise<number>;
  /** Counts the messages with `since < updatedAt <= until`. */
  countChanges: (since: number, until?: number) => Promise<number>;
  /** Observes the `count` most recently written messages with `updatedAt > since`. */
  subscribeToChanges: (since: number, count: number, observer: Observer<ChangeSnapshot>) => Unsubscribe;
}
