// ─── PurchaseRow ─────────────────────────────────────────────────────────────
// One purchase with its date, its payer, and its renewal, end or refund.

import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { PRODUCTS } from '@domain/billing/products';
import type { Purchase } from '@domain/billing/purchase';
import { useMemberDirectory } from '@/context/WorkspaceContext';
import { formatDate } from '@/utils/formatDate';
import { formatPayer, formatProductName, formatPurchaseStatus } from '@/utils/formatPurchase';
import { ListRow } from '../ui/ListRow';
import { PRODUCT_ICONS } from './productIcons';

/** `time` decides whether a subscription has ended. */
export function PurchaseRow({ purchase, time }: { purchase: Purchase; time: number }): ReactElement {
  const { membersById } = useMemberDirectory();
  const { productId, quantity, createdAt } = purchase;
  const payment = `${formatDate(createdAt)} · ${formatPayer(purchase, membersById)}`;
  return (
    <ListRow
      icon={PRODUCT_ICONS[PRODUCTS[productId].benefit]}
      title={formatProductName(productId, quantity)}
      description={compact([formatPurchaseStatus(purchase, time), payment]).join('\n')}
    />
  );
}
