// ─── useBillingService ───────────────────────────────────────────────────────
// The BillingService of the active workspace.

import { useMemo } from 'react';
import { useServices } from '@/context/ServicesContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import { createBillingService, type BillingService } from '@/services/billing/billingService';

export function useBillingService(): BillingService {
  const { firebase, storeBinding } = useServices();
  const { id: workspaceId } = useWorkspace();
  return useMemo(
    () => createBillingService(firebase, storeBinding, workspaceId),
    [firebase, storeBinding, workspaceId],
  );
}
