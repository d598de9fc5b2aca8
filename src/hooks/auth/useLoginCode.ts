// ─── useLoginCode ───────────────────────────────────────────────────────────
// A login code for another device, replaced every `refreshIntervalMs` while the screen is visible.

import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { CallableResponse } from '@domain/callables';
import { ACCOUNT_SCOPE } from '@/services/common/liveQueries';
import { useRequest } from '../common/useAction';
import { useIsScreenVisible } from '../common/useLayout';

export function useLoginCode(refreshIntervalMs: number): UseQueryResult<CallableResponse<'createLoginCode'>> {
  const createLoginCode = useRequest('createLoginCode');
  return useQuery({
    queryKey: [ACCOUNT_SCOPE, 'loginCode'],
    queryFn: () => createLoginCode({}),
    enabled: useIsScreenVisible(),
    refetchInterval: refreshIntervalMs,
    gcTime: 0,
  });
}
