// ─── useCurrentUser ──────────────────────────────────────────────────────────
// The signed-in user's account.

import { useQuery } from '@tanstack/react-query';
import type { User } from '@domain/auth/user';
import { useSession } from '@/context/ServicesContext';
import { createUserSource, updateUserProfile } from '@/services/auth/account';
import { ACCOUNT_SCOPE } from '@/services/common/liveQueries';
import { callFunction } from '@/services/common/requests';
import { useIsScreenVisible } from '../common/useLayout';
import { useLiveQuery } from '../common/useLiveQuery';

export function useCurrentUser(): User | undefined {
  return useLiveQuery(createUserSource(useSession().userId)).data ?? undefined;
}

export function useUserProfileUpdate(): (changes: Pick<User, 'displayName'>) => Promise<void> {
  const { firebase, userId } = useSession();
  return (changes) => updateUserProfile(firebase, userId, changes);
}

/** Verification happens on Firebase's own page, so the server is asked whenever the screen becomes visible. */
export function useEmailVerificationRefresh(user: User | undefined): void {
  const { firebase } = useSession();
  useQuery({
    queryKey: [ACCOUNT_SCOPE, 'emailVerification'],
    queryFn: () => callFunction(firebase, 'refreshEmailVerification', {}),
    enabled: useIsScreenVisible() && user?.emailVerified === false,
  });
}
