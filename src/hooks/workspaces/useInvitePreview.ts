// ─── useInvitePreview ────────────────────────────────────────────────────────
// The preview of an invite code, which the server returns without a sign-in.

import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { InvitePreview } from '@domain/workspaces/inviteCallables';
import { useServices } from '@/context/ServicesContext';
import { ACCOUNT_SCOPE } from '@/services/common/liveQueries';
import { callFunction } from '@/services/common/requests';

export function useInvitePreview(code: string): UseQueryResult<InvitePreview> {
  const { firebase } = useServices();
  return useQuery({
    queryKey: [ACCOUNT_SCOPE, 'invitePreview', code],
    queryFn: () => callFunction(firebase, 'previewInvite', { code }),
  });
}
