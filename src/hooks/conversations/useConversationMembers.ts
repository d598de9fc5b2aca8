// ─── useConversationMembers ──────────────────────────────────────────────────
// Splits the workspace's active members into those in a conversation and the rest.

import { partition } from 'es-toolkit';
import { useMemo } from 'react';
import type { ConversationKey } from '@domain/conversations/conversation';
import type { Member } from '@domain/workspaces/workspace';
import { useMemberDirectory } from '@/context/WorkspaceContext';
import type { LiveResult } from '@/services/common/liveQueries';
import { createConversationSource } from '@/services/conversations/conversationSources';
import { useLiveQuery } from '../common/useLiveQuery';

export function useConversationMembers(key: ConversationKey): LiveResult<{ members: Member[]; nonMembers: Member[] }> {
  const { activeMembers } = useMemberDirectory();
  const { data: conversation, error } = useLiveQuery(createConversationSource(key));
  const data = useMemo(() => {
    if (!conversation) return undefined;
    const memberIds = new Set(conversation.memberIds);
    const [members, nonMembers] = partition(activeMembers, ({ userId }) => memberIds.has(userId));
    return { members, nonMembers };
  }, [activeMembers, conversation]);
  return { data, error };
}
