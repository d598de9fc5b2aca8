// ─── loadRetentionPolicy ─────────────────────────────────────────────────────
// The workspace's policy on the age of messages, which the retention job and imports both apply.

import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { DEFAULT_RETENTION_POLICY, type RetentionPolicy } from '@domain/retention/retentionPolicy';
import { WORKSPACES_PATH } from '@domain/workspaces/workspace';
import { getCollection } from '../common/collections';

export async function loadRetentionPolicy(
  firestore: Firestore,
  workspaceId: string,
  transaction?: Transaction,
): Promise<RetentionPolicy> {
  const reference = getCollection(firestore, WORKSPACES_PATH).doc(workspaceId);
  return (
    (await (transaction ? transaction.get(reference) : reference.get())).data()?.retentionPolicy ??
    DEFAULT_RETENTION_POLICY
  );
}
