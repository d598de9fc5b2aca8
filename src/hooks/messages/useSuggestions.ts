// ─── useSuggestions ──────────────────────────────────────────────────────────
// The composer's autocomplete: the matches of the `@`, `#`, `:` or `/` at the caret, the highlighted row, and picking
// one.

import { isEqual, sortBy } from 'es-toolkit';
import { useId, useState } from 'react';
import type { TextInputProps } from 'react-native';
import { canMentionEveryone } from '@domain/access/conversationAccess';
import type { Conversation } from '@domain/conversations/conversation';
import { CHANNEL_MENTION_ID, HERE_MENTION_ID } from '@domain/messages/mentions';
import {
  filterMentionTargets,
  findSuggestionQuery,
  insertSuggestion,
  type SuggestionQuery,
} from '@domain/messages/mentionSuggestions';
import type { Member } from '@domain/workspaces/workspace';
import { useSession } from '@/context/ServicesContext';
import { useTranslation } from '@/context/TranslationContext';
import { useMemberDirectory } from '@/context/WorkspaceContext';
import type { IconName } from '@/types/icons';
import { formatMemberDetail } from '@/utils/formatNames';
import type { CommandTable } from '../apps/useCommands';
import { useChannelSearch } from '../conversations/useChannelSearch';
import { useNonReaderCheck } from '../conversations/useConversationMembers';
import { useCustomEmojis } from '../media/useCustomEmojis';
import { useMemberSearch } from '../people/useMemberSearch';
import { useEmojiCatalog } from '../reactions/useEmojiCatalog';
import { useUserGroups } from '../workspaces/useUserGroups';
import type { Caret } from './useCaret';
import type { ComposerKeyHandlers } from './useComposerKeys';

const MAX_SUGGESTION_COUNT = 20;
const SEARCH_LIMITS = { minMatchCount: 1, maxPageCount: 3 };

export interface Suggestion {
  id: string;
  title: string;
  description?: string;
  picture: { userId: string } | { icon: IconName } | { emoji: string };
  /** Defaults to `title`. */
  insertedText?: string;
}

export interface Suggestions {
  /** Null while the caret follows nothing to complete. */
  query: SuggestionQuery | null;
  /** Empty while the list is closed. */
  items: Suggestion[];
  /** Receives the result of `useSuggestionMatches` for `query`. */
  setMatches: (matches: Suggestion[]) => void;
  activeIndex: number;
  getElementId: (index: number) => string;
  pickSuggestion: (suggestion: Suggestion) => void;
  keyHandlers: ComposerKeyHandlers;
  inputProps: TextInputProps & { 'aria-activedescendant'?: string };
}

/**
 * People who can read the conversation come first, then the user, groups, `@channel`, `@here` and all other members.
 */
function useMentionSuggestions(conversation: Conversation, namePrefix: string | null): Suggestion[] {
  const { t } = useTranslation();
  const { currentMember } = useMemberDirectory();
  const { type, isPublic, memberIds } = conversation;
  // The text after a name still counts as its prefix, so only the first word selects the members that are queried.
  const filter = namePrefix === '' ? '' : (namePrefix?.match(/^\S+/)?.[0] ?? null);
  const isListed = (member: Member): boolean => filterMentionTargets([member], namePrefix ?? '').length > 0;
  const { members } = useMemberSearch(filter, { isListed, includesApps: true, ...SEARCH_LIMITS });
  // Loads a private conversation's people, who may be beyond the first page of the search.
  useMemberSearch(isPublic ? null : filter, { userIds: memberIds, isListed, ...SEARCH_LIMITS });
  const isAbsent = useNonReaderCheck(conversation, members);
  const groups = useUserGroups().data ?? [];
  if (namePrefix === null) return [];

  const memberSuggestions = members.map((member) => {
    const { userId, displayName } = member;
    const canRead = !isAbsent(member);
    const description = canRead ? formatMemberDetail(member) : t('mentions.notInConversation');
    const rank = canRead ? Number(userId === currentMember.userId) : 2;
    return {
      id: userId,
      displayName,
      title: displayName,
      insertedText: `@${displayName}`,
      description,
      picture: { userId },
      rank,
    };
  });
  const broadcasts = [
    { id: CHANNEL_MENTION_ID, displayName: 'channel', description: t('mentions.channelDescription') },
    { id: HERE_MENTION_ID, displayName: 'here', description: t('mentions.hereDescription') },
  ].filter(() => type === 'channel' && canMentionEveryone(currentMember, conversation));
  const sets = [
    ...groups.map(({ id, handle, description, memberIds: ids }) => ({
      id,
      displayName: handle,
      description: description || t('userGroups.memberCount', { count: ids.length }),
      picture: { icon: 'people-outline' as const },
    })),
    ...broadcasts.map((broadcast) => ({ ...broadcast, picture: { icon: 'megaphone-outline' as const } })),
  ].map((target) => ({ ...target, title: `@${target.displayName}`, rank: 1 }));
  return filterMentionTargets(sortBy([...memberSuggestions, ...sets], ['rank']), namePrefix);
}

