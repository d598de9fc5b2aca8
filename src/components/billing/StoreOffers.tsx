// ─── StoreOffers ─────────────────────────────────────────────────────────────
// The store's products for this workspace, and "Restore purchases"; or the reason why nothing can be bought.

import { union } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { PRODUCTS, type Product } from '@domain/billing/products';
import type { UpgradeReason } from '@domain/billing/upgradeReasons';
import { useTranslation } from '@/context/TranslationContext';
import { useBillingService, useStoreProducts } from '@/hooks/billing/useBillingService';
import { useCheckout, type Checkout } from '@/hooks/billing/useCheckout';
import { useEntitlements } from '@/hooks/billing/useEntitlements';
import { useIsOnline } from '@/hooks/common/useIsOnline';
import { useEntryActions } from '@/hooks/outbox/useEntryActions';
import type { StoreProduct } from '@/services/billing/storeBinding';
import { getEntryError, type EntryOfKind } from '@/services/outbox/outboxEntry';
import { formatError } from '@/utils/formatError';
import { formatProductName } from '@/utils/formatPurchase';
import { OperatorLinkFooter } from '../settings/OperatorLinks';
import { Button } from '../ui/Button';
import { RowGroupCard } from '../ui/GroupedList';
import { ListRow } from '../ui/ListRow';
import { NoticeBanner } from '../ui/NoticeBanner';
import { SectionHeader } from '../ui/SectionHeader';
import { PendingState } from '../ui/StateViews';
import { ThemedText } from '../ui/ThemedText';
import { PlanCard } from './PlanCard';
import { PRODUCT_ICONS } from './productIcons';

const BENEFITS: Product['benefit'][] = ['plus', 'storage', 'aiCredits', 'transcriptionSeconds'];

/** The benefits that move to the top, where the default order does not start with those that raise the limit. */
const LEADING_BENEFITS: Partial<Record<UpgradeReason, Product['benefit'][]>> = {
  aiSummaries: ['plus', 'aiCredits'],
  aiCredits: ['plus', 'aiCredits'],
  transcription: ['transcriptionSeconds'],
};

interface OfferSectionProps {
  benefit: Product['benefit'];
  storeProducts: StoreProduct[];
  checkout: Checkout;
}

function OfferRow({ productId, localizedPrice, checkout }: StoreProduct & { checkout: Checkout }): ReactElement {
  const { t } = useTranslation();
  const product = PRODUCTS[productId];
  const name = formatProductName(productId);
  return (
    <ListRow
      icon={PRODUCT_ICONS[product.benefit]}
      title={name}
      description={t(`billing.periods.${product.kind === 'subscription' ? product.period : 'once'}`)}
      trailing={
        <Button
          isCompact
          label={localizedPrice}
          accessibleLabel={t('billing.buy', { name, price: localizedPrice })}
          isDisabled={checkout.isDisabled}
          isLoading={checkout.pendingProductId === productId}
          onPress={() => checkout.buyProduct(productId)}
        />
      }
    />
  );
}

/** The products of one benefit, each with the store's price on its button. */
function OfferSection({ benefit, storeProducts, checkout }: OfferSectionProps): ReactElement | null {
  const { t } = useTranslation();
  const offers = storeProducts.filter(({ productId }) => PRODUCTS[productId].benefit === benefit);
  if (offers.length === 0) return null;
  const description = t(`billing.offers.${benefit}.description`);
  return (
    <>
      <SectionHeader title={t(`billing.offers.${benefit}.title`)} />
      {benefit === 'plus' ? (
        <PlanCard plan="plus" description={description} />
      ) : (
        <ThemedText variant="secondary" tone="secondaryText" style={styles.description}>
          {description}
        </ThemedText>
      )}
      <RowGroupCard>
        {offers.map((offer) => (
          <OfferRow key={offer.productId} {...offer} checkout={checkout} />
        ))}
      </RowGroupCard>
    </>
  );
}

function PaymentNotice({ payment }: { payment: EntryOfKind<'payment'> }): ReactElement {
  const { t } = useTranslation();
  const { discardEntry } = useEntryActions();
  const name = formatProductName(payment.receipt.productId);
  const error = getEntryError(payment);
  if (!error) return <NoticeBanner icon="time-outline" text={t('outbox.paymentPending', { name })} />;
  return (
    <NoticeBanner icon="alert-circle-outline" text={t('outbox.paymentRejected', { name, reason: formatError(error) })}>
      <Button isCompact variant="text" label={t('common.close')} onPress={() => discardEntry(payment)} />
    </NoticeBanner>
  );
}

export function StoreOffers({ reason }: { reason: UpgradeReason | undefined }): ReactElement {
  const { t } = useTranslation();
  const { isStoreAvailable } = useBillingService();
  const { plan } = useEntitlements();
  const checkout = useCheckout();
  const isOnline = useIsOnline();
  const { data, error, refetch } = useStoreProducts();

  if (!isStoreAvailable || data?.length === 0)
    return <NoticeBanner icon="storefront-outline" text={t('billing.storeMissing')} />;
  const offlineNotice = <NoticeBanner icon="cloud-offline-outline" text={t('billing.offline')} />;
  if (!data) return isOnline ? <PendingState error={error} onRetry={refetch} /> : offlineNotice;

  const benefits = union((reason && LEADING_BENEFITS[reason]) ?? [], BENEFITS).filter(
    (benefit) => benefit !== 'plus' || plan === 'free',
  );
  return (
    <>
      {!isOnline && offlineNotice}
      {checkout.unconfirmedPayments.map((payment) => (
        <PaymentNotice key={payment.id} payment={payment} />
      ))}
      {benefits.map((benefit) => (
        <OfferSection key={benefit} benefit={benefit} storeProducts={data} checkout={checkout} />
      ))}
      <Button
        variant="secondary"
        icon="refresh"
        label={t('billing.restore')}
        isDisabled={checkout.isDisabled}
        isLoading={checkout.isRestoring}
        onPress={checkout.restorePurchases}
      />
      <ThemedText variant="secondary" tone="secondaryText" style={styles.terms}>
        {t('billing.renewalTerms')}
      </ThemedText>
      <OperatorLinkFooter />
    </>
  );
}

const styles = StyleSheet.create({
  description: { paddingHorizontal: 6 },
  terms: { textAlign: 'center' },
});
