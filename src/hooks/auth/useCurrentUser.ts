// ─── useCurrentUser ──────────────────────────────────────────────────────────
// The signed-in user's account and its sessions.

import { useQuery } from '@tanstack/react-query';
import type { SessionGrant, SessionGrants } from '@domain/auth/sessionGrants';
import type { User } from '@domain/auth/user';
import { DomainError } from '@domain/common/errors';
import { useSession } from '@/context/ServicesContext';
import { useMemberDirectory } from '@/context/WorkspaceContext';
import { buildRenameOperation, createUserSource } from '@/services/auth/account';
import { createSessionGrantsSource } from '@/services/auth/sessionGrantsSource';
import { ACCOUNT_SCOPE } from '@/services/common/liveQueries';
import { callFunction } from '@/services/common/requests';
import { useIsScreenVisible } from '../common/useLayout';
import { useLiveQuery } from '../common/useLiveQuery';
import { useSubmitOperation } from '../outbox/useSubmitOperation';

interface SessionGrantsResult {
  sessions: SessionGrants['sessions'] | undefined;
  currentSession: SessionGrant | undefined;
  error: unknown;
}

export function useCurrentUser(): User | undefined {
  return useLiveQuery(createUserSource(useSession().userId)).data ?? undefined;
}

/** The returned function resolves to whether the server has applied the name yet. */
export function useUserRename(): (displayName: string) => Promise<boolean> {
  const { currentMember } = useMemberDirectory();
  const submitOperation = useSubmitOperation();
  const lockEndTime = useCurrentUser()?.renameLockEndsAt ?? 0;
  return async (displayName) => {
    if (Date.now() < lockEndTime) throw new DomainError('rate-limited', 'renameLockEndsAt has not passed');
    return submitOperation(buildRenameOperation(currentMember, displayName));
  };
}

/** Verification happens on Firebase's own page, so the state is requested whenever the screen becomes visible. */
export function useEmailVerificationRefresh(user: User | undefined): void {
  const { firebase } = useSession();
  useQuery({
    queryKey: [ACCOUNT_SCOPE, 'emailVerification'],
    queryFn: () => callFunction(firebase, 'refreshEmailVerification', {}),
    enabled: useIsScreenVisible() && user?.emailVerified === false,
  });
}

/** The signed-in user's sessions by id, and the one of this device. */
export function useSessionGrants(): SessionGrantsResult {
  const { userId, sessionId } = useSession();
  const { data, error } = useLiveQuery(createSessionGrantsSource(userId));
  return { sessions: data?.sessions, currentSession: data?.sessions[sessionId], error };
}
