// ─── useHomeSections ─────────────────────────────────────────────────────────
// The sections of Home with their conversations, in the order shown.

import { useState } from 'react';
import { buildHomeSections, type HomeSection } from '@domain/home/homeSections';
import { useMemberDirectory, type ConversationListItem } from '@/context/WorkspaceContext';
import { formatConversationName } from '@/utils/formatNames';
import { useHomeConversations } from '../conversations/useHomeConversations';
import { useNotificationPreferences } from '../notifications/useNotificationPreferences';
import { useHomeLayout } from './useHomeLayout';

interface HomeSections {
  sections: HomeSection<ConversationListItem>[];
  /** Includes a DM whose only unread messages are thread replies. */
  unreadIds: Set<string>;
  mutedIds: Set<string>;
}

/** The conversation with `openId` keeps the section that it was opened in, so that it does not move when it is read. */
export function useHomeSections(openId: string | null): HomeSections {
  const { layout } = useHomeLayout();
  const { membersById, currentMember } = useMemberDirectory();
  const conversations = useHomeConversations(false);
  const unreadIds = new Set(useHomeConversations(true).map(({ id }) => id));
  const levels = Object.entries(useNotificationPreferences().data?.conversationLevels ?? {});
  const mutedIds = new Set(levels.filter(([, level]) => level === 'muted').map(([id]) => id));
  const isUnmutedUnread = (id: string | null): boolean => id !== null && unreadIds.has(id) && !mutedIds.has(id);

  const [openedConversation, setOpenedConversation] = useState({ id: openId, wasUnread: isUnmutedUnread(openId) });
  if (openedConversation.id !== openId) setOpenedConversation({ id: openId, wasUnread: isUnmutedUnread(openId) });

  const sections = buildHomeSections(conversations, layout, {
    getName: (conversation) => formatConversationName(conversation, membersById, currentMember.userId),
    hasCall: ({ ongoingCall }) => Boolean(ongoingCall),
    isPrioritized: ({ id, type }) =>
      type === 'dm' && (id === openedConversation.id ? openedConversation.wasUnread : isUnmutedUnread(id)),
  });
  return { sections, unreadIds, mutedIds };
}
