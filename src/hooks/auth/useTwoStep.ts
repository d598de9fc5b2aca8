// ─── useTwoStep ──────────────────────────────────────────────────────────────
// Two-step verification: its setup, its recovery codes, and the second step of a sign-in.

import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import type { Reauthentication } from '@domain/auth/reauthentication';
import type { CallableResponse } from '@domain/callables';
import { showErrorToast } from '@/context/overlayStore';
import { useSession } from '@/context/ServicesContext';
import { ACCOUNT_SCOPE } from '@/services/common/liveQueries';
import { normalizeError } from '@/services/common/normalizeError';
import { callFunction } from '@/services/common/requests';
import { useCallable, useRequest, type CallableMutation, type RequestFunction } from '../common/useAction';
import { useIsScreenVisible } from '../common/useLayout';
import { useCurrentUser } from './useCurrentUser';

const SETUP_QUERY_KEY = [ACCOUNT_SCOPE, 'twoStepSetup'];

interface TwoStepSetupState {
  setup: UseQueryResult<CallableResponse<'getTwoStepSetup'>>;
  recoveryCodes: string[] | undefined;
  startSetup: (reauthentication: Reauthentication) => Promise<void>;
  completeSetup: (request: { code: string }) => Promise<void>;
}

interface RecoveryCodesState {
  status: UseQueryResult<CallableResponse<'getRecoveryCodeStatus'>>;
  recoveryCodes: string[] | undefined;
  replaceCodes: (reauthentication: Reauthentication | null) => Promise<void>;
}

export function useTwoStepSetup(): TwoStepSetupState {
  const { firebase, queryClient } = useSession();
  const [recoveryCodes, setRecoveryCodes] = useState<string[]>();
  const setup = useQuery({
    queryKey: SETUP_QUERY_KEY,
    queryFn: () => callFunction(firebase, 'getTwoStepSetup', {}),
    // A refetch at a reconnection would remove the form whose response was lost.
    staleTime: Infinity,
    gcTime: 0,
  });
  return {
    setup,
    recoveryCodes,
    startSetup: async (reauthentication) => {
      queryClient.setQueryData(
        SETUP_QUERY_KEY,
        await callFunction(firebase, 'startTwoStepSetup', { reauthentication }),
      );
    },
    completeSetup: async (request) => {
      try {
        setRecoveryCodes((await callFunction(firebase, 'enableTwoStep', request)).recoveryCodes);
      } catch (error) {
        if (normalizeError(error).code !== 'two-step-setup-expired') throw error;
        showErrorToast(error);
        queryClient.setQueryData(SETUP_QUERY_KEY, null);
      }
    },
  };
}

export function useRecoveryCodes(): RecoveryCodesState {
  const { firebase } = useSession();
  const [recoveryCodes, setRecoveryCodes] = useState<string[]>();
  const isEnabled = useCurrentUser()?.totpEnabled === true;
  const status = useQuery({
    queryKey: [ACCOUNT_SCOPE, 'recoveryCodeStatus'],
    queryFn: () => callFunction(firebase, 'getRecoveryCodeStatus', {}),
    enabled: useIsScreenVisible() && isEnabled,
  });
  return {
    status,
    recoveryCodes,
    replaceCodes: async (reauthentication) => {
      try {
        setRecoveryCodes((await callFunction(firebase, 'regenerateRecoveryCodes', { reauthentication })).recoveryCodes);
      } catch (error) {
        if (normalizeError(error).code === 'recent-sign-in-required') void status.refetch();
        throw error;
      }
    },
  };
}

export function useDisableTwoStep(): RequestFunction<'disableTwoStep'> {
  return useRequest('disableTwoStep');
}

export function useCompleteSecondStep(): RequestFunction<'completeSecondStep'> {
  return useRequest('completeSecondStep');
}

export function useConfirmRecoveryCodesSavedMutation(
  onSuccess?: () => unknown,
): CallableMutation<'confirmRecoveryCodesSaved'> {
  return useCallable('confirmRecoveryCodesSaved', onSuccess);
}
