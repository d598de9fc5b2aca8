// ─── useEntryActions ─────────────────────────────────────────────────────────
// Retries or discards an outbox entry, and shows a failure as a toast.

import { compact } from 'es-toolkit';
import { requestConfirmation, showErrorToast } from '@/context/overlayStore';
import { useSession } from '@/context/ServicesContext';
import { useTranslation } from '@/context/TranslationContext';
import { useMemberDirectory } from '@/context/WorkspaceContext';
import type { MessageEntry, OutboxEntry } from '@/services/outbox/outboxEntry';
import { formatStoredText } from '@/utils/formatNames';

interface EntryActions {
  retryEntry: (entry: OutboxEntry) => void;
  /** A message can be discarded in any status, after a confirmation. Other entries only when they are rejected. */
  discardEntry: (entry: OutboxEntry) => void;
}

export function useEntryActions(): EntryActions {
  const { t } = useTranslation();
  const { drafts, outbox } = useSession();
  const { membersById } = useMemberDirectory();

  const discardMessage = async (entry: MessageEntry): Promise<void> => {
    const { text, mentions, attachments } = entry.content;
    const hasCaption = attachments.length > 0 && text !== '';
    const isConfirmed = await requestConfirmation({
      title: t('outbox.discardTitle'),
      description: t(hasCaption ? 'outbox.discardFilesWarning' : 'outbox.discardWarning'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    if (hasCaption) {
      const draftText = compact([formatStoredText(text, membersById), drafts.getText(entry)]).join('\n');
      await drafts.updateDraft(entry, { text: draftText, ...(mentions.length > 0 && { pickedMentionIds: mentions }) });
    }
    await outbox.deleteMessage({ ...entry, messageId: entry.id });
  };

  return {
    retryEntry: ({ id }) => void outbox.retryEntry(id).catch(showErrorToast),
    discardEntry: (entry) =>
      void (entry.kind === 'message' ? discardMessage(entry) : outbox.discardEntry(entry.id)).catch(showErrorToast),
  };
}
