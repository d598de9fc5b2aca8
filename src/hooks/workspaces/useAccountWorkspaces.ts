// ─── useAccountWorkspaces ────────────────────────────────────────────────────
// All workspaces of the account. A locked one needs a sign-in that this device has not passed.

import { keepPreviousData, skipToken, useQueries, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { difference, union } from 'es-toolkit';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import type { LockReason } from '@domain/auth/sessionGrants';
import type { CallableResponse } from '@domain/callables';
import type { Workspace } from '@domain/workspaces/workspace';
import { useSession } from '@/context/ServicesContext';
import { ACCOUNT_SCOPE, type LiveResult } from '@/services/common/liveQueries';
import { callFunction } from '@/services/common/requests';
import { createWorkspaceSource } from '@/services/workspaces/workspaceSources';
import { useCurrentUser, useSessionGrants } from '../auth/useCurrentUser';
import { useSessionState } from '../auth/useSessionState';

interface AccountWorkspaces {
  /** `label` is the name, or a placeholder while the name is unknown. `lockReason` applies while `isLocked`. */
  workspaces: { id: string; label: string; isNamed: boolean; isLocked: boolean; lockReason: LockReason }[];
  /** The rules hide a locked workspace, so a function describes it. */
  summaryQuery: UseQueryResult<CallableResponse<'listAccountWorkspaces'>>;
}

const NO_WORKSPACE_IDS: string[] = [];

export function useAccountWorkspaces(): AccountWorkspaces {
  const { t } = useTranslation();
  const { firebase, liveQueries } = useSession();
  const grantedIds = useSessionState((state) => state.workspaceIds ?? NO_WORKSPACE_IDS);
  const workspaceIds = union(useCurrentUser()?.workspaceIds ?? [], grantedIds);
  const lockedIds = difference(workspaceIds, grantedIds);

  useEffect(() => {
    const releases = grantedIds.map((workspaceId) => liveQueries.retainSource(createWorkspaceSource(workspaceId)));
    return () => releases.forEach((releaseSource) => releaseSource());
  }, [liveQueries, grantedIds]);
  const grantedWorkspaces = useQueries({
    queries: grantedIds.map((workspaceId) => ({
      queryKey: createWorkspaceSource(workspaceId).key,
      queryFn: skipToken,
    })),
  }).flatMap(({ data }) => (data as LiveResult<Workspace | null> | undefined)?.data ?? []);
  // A sign-in can resolve one reason for a lock and leave another.
  const { currentSession } = useSessionGrants();
  const summaryQuery = useQuery({
    queryKey: [ACCOUNT_SCOPE, 'workspaceSummaries', lockedIds, currentSession],
    queryFn: () => callFunction(firebase, 'listAccountWorkspaces', {}),
    enabled: lockedIds.length > 0,
    placeholderData: keepPreviousData,
  });

  const namedWorkspaces = [...grantedWorkspaces, ...(summaryQuery.data ?? [])];
  const placeholder = t(summaryQuery.isFetching ? 'common.loading' : 'sso.locked.unknownName');
  const workspaces = workspaceIds.map((id) => {
    const name = namedWorkspaces.find((workspace) => workspace.id === id)?.name;
    const lockReason = summaryQuery.data?.find((summary) => summary.id === id)?.lockReason ?? 'signInRequired';
    return {
      id,
      label: name ?? placeholder,
      isNamed: name !== undefined,
      isLocked: lockedIds.includes(id),
      lockReason,
    };
  });
  return { workspaces, summaryQuery };
}
