// ─── useWorkspaceEntry ───────────────────────────────────────────────────────
// Creates or joins a workspace, and then opens it, or navigates to the sign-in that the request lacks.

import { useServices } from '@/context/ServicesContext';
import { normalizeError } from '@/services/common/normalizeError';
import { callFunction } from '@/services/common/requests';
import { useSessionState } from '../auth/useSessionState';
import { useRequest, type RequestFunction } from '../common/useAction';
import { useRootNavigation } from '../common/useRootNavigation';

type WorkspaceEntry = (request: Promise<{ workspaceId: string }>, inviteCode?: string) => Promise<void>;

export function useWorkspaceEntry(): WorkspaceEntry {
  const { firebase, sessionController } = useServices();
  const navigation = useRootNavigation();
  const hasWorkspace = useSessionState(({ workspaceIds }) => Boolean(workspaceIds?.length));
  const isTwoStepMissing = async (workspaceId: string): Promise<boolean> => {
    if (sessionController.store.getState().workspaceIds?.includes(workspaceId)) return false;
    // After a failure, the wait for the workspace reports the error.
    const summaries = await callFunction(firebase, 'listAccountWorkspaces', {}).catch(() => []);
    return summaries.some(({ id, lockReason }) => id === workspaceId && lockReason === 'twoStepRequired');
  };
  return async (request, inviteCode) => {
    try {
      const { workspaceId } = await request;
      if (await isTwoStepMissing(workspaceId))
        return navigation.navigate('WorkspaceSignIn', { lockedWorkspaceId: workspaceId });
      await sessionController.waitForWorkspace(workspaceId);
      const previousParams = navigation.getState().routes.at(-2)?.params ?? {};
      if ('workspaceId' in previousParams && previousParams.workspaceId === workspaceId) navigation.goBack();
      // With a first workspace the navigator replaces the screen automatically.
      else if (hasWorkspace) navigation.popTo('Tabs');
      sessionController.selectWorkspace(workspaceId);
    } catch (error) {
      const { code, values } = normalizeError(error);
      if (code !== 'sso-required' && code !== 'sso-session-restricted') throw error;
      navigation.navigate('WorkspaceSignIn', {
        ...(inviteCode !== undefined && { inviteCode }),
        ...(code === 'sso-required' && { domain: String(values.domain) }),
      });
    }
  };
}

export function useCreateWorkspace(): RequestFunction<'createWorkspace'> {
  return useRequest('createWorkspace');
}

export function useJoinWorkspace(): RequestFunction<'joinWorkspace'> {
  return useRequest('joinWorkspace');
}
