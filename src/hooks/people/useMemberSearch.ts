// ─── useMemberSearch ─────────────────────────────────────────────────────────
// Finds people by name or email: at once among the cached members, and then on the server.

import { useQuery } from '@tanstack/react-query';
import { sortBy } from 'es-toolkit';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { matchesNameFilter } from '@domain/common/text';
import { GENERAL_CHANNEL_ID } from '@domain/conversations/conversation';
import { getSortName } from '@domain/search/nameIndex';
import type { Member } from '@domain/workspaces/workspace';
import { useConversationListStore, useMemberStore, useWorkspace } from '@/context/WorkspaceContext';
import { useNameSearch, type NameSearchLimits, type NameSearchState } from '../common/useNameSearch';

/** A longer list of ids is searched through the name index, in which at least 1 member in 25 is then on it. */
const MAX_LOADED_ID_COUNT = 200;

export interface MemberScope {
  /** Restricts the results to these user ids. */
  userIds?: readonly string[];
  isListed?: (member: Member) => boolean;
  includesRemoved?: boolean;
  includesApps?: boolean;
}

interface MemberSearch extends NameSearchState {
  /** Sorted by name. */
  members: Member[];
  /** The start of `members` into which no later page can insert a row. */
  pagedMembers: Member[];
}

/** A null `filter` reads and returns nothing. */
export function useMemberSearch(
  filter: string | null,
  { userIds, isListed, includesRemoved = false, includesApps = false, ...limits }: MemberScope & NameSearchLimits = {},
): MemberSearch {
  const store = useMemberStore();
  const workspaceId = useWorkspace().id;
  const statuses: Member['status'][] = includesRemoved ? ['active', 'removed', 'placeholder'] : ['active'];
  const scopeIds = useMemo(() => userIds && new Set(userIds), [userIds]);
  const isMatch = (member: Member): boolean =>
    statuses.includes(member.status) &&
    (includesApps || member.role !== 'app') &&
    scopeIds?.has(member.id) !== false &&
    isListed?.(member) !== false &&
    matchesNameFilter(`${member.displayName} ${member.email}`, filter ?? '');

  const loadedIds = filter !== null && userIds && userIds.length <= MAX_LOADED_ID_COUNT ? userIds : null;
  const idQuery = useQuery({
    queryKey: [workspaceId, 'membersById', loadedIds],
    queryFn: () => store.loadMembers(loadedIds ?? []),
    enabled: loadedIds !== null,
    gcTime: 0,
  });
  const { items, ...search } = useNameSearch<Member>({
    // An added or removed member invalidates the pages.
    queryKey: [workspaceId, 'memberSearch', statuses, useActiveMemberCount()],
    filter: loadedIds ? null : filter,
    fetchPage: (nameKey, pageSize, after) => store.searchMembers({ nameKey, statuses, pageSize, after }),
    isMatch,
    ...limits,
  });

  const version = useStore(store.state, (state) => (filter === null ? null : state.version));
  const knownMembers = useMemo(
    () =>
      sortBy(
        (version === null ? [] : store.listKnownMembers()).map((member) => ({
          member,
          sortName: getSortName(member.displayName),
          id: member.id,
        })),
        ['sortName', 'id'],
      ),
    [store, version],
  );
  const matches = knownMembers.filter(({ member }) => isMatch(member));
  const lastItem = search.hasMore && filter?.trim() === '' ? items.at(-1) : undefined;
  const lastSortName = lastItem && getSortName(lastItem.displayName);
  return {
    ...search,
    ...(loadedIds && {
      isSearching: idQuery.isPending,
      error: idQuery.error,
      retrySearch: () => void idQuery.refetch(),
    }),
    members: matches.map(({ member }) => member),
    pagedMembers: matches.flatMap(({ member, sortName }) => (sortName <= (lastSortName ?? sortName) ? member : [])),
  };
}

/** Whether anyone but `userId` is an admin. Undefined until the server has responded. */
export function useHasOtherAdmin(userId: string): boolean | undefined {
  const store = useMemberStore();
  const queryKey = [useWorkspace().id, 'hasOtherAdmin', userId];
  return useQuery({ queryKey, queryFn: () => store.hasOtherAdmin(userId), gcTime: 0 }).data;
}

/** Every active member belongs to #general. */
export function useActiveMemberCount(): number {
  return useStore(
    useConversationListStore(),
    ({ conversations }) => conversations.find(({ id }) => id === GENERAL_CHANNEL_ID)?.memberCount ?? 0,
  );
}
