// ─── ConversationPreview ─────────────────────────────────────────────────────
// The second line of a Home row: a call in progress, the user's draft, or the last message.

import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { getConversationKey, type ConversationSummary } from '@domain/conversations/conversation';
import { buildMessage, type TimelineKey } from '@domain/messages/message';
import { buildPlainTextPreview } from '@domain/messages/plainTextPreview';
import { useSession } from '@/context/ServicesContext';
import { useTranslation } from '@/context/TranslationContext';
import { useStagedFiles } from '@/hooks/media/useStagedFiles';
import { useDraftPreview } from '@/hooks/messages/useDraft';
import { usePreviewFormatter } from '@/hooks/messages/usePreviewFormatter';
import { usePlainText } from '@/hooks/messages/useTextParser';
import { useUnsentEntries } from '@/hooks/outbox/useOutboxEntries';
import { formatOngoingCall } from '@/utils/formatCall';
import { rowStyles } from '../ui/ListRow';
import { ThemedText } from '../ui/ThemedText';
import { MessagePreviewLine, PreviewLine } from './PreviewLine';

/** Whether a timeline has a recording that the user has not sent. */
function useHasVoiceDraft(timelineKey: TimelineKey): boolean {
  const { outbox } = useSession();
  return useStore(outbox.store, () => outbox.findVoiceDraft(timelineKey) !== undefined);
}

export function ConversationPreview({ conversation }: { conversation: ConversationSummary }): ReactElement {
  const { t } = useTranslation();
  const timelineKey = { ...getConversationKey(conversation), parentId: null };
  const voiceDraftText = useHasVoiceDraft(timelineKey) ? t('voice.message') : '';
  const stagedFileName = useStagedFiles(timelineKey)[0]?.name;
  const draftText = useDraftPreview(timelineKey) || (stagedFileName ?? voiceDraftText);
  const formatPreview = usePreviewFormatter();
  const unsentMessages = useUnsentEntries(
    (entry) =>
      entry.kind === 'message' &&
      entry.workspaceId === conversation.workspaceId &&
      entry.conversationId === conversation.id,
  );
  const unsentMessage = unsentMessages.find(({ status }) => status !== 'pending') ?? unsentMessages.at(-1);
  const unsentText = usePlainText(unsentMessage?.kind === 'message' ? unsentMessage.content.text : '');
  const { lastMessage, type, memberCount } = conversation;
  if (conversation.ongoingCall) {
    return (
      <ThemedText variant="secondaryStrong" tone="link" numberOfLines={1} style={rowStyles.texts}>
        {formatOngoingCall(conversation.ongoingCall)}
      </ThemedText>
    );
  }
  if (unsentMessage?.kind === 'message') {
    const text = formatPreview(buildPlainTextPreview(buildMessage(unsentMessage, unsentMessage.queuedAt), unsentText));
    if (unsentMessage.status !== 'pending')
      return <PreviewLine prefixTone="error" prefix={t('outbox.notSentPrefix')} text={text} />;
    if (draftText === '') return <PreviewLine prefixTone="link" prefix={t('outbox.pendingPrefix')} text={text} />;
  }
  if (draftText !== '') return <PreviewLine prefixTone="link" prefix={t('conversations.draft')} text={draftText} />;
  if (!lastMessage) return <PreviewLine text={t('conversations.noMessages')} />;
  return <MessagePreviewLine preview={lastMessage} isAuthorImplied={type === 'dm' && memberCount === 2} />;
}
