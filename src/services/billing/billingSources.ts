// ─── billingSources ──────────────────────────────────────────────────────────
// Reads a workspace's purchases and entitlements.

import type { Query } from 'firebase/firestore';
import { computeEntitlements, type Entitlements } from '@domain/billing/computeEntitlements';
import { getPurchasesPath, type Purchase } from '@domain/billing/purchase';
import type { Stored } from '@domain/common/documents';
import type { FirebaseClient } from '@/config/firebaseClient';
import { getDocsFromServer, limit, orderBy, query, where } from '@/config/firebaseSdk';
import { getCollection, subscribeToQuery } from '../common/collections';
import type { LiveSource } from '../common/liveQueries';
import { runRequest } from '../common/requests';

function buildSubscriptionsQuery(firebase: FirebaseClient, workspaceId: string): Query<Purchase, Stored<Purchase>> {
  return query(getCollection(firebase, getPurchasesPath(workspaceId)), where('kind', '==', 'subscription'));
}

export async function fetchEntitlements(firebase: FirebaseClient, workspaceId: string): Promise<Entitlements> {
  const { docs } = await runRequest(() => getDocsFromServer(buildSubscriptionsQuery(firebase, workspaceId)));
  const subscriptions = docs.map((document) => document.data());
  return computeEntitlements(subscriptions, Date.now());
}

export function createSubscriptionsSource(workspaceId: string): LiveSource<Purchase[]> {
  return {
    key: [workspaceId, 'subscriptions'],
    isPersistent: true,
    subscribe: (firebase, observer) => subscribeToQuery(buildSubscriptionsQuery(firebase, workspaceId), observer),
  };
}

/** The latest `maxCount` purchases, newest first. */
export function createPurchaseHistorySource(workspaceId: string, maxCount: number): LiveSource<Purchase[]> {
  return {
    key: [workspaceId, 'purchaseHistory', String(maxCount)],
    isPersistent: true,
    subscribe: (firebase, observer) =>
      subscribeToQuery(
        query(getCollection(firebase, getPurchasesPath(workspaceId)), orderBy('createdAt', 'desc'), limit(maxCount)),
        observer,
      ),
  };
}
