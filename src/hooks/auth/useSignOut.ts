// ─── useSignOut ──────────────────────────────────────────────────────────────
// Signs out after a confirmation that names the unsent messages, or revokes the sessions of other devices.

import type { UseMutationResult } from '@tanstack/react-query';
import { requestConfirmation } from '@/context/overlayStore';
import { useServices, useSession } from '@/context/ServicesContext';
import { useTranslation } from '@/context/TranslationContext';
import { isUnsentEntry } from '@/services/outbox/outboxEntry';
import { useAction, useCallable, useRequest, type CallableMutation, type RequestFunction } from '../common/useAction';

export function useSignOut(): UseMutationResult<void, Error, void> {
  const { t } = useTranslation();
  const { sessionController } = useServices();
  const { outbox } = useSession();
  return useAction(async () => {
    const count = outbox.store.getState().entries.filter(isUnsentEntry).length;
    const isConfirmed = await requestConfirmation({
      title: t('settings.signOutTitle'),
      description: count > 0 ? t('settings.signOutUnsentWarning', { count }) : t('settings.signOutWarning'),
      confirmLabel: t('settings.signOut'),
      isDestructive: true,
    });
    if (isConfirmed) await sessionController.signOut();
  });
}

export function useRevokeSessionMutation(): CallableMutation<'revokeSession'> {
  return useCallable('revokeSession');
}

export function useRevokeAccountSessions(): RequestFunction<'revokeAccountSessions'> {
  return useRequest('revokeAccountSessions');
}
