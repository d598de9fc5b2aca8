// ─── participation ───────────────────────────────────────────────────────────
// The callables of a participant other than joining: the heartbeat, leaving and declining.

import { isEqual } from 'es-toolkit';
import { GrpcStatus } from 'firebase-admin/firestore';
import type { CallableHandler } from '../common/callable';
import { loadWritableConversation } from '../moderation/blocks';
import { getHeartbeatReference } from './callHeartbeats';
import { enforceCallTimeouts } from './callTimeouts';
import { removeConnections, removeRingingUser } from './callTransitions';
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
  const connections = (await enforceCallTimeouts(context, key))?.connections ?? [];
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

export const declineCall: CallableHandler<'declineCall'> = async (key, { firestore, clock, caller }) => {
  await updateCall(firestore, key, (call) => removeRingingUser(call, caller.userId, clock.getTime()));
};

export const getCallCapacity: CallableHandler<'getCallCapacity'> = (_request, { callRoomProvider }) =>
  Promise.resolve({ maxParticipantCount: callRoomProvider.getMaxParticipantCount() });
