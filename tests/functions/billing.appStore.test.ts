import { DAY_MS } from '@domain/common/durations';
import { createAppStoreVerifier } from '@functions/billing/appStoreVerifier';
import { getUsageReference } from '@functions/common/usage';
import { readSettings } from '@functions/settings';
import { buildAppStoreTransaction, createTestAppStore } from '../support/appStore';
import {
  connectVerifier,
  fixture,
  listPurchases,
  readEntitlements,
  readUsage,
  readWorkspace,
} from '../support/billing';
import { backend, getOutcome } from '../support/functions';

let appStore;
let client;

const notifyTransaction = async (transaction, renewal) =>
  client.sendNotification(await appStore.signNotification(transaction, renewal));

beforeAll(async () => {
  appStore = await createTestAppStore();
  client = connectVerifier('appStore', appStore.verifier);
});

test('notifications start, renew, cancel and refund a subscription, and older reports change nothing', async () => {
  const appAccountToken = await client.startPurchase('plus_monthly');
  const first = buildAppStoreTransaction({
    productId: 'plus_monthly',
    appAccountToken,
    expiresDate: Date.now() + DAY_MS,
  });
  expect(await notifyTransaction(first, { autoRenewStatus: 1 })).toBe(200);
  expect(await listPurchases()).toMatchObject([{ userId: fixture.payer.userId, willRenew: true }]);

  const renewedTransaction = {
    ...first,
    transactionId: 'renewal',
    purchaseDate: Date.now(),
    expiresDate: first.expiresDate + DAY_MS,
  };
  const gracePeriodExpiresDate = renewedTransaction.expiresDate + DAY_MS;
  await notifyTransaction(renewedTransaction, { autoRenewStatus: 0, gracePeriodExpiresDate });
  await notifyTransaction(first, { autoRenewStatus: 1 });
  const receipt = await appStore.signReceipt(renewedTransaction);
  expect(await client.submitReceipt(receipt)).toBe('alreadyRecorded');
  expect(await listPurchases()).toMatchObject([{ expiresAt: gracePeriodExpiresDate, willRenew: false }]);

  await notifyTransaction({ ...renewedTransaction, revocationDate: Date.now() });
  await client.submitReceipt(receipt);
  expect([(await readEntitlements()).plan, (await readWorkspace()).plan]).toEqual(['free', 'free']);
});

test('a refund that arrives before its receipt prevents the grant', async () => {
  for (const appAccountToken of [await client.startPurchase('ai_credits_50'), undefined]) {
    const transaction = buildAppStoreTransaction({ appAccountToken });
    const receipt = await appStore.signReceipt(transaction);
    await notifyTransaction({ ...transaction, revocationDate: Date.now() });
    await getOutcome(client.submitReceipt(receipt));
  }
  expect((await readUsage()).aiCredits).toBe(0);
});

test('a test notification is accepted, and an unsigned one is refused', async () => {
  expect(await notifyTransaction()).toBe(200);
  expect(await client.sendNotification({ body: { signedPayload: 'unsigned' } })).toBe(400);
});

test('no payment starts on a deployment without the store’s settings', async () => {
  const unconfiguredClient = connectVerifier(
    'appStore',
    createAppStoreVerifier(() => readSettings('appStore', {})),
  );
  expect(await getOutcome(unconfiguredClient.startPurchase('plus_monthly'))).toBe('not-configured');
});

test('a reversal returns what the refund subtracted, once, and a repeat of the refund changes nothing', async () => {
  const pack = buildAppStoreTransaction({ appAccountToken: await client.startPurchase('ai_credits_50') });
  const signedDate = Date.now();
  const refund = { ...pack, signedDate: signedDate + 1, revocationDate: signedDate };
  const reversal = await appStore.signNotification(
    { ...pack, signedDate: signedDate + 2 },
    undefined,
    'REFUND_REVERSED',
  );
  await notifyTransaction({ ...pack, signedDate });
  await getUsageReference(backend.dependencies.firestore, (await readWorkspace()).id).update({ aiCredits: 20 });
  await notifyTransaction(refund);
  expect((await readUsage()).aiCredits).toBe(0);
  await client.sendNotification(reversal);
  await client.sendNotification(reversal);
  await notifyTransaction(refund);
  expect((await readUsage()).aiCredits).toBe(20);
});
