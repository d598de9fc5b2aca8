// ─── useServerClock ──────────────────────────────────────────────────────────
// Compares the device's clock with the server's when a screen that sets a deadline opens.

import { useQuery } from '@tanstack/react-query';
import { useSession } from '@/context/ServicesContext';
import { ACCOUNT_SCOPE } from '@/services/common/liveQueries';
import { getServerTime, measureClockOffset } from '@/services/common/serverClock';

/** Returns a function that resolves to the server's time once the comparison has ended. */
export function useServerClock(): () => Promise<number> {
  const { firebase } = useSession();
  const { isFetching, refetch } = useQuery({
    queryKey: [ACCOUNT_SCOPE, 'serverTime'],
    queryFn: () => measureClockOffset(firebase).then(getServerTime),
    refetchOnMount: 'always',
  });
  return async () => {
    if (isFetching) await refetch({ cancelRefetch: false });
    return getServerTime();
  };
}
