// ─── useWorkspaceEntry ───────────────────────────────────────────────────────
// Opens the workspace of a request that adds one, or leads to the sign-in that the request lacks.

import { useServices } from '@/context/ServicesContext';
import { normalizeError } from '@/services/common/normalizeError';
import { useSessionState } from '../auth/useSessionState';
import { useRootNavigation } from '../common/useRootNavigation';

type WorkspaceEntry = (request: Promise<{ workspaceId: string }>, inviteCode?: string) => Promise<void>;

export function useWorkspaceEntry(): WorkspaceEntry {
  const { sessionController } = useServices();
  const navigation = useRootNavigation();
  const hasWorkspace = useSessionState(({ workspaceIds }) => Boolean(workspaceIds?.length));
  return async (request, inviteCode) => {
    try {
      const { workspaceId } = await request;
      await sessionController.waitForWorkspace(workspaceId);
      const previousParams = navigation.getState().routes.at(-2)?.params ?? {};
      if ('workspaceId' in previousParams && previousParams.workspaceId === workspaceId) navigation.goBack();
      // With a first workspace the navigator replaces the screen by itself.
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
