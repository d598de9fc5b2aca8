// ─── useUnreadConversations ──────────────────────────────────────────────────
// The unread conversations of Home, and the navigation between them.

import { showToast } from '@/context/overlayStore';
import { useTranslation } from '@/context/TranslationContext';
import { isListedOnHome, useConversationList, type ConversationListItem } from '@/context/WorkspaceContext';
import { useHomeSections } from '../home/useHomeLayout';
import { useNotificationPreferences } from '../notifications/useNotificationPreferences';
import { useOpenConversation } from './useOpenConversation';

/** The conversations on Home that have unread messages and are not muted. */
export function useUnmutedUnreadConversations(): ConversationListItem[] {
  const levels = useNotificationPreferences().data?.conversationLevels;
  return useConversationList().conversations.filter(
    (conversation) => conversation.hasUnread && isListedOnHome(conversation) && levels?.[conversation.id] !== 'muted',
  );
}

/** Opens the next or previous unread conversation in the order of Home, wrapping at either end. */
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
