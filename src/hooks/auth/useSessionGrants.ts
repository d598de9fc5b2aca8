// ─── useSessionGrants ────────────────────────────────────────────────────────
// The signed-in user's sessions by id, and the one of this device.

import type { SessionGrant, SessionGrants } from '@domain/auth/sessionGrants';
import { useSession } from '@/context/ServicesContext';
import { createSessionGrantsSource } from '@/services/auth/sessionGrantsSource';
import { useLiveQuery } from '../common/useLiveQuery';

interface SessionGrantsResult {
  sessions: SessionGrants['sessions'] | undefined;
  currentSession: SessionGrant | undefined;
  error: unknown;
}

export function useSessionGrants(): SessionGrantsResult {
  const { userId, sessionId } = useSession();
  const { data, error } = useLiveQuery(createSessionGrantsSource(userId));
  return { sessions: data?.sessions, currentSession: data?.sessions[sessionId], error };
}
