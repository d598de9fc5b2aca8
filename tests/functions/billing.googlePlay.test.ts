import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { text } from 'node:stream/consumers';
import { jwtVerify } from 'jose';
import { DAY_MS } from '@domain/common/durations';
import { createFakeTransaction, encodeFakeReceipt } from '@dev/billing/fakeTransactions';
import { createGooglePlayVerifier } from '@functions/billing/googlePlayVerifier';
import { scanRefunds } from '@functions/billing/scanRefunds';
import { readSettings } from '@functions/settings';
import { connectVerifier, listPurchases, readEntitlements, readUsage } from '../support/billing';
import { getOutcome } from '../support/functions';
import { startLoopbackServer } from '../support/loopbackServer';

jest.mock('firebase-functions/logger');

const PUSH_TOKEN = randomUUID();
const CLIENT_EMAIL = 'billing@example.test';
const PATH_PREFIX = '/androidpublisher/v3/applications/app.halyard.chat/purchases/';
const { privateKey, publicKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });

let resources;
let orders;
let postedPaths;
let postStatus;
let client;

async function handleRequest(request, response) {
  if (request.url === '/token') {
    await jwtVerify(new URLSearchParams(await text(request)).get('assertion'), publicKey, { issuer: CLIENT_EMAIL });
    return response.end(JSON.stringify({ access_token: 'access', expires_in: 3600 }));
  }
  if (request.headers.authorization !== 'Bearer access') return response.writeHead(401).end();
  if (request.url.includes('/app.halyard.chat/orders:batchGet?')) {
    const requestedOrders = new URLSearchParams(request.url.split('?')[1]).getAll('orderIds').map((id) => orders[id]);
    return response
      .writeHead(requestedOrders.includes(undefined) ? 404 : 200)
      .end(JSON.stringify({ orders: requestedOrders }));
  }
  const path = request.url.replace(PATH_PREFIX, '');
  if (request.method === 'GET')
    return response.writeHead(resources[path] ? 200 : 404).end(JSON.stringify(resources[path]));
  postedPaths.push(path);
  return response.writeHead(postStatus).end();
}

beforeEach(async () => {
  [resources, orders, postedPaths, postStatus] = [{}, {}, [], 204];
  const origin = `http://127.0.0.1:${(await startLoopbackServer(handleRequest)).port}`;
  const settings = readSettings('googlePlay', {
    ANDROID_PACKAGE_NAME: 'app.halyard.chat',
    GOOGLE_PLAY_API_URL: origin,
    GOOGLE_PLAY_TOKEN_URL: `${origin}/token`,
    GOOGLE_PLAY_CLIENT_EMAIL: CLIENT_EMAIL,
    GOOGLE_PLAY_PRIVATE_KEY: privateKey.export({ type: 'pkcs8', format: 'pem' }),
    GOOGLE_PLAY_PUSH_TOKEN: PUSH_TOKEN,
  });
  client = connectVerifier(
    'googlePlay',
    createGooglePlayVerifier(() => settings),
  );
});

function storeProduct(fields = {}) {
  const token = randomUUID();
  const productOfferDetails = { quantity: 2, consumptionState: 'CONSUMPTION_STATE_YET_TO_BE_CONSUMED' };
  resources[`productsv2/tokens/${token}`] = {
    purchaseStateContext: { purchaseState: 'PURCHASED' },
    purchaseCompletionTime: '2026-10-02T15:01:23.045123456Z',
    orderId: 'GPA.1',
    productLineItem: [{ productId: 'ai_credits_50', productOfferDetails }],
    ...fields,
  };
  return { store: 'googlePlay', productId: 'ai_credits_50', token };
}

function storeSubscription(token, expiresAt, fields = {}) {
  const productId = 'storage_100gb_monthly';
  resources[`subscriptionsv2/tokens/${token}`] = {
    subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
    acknowledgementState: 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED',
    startTime: '2026-10-02T15:01:23Z',
    lineItems: [{ productId, expiryTime: new Date(expiresAt), autoRenewingPlan: { autoRenewEnabled: true } }],
    ...fields,
  };
  return { store: 'googlePlay', productId, token };
}

