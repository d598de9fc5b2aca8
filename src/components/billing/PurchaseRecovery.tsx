// ─── PurchaseRecovery ────────────────────────────────────────────────────────
// Submits paid but unverified purchases at start, on reconnection and on return to the app. It renders nothing.

import { useEffect } from 'react';
import { showToast } from '@/context/overlayStore';
import { useServices, useSession } from '@/context/ServicesContext';
import { useTranslation } from '@/context/TranslationContext';
import { useBillingService } from '@/hooks/billing/useBillingService';
import { useIsOnline } from '@/hooks/common/useIsOnline';
import { useIsAppActive } from '@/hooks/common/useLayout';
import { normalizeError } from '@/services/common/normalizeError';

export function PurchaseRecovery(): null {
  const { t } = useTranslation();
  const { crashReporter } = useServices();
  const billingService = useBillingService();
  const isOnline = useIsOnline();
  const isAppActive = useIsAppActive();
  const { outbox } = useSession();
  useEffect(
    () =>
      outbox.store.subscribe(({ lastDeliveredEntry }, previous) => {
        if (lastDeliveredEntry?.kind === 'payment' && lastDeliveredEntry !== previous.lastDeliveredEntry)
          showToast({ text: t('billing.interruptedPurchaseCompleted') });
      }),
    [outbox, t],
  );
  useEffect(() => {
    if (!billingService.isStoreAvailable || !isOnline || !isAppActive) return;
    billingService.completeInterruptedPurchases().then(
      (statuses) => statuses.includes('recorded') && showToast({ text: t('billing.interruptedPurchaseCompleted') }),
      (error: unknown) => normalizeError(error).code !== 'purchase-unconfirmed' && crashReporter.reportError(error),
    );
  }, [billingService, crashReporter, isAppActive, isOnline, t]);
  return null;
}
