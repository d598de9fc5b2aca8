// ─── useMemberSecurity ──────────────────────────────────────────────────────
// The two-step status and last activity of the listed members, and the workspace's two-step requirement.

import { useQueries, type UseMutationResult } from '@tanstack/react-query';
import { chunk } from 'es-toolkit';
import { MAX_SECURITY_STATUS_COUNT, type MemberSecurityStatus } from '@domain/workspaces/memberSecurityCallables';
import { requestConfirmation } from '@/context/overlayStore';
import { useSession } from '@/context/ServicesContext';
import { useTranslation } from '@/context/TranslationContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import { callFunction } from '@/services/common/requests';
import { useCurrentUser } from '../auth/useCurrentUser';
import { useAction } from '../common/useAction';
import { useRootNavigation } from '../common/useRootNavigation';

interface MemberSecurity {
  statusesById: Map<string, MemberSecurityStatus>;
  /** Null unless a request has failed. */
  retryLoad: (() => void) | null;
}

export function useMemberSecurity(userIds: string[]): MemberSecurity {
  const { firebase } = useSession();
  const workspaceId = useWorkspace().id;
  const results = useQueries({
    queries: chunk(userIds, MAX_SECURITY_STATUS_COUNT).map((pageIds) => ({
      queryKey: [workspaceId, 'memberSecurity', pageIds],
      queryFn: () => callFunction(firebase, 'listMemberSecurity', { workspaceId, userIds: pageIds }),
    })),
  });
  const failedResults = results.filter(({ isError }) => isError);
  return {
    statusesById: new Map(results.flatMap(({ data = [] }) => data).map((status) => [status.userId, status])),
    retryLoad: failedResults.length > 0 ? () => failedResults.forEach(({ refetch }) => void refetch()) : null,
  };
}

/** An admin without two-step verification is offered its setup instead. */
export function useTwoStepRequirement(): UseMutationResult<void, Error, boolean> {
  const { t } = useTranslation();
  const { firebase } = useSession();
  const navigation = useRootNavigation();
  const workspaceId = useWorkspace().id;
  const user = useCurrentUser();
  return useAction(async (isTwoStepRequired: boolean) => {
    const step = isTwoStepRequired ? (user?.totpEnabled ? 'enable' : 'setUp') : 'disable';
    const isConfirmed = await requestConfirmation({
      title: t(`administration.twoStep.${step}.title`),
      description: t(`administration.twoStep.${step}.description`),
      confirmLabel: t(`administration.twoStep.${step}.confirm`),
    });
    if (!isConfirmed) return;
    if (step === 'setUp') navigation.navigate('TwoStepSetup');
    else await callFunction(firebase, 'setTwoStepRequired', { workspaceId, isTwoStepRequired });
  });
}
