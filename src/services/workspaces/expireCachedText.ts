// ─── expireCachedText ───────────────────────────────────────────────────────
// Applies a workspace's retention to everything that this device has cached. It needs no connection.

import { DAY_MS } from '@domain/common/durations';
import type { ConversationSummary } from '@domain/conversations/conversation';
import type { UserNotification } from '@domain/notifications/notification';
import type { Thread } from '@domain/threads/thread';
import { clearDownloadedMedia } from '../auth/clearMediaCache';
import type { CutoffLookup } from '../messages/historyRegistry';
import type { UserSession } from '../session/userSession';

export async function expireCachedText(
  { histories, liveQueries: { results }, storage }: Pick<UserSession, 'histories' | 'liveQueries' | 'storage'>,
  workspaceId: string,
  getCutoffTime: CutoffLookup,
): Promise<void> {
  const updateLists = async <Item>(sourceName: string, transformItems: (items: Item[]) => Item[]): Promise<void> => {
    await storage.updateCache(`${workspaceId}:${sourceName}`, transformItems);
    for (const key of results.listKeys(workspaceId, sourceName)) {
      const result = results.getResult<Item[]>(key);
      // An open listener has the server's state.
      if (result.data && !result.isSynchronized)
        results.setResult(key, { ...result, data: transformItems(result.data) });
    }
  };
  const removeExpiredPreviews = (summaries: ConversationSummary[]): ConversationSummary[] =>
    summaries.map((summary) =>
      (summary.lastMessageAt ?? Infinity) < getCutoffTime(summary.id) ? { ...summary, lastMessage: null } : summary,
    );
  const removeExpiredNotifications = (notifications: UserNotification[]): UserNotification[] =>
    notifications.filter(
      (item) => !('messageCreatedAt' in item) || item.messageCreatedAt >= getCutoffTime(item.conversationId),
    );
  // A thread does not store when its parent was written.
  const removeExpiringThreads = (threads: Thread[]): Thread[] =>
    threads.filter(({ conversationId }) => getCutoffTime(conversationId) === -Infinity);

  await Promise.all([
    histories.expireMessages(workspaceId, getCutoffTime),
    updateLists('publicSummaries', removeExpiredPreviews),
    updateLists('privateSummaries', removeExpiredPreviews),
    updateLists('notifications', removeExpiredNotifications),
    updateLists('unreadNotifications', removeExpiredNotifications),
    updateLists('followedThreads', removeExpiringThreads),
  ]);
}

/** A phone's media cache can only be cleared whole, so that happens at most once a day. */
export async function expireCachedMedia({ storage }: Pick<UserSession, 'storage'>, workspaceId: string): Promise<void> {
  const cacheKey = `${workspaceId}:mediaClearTime`;
  if (Date.now() - ((await storage.readCache<number>(cacheKey)) ?? 0) < DAY_MS) return;
  await clearDownloadedMedia();
  await storage.writeCache(cacheKey, Date.now());
}
