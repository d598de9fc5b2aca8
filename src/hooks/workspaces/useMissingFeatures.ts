// ─── useMissingFeatures ──────────────────────────────────────────────────────
// The features that the deployment has not set up. The list is empty until it has loaded.

import { useQuery } from '@tanstack/react-query';
import type { OptionalFeature } from '@domain/workspaces/workspaceCallables';
import { useSession } from '@/context/ServicesContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import { callFunction } from '@/services/common/requests';

export function useMissingFeatures(): OptionalFeature[] {
  const { firebase } = useSession();
  const workspaceId = useWorkspace().id;
  const { data = [] } = useQuery({
    queryKey: [workspaceId, 'missingFeatures'],
    queryFn: () => callFunction(firebase, 'listMissingFeatures', { workspaceId }),
    refetchOnReconnect: false,
    refetchOnWindowFocus: false,
  });
  return data;
}
