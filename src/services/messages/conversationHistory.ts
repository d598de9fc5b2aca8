// ─── conversationHistory ─────────────────────────────────────────────────────
// One conversation's replica and timelines, restored from and saved to the device's cache.

import { throttle } from 'es-toolkit';
import type { ConversationKey } from '@domain/conversations/conversation';
import type { Message, MessagePosition } from '@domain/messages/message';
import type { Unsubscribe } from '../common/collections';
import type { UserStorage } from '../common/userStorage';
import { getMessagePosition, isInRange } from './messageRange';
import { MessageReplica } from './messageReplica';
import { MessageTimeline } from './messageTimeline';
import type { MessageReader } from './messageTransport';

const MAX_CACHED_MESSAGE_COUNT = 100;
const MAX_CACHED_TIMELINE_COUNT = 6;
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
}

export function getHistoryCacheKey({ workspaceId, conversationId }: ConversationKey): string {
  return `${workspaceId}:messages:${conversationId}`;
}

export class ConversationHistory {
  readonly replica: MessageReplica;
  /** Resolves once the cached messages are in the replica. */
  readonly restoration: Promise<void>;

  private readonly timelines = new Map<string | null, MessageTimeline>();
  /** For each timeline, the bound from which the replica holds every message up to the newest. */
  private readonly tailBounds = new Map<string | null, MessagePosition | null>();
  private readonly scheduleSave = throttle(() => this.saveToCache(), CACHE_WRITE_INTERVAL_MS, { edges: ['trailing'] });
  private referenceCount = 0;
  private isDisposed = false;

  constructor(
    private readonly key: ConversationKey,
    reader: MessageReader,
    private readonly storage: UserStorage,
  ) {
    this.replica = new MessageReplica(reader, (message) => this.isInTail(message));
    this.restoration = this.restoreFromCache();
    this.replica.subscribe(({ type }) => {
      if (type === 'invalidated') this.tailBounds.clear();
      if (type !== 'failed') this.handleChange();
    });
  }

  get isRetained(): boolean {
    return this.referenceCount > 0;
  }

  getTimeline(parentId: string | null): MessageTimeline {
    const existing = this.timelines.get(parentId);
    if (existing) return existing;
    const timeline = new MessageTimeline(this.replica, parentId);
    this.timelines.set(parentId, timeline);
    timeline.store.subscribe(({ messages }) => {
      if (timeline.range?.newer === null && messages) {
        const oldestCached = messages.at(-MAX_CACHED_MESSAGE_COUNT);
        this.tailBounds.set(parentId, oldestCached ? getMessagePosition(oldestCached) : timeline.range.older);
      }
      this.handleChange();
    });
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

  retryFailedLoads(): void {
    if (!this.isRetained) return;
    this.startListenerIfLoaded();
    for (const timeline of this.timelines.values()) void timeline.retryLoad();
  }

  dispose(): void {
    this.isDisposed = true;
    this.scheduleSave.cancel();
    this.replica.stopListener();
  }

  private isInTail(message: Message): boolean {
    const older = this.tailBounds.get(message.parentId);
    return older !== undefined && isInRange(message, { older, newer: null });
  }

  private handleChange(): void {
    if (this.isDisposed) return;
    this.startListenerIfLoaded();
    this.scheduleSave();
  }

  /** The listener needs a cursor, which the cache or the first fetch supplies. An empty timeline needs none. */
  private startListenerIfLoaded(): void {
    if (this.isRetained && !this.isDisposed && (this.replica.cursor > 0 || this.tailBounds.size > 0))
      this.replica.startListener();
  }

  private async restoreFromCache(): Promise<void> {
    const cached = await this.storage.readCache<CachedConversation>(getHistoryCacheKey(this.key));
    if (!cached) return;
    this.replica.restoreMessages(
      cached.timelines.flatMap(({ messages }) => messages),
      cached.cursor,
    );
    for (const { parentId, older } of cached.timelines) this.getTimeline(parentId).restoreRange({ older, newer: null });
  }

  private saveToCache(): void {
    const timelines = [...this.tailBounds]
      .filter(([parentId], index, all) => parentId === null || index >= all.length - MAX_CACHED_TIMELINE_COUNT)
      .map(([parentId, older]) => ({
        parentId,
        older,
        messages: this.replica.listMessages(parentId).filter((message) => this.isInTail(message)),
      }));
    const cached: CachedConversation | undefined =
      timelines.length > 0 ? { cursor: this.replica.cursor, timelines } : undefined;
    void this.storage.writeCache(getHistoryCacheKey(this.key), cached);
  }
}
