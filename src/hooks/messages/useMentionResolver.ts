// ─── useMentionResolver ──────────────────────────────────────────────────────
// Gives a text that is about to be sent or saved its stored form, and confirms `@channel` in a large channel.

import { unionBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { DomainError } from '@domain/common/errors';
import type { ConversationSummary } from '@domain/conversations/conversation';
import {
  CHANNEL_MENTION_ID,
  LARGE_CHANNEL_MEMBER_COUNT,
  listTokenUserIds,
  MAX_MENTION_COUNT,
  MAX_STORED_TEXT_LENGTH,
  type StoredText,
} from '@domain/messages/mentions';
import { requestConfirmation } from '@/context/overlayStore';
import { useMemberStore } from '@/context/WorkspaceContext';
import { formatMemberName } from '@/utils/formatNames';
import { loadTextParser } from './useTextParser';

/** `previous` is the message before an edit. Resolves to null when the user declines to notify the channel. */
type MentionResolver = (typedText: string, pickedIds?: string[], previous?: StoredText) => Promise<StoredText | null>;

export function useMentionResolver({ name, memberCount }: ConversationSummary): MentionResolver {
  const { t } = useTranslation();
  const memberStore = useMemberStore();

  return async (typedText, pickedIds = [], previous = { text: '', mentions: [] }) => {
    if (!typedText.includes('@')) return { text: typedText, mentions: [] };
    const activeMembers = await memberStore.loadMentionCandidates(typedText, pickedIds);
    // An edit keeps the mention of someone who has since left.
    const previousTargets = listTokenUserIds(previous.text)
      .flatMap((userId) => memberStore.peekMember(userId) ?? [])
      .map((member) => ({ userId: member.userId, displayName: formatMemberName(member) }));
    const targets = unionBy(previousTargets, activeMembers, ({ userId }) => userId);
    const stored = (await loadTextParser()).encodeMentions(typedText, targets, pickedIds, previous.text);
    if (stored.mentions.length > MAX_MENTION_COUNT || stored.text.length > MAX_STORED_TEXT_LENGTH)
      throw new DomainError('mention-limit');

    const addsChannelMention =
      stored.mentions.includes(CHANNEL_MENTION_ID) && !previous.mentions.includes(CHANNEL_MENTION_ID);
    if (!addsChannelMention || memberCount < LARGE_CHANNEL_MEMBER_COUNT) return stored;
    const isConfirmed = await requestConfirmation({
      title: t('mentions.channelTitle', { count: memberCount - 1 }),
      description: t('mentions.channelWarning', { name }),
      confirmLabel: t('mentions.channelConfirm'),
    });
    return isConfirmed ? stored : null;
  };
}
