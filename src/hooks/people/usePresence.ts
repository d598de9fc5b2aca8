// ─── usePresence ─────────────────────────────────────────────────────────────
// Members' presence and status, and the heartbeat that reports the user's own presence.

import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { hasStatusExpired, type CustomStatus } from '@domain/people/memberProfile';
import { HEARTBEAT_INTERVAL_MS, isMemberOnline, type Presence } from '@domain/people/presence';
import type { Member } from '@domain/workspaces/workspace';
import { useSession } from '@/context/ServicesContext';
import { useHasPermission, useWorkspace } from '@/context/WorkspaceContext';
import { createVisiblePresenceSource } from '@/services/people/guestSources';
import { createPresenceSource, publishPresence } from '@/services/people/presenceStore';
import { useCurrentMinute } from '../common/useCurrentMinute';
import { useIsOnline } from '../common/useIsOnline';
import { useIsAppActive, useIsScreenVisible } from '../common/useLayout';
import { useLiveQuery } from '../common/useLiveQuery';

export interface MemberPresence extends Presence {
  isOnline: boolean;
}

/** Null while it is unknown, and for a member who has never opened the workspace. */
export function useMemberPresence(userId: string): MemberPresence | null {
  const workspaceId = useWorkspace().id;
  const isVisible = useIsScreenVisible();
  const canListen = useHasPermission('readDirectory');
  const livePresence = useLiveQuery(isVisible && canListen ? createPresenceSource(workspaceId, userId) : null).data;
  const polledPresences = useLiveQuery(isVisible && !canListen ? createVisiblePresenceSource(workspaceId) : null).data;
  const presence = livePresence ?? polledPresences?.find(({ id }) => id === userId);
  const isConnected = useIsOnline();
  const now = useCurrentMinute();
  return presence ? { ...presence, isOnline: isConnected && isMemberOnline(presence, now) } : null;
}

/** A member's status until it expires. It comes from the member directory, so it costs no read. */
export function useCustomStatus({ status, customStatus }: Member): CustomStatus | null {
  const now = useCurrentMinute();
  return status === 'active' && customStatus && !hasStatusExpired(customStatus, now) ? customStatus : null;
}

/** Reports the user as online in the active workspace while the app is in the foreground. */
export function usePresenceHeartbeat(): void {
  const { firebase, userId } = useSession();
  const workspaceId = useWorkspace().id;
  const isConnected = useIsOnline();
  const isActive = useIsAppActive() && isConnected;
  const publishState = useEffectEvent((state: boolean) => publishPresence(firebase, workspaceId, userId, state));

  useEffect(() => {
    if (!isActive) return undefined;
    publishState(true);
    const timer = setInterval(() => publishState(true), HEARTBEAT_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      if (AppState.currentState !== 'active') publishState(false);
    };
  }, [isActive]);

  // A user's devices share one document, so an active device overrides one that has gone to the background.
  const storedPresence = useLiveQuery(createPresenceSource(workspaceId, userId)).data;
  const restoreActiveState = useEffectEvent(() => isActive && publishState(true));
  useEffect(() => {
    if (storedPresence?.isActive === false) restoreActiveState();
  }, [storedPresence]);
}
