// ─── useInvitePreview ────────────────────────────────────────────────────────
// The preview of an invite code, which the server returns without a sign-in.

import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';
import type { InvitePreview } from '@domain/workspaces/inviteCallables';
import { useServices } from '@/context/ServicesContext';
import { pendingLinkStore } from '@/services/auth/pendingLinkStore';
import { ACCOUNT_SCOPE } from '@/services/common/liveQueries';
import { callFunction } from '@/services/common/requests';

export function useInvitePreview(code: string | undefined): UseQueryResult<InvitePreview> {
  const { firebase } = useServices();
  return useQuery({
    queryKey: [ACCOUNT_SCOPE, 'invitePreview', code],
    queryFn: code === undefined ? skipToken : () => callFunction(firebase, 'previewInvite', { code }),
  });
}

/** The invite whose link was opened while signed out. */
export function usePendingInvite(): { code: string | undefined; preview: InvitePreview | undefined } {
  const code = useStore(pendingLinkStore, ({ path }) => /^\/?join\/([^/?#]+)/.exec(path ?? '')?.[1]);
  return { code, preview: useInvitePreview(code).data };
}
