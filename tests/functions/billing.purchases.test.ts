import { countBy, range } from 'es-toolkit';
import { DAY_MS, MINUTE_MS } from '@domain/common/durations';
import { fakeReceiptVerifier } from '@dev/billing/fakeReceiptVerifier';
import { applyStoreEvent, createFakeTransaction, encodeFakeReceipt } from '@dev/billing/fakeTransactions';
import { seedPurchase } from '@dev/seed/seedBilling';
import { reverseCharge, spendAiCredit, spendTranscriptionSeconds } from '@functions/billing/balances';
import { refreshExpiredEntitlements } from '@functions/billing/entitlements';
import { removePurchaserMapping } from '@functions/billing/removePurchaserMapping';
import {
  connectVerifier,
  fixture,
  listPurchases,
  readEntitlements,
  readUsage,
  readWorkspace,
} from '../support/billing';
import { advanceClock, backend, getOutcome } from '../support/functions';

const { dependencies } = backend;
const { startPurchase, submitReceipt, sendNotification } = connectVerifier('appStore', fakeReceiptVerifier);
const buyProduct = (productId, overrides) =>
  seedPurchase(backend, fixture.payer, fixture.workspaceId, productId, overrides);
const payForProduct = async (productId) => createFakeTransaction(productId, await startPurchase(productId));
const emitEvent = (transaction, event) =>
  sendNotification({ body: JSON.stringify(applyStoreEvent(transaction, event)) });
const getChargeKey = (chargeId) => ({ workspaceId: fixture.workspaceId, chargeId });

test('20 parallel submissions of one receipt grant once', async () => {
  const receipt = encodeFakeReceipt(await payForProduct('ai_credits_50'));
  const statuses = await Promise.all(range(20).map(() => submitReceipt(receipt)));
  expect(countBy(statuses, String)).toEqual({ recorded: 1, alreadyRecorded: 19 });
  expect([(await readUsage()).aiCredits, (await listPurchases()).length]).toEqual([50, 1]);
});

test('a transaction belongs to the workspace that started it or, without an account token, to the first submitter', async () => {
  const otherWorkspaceId = await backend.createWorkspace('Contoso', fixture.payer);
  expect(await submitReceipt(encodeFakeReceipt(await payForProduct('ai_credits_50')), otherWorkspaceId)).toBe(
    'otherWorkspace',
  );
  const redeemedReceipt = encodeFakeReceipt({ ...(await payForProduct('ai_credits_200')), accountToken: null });
  expect(await submitReceipt(redeemedReceipt, otherWorkspaceId)).toBe('recorded');
  expect(await submitReceipt(redeemedReceipt)).toBe('otherWorkspace');
  expect([(await readUsage()).aiCredits, (await readUsage(otherWorkspaceId)).aiCredits]).toEqual([50, 200]);
});

test('a second Plus is refused before payment, also while another member is paying', async () => {
  const { payer } = fixture;
  const member = await backend.createAccount('Bo Kim');
  const startPlus = (caller) =>
    backend.callFunction(caller, 'startPurchase', {
      workspaceId: fixture.workspaceId,
      store: 'appStore',
      productId: 'plus_yearly',
    });
  expect(await getOutcome(startPlus(member))).toBe('access-denied');

  fixture.workspaceId = await backend.createWorkspace('Contoso', payer, [member]);
  const { accountToken } = await startPlus(payer);
  expect(await getOutcome(startPlus(member))).toBe('plus-purchase-in-progress');
  await backend.callFunction(payer, 'cancelPurchase', { workspaceId: fixture.workspaceId, accountToken });
  expect(await getOutcome(startPlus(member))).toBe('ok');
  advanceClock(5 * MINUTE_MS);
  await buyProduct('plus_monthly');
  expect(await getOutcome(startPlus(member))).toBe('plus-already-active');
});

test('add-ons stack, and each subscription expires on its own date without the scheduled job', async () => {
  await buyProduct('plus_monthly', { expiresAt: Date.now() + DAY_MS });
  await buyProduct('storage_100gb_monthly', { expiresAt: Date.now() + 2 * DAY_MS });
  await buyProduct('storage_100gb_monthly');
  advanceClock(DAY_MS);
  expect(await readEntitlements()).toMatchObject({ plan: 'free', storageQuotaBytes: 210e9 });
  advanceClock(DAY_MS);
  expect(await readWorkspace()).toMatchObject({ plan: 'plus', storageQuotaBytes: 300e9 });
  await refreshExpiredEntitlements(dependencies);
  expect(await readWorkspace()).toMatchObject({ plan: 'free', storageQuotaBytes: 110e9 });
});

test('an AI credit needs Plus, is spent once per chargeId, and is not refilled by a restore', async () => {
  const spendCredit = (chargeId) => spendAiCredit(dependencies, getChargeKey(chargeId));
  const pack = await buyProduct('ai_credits_50');
  expect(await getOutcome(spendCredit('first'))).toBe('plus-required');
  await buyProduct('plus_monthly');
  for (const chargeId of ['first', 'first', 'failed']) await spendCredit(chargeId);
  await reverseCharge(dependencies, getChargeKey('failed'));
  await reverseCharge(dependencies, getChargeKey('failed'));
  await submitReceipt(encodeFakeReceipt(pack));
  expect((await readUsage()).aiCredits).toBe(49);

  await emitEvent(pack, 'refund');
  expect(await getOutcome(spendCredit('second'))).toBe('ai-credits-exhausted');
  await buyProduct('ai_credits_50');
  await emitEvent(pack, 'refund');
  expect((await readUsage()).aiCredits).toBe(50);
});

test('parallel transcription charges stop at zero', async () => {
  const spendSeconds = (chargeId, durationSec) =>
    spendTranscriptionSeconds(dependencies, getChargeKey(chargeId), durationSec);
  await buyProduct('transcription_hours_5');
  await expect(spendSeconds('negative', -1)).rejects.toThrow(RangeError);
  const results = await Promise.all([spendSeconds('first', 10_000), spendSeconds('second', 10_000)]);
  expect(results).toContainEqual({ chargedAmount: 8000, remainingAmount: 0 });
  expect(await getOutcome(spendSeconds('third', 1))).toBe('transcription-exhausted');
});

test('the workspace keeps the purchases of a deleted account, and later reports do not restore the payer', async () => {
  const subscription = await buyProduct('plus_monthly');
  const unverifiedPack = await payForProduct('ai_credits_50');
  await removePurchaserMapping(dependencies, fixture.payer.userId);
  await removePurchaserMapping(dependencies, fixture.payer.userId);
  await emitEvent(subscription, 'renew');
  await sendNotification({ body: JSON.stringify(unverifiedPack) });
  expect(await listPurchases()).toMatchObject([{ userId: null }, { userId: null }]);
  expect([(await readWorkspace()).plan, (await readUsage()).aiCredits]).toEqual(['plus', 50]);
});

test('receipts and notifications for a purged workspace are answered and grant nothing', async () => {
  const { firestore } = dependencies;
  const subscription = await buyProduct('plus_monthly');
  const unverifiedPack = await payForProduct('ai_credits_50');
  await firestore.recursiveDelete(firestore.doc(`workspaces/${fixture.workspaceId}`));
  fixture.workspaceId = await backend.createWorkspace('Contoso', fixture.payer);

  expect(await emitEvent(subscription, 'renew')).toBe(200);
  for (const transaction of [subscription, unverifiedPack])
    expect(await submitReceipt(encodeFakeReceipt(transaction))).toBe('otherWorkspace');
  expect(await listPurchases()).toEqual([]);
});