const pushNotification = (notification, token = PUSH_TOKEN) =>
  client.sendNotification({ query: { token }, body: { message: { data: btoa(JSON.stringify(notification)) } } });

test('a pack is granted once although its first consumption fails, and a refund takes it back', async () => {
  const receipt = storeProduct();
  postStatus = 503;
  expect(await getOutcome(client.submitReceipt(receipt))).toBe('store-unavailable');
  postStatus = 204;
  expect(await client.submitReceipt(receipt)).toBe('alreadyRecorded');
  expect(postedPaths).toEqual(Array(2).fill(`products/ai_credits_50/tokens/${receipt.token}:consume`));

  const refund = { voidedPurchaseNotification: { purchaseToken: receipt.token, productType: 2, refundType: 1 } };
  expect(await pushNotification(refund, 'incorrect')).toBe(400);
  expect((await readUsage()).aiCredits).toBe(100);
  expect(await pushNotification(refund)).toBe(200);
  await client.submitReceipt(receipt);
  expect((await readUsage()).aiCredits).toBe(0);
});

test('a subscription is acknowledged, renewed, replaced without stacking, and revoked', async () => {
  const [token, nextToken, expiresAt] = [randomUUID(), randomUUID(), Date.now() + DAY_MS];
  const notifySubscription = (purchaseToken) => pushNotification({ subscriptionNotification: { purchaseToken } });
  await client.submitReceipt(
    storeSubscription(token, expiresAt, { acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING' }),
  );
  storeSubscription(token, expiresAt + DAY_MS);
  await notifySubscription(token);
  expect(await listPurchases()).toMatchObject([{ expiresAt: expiresAt + DAY_MS, willRenew: true }]);
  expect(postedPaths).toEqual([`subscriptions/storage_100gb_monthly/tokens/${token}:acknowledge`]);

  storeSubscription(nextToken, expiresAt, { linkedPurchaseToken: token });
  await notifySubscription(nextToken);
  await notifySubscription(token);
  expect(await listPurchases()).toHaveLength(2);
  expect((await readEntitlements()).storageQuotaBytes).toBe(110e9);

  storeSubscription(nextToken, expiresAt, { subscriptionState: 'SUBSCRIPTION_STATE_EXPIRED' });
  await notifySubscription(nextToken);
  expect((await readEntitlements()).storageQuotaBytes).toBe(10e9);
});

test('pending, test, unknown and fake purchases grant and acknowledge nothing', async () => {
  const receipts = [
    storeProduct({ purchaseStateContext: { purchaseState: 'PENDING' }, purchaseCompletionTime: undefined }),
    storeProduct({ testPurchaseContext: { fopType: 'TEST' } }),
    { ...storeProduct(), token: 'unknown' },
    { ...encodeFakeReceipt(createFakeTransaction('ai_credits_50', randomUUID())), store: 'googlePlay' },
  ];
  const outcomes = await Promise.all(receipts.map((receipt) => getOutcome(client.submitReceipt(receipt))));
  expect(outcomes).toEqual(['payment-pending', ...Array(3).fill('receipt-invalid')]);
  expect([await listPurchases(), postedPaths]).toEqual([[], []]);
});

test('a partial refund subtracts its units once, and the full refund subtracts the rest', async () => {
  const receipt = storeProduct();
  await client.submitReceipt(receipt);
  resources[`productsv2/tokens/${receipt.token}`].productLineItem[0].productOfferDetails.refundableQuantity = 1;
  const balances = [];
  for (const refundType of [2, 2, 1]) {
    await pushNotification({
      voidedPurchaseNotification: { purchaseToken: receipt.token, productType: 2, refundType },
    });
    balances.push((await readUsage()).aiCredits);
  }
  expect(balances).toEqual([50, 50, 0]);
});

test('a resubscription in the Play Store with a deferred plan change reaches its workspace', async () => {
  const [purchaseToken, expiresAt] = [randomUUID(), Date.now() + DAY_MS];
  const obfuscatedExternalAccountId = await client.startPurchase('plus_monthly');
  storeSubscription(purchaseToken, expiresAt, {
    outOfAppPurchaseContext: { expiredExternalAccountIdentifiers: { obfuscatedExternalAccountId } },
    lineItems: [
      { productId: 'plus_yearly', autoRenewingPlan: { autoRenewEnabled: true } },
      { productId: 'plus_monthly', expiryTime: new Date(expiresAt) },
    ],
  });
  await pushNotification({ subscriptionNotification: { purchaseToken } });
  expect(await listPurchases()).toMatchObject([{ productId: 'plus_monthly', expiresAt, willRenew: true }]);
});

test('a notification that can never succeed is acknowledged', async () => {
  expect(await pushNotification({ subscriptionNotification: { purchaseToken: 'unknown' } })).toBe(200);
});

test('a voided order ends its period although the subscription stays active, until the next payment', async () => {
  const [purchaseToken, expiresAt] = [randomUUID(), Date.now() + DAY_MS];
  const storeOrder = (latestSuccessfulOrderId) =>
    storeSubscription(purchaseToken, expiresAt, {
      lineItems: [{ productId: 'plus_monthly', expiryTime: new Date(expiresAt), latestSuccessfulOrderId }],
    });
  const voidOrder = (orderId) =>
    pushNotification({ voidedPurchaseNotification: { purchaseToken, orderId, productType: 1, refundType: 1 } });
  const isPeriodPaid = async () => (await listPurchases())[0].expiresAt === expiresAt;
  const receipt = storeOrder('GPA.1..0');
  await client.submitReceipt(receipt);
  await voidOrder('GPA.1');
  expect(await isPeriodPaid()).toBe(true);
  await voidOrder('GPA.1..0');
  await client.submitReceipt(receipt);
  expect(await isPeriodPaid()).toBe(false);
  await client.submitReceipt(storeOrder('GPA.1..1'));
  expect(await isPeriodPaid()).toBe(true);
});

test('a refund without revocation is found in its order, also beside an unknown order', async () => {
  const [refundedId, paidId, unknownId, periodId] = Array.from({ length: 4 }, () => `GPA.${randomUUID()}`);
  const subscription = storeSubscription(randomUUID(), 0, {
    lineItems: [
      { productId: 'plus_monthly', expiryTime: new Date(Date.now() + DAY_MS), latestSuccessfulOrderId: periodId },
    ],
  });
  const packs = [refundedId, paidId, unknownId].map((orderId) =>
    storeProduct({ orderId, purchaseCompletionTime: new Date() }),
  );
  for (const receipt of [...packs, subscription]) await client.submitReceipt(receipt);
  const storeOrder = (orderId, { token }, state) => (orders[orderId] = { orderId, purchaseToken: token, state });
  const readStateAfterScan = async () => {
    await scanRefunds(client.dependencies);
    return [(await readUsage()).aiCredits, (await readEntitlements()).plan];
  };
  storeOrder(refundedId, packs[0], 'PENDING_REFUND');
  storeOrder(paidId, packs[1], 'PROCESSED');
  storeOrder(periodId, subscription, 'PROCESSED');
  expect(await readStateAfterScan()).toEqual([300, 'plus']);

  storeOrder(refundedId, packs[0], 'REFUNDED');
  storeOrder(periodId, subscription, 'REFUNDED');
  expect(await readStateAfterScan()).toEqual([200, 'free']);
  for (const receipt of [packs[0], subscription]) await client.submitReceipt(receipt);
  expect(await readStateAfterScan()).toEqual([200, 'free']);
});
