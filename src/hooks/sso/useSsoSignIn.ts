// ─── useSsoSignIn ────────────────────────────────────────────────────────────
// Finds whether a domain uses company SSO, and signs in at its identity provider.

import { useState } from 'react';
import type { CallableInput } from '@domain/callables';
import type { DomainError } from '@domain/common/errors';
import { ssoDomainSchema } from '@domain/sso/ssoConnection';
import { useServices } from '@/context/ServicesContext';
import { describeDevice } from '@/services/auth/deviceDescription';
import { fetchPasswordToken, type PasswordCredentials } from '@/services/auth/passwordAuth';
import { normalizeError } from '@/services/common/normalizeError';
import { callFunction } from '@/services/common/requests';
import { useSignInCompletion } from '../auth/useSignInCompletion';
import { requestSsoProof } from './requestSsoProof';

type ExchangeRequest = Omit<CallableInput<'exchangeSsoCode'>, 'device'>;

export interface PendingExchange {
  /** `sso-invite-required` or `sso-password-required`. */
  refusal: DomainError;
  repeatExchange: (additions: Partial<ExchangeRequest>) => Promise<void>;
  linkAccount: (credentials: PasswordCredentials) => Promise<void>;
  cancelExchange: () => void;
}

interface SsoSignIn {
  signIn: (domain: string, choosesAccount: boolean) => Promise<void>;
  pendingExchange: PendingExchange | undefined;
}

/** `inviteCode` readmits someone who was removed from the workspace. */
export function useSsoSignIn(inviteCode: string | undefined): SsoSignIn {
  const { firebase } = useServices();
  const completeSignIn = useSignInCompletion();
  const [pendingExchange, setPendingExchange] = useState<PendingExchange>();

  const exchangeCode = async (request: ExchangeRequest): Promise<void> => {
    try {
      await completeSignIn(await callFunction(firebase, 'exchangeSsoCode', { ...request, device: describeDevice() }));
      setPendingExchange(undefined);
    } catch (error) {
      const refusal = normalizeError(error);
      if (refusal.code !== 'sso-invite-required' && refusal.code !== 'sso-password-required') throw error;
      setPendingExchange({
        refusal,
        repeatExchange: (additions) => exchangeCode({ ...request, ...additions }),
        linkAccount: async (credentials) =>
          exchangeCode({ ...request, passwordToken: await fetchPasswordToken(firebase, credentials) }),
        cancelExchange: () => setPendingExchange(undefined),
      });
    }
  };

  const signIn: SsoSignIn['signIn'] = (domain, choosesAccount) =>
    requestSsoProof((start) => callFunction(firebase, 'startSso', { ...start, domain, choosesAccount })).then((proof) =>
      exchangeCode({ ...proof, ...(inviteCode !== undefined && { inviteCode }) }),
    );
  return { signIn, pendingExchange };
}

/** The lookup resolves to the domain, or to null. It is only a hint, so a failure also gives null. */
export function useSsoDomainLookup(): (email: string) => Promise<string | null> {
  const { firebase } = useServices();
  return async (email) => {
    try {
      return (await callFunction(firebase, 'checkSsoDomain', { domain: ssoDomainSchema.parse(email) })).ssoDomain;
    } catch {
      return null;
    }
  };
}
