// ─── ConnectionNotice ────────────────────────────────────────────────────────
// Shows that the device is offline, or that the backend does not respond, with a retry.

import { use, type ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { PaneContext } from '@/context/PaneContext';
import { useTranslation } from '@/context/TranslationContext';
import { useConnectionCheck } from '@/hooks/common/useConnectionCheck';
import { useOfflineReason } from '@/hooks/common/useIsOnline';
import { Button } from './Button';
import { NoticeBanner } from './NoticeBanner';

export function ConnectionNotice({ style }: { style?: StyleProp<ViewStyle> }): ReactElement | null {
  const { t } = useTranslation();
  const offlineReason = useOfflineReason();
  const { isUnreachable, isChecking, retryCheck } = useConnectionCheck();

  // The pane beside it already shows the notice.
  if (use(PaneContext) === 'side') return null;
  if (offlineReason === 'server-updating')
    return <NoticeBanner icon="construct-outline" text={t('common.updatingNotice')} style={style} />;
  if (offlineReason)
    return <NoticeBanner icon="cloud-offline-outline" text={t('common.offlineNotice')} style={style} />;
  if (!isUnreachable) return null;
  return (
    <NoticeBanner icon="cloud-offline-outline" text={t('common.unreachableNotice')} style={style}>
      <Button isCompact variant="text" label={t('common.retry')} isLoading={isChecking} onPress={retryCheck} />
    </NoticeBanner>
  );
}
