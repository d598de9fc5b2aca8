// ─── useSearchResults ────────────────────────────────────────────────────────
// The paged results of a search, filtered to exclude text that is edited, deleted, no longer readable or by a blocked
// person.

import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import type { Conversation } from '@domain/conversations/conversation';
import { isDecisionBlocked } from '@domain/decisions/decision';
import type { SearchCriteria, SearchResult } from '@domain/search/searchCallables';
import { useSession } from '@/context/ServicesContext';
import { useMemberDirectory } from '@/context/WorkspaceContext';
import { fetchSearchPage } from '@/services/search/fetchSearchPage';
import type { OfflineSearch } from '@/services/search/offlineSearch';
import { useIsOnline } from '../common/useIsOnline';
import { useReferencedConversations } from '../conversations/useConversation';

export interface SearchResultItem {
  result: SearchResult;
  /** Undefined for a task without a source that the user can read. */
  conversation: Conversation | undefined;
}

export interface SearchResultsState {
  /** Undefined until the first search has returned. During a later one, these are the previous results. */
  items: SearchResultItem[] | undefined;
  isOffline: boolean;
  isFetching: boolean;
  hasNextPage: boolean;
  error: Error | null;
  loadNextPage: () => void;
  retrySearch: () => void;
}

/** No request runs while `isActive` is false, and the search runs again when it turns true or `submitCount` changes. */
export function useSearchResults(
  criteria: SearchCriteria,
  offlineSearch: OfflineSearch,
  isActive: boolean,
  submitCount: number,
): SearchResultsState {
  const { workspaceId } = criteria;
  const { firebase, histories, queryClient } = useSession();
  const { blockedUserIds } = useMemberDirectory();
  const isOnline = useIsOnline();
  const searchQuery = useInfiniteQuery({
    queryKey: [workspaceId, 'search', criteria, isOnline, submitCount],
    queryFn: ({ pageParam }) => {
      histories.flushCaches();
      return fetchSearchPage(firebase, offlineSearch, criteria, pageParam);
    },
    initialPageParam: null as string | null,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    placeholderData: keepPreviousData,
    enabled: isActive,
    gcTime: 0,
    // It would compare each of an offline search's thousands of results with the previous search's.
    structuralSharing: false,
  });
  const { data, error, isFetching, hasNextPage } = searchQuery;
  const resultIds =
    data?.pages.flatMap(({ results }) => results.flatMap(({ conversationId }) => conversationId ?? [])) ?? [];
  const { conversations, isLoading } = useReferencedConversations(resultIds);
  const liveConversations = useReferencedConversations(isActive ? resultIds : [], true).conversations;
  const isResolving = isLoading && isOnline;

  const lastEditedAt = Math.max(0, ...liveConversations.map((conversation) => conversation.lastEditedAt ?? 0));
  useEffect(() => {
    void queryClient.invalidateQueries({ queryKey: [workspaceId, 'search'] });
  }, [lastEditedAt, queryClient, workspaceId]);

  const items = useMemo(() => {
    const conversationsById = new Map(conversations.map((conversation) => [conversation.id, conversation]));
    return data?.pages
      .flatMap(({ results }) => results)
      .flatMap((result) => {
        const conversation = conversationsById.get(result.conversationId ?? '');
        const isBlocked =
          result.sourceType === 'decision'
            ? isDecisionBlocked(result, blockedUserIds)
            : blockedUserIds.includes(result.authorId);
        const isListed = result.sourceType === 'task' || (conversation && !isBlocked);
        return isListed ? { result, conversation } : [];
      });
  }, [blockedUserIds, conversations, data]);

  return {
    items: isResolving && items?.length === 0 ? undefined : items,
    isOffline: data?.pages[0]?.isOffline === true,
    isFetching: isFetching || isResolving,
    hasNextPage,
    error,
    loadNextPage: () => void (hasNextPage && !isFetching && searchQuery.fetchNextPage()),
    retrySearch: () => void (searchQuery.isFetchNextPageError ? searchQuery.fetchNextPage() : searchQuery.refetch()),
  };
}
