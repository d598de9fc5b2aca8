// ─── useRetentionChange ─────────────────────────────────────────────────────
// The counts of the data that a change of the retention policy would delete, and the request that applies it.

import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Reauthentication } from '@domain/auth/reauthentication';
import type { CallableResponse } from '@domain/callables';
import type { RetentionChange } from '@domain/retention/retentionCallables';
import { useSession } from '@/context/ServicesContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import { callFunction } from '@/services/common/requests';

export type RetentionPreview = CallableResponse<'previewRetention'>;

interface RetentionChangeState {
  preview: UseQueryResult<RetentionPreview>;
  applyChange: (preview: RetentionPreview, reauthentication: Reauthentication) => Promise<void>;
}

export function useRetentionChange(change: RetentionChange): RetentionChangeState {
  const { firebase } = useSession();
  const preview = useQuery({
    queryKey: [change.workspaceId, 'retentionPreview', change, useWorkspace().retentionPolicy?.changeTime],
    queryFn: () => callFunction(firebase, 'previewRetention', change),
    // A count from an earlier visit must not be confirmed.
    gcTime: 0,
    refetchOnWindowFocus: false,
  });
  return {
    preview,
    applyChange: ({ policyChangeTime }, reauthentication) =>
      callFunction(firebase, 'setRetention', { ...change, policyChangeTime, reauthentication }),
  };
}
