// ─── useResetLinkRequest ─────────────────────────────────────────────────────
// Emails a link to choose a new password, and confirms with a toast.

import type { UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/context/overlayStore';
import { useServices } from '@/context/ServicesContext';
import { requestPasswordReset } from '@/services/auth/passwordAuth';
import { useAction } from '../common/useAction';

export function useResetLinkRequest(email: string): UseMutationResult<void, Error, void> {
  const { t } = useTranslation();
  const { firebase } = useServices();
  return useAction(
    () => requestPasswordReset(firebase, email),
    () => showToast({ title: t('auth.resetSentTitle'), text: t('auth.resetSentDescription', { email }) }),
  );
}
