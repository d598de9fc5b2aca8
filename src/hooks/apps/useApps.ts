// ─── useApps ─────────────────────────────────────────────────────────────────
// The workspace's apps for an admin, and the changes after which they are read again.

import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import type { AppDetails, AppKey } from '@domain/apps/app';
import type { appCallables } from '@domain/apps/appCallables';
import type { CallableResponse } from '@domain/callables';
import { useServices } from '@/context/ServicesContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import { callFunction } from '@/services/common/requests';
import type { RequestFunction } from '../common/useAction';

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
function useAppChange<Name extends keyof typeof appCallables>(name: Name): RequestFunction<Name> {
  const { firebase } = useServices();
  const queryClient = useQueryClient();
  const workspaceId = useWorkspace().id;
  return (input) =>
    callFunction(firebase, name, input).finally(() => {
      const queryKey = [workspaceId, 'apps'];
      // A deleted app's screen is about to close.
      void queryClient.invalidateQueries({ queryKey, exact: name === 'deleteApp' });
    });
}

export function useRotateAppCredentials(): RequestFunction<'rotateAppCredentials'> {
  return useAppChange('rotateAppCredentials');
}

export function useRevokeAppCredentials(): RequestFunction<'revokeAppCredentials'> {
  return useAppChange('revokeAppCredentials');
}

export function useRotateWebhookUrl(): RequestFunction<'rotateWebhookUrl'> {
  return useAppChange('rotateWebhookUrl');
}

export function useRevokeWebhookUrl(): RequestFunction<'revokeWebhookUrl'> {
  return useAppChange('revokeWebhookUrl');
}

export function useSendAppTestMessage(): RequestFunction<'sendAppTestMessage'> {
  return useAppChange('sendAppTestMessage');
}

export function useRemoveAppFromChannel(): RequestFunction<'removeAppFromChannel'> {
  return useAppChange('removeAppFromChannel');
}

export function useAddAppToChannel(): RequestFunction<'addAppToChannel'> {
  return useAppChange('addAppToChannel');
}

export function useGetAppDetails(): RequestFunction<'getAppDetails'> {
  return useAppChange('getAppDetails');
}

export function useSetAppCommand(): RequestFunction<'setAppCommand'> {
  return useAppChange('setAppCommand');
}

export function useRemoveAppCommand(): RequestFunction<'removeAppCommand'> {
  return useAppChange('removeAppCommand');
}

export function useRenameApp(): RequestFunction<'renameApp'> {
  return useAppChange('renameApp');
}

export function useDeleteApp(): RequestFunction<'deleteApp'> {
  return useAppChange('deleteApp');
}

export function useSetAppPicture(): RequestFunction<'setAppPicture'> {
  return useAppChange('setAppPicture');
}

export function useSetAppEvents(): RequestFunction<'setAppEvents'> {
  return useAppChange('setAppEvents');
}

export function useCreateApp(): RequestFunction<'createApp'> {
  return useAppChange('createApp');
}
