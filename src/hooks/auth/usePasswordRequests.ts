// ─── usePasswordRequests ─────────────────────────────────────────────────────
// Sign-up, email verification, and the change or reset of a password.

import type { UseMutationResult } from '@tanstack/react-query';
import { showToast } from '@/context/overlayStore';
import { useServices } from '@/context/ServicesContext';
import { useTranslation } from '@/context/TranslationContext';
import {
  requestPasswordReset,
  resendVerificationEmail,
  signUpWithPassword,
  type PasswordCredentials,
} from '@/services/auth/passwordAuth';
import { useAction, useRequest, type RequestFunction } from '../common/useAction';

interface PasswordRequests {
  signUpWithPassword: (account: PasswordCredentials & { displayName: string }) => ReturnType<typeof signUpWithPassword>;
  resendVerificationEmail: (credentials: PasswordCredentials) => Promise<void>;
  requestPasswordReset: (email: string) => Promise<void>;
}

/** Each request rejects on failure. */
export function usePasswordRequests(): PasswordRequests {
  const { firebase } = useServices();
  return {
    signUpWithPassword: (account) => signUpWithPassword(firebase, account),
    resendVerificationEmail: (credentials) => resendVerificationEmail(firebase, credentials),
    requestPasswordReset: (email) => requestPasswordReset(firebase, email),
  };
}

export function useChangePassword(): RequestFunction<'changePassword'> {
  return useRequest('changePassword');
}

/** Emails a link to choose a new password, and confirms with a toast. */
export function useResetLinkRequest(email: string): UseMutationResult<void, Error, void> {
  const { t } = useTranslation();
  const { firebase } = useServices();
  return useAction(
    () => requestPasswordReset(firebase, email),
    () => showToast({ title: t('auth.resetSentTitle'), text: t('auth.resetSentDescription', { email }) }),
  );
}
