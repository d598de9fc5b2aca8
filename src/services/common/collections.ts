// ─── collections ─────────────────────────────────────────────────────────────
// Typed Firestore references and listeners.

import type { CollectionReference, DocumentData, DocumentReference, Query } from 'firebase/firestore';
import { getDocumentConverter, type CollectionPath, type Identified, type Stored } from '@domain/common/documents';
import { SECOND_MS } from '@domain/common/durations';
import type { FirebaseClient } from '@/config/firebaseClient';
import { collection, doc, onSnapshot, withFirebaseSdk } from '@/config/firebaseSdk';

/**
 * The overlap by which a listener on `updatedAt` starts before its cursor. A server timestamp is taken before its
 * commit, which can wait 20 seconds for a lock, so a write can become visible after a later-stamped one.
 */
export const CURSOR_OVERLAP_MS = 30 * SECOND_MS;
const MAX_RESTART_DELAY_MS = 60 * SECOND_MS;

export interface Observer<Data> {
  onData: (data: Data) => void;
  onError: (error: unknown) => void;
}

export type Unsubscribe = () => void;

/** Firestore never restarts a listener that has failed. `failureCount` counts its earlier consecutive failures. */
export function getRestartDelay(failureCount: number): number {
  return Math.min(SECOND_MS * 2 ** failureCount, MAX_RESTART_DELAY_MS);
}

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

/** Calls `subscribe` once the SDK has loaded, unless the returned function has been called by then. */
export function subscribeWithSdk(subscribe: () => Unsubscribe, onError: Observer<never>['onError']): Unsubscribe {
  let isStopped = false;
  let unsubscribe: Unsubscribe | undefined;
  withFirebaseSdk(() => {
    if (!isStopped) unsubscribe = subscribe();
  }).catch(onError);
  return () => {
    isStopped = true;
    unsubscribe?.();
  };
}

/** Emits nothing before the server has responded: offline, the SDK's empty memory cache is not a result. */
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
