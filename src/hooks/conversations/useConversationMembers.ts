// ─── useConversationMembers ──────────────────────────────────────────────────
// The ids of the people in a conversation. The summary of a public channel does not list them.

import type { ConversationKey } from '@domain/conversations/conversation';
import type { LiveResult } from '@/services/common/liveQueries';
import { createConversationSource } from '@/services/conversations/conversationSources';
import { useLiveQuery } from '../common/useLiveQuery';

export function useConversationMembers(key: ConversationKey): LiveResult<string[]> {
  const { data, error } = useLiveQuery(createConversationSource(key));
  return { data: data?.memberIds, error };
}
