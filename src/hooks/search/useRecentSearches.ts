// ─── useRecentSearches ───────────────────────────────────────────────────────
// The user's latest queries in this workspace, kept on the device until sign-out.

import { useQuery } from '@tanstack/react-query';
import { uniqBy } from 'es-toolkit';
import { z } from 'zod';
import { foldText } from '@domain/common/text';
import { searchQuerySchema } from '@domain/search/searchCallables';
import { showErrorToast } from '@/context/overlayStore';
import { useSession } from '@/context/ServicesContext';
import { useWorkspace } from '@/context/WorkspaceContext';

const KEY_PREFIX = 'recentSearches:';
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
  const { data: queries } = useQuery({
    queryKey,
    queryFn: async () => (await storage.listDurable(KEY_PREFIX, z.array(z.string())))[workspaceId] ?? [],
  });

  const saveQueries = (nextQueries: string[]): void => {
    queryClient.setQueryData(queryKey, nextQueries);
    storage.writeDurable(KEY_PREFIX + workspaceId, nextQueries).catch(showErrorToast);
  };
  const addQuery = (text: string): void => {
    const query = searchQuerySchema.safeParse(text).data;
    if (query) saveQueries(uniqBy([query, ...(queries ?? [])], foldText).slice(0, MAX_RECENT_QUERY_COUNT));
  };
  return { queries, addQuery, saveQueries };
}
