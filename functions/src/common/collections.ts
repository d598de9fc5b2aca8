// ─── collections ─────────────────────────────────────────────────────────────
// Typed access to Firestore through the Admin SDK.

import type {
  CollectionGroup,
  CollectionReference,
  DocumentData,
  DocumentSnapshot,
  Firestore,
} from 'firebase-admin/firestore';
import { getDocumentConverter, type CollectionPath, type Identified, type Stored } from '@domain/common/documents';
import { DomainError } from '@domain/common/errors';

export function getCollection<Model extends Identified>(
  firestore: Firestore,
  path: CollectionPath<Model>,
): CollectionReference<Model, Stored<Model>> {
  return firestore.collection(path).withConverter<Model, Stored<Model>>(getDocumentConverter<Model>());
}

export function getCollectionGroup<Model extends Identified>(
  firestore: Firestore,
  collectionId: string,
): CollectionGroup<Model, Stored<Model>> {
  return firestore.collectionGroup(collectionId).withConverter<Model, Stored<Model>>(getDocumentConverter<Model>());
}

/** Returns the snapshot's data, or throws `not-found`. */
export function requireData<Model, StoredModel extends DocumentData>(
  snapshot: DocumentSnapshot<Model, StoredModel>,
): Model {
  const data = snapshot.data();
  if (data === undefined) throw new DomainError('not-found', `Document ${snapshot.ref.path} does not exist`);
  return data;
}
