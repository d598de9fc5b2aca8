// ─── useLiveConversationList ─────────────────────────────────────────────────
// Joins summaries, memberships, read positions and unread counts into the workspace's conversation list.

import { replaceEqualDeep } from '@tanstack/react-query';
import { unionBy } from 'es-toolkit';
import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { canPostTopLevel, getPostingError } from '@domain/access/conversationAccess';
import { isAttendedCallCard } from '@domain/calls/callSummaries';
import { compareByRecency, getConversationKey, MAX_UNREAD_COUNT } from '@domain/conversations/conversation';
import { getMessagePolicy } from '@domain/messages/messageKinds';
import type { Role } from '@domain/workspaces/workspace';
import { useServices, useSession } from '@/context/ServicesContext';
import type { ConversationList, ConversationListItem } from '@/context/WorkspaceContext';
import {
  createConversationMembershipsSource,
  createJoinedPublicSummariesSource,
  createPrivateSummariesSource,
} from '@/services/conversations/conversationSources';
import { createFavoritesSource } from '@/services/conversations/favorites';
import {
  countAttendedCallCards,
  countUnreadMessages,
  createReadStatesSource,
} from '@/services/conversations/readStates';
import { UnreadCounter, type UnreadCandidate } from '@/services/conversations/unreadCounter';
import { useIsOnline } from '../common/useIsOnline';
import { useLiveQuery } from '../common/useLiveQuery';

type PositionedSummary = UnreadCandidate & { isJoined: boolean };

function hasNewerMessages({ isJoined, lastMessageAt, readPosition }: PositionedSummary): boolean {
  return isJoined && (lastMessageAt ?? 0) > readPosition;
}

function useUnreadCounts(
  summaries: PositionedSummary[] | undefined,
  ignoredAuthorIds: string[],
): Record<string, number> {
  const { firebase, userId } = useSession();
  const isOnline = useIsOnline();
  const counter = useMemo(
    () =>
      new UnreadCounter(async (candidate) => {
        const key = { ...getConversationKey(candidate), parentId: null };
        const [messageCount, attendedCallCount] = await Promise.all([
          countUnreadMessages(firebase, key, ignoredAuthorIds, candidate.readPosition, candidate.lastImportedAt),
          countAttendedCallCards(firebase, candidate, userId, ignoredAuthorIds),
        ]);
        return messageCount === MAX_UNREAD_COUNT ? messageCount : Math.max(messageCount - attendedCallCount, 0);
      }),
    [firebase, ignoredAuthorIds, userId],
  );
  // `isOnline` is a dependency so that counts that failed offline are requested again.
  useEffect(() => counter.setCandidates(summaries?.filter(hasNewerMessages) ?? []), [counter, summaries, isOnline]);
  useEffect(() => () => counter.setCandidates([]), [counter]);
  return useStore(counter.store);
}

/** Returns a function that replaces each item by the equal one of its previous result. */
function createItemMemoizer(): (items: ConversationListItem[]) => ConversationListItem[] {
  let previousItems = new Map<string, ConversationListItem>();
  return (items) => {
    const sharedItems = items.map((item) => replaceEqualDeep(previousItems.get(item.id), item));
    previousItems = new Map(sharedItems.map((item) => [item.id, item]));
    return sharedItems;
  };
}

export function useLiveConversationList(
  workspaceId: string,
  role: Role | undefined,
  blockedUserIds: readonly string[],
): ConversationList | undefined {
  const { crashReporter } = useServices();
  const { userId, histories } = useSession();
  const favorites = useLiveQuery(createFavoritesSource(workspaceId, userId)).data;
  const publicResult = useLiveQuery(createJoinedPublicSummariesSource(workspaceId, userId));
  const privateResult = useLiveQuery(createPrivateSummariesSource(workspaceId, userId));
  const memberships = useLiveQuery(createConversationMembershipsSource(workspaceId, userId)).data;
  const readStates = useLiveQuery(createReadStatesSource(workspaceId, userId)).data;
  const isSynchronized = publicResult.isSynchronized === true && privateResult.isSynchronized === true;

  const summaries = useMemo(
    // A channel that becomes private can be in both results for a moment.
    () => publicResult.data && privateResult.data && unionBy(privateResult.data, publicResult.data, ({ id }) => id),
    [publicResult.data, privateResult.data],
  );
  useEffect(() => {
    if (!summaries) return;
    histories.recordPrivateConversations(summaries);
    if (isSynchronized) histories.reconcileSummaries(workspaceId, summaries).catch(crashReporter.reportError);
  }, [crashReporter, histories, isSynchronized, summaries, workspaceId]);

  const positionedSummaries = useMemo(() => {
    if (!summaries || !memberships || !readStates || !role) return undefined;
    // The session opens only the workspaces in which the user is active.
    const member = { userId, role, status: 'active' } as const;
    const favoriteIds = new Set(favorites?.map(({ id }) => id));
    const joinTimes = new Map(memberships.map(({ id, joinedAt }) => [id, joinedAt]));
    const readPositions = new Map(readStates.map(({ id, readPosition }) => [id, readPosition]));
    return summaries
      .map((summary) => ({
        ...summary,
        isJoined: joinTimes.has(summary.id),
        // The summary of a public channel lists no members.
        postingError: getPostingError(
          member,
          { ...summary, memberIds: joinTimes.has(summary.id) ? [userId] : [] },
          false,
        ),
        isReplyOnly: !canPostTopLevel(member, summary),
        isFavorite: favoriteIds.has(summary.id),
        readPosition: readPositions.get(summary.id) ?? joinTimes.get(summary.id) ?? 0,
      }))
      .sort(compareByRecency);
  }, [favorites, memberships, readStates, role, summaries, userId]);
  const ignoredAuthorIds = useMemo(() => [userId, ...blockedUserIds], [blockedUserIds, userId]);
  const unreadCounts = useUnreadCounts(positionedSummaries, ignoredAuthorIds);
  const [memoizeItems] = useState(createItemMemoizer);

  return useMemo(() => {
    const conversations = positionedSummaries?.map((summary) => {
      if (!hasNewerMessages(summary)) return { ...summary, hasUnread: false, unreadCount: 0 };
      const unreadCount = unreadCounts[summary.id] ?? null;
      const { lastMessage } = summary;
      const isLastMessageIgnored =
        lastMessage !== null &&
        (ignoredAuthorIds.includes(lastMessage.authorId) ||
          !getMessagePolicy(lastMessage).canBeUnread ||
          isAttendedCallCard(lastMessage, userId));
      return { ...summary, unreadCount, hasUnread: !isLastMessageIgnored || Boolean(unreadCount) };
    });
    return conversations && { conversations: memoizeItems(conversations), isSynchronized };
  }, [ignoredAuthorIds, isSynchronized, memoizeItems, positionedSummaries, unreadCounts, userId]);
}
