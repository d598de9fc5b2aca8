// ─── useConnectionCheck ──────────────────────────────────────────────────────
// Checks periodically that the backend answers. A listener on a dead connection is silent, like a quiet conversation's.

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
      const previous = client.getQueryState(queryKey);
      if (!previous?.data || hasFailed(previous)) await checkAuthConnection(firebase);
      const checkNewStream = (): Promise<void> => restartConnection().then(() => checkListenStream(firebase));
      // Often only the stream is dead, as after the device has slept.
      await (hasFailed(previous) ? checkNewStream() : checkListenStream(firebase).catch(checkNewStream));
      return true;
    },
    enabled: isOnline && isAppActive,
    staleTime: ({ state }) => (hasFailed(state) ? 0 : CHECK_INTERVAL_MS),
    refetchInterval: ({ state }) => (hasFailed(state) ? RETRY_INTERVAL_MS : CHECK_INTERVAL_MS),
  });
  return { isUnreachable: hasFailed(check), isChecking: check.isFetching, retryCheck: () => void check.refetch() };
}
