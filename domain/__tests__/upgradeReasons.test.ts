import { computeEntitlements } from '../billing/computeEntitlements';
import { isLimitRaised } from '../billing/upgradeReasons';

const initial = { ...computeEntitlements([], 0), aiCredits: 0, transcriptionSeconds: 0, storageUsedBytes: 9.9e9 };
const plus = computeEntitlements([{ productId: 'plus_monthly', expiresAt: 1 }], 0);

test.each([
  ['storage', false, { aiCredits: 50 }],
  ['storage', false, { ...plus, storageUsedBytes: 150e9 }],
  ['storage', true, plus],
  ['callParticipants', false, { storageQuotaBytes: 110e9 }],
  ['callDuration', true, plus],
  ['aiSummaries', false, plus],
  ['aiCredits', false, { aiCredits: 50 }],
  ['aiCredits', true, { ...plus, aiCredits: 50 }],
  ['transcription', false, plus],
  ['transcription', true, { transcriptionSeconds: 3600 }],
])('the %s limit is lifted: %s (case %#)', (reason, expected, changes) => {
  expect(isLimitRaised(reason, initial, { ...initial, ...changes })).toBe(expected);
});
