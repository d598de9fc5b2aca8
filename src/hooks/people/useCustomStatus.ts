// ─── useCustomStatus ─────────────────────────────────────────────────────────
// A member's status until it expires. It comes from the member directory, so it costs no read.

import { hasStatusExpired, type CustomStatus } from '@domain/people/memberProfile';
import type { Member } from '@domain/workspaces/workspace';
import { useCurrentMinute } from '../common/useCurrentMinute';

export function useCustomStatus({ status, customStatus }: Member): CustomStatus | null {
  const now = useCurrentMinute();
  return status === 'active' && customStatus && !hasStatusExpired(customStatus, now) ? customStatus : null;
}
