// ─── useWorkspaceSettings ────────────────────────────────────────────────────
// The data and the requests of the workspace's administration screens.

import { useQuery } from '@tanstack/react-query';
import type { OptionalFeature } from '@domain/workspaces/workspaceCallables';
import { useSession } from '@/context/ServicesContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import { callFunction } from '@/services/common/requests';
import { useCallable, useRequest, type CallableMutation, type RequestFunction } from '../common/useAction';

/** The features that the deployment has not set up. The list is empty until it has loaded. */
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

export function useUpdateWorkspace(): RequestFunction<'updateWorkspace'> {
  return useRequest('updateWorkspace');
}

export function useUpdateWorkspaceMutation(): CallableMutation<'updateWorkspace'> {
  return useCallable('updateWorkspace');
}

export function useSetDefaultChannels(): RequestFunction<'setDefaultChannels'> {
  return useRequest('setDefaultChannels');
}

export function useSetMemberRole(): RequestFunction<'setMemberRole'> {
  return useRequest('setMemberRole');
}
