// ─── computeEntitlements ─────────────────────────────────────────────────────
// A workspace's plan and storage quota, as a pure function of its purchases and the time.

import { FREE_STORAGE_QUOTA_BYTES, type Workspace } from '../workspaces/workspace';
import { PLUS_STORAGE_QUOTA_BYTES, PRODUCTS, STORAGE_ADD_ON_BYTES } from './products';
import type { Purchase } from './purchase';

export type Entitlements = Pick<Workspace, 'plan' | 'storageQuotaBytes'>;

export function computeEntitlements(
  purchases: Pick<Purchase, 'productId' | 'expiresAt'>[],
  time: number,
): Entitlements {
  const activeBenefits = purchases
    .filter(({ expiresAt }) => expiresAt !== null && expiresAt > time)
    .map(({ productId }) => PRODUCTS[productId].benefit);
  const isPlus = activeBenefits.includes('plus');
  const addOnCount = activeBenefits.filter((benefit) => benefit === 'storage').length;
  return {
    plan: isPlus ? 'plus' : 'free',
    storageQuotaBytes:
      (isPlus ? PLUS_STORAGE_QUOTA_BYTES : FREE_STORAGE_QUOTA_BYTES) + addOnCount * STORAGE_ADD_ON_BYTES,
  };
}
