// ─── useSearchSections ───────────────────────────────────────────────────────
// Groups the results of a search by type, and adds the people and channels that have the query in their name.

import { groupBy, isEqual, unionBy } from 'es-toolkit';
import { useMemo } from 'react';
import { createQueryMatcher, getRequiredText } from '@domain/search/matchesQuery';
import { EMPTY_SEARCH_FILTERS, PREVIEW_RESULT_COUNT, type SearchFilters } from '@domain/search/searchCallables';
import { getResultType } from '@domain/search/searchResult';
import { buildTokenText } from '@domain/search/tokens';
import type { SearchScope } from '@domain/search/typedFilters';
import type { Member } from '@domain/workspaces/workspace';
import { useConversationList, useWorkspace, type ConversationListItem } from '@/context/WorkspaceContext';
import type { OfflineSearch } from '@/services/search/offlineSearch';
import { useChannelSearch } from '../conversations/useChannelSearch';
import { useMemberSearch } from '../people/useMemberSearch';
import { useSearchResults, type SearchResultItem, type SearchResultsState } from './useSearchResults';

const SECTION_ORDER = ['decision', 'task', 'meeting', 'person', 'channel', 'message'] as const;

export type SearchRow =
  | { kind: 'header'; key: string; scope: SearchScope; hasMore: boolean }
  | ({ kind: 'result'; key: string } & SearchResultItem)
  | { kind: 'person'; key: string; member: Member }
  | { kind: 'channel'; key: string; channel: ConversationListItem };

export interface SearchOptions {
  query: string;
  scope: SearchScope;
  /** Must keep its identity while it is unchanged. */
  filters: SearchFilters;
  submitCount: number;
  offlineSearch: OfflineSearch;
  isActive: boolean;
}

export type SearchSections = Omit<SearchResultsState, 'items'> & { rows: SearchRow[] | undefined };

function buildResultRow({ result, conversation }: SearchResultItem): SearchRow & SearchResultItem {
  const sourceKey = 'recordId' in result ? result.recordId : `${result.messageId}/${result.partIndex}`;
  return { kind: 'result', key: [result.conversationId, result.sourceType, sourceKey].join('/'), result, conversation };
}

export function useSearchSections(options: SearchOptions): SearchSections {
  const { query, scope, filters, submitCount, offlineSearch, isActive } = options;
  const workspaceId = useWorkspace().id;
  const isNameScope = scope === 'person' || scope === 'channel';
  const criteria = useMemo(() => {
    const resultType = scope === 'all' || isNameScope ? null : scope === 'file' ? 'message' : scope;
    return { ...filters, workspaceId, query, resultType, hasFile: filters.hasFile || scope === 'file' } as const;
  }, [filters, isNameScope, query, scope, workspaceId]);
  const { items, ...search } = useSearchResults(criteria, offlineSearch, isActive && !isNameScope, submitCount);
  // An offline search can have thousands of results.
  const resultRows = useMemo(
    () => groupBy(items?.map(buildResultRow) ?? [], ({ result }) => getResultType(result)),
    [items],
  );

  const hasNamePreviews = scope === 'all' && isEqual(filters, EMPTY_SEARCH_FILTERS);
  const getNameFilter = (nameScope: SearchScope): string | null =>
    scope === nameScope || hasNamePreviews ? getRequiredText(query) : null;
  const memberSearch = useMemberSearch(getNameFilter('person'), { ...(hasNamePreviews && { maxPageCount: 1 }) });
  const channels = useChannelSearch(getNameFilter('channel'));
  const getMatchKind = useMemo(() => createQueryMatcher(query), [query]);
  const isMatch = (name: string | null): boolean => name !== null && getMatchKind(buildTokenText(name)) !== null;
  // The name index has only the starts of words, so the joined channels also get the query's wider matching.
  const { conversations } = useConversationList();
  const nameRows = {
    person: memberSearch.pagedMembers
      .filter(({ displayName, email }) => isMatch(`${displayName} ${email}`))
      .map((member): SearchRow => ({ kind: 'person', key: `@${member.id}`, member })),
    channel: unionBy(channels.channels, getNameFilter('channel') ? conversations : [], ({ id }) => id)
      .filter(({ name }) => isMatch(name))
      .map((channel): SearchRow => ({ kind: 'channel', key: `#${channel.id}`, channel })),
  };
  if (isNameScope) {
    const { isSearching, error, loadMore, retrySearch } = scope === 'person' ? memberSearch : channels;
    const state = { isOffline: false, isFetching: isSearching, hasNextPage: false, loadNextPage: loadMore };
    return { ...state, rows: nameRows[scope], error, retrySearch };
  }

  const rowsByType = {
    ...resultRows,
    ...nameRows,
  };
  const buildSection = (type: (typeof SECTION_ORDER)[number]): SearchRow[] => {
    const rows: SearchRow[] = rowsByType[type] ?? [];
    if (rows.length === 0) return [];
    const isPreview = scope === 'all' && type !== 'message';
    const hasMore = isPreview && rows.length >= PREVIEW_RESULT_COUNT;
    const header: SearchRow = { kind: 'header', key: type, scope: scope === 'file' ? scope : type, hasMore };
    return [header, ...(isPreview ? rows.slice(0, PREVIEW_RESULT_COUNT) : rows)];
  };
  // The previous results stay while a search runs, but not those of another type.
  const types = SECTION_ORDER.filter((type) => (criteria.resultType ?? type) === type);
  return { ...search, rows: items && types.flatMap(buildSection) };
}
