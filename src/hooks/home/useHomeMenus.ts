// ─── useHomeMenus ────────────────────────────────────────────────────────────
// The actions of Home's rows, of its section headers, and of the whole list.

import { StackActions } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import { t } from 'i18next';
import { listOwnSectionIds, type HomeLayout } from '@domain/home/homeLayout';
import { FAVORITE_SECTION_ID, getSectionId } from '@domain/home/homeSections';
import { getDefaultLevel } from '@domain/notifications/preferences';
import { requestConfirmation, showActionMenu, type MenuAction } from '@/context/overlayStore';
import { useHasPermission, useMemberDirectory, type ConversationListItem } from '@/context/WorkspaceContext';
import { formatConversationTitle } from '@/utils/formatNames';
import { useRootNavigation } from '../common/useRootNavigation';
import { useAdjacentConversationId } from '../conversations/useAdjacentConversationId';
import { canLeaveChannel, useLeaveChannel } from '../conversations/useLeaveChannel';
import { useNotificationPreferences, useSavePreferences } from '../notifications/useNotificationPreferences';
import { useHomeLayout } from './useHomeLayout';
import { useMarkRead } from './useMarkRead';

export function formatSectionName(sectionId: string, { sectionNames }: HomeLayout): string {
  const builtInNames: Record<string, string> = {
    [FAVORITE_SECTION_ID]: t('conversations.favorites'),
    channel: t('conversations.channels'),
    dm: t('conversations.directMessages'),
  };
  return builtInNames[sectionId] ?? sectionNames[sectionId] ?? '';
}

/** Returns the function that lists a row's actions, for its menu and its swipe. */
export function useRowActions(): (conversation: ConversationListItem) => MenuAction[] {
  const navigation = useRootNavigation();
  const openId = useAdjacentConversationId();
  const { membersById, currentMember } = useMemberDirectory();
  const { layout, moveConversation } = useHomeLayout();
  const { markableIds, markRead } = useMarkRead();
  const levels = useNotificationPreferences().data?.conversationLevels;
  const savePreferences = useSavePreferences();
  const leaveChannel = useLeaveChannel();

  const showMoveMenu = (conversation: ConversationListItem): void =>
    showActionMenu({
      title: t('home.moveTitle', { name: formatConversationTitle(conversation, membersById, currentMember.userId) }),
      actions: [
        ...[FAVORITE_SECTION_ID, ...listOwnSectionIds(layout), conversation.type].map((sectionId): MenuAction => ({
          label: formatSectionName(sectionId, layout),
          icon: sectionId === FAVORITE_SECTION_ID ? 'star-outline' : 'folder-outline',
          isSelected: sectionId === getSectionId(conversation, layout),
          onPress: () => moveConversation(conversation, sectionId),
        })),
        {
          label: t('home.newSection'),
          icon: 'add',
          onPress: () => navigation.navigate('SectionEdit', { movedConversationId: conversation.id }),
        },
      ],
    });

  return (conversation) => {
    const { id, type } = conversation;
    const isMuted = levels?.[id] === 'muted';
    return compact<MenuAction | false>([
      markableIds.has(id) && {
        label: t('messages.markRead'),
        icon: 'checkmark-done-outline',
        onPress: () => markRead(new Set([id])),
      },
      {
        label: t(isMuted ? 'home.unmute' : 'home.mute'),
        icon: isMuted ? 'notifications-outline' : 'notifications-off-outline',
        onPress: () => savePreferences({ conversationLevels: { [id]: isMuted ? getDefaultLevel(type) : 'muted' } }),
      },
      { label: t('home.move'), icon: 'folder-outline', onPress: () => showMoveMenu(conversation) },
      canLeaveChannel(conversation) && {
        label: t('home.leave'),
        icon: 'exit-outline',
        isDestructive: true,
        onPress: async () => {
          if ((await leaveChannel(conversation)) && id === openId) navigation.dispatch(StackActions.popToTop());
        },
      },
    ]);
  };
}

/** Returns the function that opens the menu of one of the user's own sections. */
export function useSectionMenu(sectionId: string): () => void {
  const navigation = useRootNavigation();
  const { layout, moveSection, deleteSection } = useHomeLayout();
  const sectionIds = listOwnSectionIds(layout);
  const name = formatSectionName(sectionId, layout);
  const confirmDeletion = async (): Promise<void> => {
    const isConfirmed = await requestConfirmation({
      title: t('home.deleteSectionTitle', { name }),
      description: t('home.deleteSectionWarning'),
      confirmLabel: t('home.deleteSection'),
      isDestructive: true,
    });
    if (isConfirmed) await deleteSection(sectionId);
  };
  return () =>
    showActionMenu({
      title: name,
      actions: compact<MenuAction | false>([
        {
          label: t('home.renameSection'),
          icon: 'pencil-outline',
          onPress: () => navigation.navigate('SectionEdit', { sectionId }),
        },
        sectionId !== sectionIds[0] && {
          label: t('home.moveUp'),
          icon: 'arrow-up',
          onPress: () => moveSection(sectionId, -1),
        },
        sectionId !== sectionIds.at(-1) && {
          label: t('home.moveDown'),
          icon: 'arrow-down',
          onPress: () => moveSection(sectionId, 1),
        },
        { label: t('home.deleteSection'), icon: 'trash-outline', isDestructive: true, onPress: confirmDeletion },
      ]),
    });
}

/** Returns the function that opens the menu of the whole list. `viewActions` follow the choice of order. */
export function useHomeOptionsMenu(viewActions: MenuAction[] = []): () => void {
  const navigation = useRootNavigation();
  const { layout, setRecentFirst } = useHomeLayout();
  const canBrowse = useHasPermission('readPublicChannels');
  const { markableIds, markRead } = useMarkRead();
  return () =>
    showActionMenu({
      title: t('home.options'),
      actions: compact<MenuAction | false>([
        { label: t('home.markAllRead'), icon: 'checkmark-done-outline', onPress: () => markRead(markableIds) },
        {
          label: t('home.recentFirst'),
          icon: 'time-outline',
          isSelected: layout.isRecentFirst,
          onPress: () => setRecentFirst(!layout.isRecentFirst),
        },
        ...viewActions,
        { label: t('home.newSection'), icon: 'add', onPress: () => navigation.navigate('SectionEdit') },
        canBrowse && {
          label: t('conversations.browseChannels'),
          icon: 'compass-outline',
          onPress: () => navigation.navigate('ChannelDirectory'),
        },
      ]),
    });
}
