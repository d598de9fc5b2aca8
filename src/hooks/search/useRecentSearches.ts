// ─── useRecentSearches ───────────────────────────────────────────────────────
// The user's latest queries in this workspace, which are deleted with the workspace's cache.

import { useQuery } from '@tanstack/react-query';
import { uniqBy } from 'es-toolkit';
import { foldText } from '@domain/common/text';
import { searchQuerySchema } from '@domain/search/searchCallables';
import { useSession } from '@/context/ServicesContext';
import { useWorkspace } from '@/context/WorkspaceContext';

const MAX_RECENT_QUERY_COUNT = 8;

export interface RecentSearches {
  /** Latest first. Undefined until they have been read. */
  queries: string[] | undefined;
  /** Ignores a blank or invalid `text`. */
  addQuery: (text: string) => void;
  saveQueries: (queries: string[]) => void;
}

export function useRecentSearches(): RecentSearches {
  const { storage, queryClient } = useSession();
  const workspaceId = useWorkspace().id;
  const queryKey = [workspaceId, 'recentSearches'];
  const cacheKey = queryKey.join(':');
  const { data: queries } = useQuery({
    queryKey,
    queryFn: async () => (await storage.readCache<string[]>(cacheKey)) ?? [],
  });

  const saveQueries = (nextQueries: string[]): void => {
    queryClient.setQueryData(queryKey, nextQueries);
    void storage.writeCache(cacheKey, nextQueries);
  };
  const addQuery = (text: string): void => {
    const query = searchQuerySchema.safeParse(text).data;
    if (query) saveQueries(uniqBy([query, ...(queries ?? [])], foldText).slice(0, MAX_RECENT_QUERY_COUNT));
  };
  return { queries, addQuery, saveQueries };
}
