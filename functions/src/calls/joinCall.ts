// ─── joinCall ────────────────────────────────────────────────────────────────
// Starts or joins a conversation's call. One transaction on the summary gives simultaneous requests one call and one cap.

import { randomUUID } from 'node:crypto';
import type { Transaction } from 'firebase-admin/firestore';
import { error as logError } from 'firebase-functions/logger';
import type { Entitlements } from '@domain/billing/computeEntitlements';
import type { CallableRequest } from '@domain/callables';
import { getCallKey, type Call } from '@domain/calls/call';
import { MINUTE_MS } from '@domain/common/durations';
import { DomainError } from '@domain/common/errors';
import { getConversationKey, type Conversation } from '@domain/conversations/conversation';
import { loadEntitlements } from '../billing/entitlements';
import type { CallableHandler, CallContext, MemberCaller } from '../common/callable';
import { requireData } from '../common/collections';
import { consumeRateLimit, type RateLimit } from '../common/rateLimit';
import { getSummaryReference, loadWritableConversation } from '../conversations/conversationStore';
import { loadRecipients } from '../notifications/recipients';
import { getCallReference } from './callAccess';
import { getHeartbeatReference } from './callHeartbeats';
import { enforceCallTimeouts } from './callTimeouts';
import { addConnection, assertCallCapacity, buildCall } from './callTransitions';
import { writeCall } from './callWrites';
import { leaveCall } from './participation';

const START_RATE_LIMIT: RateLimit = { name: 'startCall', maxAttemptCount: 30, windowMs: 10 * MINUTE_MS };

type JoinContext = CallContext<MemberCaller>;
type JoinRequest = CallableRequest<'joinCall'>;

async function hasOngoingCall(context: JoinContext, key: JoinRequest): Promise<boolean> {
  const callId = key.callId ?? (await getSummaryReference(context.firestore, key).get()).data()?.ongoingCall?.callId;
  return callId !== undefined && (await enforceCallTimeouts(context, { ...key, callId }))?.endedAt === null;
}

/** Builds a call and creates its room, without storing the call. */
async function prepareCall(context: JoinContext, conversation: Conversation, { kind }: JoinRequest): Promise<Call> {
  const { callRoomProvider, caller, clock } = context;
  const [recipients] = await Promise.all([
    loadRecipients(
      context,
      conversation.workspaceId,
      { actorId: caller.userId, conversation },
      conversation.type === 'dm' ? conversation.memberIds : [],
    ),
    consumeRateLimit(context, START_RATE_LIMIT, caller.userId),
  ]);
  const roomName = randomUUID();
  await callRoomProvider.createRoom(roomName);
  return buildCall({
    ...getConversationKey(conversation),
    id: randomUUID(),
    roomName,
    kind,
    callerId: caller.userId,
    ringingUserIds: recipients.map(({ userId }) => userId),
    startedAt: clock.getTime(),
  });
}

async function writeConnection(
  context: JoinContext,
  transaction: Transaction,
  request: JoinRequest,
  { preparedCall, entitlements }: { preparedCall: Call | null; entitlements: Entitlements },
): Promise<Call> {
  const { firestore, callRoomProvider, clock } = context;
  const { userId, sessionId } = context.caller;
  // Read under the lock, so that a simultaneous removal either refuses this join or finds its connection.
  await loadWritableConversation(context, request, transaction);
  const callId = requireData(await transaction.get(getSummaryReference(firestore, request))).ongoingCall?.callId;
  const call =
    callId === undefined
      ? preparedCall
      : requireData(await transaction.get(getCallReference(firestore, { ...request, callId })));
  if (!call || (request.callId ?? call.id) !== call.id) throw new DomainError('call-ended');

  const heartbeatReference = getHeartbeatReference(firestore, call.id, userId);
  const heartbeat = request.isRejoin ? (await transaction.get(heartbeatReference)).data() : undefined;
  if (heartbeat && heartbeat.sessionId !== sessionId) throw new DomainError('call-moved');
  assertCallCapacity(call, userId, entitlements, callRoomProvider.getMaxParticipantCount());

  const receivedAt = clock.getTime();
  const next = addConnection(call, { userId, connectionId: request.connectionId }, entitlements, receivedAt);
  writeCall(firestore, transaction, call, next);
  transaction.set(heartbeatReference, {
    ...getCallKey(call),
    id: heartbeatReference.id,
    userId,
    sessionId,
    receivedAt,
  });
  return next;
}

export const joinCall: CallableHandler<'joinCall'> = async (request, context) => {
  const { firestore, callRoomProvider, caller, clock } = context;
  const { connectionId } = request;
  const iceServers = context.listIceServers(caller.userId);
  const [conversation, entitlements, isOngoing] = await Promise.all([
    loadWritableConversation(context, request),
    loadEntitlements(context, request.workspaceId),
    hasOngoingCall(context, request),
  ]);
  const preparedCall = isOngoing || request.callId !== null ? null : await prepareCall(context, conversation, request);

  let call: Call | undefined;
  try {
    call = await firestore.runTransaction((transaction) =>
      writeConnection(context, transaction, request, { preparedCall, entitlements }),
    );
    const admission = await callRoomProvider.admitParticipant(call.roomName, { userId: caller.userId, connectionId });
    return { callId: call.id, call, admission, iceServers, serverTime: clock.getTime() };
  } catch (error) {
    // A rejoin is retried. Leaving would end the call when an outage of the media server makes everyone rejoin.
    if (call && !request.isRejoin) await leaveCall({ ...getCallKey(call), connectionId }, context);
    // The call ended after `hasOngoingCall`, and the request allows a new one.
    if (!call && request.callId === null && error instanceof DomainError && error.code === 'call-ended')
      return joinCall(request, context);
    throw error;
  } finally {
    if (preparedCall && preparedCall.id !== call?.id)
      await callRoomProvider.destroyRoom(preparedCall.roomName).catch(logError);
  }
};
