// ─── useTextEncoder ──────────────────────────────────────────────────────────
// Converts between a typed text and its stored form: mentions, channel references and emoji.
// It also confirms `@channel` and `@here` in a large channel.

import { isEqual, unionBy, uniq } from 'es-toolkit';
import pTimeout from 'p-timeout';
import { canMentionEveryone } from '@domain/access/conversationAccess';
import { SECOND_MS } from '@domain/common/durations';
import { DomainError } from '@domain/common/errors';
import type { ConversationSummary } from '@domain/conversations/conversation';
import { findShortcodes } from '@domain/emoji/shortcodes';
import {
  CHANNEL_TOKEN_PATTERN,
  findTypedChannelNames,
  listReferencedChannels,
  type ReferencedChannel,
} from '@domain/messages/channelReferences';
import {
  CHANNEL_MENTION_ID,
  formatMentionTokens,
  isBroadcastMention,
  LARGE_CHANNEL_MEMBER_COUNT,
  listAmbiguousIdGroups,
  listTokenGroups,
  listTokenUserIds,
  MAX_MENTION_COUNT,
  MAX_STORED_TEXT_LENGTH,
  type StoredText,
} from '@domain/messages/mentions';
import { getGroupMentionTarget } from '@domain/userGroups/userGroup';
import { requestConfirmation } from '@/context/overlayStore';
import { useSession } from '@/context/ServicesContext';
import { useTranslation } from '@/context/TranslationContext';
import { useConversationListStore, useMemberDirectory, useMemberStore } from '@/context/WorkspaceContext';
import { fetchPublicChannelsByName } from '@/services/conversations/conversationSources';
import { createNameLookup, formatMemberName } from '@/utils/formatNames';
import { loadEmojiCatalog } from '../reactions/useEmojiCatalog';
import { useUserGroups } from '../workspaces/useUserGroups';
import { loadTextParser } from './useTextParser';

const CHANNEL_LOOKUP_TIMEOUT_MS = 2 * SECOND_MS;
const MAX_CHANNEL_LOOKUP_COUNT = 10;

interface EncodingOptions {
  /** The destination conversation. Null is a DM that does not exist yet. */
  conversation: ConversationSummary | null;
  /** The people and groups that the user picked from the autocomplete. */
  pickedIds?: string[];
  /** The message before an edit. */
  previous?: StoredText;
}

export interface TextEncoder {
  /**
   * Resolves to null when the user declines to notify the channel. Throws `mention-ambiguous`, with the value
   * `userIds`, for a name that several people have and no pick decides.
   */
  encodeText: (typedText: string, options: EncodingOptions) => Promise<StoredText | null>;
  /** The text as its author would type it. The token of a channel whose name is unknown stays. */
  decodeText: (storedText: string) => string;
}

export function useTextEncoder(): TextEncoder {
  const { t } = useTranslation();
  const { firebase } = useSession();
  const memberStore = useMemberStore();
  const listStore = useConversationListStore();
  const { currentMember, membersById } = useMemberDirectory();
  const groups = useUserGroups().data ?? [];

  const listTokenChannels = (storedText: string): ReferencedChannel[] =>
    listReferencedChannels(storedText).map(
      (stored) => listStore.getState().conversations.find(({ id }) => id === stored.id) ?? stored,
    );

  /** Offline, a channel that the user has not joined stays text. */
  const encodeChannels = async (text: string, previousText: string): Promise<string> => {
    const names = uniq(findTypedChannelNames(text).map(({ name }) => name));
    if (names.length === 0) return text;
    const knownChannels = [...listTokenChannels(previousText), ...listStore.getState().conversations];
    const unknownNames = names
      .filter((name) => !/^\d+$/.test(name) && knownChannels.every((channel) => channel.name !== name))
      .slice(0, MAX_CHANNEL_LOOKUP_COUNT);
    const fetchedChannels = await pTimeout(
      fetchPublicChannelsByName(firebase, currentMember.workspaceId, unknownNames),
      {
        milliseconds: CHANNEL_LOOKUP_TIMEOUT_MS,
      },
    ).catch(() => []);
    return (await loadTextParser()).encodeChannelReferences(text, [...knownChannels, ...fetchedChannels]);
  };

  const encodeMentions = async (text: string, pickedIds: string[], previousText: string): Promise<StoredText> => {
    if (!text.includes('@')) return { text, mentions: [] };
    const activeMembers = await memberStore.loadMentionCandidates(text, pickedIds);
    // An edit keeps the mention of a member who has since left, and of a group that has been renamed.
    const previousTargets = listTokenUserIds(previousText)
      .flatMap((userId) => memberStore.getCachedMember(userId) ?? [])
      .map((member) => ({ userId: member.userId, displayName: formatMemberName(member) }));
    const targets = [
      ...unionBy(previousTargets, activeMembers, ({ userId }) => userId),
      ...unionBy(listTokenGroups(previousText), groups.map(getGroupMentionTarget), ({ displayName }) => displayName),
    ];
    const stored = (await loadTextParser()).encodeMentions(text, targets, pickedIds, previousText);
    const knownIdGroups = listAmbiguousIdGroups(text + previousText);
    const userIds = listAmbiguousIdGroups(stored.text).find(
      (ids) => !knownIdGroups.some((knownIds) => isEqual(knownIds, ids)),
    );
    if (!userIds) return stored;
    const name = targets.find(({ userId }) => userId === userIds[0])?.displayName ?? '';
    throw new DomainError('mention-ambiguous', `name ${name} has ${userIds.length} userIds`, {
      name,
      userIds: userIds.join(),
    });
  };

  const confirmBroadcast = async (conversation: ConversationSummary, mentionIds: string[]): Promise<boolean> => {
    if (!canMentionEveryone(currentMember, conversation)) throw new DomainError('mention-everyone-denied');
    const { name, memberCount } = conversation;
    if (memberCount < LARGE_CHANNEL_MEMBER_COUNT) return true;
    const range = mentionIds.includes(CHANNEL_MENTION_ID) ? 'channel' : 'here';
    return requestConfirmation({
      title: t(`mentions.${range}Title`, { count: memberCount - 1 }),
      description: t(`mentions.${range}Warning`, { name }),
      confirmLabel: t(`mentions.${range}Confirm`),
    });
  };

  return {
    encodeText: async (typedText, { conversation, pickedIds = [], previous = { text: '', mentions: [] } }) => {
      const { text: textWithMentions, mentions } = await encodeMentions(typedText, pickedIds, previous.text);
      let text = await encodeChannels(textWithMentions, previous.text);
      if (findShortcodes(text).length > 0) {
        const [parser, catalog] = await Promise.all([loadTextParser(), loadEmojiCatalog()]);
        text = parser.convertShortcodes(text, catalog.convertShortName);
      }
      if (mentions.length > MAX_MENTION_COUNT || text.length > MAX_STORED_TEXT_LENGTH)
        throw new DomainError('mention-limit');
      const addedIds = mentions.filter((id) => isBroadcastMention(id) && !previous.mentions.includes(id));
      if (conversation && addedIds.length > 0 && !(await confirmBroadcast(conversation, addedIds))) return null;
      return { text, mentions };
    },
    decodeText: (storedText) =>
      formatMentionTokens(storedText, createNameLookup(membersById)).replace(CHANNEL_TOKEN_PATTERN, (token) => {
        const name = listTokenChannels(token)[0]?.name;
        return name ? `#${name}` : token;
      }),
  };
}
