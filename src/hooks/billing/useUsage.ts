// ─── useUsage ────────────────────────────────────────────────────────────────
// The workspace's storage figure and balances. Each upload and charge costs a read, so only the components that show
// them subscribe.

import type { WorkspaceUsage } from '@domain/billing/usage';
import { useHasPermission, useWorkspace } from '@/context/WorkspaceContext';
import type { LiveResult } from '@/services/common/liveQueries';
import { createUsageSource } from '@/services/workspaces/workspaceSources';
import { useLiveQuery } from '../common/useLiveQuery';

export function useUsage(): LiveResult<WorkspaceUsage | null> {
  const source = createUsageSource(useWorkspace().id);
  return useLiveQuery(useHasPermission('makePurchases') ? source : null);
}
