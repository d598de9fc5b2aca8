// ─── keywordAudience ────────────────────────────────────────────────────────
// The members whose keywords a message contains. An instance keeps each workspace's keywords and queries only the
// changes, so a message costs one read regardless of how many members have keywords.

import type { Firestore } from 'firebase-admin/firestore';
import QuickLRU from 'quick-lru';
import { SECOND_MS } from '@domain/common/durations';
import type { Conversation } from '@domain/conversations/conversation';
import { convertToPlainText } from '@domain/messages/convertToPlainText';
import { createKeywordMatcher, parseKeywords } from '@domain/notifications/keywords';
import { getNotificationPreferencesPath } from '@domain/notifications/preferences';
import { getCollection } from '../common/collections';

/** A server timestamp is taken before its commit, which can wait 20 seconds for a lock. */
const CURSOR_OVERLAP_MS = 30 * SECOND_MS;

const cachesByWorkspaceId = new QuickLRU<string, { readTime: number; patternsByUserId: Map<string, string[]> }>({
  maxSize: 200,
});

async function loadPatterns(firestore: Firestore, workspaceId: string): Promise<Map<string, string[]>> {
  const cache = cachesByWorkspaceId.get(workspaceId) ?? { readTime: 0, patternsByUserId: new Map<string, string[]>() };
  const { docs, readTime } = await getCollection(firestore, getNotificationPreferencesPath(workspaceId))
    .where('keywordsUpdatedAt', '>', new Date(cache.readTime - CURSOR_OVERLAP_MS))
    .select('keywords')
    .get();
  if (readTime.toMillis() < cache.readTime) return cache.patternsByUserId;
  for (const document of docs)
    cache.patternsByUserId.set(document.id, parseKeywords(String(document.get('keywords') ?? '')));
  cache.readTime = readTime.toMillis();
  cachesByWorkspaceId.set(workspaceId, cache);
  return cache.patternsByUserId;
}

/** Only members who have joined `conversation`. */
export async function listKeywordAudienceIds(
  firestore: Firestore,
  { workspaceId, memberIds }: Conversation,
  text: string,
): Promise<string[]> {
  const patternsByUserId = await loadPatterns(firestore, workspaceId);
  if (patternsByUserId.size === 0) return [];
  const hasMatch = createKeywordMatcher(convertToPlainText(text));
  return memberIds.filter((userId) => hasMatch(patternsByUserId.get(userId) ?? []));
}
