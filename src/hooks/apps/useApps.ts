// ─── useApps ─────────────────────────────────────────────────────────────────
// The workspace's apps for an admin, and the changes after which they are read again.

import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import type { AppDetails, AppKey } from '@domain/apps/app';
import type { appCallables } from '@domain/apps/appCallables';
import type { CallableInput, CallableResponse } from '@domain/callables';
import { useServices } from '@/context/ServicesContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import { callFunction } from '@/services/common/requests';

type AppChange = <Name extends keyof typeof appCallables>(
  name: Name,
  input: CallableInput<Name>,
) => Promise<CallableResponse<Name>>;

export function useAppList(): UseQueryResult<CallableResponse<'listApps'>> {
  const { firebase } = useServices();
  const workspaceId = useWorkspace().id;
  return useQuery({
    queryKey: [workspaceId, 'apps'],
    queryFn: () => callFunction(firebase, 'listApps', { workspaceId }),
  });
}

export function useAppDetails({ workspaceId, appId }: AppKey): UseQueryResult<AppDetails> {
  const { firebase } = useServices();
  return useQuery({
    queryKey: [workspaceId, 'apps', appId],
    queryFn: () => callFunction(firebase, 'getAppDetails', { workspaceId, appId }),
  });
}

/** The apps are read again after a failure too, since its cause can be a stale screen or a lost response. */
export function useAppChange(): AppChange {
  const { firebase } = useServices();
  const queryClient = useQueryClient();
  const workspaceId = useWorkspace().id;
  return (name, input) =>
    callFunction(firebase, name, input).finally(() => {
      const queryKey = [workspaceId, 'apps'];
      // A deleted app's screen is about to close.
      void queryClient.invalidateQueries({ queryKey, exact: name === 'deleteApp' });
    });
}
