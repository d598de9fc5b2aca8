// ─── productIcons ────────────────────────────────────────────────────────────
// The icon of each kind of product.

import type { Product } from '@domain/billing/products';
import type { IconName } from '@/types/icons';

export const PRODUCT_ICONS: Record<Product['benefit'], IconName> = {
  plus: 'ribbon-outline',
  storage: 'server-outline',
  aiCredits: 'sparkles-outline',
  transcriptionSeconds: 'mic-outline',
};
