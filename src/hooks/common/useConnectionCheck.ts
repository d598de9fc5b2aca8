// ─── useConnectionCheck ──────────────────────────────────────────────────────
// Checks periodically that the backend responds. A listener on a broken connection reports no error, so it is
// indistinguishable from an idle one.

import { useQuery, type QueryState } from '@tanstack/react-query';
import { SECOND_MS } from '@domain/common/durations';
import { useSession } from '@/context/ServicesContext';
import { checkAuthConnection } from '@/services/auth/account';
import { checkListenStream } from '@/services/common/checkListenStream';
import { ACCOUNT_SCOPE } from '@/services/common/liveQueries';
import { useIsOnline } from './useIsOnline';
import { useIsAppActive } from './useLayout';

const CHECK_INTERVAL_MS = 30 * SECOND_MS;
const RETRY_INTERVAL_MS = 10 * SECOND_MS;

interface ConnectionCheck {
  isUnreachable: boolean;
  isChecking: boolean;
  retryCheck: () => void;
}

function hasFailed(state: Pick<QueryState, 'errorUpdatedAt' | 'dataUpdatedAt'> | undefined): boolean {
  return state !== undefined && state.errorUpdatedAt > state.dataUpdatedAt;
}

export function useConnectionCheck(): ConnectionCheck {
  const { firebase, restartConnection } = useSession();
  const isOnline = useIsOnline();
  const isAppActive = useIsAppActive();
  const check = useQuery({
    queryKey: [ACCOUNT_SCOPE, 'connection'],
    queryFn: async ({ client, queryKey }) => {
      const previousState = client.getQueryState(queryKey);
      if (!previousState?.data || hasFailed(previousState)) await checkAuthConnection(firebase);
      const checkNewStream = (): Promise<void> => restartConnection().then(() => checkListenStream(firebase));
      // Often only the stream is broken, as after the device has slept.
      await (hasFailed(previousState) ? checkNewStream() : checkListenStream(firebase).catch(checkNewStream));
      return true;
    },
    enabled: isOnline && isAppActive,
    staleTime: ({ state }) => (hasFailed(state) ? 0 : CHECK_INTERVAL_MS),
    refetchInterval: ({ state }) => (hasFailed(state) ? RETRY_INTERVAL_MS : CHECK_INTERVAL_MS),
  });
  return { isUnreachable: hasFailed(check), isChecking: check.isFetching, retryCheck: () => void check.refetch() };
}
