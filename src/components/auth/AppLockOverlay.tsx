// ─── AppLockOverlay ──────────────────────────────────────────────────────────
// Covers the whole app, including open dialogs, while the biometric lock is engaged.

import { useMutation } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler } from 'react-native';
import { useIsAppLocked } from '@/hooks/auth/useIsAppLocked';
import { useIsAppActive } from '@/hooks/common/useLayout';
import { unlockApp } from '@/services/auth/appLock';
import { formatError } from '@/utils/formatError';
import { Button } from '../ui/Button';
import { ErrorText } from '../ui/ErrorText';
import { GradientBackground } from '../ui/GradientBackground';
import { ModalLayer } from '../ui/ModalLayer';
import { EmptyState } from '../ui/StateViews';

function UnlockView(): ReactElement {
  const { t } = useTranslation();
  const isAppActive = useIsAppActive();
  const { mutate: requestUnlock, isIdle, isPending, error } = useMutation({ mutationFn: unlockApp });
  useEffect(() => {
    // Only the first prompt opens by itself, because closing a prompt makes the app active again.
    if (isAppActive && isIdle) requestUnlock();
  }, [isAppActive, isIdle, requestUnlock]);
  return (
    <GradientBackground>
      <EmptyState icon="lock-closed" title={t('security.appLock.locked')}>
        {error && <ErrorText text={formatError(error)} />}
        <Button
          icon="finger-print"
          label={t('security.appLock.prompt')}
          isLoading={isPending}
          onPress={requestUnlock}
        />
      </EmptyState>
    </GradientBackground>
  );
}

export function AppLockOverlay(): ReactElement | null {
  const { t } = useTranslation();
  if (!useIsAppLocked()) return null;
  return (
    <ModalLayer label={t('security.appLock.locked')} onRequestClose={() => BackHandler.exitApp()}>
      <UnlockView />
    </ModalLayer>
  );
}
