// ─── useSwitcherOptions ──────────────────────────────────────────────────────
// The conversations and people that match the quick switcher's text.

import { sortBy } from 'es-toolkit';
import { foldText } from '@domain/common/text';
import { canPost } from '@/context/WorkspaceContext';
import type { NameSearchState } from '../common/useNameSearch';
import { useConversationTargets, type ConversationTarget } from '../conversations/useConversationTargets';

const MAX_OPTION_COUNT = 12;

/** Unread conversations, other joined ones, people, then channels that are archived or not joined. */
function getKindRank({ conversation }: ConversationTarget): number {
  if (!conversation) return 2;
  if (!canPost(conversation)) return 3;
  return conversation.hasUnread ? 0 : 1;
}

/** The whole name, its start, then any other match. */
function getMatchRank({ name }: ConversationTarget, foldedQuery: string): number {
  const foldedName = foldText(name);
  if (foldedName === foldedQuery) return 0;
  return foldedName.startsWith(foldedQuery) ? 1 : 2;
}

/** A leading `#` in `filter` keeps only channels, and a leading `@` only people and DMs. */
export function useSwitcherOptions(filter: string): NameSearchState & { options: ConversationTarget[] } {
  const [, prefix, query = ''] = /^([#@]?)(.*)/.exec(foldText(filter).trim()) ?? [];
  const { targets, ...search } = useConversationTargets(query, {
    includesPeople: prefix !== '#',
    includesUnjoinedChannels: prefix !== '@',
  });
  const matches = targets.filter(({ conversation }) => prefix !== (conversation?.type === 'channel' ? '@' : '#'));
  const rankedOptions = sortBy(matches, [(option) => getMatchRank(option, query), getKindRank]);
  return { ...search, options: rankedOptions.slice(0, MAX_OPTION_COUNT) };
}
