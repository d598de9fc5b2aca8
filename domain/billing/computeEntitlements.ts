// ─── computeEntitlements ─────────────────────────────────────────────────────
// A workspace's plan and limits, as a pure function of its purchases and the time.

import type { Workspace } from '../workspaces/workspace';
import { PLAN_LIMITS, type PlanLimits } from './plans';
import { PRODUCTS, STORAGE_ADD_ON_BYTES, type PurchaseTerm } from './products';

export type Entitlements = Pick<Workspace, 'plan'> & PlanLimits;

export function isActiveSubscription<Term extends PurchaseTerm>(
  term: Term,
  time: number,
): term is Term & { expiresAt: number } {
  return term.expiresAt !== null && term.expiresAt > time;
}

export function computeEntitlements(purchases: PurchaseTerm[], time: number): Entitlements {
  const activeBenefits = purchases
    .filter((purchase) => isActiveSubscription(purchase, time))
    .map(({ productId }) => PRODUCTS[productId].benefit);
  const plan = activeBenefits.includes('plus') ? 'plus' : 'free';
  const addOnCount = activeBenefits.filter((benefit) => benefit === 'storage').length;
  return {
    ...PLAN_LIMITS[plan],
    plan,
    storageQuotaBytes: PLAN_LIMITS[plan].storageQuotaBytes + addOnCount * STORAGE_ADD_ON_BYTES,
  };
}
