// ─── useWorkspaceSwitcher ────────────────────────────────────────────────────
// Opens the menu of the user's workspaces.

import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { hasPermission } from '@domain/access/permissions';
import { overlayStore, showActionMenu, type ActionMenuOptions, type MenuAction } from '@/context/overlayStore';
import { useServices } from '@/context/ServicesContext';
import { useMemberDirectory } from '@/context/WorkspaceContext';
import { useRootNavigation } from '../common/useRootNavigation';
import { useAccountWorkspaces } from './useAccountWorkspaces';

export function useWorkspaceSwitcher(): () => void {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { sessionController } = useServices();
  const { currentMember } = useMemberDirectory();
  const { workspaces, summaryQuery } = useAccountWorkspaces();
  const shownMenu = useRef<ActionMenuOptions>(undefined);

  const showMenu = (): void => {
    const actions = workspaces.map(({ id: workspaceId, label, isLocked }): MenuAction => ({
      label: isLocked ? t('sso.locked.menuLabel', { name: label }) : label,
      icon: isLocked ? 'lock-closed-outline' : 'business-outline',
      isSelected: workspaceId === currentMember.workspaceId,
      onPress: () => {
        if (isLocked) return navigation.navigate('WorkspaceSignIn', { lockedWorkspaceId: workspaceId });
        navigation.popTo('Tabs');
        sessionController.selectWorkspace(workspaceId);
      },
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
  const contentKey = JSON.stringify(workspaces);
  useEffect(() => refreshOpenMenu(), [contentKey]);

  return () => {
    if (workspaces.some(({ isNamed }) => !isNamed)) void summaryQuery.refetch();
    showMenu();
  };
}
