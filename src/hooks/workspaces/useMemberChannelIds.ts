// ─── useMemberChannelIds ────────────────────────────────────────────────────
// The ids of the channels that a member has joined.

import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { CallableInput, CallableResponse } from '@domain/callables';
import { useRequest } from '../common/useAction';

export function useMemberChannelIds(
  params: CallableInput<'listMemberChannels'>,
): UseQueryResult<CallableResponse<'listMemberChannels'>> {
  const listMemberChannels = useRequest('listMemberChannels');
  return useQuery({
    queryKey: [params.workspaceId, 'memberChannels', params.userId],
    queryFn: () => listMemberChannels(params),
    gcTime: 0,
  });
}
