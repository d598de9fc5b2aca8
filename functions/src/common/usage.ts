// ─── usage ───────────────────────────────────────────────────────────────────
// The reference to a workspace's usage counters.

import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import { getUsagePath, USAGE_ID, type WorkspaceUsage } from '@domain/billing/usage';
import type { Stored } from '@domain/common/documents';
import { getCollection } from './collections';

export function getUsageReference(
  firestore: Firestore,
  workspaceId: string,
): DocumentReference<WorkspaceUsage, Stored<WorkspaceUsage>> {
  return getCollection(firestore, getUsagePath(workspaceId)).doc(USAGE_ID);
}
