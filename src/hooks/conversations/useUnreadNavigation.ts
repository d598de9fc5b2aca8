// ─── useUnreadNavigation ─────────────────────────────────────────────────────
// Opens the next or previous unread conversation in the order of Home, wrapping at either end.

import { sortBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/context/overlayStore';
import { useConversationList } from '@/context/WorkspaceContext';
import { getHomeSection, HOME_SECTIONS } from '@/utils/homeSections';
import { useOpenConversation } from './useOpenConversation';
import { useUnmutedUnreadConversations } from './useUnmutedUnreadConversations';

export function useUnreadNavigation(openConversationId: string | undefined): (direction: 'next' | 'previous') => void {
  const { t } = useTranslation();
  const openConversation = useOpenConversation();
  const { conversations } = useConversationList();
  const unreadConversations = useUnmutedUnreadConversations();
  return (direction) => {
    const ordered = sortBy(conversations, [(conversation) => HOME_SECTIONS.indexOf(getHomeSection(conversation))]);
    if (direction === 'previous') ordered.reverse();
    const openIndex = ordered.findIndex(({ id }) => id === openConversationId);
    const target = [...ordered.slice(openIndex + 1), ...ordered.slice(0, Math.max(0, openIndex))].find((conversation) =>
      unreadConversations.includes(conversation),
    );
    if (target) void openConversation(target);
    else showToast({ text: t('conversations.allCaughtUp') });
  };
}
