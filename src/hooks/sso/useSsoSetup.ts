// ─── useSsoSetup ─────────────────────────────────────────────────────────────
// The workspace's saved SSO connection, its activation state, and the requests that change them.

import { useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import type { CallableResponse } from '@domain/callables';
import { requestConfirmation } from '@/context/overlayStore';
import { useServices } from '@/context/ServicesContext';
import { useTranslation } from '@/context/TranslationContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import { callFunction } from '@/services/common/requests';
import { useAction, useCallable, useRequest, type CallableMutation, type RequestFunction } from '../common/useAction';
import { requestSsoProof } from './requestSsoProof';

interface SsoActivation {
  verifyDomainMutation: UseMutationResult<unknown, Error, void>;
  testSignInMutation: UseMutationResult<void, Error, void>;
  enableSsoMutation: UseMutationResult<void, Error, void>;
}

export function useSsoSetup(workspaceId: string): UseQueryResult<CallableResponse<'getSsoSetup'>> {
  const getSsoSetup = useGetSsoSetup();
  return useQuery({
    queryKey: [workspaceId, 'ssoSetup'],
    queryFn: () => getSsoSetup({ workspaceId }),
  });
}

/** `onChanged` runs after each step that succeeds. */
export function useSsoActivation(mode: 'enable' | 'update', onChanged: () => Promise<unknown>): SsoActivation {
  const { t } = useTranslation();
  const { firebase } = useServices();
  const workspaceId = useWorkspace().id;
  const verifyDomainMutation = useAction(() => callFunction(firebase, 'verifySsoDomain', { workspaceId }), onChanged);
  const testSignInMutation = useAction(async () => {
    const proof = await requestSsoProof((start) => callFunction(firebase, 'startSsoTest', { ...start, workspaceId }));
    await callFunction(firebase, 'completeSsoTest', { ...proof, workspaceId });
  }, onChanged);
  const enableSsoMutation = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t(`sso.${mode}.question`),
      description: t(`sso.${mode}.warning`),
      confirmLabel: t(`sso.${mode}.action`),
    });
    if (isConfirmed) await callFunction(firebase, 'enableSso', { workspaceId });
  }, onChanged);
  return { verifyDomainMutation, testSignInMutation, enableSsoMutation };
}

export function useGetSsoSetup(): RequestFunction<'getSsoSetup'> {
  return useRequest('getSsoSetup');
}

export function useSaveSsoConnection(): RequestFunction<'saveSsoConnection'> {
  return useRequest('saveSsoConnection');
}

export function useDisableSsoMutation(onSuccess?: () => unknown): CallableMutation<'disableSso'> {
  return useCallable('disableSso', onSuccess);
}
