// ─── useSsoSetup ────────────────────────────────────────────────────────────
// The workspace's saved SSO connection and its activation state.

import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { CallableResponse } from '@domain/callables';
import { useRequest } from '../common/useAction';

export function useSsoSetup(workspaceId: string): UseQueryResult<CallableResponse<'getSsoSetup'>> {
  const getSsoSetup = useRequest('getSsoSetup');
  return useQuery({
    queryKey: [workspaceId, 'ssoSetup'],
    queryFn: () => getSsoSetup({ workspaceId }),
  });
}
