// ─── useCallCapacity ─────────────────────────────────────────────────────────
// The deployment's maximum participant count. Until the server responds, it is the count that every deployment
// supports.

import { useQuery } from '@tanstack/react-query';
import { MAX_PEER_PARTICIPANT_COUNT } from '@domain/calls/callAdmission';
import { HOUR_MS } from '@domain/common/durations';
import { useServices } from '@/context/ServicesContext';
import { ACCOUNT_SCOPE } from '@/services/common/liveQueries';
import { callFunction } from '@/services/common/requests';

export function useCallCapacity(): number {
  const { firebase } = useServices();
  const { data } = useQuery({
    queryKey: [ACCOUNT_SCOPE, 'callCapacity'],
    queryFn: () => callFunction(firebase, 'getCallCapacity', {}),
    staleTime: HOUR_MS,
  });
  return data?.maxParticipantCount ?? MAX_PEER_PARTICIPANT_COUNT;
}
