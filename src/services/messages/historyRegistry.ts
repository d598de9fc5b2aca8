// ─── historyRegistry ─────────────────────────────────────────────────────────
// Holds the histories of recently opened conversations, and removes stale text from cached ones.

import { isEqual } from 'es-toolkit';
import { getConversationKey, type ConversationKey, type ConversationSummary } from '@domain/conversations/conversation';
import type { UserStorage } from '../common/userStorage';
import type { SessionPart } from '../session/sessionPart';
import {
  ConversationHistory,
  getHistoryCacheKey,
  removeExpiredMessages,
  type CachedConversation,
} from './conversationHistory';
import { getKnownServerTime } from './messageRange';
import type { MessageReader } from './messageTransport';

const MAX_IDLE_HISTORY_COUNT = 10;

/** Returns the time before which a conversation's messages have expired, or -Infinity. */
export type CutoffLookup = (conversationId: string) => number;

export class HistoryRegistry implements SessionPart {
  /** By cache key, least recently used first. */
  private readonly histories = new Map<string, ConversationHistory>();
  private readonly checkedEditTimes = new Map<string, number>();
  private readonly checkedExpiryTimes = new Map<string, number>();
  private readonly cutoffLookups = new Map<string, CutoffLookup>();
  private readonly privateKeys = new Set<string>();
  /** The workspace's prefix and its sorted listed cache keys, as of the last removal. */
  private reconciledKeys: string[] = [];

  constructor(
    private readonly createReader: (key: ConversationKey) => MessageReader,
    private readonly storage: UserStorage,
  ) {}

  getHistory(key: ConversationKey): ConversationHistory {
    const cacheKey = getHistoryCacheKey(key);
    const getCutoffTime = (): number => this.cutoffLookups.get(key.workspaceId)?.(key.conversationId) ?? -Infinity;
    const history =
      this.histories.get(cacheKey) ?? new ConversationHistory(key, this.createReader(key), this.storage, getCutoffTime);
    this.histories.delete(cacheKey);
    this.histories.set(cacheKey, history);
    const idleKeys = [...this.histories].filter(([, { isRetained }]) => !isRetained).map(([idleKey]) => idleKey);
    this.disposeHistories((candidate) => idleKeys.slice(0, -MAX_IDLE_HISTORY_COUNT).includes(candidate));
    return history;
  }

  /** Starts the throttled cache writes now, so that a reader of the cache sees the latest edits and deletions. */
  flushCaches(): void {
    for (const history of this.histories.values()) history.flushCache();
  }

  resumeRequests(): void {
    for (const history of this.histories.values()) history.retryFailedLoads();
  }

  /** Takes the conversations that the app lists, from the cache or the server. */
  recordPrivateConversations(summaries: ConversationSummary[]): void {
    for (const summary of summaries)
      if (!summary.isPublic) this.privateKeys.add(getHistoryCacheKey(getConversationKey(summary)));
  }

  /**
   * Takes the server's complete list of a workspace's joined conversations. Drops the cached messages of all
   * others, and synchronizes each cached conversation that has had an edit or deletion since its cursor.
   */
  async reconcileSummaries(workspaceId: string, summaries: ConversationSummary[]): Promise<void> {
    for (const summary of summaries) {
      this.reloadExpiredHistory(summary);
      const replica = this.histories.get(getHistoryCacheKey(getConversationKey(summary)))?.replica;
      if (replica && replica.cursor < getKnownServerTime(summary)) replica.scheduleListenerCheck();
    }
    await this.removeUnlistedHistories(workspaceId, summaries);
    await Promise.all(
      summaries.map((summary) => this.synchronizeEdits(getConversationKey(summary), summary.lastEditedAt)),
    );
  }

  /** Removes the expired messages from the device's cache and from closed conversations, and keeps them out of the cache. */
  expireMessages(workspaceId: string, getCutoffTime: CutoffLookup): Promise<void> {
    this.cutoffLookups.set(workspaceId, getCutoffTime);
    const keyPrefix = getHistoryCacheKey({ workspaceId, conversationId: '' });
    const getKeyCutoffTime = (cacheKey: string): number => getCutoffTime(cacheKey.slice(keyPrefix.length));
    this.disposeHistories(
      (cacheKey, { isRetained, replica }) =>
        cacheKey.startsWith(keyPrefix) && !isRetained && replica.hasUndeletedMessageBefore(getKeyCutoffTime(cacheKey)),
    );
    return this.storage.updateCache<CachedConversation>(keyPrefix, (cachedConversation, cacheKey) =>
      removeExpiredMessages(cachedConversation, getKeyCutoffTime(cacheKey)),
    );
  }

  clearWorkspace(workspaceId: string): void {
    this.disposeHistories((cacheKey) => cacheKey.startsWith(`${workspaceId}:`));
  }

  dispose(): void {
    this.disposeHistories(() => true);
  }

  /** Retention leaves no tombstone for the listener to deliver. */
  private reloadExpiredHistory(summary: ConversationSummary): void {
    const { expiredBeforeAt } = summary;
    const cacheKey = getHistoryCacheKey(getConversationKey(summary));
    if (expiredBeforeAt === undefined || this.checkedExpiryTimes.get(cacheKey) === expiredBeforeAt) return;
    this.checkedExpiryTimes.set(cacheKey, expiredBeforeAt);
    const replica = this.histories.get(cacheKey)?.replica;
    if (replica?.hasUndeletedMessageBefore(expiredBeforeAt)) replica.invalidateMessages();
  }

  private disposeHistories(shouldDispose: (cacheKey: string, history: ConversationHistory) => boolean): void {
    for (const [cacheKey, history] of this.histories) {
      if (!shouldDispose(cacheKey, history)) continue;
      history.dispose();
      this.histories.delete(cacheKey);
    }
  }

  private async removeUnlistedHistories(workspaceId: string, summaries: ConversationSummary[]): Promise<void> {
    const workspacePrefix = getHistoryCacheKey({ workspaceId, conversationId: '' });
    const listedKeys = new Set(summaries.map((summary) => getHistoryCacheKey(getConversationKey(summary))));
    const isUnlisted = (cacheKey: string): boolean => cacheKey.startsWith(workspacePrefix) && !listedKeys.has(cacheKey);
    // A public channel that is not joined can be on screen.
    this.disposeHistories((cacheKey) => isUnlisted(cacheKey) && this.privateKeys.has(cacheKey));
    // Summaries change with every message, and `clearCache` lists all keys of the device's storage.
    const currentKeys = [workspacePrefix, ...listedKeys].sort();
    if (isEqual(currentKeys, this.reconciledKeys)) return;
    await this.storage.clearCache(isUnlisted);
    this.reconciledKeys = currentKeys;
  }

  private async synchronizeEdits(key: ConversationKey, lastEditedAt: number | null): Promise<void> {
    const cacheKey = getHistoryCacheKey(key);
    if (lastEditedAt === null || this.checkedEditTimes.get(cacheKey) === lastEditedAt) return;
    this.checkedEditTimes.set(cacheKey, lastEditedAt);
    const cursor =
      this.histories.get(cacheKey)?.replica.cursor ??
      (await this.storage.readCache<CachedConversation>(cacheKey))?.cursor;
    if (!cursor || cursor >= lastEditedAt) return;

    const history = this.getHistory(key);
    const releaseListener = history.retainListener();
    const unsubscribe = history.replica.subscribe(() => {
      if (!history.replica.error && !history.replica.isSynchronized) return;
      unsubscribe();
      releaseListener();
    });
  }
}
