// ─── useMentionResolver ──────────────────────────────────────────────────────
// Computes the `mentions` of a text that is about to be sent or saved, and confirms `@channel` in a large channel.

import { union } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { DomainError } from '@domain/common/errors';
import type { ConversationSummary } from '@domain/conversations/conversation';
import { CHANNEL_MENTION_ID, LARGE_CHANNEL_MEMBER_COUNT, MAX_MENTION_COUNT } from '@domain/messages/mentions';
import { requestConfirmation } from '@/context/overlayStore';
import { useMemberDirectory } from '@/context/WorkspaceContext';
import { loadTextParser } from './useTextParser';

/** `previousIds` are the mentions before an edit. Resolves to null when the user declines to notify the channel. */
type MentionResolver = (text: string, pickedIds?: string[], previousIds?: string[]) => Promise<string[] | null>;

export function useMentionResolver({ name, memberCount }: ConversationSummary): MentionResolver {
  const { t } = useTranslation();
  const { activeMembers } = useMemberDirectory();

  return async (text, pickedIds = [], previousIds = []) => {
    if (!text.includes('@')) return [];
    const parser = await loadTextParser();
    const mentions = union(
      // An edit without a new pick keeps everyone who is still named, even several people under one name.
      pickedIds.length === 0 ? parser.filterNamedMentionIds({ text, mentions: previousIds }, activeMembers) : [],
      parser.extractMentionIds(text, activeMembers, [...previousIds, ...pickedIds]),
    );
    if (mentions.length > MAX_MENTION_COUNT) throw new DomainError('mention-limit');

    const addsChannelMention = mentions.includes(CHANNEL_MENTION_ID) && !previousIds.includes(CHANNEL_MENTION_ID);
    if (!addsChannelMention || memberCount < LARGE_CHANNEL_MEMBER_COUNT) return mentions;
    const isConfirmed = await requestConfirmation({
      title: t('mentions.channelTitle', { count: memberCount - 1 }),
      description: t('mentions.channelWarning', { name }),
      confirmLabel: t('mentions.channelConfirm'),
    });
    return isConfirmed ? mentions : null;
  };
}
