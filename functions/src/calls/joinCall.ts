// ─── joinCall ────────────────────────────────────────────────────────────────
// Starts or joins a conversation's call. Conditional writes give simultaneous requests one call and one cap.

import { randomUUID } from 'node:crypto';
import type { Transaction } from 'firebase-admin/firestore';
import { error as logError } from 'firebase-functions/logger';
import type { Entitlements } from '@domain/billing/computeEntitlements';
import type { CallableRequest } from '@domain/callables';
import { getCallKey, type Call } from '@domain/calls/call';
import { MINUTE_MS } from '@domain/common/durations';
import { DomainError } from '@domain/common/errors';
import { getConversationKey, getDirectPeerId, type Conversation } from '@domain/conversations/conversation';
import { loadEntitlements } from '../billing/entitlements';
import type { CallableHandler, CallContext, MemberCaller } from '../common/callable';
import { consumeRateLimit, type RateLimit } from '../common/rateLimit';
import {
  assertCanPostTopLevel,
  getSummaryReference,
  loadWritableConversation,
} from '../conversations/conversationStore';
import { loadRecipients } from '../notifications/recipients';
import { assertRecipientNotBlocked } from './callAccess';
import { getHeartbeatReference } from './callHeartbeats';
import { enforceCallTimeouts } from './callTimeouts';
import { addConnection, assertCallCapacity, buildCall } from './callTransitions';
import { insertCall, updateCall } from './callWrites';
import { leaveCall } from './participation';

const START_RATE_LIMIT: RateLimit = { name: 'startCall', maxAttemptCount: 30, windowMs: 10 * MINUTE_MS };

interface JoinContext extends CallContext<MemberCaller> {
  request: CallableRequest<'joinCall'>;
  conversation: Conversation;
  entitlements: Entitlements;
}

function addCaller(
  { request, caller: { userId }, callRoomProvider, clock, entitlements }: JoinContext,
  call: Call,
): Call {
  assertCallCapacity(call, userId, entitlements, callRoomProvider.getMaxParticipantCount());
  return addConnection(call, { userId, connectionId: request.connectionId }, entitlements, clock.getTime());
}

function writeHeartbeat({ firestore, clock, caller }: JoinContext, transaction: Transaction, call: Call): void {
  const { userId, sessionId } = caller;
  const reference = getHeartbeatReference(firestore, call.id, userId);
  transaction.set(reference, { ...getCallKey(call), id: reference.id, userId, sessionId, receivedAt: clock.getTime() });
}

/** Returns null if another request has started a call first. */
async function startNewCall(context: JoinContext): Promise<Call | null> {
  const { firestore, callRoomProvider, caller, clock, conversation, request } = context;
  assertCanPostTopLevel(caller, conversation);
  const peerId = getDirectPeerId(conversation, caller.userId);
  const isOneToOne = peerId !== null && peerId !== caller.userId;
  const [recipients] = await Promise.all([
    loadRecipients(
      context,
      conversation.workspaceId,
      { actorId: caller.userId, conversation },
      conversation.type === 'dm' ? conversation.memberIds : [],
    ),
    isOneToOne && assertRecipientNotBlocked(context, peerId),
    consumeRateLimit(context, START_RATE_LIMIT, caller.userId),
  ]);
  const roomName = randomUUID();
  await callRoomProvider.createRoom(roomName);
  const emptyCall = buildCall({
    ...getConversationKey(conversation),
    ...(isOneToOne && { isOneToOne }),
    id: randomUUID(),
    roomName,
    kind: request.kind,
    callerId: caller.userId,
    ringingUserIds: recipients.map(({ userId }) => userId),
    startedAt: clock.getTime(),
  });
  const call = addCaller(context, emptyCall);
  let ongoingCallId: string | undefined;
  try {
    ongoingCallId = await insertCall(firestore, call, (transaction) => writeHeartbeat(context, transaction, call));
    return ongoingCallId === call.id ? call : null;
  } finally {
    if (ongoingCallId !== call.id) await callRoomProvider.destroyRoom(roomName).catch(logError);
  }
}

/** Returns null if the call is over. */
async function joinOngoingCall(context: JoinContext, callId: string): Promise<Call | null> {
  const { firestore, caller, request } = context;
  const key = { ...request, callId };
  if (!(await enforceCallTimeouts(context, key))) throw new DomainError('call-ended', `callId ${callId} is missing`);
  const call = await updateCall(
    firestore,
    key,
    async (current) => {
      const heartbeat =
        request.isRejoin && (await getHeartbeatReference(firestore, callId, caller.userId).get()).data();
      if (heartbeat && heartbeat.sessionId !== caller.sessionId) throw new DomainError('call-moved');
      return addCaller(context, current);
    },
    (transaction, next) => writeHeartbeat(context, transaction, next),
  );
  return call?.endedAt === null ? call : null;
}

async function storeConnection(context: JoinContext): Promise<Call> {
  const { firestore, request } = context;
  const callId = request.callId ?? (await getSummaryReference(firestore, request).get()).data()?.ongoingCall?.callId;
  const call = callId === undefined ? await startNewCall(context) : await joinOngoingCall(context, callId);
  if (!call && request.callId !== null) throw new DomainError('call-ended');
  return call ?? storeConnection(context);
}

export const joinCall: CallableHandler<'joinCall'> = async (request, context) => {
  const { callRoomProvider, caller, clock } = context;
  const { connectionId } = request;
  const iceServers = context.listIceServers(caller.userId);
  const [conversation, entitlements] = await Promise.all([
    loadWritableConversation(context, request),
    loadEntitlements(context, request.workspaceId),
  ]);
  const call = await storeConnection({ ...context, request, conversation, entitlements });
  const revertJoin = async (error: unknown): Promise<never> => {
    await leaveCall({ ...getCallKey(call), connectionId }, context);
    throw error;
  };
  // Read again, so that a simultaneous removal from the conversation either finds this connection or is found here.
  await loadWritableConversation(context, request).catch(revertJoin);
  const admissionPromise = callRoomProvider.admitParticipant(call.roomName, { userId: caller.userId, connectionId });
  // A rejoin is retried. Leaving would end the call when an outage of the media server makes all participants rejoin.
  const admission = await (request.isRejoin ? admissionPromise : admissionPromise.catch(revertJoin));
  return { callId: call.id, call, admission, iceServers, serverTime: clock.getTime() };
};
