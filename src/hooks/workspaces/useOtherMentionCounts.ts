// ─── useOtherMentionCounts ───────────────────────────────────────────────────
// The user's unread mentions in the workspaces that are not active.

import { skipToken, useQueries } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import type { UserNotification } from '@domain/notifications/notification';
import { useSession } from '@/context/ServicesContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import type { LiveResult } from '@/services/common/liveQueries';
import { createUnreadNotificationsSource } from '@/services/notifications/notificationStore';
import { useSessionState } from '../auth/useSessionState';

/** Returns the counts by workspace id. A locked workspace has none, since the rules hide it. */
export function useOtherMentionCounts(): Record<string, number> {
  const { liveQueries, userId } = useSession();
  const activeId = useWorkspace().id;
  const grantedIds = useSessionState((state) => state.workspaceIds);
  const sources = useMemo(
    () =>
      (grantedIds ?? [])
        .filter((workspaceId) => workspaceId !== activeId)
        .map((workspaceId) => createUnreadNotificationsSource({ workspaceId, userId })),
    [activeId, grantedIds, userId],
  );
  useEffect(() => {
    const releases = sources.map((source) => liveQueries.retainSource(source));
    return () => releases.forEach((releaseSource) => releaseSource());
  }, [liveQueries, sources]);
  const results = useQueries({ queries: sources.map(({ key }) => ({ queryKey: key, queryFn: skipToken })) });
  return Object.fromEntries(
    sources.map(({ key: [workspaceId] }, index) => {
      const notifications = (results[index]?.data as LiveResult<UserNotification[]> | undefined)?.data ?? [];
      return [workspaceId, notifications.filter(({ type }) => type === 'mention').length];
    }),
  );
}
