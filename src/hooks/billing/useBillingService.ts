// ─── useBillingService ───────────────────────────────────────────────────────
// The BillingService of the active workspace.

import { useMemo } from 'react';
import { useServices, useSession } from '@/context/ServicesContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import { createBillingService, type BillingService } from '@/services/billing/billingService';

export function useBillingService(): BillingService {
  const { firebase, storeBinding } = useServices();
  const { outbox } = useSession();
  const { id: workspaceId } = useWorkspace();
  return useMemo(
    () => createBillingService(firebase, storeBinding, outbox, workspaceId),
    [firebase, storeBinding, outbox, workspaceId],
  );
}
