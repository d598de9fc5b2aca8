// ─── OfferSection ────────────────────────────────────────────────────────────
// The products of one benefit, each with the store's price on its button.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PRODUCTS, type Product } from '@domain/billing/products';
import type { Checkout } from '@/hooks/billing/useCheckout';
import type { StoreProduct } from '@/services/billing/storeBinding';
import { formatProductName } from '@/utils/formatPurchase';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';
import { ThemedText } from '../ui/ThemedText';
import { PlanCard } from './PlanCard';
import { PRODUCT_ICONS } from './productIcons';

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

export function OfferSection({ benefit, storeProducts, checkout }: OfferSectionProps): ReactElement | null {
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
      {offers.map((offer) => (
        <OfferRow key={offer.productId} {...offer} checkout={checkout} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  description: { paddingHorizontal: 6 },
});
