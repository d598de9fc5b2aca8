// ─── SsoWorkspaceRows ────────────────────────────────────────────────────────
// The user's workspaces that this password session cannot open. Each row switches to company SSO.

import { useQuery } from '@tanstack/react-query';
import { difference } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/context/ServicesContext';
import { useCurrentUser } from '@/hooks/auth/useCurrentUser';
import { useSessionGrants } from '@/hooks/auth/useSessionGrants';
import { useAction } from '@/hooks/common/useAction';
import { useRootNavigation } from '@/hooks/common/useRootNavigation';
import { assertOnline } from '@/services/common/connectivity';
import { ACCOUNT_SCOPE } from '@/services/common/liveQueries';
import { callFunction } from '@/services/common/requests';
import { ListRow } from '../ui/ListRow';

export function SsoWorkspaceRows(): ReactNode {
  const { t } = useTranslation();
  const { firebase, sessionController } = useServices();
  const navigation = useRootNavigation();
  const user = useCurrentUser();
  const { currentSession } = useSessionGrants();
  const deniedIds =
    user && currentSession?.ssoWorkspaceId === null ? difference(user.workspaceIds, currentSession.workspaceIds) : [];
  const { data: workspaces } = useQuery({
    queryKey: [ACCOUNT_SCOPE, 'ssoWorkspaces', deniedIds],
    queryFn: () => callFunction(firebase, 'listSsoWorkspaces', {}),
    enabled: deniedIds.length > 0,
  });
  const switchToSso = useAction(async (domain: string) => {
    assertOnline();
    await sessionController.signOut({ keepsUnsentData: true });
    navigation.navigate('SsoSignIn', { domain });
  });
  return workspaces?.map(({ name, domain }) => (
    <ListRow
      key={domain}
      icon="business-outline"
      title={t('sso.switchTitle', { name })}
      description={t('sso.switchDescription')}
      disabled={switchToSso.isPending}
      onPress={() => switchToSso.mutate(domain)}
    />
  ));
}
