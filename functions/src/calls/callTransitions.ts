// ─── callTransitions ─────────────────────────────────────────────────────────
// The states of a call, as pure functions from one version of it to the next.

import { difference, union } from 'es-toolkit';
import type { Entitlements } from '@domain/billing/computeEntitlements';
import type { Call, CallConnection } from '@domain/calls/call';
import { getRingDeadline } from '@domain/calls/callTiming';
import { DomainError } from '@domain/common/errors';

type NewCallFields = Pick<
  Call,
  'id' | 'workspaceId' | 'conversationId' | 'roomName' | 'kind' | 'callerId' | 'ringingUserIds' | 'startedAt'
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

/** Throws the error that tells `userId` why the call has no room for them. */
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
    // An upgrade lifts the limit of a call in progress, and a downgrade imposes none.
    expiresAt: maxCallDurationMs === null ? null : isActivated ? time + maxCallDurationMs : call.expiresAt,
    participantIds: union(call.participantIds, [userId]),
    connections: [...call.connections.filter((existing) => existing.userId !== userId), connection],
    ringingUserIds: difference(call.ringingUserIds, [userId]),
    missedUserIds: difference(call.missedUserIds, [userId]),
  };
}

function stopRinging(call: Call): Call {
  return { ...call, ringingUserIds: [], missedUserIds: union(call.missedUserIds, call.ringingUserIds) };
}

/** Ends a call that has no connection left, or that is unanswered with nobody left to answer. */
function endAbandonedCall(call: Call, time: number): Call {
  const isUnanswered = call.answeredAt === null;
  if (call.connections.length > 0 && !(isUnanswered && call.ringingUserIds.length === 0)) return call;
  return { ...stopRinging(call), status: isUnanswered ? 'missed' : 'ended', connections: [], endedAt: time };
}

export function removeConnections(call: Call, isRemoved: (connection: CallConnection) => boolean, time: number): Call {
  return endAbandonedCall({ ...call, connections: call.connections.filter((item) => !isRemoved(item)) }, time);
}

/** Unlike a timeout, this does not count as a missed call for `userId`. */
export function removeRingingUser(call: Call, userId: string, time: number): Call {
  return endAbandonedCall({ ...call, ringingUserIds: difference(call.ringingUserIds, [userId]) }, time);
}

/** Applies the time limit, the ring timeout, and the heartbeat timeout of `staleUserIds`. */
export function applyTimeouts(call: Call, staleUserIds: string[], time: number): Call {
  if (call.expiresAt !== null && call.expiresAt <= time) return removeConnections(call, () => true, call.expiresAt);
  const current = getRingDeadline(call) <= time ? stopRinging(call) : call;
  return removeConnections(current, ({ userId }) => staleUserIds.includes(userId), time);
}
