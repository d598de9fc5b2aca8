// ─── purgeStep ───────────────────────────────────────────────────────────────
// One step of a purge, and the paged deletion that most steps consist of.

import type { DocumentData, Query } from 'firebase-admin/firestore';
import type { Dependencies } from '../common/dependencies';

const PAGE_SIZE = 100;

/** `subjectId` is a user id or a workspace id. Must be idempotent: an interrupted job restarts at its first step. */
export type PurgeStep = (dependencies: Dependencies, subjectId: string) => Promise<unknown>;

/** A document is deleted only after `releaseResources` has resolved for it. */
export async function deleteQueryResults<Model, StoredModel extends DocumentData>(
  query: Query<Model, StoredModel>,
  releaseResources?: (model: Model) => Promise<void>,
): Promise<void> {
  let documentCount: number;
  do {
    const { docs } = await query.limit(PAGE_SIZE).get();
    await Promise.all(
      docs.map(async (document) => {
        await releaseResources?.(document.data());
        await document.ref.delete();
      }),
    );
    documentCount = docs.length;
  } while (documentCount === PAGE_SIZE);
}

/** Returns a step that deletes the documents of `collectionPath` whose `fieldName` equals the subject's id. */
export function createDeletionStep(collectionPath: string, fieldName: string): PurgeStep {
  return ({ firestore }, subjectId) =>
    deleteQueryResults(firestore.collection(collectionPath).where(fieldName, '==', subjectId));
}
