// ─── LockedWorkspaceRows ─────────────────────────────────────────────────────
// The user's workspaces that this device cannot open yet. Each row leads to the sign-in that it needs.

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRootNavigation } from '@/hooks/common/useRootNavigation';
import { useAccountWorkspaces } from '@/hooks/workspaces/useAccountWorkspaces';
import { ListRow } from '../ui/ListRow';

export function LockedWorkspaceRows(): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  return useAccountWorkspaces()
    .workspaces.filter(({ isLocked }) => isLocked)
    .map(({ id, label, lockReason }) => (
      <ListRow
        key={id}
        icon="lock-closed-outline"
        title={label}
        description={t(`sso.locked.reasons.${lockReason}`)}
        onPress={() => navigation.navigate('WorkspaceSignIn', { lockedWorkspaceId: id })}
      />
    ));
}
