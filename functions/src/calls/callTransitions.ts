// ─── callTransitions ─────────────────────────────────────────────────────────
// The states of a call, as pure functions from one version of it to the next.

import { difference, union } from 'es-toolkit';
import type { Entitlements } from '@domain/billing/computeEntitlements';
import { isUserInCall, type Call, type CallConnection } from '@domain/calls/call';
import type { CallInvitation } from '@domain/calls/callSummaries';
import { getRingDeadline } from '@domain/calls/callTiming';
import { DomainError } from '@domain/common/errors';

type NewCallFields = Pick<
  Call,
  | 'id'
  | 'workspaceId'
  | 'conversationId'
  | 'roomName'
  | 'kind'
  | 'isOneToOne'
  | 'callerId'
  | 'ringingUserIds'
  | 'startedAt'
>;

export function buildCall(fields: NewCallFields): Call {
  return {
    ...fields,
    status: 'ringing',
    answeredAt: null,
    expiresAt: null,
    endedAt: null,
    participantIds: [],
    connections: [],
    missedUserIds: [],
  };
}

/** Throws the error that identifies the capacity limit that excludes `userId`. */
export function assertCallCapacity(
  { connections }: Call,
  userId: string,
  { plan, maxCallParticipantCount }: Entitlements,
  transportLimit: number,
): void {
  const limit = Math.min(maxCallParticipantCount, transportLimit);
  if (connections.filter((connection) => connection.userId !== userId).length < limit) return;
  const planCode = plan === 'free' ? 'call-upgrade-required' : 'call-full';
  const code = transportLimit < maxCallParticipantCount ? 'call-transport-limit' : planCode;
  throw new DomainError(code, `The call has reached its limit of ${limit} connections`, { limit });
}

export function addConnection(
  call: Call,
  connection: CallConnection,
  { maxCallDurationMs }: Entitlements,
  time: number,
): Call {
  const { userId } = connection;
  const isActive = userId !== call.callerId || call.ringingUserIds.length === 0;
  const answeredAt = call.answeredAt ?? (isActive ? time : null);
  const isActivated = call.answeredAt === null && isActive;
  return {
    ...call,
    status: answeredAt === null ? 'ringing' : 'active',
    answeredAt,
    // An upgrade removes the limit of a call in progress, and a downgrade imposes none.
    expiresAt: maxCallDurationMs === null ? null : isActivated ? time + maxCallDurationMs : call.expiresAt,
    participantIds: union(call.participantIds, [userId]),
    connections: [...call.connections.filter((existingConnection) => existingConnection.userId !== userId), connection],
    ringingUserIds: difference(call.ringingUserIds, [userId]),
    missedUserIds: difference(call.missedUserIds, [userId]),
  };
}

/** Does nothing if `userId` is in the call or is being rung. */
export function startRinging(call: Call, userId: string, invitation: CallInvitation): Call {
  if (isUserInCall(call, userId) || call.ringingUserIds.includes(userId)) return call;
  return {
    ...call,
    ringingUserIds: [...call.ringingUserIds, userId],
    missedUserIds: difference(call.missedUserIds, [userId]),
    invitations: { ...call.invitations, [userId]: invitation },
  };
}

function markMissed(call: Call, userIds: string[]): Call {
  return {
    ...call,
    ringingUserIds: difference(call.ringingUserIds, userIds),
    missedUserIds: union(call.missedUserIds, userIds),
  };
}

/**
 * A one-to-one call needs both participants: the next "call" would otherwise join the remaining one without ringing.
 */
function canContinue({ answeredAt, connections, isOneToOne, ringingUserIds }: Call): boolean {
  if (answeredAt === null) return connections.length > 0 && ringingUserIds.length > 0;
  return connections.length >= (isOneToOne ? 2 : 1);
}

function endAbandonedCall(call: Call, time: number): Call {
  if (canContinue(call)) return call;
  const status = call.answeredAt === null ? 'missed' : 'ended';
  return { ...markMissed(call, call.ringingUserIds), status, connections: [], endedAt: time };
}

export function removeConnections(call: Call, isRemoved: (connection: CallConnection) => boolean, time: number): Call {
  return endAbandonedCall({ ...call, connections: call.connections.filter((item) => !isRemoved(item)) }, time);
}

/** Unlike a timeout, this does not count as a missed call for `userId`. */
export function markDeclined(call: Call, userId: string, time: number): Call {
  if (!call.ringingUserIds.includes(userId)) return call;
  const ringingUserIds = difference(call.ringingUserIds, [userId]);
  return endAbandonedCall(
    { ...call, ringingUserIds, declinedUserIds: union(call.declinedUserIds ?? [], [userId]) },
    time,
  );
}

/** Applies the time limit, the ring timeouts, and the heartbeat timeout of `staleUserIds`. */
export function applyTimeouts(call: Call, staleUserIds: string[], time: number): Call {
  if (call.expiresAt !== null && call.expiresAt <= time) return removeConnections(call, () => true, call.expiresAt);
  const unansweredUserIds = call.ringingUserIds.filter((userId) => getRingDeadline(call, [userId]) <= time);
  return removeConnections(markMissed(call, unansweredUserIds), ({ userId }) => staleUserIds.includes(userId), time);
}
