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
import { ACCOUNT_SCOPE, type LiveResult } from '@/services/common/liveQueries';
import { callFunction } from '@/services/common/requests';
import { createPreferencesSource, savePreferences } from '@/services/notifications/preferenceStore';
import { useAction } from '../common/useAction';
import { useLiveQuery } from '../common/useLiveQuery';

export function useNotificationPreferences(): LiveResult<NotificationPreferences> {
  const { data: stored, ...status } = useLiveQuery(createPreferencesSource(useMemberDirectory().currentMember));
  return { ...status, data: useMemo(() => (stored === undefined ? undefined : resolvePreferences(stored)), [stored]) };
}

/** A failure, such as a missing connection, is shown as a toast. */
export function useSavePreferences(): UseMutateFunction<void, Error, PreferenceChanges> {
  const { firebase } = useSession();
  const { currentMember } = useMemberDirectory();
  return useAction((changes: PreferenceChanges) => savePreferences(firebase, currentMember, changes)).mutate;
}

/** The returned function rejects on failure, for a form to show. */
export function useSaveKeywords(): (keywords: string) => Promise<void> {
  const { firebase } = useSession();
  const { currentMember } = useMemberDirectory();
  return (keywords) => savePreferences(firebase, currentMember, { keywords });
}

/** Undefined until the server has answered. */
export function useIsMailConfigured(): boolean | undefined {
  const { firebase } = useSession();
  return useQuery({
    queryKey: [ACCOUNT_SCOPE, 'notificationSetup'],
    queryFn: () => callFunction(firebase, 'getNotificationSetup', {}),
  }).data?.isMailConfigured;
}
