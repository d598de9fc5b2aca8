// ─── useAccountWorkspaces ────────────────────────────────────────────────────
// All workspaces of the account. A locked one needs a sign-in that this device has not passed.

import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { difference, union } from 'es-toolkit';
import type { LockReason } from '@domain/auth/sessionGrants';
import type { CallableResponse } from '@domain/callables';
import { useSession } from '@/context/ServicesContext';
import { useTranslation } from '@/context/TranslationContext';
import { ACCOUNT_SCOPE } from '@/services/common/liveQueries';
import { callFunction } from '@/services/common/requests';
import { createWorkspaceSource } from '@/services/workspaces/workspaceSources';
import { useCurrentUser, useSessionGrants } from '../auth/useCurrentUser';
import { useSessionState } from '../auth/useSessionState';
import { useLiveQueries } from '../common/useLiveQuery';

interface AccountWorkspaces {
  /** `label` is the name, or a placeholder while the name is unknown. `lockReason` applies while `isLocked`. */
  workspaces: { id: string; label: string; isNamed: boolean; isLocked: boolean; lockReason: LockReason }[];
  /** The rules hide a locked workspace, so a function describes it. */
  summaryQuery: UseQueryResult<CallableResponse<'listAccountWorkspaces'>>;
}

const NO_WORKSPACE_IDS: string[] = [];

export function useAccountWorkspaces(): AccountWorkspaces {
  const { t } = useTranslation();
  const { firebase } = useSession();
  const grantedIds = useSessionState((state) => state.workspaceIds ?? NO_WORKSPACE_IDS);
  const workspaceIds = union(useCurrentUser()?.workspaceIds ?? [], grantedIds);
  const lockedIds = difference(workspaceIds, grantedIds);

  const grantedWorkspaces = useLiveQueries(grantedIds.map(createWorkspaceSource)).flatMap(({ data }) => data ?? []);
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
