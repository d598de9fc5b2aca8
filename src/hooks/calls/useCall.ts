// ─── useCall ─────────────────────────────────────────────────────────────────
// The server's data about calls, and the requests that ring or decline one. `useCallState` has this device's call.

import { useQuery } from '@tanstack/react-query';
import type { Call, CallKey } from '@domain/calls/call';
import { MAX_PEER_PARTICIPANT_COUNT } from '@domain/calls/callAdmission';
import { HOUR_MS } from '@domain/common/durations';
import { useServices } from '@/context/ServicesContext';
import { createCallSource } from '@/services/calls/callSource';
import { ACCOUNT_SCOPE } from '@/services/common/liveQueries';
import type { LiveResult } from '@/services/common/liveResultStore';
import { callFunction } from '@/services/common/requests';
import { useCallable, type CallableMutation } from '../common/useAction';
import { useLiveQuery } from '../common/useLiveQuery';

/** The deployment's maximum participant count, or the lowest of any deployment until the server responds. */
export function useCallCapacity(): number {
  const { firebase } = useServices();
  const { data } = useQuery({
    queryKey: [ACCOUNT_SCOPE, 'callCapacity'],
    queryFn: () => callFunction(firebase, 'getCallCapacity', {}),
    staleTime: HOUR_MS,
  });
  return data?.maxParticipantCount ?? MAX_PEER_PARTICIPANT_COUNT;
}

export function useCall(key: CallKey | null): LiveResult<Call | null> {
  return useLiveQuery(key && createCallSource(key));
}

export function useDeclineCallMutation(): CallableMutation<'declineCall'> {
  return useCallable('declineCall');
}

export function useRingCallMemberMutation(): CallableMutation<'ringCallMember'> {
  return useCallable('ringCallMember');
}
