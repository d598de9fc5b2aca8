// ─── useSwitcherOptions ──────────────────────────────────────────────────────
// The conversations and people that match the quick switcher's text. It reads only what is in memory.

import { sortBy } from 'es-toolkit';
import { useMemo } from 'react';
import { foldText, matchesNameFilter } from '@domain/common/text';
import { getDirectPeerId } from '@domain/conversations/conversation';
import {
  canPost,
  useConversationList,
  useMemberDirectory,
  type ConversationListItem,
} from '@/context/WorkspaceContext';
import { formatConversationName } from '@/utils/formatNames';

const MAX_OPTION_COUNT = 12;

export interface SwitcherOption {
  /** The conversation id, or the user id of a person with whom there is no DM yet. */
  id: string;
  name: string;
  conversation: ConversationListItem | null;
}

/** Unread conversations, other joined ones, people, then channels that are archived or not joined. */
function getKindRank({ conversation }: SwitcherOption): number {
  if (!conversation) return 2;
  if (!canPost(conversation)) return 3;
  return conversation.hasUnread ? 0 : 1;
}

/** The whole name, its start, then any other match. */
function getMatchRank({ name }: SwitcherOption, foldedQuery: string): number {
  const foldedName = foldText(name);
  if (foldedName === foldedQuery) return 0;
  return foldedName.startsWith(foldedQuery) ? 1 : 2;
}

/** A leading `#` in `filter` keeps only channels, and a leading `@` only people and DMs. */
export function useSwitcherOptions(filter: string): SwitcherOption[] {
  const { conversations } = useConversationList();
  const { activeMembers, membersById, currentMember } = useMemberDirectory();
  const { userId } = currentMember;
  const options = useMemo((): SwitcherOption[] => {
    const peerIds = new Set(conversations.map((conversation) => getDirectPeerId(conversation, userId)));
    return [
      ...conversations.map((conversation) => ({
        id: conversation.id,
        name: formatConversationName(conversation, membersById, userId),
        conversation,
      })),
      ...activeMembers
        .filter(({ id }) => !peerIds.has(id))
        .map(({ id, displayName }) => ({ id, name: displayName, conversation: null })),
    ];
  }, [activeMembers, conversations, membersById, userId]);

  return useMemo(() => {
    const [, prefix, query = ''] = /^([#@]?)(.*)/.exec(foldText(filter).trim()) ?? [];
    const matches = options.filter(
      ({ name, conversation }) =>
        prefix !== (conversation?.type === 'channel' ? '@' : '#') && matchesNameFilter(name, query),
    );
    return sortBy(matches, [(option) => getMatchRank(option, query), getKindRank]).slice(0, MAX_OPTION_COUNT);
  }, [filter, options]);
}
