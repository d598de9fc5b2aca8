// ─── useOpenNewPoll ──────────────────────────────────────────────────────────
// Opens the form of a new poll. What the user has typed stays in memory, and the URL holds only its random id.

import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import type { TimelineKey } from '@domain/messages/message';
import type { PollDraft } from '@domain/polls/poll';
import { useSession } from '@/context/ServicesContext';
import type { RouteParams } from '@/types/navigation';
import { useRootNavigation } from '../common/useRootNavigation';

function getDraftQueryKey({ workspaceId, draftId = '' }: RouteParams['NewPoll']): string[] {
  return [workspaceId, 'pollDraft', draftId];
}

export function useOpenNewPoll(): (timelineKey: TimelineKey, draft?: PollDraft) => void {
  const navigation = useRootNavigation();
  const { queryClient } = useSession();
  return ({ workspaceId, conversationId, parentId }, draft) => {
    const params = {
      workspaceId,
      conversationId,
      ...(parentId && { parentId }),
      ...(draft && { draftId: randomUUID() }),
    };
    if (draft) queryClient.setQueryData(getDraftQueryKey(params), draft);
    navigation.push('NewPoll', params);
  };
}

export function useProvidedPollDraft(params: RouteParams['NewPoll']): PollDraft | undefined {
  const { queryClient } = useSession();
  return useState(() => queryClient.getQueryData<PollDraft>(getDraftQueryKey(params)))[0];
}
