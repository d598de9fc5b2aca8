// ─── storageQuota ────────────────────────────────────────────────────────────
// The only writes to a workspace's `storageUsedBytes`.

import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import { DomainError } from '@domain/common/errors';
import { loadEntitlements } from '../billing/entitlements';
import { requireData } from '../common/collections';
import type { Dependencies } from '../common/dependencies';
import { getUsageReference } from '../common/usage';

/** Throws `storage-quota-exceeded`. The quota is computed here, so an expired subscription takes effect at once. */
export async function assertStorageAvailable(
  dependencies: Dependencies,
  workspaceId: string,
  sizeBytes: number,
  transaction?: Transaction,
): Promise<void> {
  const reference = getUsageReference(dependencies.firestore, workspaceId);
  const [usage, { storageQuotaBytes }] = await Promise.all([
    transaction ? transaction.get(reference) : reference.get(),
    loadEntitlements(dependencies, workspaceId, transaction),
  ]);
  const storageUsedBytes = requireData(usage).storageUsedBytes + sizeBytes;
  if (storageUsedBytes > storageQuotaBytes) {
    throw new DomainError(
      'storage-quota-exceeded',
      `storageUsedBytes ${storageUsedBytes} would exceed storageQuotaBytes ${storageQuotaBytes}`,
    );
  }
}

export async function reserveStorage(
  dependencies: Dependencies,
  transaction: Transaction,
  workspaceId: string,
  sizeBytes: number,
): Promise<void> {
  await assertStorageAvailable(dependencies, workspaceId, sizeBytes, transaction);
  transaction.update(getUsageReference(dependencies.firestore, workspaceId), {
    storageUsedBytes: FieldValue.increment(sizeBytes),
  });
}

export function releaseStorage(
  { firestore }: Dependencies,
  transaction: Transaction,
  workspaceId: string,
  sizeBytes: number,
): void {
  transaction.update(getUsageReference(firestore, workspaceId), {
    storageUsedBytes: FieldValue.increment(-sizeBytes),
  });
}
