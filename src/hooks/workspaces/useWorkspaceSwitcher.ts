// ─── useWorkspaceSwitcher ────────────────────────────────────────────────────
// The user's workspaces with their unread mentions, and the menu that switches between them.

import { StackActions } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { hasPermission } from '@domain/access/permissions';
import { overlayStore, showActionMenu, type ActionMenuOptions, type MenuAction } from '@/context/overlayStore';
import { useServices, useSession } from '@/context/ServicesContext';
import { useTranslation } from '@/context/TranslationContext';
import { useMemberDirectory, useWorkspace } from '@/context/WorkspaceContext';
import { createUnreadNotificationsSource } from '@/services/notifications/notificationStore';
import { joinTexts } from '@/utils/bidiText';
import { useSessionState } from '../auth/useSessionState';
import { useLiveQueries } from '../common/useLiveQuery';
import { useRootNavigation } from '../common/useRootNavigation';
import { useAccountWorkspaces } from './useAccountWorkspaces';

export interface WorkspaceChoice {
  id: string;
  name: string;
  /** The name with the workspace's state. */
  label: string;
  isLocked: boolean;
  isActive: boolean;
  /** Zero in the active workspace. */
  mentionCount: number;
}

interface WorkspaceSwitcher {
  choices: WorkspaceChoice[];
  selectWorkspace: (choice: WorkspaceChoice) => void;
  openMenu: () => void;
}

/** Returns the counts by workspace id. A locked workspace has none, since the rules hide it. */
export function useOtherMentionCounts(): Record<string, number> {
  const { userId } = useSession();
  const activeId = useWorkspace().id;
  const grantedIds = useSessionState((state) => state.workspaceIds);
  const otherIds = (grantedIds ?? []).filter((workspaceId) => workspaceId !== activeId);
  const results = useLiveQueries(
    otherIds.map((workspaceId) => createUnreadNotificationsSource({ workspaceId, userId })),
  );
  return Object.fromEntries(
    otherIds.map((workspaceId, index) => [
      workspaceId,
      results[index]?.data?.filter(({ type }) => type === 'mention').length ?? 0,
    ]),
  );
}

export function useWorkspaceSwitcher(): WorkspaceSwitcher {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { sessionController } = useServices();
  const { currentMember } = useMemberDirectory();
  const { workspaces, summaryQuery } = useAccountWorkspaces();
  const shownMenu = useRef<ActionMenuOptions>(undefined);
  const mentionCounts = useOtherMentionCounts();
  const choices = workspaces.map(({ id, label: name, isLocked }): WorkspaceChoice => {
    const mentionCount = mentionCounts[id] ?? 0;
    const label = isLocked
      ? t('sso.locked.menuLabel', { name })
      : joinTexts([name, mentionCount > 0 && t('notifications.mentionCount', { count: mentionCount })]);
    return { id, name, label, isLocked, mentionCount, isActive: id === currentMember.workspaceId };
  });

  const selectWorkspace = ({ id, isLocked, isActive }: WorkspaceChoice): void => {
    if (isActive) return;
    if (isLocked) return navigation.navigate('WorkspaceSignIn', { lockedWorkspaceId: id });
    navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Home', params: {} }));
    sessionController.selectWorkspace(id);
  };

  const showMenu = (): void => {
    const actions = choices.map((choice): MenuAction => ({
      label: choice.label,
      icon: choice.isLocked ? 'lock-closed-outline' : 'business-outline',
      isSelected: choice.isActive,
      onPress: () => selectWorkspace(choice),
    }));
    if (hasPermission(currentMember, 'manageInvites')) {
      actions.push({
        label: t('workspaces.invitePeople'),
        icon: 'person-add-outline',
        onPress: () => navigation.navigate('Invites'),
      });
    }
    actions.push({
      label: t('workspaces.addWorkspace'),
      icon: 'add',
      onPress: () => navigation.navigate('WorkspaceSetup'),
    });
    shownMenu.current = { title: t('workspaces.switcher'), actions };
    showActionMenu(shownMenu.current);
  };

  const refreshOpenMenu = useEffectEvent(() => {
    if (overlayStore.getState().actionMenu === shownMenu.current) showMenu();
  });
  const contentKey = JSON.stringify(choices);
  useEffect(() => refreshOpenMenu(), [contentKey]);

  const openMenu = (): void => {
    if (workspaces.some(({ isNamed }) => !isNamed)) void summaryQuery.refetch();
    showMenu();
  };
  return { choices, selectWorkspace, openMenu };
}
