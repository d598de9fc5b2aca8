// ─── pushStateStore ─────────────────────────────────────────────────────────
// Observes the user's unread pushes, and reports their activity at a computer.

import { noop } from 'es-toolkit';
import {
  DESKTOP_ACTIVITY_ID,
  getDesktopActivityPath,
  getUnreadPushesPath,
  UNREAD_PUSHES_ID,
  type Alert,
} from '@domain/notifications/pushState';
import type { FirebaseClient } from '@/config/firebaseClient';
import { serverTimestamp, setDoc } from '@/config/firebaseSdk';
import { getDocumentReference, subscribeToDocument } from '../common/collections';
import { ACCOUNT_SCOPE, type LiveSource } from '../common/liveQueries';
import { runRequest } from '../common/requests';
import type { NotificationOwner } from './notificationStore';

/** Has data once every workspace has delivered a result. */
export function createUnreadPushesSource(userId: string, workspaceIds: string[]): LiveSource<Alert[]> {
  return {
    key: [ACCOUNT_SCOPE, 'unreadPushes', ...workspaceIds],
    isPersistent: false,
    subscribe: (firebase, { onData, onError }) => {
      const alertsByWorkspaceId = new Map<string, Alert[]>();
      const unsubscribeFunctions = workspaceIds.map((workspaceId) =>
        subscribeToDocument(
          getDocumentReference(firebase, getUnreadPushesPath(workspaceId, userId), UNREAD_PUSHES_ID),
          {
            onData: (state) => {
              alertsByWorkspaceId.set(workspaceId, Object.values(state?.alertsByGroupId ?? {}));
              if (alertsByWorkspaceId.size === workspaceIds.length) onData([...alertsByWorkspaceId.values()].flat());
            },
            onError,
          },
        ),
      );
      return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    },
  };
}

/** A failure is ignored: the user's phone then receives its pushes. */
export function reportDesktopActivity(firebase: FirebaseClient, { workspaceId, userId }: NotificationOwner): void {
  const reference = getDocumentReference(firebase, getDesktopActivityPath(workspaceId, userId), DESKTOP_ACTIVITY_ID);
  runRequest(() => setDoc(reference, { id: DESKTOP_ACTIVITY_ID, updatedAt: serverTimestamp() })).catch(noop);
}
