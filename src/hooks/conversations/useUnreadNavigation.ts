// ─── useUnreadNavigation ─────────────────────────────────────────────────────
// Opens the next or previous unread conversation in the order of Home, wrapping at either end.

import { useTranslation } from 'react-i18next';
import { showToast } from '@/context/overlayStore';
import { useHomeSections } from '../home/useHomeSections';
import { useOpenConversation } from './useOpenConversation';

export function useUnreadNavigation(openConversationId: string | undefined): (direction: 'next' | 'previous') => void {
  const { t } = useTranslation();
  const openConversation = useOpenConversation();
  const { sections, mutedIds } = useHomeSections(openConversationId ?? null);
  return (direction) => {
    const orderedConversations = sections.flatMap(({ conversations }) => conversations);
    if (direction === 'previous') orderedConversations.reverse();
    const openIndex = orderedConversations.findIndex(({ id }) => id === openConversationId);
    const target = [
      ...orderedConversations.slice(openIndex + 1),
      ...orderedConversations.slice(0, Math.max(0, openIndex)),
    ].find(({ id, hasUnread }) => hasUnread && !mutedIds.has(id));
    if (target) void openConversation(target);
    else showToast({ text: t('conversations.allCaughtUp') });
  };
}
