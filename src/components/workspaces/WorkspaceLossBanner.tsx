// ─── WorkspaceLossBanner ─────────────────────────────────────────────────────
// Says why the workspace that was open is gone, until the user dismisses it.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { useWorkspaceLoss } from '@/hooks/workspaces/useWorkspaceLoss';
import { Button } from '../ui/Button';
import { NoticeBanner } from '../ui/NoticeBanner';

export function WorkspaceLossBanner({ style }: { style?: StyleProp<ViewStyle> }): ReactElement | null {
  const { t } = useTranslation();
  const { loss, dismissLoss } = useWorkspaceLoss();
  if (!loss) return null;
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
