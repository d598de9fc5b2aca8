// ─── useLeaveWorkspace ───────────────────────────────────────────────────────
// Leaves the active workspace after a confirmation.

import type { UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { DomainError } from '@domain/common/errors';
import { requestConfirmation, showToast } from '@/context/overlayStore';
import { useSession } from '@/context/ServicesContext';
import { useMemberDirectory, useWorkspace } from '@/context/WorkspaceContext';
import { callFunction } from '@/services/common/requests';
import { useAction } from '../common/useAction';

export function useLeaveWorkspace(): UseMutationResult<void, Error, void> {
  const { t } = useTranslation();
  const { firebase, userId } = useSession();
  const { id: workspaceId, name: workspaceName } = useWorkspace();
  const { activeMembers } = useMemberDirectory();
  return useAction(async () => {
    if (!activeMembers.some(({ id, role }) => role === 'admin' && id !== userId)) throw new DomainError('last-admin');
    const isConfirmed = await requestConfirmation({
      title: t('administration.leaveTitle', { workspaceName }),
      description: t('administration.leaveWarning'),
      confirmLabel: t('administration.leaveConfirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await callFunction(firebase, 'leaveWorkspace', { workspaceId });
    showToast({ text: t('administration.left', { workspaceName }) });
  });
}
