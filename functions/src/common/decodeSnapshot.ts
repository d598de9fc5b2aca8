// ─── decodeSnapshot ──────────────────────────────────────────────────────────
// Converts a snapshot that has no converter, such as a trigger's, to a domain object.

import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { getDocumentConverter, type Identified } from '@domain/common/documents';

/** Returns null when the document does not exist. */
export function decodeSnapshot<Model extends Identified>(snapshot: DocumentSnapshot | undefined): Model | null {
  const data = snapshot?.data();
  return snapshot && data ? getDocumentConverter<Model>().fromFirestore({ id: snapshot.id, data: () => data }) : null;
}
