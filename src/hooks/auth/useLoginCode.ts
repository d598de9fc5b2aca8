// ─── useLoginCode ────────────────────────────────────────────────────────────
// Creates a login code for another device, or exchanges one for a session on this device.

import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { CallableResponse } from '@domain/callables';
import { ACCOUNT_SCOPE } from '@/services/common/liveQueries';
import { useRequest, type RequestFunction } from '../common/useAction';
import { useIsScreenVisible } from '../common/useLayout';

/** The code is replaced every `refreshIntervalMs` while the screen is visible. */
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

export function useExchangeLoginCode(): RequestFunction<'exchangeLoginCode'> {
  return useRequest('exchangeLoginCode');
}
