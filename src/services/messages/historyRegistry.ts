// ─── historyRegistry ─────────────────────────────────────────────────────────
// Holds the histories of recently opened conversations, and removes stale text from cached ones.

import { isEqual } from 'es-toolkit';
import { getConversationKey, type ConversationKey, type ConversationSummary } from '@domain/conversations/conversation';
import type { UserStorage } from '../common/userStorage';
import type { SessionPart } from '../session/sessionPart';
import { ConversationHistory, getHistoryCacheKey, type CachedConversation } from './conversationHistory';
import type { MessageReader } from './messageTransport';

const MAX_IDLE_HISTORY_COUNT = 10;

export class HistoryRegistry implements SessionPart {
  /** By cache key, least recently used first. */
  private readonly histories = new Map<string, ConversationHistory>();
  private readonly checkedEditTimes = new Map<string, number>();
  /** The workspace's prefix and its sorted readable cache keys, as of the last removal. */
  private reconciledKeys: string[] = [];

  constructor(
    private readonly createReader: (key: ConversationKey) => MessageReader,
    private readonly storage: UserStorage,
  ) {}

  getHistory(key: ConversationKey): ConversationHistory {
    const cacheKey = getHistoryCacheKey(key);
    const history = this.histories.get(cacheKey) ?? new ConversationHistory(key, this.createReader(key), this.storage);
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

  /**
   * Takes the server's complete list of a workspace's readable conversations. Drops the messages of all
   * others, and synchronizes each cached conversation that has had an edit or deletion since its cursor.
   */
  async reconcileSummaries(workspaceId: string, summaries: ConversationSummary[]): Promise<void> {
    await this.removeUnreadableHistories(workspaceId, summaries);
    await Promise.all(
      summaries.map((summary) => this.synchronizeEdits(getConversationKey(summary), summary.lastEditedAt)),
    );
  }

  clearWorkspace(workspaceId: string): void {
    this.disposeHistories((cacheKey) => cacheKey.startsWith(`${workspaceId}:`));
  }

  dispose(): void {
    this.disposeHistories(() => true);
  }

  private disposeHistories(shouldDispose: (cacheKey: string) => boolean): void {
    for (const [cacheKey, history] of this.histories) {
      if (!shouldDispose(cacheKey)) continue;
      history.dispose();
      this.histories.delete(cacheKey);
    }
  }

  private async removeUnreadableHistories(workspaceId: string, summaries: ConversationSummary[]): Promise<void> {
    const workspacePrefix = getHistoryCacheKey({ workspaceId, conversationId: '' });
    const readableKeys = new Set(summaries.map((summary) => getHistoryCacheKey(getConversationKey(summary))));
    const isUnreadable = (cacheKey: string): boolean =>
      cacheKey.startsWith(workspacePrefix) && !readableKeys.has(cacheKey);
    this.disposeHistories(isUnreadable);
    // Summaries change with every message, and `clearCache` lists all keys of the device's storage.
    const currentKeys = [workspacePrefix, ...readableKeys].sort();
    if (isEqual(currentKeys, this.reconciledKeys)) return;
    await this.storage.clearCache(isUnreadable);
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
