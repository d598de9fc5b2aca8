// ─── useConversationTargets ──────────────────────────────────────────────────
// The targets that the user can open or send to, by name: joined conversations, people without a DM, then other
// channels.

import { matchesNameFilter } from '@domain/common/text';
import { getDirectPeerId } from '@domain/conversations/conversation';
import { useConversationList, useMemberDirectory, type ConversationListItem } from '@/context/WorkspaceContext';
import { formatConversationName } from '@/utils/formatNames';
import type { NameSearchState } from '../common/useNameSearch';
import { useMemberSearch } from '../people/useMemberSearch';
import { useChannelSearch } from './useChannelSearch';

export interface ConversationTarget {
  /** The conversation's id, or the person's user id when `conversation` is null. */
  id: string;
  name: string;
  conversation: ConversationListItem | null;
}

interface TargetOptions {
  /** Replaces the live list of joined conversations. */
  conversations?: ConversationListItem[];
  includesPeople: boolean;
  includesUnjoinedChannels: boolean;
}

export function useConversationTargets(
  filter: string,
  { includesPeople, includesUnjoinedChannels, ...options }: TargetOptions,
): NameSearchState & { targets: ConversationTarget[] } {
  const liveList = useConversationList();
  const { conversations = liveList.conversations } = options;
  const { membersById, currentMember } = useMemberDirectory();
  const { userId } = currentMember;
  const peerIds = new Set(conversations.map((conversation) => getDirectPeerId(conversation, userId)));
  const memberSearch = useMemberSearch(includesPeople ? filter : null, {
    includesApps: true,
    isListed: ({ id }) => !peerIds.has(id),
  });
  const channelSearch = useChannelSearch(includesUnjoinedChannels ? filter : null);
  const searches = [memberSearch, channelSearch];
  const buildTarget = (conversation: ConversationListItem): ConversationTarget => ({
    id: conversation.id,
    name: formatConversationName(conversation, membersById, userId),
    conversation,
  });
  return {
    targets: [
      ...conversations.map(buildTarget),
      ...memberSearch.pagedMembers.map(({ id, displayName }) => ({ id, name: displayName, conversation: null })),
      ...channelSearch.channels.filter(({ isJoined }) => !isJoined).map(buildTarget),
    ].filter(({ name }) => matchesNameFilter(name, filter)),
    isSearching: searches.some(({ isSearching }) => isSearching),
    hasMore: searches.some(({ hasMore }) => hasMore),
    isLoadingMore: searches.some(({ isLoadingMore }) => isLoadingMore),
    error: memberSearch.error ?? channelSearch.error,
    loadMore: () => searches.forEach(({ loadMore }) => loadMore()),
    retrySearch: () => searches.forEach(({ error, retrySearch }) => error && retrySearch()),
  };
}
