// ─── collections ─────────────────────────────────────────────────────────────
// Typed Firestore references and listeners.

import {
  collection,
  doc,
  onSnapshot,
  type CollectionReference,
  type DocumentData,
  type DocumentReference,
  type Query,
} from 'firebase/firestore';
import { getDocumentConverter, type CollectionPath, type Identified, type Stored } from '@domain/common/documents';
import type { FirebaseClient } from '@/config/firebaseClient';

/**
 * How far before its cursor a listener on `updatedAt` starts. A server timestamp is taken before its
 * commit, so a write can become visible after a later-stamped one.
 */
export const CURSOR_OVERLAP_MS = 3000;

export interface Observer<Data> {
  onData: (data: Data) => void;
  onError: (error: unknown) => void;
}

export type Unsubscribe = () => void;

export function getCollection<Model extends Identified>(
  { firestore }: FirebaseClient,
  path: CollectionPath<Model>,
): CollectionReference<Model, Stored<Model>> {
  return collection(firestore, path).withConverter<Model, Stored<Model>>(getDocumentConverter<Model>());
}

export function getDocumentReference<Model extends Identified>(
  firebase: FirebaseClient,
  path: CollectionPath<Model>,
  id: string,
): DocumentReference<Model, Stored<Model>> {
  return doc(getCollection(firebase, path), id);
}

/** Emits nothing before the server has answered: offline, the SDK's empty memory cache is not a result. */
export function subscribeToQuery<Model, StoredModel extends DocumentData>(
  query: Query<Model, StoredModel>,
  { onData, onError }: Observer<Model[]>,
): Unsubscribe {
  let hasServerResult = false;
  return onSnapshot(
    query,
    { includeMetadataChanges: true },
    (snapshot) => {
      if (hasServerResult ? snapshot.docChanges().length === 0 : snapshot.metadata.fromCache) return;
      hasServerResult = true;
      onData(snapshot.docs.map((document) => document.data()));
    },
    onError,
  );
}

/** As `subscribeToQuery`. Emits null for a document that does not exist. */
export function subscribeToDocument<Model, StoredModel extends DocumentData>(
  reference: DocumentReference<Model, StoredModel>,
  { onData, onError }: Observer<Model | null>,
): Unsubscribe {
  let hasServerResult = false;
  return onSnapshot(
    reference,
    { includeMetadataChanges: true },
    (snapshot) => {
      hasServerResult ||= !snapshot.metadata.fromCache;
      if (hasServerResult) onData(snapshot.data() ?? null);
    },
    onError,
  );
}
