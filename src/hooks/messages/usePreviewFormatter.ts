// ─── usePreviewFormatter ─────────────────────────────────────────────────────
// Formats a message's one-line form, or a placeholder when the user has blocked its author.

import { useTranslation } from 'react-i18next';
import type { MessagePreview } from '@domain/conversations/conversation';
import { useMemberDirectory } from '@/context/WorkspaceContext';
import { formatMessagePreview } from '@/utils/formatMessagePreview';

export function usePreviewFormatter(): (preview: MessagePreview) => string {
  const { t } = useTranslation();
  const { membersById, blockedUserIds, currentMember } = useMemberDirectory();
  return (preview) =>
    blockedUserIds.includes(preview.authorId)
      ? t('messages.blocked')
      : formatMessagePreview(preview, membersById, currentMember.userId);
}
