// ─── homeSections ────────────────────────────────────────────────────────────
// Groups and orders the conversations of Home.

import { groupBy } from 'es-toolkit';
import type { Conversation } from '../conversations/conversation';
import { listOwnSectionIds, type HomeLayout } from './homeLayout';

export const FAVORITE_SECTION_ID = 'favorite';
/** Has no header: live calls, then unread DMs. */
export const PRIORITY_SECTION_ID = 'priority';

type SectionMember = Pick<Conversation, 'id' | 'type'> & { isFavorite: boolean };

export interface HomeSection<Item> {
  /** PRIORITY_SECTION_ID, FAVORITE_SECTION_ID, a conversation type, or the id of one of the member's own sections. */
  id: string;
  conversations: Item[];
}

interface SectionCriteria<Item> {
  getName: (conversation: Item) => string;
  hasCall: (conversation: Item) => boolean;
  isPrioritized: (conversation: Item) => boolean;
}

const nameCollator = new Intl.Collator(undefined, { numeric: true });

export function getSectionId({ id, type, isFavorite }: SectionMember, layout: HomeLayout): string {
  if (isFavorite) return FAVORITE_SECTION_ID;
  const sectionId = layout.conversationSections[id];
  return sectionId !== undefined && sectionId in layout.sectionNames ? sectionId : type;
}

/** `conversations` must be ordered most recent first. Each appears once, and empty sections are included. */
export function buildHomeSections<Item extends SectionMember>(
  conversations: readonly Item[],
  layout: HomeLayout,
  { getName, hasCall, isPrioritized }: SectionCriteria<Item>,
): HomeSection<Item>[] {
  const sortEntries = conversations.map((conversation) => ({ conversation, name: getName(conversation) }));
  if (!layout.isRecentFirst) {
    sortEntries.sort(
      (left, right) =>
        nameCollator.compare(left.name, right.name) || left.conversation.id.localeCompare(right.conversation.id),
    );
  }
  const conversationsBySectionId = groupBy(
    sortEntries.map(({ conversation }) => conversation).filter((item) => !hasCall(item) && !isPrioritized(item)),
    (conversation) => getSectionId(conversation, layout),
  );
  conversationsBySectionId[PRIORITY_SECTION_ID] = [
    ...conversations.filter(hasCall),
    ...conversations.filter((conversation) => !hasCall(conversation) && isPrioritized(conversation)),
  ];
  return [PRIORITY_SECTION_ID, FAVORITE_SECTION_ID, ...listOwnSectionIds(layout), 'channel', 'dm'].map((id) => ({
    id,
    conversations: conversationsBySectionId[id] ?? [],
  }));
}
