// ─── usePreviewFormatter ─────────────────────────────────────────────────────
// Formats a message's one-line form, or a placeholder when the user has blocked its author.

import { truncateText } from '@domain/common/text';
import type { MessagePreview } from '@domain/conversations/conversation';
import { summarizeFiles } from '@domain/media/fileSummary';
import type { Message } from '@domain/messages/message';
import { getPreviewKindFields } from '@domain/messages/messageKinds';
import { useTranslation } from '@/context/TranslationContext';
import { useMemberDirectory } from '@/context/WorkspaceContext';
import { formatMessagePreview } from '@/utils/formatMessagePreview';

const MAX_EXCERPT_LENGTH = 200;

export function usePreviewFormatter(): (preview: MessagePreview) => string {
  const { t } = useTranslation();
  const { membersById, blockedUserIds, currentMember } = useMemberDirectory();
  return (preview) =>
    blockedUserIds.includes(preview.authorId)
      ? t('messages.blocked')
      : formatMessagePreview(preview, membersById, currentMember.userId);
}

/** The same for a whole message. `plainText` is its text without Markdown syntax. */
export function useExcerptFormatter(): (message: Message, plainText: string) => string {
  const formatPreview = usePreviewFormatter();
  return (message, plainText) =>
    formatPreview({
      ...getPreviewKindFields(message),
      origin: message.origin,
      authorId: message.authorId,
      text: truncateText(plainText.replace(/\s+/g, ' '), MAX_EXCERPT_LENGTH),
      files: summarizeFiles(message.attachments),
    });
}
