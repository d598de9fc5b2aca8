// ─── useConversationMembers ──────────────────────────────────────────────────
// The memberships of conversations, by conversation or by member.

import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { canReadConversation } from '@domain/access/conversationAccess';
import type { CallableInput, CallableResponse } from '@domain/callables';
import { getConversationKey, type Conversation, type ConversationKey } from '@domain/conversations/conversation';
import type { Member } from '@domain/workspaces/workspace';
import type { LiveResult } from '@/services/common/liveResultStore';
import { createConversationSource } from '@/services/conversations/conversationSources';
import { useRequest } from '../common/useAction';
import { useLiveQuery } from '../common/useLiveQuery';

/** The ids of the people in a conversation. The summary of a public channel does not list them. */
export function useConversationMembers(key: ConversationKey): LiveResult<string[]> {
  const { data, error } = useLiveQuery(createConversationSource(key));
  return { data: data?.memberIds, error };
}

/**
 * Returns whether one of `members` is known to be unable to read the conversation. A public channel's members are read
 * only if one of `members`, such as a guest, needs to be among them.
 */
export function useNonReaderCheck(summary: Conversation, members: readonly Member[]): (member: Member) => boolean {
  const needsMemberIds = summary.isPublic && members.some((member) => !canReadConversation(member, summary));
  const storedConversation = useLiveQuery(
    needsMemberIds ? createConversationSource(getConversationKey(summary)) : null,
  ).data;
  const conversation = needsMemberIds ? storedConversation : summary;
  return (member) => Boolean(conversation && !canReadConversation(member, conversation));
}

/** The ids of the channels that a member has joined. */
export function useMemberChannelIds(
  params: CallableInput<'listMemberChannels'>,
): UseQueryResult<CallableResponse<'listMemberChannels'>> {
  const listMemberChannels = useRequest('listMemberChannels');
  return useQuery({
    queryKey: [params.workspaceId, 'memberChannels', params.userId],
    queryFn: () => listMemberChannels(params),
    gcTime: 0,
  });
}
