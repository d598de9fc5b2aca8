// ─── ConversationPreview ─────────────────────────────────────────────────────
// The second line of a Home row: a call in progress, the user's draft, or the last message.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getConversationKey, type ConversationSummary } from '@domain/conversations/conversation';
import { useHasVoiceDraft } from '@/hooks/media/useHasVoiceDraft';
import { useDraft } from '@/hooks/messages/useDraft';
import { formatOngoingCall } from '@/utils/formatCall';
import { rowStyles } from '../ui/ListRow';
import { ThemedText } from '../ui/ThemedText';
import { MessagePreviewLine, PreviewLine } from './PreviewLine';

export function ConversationPreview({ conversation }: { conversation: ConversationSummary }): ReactElement {
  const { t } = useTranslation();
  const timelineKey = { ...getConversationKey(conversation), parentId: null };
  const voiceDraftText = useHasVoiceDraft(timelineKey) ? t('voice.message') : '';
  const draftText = useDraft(timelineKey)?.text.trim() || voiceDraftText;
  const { lastMessage, type, memberCount } = conversation;
  if (conversation.ongoingCall) {
    return (
      <ThemedText variant="secondaryStrong" tone="link" numberOfLines={1} style={rowStyles.texts}>
        {formatOngoingCall(conversation.ongoingCall)}
      </ThemedText>
    );
  }
  if (draftText !== '') return <PreviewLine isPrefixEmphasized prefix={t('conversations.draft')} text={draftText} />;
  if (!lastMessage) return <PreviewLine text={t('conversations.noMessages')} />;
  return <MessagePreviewLine preview={lastMessage} isAuthorImplied={type === 'dm' && memberCount === 2} />;
}
