// ─── useOpenThread ──────────────────────────────────────────────────────────
// Opens a thread: as a screen on a phone, and beside its conversation in the wide layout.

import type { RouteParams } from '@/types/navigation';
import { useIsWideLayout } from '../common/useLayout';
import { useRootNavigation } from '../common/useRootNavigation';
import { useStableCallback } from '../common/useStableCallback';

export function useOpenThread(): (params: RouteParams['Thread']) => void {
  const navigation = useRootNavigation();
  const isWide = useIsWideLayout();
  return useStableCallback((params) => {
    const { workspaceId, conversationId } = params;
    if (isWide) navigation.navigate('Conversation', { workspaceId, conversationId }, { pop: true });
    navigation.navigate('Thread', params, { pop: !isWide });
  });
}
