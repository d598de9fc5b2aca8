// ─── PushStatusBanner ────────────────────────────────────────────────────────
// Shows whether this device receives pushes, with the action that turns them on.

import type { ReactElement } from 'react';
import { Linking, Platform } from 'react-native';
import { showErrorToast } from '@/context/overlayStore';
import { useTranslation } from '@/context/TranslationContext';
import { usePushStatus } from '@/hooks/notifications/usePushStatus';
import { Button } from '../ui/Button';
import { NoticeBanner } from '../ui/NoticeBanner';

interface PushStatusBannerProps {
  /** Shows the banner only while permission can still be requested. */
  isPromptOnly?: boolean;
}

export function PushStatusBanner({ isPromptOnly = false }: PushStatusBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const { status, isRequesting, requestPermission } = usePushStatus();
  if (status === undefined || (isPromptOnly && status !== 'prompt')) return null;
  const textKey = status === 'denied' && Platform.OS === 'web' ? 'deniedInBrowser' : status;
  return (
    <NoticeBanner
      icon={status === 'granted' ? 'checkmark-circle-outline' : 'notifications-off-outline'}
      text={t(`notifications.pushStatus.${textKey}`)}
    >
      {(status === 'prompt' || status === 'failed') && (
        <Button
          isCompact
          variant="text"
          label={t(status === 'prompt' ? 'notifications.turnOn' : 'common.retry')}
          isLoading={isRequesting}
          onPress={requestPermission}
        />
      )}
      {textKey === 'denied' && (
        <Button
          isCompact
          variant="text"
          label={t('notifications.openSettings')}
          onPress={() => void Linking.openSettings().catch(showErrorToast)}
        />
      )}
    </NoticeBanner>
  );
}
