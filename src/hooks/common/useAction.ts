// ─── useAction ───────────────────────────────────────────────────────────────
// Runs an action that the user triggers. `useAction` and `useCallable` show its failure as a toast.

import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import type { CallableInput, CallableName, CallableResponse } from '@domain/callables';
import { showErrorToast } from '@/context/overlayStore';
import { useServices } from '@/context/ServicesContext';
import { callFunction } from '@/services/common/requests';

/** Rejects on failure. */
export type RequestFunction<Name extends CallableName> = (
  input: CallableInput<Name>,
  timeoutMs?: number,
) => Promise<CallableResponse<Name>>;
/** Shows a failure as a toast. */
export type CallableMutation<Name extends CallableName> = UseMutationResult<
  CallableResponse<Name>,
  Error,
  CallableInput<Name>
>;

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

/** Returns a function that calls the callable `name` and rejects on failure, for a caller that handles the error. */
export function useRequest<Name extends CallableName>(name: Name): RequestFunction<Name> {
  const { firebase } = useServices();
  return useCallback((input, timeoutMs) => callFunction(firebase, name, input, timeoutMs), [firebase, name]);
}

export function useCallable<Name extends CallableName>(
  name: Name,
  onSuccess?: (response: CallableResponse<Name>) => unknown,
): CallableMutation<Name> {
  const { firebase } = useServices();
  return useAction((input: CallableInput<Name>) => callFunction(firebase, name, input), onSuccess);
}
