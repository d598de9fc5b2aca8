// ─── useInvitations ──────────────────────────────────────────────────────────
// The workspace's invite links and pending invitations, and an admin's actions on them.

import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { compact } from 'es-toolkit';
import type { CallableResponse } from '@domain/callables';
import { SECOND_MS } from '@domain/common/durations';
import type { Invitation } from '@domain/workspaces/inviteCallables';
import { formatInviteLink } from '@domain/workspaces/inviteCode';
import { requestConfirmation, showActionMenu, showToast, type MenuAction } from '@/context/overlayStore';
import { useServices } from '@/context/ServicesContext';
import { useTranslation } from '@/context/TranslationContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import { callFunction } from '@/services/common/requests';
import { copyToClipboard } from '../common/copyToClipboard';
import { useCallable, useRequest, type CallableMutation, type RequestFunction } from '../common/useAction';
import { useIsScreenVisible } from '../common/useLayout';

const MAIL_STATUS_INTERVAL_MS = 5 * SECOND_MS;

export function useInviteLinks(workspaceId: string): UseQueryResult<CallableResponse<'listInvites'>> {
  const { firebase } = useServices();
  return useQuery({
    queryKey: [workspaceId, 'invites'],
    queryFn: () => callFunction(firebase, 'listInvites', { workspaceId }),
  });
}

export function useInvitations(): UseQueryResult<CallableResponse<'listInvitations'>> {
  const { firebase } = useServices();
  const workspaceId = useWorkspace().id;
  return useQuery({
    queryKey: [workspaceId, 'invitations'],
    queryFn: () => callFunction(firebase, 'listInvitations', { workspaceId }),
    // The list is read again whenever its screen is shown.
    enabled: useIsScreenVisible(),
    staleTime: 0,
    refetchInterval: ({ state }) =>
      state.data?.invitations.some(({ mailStatus }) => mailStatus === 'queued') ? MAIL_STATUS_INTERVAL_MS : false,
  });
}

export function useInvitationMenu(
  canSendMail: boolean,
  reloadInvitations: () => unknown,
): (invitation: Invitation) => void {
  const { t } = useTranslation();
  const { firebase, webUrl } = useServices();
  const workspaceId = useWorkspace().id;

  const resendInvitation = async ({ code, email }: Invitation): Promise<void> => {
    await callFunction(firebase, 'resendInvitation', { workspaceId, code }).finally(reloadInvitations);
    showToast({ text: t('invitations.resent', { email }) });
  };
  const confirmRevocation = async ({ code, email }: Invitation): Promise<void> => {
    const isConfirmed = await requestConfirmation({
      title: t('workspaces.revokeTitle'),
      description: t('invitations.revokeWarning', { email }),
      confirmLabel: t('workspaces.revoke'),
      isDestructive: true,
    });
    if (isConfirmed) await callFunction(firebase, 'revokeInvite', { workspaceId, code }).finally(reloadInvitations);
  };
  return (invitation) =>
    showActionMenu({
      title: invitation.email,
      actions: compact<MenuAction | false>([
        {
          label: t('workspaces.copyLink'),
          icon: 'link-outline',
          onPress: () => copyToClipboard(formatInviteLink(webUrl, invitation.code)),
        },
        canSendMail && {
          label: t('invitations.resend'),
          icon: 'mail-outline',
          onPress: () => resendInvitation(invitation),
        },
        {
          label: t('workspaces.revoke'),
          icon: 'close-circle-outline',
          isDestructive: true,
          onPress: () => confirmRevocation(invitation),
        },
      ]),
    });
}

export function useCreateInvite(): RequestFunction<'createInvite'> {
  return useRequest('createInvite');
}

export function useRevokeInviteMutation(onSuccess?: () => unknown): CallableMutation<'revokeInvite'> {
  return useCallable('revokeInvite', onSuccess);
}

export function useCreateInvitations(): RequestFunction<'createInvitations'> {
  return useRequest('createInvitations');
}
