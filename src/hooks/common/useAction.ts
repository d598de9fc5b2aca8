// ─── useAction ───────────────────────────────────────────────────────────────
// Runs an action that the user triggers, and shows its failure as a toast.

import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { CallableInput, CallableName, CallableResponse } from '@domain/callables';
import { showErrorToast } from '@/context/overlayStore';
import { useServices } from '@/context/ServicesContext';
import { callFunction } from '@/services/common/requests';

export function useAction<Result, Input = void>(
  runAction: (input: Input) => Promise<Result>,
  onSuccess?: (result: Result) => unknown,
): UseMutationResult<Result, Error, Input> {
  return useMutation<Result, Error, Input>({
    mutationFn: runAction,
    onSuccess: (result) => onSuccess?.(result),
    onError: showErrorToast,
  });
}

export function useCallable<Name extends CallableName>(
  name: Name,
  onSuccess?: (response: CallableResponse<Name>) => unknown,
): UseMutationResult<CallableResponse<Name>, Error, CallableInput<Name>> {
  const { firebase } = useServices();
  return useAction((input: CallableInput<Name>) => callFunction(firebase, name, input), onSuccess);
}
