// ─── useUpdateOffer ─────────────────────────────────────────────────────────
// Offers a downloaded version at each return to the app, except during a call. Drafts and the outbox are stored.

import { useEffect } from 'react';
import { useStore } from 'zustand';
import { showErrorToast, showToast } from '@/context/overlayStore';
import { useTranslation } from '@/context/TranslationContext';
import { hasJoinedCall } from '@/services/calls/callState';
import { appUpdateStore } from '@/services/common/appUpdates';
import { startAppUpdate } from '@/services/settings/startAppUpdate';
import { useCallState } from '../calls/useCallState';
import { useIsAppActive } from './useLayout';

export function useUpdateOffer(): void {
  const { t } = useTranslation();
  const isUpdateReady = useStore(appUpdateStore, (state) => state.isUpdateReady);
  const isAppActive = useIsAppActive();
  const isInCall = useCallState(hasJoinedCall);
  useEffect(() => {
    if (!isUpdateReady || !isAppActive || isInCall) return;
    showToast({
      text: t('common.updateReady'),
      action: { label: t('common.loadUpdate'), onPress: () => void startAppUpdate().catch(showErrorToast) },
    });
  }, [isAppActive, isInCall, isUpdateReady, t]);
}
