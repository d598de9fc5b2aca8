// ─── useOfflineSearch ────────────────────────────────────────────────────────
// The search over cached messages. Offline, it reads them before the first keystroke.

import { noop } from 'es-toolkit';
import { useEffect, useMemo } from 'react';
import { useSession } from '@/context/ServicesContext';
import { useMemberDirectory, useWorkspace } from '@/context/WorkspaceContext';
import { OfflineSearch } from '@/services/search/offlineSearch';
import { createNameLookup } from '@/utils/formatNames';
import { useIsOnline } from '../common/useIsOnline';
import { useStableCallback } from '../common/useStableCallback';
import { loadTextParser } from '../messages/useTextParser';

export function useOfflineSearch(isActive: boolean): OfflineSearch {
  const { storage } = useSession();
  const workspaceId = useWorkspace().id;
  const isOnline = useIsOnline();
  const getName = useStableCallback(createNameLookup(useMemberDirectory().membersById));
  const offlineSearch = useMemo(() => new OfflineSearch(storage, loadTextParser, getName), [getName, storage]);
  useEffect(() => {
    // A search repeats a failed load and reports its error.
    if (isActive && !isOnline) offlineSearch.loadEntries(workspaceId).catch(noop);
  }, [isActive, isOnline, offlineSearch, workspaceId]);
  return offlineSearch;
}