function useChannelSuggestions(namePrefix: string | null): Suggestion[] {
  const { channels } = useChannelSearch(namePrefix);
  const suggestions = sortBy(
    channels.filter(({ archivedAt }) => archivedAt === null),
    [({ isJoined }) => !isJoined],
  ).map(({ id, name, topic, isPublic }): Suggestion & { displayName: string } => ({
    id,
    displayName: name ?? '',
    title: `#${name}`,
    description: topic,
    picture: { icon: isPublic ? 'chatbubbles-outline' : 'lock-closed-outline' },
  }));
  return filterMentionTargets(suggestions, namePrefix ?? '');
}

function useEmojiSuggestions(namePrefix: string | null): Suggestion[] {
  const { emojiPreferences } = useSession();
  const catalog = useEmojiCatalog(namePrefix !== null);
  const { emojis: customEmojis = [] } = useCustomEmojis(namePrefix !== null);
  if (namePrefix === null) return [];
  const term = namePrefix.toLowerCase();
  const options = [
    ...customEmojis
      .filter(({ name }) => name.includes(term))
      .map(({ name }) => ({ emoji: `:${name}:`, shortName: name })),
    ...(catalog?.searchEmojis(term, emojiPreferences.store.getState().skinToneIndex) ?? []),
  ];
  return sortBy(options, [({ shortName }) => shortName !== term]).map(({ emoji, shortName }) => ({
    id: emoji,
    title: `:${shortName}:`,
    insertedText: emoji,
    picture: { emoji },
  }));
}

function listCommandSuggestions(commands: CommandTable, namePrefix: string): Suggestion[] {
  const term = namePrefix.toLowerCase();
  const matches = commands.listCommands().filter(({ name }) => name.startsWith(term));
  return sortBy(matches, [({ name }) => name !== term]).map(({ name, description }) => ({
    id: name,
    title: `/${name}`,
    description,
    picture: { icon: 'flash-outline' },
  }));
}

/** `commands` is null where a text cannot be a command. */
export function useSuggestionMatches(
  conversation: Conversation,
  commands: CommandTable | null,
  query: SuggestionQuery,
): Suggestion[] {
  const getPrefix = (type: SuggestionQuery['type']): string | null => (query.type === type ? query.namePrefix : null);
  return [
    ...useMentionSuggestions(conversation, getPrefix('mention')),
    ...useChannelSuggestions(getPrefix('channel')),
    ...useEmojiSuggestions(getPrefix('emoji')),
    ...(commands && query.type === 'command' ? listCommandSuggestions(commands, query.namePrefix) : []),
  ].slice(0, MAX_SUGGESTION_COUNT);
}

export function useSuggestions(
  { selection, moveCaret }: Caret,
  text: string,
  onPick: (text: string, pickedId?: string) => void,
): Suggestions {
  const listId = useId();
  const [matches, setMatches] = useState<Suggestion[]>([]);
  const [highlight, setHighlight] = useState({ text, index: 0 });
  // After a pick or Escape, the list stays closed for that query until the text before the caret is changed.
  const [dismissedQuery, setDismissedQuery] = useState<{ text: string; startIndex: number } | null>(null);
  if (dismissedQuery && !text.startsWith(dismissedQuery.text)) setDismissedQuery(null);

  const typedQuery = selection.start === selection.end ? findSuggestionQuery(text, selection.end) : null;
  const isDismissed =
    typedQuery &&
    dismissedQuery &&
    typedQuery.startIndex >= dismissedQuery.startIndex &&
    typedQuery.startIndex < dismissedQuery.text.length;
  const query = isDismissed ? null : typedQuery;
  const items = query ? matches : [];
  const activeIndex = highlight.text === text ? Math.min(highlight.index, items.length - 1) : 0;
  const activeItem = items[activeIndex];
  const getElementId = (index: number): string => `${listId}${index}`;

  const pickSuggestion = ({ id, title, insertedText = title }: Suggestion): void => {
    if (!query) return;
    const { text: nextText, caretIndex } = insertSuggestion(text, query, insertedText);
    onPick(nextText, query.type === 'mention' ? id : undefined);
    setDismissedQuery({ text: nextText.slice(0, caretIndex), startIndex: query.startIndex });
    moveCaret({ text: nextText, selection: { start: caretIndex, end: caretIndex } });
  };
  const moveHighlight = (offset: number): void =>
    setHighlight({ text, index: (activeIndex + offset + items.length) % items.length });
  // A whole command or channel name needs no pick, so Enter sends it.
  const isComplete = query !== null && query.type !== 'mention' && activeItem?.title === text.slice(query.startIndex);

  return {
    query,
    items,
    setMatches: (nextMatches) => void (isEqual(nextMatches, matches) || setMatches(nextMatches)),
    activeIndex,
    getElementId,
    pickSuggestion,
    keyHandlers:
      query && activeItem
        ? {
            ArrowDown: () => moveHighlight(1),
            ArrowUp: () => moveHighlight(-1),
            ...(!isComplete && { Enter: () => pickSuggestion(activeItem) }),
            Tab: () => pickSuggestion(activeItem),
            Escape: () => setDismissedQuery({ text: text.slice(0, selection.end), startIndex: query.startIndex }),
          }
        : {},
    inputProps: { 'aria-activedescendant': activeItem && getElementId(activeIndex) },
  };
}
