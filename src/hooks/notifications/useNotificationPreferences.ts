// ─── useNotificationPreferences ──────────────────────────────────────────────
// The user's notification preferences in the active workspace.

import { useQuery, type UseMutateFunction } from '@tanstack/react-query';
import { useMemo } from 'react';
import {
  resolvePreferences,
  type NotificationPreferences,
  type PreferenceChanges,
} from '@domain/notifications/preferences';
import { useSession } from '@/context/ServicesContext';
import { useMemberDirectory } from '@/context/WorkspaceContext';
import { ACCOUNT_SCOPE } from '@/services/common/liveQueries';
import type { LiveResult } from '@/services/common/liveResultStore';
import { callFunction } from '@/services/common/requests';
import { buildPreferencesOperation, createPreferencesSource } from '@/services/notifications/preferenceStore';
import { useAction } from '../common/useAction';
import { useLiveQuery } from '../common/useLiveQuery';
import { useSubmitOperation } from '../outbox/useSubmitOperation';

export function useNotificationPreferences(): LiveResult<NotificationPreferences> {
  const { data: stored, ...status } = useLiveQuery(createPreferencesSource(useMemberDirectory().currentMember));
  return { ...status, data: useMemo(() => (stored === undefined ? undefined : resolvePreferences(stored)), [stored]) };
}

/** The returned function resolves to whether the changes are applied yet, and rejects on failure, for a form to show. */
export function useSubmitPreferences(): (changes: PreferenceChanges) => Promise<boolean> {
  const { currentMember } = useMemberDirectory();
  const submitOperation = useSubmitOperation();
  return (changes) => submitOperation(buildPreferencesOperation(currentMember, changes));
}

/** As `useSubmitPreferences`, but a failure is shown as a toast. */
export function useSavePreferences(): UseMutateFunction<boolean, Error, PreferenceChanges> {
  return useAction(useSubmitPreferences()).mutate;
}

/** Undefined until the server has responded. */
export function useIsMailConfigured(): boolean | undefined {
  const { firebase } = useSession();
  return useQuery({
    queryKey: [ACCOUNT_SCOPE, 'notificationSetup'],
    queryFn: () => callFunction(firebase, 'getNotificationSetup', {}),
  }).data?.isMailConfigured;
}
