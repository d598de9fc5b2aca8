// ─── usePasswordRequests ─────────────────────────────────────────────────────
// Sign-up, email verification, and the change or reset of a password. Each request rejects on failure.

import { useServices } from '@/context/ServicesContext';
import {
  requestPasswordReset,
  resendVerificationEmail,
  signUpWithPassword,
  type PasswordCredentials,
} from '@/services/auth/passwordAuth';
import { useRequest, type RequestFunction } from '../common/useAction';

interface PasswordRequests {
  signUpWithPassword: (account: PasswordCredentials & { displayName: string }) => ReturnType<typeof signUpWithPassword>;
  resendVerificationEmail: (credentials: PasswordCredentials) => Promise<void>;
  requestPasswordReset: (email: string) => Promise<void>;
}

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
