// ─── callHeartbeats ──────────────────────────────────────────────────────────
// One server-only document per connection. It is separate from the call's document, so a heartbeat fires no listener.

import type { CollectionReference, DocumentReference, Firestore } from 'firebase-admin/firestore';
import type { CallKey } from '@domain/calls/call';
import type { CollectionPath, Stored } from '@domain/common/documents';
import { getCollection } from '../common/collections';

export interface CallHeartbeat extends CallKey {
  id: string;
  userId: string;
  sessionId: string;
  receivedAt: number;
}

const CALL_HEARTBEATS_PATH: CollectionPath<CallHeartbeat> = 'callHeartbeats';

export function getHeartbeats(firestore: Firestore): CollectionReference<CallHeartbeat, Stored<CallHeartbeat>> {
  return getCollection(firestore, CALL_HEARTBEATS_PATH);
}

export function getHeartbeatReference(
  firestore: Firestore,
  callId: string,
  userId: string,
): DocumentReference<CallHeartbeat, Stored<CallHeartbeat>> {
  return getHeartbeats(firestore).doc(`${callId}:${userId}`);
}
