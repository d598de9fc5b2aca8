import { computeEntitlements } from '../billing/computeEntitlements';

const purchases = [
  { productId: 'plus_monthly', expiresAt: 100 },
  { productId: 'plus_yearly', expiresAt: 200 },
  { productId: 'storage_100gb_monthly', expiresAt: 150 },
  { productId: 'storage_100gb_monthly', expiresAt: 300 },
  { productId: 'ai_credits_50', expiresAt: null },
];

test.each([
  [0, 'plus', 300e9],
  [199, 'plus', 200e9],
  [200, 'free', 110e9],
  [300, 'free', 10e9],
])('at time %i the plan is %s with %i bytes', (time, plan, storageQuotaBytes) => {
  expect(computeEntitlements(purchases, time)).toEqual({ plan, storageQuotaBytes });
});
