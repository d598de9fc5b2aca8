// ─── decisionStore ───────────────────────────────────────────────────────────
// Writes decisions together with their messages' marks and the decisions that they replace.

import { compact } from 'es-toolkit';
import { FieldValue, type DocumentReference, type Firestore, type Transaction } from 'firebase-admin/firestore';
import type { Stored } from '@domain/common/documents';
import { getDecisionKey, getDecisionsPath, type Decision, type DecisionKey } from '@domain/decisions/decision';
import { getSourceLocation } from '@domain/tasks/recordSource';
import { getCollection } from '../common/collections';
import { getMessageReference } from '../messages/messageStore';

export function getDecisionReference(
  firestore: Firestore,
  key: DecisionKey,
): DocumentReference<Decision, Stored<Decision>> {
  return getCollection(firestore, getDecisionsPath(key.workspaceId)).doc(key.decisionId);
}

/** Undefined for a null `decisionId`. */
export async function loadDecision(
  firestore: Firestore,
  transaction: Transaction,
  workspaceId: string,
  decisionId: string | null,
): Promise<Decision | undefined> {
  if (decisionId === null) return undefined;
  return (await transaction.get(getDecisionReference(firestore, { workspaceId, decisionId }))).data();
}

/** Stores `decisions` and deletes `deletedDecision`. It reads first, so `transaction` must not have written. */
export async function writeDecisions(
  firestore: Firestore,
  transaction: Transaction,
  decisions: Decision[],
  deletedDecision?: Decision,
): Promise<void> {
  const entries = await Promise.all(
    compact([...decisions, deletedDecision]).map(async (decision) => {
      const location = getSourceLocation(decision);
      return { decision, snapshot: location && (await transaction.get(getMessageReference(firestore, location))) };
    }),
  );
  for (const { decision, snapshot } of entries) {
    const reference = getDecisionReference(firestore, getDecisionKey(decision));
    const isDeleted = decision === deletedDecision;
    if (isDeleted) transaction.delete(reference);
    else transaction.set(reference, decision);
    if (snapshot?.data()?.deletedAt !== null) continue;
    transaction.update(snapshot.ref, {
      decision: isDeleted ? FieldValue.delete() : { id: decision.id, isReplaced: decision.replacedById !== null },
      updatedAt: FieldValue.serverTimestamp(),
    });
  }
}

/** The decision that `decision` replaced becomes current again, or is linked to the successor of `decision`. */
export async function removeDecision(
  firestore: Firestore,
  transaction: Transaction,
  decision: Decision,
): Promise<void> {
  const { workspaceId, replacesId, replacedById } = decision;
  const previousDecision = await loadDecision(firestore, transaction, workspaceId, replacesId);
  const nextDecision = await loadDecision(firestore, transaction, workspaceId, replacedById);
  const neighbors = compact([
    previousDecision && { ...previousDecision, replacedById },
    nextDecision && { ...nextDecision, replacesId },
  ]);
  await writeDecisions(firestore, transaction, neighbors, decision);
}
