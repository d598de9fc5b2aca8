// ─── AppLockOverlay ──────────────────────────────────────────────────────────
// Covers the whole app, including open dialogs, while the biometric lock is engaged.

import { useMutation } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import { BackHandler, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { useServices } from '@/context/ServicesContext';
import { useTranslation } from '@/context/TranslationContext';
import { useIsAppLocked, useIsAppLockEnabled } from '@/hooks/auth/useIsAppLocked';
import { useIsAppActive } from '@/hooks/common/useLayout';
import { unlockApp } from '@/services/auth/appLock';
import { setAppSwitcherPrivacy } from '@/services/auth/appSwitcherPrivacy';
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
    // Only the first prompt opens automatically, because closing a prompt makes the app active again.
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

/** The native blur covers only the root view, and not a sheet or viewer that is presented above it. */
function InactiveCover(): ReactElement | null {
  if (useIsAppActive()) return null;
  return (
    <FullWindowOverlay>
      <GradientBackground />
    </FullWindowOverlay>
  );
}

export function AppLockOverlay(): ReactElement | null {
  const { t } = useTranslation();
  const { reportError } = useServices().crashReporter;
  const isEnabled = useIsAppLockEnabled();
  useEffect(() => {
    if (!isEnabled) return;
    setAppSwitcherPrivacy(true).catch(reportError);
    return () => void setAppSwitcherPrivacy(false).catch(reportError);
  }, [isEnabled, reportError]);
  if (!useIsAppLocked()) return isEnabled && Platform.OS === 'ios' ? <InactiveCover /> : null;
  return (
    <ModalLayer label={t('security.appLock.locked')} onRequestClose={() => BackHandler.exitApp()}>
      <UnlockView />
    </ModalLayer>
  );
}
