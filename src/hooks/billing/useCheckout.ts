// ─── useCheckout ─────────────────────────────────────────────────────────────
// Buys and restores products, one operation at a time, and reports each result.

import { PRODUCTS, type ProductId } from '@domain/billing/products';
import { requestConfirmation, showToast } from '@/context/overlayStore';
import { useTranslation } from '@/context/TranslationContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import { listPayments, type EntryOfKind } from '@/services/outbox/outboxEntry';
import { formatProductName } from '@/utils/formatPurchase';
import { useAction } from '../common/useAction';
import { useIsOnline } from '../common/useIsOnline';
import { useOutboxEntries } from '../outbox/useOutboxEntries';
import { useBillingService } from './useBillingService';
import { useEntitlements } from './useEntitlements';

export interface Checkout {
  buyProduct: (productId: ProductId) => void;
  restorePurchases: () => void;
  pendingProductId: ProductId | null;
  /** Paid in the store, but not recorded by the server. */
  unconfirmedPayments: EntryOfKind<'payment'>[];
  isRestoring: boolean;
  isDisabled: boolean;
}

export function useCheckout(): Checkout {
  const { t } = useTranslation();
  const billingService = useBillingService();
  const { hasAiSummaries } = useEntitlements();
  const isOnline = useIsOnline();
  const { id: workspaceId } = useWorkspace();
  const unconfirmedPayments = useOutboxEntries((entries) => listPayments(entries, workspaceId));
  const isConfirming = unconfirmedPayments.some(({ status }) => status === 'pending');

  const confirmCreditsWithoutPlus = (): Promise<boolean> =>
    requestConfirmation({
      title: t('billing.prompts.aiSummaries.title'),
      description: t('billing.creditsWithoutPlus'),
      confirmLabel: t('billing.buyAnyway'),
    });

  const purchaseMutation = useAction(async (productId: ProductId) => {
    const needsWarning = PRODUCTS[productId].benefit === 'aiCredits' && !hasAiSummaries;
    if (needsWarning && !(await confirmCreditsWithoutPlus())) return;
    const status = await billingService.purchase(productId);
    if (status === 'cancelled') return;
    const name = formatProductName(productId);
    showToast({ text: status === 'otherWorkspace' ? t('billing.otherWorkspace') : t('billing.purchased', { name }) });
  });

  const restoreMutation = useAction(async () => {
    const statuses = await billingService.restore();
    if (statuses.length === 0) return showToast({ text: t('billing.nothingToRestore') });
    if (statuses.every((status) => status === 'otherWorkspace'))
      return showToast({ text: t('billing.otherWorkspace') });
    const { plan } = await billingService.currentEntitlements();
    showToast({ text: t('billing.restored', { plan: t(`billing.plans.${plan}`) }) });
  });

  return {
    buyProduct: purchaseMutation.mutate,
    restorePurchases: restoreMutation.mutate,
    pendingProductId: purchaseMutation.isPending ? purchaseMutation.variables : null,
    unconfirmedPayments,
    isRestoring: restoreMutation.isPending,
    isDisabled: !isOnline || isConfirming || purchaseMutation.isPending || restoreMutation.isPending,
  };
}
