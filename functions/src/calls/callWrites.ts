// ─── callWrites ──────────────────────────────────────────────────────────────
// Writes a call together with its heartbeats and its card. Only its start and its end also write the conversation's
// summary, which every message locks; the call's trigger copies the changes in between.

import { isEqual } from 'es-toolkit';
import { FieldValue, type Firestore, type Transaction } from 'firebase-admin/firestore';
import { getCallKey, isUserInCall, type Call, type CallKey } from '@domain/calls/call';
import type { OngoingCall } from '@domain/calls/callSummaries';
import { getDocumentConverter } from '@domain/common/documents';
import { SECOND_MS } from '@domain/common/durations';
import { EMPTY_MESSAGE_CONTENT } from '@domain/messages/message';
import { requireData } from '../common/collections';
import { retryOnConflict } from '../common/optimisticWrites';
import { getSummaryReference } from '../conversations/conversationStore';
import { insertMessage } from '../messages/messageWrites';
import { getCallReference } from './callAccess';
import { getHeartbeatReference } from './callHeartbeats';

function summarizeOngoingCall({ id, kind, callerId, connections, ringingUserIds, invitations }: Call): OngoingCall {
  const connectedUserIds = connections.map(({ userId }) => userId);
  return { callId: id, kind, callerId, ringingUserIds, connectedUserIds, ...(invitations && { invitations }) };
}

function writeCallCard(firestore: Firestore, transaction: Transaction, call: Call, endedAt: number): void {
  const { kind, answeredAt, participantIds, declinedUserIds, title, isReviewed } = call;
  const durationSec = answeredAt === null ? null : Math.round((endedAt - answeredAt) / SECOND_MS);
  insertMessage(
    firestore,
    transaction,
    {
      ...getCallKey(call),
      id: call.id,
      parentId: null,
      authorId: call.callerId,
      origin: 'system',
      kindFields: {
        kind: 'call',
        call: {
          kind,
          durationSec,
          participantIds,
          ...(declinedUserIds && { declinedUserIds }),
          ...(title && { title }),
          ...(isReviewed && { isReviewed }),
        },
      },
      content: EMPTY_MESSAGE_CONTENT,
    },
    // Members know the call's id, and a message under it must not prevent the call from ending.
    { shouldOverwrite: true },
  );
}

/** Adds writes that commit only together with `call`. It must not read. */
type CallWriteExtension = (transaction: Transaction, call: Call) => void;

/** Stores `call` unless its conversation has one in progress. Returns the id of the call in progress afterwards. */
export function insertCall(firestore: Firestore, call: Call, extendWrite: CallWriteExtension): Promise<string> {
  return retryOnConflict(async () => {
    const summary = await getSummaryReference(firestore, call).get();
    const { ongoingCall } = requireData(summary);
    if (ongoingCall) return ongoingCall.callId;
    await firestore.runTransaction((transaction) => {
      const precondition = { lastUpdateTime: summary.updateTime };
      transaction.update(summary.ref, 'ongoingCall', summarizeOngoingCall(call), precondition);
      transaction.create(getCallReference(firestore, getCallKey(call)), call);
      return Promise.resolve(extendWrite(transaction, call));
    });
    return call.id;
  });
}

/** Does nothing for a call that is missing or over. Returns the call as it is afterwards. `computeNext` can run repeatedly. */
export function updateCall(
  firestore: Firestore,
  key: CallKey,
  computeNext: (call: Call) => Call | Promise<Call>,
  extendWrite?: CallWriteExtension,
): Promise<Call | undefined> {
  return retryOnConflict(async () => {
    const snapshot = await getCallReference(firestore, key).get();
    const call = snapshot.data();
    if (call?.endedAt !== null) return call;
    const nextCall = await computeNext(call);
    if (isEqual(nextCall, call)) return call;
    await firestore.runTransaction((transaction) => {
      const precondition = { lastUpdateTime: snapshot.updateTime };
      transaction.update(snapshot.ref, getDocumentConverter<Call>().toFirestore(nextCall), precondition);
      for (const { userId } of call.connections) {
        if (!isUserInCall(nextCall, userId)) transaction.delete(getHeartbeatReference(firestore, nextCall.id, userId));
      }
      if (nextCall.endedAt !== null) {
        writeCallCard(firestore, transaction, nextCall, nextCall.endedAt);
        transaction.update(getSummaryReference(firestore, key), {
          ongoingCall: FieldValue.delete(),
          lastCallAt: FieldValue.serverTimestamp(),
        });
      }
      return Promise.resolve(extendWrite?.(transaction, nextCall));
    });
    return nextCall;
  });
}

/** Copies a call in progress to its summary. It compares again after a write, since the call can have changed meanwhile. */
export async function synchronizeOngoingCall(firestore: Firestore, key: CallKey): Promise<void> {
  const hasWritten = await retryOnConflict(async () => {
    const summary = await getSummaryReference(firestore, key).get();
    const storedCopy = summary.data()?.ongoingCall;
    const call = (await getCallReference(firestore, key).get()).data();
    if (call?.endedAt !== null || storedCopy?.callId !== call.id) return false;
    const ongoingCall = summarizeOngoingCall(call);
    if (isEqual(ongoingCall, storedCopy)) return false;
    await summary.ref.update('ongoingCall', ongoingCall, { lastUpdateTime: summary.updateTime });
    return true;
  });
  if (hasWritten) await synchronizeOngoingCall(firestore, key);
}
