// ─── useReauthentication ─────────────────────────────────────────────────────
// The state of ReauthenticationFields. A form calls `runReauthenticated` in its `onSubmit`.

import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useId } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import {
  getReauthenticationWorkspaceId,
  type IdentityProof,
  type Reauthentication,
} from '@domain/auth/reauthentication';
import { secondStepCodeSchema } from '@domain/auth/twoStep';
import { currentPasswordSchema } from '@domain/auth/user';
import { DomainError } from '@domain/common/errors';
import * as z from '@domain/common/zod';
import { useServices } from '@/context/ServicesContext';
import { fetchPasswordToken } from '@/services/auth/passwordAuth';
import { runWithProof } from '@/services/auth/runWithProof';
import { normalizeError } from '@/services/common/normalizeError';
import { callFunction } from '@/services/common/requests';
import { requestSsoProof } from '../sso/requestSsoProof';
import { useCurrentUser, useSessionGrants } from './useCurrentUser';

export interface ReauthenticationState {
  form: UseFormReturn<{ password: string; secondStepCode: string }>;
  isSecondStepRequired: boolean;
  /** Whether the identity provider confirms the user, in place of a password. */
  usesSso: boolean;
  /** Set if a user who signed in with SSO is asked for a password, which they may have forgotten. */
  resetEmail: string | undefined;
  /**
   * Validates the fields, obtains the proof and runs `operation` with it. An error that belongs to a field is shown
   * there and the promise resolves, so the code for a success belongs inside `operation`.
   */
  runReauthenticated: (operation: (reauthentication: Reauthentication) => Promise<unknown>) => Promise<void>;
}

export function useReauthentication(): ReauthenticationState {
  const { firebase } = useServices();
  const { currentSession } = useSessionGrants();
  const user = useCurrentUser();
  const usesSso = Boolean(currentSession && user && getReauthenticationWorkspaceId(currentSession, user));
  const resetEmail = !usesSso && currentSession?.hasPasswordProof === false ? user?.email : undefined;
  const isSecondStepRequired = user?.totpEnabled === true;
  const formId = useId();
  const schema = z.object({
    password: usesSso ? z.string() : currentPasswordSchema,
    secondStepCode: isSecondStepRequired ? secondStepCodeSchema : z.string(),
  });
  const form = useForm<z.input<typeof schema>>({
    resolver: standardSchemaResolver(schema),
    defaultValues: { password: '', secondStepCode: '' },
  });

  const obtainProof = async (password: string): Promise<IdentityProof> => {
    if (usesSso) {
      const proof = await requestSsoProof((start) => callFunction(firebase, 'startSsoReauthentication', start));
      return { kind: 'sso', ...proof };
    }
    if (!user) throw new DomainError('unreachable', 'The user document has not loaded');
    return { kind: 'password', passwordToken: await fetchPasswordToken(firebase, { email: user.email, password }) };
  };

  const runReauthenticated: ReauthenticationState['runReauthenticated'] = (operation) =>
    form.handleSubmit(async ({ password, secondStepCode }) => {
      try {
        await runWithProof(
          JSON.stringify([formId, password]),
          async () => ({
            proof: await obtainProof(password),
            secondStepCode: isSecondStepRequired ? secondStepCode : null,
          }),
          operation,
        );
      } catch (error) {
        const { code } = normalizeError(error);
        if (code === 'credentials-invalid') form.setError('password', { message: 'password-incorrect' });
        else if (code === 'second-step-invalid') form.setError('secondStepCode', { message: code });
        else throw error;
      }
    })();

  return { form, isSecondStepRequired, usesSso, resetEmail, runReauthenticated };
}
