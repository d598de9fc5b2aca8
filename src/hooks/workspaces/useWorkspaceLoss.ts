// ─── useWorkspaceLoss ────────────────────────────────────────────────────────
// The reason that the active workspace became unavailable on this device.

import { useQuery, type QueryClient } from '@tanstack/react-query';
import type { CallableResponse } from '@domain/callables';
import { useServices } from '@/context/ServicesContext';
import { ACCOUNT_SCOPE } from '@/services/common/liveQueries';
import { callFunction } from '@/services/common/requests';
import { useSessionState } from '../auth/useSessionState';

interface WorkspaceLossState {
  loss: CallableResponse<'getWorkspaceLoss'> | undefined;
  dismissLoss: () => void;
}

function getLossQueryKey(workspaceId: string): string[] {
  return [ACCOUNT_SCOPE, 'workspaceLoss', workspaceId];
}

/** For a loss that the user has requested on this device. */
export function suppressWorkspaceLoss(queryClient: QueryClient, workspaceId: string): void {
  const queryKey = getLossQueryKey(workspaceId);
  void queryClient.cancelQueries({ queryKey }).then(() => queryClient.setQueryData(queryKey, null));
}

export function useWorkspaceLoss(): WorkspaceLossState {
  const { firebase, sessionController } = useServices();
  const workspaceId = useSessionState(({ lostWorkspaceId }) => lostWorkspaceId ?? '');
  const { data: loss } = useQuery({
    queryKey: getLossQueryKey(workspaceId),
    queryFn: () => callFunction(firebase, 'getWorkspaceLoss', { workspaceId }),
    enabled: workspaceId !== '',
    staleTime: Infinity,
  });
  return { loss, dismissLoss: () => sessionController.store.setState({ lostWorkspaceId: null }) };
}
