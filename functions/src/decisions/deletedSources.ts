// ─── deletedSources ──────────────────────────────────────────────────────────
// When a source is deleted, a decision that quotes it is deleted too, and one with its own text remains without a
// source.

import type { Firestore } from 'firebase-admin/firestore';
import type { CallKey } from '@domain/calls/call';
import { getDecisionsPath, type DecisionKey } from '@domain/decisions/decision';
import { getLineSourceId } from '@domain/meetings/meetingLines';
import { getCollection } from '../common/collections';
import type { Dependencies } from '../common/dependencies';
import type { MessageChange } from '../messages/messageChange';
import { getDecisionReference, removeDecision } from './decisionStore';

function detachDecision(firestore: Firestore, key: DecisionKey, conversationId: string): Promise<void> {
  const reference = getDecisionReference(firestore, key);
  return firestore.runTransaction(async (transaction) => {
    const decision = (await transaction.get(reference)).data();
    // The move of an imported DM removes the messages under its old id.
    if (decision?.sourceConversationId !== conversationId) return;
    if (decision.isQuotation) await removeDecision(firestore, transaction, decision);
    else transaction.update(reference, { isSourceDeleted: true });
  });
}

export async function detachMessageDecision({ firestore }: Dependencies, change: MessageChange): Promise<void> {
  const { workspaceId, conversationId, before, after } = change;
  if (after.deletedAt !== null && before?.decision)
    await detachDecision(firestore, { workspaceId, decisionId: before.decision.id }, conversationId);
}

/** `sourceId` names the section or the summary that is being erased. */
export async function detachLineDecisions(firestore: Firestore, key: CallKey, sourceId: string): Promise<void> {
  const { workspaceId, conversationId, callId } = key;
  const { docs } = await getCollection(firestore, getDecisionsPath(workspaceId))
    .where('sourceCallId', '==', callId)
    .get();
  for (const { id: decisionId, sourceLineId } of docs.map((snapshot) => snapshot.data())) {
    if (sourceLineId !== null && getLineSourceId(sourceLineId) === sourceId)
      await detachDecision(firestore, { workspaceId, decisionId }, conversationId);
  }
}
