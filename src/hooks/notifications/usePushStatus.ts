// ─── usePushStatus ───────────────────────────────────────────────────────────
// Keeps this device registered for pushes, and reports whether it receives them.

import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { HOUR_MS } from '@domain/common/durations';
import { useServices, useSession } from '@/context/ServicesContext';
import { ACCOUNT_SCOPE } from '@/services/common/liveQueries';
import { registerDevice, type PushStatus } from '@/services/notifications/pushRegistration';
import { useAction } from '../common/useAction';
import { useIsAppActive } from '../common/useLayout';

const STATUS_QUERY_KEY = [ACCOUNT_SCOPE, 'pushStatus'];

interface PushStatusControls {
  /** Undefined during the first registration. */
  status: PushStatus | 'failed' | undefined;
  isRequesting: boolean;
  requestPermission: () => void;
  refreshRegistration: () => void;
}

export function usePushStatus(): PushStatusControls {
  const services = useServices();
  const { queryClient } = useSession();
  const { data, isError, refetch } = useQuery({
    queryKey: STATUS_QUERY_KEY,
    queryFn: () => registerDevice(services, false),
    // A stale status is read again on each return to the app, such as from the system's settings.
    enabled: useIsAppActive(),
    staleTime: ({ state }) => (state.data === 'granted' || state.data === 'unconfigured' ? HOUR_MS : 0),
  });
  const requestPermissionMutation = useAction(
    () => registerDevice(services, true),
    (status) => queryClient.setQueryData(STATUS_QUERY_KEY, status),
  );
  return {
    status: data ?? (isError ? 'failed' : undefined),
    isRequesting: requestPermissionMutation.isPending,
    requestPermission: () => requestPermissionMutation.mutate(),
    refreshRegistration: useCallback(() => void refetch({ cancelRefetch: false }), [refetch]),
  };
}
