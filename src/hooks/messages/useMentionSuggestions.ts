// ─── useMentionSuggestions ───────────────────────────────────────────────────
// The composer's autocomplete: who matches the `@name` at the caret, the highlighted row, and picking one.

import { sortBy } from 'es-toolkit';
import { useId, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';
import { canReadConversation } from '@domain/access/conversationAccess';
import type { Conversation } from '@domain/conversations/conversation';
import { CHANNEL_MENTION_ID, CHANNEL_MENTION_NAME, type MentionTarget } from '@domain/messages/mentions';
import { filterMentionTargets, findMentionQuery, insertMention } from '@domain/messages/mentionSuggestions';
import type { Member } from '@domain/workspaces/workspace';
import { useMemberDirectory } from '@/context/WorkspaceContext';
import { formatMemberDetail } from '@/utils/formatNames';
import { useMemberSearch } from '../people/useMemberSearch';
import type { ComposerKeyHandlers } from './useComposerKeys';
import type { Caret } from './useCaret';

const MAX_SUGGESTION_COUNT = 20;
const SEARCH_LIMITS = { minMatchCount: 1, maxPageCount: 3 };

export interface MentionSuggestion extends MentionTarget {
  description: string;
  elementId: string;
}

export interface MentionSuggestions {
  /** Empty while the list is closed. */
  items: MentionSuggestion[];
  activeIndex: number;
  pickSuggestion: (suggestion: MentionSuggestion) => void;
  keyHandlers: ComposerKeyHandlers;
  inputProps: TextInputProps & { 'aria-activedescendant'?: string };
}

/** People who can read the conversation come first, then the user, `@channel` and everyone else. */
function useMentionTargets(
  { type, isPublic, memberIds }: Conversation,
  namePrefix: string | null,
): MentionSuggestion[] {
  const { t } = useTranslation();
  const listId = useId();
  const { currentMember } = useMemberDirectory();
  // The text after a name still counts as its prefix, so only the first word selects what is read.
  const filter = namePrefix === '' ? '' : (namePrefix?.match(/^\S+/)?.[0] ?? null);
  const isListed = (member: Member): boolean => filterMentionTargets([member], namePrefix ?? '').length > 0;
  const { members } = useMemberSearch(filter, { isListed, includesApps: true, ...SEARCH_LIMITS });
  // Loads a private conversation's people, who may be beyond the first page of the search.
  useMemberSearch(isPublic ? null : filter, { userIds: memberIds, isListed, ...SEARCH_LIMITS });
  if (namePrefix === null) return [];
  const targets = members.map((member) => {
    const { userId, displayName } = member;
    const canRead = canReadConversation(member, { isPublic, memberIds });
    return {
      userId,
      displayName,
      canRead,
      description: canRead ? formatMemberDetail(member) : t('mentions.notInConversation'),
    };
  });
  if (type === 'channel') {
    const description = t('mentions.channelDescription');
    targets.push({ userId: CHANNEL_MENTION_ID, displayName: CHANNEL_MENTION_NAME, canRead: true, description });
  }
  return sortBy(targets, [
    ({ canRead }) => !canRead,
    ({ userId }) => userId === currentMember.userId || userId === CHANNEL_MENTION_ID,
  ]).map((target) => ({ ...target, elementId: listId + target.userId }));
}

export function useMentionSuggestions(
  conversation: Conversation,
  { caretIndex, moveCaret }: Caret,
  text: string,
  onPick: (text: string, pickedId: string) => void,
): MentionSuggestions {
  const [highlight, setHighlight] = useState({ text, index: 0 });
  // After a pick or Escape, the list stays closed for that `@` until the text before the caret is changed.
  const [dismissedText, setDismissedText] = useState('');
  if (!text.startsWith(dismissedText)) setDismissedText('');

  const typedQuery = findMentionQuery(text, caretIndex);
  const query = typedQuery?.atIndex === dismissedText.lastIndexOf('@') ? null : typedQuery;
  const targets = useMentionTargets(conversation, query?.namePrefix ?? null);
  const items = query ? filterMentionTargets(targets, query.namePrefix).slice(0, MAX_SUGGESTION_COUNT) : [];
  const activeIndex = highlight.text === text ? Math.min(highlight.index, items.length - 1) : 0;
  const activeItem = items[activeIndex];

  const pickSuggestion = ({ userId, displayName }: MentionSuggestion): void => {
    if (!query) return;
    const next = insertMention(text, query, displayName);
    onPick(next.text, userId);
    setDismissedText(next.text.slice(0, next.caretIndex));
    moveCaret(next.text, next.caretIndex);
  };
  const moveHighlight = (offset: number): void =>
    setHighlight({ text, index: (activeIndex + offset + items.length) % items.length });

  return {
    items,
    activeIndex,
    pickSuggestion,
    keyHandlers: activeItem
      ? {
          ArrowDown: () => moveHighlight(1),
          ArrowUp: () => moveHighlight(-1),
          Enter: () => pickSuggestion(activeItem),
          Tab: () => pickSuggestion(activeItem),
          Escape: () => setDismissedText(text.slice(0, caretIndex)),
        }
      : {},
    inputProps: {
      'aria-activedescendant': activeItem?.elementId,
    },
  };
}
