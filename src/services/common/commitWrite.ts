// ─── commitWrite ─────────────────────────────────────────────────────────────
// Sends a DocumentWrite to Firestore.

import type { FieldValue } from 'firebase/firestore';
import { getDocumentConverter } from '@domain/common/documents';
import { DomainError } from '@domain/common/errors';
import type { FirebaseClient } from '@/config/firebaseClient';
import {
  deleteDoc,
  deleteField,
  doc,
  getDocFromServer,
  maximum,
  serverTimestamp,
  setDoc,
  updateDoc,
  withFirebaseSdk,
} from '@/config/firebaseSdk';
import { replaceTransforms, type DocumentWrite, type FieldTransform } from './documentWrites';
import { runRequest } from './requests';

function convertTransform(transform: FieldTransform): FieldValue {
  if (transform.$transform === 'delete') return deleteField();
  return transform.$transform === 'maximum' ? maximum(transform.value) : serverTimestamp();
}

/** Settles when the server answers, and stays pending while disconnected. */
export async function commitWrite(
  firebase: FirebaseClient,
  { type, path, id, fields, onMissing }: DocumentWrite,
): Promise<void> {
  const reference = await withFirebaseSdk(() => doc(firebase.firestore, path, id));
  const data = getDocumentConverter().toFirestore(replaceTransforms(fields, convertTransform));
  try {
    if (type === 'delete') await deleteDoc(reference);
    else if (type === 'update') await updateDoc(reference, data);
    else await setDoc(reference, data, { merge: type === 'merge' });
  } catch (refusal) {
    if (!onMissing || (await runRequest(() => getDocFromServer(reference))).exists()) throw refusal;
    if (onMissing !== 'ignore') throw new DomainError(onMissing, `${reference.path} does not exist`);
  }
}
