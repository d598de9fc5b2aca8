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
  expect(computeEntitlements(purchases, time)).toMatchObject({ plan, storageQuotaBytes });
});

test('call limits and AI summaries change at the instant of expiry', () => {
  const terms = [{ productId: 'plus_yearly', expiresAt: 100 }];
  expect(computeEntitlements(terms, 99)).toMatchObject({
    maxCallParticipantCount: 50,
    maxCallDurationMs: null,
    hasAiSummaries: true,
  });
  expect(computeEntitlements(terms, 100)).toMatchObject({
    maxCallParticipantCount: 4,
    maxCallDurationMs: 2_400_000,
    hasAiSummaries: false,
  });
});
