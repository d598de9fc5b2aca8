// ─── conversationHistory ─────────────────────────────────────────────────────
// One conversation's replica and timelines, restored from and saved to the device's cache.

import { compact, difference, throttle, uniq } from 'es-toolkit';
import type { ConversationKey } from '@domain/conversations/conversation';
import type { Message, MessagePosition } from '@domain/messages/message';
import type { Unsubscribe } from '../common/collections';
import type { UserStorage } from '../common/userStorage';
import { getMessagePosition, isInRange, type MessageRange } from './messageRange';
import { MessageReplica } from './messageReplica';
import { MessageTimeline } from './messageTimeline';
import type { MessageReader } from './messageTransport';

const MAX_CACHED_MESSAGE_COUNT = 100;
const MAX_THREAD_TIMELINE_COUNT = 6;
const CACHE_WRITE_INTERVAL_MS = 300;

/** The newest messages of one timeline, from the bound `older` on. */
interface CachedTimeline {
  parentId: string | null;
  older: MessagePosition | null;
  messages: Message[];
}

export interface CachedConversation {
  cursor: number;
  timelines: CachedTimeline[];
  /** The quoted originals and thread parents of `timelines` that are in none of them. */
  referencedMessages?: Message[];
}

export function getHistoryCacheKey({ workspaceId, conversationId }: ConversationKey): string {
  return `${workspaceId}:messages:${conversationId}`;
}

function listQuotedIds(messages: Message[]): string[] {
  return compact(messages.map(({ quotedId }) => quotedId));
}

/**
 * A timeline that loses messages starts at the first that remains, so that it loads the messages that the server still
 * has.
 */
export function removeExpiredMessages(
  cachedConversation: CachedConversation | undefined,
  cutoffTime: number,
): CachedConversation | undefined {
  if (!cachedConversation) return undefined;
  const timelines = cachedConversation.timelines.flatMap((timeline) => {
    const messages = timeline.messages.filter(({ createdAt }) => createdAt >= cutoffTime);
    if (messages.length === timeline.messages.length) return timeline;
    return messages[0] ? { ...timeline, older: getMessagePosition(messages[0]), messages } : [];
  });
  const referencedMessages = cachedConversation.referencedMessages?.filter(
    ({ createdAt, deletedAt }) => createdAt >= cutoffTime || deletedAt !== null,
  );
  return timelines.length > 0
    ? { ...cachedConversation, timelines, ...(referencedMessages && { referencedMessages }) }
    : undefined;
}

export class ConversationHistory {
  readonly replica: MessageReplica;
  /** Resolves once the cached messages are in the replica. */
  readonly restoration: Promise<void>;

  /** Least recently used first. */
  private readonly timelines = new Map<string | null, MessageTimeline>();
  /** For each timeline, the bound from which the replica holds every message up to the newest. */
  private readonly tailBounds = new Map<string | null, MessagePosition | null>();
  /** One entry for each `retainMessage` call that has not been released. */
  private readonly retainedMessages = new Set<{ messageId: string }>();
  private readonly scheduleSave = throttle(() => this.saveAndPrune(), CACHE_WRITE_INTERVAL_MS, { edges: ['trailing'] });
  private referenceCount = 0;
  private isDisposed = false;

  constructor(
    private readonly key: ConversationKey,
    reader: MessageReader,
    private readonly storage: UserStorage,
    /** Messages from before the result are kept out of the device's cache. */
    private readonly getCutoffTime: () => number = () => -Infinity,
  ) {
    this.replica = new MessageReplica(reader);
    this.restoration = this.restoreFromCache();
    this.replica.subscribe((event) => {
      if (event === 'invalidated') this.tailBounds.clear();
      this.handleChange();
    });
  }

  get isRetained(): boolean {
    return this.referenceCount > 0;
  }

  getTimeline(parentId: string | null): MessageTimeline {
    const timeline = this.timelines.get(parentId) ?? this.createTimeline(parentId);
    this.timelines.delete(parentId);
    this.timelines.set(parentId, timeline);
    for (const evictedId of compact([...this.timelines.keys()]).slice(0, -MAX_THREAD_TIMELINE_COUNT)) {
      this.timelines.get(evictedId)?.dispose();
      this.timelines.delete(evictedId);
      this.tailBounds.delete(evictedId);
    }
    return timeline;
  }

  /** Keeps the messages current until the returned function is called. */
  retainListener(): Unsubscribe {
    this.referenceCount += 1;
    this.startListenerIfLoaded();
    return () => {
      this.referenceCount -= 1;
      if (this.isRetained) return;
      this.replica.stopListener();
      this.scheduleSave.flush();
    };
  }

