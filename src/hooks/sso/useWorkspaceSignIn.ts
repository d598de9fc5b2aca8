// ─── useWorkspaceSignIn ──────────────────────────────────────────────────────
// Adds a sign-in to the current session, so that it opens another workspace without losing those that it has.

import type { UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import { requestConfirmation, showToast } from '@/context/overlayStore';
import { useServices } from '@/context/ServicesContext';
import { useTranslation } from '@/context/TranslationContext';
import { fetchPasswordToken, type PasswordCredentials } from '@/services/auth/passwordAuth';
import { normalizeError } from '@/services/common/normalizeError';
import { callFunction } from '@/services/common/requests';
import { useAction } from '../common/useAction';
import { useRootNavigation } from '../common/useRootNavigation';
import { useWorkspaceEntry } from '../workspaces/useWorkspaceEntry';
import { requestSsoProof } from './requestSsoProof';

export interface SignInTarget {
  /** Null if the account's own sign-in is what is missing. */
  ssoDomain: string | null;
  /** Set for a workspace that the user already belongs to. */
  workspace?: { id: string; name: string };
  inviteCode?: string;
}

interface WorkspaceSignIn {
  /** The domain to sign in at, or null while the account's own sign-in is requested. */
  domain: string | null;
  signInWithSso: (choosesAccount: boolean) => Promise<void>;
  signInWithPassword: (credentials: PasswordCredentials) => Promise<void>;
  leaveMutation: UseMutationResult<void, Error, { id: string; name: string }>;
}

export function useWorkspaceSignIn({ ssoDomain, workspace, inviteCode }: SignInTarget): WorkspaceSignIn {
  const { t } = useTranslation();
  const { firebase } = useServices();
  const navigation = useRootNavigation();
  const enterWorkspace = useWorkspaceEntry();
  // Linking an identity and leaving a locked workspace both need the account's own sign-in first.
  const [isAccountStepInserted, setIsAccountStepInserted] = useState(false);
  const domain = isAccountStepInserted ? null : ssoDomain;

  const insertAccountStep = (error: unknown): void => {
    const { code } = normalizeError(error);
    if (isAccountStepInserted || (code !== 'sso-password-required' && code !== 'sso-session-restricted')) throw error;
    setIsAccountStepInserted(true);
  };
  const completeAccountStep = async (): Promise<void> => {
    if (ssoDomain === null && workspace) return enterWorkspace(Promise.resolve({ workspaceId: workspace.id }));
    if (ssoDomain === null && inviteCode !== undefined) {
      return enterWorkspace(callFunction(firebase, 'joinWorkspace', { code: inviteCode }), inviteCode);
    }
    showToast({ text: t('sso.locked.confirmed') });
    if (isAccountStepInserted) setIsAccountStepInserted(false);
    else navigation.goBack();
  };

  const signInWithSso = async (choosesAccount: boolean): Promise<void> => {
    const proof = await requestSsoProof((start) =>
      callFunction(firebase, 'startSessionSso', { ...start, domain, choosesAccount }),
    );
    await (domain === null
      ? callFunction(firebase, 'addSsoToSession', { ...proof, skipsWorkspace: true }).then(completeAccountStep)
      : enterWorkspace(
          callFunction(firebase, 'addSsoToSession', { ...proof, ...(inviteCode !== undefined && { inviteCode }) }),
        ).catch(insertAccountStep));
  };
  const signInWithPassword = async (credentials: PasswordCredentials): Promise<void> => {
    const passwordToken = await fetchPasswordToken(firebase, credentials);
    await callFunction(firebase, 'addPasswordToSession', { passwordToken });
    await completeAccountStep();
  };
  const leaveMutation = useAction(async ({ id: workspaceId, name: workspaceName }: { id: string; name: string }) => {
    const isConfirmed = await requestConfirmation({
      title: t('administration.leaveTitle', { workspaceName }),
      description: t('sso.locked.leaveWarning'),
      confirmLabel: t('administration.leaveConfirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await callFunction(firebase, 'leaveLockedWorkspace', { workspaceId }).then(() => {
      showToast({ text: t('administration.left', { workspaceName }) });
      navigation.goBack();
    }, insertAccountStep);
  });

  return { domain, signInWithSso, signInWithPassword, leaveMutation };
}
