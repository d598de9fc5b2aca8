// ─── useMemberPresence ───────────────────────────────────────────────────────
// One member's presence. Its listener is open only while the component's screen is visible.

import { isMemberOnline, type Presence } from '@domain/people/presence';
import { useHasPermission, useWorkspace } from '@/context/WorkspaceContext';
import { createVisiblePresenceSource } from '@/services/people/guestSources';
import { createPresenceSource } from '@/services/people/presenceStore';
import { useCurrentMinute } from '../common/useCurrentMinute';
import { useIsOnline } from '../common/useIsOnline';
import { useIsScreenVisible } from '../common/useLayout';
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
