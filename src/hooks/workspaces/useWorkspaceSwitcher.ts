// ─── useWorkspaceSwitcher ────────────────────────────────────────────────────
// Opens the menu of the user's workspaces.

import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { hasPermission } from '@domain/access/permissions';
import type { Workspace } from '@domain/workspaces/workspace';
import { showActionMenu, type MenuAction } from '@/context/overlayStore';
import { useServices, useSession } from '@/context/ServicesContext';
import { useMemberDirectory } from '@/context/WorkspaceContext';
import type { LiveResult } from '@/services/common/liveQueries';
import { createWorkspaceSource } from '@/services/workspaces/workspaceSources';
import { useSessionState } from '../auth/useSessionState';
import { useRootNavigation } from '../common/useRootNavigation';

export function useWorkspaceSwitcher(): () => void {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { sessionController } = useServices();
  const { liveQueries, queryClient } = useSession();
  const { currentMember } = useMemberDirectory();
  const workspaceIds = useSessionState((state) => state.workspaceIds);

  useEffect(() => {
    const releases = workspaceIds?.map((workspaceId) => liveQueries.retainSource(createWorkspaceSource(workspaceId)));
    return () => releases?.forEach((releaseSource) => releaseSource());
  }, [liveQueries, workspaceIds]);

  return () => {
    const actions = (workspaceIds ?? []).map((workspaceId): MenuAction => ({
      label:
        queryClient.getQueryData<LiveResult<Workspace | null>>(createWorkspaceSource(workspaceId).key)?.data?.name ??
        t('common.loading'),
      icon: 'business-outline',
      isSelected: workspaceId === currentMember.workspaceId,
      onPress: () => {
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
    showActionMenu({ title: t('workspaces.switcher'), actions });
  };
}
