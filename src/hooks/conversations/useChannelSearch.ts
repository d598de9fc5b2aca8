// ─── useChannelSearch ────────────────────────────────────────────────────────
// Finds channels by name: at once among the joined ones, and then among the public ones on the server.

import { sortBy } from 'es-toolkit';
import { hasPermission } from '@domain/access/permissions';
import { matchesNameFilter } from '@domain/common/text';
import type { ConversationSummary } from '@domain/conversations/conversation';
import { useSession } from '@/context/ServicesContext';
import {
  buildUnjoinedItem,
  useConversationList,
  useMemberDirectory,
  type ConversationListItem,
} from '@/context/WorkspaceContext';
import { searchPublicChannels } from '@/services/conversations/conversationSources';
import { useNameSearch, type NameSearchState } from '../common/useNameSearch';

interface ChannelSearch extends NameSearchState {
  /** Sorted by name. Without a filter, it ends with the last page that is loaded. */
  channels: ConversationListItem[];
}

/** A null `filter` reads and returns nothing. */
export function useChannelSearch(filter: string | null): ChannelSearch {
  const { firebase } = useSession();
  const { currentMember } = useMemberDirectory();
  const { workspaceId } = currentMember;
  const { conversations } = useConversationList();
  const isMatch = ({ name }: ConversationSummary): boolean =>
    filter !== null && name !== null && matchesNameFilter(name, filter);
  const { items, ...search } = useNameSearch<ConversationSummary>({
    // Joining, leaving or creating a channel invalidates the pages.
    queryKey: [workspaceId, 'channelSearch', conversations.length],
    filter: hasPermission(currentMember, 'readPublicChannels') ? filter : null,
    fetchPage: (nameKey, pageSize, after) => searchPublicChannels(firebase, workspaceId, nameKey, pageSize, after),
    isMatch,
  });
  const lastName = search.hasMore && filter?.trim() === '' ? items.at(-1)?.name : null;
  const joinedChannels = conversations.filter(({ name }) => !lastName || (name ?? '') <= lastName);
  const matchingItems = items.map((summary) => buildUnjoinedItem(summary, currentMember));
  const joinedIds = new Set(conversations.map(({ id }) => id));
  const channels = [...joinedChannels, ...matchingItems.filter(({ id }) => !joinedIds.has(id))];
  return { ...search, channels: sortBy(channels.filter(isMatch), ['name']) };
}
