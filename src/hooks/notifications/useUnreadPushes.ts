// ─── useUnreadPushes ────────────────────────────────────────────────────────
// Keeps the app's badge and this device's notifications equal to the unread pushes, and notifies the server when one is
// read locally, so that it clears the user's other devices.

import { useQuery } from '@tanstack/react-query';
import { delay, difference, noop, union } from 'es-toolkit';
import { useEffect, useRef } from 'react';
import { SECOND_MS } from '@domain/common/durations';
import { getPushGroupId } from '@domain/notifications/pushGroups';
import type { Alert } from '@domain/notifications/pushState';
import { useServices, useSession } from '@/context/ServicesContext';
import { useConversationList, useWorkspace } from '@/context/WorkspaceContext';
import { callFunction } from '@/services/common/requests';
import { createUnreadPushesSource } from '@/services/notifications/pushStateStore';
import { useSessionGrants } from '../auth/useCurrentUser';
import { useIsAppActive } from '../common/useLayout';
import { useLiveQuery } from '../common/useLiveQuery';
import { useUnreadNotifications } from './useUnreadNotifications';

/** Lets the read position reach the server, and merges the requests of a conversation in progress. */
const DISMISSAL_DELAY_MS = 2 * SECOND_MS;

function useReadDismissal(alerts: Alert[]): void {
  const { firebase } = useSession();
  const workspaceId = useWorkspace().id;
  const { conversations, isSynchronized } = useConversationList();
  const notifications = useUnreadNotifications();
  const isAppActive = useIsAppActive();
  const isUnread = ({ sourceId, isListed, target }: Alert): boolean =>
    isListed
      ? notifications.some(({ id }) => id === sourceId)
      : conversations.some(
          ({ id, hasUnread }) => hasUnread && 'conversationId' in target && id === target.conversationId,
        );
  const readSourceIds = alerts
    .filter((alert) => alert.target.workspaceId === workspaceId && !isUnread(alert))
    .map(({ sourceId }) => sourceId);
  useQuery({
    queryKey: [workspaceId, 'pushDismissal', ...readSourceIds],
    enabled: isAppActive && isSynchronized && readSourceIds.length > 0,
    retry: 3,
    gcTime: 0,
    queryFn: async ({ signal }) => {
      await delay(DISMISSAL_DELAY_MS, { signal });
      const { unreadSourceIds } = await callFunction(firebase, 'dismissReadPushes', { workspaceId });
      const remainingId = readSourceIds.find((id) => unreadSourceIds.includes(id));
      if (remainingId) throw new Error(`sourceId ${remainingId} is still unread on the server`);
      return null;
    },
  });
}

/** Only a device that receives pushes counts those of the other workspaces. */
export function useUnreadPushes(isReceiving: boolean): void {
  const { pushService } = useServices();
  const { userId } = useSession();
  const sessionWorkspaceIds = useSessionGrants().currentSession?.workspaceIds ?? [];
  const workspaceIds = union([useWorkspace().id], isReceiving ? sessionWorkspaceIds : []);
  const alerts = useLiveQuery(createUnreadPushesSource(userId, workspaceIds)).data;
  const shownGroupIdsRef = useRef<string[]>([]);
  useReadDismissal(alerts ?? []);

  useEffect(() => {
    if (!alerts || !isReceiving) return;
    const groupIds = alerts.map(({ target }) => getPushGroupId(target));
    const readGroupIds = difference(shownGroupIdsRef.current, groupIds);
    shownGroupIdsRef.current = groupIds;
    // A system can reject the badge.
    pushService.setBadgeCount(groupIds.length).catch(noop);
    if (readGroupIds.length > 0) pushService.dismissGroups(readGroupIds).catch(noop);
  }, [alerts, isReceiving, pushService]);
}
