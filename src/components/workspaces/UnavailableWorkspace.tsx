// ─── UnavailableWorkspace ────────────────────────────────────────────────────
// Replaces a screen of a workspace that the session cannot open. It links to the missing sign-in.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '@/hooks/auth/useCurrentUser';
import { useRootNavigation } from '@/hooks/common/useRootNavigation';
import { Button } from '../ui/Button';
import { DetailScreen } from '../ui/DetailScreen';
import { EmptyState } from '../ui/StateViews';

export function UnavailableWorkspace({ workspaceId }: { workspaceId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const isMember = useCurrentUser()?.workspaceIds.includes(workspaceId) === true;
  return (
    <DetailScreen title={t('common.appName')}>
      <EmptyState
        icon="lock-closed-outline"
        title={t(isMember ? 'sso.locked.linkTitle' : 'workspaces.noAccessTitle')}
        description={t(isMember ? 'sso.locked.reasons.signInRequired' : 'workspaces.noAccessDescription')}
      >
        {isMember && (
          <Button
            label={t('auth.signIn')}
            onPress={() => navigation.navigate('WorkspaceSignIn', { lockedWorkspaceId: workspaceId })}
          />
        )}
      </EmptyState>
    </DetailScreen>
  );
}
