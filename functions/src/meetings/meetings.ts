// ─── meetings ────────────────────────────────────────────────────────────────
// Names a call and applies the review of its notes. A finished call's card holds a copy of both details.

import { FieldValue, type Firestore } from 'firebase-admin/firestore';
import type { CallKey } from '@domain/calls/call';
import type { MeetingDetails } from '@domain/calls/callSummaries';
import { DomainError } from '@domain/common/errors';
import { getCallReference } from '../calls/callAccess';
import type { CallableHandler } from '../common/callable';
import { requireData } from '../common/collections';
import { hashText } from '../common/crypto';
import type { Dependencies } from '../common/dependencies';
import { loadWritableConversation } from '../conversations/conversationStore';
import { createDecision } from '../decisions/decisions';
import type { MessageChange } from '../messages/messageChange';
import { getMessageReference } from '../messages/messageStore';
import { loadJoinedCall } from '../notes/notesStore';
import { createTask } from '../tasks/tasks';

function updateMeetingDetails(firestore: Firestore, key: CallKey, details: MeetingDetails): Promise<void> {
  const callReference = getCallReference(firestore, key);
  const cardReference = getMessageReference(firestore, { ...key, messageId: key.callId });
  return firestore.runTransaction(async (transaction) => {
    const { endedAt } = requireData(await transaction.get(callReference));
    const card = endedAt === null ? undefined : (await transaction.get(cardReference)).data();
    if (endedAt !== null && card?.kind !== 'call' && details.title)
      throw new DomainError('message-deleted', `The card of callId ${key.callId} is deleted`);
    transaction.update(callReference, { ...details });
    if (card?.kind === 'call')
      transaction.update(
        cardReference,
        'call',
        { ...card.call, ...details },
        'updatedAt',
        FieldValue.serverTimestamp(),
      );
  });
}

export const setMeetingTitle: CallableHandler<'setMeetingTitle'> = async ({ title, ...key }, context) => {
  await loadJoinedCall(context, key);
  await loadWritableConversation(context, key);
  await updateMeetingDetails(context.firestore, key, { title });
};

export const reviewMeeting: CallableHandler<'reviewMeeting'> = async ({ tasks, decisions, ...key }, context) => {
  const { workspaceId, conversationId, callId } = key;
  await loadJoinedCall(context, key);
  await loadWritableConversation(context, key);
  for (const { lineId, statement } of decisions) {
    const request = {
      workspaceId,
      source: { conversationId, callId, lineId },
      fields: { statement, replacesId: null },
    };
    await createDecision(request, context, { shouldKeepStoredDecision: true });
  }
  for (const { lineId, ...fields } of tasks) {
    const taskId = hashText(`${callId}/${lineId}`).slice(0, 32);
    await createTask(
      { workspaceId, taskId, source: { conversationId, callId, lineId }, fields: { ...fields, status: 'open' } },
      context,
      { shouldKeepStoredTask: true },
    );
  }
  await updateMeetingDetails(context.firestore, key, { isReviewed: true });
};

/** Deleting a call's card leaves no copy of its title. */
export async function eraseMeetingTitle({ firestore }: Dependencies, change: MessageChange): Promise<void> {
  const { before, after } = change;
  if (after.deletedAt === null || before?.kind !== 'call' || !before.call.title) return;
  const call = await getCallReference(firestore, { ...change, callId: before.id }).get();
  if (call.exists) await call.ref.update({ title: FieldValue.delete() });
}
