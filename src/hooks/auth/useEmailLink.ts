// ─── useEmailLink ────────────────────────────────────────────────────────────
// Checks and applies the code of a link that Firebase has emailed.

import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { DomainError } from '@domain/common/errors';
import { useServices } from '@/context/ServicesContext';
import {
  completePasswordReset,
  confirmEmailLink,
  fetchResetLinkEmail,
  type PasswordCredentials,
} from '@/services/auth/passwordAuth';
import { ACCOUNT_SCOPE } from '@/services/common/liveQueries';

interface ResetLinkState {
  email: UseQueryResult<string>;
  isComplete: boolean;
  setPassword: (credentials: PasswordCredentials) => Promise<void>;
}

/** A code works once, so its result is never fetched again. */
function useLinkQuery<Data>(linkCode: string, sendRequest: () => Promise<Data>): UseQueryResult<Data> {
  return useQuery({
    queryKey: [ACCOUNT_SCOPE, 'emailLink', linkCode],
    queryFn: () =>
      linkCode ? sendRequest() : Promise.reject(new DomainError('email-link-invalid', 'linkCode is empty')),
    staleTime: Infinity,
  });
}

export function useResetLink(linkCode: string): ResetLinkState {
  const { firebase } = useServices();
  const [isComplete, setIsComplete] = useState(false);
  return {
    email: useLinkQuery(linkCode, () => fetchResetLinkEmail(firebase, linkCode)),
    isComplete,
    setPassword: (credentials) =>
      completePasswordReset(firebase, linkCode, credentials).then(() => setIsComplete(true)),
  };
}

export function useConfirmationLink(linkCode: string): UseQueryResult<boolean> {
  const { firebase } = useServices();
  return useLinkQuery(linkCode, () => confirmEmailLink(firebase, linkCode).then(() => true));
}
