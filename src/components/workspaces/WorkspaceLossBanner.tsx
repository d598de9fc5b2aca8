// ─── WorkspaceLossBanner ─────────────────────────────────────────────────────
// Shows the reason that the active workspace became unavailable, until the user dismisses it.

import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useTranslation } from '@/context/TranslationContext';
import { useSessionState } from '@/hooks/auth/useSessionState';
import { useRootNavigation } from '@/hooks/common/useRootNavigation';
import { useAccountWorkspaces } from '@/hooks/workspaces/useAccountWorkspaces';
import { useWorkspaceLoss } from '@/hooks/workspaces/useWorkspaceLoss';
import { Button } from '../ui/Button';
import { NoticeBanner } from '../ui/NoticeBanner';

interface BannerProps {
  style?: StyleProp<ViewStyle>;
}

/** For a workspace that the user still belongs to. */
function WorkspaceLockBanner({ workspaceId, style }: BannerProps & { workspaceId: string }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const workspace = useAccountWorkspaces().workspaces.find(({ id, isLocked }) => id === workspaceId && isLocked);
  if (!workspace || workspace.lockReason === 'signInRequired') return null;
  return (
    <NoticeBanner
      icon="lock-closed-outline"
      text={t(`sso.locked.notices.${workspace.lockReason}`, { name: workspace.label })}
      style={style}
    >
      <Button
        isCompact
        variant="text"
        label={t('sso.continue')}
        onPress={() => navigation.navigate('WorkspaceSignIn', { lockedWorkspaceId: workspaceId })}
      />
    </NoticeBanner>
  );
}

export function WorkspaceLossBanner({ style }: BannerProps): ReactElement | null {
  const { t } = useTranslation();
  const { loss, dismissLoss } = useWorkspaceLoss();
  const lostWorkspaceId = useSessionState((state) => state.lostWorkspaceId);
  if (!loss)
    return lostWorkspaceId === null ? null : <WorkspaceLockBanner workspaceId={lostWorkspaceId} style={style} />;
  return (
    <NoticeBanner
      icon="information-circle-outline"
      text={
        loss.reason === 'removed'
          ? t('workspaces.loss.removed', { workspaceName: loss.workspaceName })
          : t('workspaces.loss.deleted')
      }
      style={style}
    >
      <Button isCompact variant="text" label={t('workspaces.loss.dismiss')} onPress={dismissLoss} />
    </NoticeBanner>
  );
}
