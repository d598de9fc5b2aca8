// ─── useLeaveWorkspace ───────────────────────────────────────────────────────
// Leaves the active workspace after a confirmation, or deletes it.

import type { UseMutationResult } from '@tanstack/react-query';
import type { Reauthentication } from '@domain/auth/reauthentication';
import { DomainError } from '@domain/common/errors';
import { requestConfirmation, showToast } from '@/context/overlayStore';
import { useSession } from '@/context/ServicesContext';
import { useTranslation } from '@/context/TranslationContext';
import { useMemberStore, useWorkspace } from '@/context/WorkspaceContext';
import { callFunction } from '@/services/common/requests';
import { useAction } from '../common/useAction';
import { useRootNavigation } from '../common/useRootNavigation';
import { useActiveMemberCount } from '../people/useMemberSearch';
import { suppressWorkspaceLoss } from './useWorkspaceLoss';

export function useLeaveWorkspace(): UseMutationResult<void, Error, void> {
  const { t } = useTranslation();
  const { queryClient, firebase, userId } = useSession();
  const { id: workspaceId, name: workspaceName } = useWorkspace();
  const memberCount = useActiveMemberCount();
  const memberStore = useMemberStore();
  const navigation = useRootNavigation();

  const offerDeletion = async (): Promise<void> => {
    const isConfirmed = await requestConfirmation({
      title: t('administration.deletion.onlyMemberTitle'),
      description: t('administration.deletion.onlyMemberDescription'),
      confirmLabel: t('administration.deletion.title'),
    });
    if (isConfirmed) navigation.navigate('WorkspaceDeletion');
  };

  return useAction(async () => {
    if (memberCount === 1) return offerDeletion();
    if (!(await memberStore.hasOtherAdmin(userId))) throw new DomainError('last-admin');
    const isConfirmed = await requestConfirmation({
      title: t('administration.leaveTitle', { workspaceName }),
      description: t('administration.leaveWarning'),
      confirmLabel: t('administration.leaveConfirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await callFunction(firebase, 'leaveWorkspace', { workspaceId });
    suppressWorkspaceLoss(queryClient, workspaceId);
    showToast({ text: t('administration.left', { workspaceName }) });
  });
}

export function useDeleteWorkspace(): (reauthentication: Reauthentication) => Promise<void> {
  const { t } = useTranslation();
  const { queryClient, firebase } = useSession();
  const { id: workspaceId, name: workspaceName } = useWorkspace();
  return async (reauthentication) => {
    await callFunction(firebase, 'deleteWorkspace', { workspaceId, reauthentication });
    suppressWorkspaceLoss(queryClient, workspaceId);
    showToast({ text: t('administration.deletion.done', { workspaceName }) });
  };
}
