// ─── AppLockOverlay ──────────────────────────────────────────────────────────
// Covers the whole app, including open dialogs, while the biometric lock is engaged.

import { useMutation } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { useStore } from 'zustand';
import { useSessionState } from '@/hooks/auth/useSessionState';
import { useIsAppActive } from '@/hooks/common/useLayout';
import { appLockStore, unlockApp } from '@/services/auth/appLock';
import { formatError } from '@/utils/formatError';
import { Button } from '../ui/Button';
import { ErrorText } from '../ui/ErrorText';
import { GradientBackground } from '../ui/GradientBackground';
import { EmptyState } from '../ui/StateViews';

function UnlockView(): ReactElement {
  const { t } = useTranslation();
  const isAppActive = useIsAppActive();
  const { mutate: requestUnlock, isIdle, isPending, error } = useMutation({ mutationFn: unlockApp });
  useEffect(() => {
    // Only the first prompt opens by itself, because closing a prompt makes the app active again.
    if (!isAppActive || !isIdle) return;
    Keyboard.dismiss();
    requestUnlock();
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
  const sessionId = useSessionState(({ session }) => session?.sessionId);
  const isLocked = useStore(appLockStore, (state) => state.isLocked && state.sessionId === sessionId);
  if (!isLocked) return null;
  // iOS cannot present a Modal while a sibling Modal is open.
  return Platform.OS === 'ios' ? (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal>
      <UnlockView />
    </FullWindowOverlay>
  ) : (
    <Modal statusBarTranslucent navigationBarTranslucent onRequestClose={() => BackHandler.exitApp()}>
      <UnlockView />
    </Modal>
  );
}
