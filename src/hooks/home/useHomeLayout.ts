// ─── useHomeLayout ───────────────────────────────────────────────────────────
// The user's layout of Home, and the changes that they can make to it.

import { useMemo } from 'react';
import { DomainError } from '@domain/common/errors';
import { foldText } from '@domain/common/text';
import { DEFAULT_HOME_LAYOUT, listOwnSectionIds, MAX_SECTION_COUNT, type HomeLayout } from '@domain/home/homeLayout';
import { FAVORITE_SECTION_ID } from '@domain/home/homeSections';
import { showErrorToast } from '@/context/overlayStore';
import { useSession } from '@/context/ServicesContext';
import { useWorkspace, type ConversationListItem } from '@/context/WorkspaceContext';
import { buildFavoriteOperation } from '@/services/conversations/favorites';
import { buildHomeLayoutWrite, createHomeLayoutSource, type HomeLayoutChanges } from '@/services/home/homeLayoutStore';
import { buildWriteOperation } from '@/services/outbox/outboxEntry';
import { useLiveQuery } from '../common/useLiveQuery';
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
