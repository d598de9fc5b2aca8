// ─── entitlements ────────────────────────────────────────────────────────────
// Reads a workspace's current entitlements, and maintains their copy on the workspace document.

import type { Transaction } from 'firebase-admin/firestore';
import { computeEntitlements, isActiveSubscription, type Entitlements } from '@domain/billing/computeEntitlements';
import { getPurchasesPath, type Purchase } from '@domain/billing/purchase';
import { WORKSPACES_PATH } from '@domain/workspaces/workspace';
import { getCollection } from '../common/collections';
import type { Dependencies } from '../common/dependencies';

export async function loadActiveSubscriptions(
  { firestore, clock }: Dependencies,
  workspaceId: string,
  transaction?: Transaction,
): Promise<Purchase[]> {
  const query = getCollection(firestore, getPurchasesPath(workspaceId)).where(
    'expiresAt',
    '>',
    new Date(clock.getTime()),
  );
  const { docs } = await (transaction ? transaction.get(query) : query.get());
  return docs.map((document) => document.data());
}

/** Computed from the purchases, so an expired subscription takes effect before any scheduled job has run. */
export async function loadEntitlements(
  dependencies: Dependencies,
  workspaceId: string,
  transaction?: Transaction,
): Promise<Entitlements> {
  const subscriptions = await loadActiveSubscriptions(dependencies, workspaceId, transaction);
  return computeEntitlements(subscriptions, dependencies.clock.getTime());
}

export function writeEntitlementsCopy(
  { firestore, clock }: Dependencies,
  transaction: Transaction,
  workspaceId: string,
  subscriptions: Purchase[],
): void {
  const now = clock.getTime();
  const subscriptionTerms = subscriptions
    .filter((subscription) => isActiveSubscription(subscription, now))
    .map(({ productId, expiresAt }) => ({ productId, expiresAt }));
  const expiryTimes = subscriptionTerms.map(({ expiresAt }) => expiresAt);
  const { plan, storageQuotaBytes } = computeEntitlements(subscriptionTerms, now);
  transaction.update(getCollection(firestore, WORKSPACES_PATH).doc(workspaceId), {
    plan,
    storageQuotaBytes,
    subscriptionTerms,
    entitlementsExpireAt: expiryTimes.length > 0 ? new Date(Math.min(...expiryTimes)) : null,
  });
}

export async function refreshExpiredEntitlements(dependencies: Dependencies): Promise<void> {
  const { firestore, clock } = dependencies;
  const { docs } = await getCollection(firestore, WORKSPACES_PATH)
    .where('entitlementsExpireAt', '<=', new Date(clock.getTime()))
    .get();
  for (const { id } of docs) {
    await firestore.runTransaction(async (transaction) =>
      writeEntitlementsCopy(
        dependencies,
        transaction,
        id,
        await loadActiveSubscriptions(dependencies, id, transaction),
      ),
    );
  }
}
