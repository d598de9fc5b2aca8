// ─── presenceStore ───────────────────────────────────────────────────────────
// Publishes the user's presence, and observes that of one member at a time.

import { getDeviceTimeZone } from '@domain/common/calendarDates';
import { getPresencePath, type Presence } from '@domain/people/presence';
import type { FirebaseClient } from '@/config/firebaseClient';
import { serverTimestamp, setDoc } from '@/config/firebaseSdk';
import { getDocumentReference, subscribeToDocument } from '../common/collections';
import type { LiveSource } from '../common/liveQueries';
import { runRequest } from '../common/requests';

export function createPresenceSource(workspaceId: string, userId: string): LiveSource<Presence | null> {
  return {
    key: [workspaceId, 'presence', userId],
    isPersistent: false,
    subscribe: (firebase, { onData, onError }) =>
      subscribeToDocument(getDocumentReference(firebase, getPresencePath(workspaceId), userId), {
        // The server timestamp of this device's pending write reads as null.
        onData: (presence) => onData(presence && { ...presence, updatedAt: presence.updatedAt ?? Date.now() }),
        onError,
      }),
  };
}

export function publishPresence(
  firebase: FirebaseClient,
  workspaceId: string,
  userId: string,
  isActive: boolean,
): void {
  // A failure is ignored: PresenceHeartbeat's listener, the next heartbeat or PRESENCE_TIMEOUT_MS, corrects the state.
  runRequest(() =>
    setDoc(getDocumentReference(firebase, getPresencePath(workspaceId), userId), {
      id: userId,
      isActive,
      timeZone: getDeviceTimeZone(),
      updatedAt: serverTimestamp(),
    }),
  ).catch(() => undefined);
}
