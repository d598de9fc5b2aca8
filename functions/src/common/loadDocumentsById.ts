// ─── loadDocumentsById ───────────────────────────────────────────────────────
// Reads several documents of one collection in one request.

import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { getDocumentConverter, type CollectionPath, type Identified } from '@domain/common/documents';

/** Omits the ids that have no document. */
export async function loadDocumentsById<Model extends Identified>(
  firestore: Firestore,
  path: CollectionPath<Model>,
  ids: string[],
  transaction?: Transaction,
): Promise<Map<string, Model>> {
  if (ids.length === 0) return new Map();
  const references = ids.map((id) => firestore.collection(path).doc(id));
  const snapshots = await (transaction ? transaction.getAll(...references) : firestore.getAll(...references));
  const models = new Map<string, Model>();
  for (const snapshot of snapshots) {
    const data = snapshot.data();
    if (data)
      models.set(snapshot.id, getDocumentConverter<Model>().fromFirestore({ id: snapshot.id, data: () => data }));
  }
  return models;
}
