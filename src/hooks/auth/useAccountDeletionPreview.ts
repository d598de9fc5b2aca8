// ─── useAccountDeletionPreview ──────────────────────────────────────────────
// The effect of deleting the account on each of the user's workspaces.

import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { CallableResponse } from '@domain/callables';
import { ACCOUNT_SCOPE } from '@/services/common/liveQueries';
import { useRequest } from '../common/useAction';
import { useIsScreenVisible } from '../common/useLayout';

export function useAccountDeletionPreview(): UseQueryResult<CallableResponse<'previewAccountDeletion'>> {
  const previewAccountDeletion = useRequest('previewAccountDeletion');
  return useQuery({
    queryKey: [ACCOUNT_SCOPE, 'accountDeletion'],
    queryFn: () => previewAccountDeletion({}),
    enabled: useIsScreenVisible(),
    gcTime: 0,
  });
}
