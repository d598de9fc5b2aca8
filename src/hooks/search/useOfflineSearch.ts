// ─── useOfflineSearch ────────────────────────────────────────────────────────
// The search over cached messages. Offline, it reads them once, before the first keystroke.

import { useEffect, useMemo } from 'react';
import { useSession } from '@/context/ServicesContext';
import { useMemberDirectory, useWorkspace } from '@/context/WorkspaceContext';
import { OfflineSearch } from '@/services/search/offlineSearch';
import { createNameLookup } from '@/utils/formatNames';
import { useIsOnline } from '../common/useIsOnline';
import { useStableCallback } from '../common/useStableCallback';
import { loadTextParser } from '../messages/useTextParser';

export function useOfflineSearch(isActive: boolean): OfflineSearch {
  const { histories, storage } = useSession();
  const workspaceId = useWorkspace().id;
  const isOnline = useIsOnline();
  const getName = useStableCallback(createNameLookup(useMemberDirectory().membersById));
  const offlineSearch = useMemo(
    () => new OfflineSearch(workspaceId, storage, loadTextParser, getName),
    [getName, storage, workspaceId],
  );
  useEffect(() => {
    if (!isActive || isOnline) return undefined;
    histories.flushCaches();
    return offlineSearch.retainEntries();
  }, [histories, isActive, isOnline, offlineSearch]);
  return offlineSearch;
}
