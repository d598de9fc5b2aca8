// ─── useOfflineSearch ────────────────────────────────────────────────────────
// The search over cached messages. Offline, it reads them before the first keystroke.

import { noop } from 'es-toolkit';
import { useEffect, useMemo } from 'react';
import { useSession } from '@/context/ServicesContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import { OfflineSearch } from '@/services/search/offlineSearch';
import { useIsOnline } from '../common/useIsOnline';
import { loadTextParser } from '../messages/useTextParser';

export function useOfflineSearch(isActive: boolean): OfflineSearch {
  const { storage } = useSession();
  const workspaceId = useWorkspace().id;
  const isOnline = useIsOnline();
  const offlineSearch = useMemo(() => new OfflineSearch(storage, loadTextParser), [storage]);
  useEffect(() => {
    // A search repeats a failed load and reports its error.
    if (isActive && !isOnline) offlineSearch.loadEntries(workspaceId).catch(noop);
  }, [isActive, isOnline, offlineSearch, workspaceId]);
  return offlineSearch;
}
