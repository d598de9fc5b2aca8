// ─── migration ───────────────────────────────────────────────────────────────
// The type of a migration, and the paged scan of a collection group that most migrations consist of.

import { FieldPath, type DocumentData, type DocumentReference, type Transaction } from 'firebase-admin/firestore';
import type { Dependencies } from '../common/dependencies';
import type { StepResult } from '../jobs/jobStore';

const PAGE_SIZE = 100;

/** One step of a migration. `cursor` is null at first, and then the previous step's `nextCursor`. */
export type Migration = (dependencies: Dependencies, cursor: string | null) => Promise<StepResult<string>>;

export interface DocumentContext {
  dependencies: Dependencies;
  reference: DocumentReference;
  /** For reads only, since a transaction's reads must precede its writes. */
  transaction: Transaction;
}

/** Fields for `update()`, a function that makes any other writes, or null for no change. */
type DocumentChanges = DocumentData | ((transaction: Transaction) => void) | null;

/**
 * Applies `getChanges` to each document of every collection named `collectionId`, a page per transaction.
 * `data` is as stored, with Timestamps and without `id`. A document can already have the new format.
 */
export function migrateDocuments<Data = DocumentData>(
  collectionId: string,
  getChanges: (data: Data, context: DocumentContext) => DocumentChanges | Promise<DocumentChanges>,
): Migration {
  return async (dependencies, cursor) => {
    const query = dependencies.firestore
      .collectionGroup(collectionId)
      .orderBy(FieldPath.documentId())
      .select()
      .limit(PAGE_SIZE);
    const references = (await (cursor === null ? query : query.startAfter(cursor)).get()).docs.map(({ ref }) => ref);
    if (references.length === 0) return { nextCursor: null };
    return {
      nextCursor: references[PAGE_SIZE - 1]?.path ?? null,
      processedCount: references.length,
      writeChanges: async (transaction) => {
        const results = await Promise.all(
          (await transaction.getAll(...references)).map(async (snapshot) => {
            const reference = snapshot.ref;
            const context = { dependencies, reference, transaction };
            return { reference, changes: snapshot.exists ? await getChanges(snapshot.data() as Data, context) : null };
          }),
        );
        for (const { reference, changes } of results) {
          if (typeof changes === 'function') changes(transaction);
          else if (changes) transaction.update(reference, changes);
        }
      },
    };
  };
}

/** Returns the top-level fields to update, or null for no change. */
export type FieldConverter = (
  data: DocumentData,
  context: DocumentContext,
) => DocumentData | null | Promise<DocumentData | null>;

/** Applies several converters in one scan, with one write per document. Each sees the fields of those before it. */
export function migrateFields(collectionId: string, converters: FieldConverter[]): Migration {
  return migrateDocuments(collectionId, async (data, context) => {
    const changes: DocumentData = {};
    for (const convertFields of converters)
      Object.assign(changes, await convertFields({ ...data, ...changes }, context));
    return Object.keys(changes).length > 0 ? changes : null;
  });
}
