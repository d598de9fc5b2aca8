// ─── ConversationPreview ─────────────────────────────────────────────────────
// The second line of a Home row: a call in progress, the user's draft, or the last message.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getConversationKey, type ConversationSummary } from '@domain/conversations/conversation';
import { useMemberDirectory } from '@/context/WorkspaceContext';
import { useDraft } from '@/hooks/messages/useDraft';
import { formatOngoingCall } from '@/utils/formatCall';
import { formatMessagePreview } from '@/utils/formatMessagePreview';
import { formatFirstName } from '@/utils/formatNames';
import { rowStyles } from '../ui/ListRow';
import { ThemedText } from '../ui/ThemedText';

function useLastMessageText({ lastMessage, type, memberCount }: ConversationSummary): string {
  const { t } = useTranslation();
  const { membersById, currentMember } = useMemberDirectory();
  if (!lastMessage) return t('conversations.noMessages');
  const { authorId } = lastMessage;
  const text = formatMessagePreview(lastMessage);
  if (authorId === currentMember.userId) return t('conversations.ownPreview', { text });
  return type === 'dm' && memberCount === 2
    ? text
    : t('conversations.preview', { name: formatFirstName(membersById.get(authorId)), text });
}

export function ConversationPreview({ conversation }: { conversation: ConversationSummary }): ReactElement {
  const { t } = useTranslation();
  const draftText = useDraft({ ...getConversationKey(conversation), parentId: null })?.text.trim() ?? '';
  const lastMessageText = useLastMessageText(conversation);
  if (conversation.ongoingCall) {
    return (
      <ThemedText variant="secondaryStrong" tone="link" numberOfLines={1} style={rowStyles.texts}>
        {formatOngoingCall(conversation.ongoingCall)}
      </ThemedText>
    );
  }
  return (
    <ThemedText variant="secondary" tone="secondaryText" numberOfLines={1} style={rowStyles.texts}>
      {draftText !== '' && (
        <ThemedText variant="secondaryStrong" tone="link">
          {t('conversations.draft')}
        </ThemedText>
      )}
      {draftText || lastMessageText}
    </ThemedText>
  );
}
