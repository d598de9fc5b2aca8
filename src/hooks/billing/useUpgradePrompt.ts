// ─── useUpgradePrompt ────────────────────────────────────────────────────────
// Explains a limit of the workspace's plan, and offers the Plans screen.

import { useTranslation } from 'react-i18next';
import { requestConfirmation, type ConfirmationOptions } from '@/context/overlayStore';
import { useRootNavigation } from '../common/useRootNavigation';
import { useStableCallback } from '../common/useStableCallback';

export function useUpgradePrompt(): (reason: Pick<ConfirmationOptions, 'title' | 'description'>) => void {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  return useStableCallback((reason) => {
    void requestConfirmation({ ...reason, confirmLabel: t('billing.upgrade') }).then(
      (isConfirmed) => isConfirmed && navigation.navigate('Plans'),
    );
  });
}
