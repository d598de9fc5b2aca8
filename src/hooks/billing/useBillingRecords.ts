// ─── useBillingRecords ───────────────────────────────────────────────────────
// The workspace's storage figure and balances, its subscriptions and its purchases.

import type { Purchase } from '@domain/billing/purchase';
import type { WorkspaceUsage } from '@domain/billing/usage';
import { useHasPermission, useWorkspace } from '@/context/WorkspaceContext';
import { createPurchaseHistorySource, createSubscriptionsSource } from '@/services/billing/billingSources';
import type { LiveResult } from '@/services/common/liveResultStore';
import { createUsageSource } from '@/services/workspaces/workspaceSources';
import { useLiveQuery } from '../common/useLiveQuery';

/** Each upload and charge costs a read, so only the components that show the usage subscribe. */
export function useUsage(): LiveResult<WorkspaceUsage | null> {
  const source = createUsageSource(useWorkspace().id);
  return useLiveQuery(useHasPermission('makePurchases') ? source : null);
}

export function useSubscriptions(): LiveResult<Purchase[]> {
  return useLiveQuery(createSubscriptionsSource(useWorkspace().id));
}

export function usePurchaseHistory(maxCount: number): LiveResult<Purchase[]> {
  return useLiveQuery(createPurchaseHistorySource(useWorkspace().id, maxCount));
}
