// ─── useAccountDeletion ──────────────────────────────────────────────────────
// Previews and requests the deletion of the user's account.

import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { CallableInput, CallableResponse } from '@domain/callables';
import { useServices, useSession } from '@/context/ServicesContext';
import { ACCOUNT_SCOPE } from '@/services/common/liveQueries';
import { useRequest } from '../common/useAction';
import { useIsScreenVisible } from '../common/useLayout';

/** The effect of the deletion on each of the user's workspaces. */
export function useAccountDeletionPreview(): UseQueryResult<CallableResponse<'previewAccountDeletion'>> {
  const previewAccountDeletion = useRequest('previewAccountDeletion');
  return useQuery({
    queryKey: [ACCOUNT_SCOPE, 'accountDeletion'],
    queryFn: () => previewAccountDeletion({}),
    enabled: useIsScreenVisible(),
    gcTime: 0,
  });
}

/** The returned function requests the deletion, then erases the session's data from this device. */
export function useDeleteAccount(): (request: CallableInput<'requestAccountDeletion'>) => Promise<void> {
  const { sessionController } = useServices();
  const session = useSession();
  const requestAccountDeletion = useRequest('requestAccountDeletion');
  return async (request) => {
    await requestAccountDeletion(request);
    await sessionController.eraseSession(session);
  };
}
