// ─── participation ───────────────────────────────────────────────────────────
// The callables of a participant other than joining: the heartbeat and leaving.

import { isEqual } from 'es-toolkit';
import { GrpcStatus } from 'firebase-admin/firestore';
import { error as logError } from 'firebase-functions/logger';
import type { CallConnection } from '@domain/calls/call';
import type { CallableHandler } from '../common/callable';
import { loadWritableConversation } from '../conversations/conversationStore';
import { getCallReference } from './callAccess';
import { getHeartbeatReference } from './callHeartbeats';
import { enforceCallTimeouts } from './callTimeouts';
import { removeConnections } from './callTransitions';
import { updateCall } from './callWrites';

export const sendCallHeartbeat: CallableHandler<'sendCallHeartbeat'> = async ({ connectionId, ...key }, context) => {
  const { firestore, clock, caller } = context;
  const { userId } = caller;
  await loadWritableConversation(context, key);
  await getHeartbeatReference(firestore, key.callId, userId)
    .update({ receivedAt: new Date(clock.getTime()) })
    .catch((error: Error & { code?: GrpcStatus }) => {
      if (error.code !== GrpcStatus.NOT_FOUND) throw error;
    });
  const call = await enforceCallTimeouts(context, key);
  const connections = call?.connections ?? [];
  const loadConnections = async (): Promise<CallConnection[]> =>
    (await getCallReference(firestore, key).get()).data()?.connections ?? [];
  // A failure must not end the call, and the next heartbeat repeats the attempt.
  if (call?.endedAt === null)
    await context.callRoomProvider.reconcileRoom(call.roomName, loadConnections).catch(logError);
  return {
    isConnected: connections.some((connection) => isEqual(connection, { userId, connectionId })),
    serverTime: clock.getTime(),
  };
};

export const leaveCall: CallableHandler<'leaveCall'> = async (
  { connectionId, ...key },
  { firestore, clock, caller: { userId } },
) => {
  await updateCall(firestore, key, (call) =>
    removeConnections(call, (connection) => isEqual(connection, { userId, connectionId }), clock.getTime()),
  );
};

export const getCallCapacity: CallableHandler<'getCallCapacity'> = (_request, { callRoomProvider }) =>
  Promise.resolve({ maxParticipantCount: callRoomProvider.getMaxParticipantCount() });
