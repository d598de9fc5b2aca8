// ─── useEmailSignIn ──────────────────────────────────────────────────────────
// Signs in with an email and a password, and reports when the person should use company SSO instead.

import { useState } from 'react';
import { useServices } from '@/context/ServicesContext';
import { signInWithPassword, type PasswordCredentials } from '@/services/auth/passwordAuth';
import { normalizeError } from '@/services/common/normalizeError';
import { useSsoDomainLookup } from '../sso/useSsoSignIn';
import { useSignInCompletion } from './useSignInCompletion';

export interface SsoRefusal {
  domain: string;
  /** Signs in without the SSO workspaces. Absent unless the password was correct. */
  skipSso?: () => Promise<void>;
}

interface EmailSignIn {
  signIn: (credentials: PasswordCredentials) => Promise<void>;
  ssoRefusal: SsoRefusal | undefined;
  dismissRefusal: () => void;
}

export function useEmailSignIn(): EmailSignIn {
  const { firebase } = useServices();
  const completeSignIn = useSignInCompletion();
  const findSsoDomain = useSsoDomainLookup();
  const [ssoRefusal, setSsoRefusal] = useState<SsoRefusal>();
  const signIn: EmailSignIn['signIn'] = (credentials) =>
    signInWithPassword(firebase, credentials).then(completeSignIn, async (error: unknown) => {
      const { code, values } = normalizeError(error);
      if (code === 'sso-required') {
        const skipSso = (): Promise<void> => signInWithPassword(firebase, credentials, true).then(completeSignIn);
        return setSsoRefusal({ domain: String(values.domain), skipSso });
      }
      // An account that SSO created has no password.
      const domain = code === 'credentials-invalid' ? await findSsoDomain(credentials.email) : null;
      if (domain === null) throw error;
      setSsoRefusal({ domain });
    });
  return { signIn, ssoRefusal, dismissRefusal: () => setSsoRefusal(undefined) };
}