  /** As `retainListener`, and keeps the message in the replica regardless of the timelines' windows. */
  retainMessage(messageId: string): Unsubscribe {
    const entry = { messageId };
    const releaseListener = this.retainListener();
    this.retainedMessages.add(entry);
    return () => {
      releaseListener();
      this.retainedMessages.delete(entry);
    };
  }

  retryFailedLoads(): void {
    if (!this.isRetained) return;
    this.startListenerIfLoaded();
    this.replica.scheduleListenerCheck();
    for (const timeline of this.timelines.values()) void timeline.retryLoad().then(() => timeline.verifyWindow());
  }

  flushCache(): void {
    this.scheduleSave.flush();
  }

  dispose(): void {
    this.isDisposed = true;
    this.scheduleSave.cancel();
    this.replica.stopListener();
  }

  private createTimeline(parentId: string | null): MessageTimeline {
    const timeline = new MessageTimeline(this.replica, parentId, () => this.getTailRange(parentId));
    timeline.store.subscribe(({ messages }) => {
      if (timeline.range?.newer === null && messages) {
        const oldestCached = messages.at(-MAX_CACHED_MESSAGE_COUNT);
        this.tailBounds.set(parentId, oldestCached ? getMessagePosition(oldestCached) : timeline.range.older);
      }
      this.handleChange();
    });
    return timeline;
  }

  private getTailRange(parentId: string | null): MessageRange | null {
    const older = this.tailBounds.get(parentId);
    return older === undefined ? null : { older, newer: null };
  }

  private isInTail(message: Message): boolean {
    const range = this.getTailRange(message.parentId);
    return range !== null && isInRange(message, range);
  }

  private handleChange(): void {
    if (this.isDisposed) return;
    // A failed listener restarts after its own delay.
    if (!this.replica.error) this.startListenerIfLoaded();
    this.scheduleSave();
  }

  /** The listener needs a cursor, which the cache or the first fetch supplies. An empty timeline needs none. */
  private startListenerIfLoaded(): void {
    if (this.isRetained && !this.isDisposed && (this.replica.cursor > 0 || this.tailBounds.size > 0))
      this.replica.startListener();
  }

  private async restoreFromCache(): Promise<void> {
    const storedConversation = await this.storage.readCache<CachedConversation>(getHistoryCacheKey(this.key));
    const cachedConversation = removeExpiredMessages(storedConversation, this.getCutoffTime());
    if (!cachedConversation) return;
    this.replica.restoreMessages(
      [
        ...cachedConversation.timelines.flatMap(({ messages }) => messages),
        ...(cachedConversation.referencedMessages ?? []),
      ],
      cachedConversation.cursor,
    );
    for (const { parentId, older, messages } of cachedConversation.timelines)
      this.getTimeline(parentId).restoreTail(older, messages);
  }

  private saveAndPrune(): void {
    const timelines = [...this.tailBounds].map(([parentId, older]) => ({
      parentId,
      older,
      messages: this.timelines.get(parentId)?.listWindow({ older, newer: null }) ?? [],
    }));
    const referencedIds = uniq(
      compact(timelines.flatMap(({ parentId, messages }) => [parentId, ...listQuotedIds(messages)])),
    );
    const referencedMessages = difference(
      compact(referencedIds.map((id) => this.replica.getMessage(id))),
      timelines.flatMap(({ messages }) => messages),
    );
    const cachedConversation: CachedConversation | undefined =
      timelines.length > 0 ? { cursor: this.replica.resumeCursor, timelines, referencedMessages } : undefined;
    void this.storage.writeCache(
      getHistoryCacheKey(this.key),
      removeExpiredMessages(cachedConversation, this.getCutoffTime()),
    );
    this.pruneReplica(referencedIds);
  }

  /**
   * Drops the messages that are neither displayed nor cached: pages that a window has left, and the listener's changes
   * outside all windows.
   */
  private pruneReplica(referencedIds: string[]): void {
    const timelines = [...this.timelines.values()];
    // The pages of a load in progress are in no range yet.
    if (timelines.some(({ isLoading }) => isLoading)) return;
    const neededIds = new Set([
      ...referencedIds,
      ...[...this.retainedMessages].map(({ messageId }) => messageId),
      ...timelines.flatMap(({ store }) => listQuotedIds(store.getState().messages ?? [])),
    ]);
    this.replica.pruneMessages((message) => {
      const range = this.timelines.get(message.parentId)?.range ?? null;
      return neededIds.has(message.id) || this.isInTail(message) || (range !== null && isInRange(message, range));
    });
  }
}
