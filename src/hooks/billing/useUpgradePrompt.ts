// ─── useUpgradePrompt ────────────────────────────────────────────────────────
// Opens the Plans screen for an action that a limit interrupted, with or without an explanation first.

import type { UpgradeReason } from '@domain/billing/upgradeReasons';
import { useTranslation } from '@/context/TranslationContext';
import { useHasPermission } from '@/context/WorkspaceContext';
import { requestConfirmation, showToast } from '@/context/overlayStore';
import { upgradeRequestStore } from '@/context/upgradeRequestStore';
import { useRootNavigation } from '../common/useRootNavigation';
import { useStableCallback } from '../common/useStableCallback';
import { useEntitlements } from './useEntitlements';

/** Once the limit is raised, Plans closes and `resumeAction` runs. */
type UpgradeHandler = (reason: UpgradeReason, resumeAction?: () => void) => void;

export function useOpenPlans(): UpgradeHandler {
  const navigation = useRootNavigation();
  const initialEntitlements = useEntitlements();
  return useStableCallback((reason: UpgradeReason, resumeAction?: () => void) => {
    upgradeRequestStore.setState({ request: { reason, initialEntitlements, resumeAction } });
    navigation.navigate('Plans');
  });
}

export function useUpgradePrompt(): UpgradeHandler {
  const { t } = useTranslation();
  const openPlans = useOpenPlans();
  const canPurchase = useHasPermission('makePurchases');
  return useStableCallback((reason: UpgradeReason, resumeAction?: () => void) => {
    if (!canPurchase)
      return showToast({ text: t('guests.limitReached', { title: t(`billing.prompts.${reason}.title`) }) });
    void requestConfirmation({
      title: t(`billing.prompts.${reason}.title`),
      description: t(`billing.prompts.${reason}.description`),
      confirmLabel: t('billing.upgrade'),
    }).then((isConfirmed) => isConfirmed && openPlans(reason, resumeAction));
  });
}
