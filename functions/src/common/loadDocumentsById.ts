// ─── loadDocumentsById ───────────────────────────────────────────────────────
// Reads several documents of one collection in one request.

import type { Firestore } from 'firebase-admin/firestore';
import { getDocumentConverter, type CollectionPath, type Identified } from '@domain/common/documents';

/** Omits the ids that have no document. */
export async function loadDocumentsById<Model extends Identified>(
  firestore: Firestore,
  path: CollectionPath<Model>,
  ids: string[],
): Promise<Map<string, Model>> {
  if (ids.length === 0) return new Map();
  const snapshots = await firestore.getAll(...ids.map((id) => firestore.collection(path).doc(id)));
  const models = new Map<string, Model>();
  for (const snapshot of snapshots) {
    const data = snapshot.data();
    if (data)
      models.set(snapshot.id, getDocumentConverter<Model>().fromFirestore({ id: snapshot.id, data: () => data }));
  }
  return models;
}
