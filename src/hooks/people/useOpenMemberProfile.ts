// ─── useOpenMemberProfile ────────────────────────────────────────────────────
// Opens a member's profile card.

import { useCallback } from 'react';
import { useWorkspace } from '@/context/WorkspaceContext';
import { useRootNavigation } from '../common/useRootNavigation';

export function useOpenMemberProfile(): (userId: string) => void {
  const navigation = useRootNavigation();
  const workspaceId = useWorkspace().id;
  return useCallback(
    (userId) => navigation.navigate('MemberProfile', { workspaceId, userId }),
    [navigation, workspaceId],
  );
}
