// ─── useFilterChoices ────────────────────────────────────────────────────────
// The conversations, people or keywords that a typed filter can name.

import { KEYWORD_CHOICES, type FilterChoice, type TypedFilter } from '@domain/search/typedFilters';
import { useMemberDirectory } from '@/context/WorkspaceContext';
import { useConversationTargets } from '../conversations/useConversationTargets';
import { useMemberSearch } from '../people/useMemberSearch';

const OWN_NAME = 'me';

interface FilterChoices {
  choices: FilterChoice[];
  isSearching: boolean;
  error: Error | null;
}

export function useFilterChoices(filter: TypedFilter | null): FilterChoices {
  const { userId } = useMemberDirectory().currentMember;
  const { name, value = '' } = filter ?? {};
  const isOwnName = value.toLowerCase() === OWN_NAME;
  // The messages of people who have left stay searchable.
  const memberSearch = useMemberSearch(name === 'from' ? value : null, { includesRemoved: true });
  const conversations = useConversationTargets(name === 'in' ? value : '', {
    includesPeople: false,
    includesUnjoinedChannels: name === 'in',
  });
  if (name === 'in') {
    const choices = conversations.targets.map(({ id, name: label }) => ({ label, changes: { conversationId: id } }));
    return { ...conversations, choices };
  }
  if (name === 'from') {
    const members = [...(isOwnName ? [{ id: userId, displayName: OWN_NAME }] : []), ...memberSearch.members];
    return {
      ...memberSearch,
      choices: members.map(({ id, displayName }) => ({ label: displayName, changes: { authorId: id } })),
    };
  }
  return { choices: name === 'has' || name === 'is' ? KEYWORD_CHOICES[name] : [], isSearching: false, error: null };
}
