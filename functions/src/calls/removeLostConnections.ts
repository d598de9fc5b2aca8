// ─── removeLostConnections ───────────────────────────────────────────────────
// Removes a user from a call when they lose its conversation, or when their session loses its workspace.

import { SESSION_GRANTS_PATH } from '@domain/auth/sessionGrants';
import type { CallKey } from '@domain/calls/call';
import type { ConversationKey } from '@domain/conversations/conversation';
import { getCollection } from '../common/collections';
import type { Dependencies } from '../common/dependencies';
import { getConversationReference, getSummaryReference } from '../conversations/conversationStore';
import { getHeartbeats } from './callHeartbeats';
import { removeConnections } from './callTransitions';
import { updateCall } from './callWrites';

async function removeUser({ firestore, clock }: Dependencies, key: CallKey, userId: string): Promise<void> {
  await updateCall(firestore, key, (call) =>
    removeConnections(call, (connection) => connection.userId === userId, clock.getTime()),
  );
}

export async function removeFormerMemberConnection(
  dependencies: Dependencies,
  { userId, ...key }: ConversationKey & { userId: string },
): Promise<void> {
  const { firestore } = dependencies;
  const ongoingCall = (await getSummaryReference(firestore, key).get()).data()?.ongoingCall;
  if (!ongoingCall) return;
  if ((await getConversationReference(firestore, key).get()).data()?.memberIds.includes(userId)) return;
  await removeUser(dependencies, { ...key, callId: ongoingCall.callId }, userId);
}

export async function removeRevokedConnections(dependencies: Dependencies, userId: string): Promise<void> {
  const { firestore } = dependencies;
  const { docs } = await getHeartbeats(firestore).where('userId', '==', userId).get();
  if (docs.length === 0) return;
  const grants = (await getCollection(firestore, SESSION_GRANTS_PATH).doc(userId).get()).data();
  for (const heartbeat of docs.map((document) => document.data())) {
    if (!grants?.sessions[heartbeat.sessionId]?.workspaceIds.includes(heartbeat.workspaceId))
      await removeUser(dependencies, heartbeat, userId);
  }
}
