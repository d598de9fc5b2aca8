// ─── useHomeLayout ───────────────────────────────────────────────────────────
// The user's layout of Home, the sections that result from it, and the changes that they can make to it.

import { maxBy } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { DomainError } from '@domain/common/errors';
import { foldText } from '@domain/common/text';
import { compareByRecency } from '@domain/conversations/conversation';
import { DEFAULT_HOME_LAYOUT, listOwnSectionIds, MAX_SECTION_COUNT, type HomeLayout } from '@domain/home/homeLayout';
import { buildHomeSections, FAVORITE_SECTION_ID, type HomeSection } from '@domain/home/homeSections';
import { showErrorToast } from '@/context/overlayStore';
import { useSession } from '@/context/ServicesContext';
import {
  isListedOnHome,
  useConversationList,
  useMemberDirectory,
  useWorkspace,
  type ConversationListItem,
} from '@/context/WorkspaceContext';
import { buildFavoriteOperation } from '@/services/conversations/favorites';
import { buildHomeLayoutWrite, createHomeLayoutSource, type HomeLayoutChanges } from '@/services/home/homeLayoutStore';
import { buildWriteOperation } from '@/services/outbox/outboxEntry';
import { formatConversationName } from '@/utils/formatNames';
import { useLiveQuery } from '../common/useLiveQuery';
import { useFollowedThreads } from '../messages/useFollowedThreads';
import { useNotificationPreferences } from '../notifications/useNotificationPreferences';
import { useSubmitOperation } from '../outbox/useSubmitOperation';

interface HomeLayoutState {
  layout: HomeLayout;
  /** False while `layout` is the default because neither the cache nor the server has returned it. */
  isLoaded: boolean;
  setRecentFirst: (isRecentFirst: boolean) => Promise<void>;
  toggleSection: (sectionId: string) => void;
  saveSection: (sectionId: string, name: string) => Promise<void>;
  moveSection: (sectionId: string, offset: -1 | 1) => Promise<void>;
  deleteSection: (sectionId: string) => Promise<void>;
  moveConversation: (conversation: ConversationListItem, sectionId: string) => Promise<void>;
}

export function useHomeLayout(): HomeLayoutState {
  const { outbox, userId } = useSession();
  const submitOperation = useSubmitOperation();
  const workspaceId = useWorkspace().id;
  const owner = { workspaceId, userId };
  const storedLayout = useLiveQuery(createHomeLayoutSource(owner)).data;
  const layout = useMemo(() => ({ ...DEFAULT_HOME_LAYOUT, ...storedLayout }), [storedLayout]);
  const sectionIds = listOwnSectionIds(layout);
  const saveChanges = async (changes: HomeLayoutChanges): Promise<void> => {
    const writes = [buildHomeLayoutWrite(owner, changes)];
    await submitOperation(buildWriteOperation({ workspaceId, subject: 'homeLayout', writes }));
  };

  return {
    layout,
    isLoaded: storedLayout !== undefined,
    setRecentFirst: (isRecentFirst) => saveChanges({ isRecentFirst }),
    toggleSection: (sectionId) => {
      const isCollapsed = !layout.collapsedSections[sectionId];
      const writes = [buildHomeLayoutWrite(owner, { collapsedSections: { [sectionId]: isCollapsed || null } })];
      outbox
        .enqueueOperation(buildWriteOperation({ workspaceId, subject: null, writes }, `section:${sectionId}`))
        .catch(showErrorToast);
    },
    saveSection: async (sectionId, name) => {
      const otherIds = sectionIds.filter((id) => id !== sectionId);
      if (otherIds.length >= MAX_SECTION_COUNT)
        throw new DomainError('section-limit', `The layout has ${otherIds.length} sections`);
      if (otherIds.some((id) => foldText(layout.sectionNames[id] ?? '') === foldText(name)))
        throw new DomainError('section-name-taken', 'Another section has the same name');
      await saveChanges({
        sectionNames: { [sectionId]: name },
        ...(!sectionIds.includes(sectionId) && { sectionOrder: [...sectionIds, sectionId] }),
      });
    },
    moveSection: (sectionId, offset) => {
      const sectionOrder = sectionIds.filter((id) => id !== sectionId);
      sectionOrder.splice(sectionIds.indexOf(sectionId) + offset, 0, sectionId);
      return saveChanges({ sectionOrder });
    },
    deleteSection: (sectionId) => {
      const entries = Object.entries(layout.conversationSections).filter(([, id]) => id === sectionId);
      return saveChanges({
        sectionNames: { [sectionId]: null },
        collapsedSections: { [sectionId]: null },
        ...(entries.length > 0 && { conversationSections: Object.fromEntries(entries.map(([id]) => [id, null])) }),
      });
    },
    moveConversation: async ({ id, type, isFavorite }, sectionId) => {
      const isFavoriteTarget = sectionId === FAVORITE_SECTION_ID;
      const key = { workspaceId, conversationId: id };
      await Promise.all([
        isFavorite !== isFavoriteTarget && submitOperation(buildFavoriteOperation(key, userId, isFavoriteTarget)),
        !isFavoriteTarget && saveChanges({ conversationSections: { [id]: sectionId === type ? null : sectionId } }),
      ]);
    },
  };
}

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
