// ─── useBillingService ───────────────────────────────────────────────────────
// The BillingService of the active workspace, and the store's products.

import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useServices, useSession } from '@/context/ServicesContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import { createBillingService, type BillingService } from '@/services/billing/billingService';
import type { StoreProduct } from '@/services/billing/storeBinding';
import { ACCOUNT_SCOPE } from '@/services/common/liveQueries';

export function useBillingService(): BillingService {
  const { firebase, storeBinding } = useServices();
  const { outbox } = useSession();
  const { id: workspaceId } = useWorkspace();
  return useMemo(
    () => createBillingService(firebase, storeBinding, outbox, workspaceId),
    [firebase, storeBinding, outbox, workspaceId],
  );
}

export function useStoreProducts(): UseQueryResult<StoreProduct[]> {
  const { isStoreAvailable, listProducts } = useBillingService();
  return useQuery({ queryKey: [ACCOUNT_SCOPE, 'storeProducts'], queryFn: listProducts, enabled: isStoreAvailable });
}
