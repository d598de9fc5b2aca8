// ─── useHomeSections ─────────────────────────────────────────────────────────
// The sections of Home with their conversations, in the order shown.

import { maxBy } from 'es-toolkit';
import { useState } from 'react';
import { compareByRecency } from '@domain/conversations/conversation';
import { buildHomeSections, type HomeSection } from '@domain/home/homeSections';
import {
  useMemberDirectory,
  isListedOnHome,
  useConversationList,
  type ConversationListItem,
} from '@/context/WorkspaceContext';
import { formatConversationName } from '@/utils/formatNames';
import { useNotificationPreferences } from '../notifications/useNotificationPreferences';
import { useFollowedThreads } from '../threads/useFollowedThreads';
import { useHomeLayout } from './useHomeLayout';

/** The conversations that Home lists, most recent first. In a DM, a thread's reply counts as the latest message. */
function useHomeConversations(isUnreadOnly: boolean): ConversationListItem[] {
  const { conversations } = useConversationList();
  const directThreads = useFollowedThreads().threads?.filter(({ conversation }) => conversation.type === 'dm') ?? [];
  return conversations
    .filter(isListedOnHome)
    .flatMap((conversation) => {
      const threads = directThreads.filter(({ conversationId }) => conversationId === conversation.id);
      if (isUnreadOnly && ![conversation, ...threads].some(({ hasUnread }) => hasUnread)) return [];
      const latestThread = maxBy(threads, ({ lastReplyAt }) => lastReplyAt ?? 0);
      if (!latestThread?.lastReplyAt || latestThread.lastReplyAt <= (conversation.lastMessageAt ?? 0))
        return conversation;
      return { ...conversation, lastMessage: latestThread.lastReply, lastMessageAt: latestThread.lastReplyAt };
    })
    .sort(compareByRecency);
}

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
