// ─── callWrites ──────────────────────────────────────────────────────────────
// Writes a call. Every write keeps the conversation's summary, the heartbeats and the call card in step.

import { isEqual } from 'es-toolkit';
import { FieldValue, type Firestore, type Transaction } from 'firebase-admin/firestore';
import { getCallKey, isUserInCall, type Call, type CallKey } from '@domain/calls/call';
import type { CallOutcome, OngoingCall } from '@domain/calls/callSummaries';
import { SECOND_MS } from '@domain/common/durations';
import { buildMessage, EMPTY_MESSAGE_CONTENT, getMessagesPath } from '@domain/messages/message';
import { getCollection } from '../common/collections';
import { getSummaryReference } from '../conversations/conversationStore';
import { getCallReference } from './callAccess';
import { getHeartbeatReference } from './callHeartbeats';

function summarizeOngoingCall({ id, kind, callerId, connections, ringingUserIds }: Call): OngoingCall {
  return { callId: id, kind, callerId, ringingUserIds, connectedUserIds: connections.map(({ userId }) => userId) };
}

function writeCallCard(firestore: Firestore, transaction: Transaction, call: Call, endedAt: number): void {
  const { kind, answeredAt, participantIds } = call;
  const durationSec = answeredAt === null ? null : Math.round((endedAt - answeredAt) / SECOND_MS);
  const outgoing = { ...call, parentId: null, authorId: call.callerId, content: EMPTY_MESSAGE_CONTENT };
  transaction.set(getCollection(firestore, getMessagesPath(call)).doc(call.id), {
    ...buildMessage(outgoing, FieldValue.serverTimestamp()),
    call: { kind, durationSec, participantIds } satisfies CallOutcome,
  });
}

export function writeCall(firestore: Firestore, transaction: Transaction, previous: Call, next: Call): void {
  transaction.set(getCallReference(firestore, getCallKey(next)), next);
  transaction.update(getSummaryReference(firestore, next), {
    ongoingCall: next.endedAt === null ? summarizeOngoingCall(next) : FieldValue.delete(),
  });
  for (const { userId } of previous.connections) {
    if (!isUserInCall(next, userId)) transaction.delete(getHeartbeatReference(firestore, next.id, userId));
  }
  if (next.endedAt !== null) writeCallCard(firestore, transaction, next, next.endedAt);
}

/** Does nothing for a call that is missing or over. Returns the call as it is afterwards. */
export function updateCall(
  firestore: Firestore,
  key: CallKey,
  computeNext: (call: Call) => Call | Promise<Call>,
): Promise<Call | undefined> {
  return firestore.runTransaction(async (transaction) => {
    // joinCall locks the summary before the call, and the same order here avoids a deadlock.
    await transaction.get(getSummaryReference(firestore, key));
    const call = (await transaction.get(getCallReference(firestore, key))).data();
    if (call?.endedAt !== null) return call;
    const next = await computeNext(call);
    if (!isEqual(next, call)) writeCall(firestore, transaction, call, next);
    return next;
  });
}
