// ─── purgeStep ───────────────────────────────────────────────────────────────
// One step of a purge, and the paged deletion that most steps consist of.

import type { DocumentData, Query } from 'firebase-admin/firestore';
import type { Dependencies } from '../common/dependencies';

export const PURGE_PAGE_SIZE = 100;
export const INCOMPLETE = Symbol('incomplete');

/**
 * `subjectId` is a user id or a workspace id. A step must be idempotent and bounded.
 * It runs again for as long as it resolves to INCOMPLETE.
 */
export type PurgeStep = (dependencies: Dependencies, subjectId: string) => Promise<unknown>;

/** A document is deleted only after `releaseResources` has resolved for it. */
export async function deleteQueryPage<Model, StoredModel extends DocumentData>(
  query: Query<Model, StoredModel>,
  releaseResources?: (model: Model) => Promise<void>,
): Promise<typeof INCOMPLETE | null> {
  const { docs } = await query.limit(PURGE_PAGE_SIZE).get();
  await Promise.all(
    docs.map(async (document) => {
      await releaseResources?.(document.data());
      await document.ref.delete();
    }),
  );
  return docs.length === PURGE_PAGE_SIZE ? INCOMPLETE : null;
}

/** Returns a step that deletes the documents of `collectionPath` whose `fieldName` equals the subject's id. */
export function createDeletionStep(collectionPath: string, fieldName: string): PurgeStep {
  return ({ firestore }, subjectId) =>
    deleteQueryPage(firestore.collection(collectionPath).where(fieldName, '==', subjectId));
}
