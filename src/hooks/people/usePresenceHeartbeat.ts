// ─── usePresenceHeartbeat ────────────────────────────────────────────────────
// Reports the user as online in the active workspace while the app is in the foreground.

import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { HEARTBEAT_INTERVAL_MS } from '@domain/people/presence';
import { useSession } from '@/context/ServicesContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import { createPresenceSource, publishPresence } from '@/services/people/presenceStore';
import { useIsOnline } from '../common/useIsOnline';
import { useIsAppActive } from '../common/useLayout';
import { useLiveQuery } from '../common/useLiveQuery';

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
