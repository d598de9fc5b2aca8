import { randomUUID } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { createFakeTransaction, encodeFakeReceipt } from '@dev/billing/fakeTransactions';
import { buildAppStoreTransaction, buildOcspResponse, createTestAppStore } from '../../../../tests/support/appStore';
import { startLoopbackServer } from '../../../../tests/support/loopbackServer';

const expectRefusal = (verification, reason) =>
  expect(verification).rejects.toMatchObject({ code: 'receipt-invalid', message: expect.stringContaining(reason) });

test('the product comes from the signed transaction, not from the request', async () => {
  const { verifier, signReceipt } = await createTestAppStore();
  const receipt = { ...(await signReceipt(buildAppStoreTransaction())), productId: 'ai_credits_200' };
  expect(await verifier.verifyReceipt(receipt)).toMatchObject({ productId: 'ai_credits_50', quantity: 1 });
});

test.each([
  ['bundleId', 'com.example.other'],
  ['environment', 'Sandbox'],
  ['productId', 'unknown'],
  ['inAppOwnershipType', 'FAMILY_SHARED'],
])('a transaction with %s %s is refused', async (field, value) => {
  const { verifier, signReceipt } = await createTestAppStore();
  await expectRefusal(verifier.verifyReceipt(await signReceipt(buildAppStoreTransaction({ [field]: value }))), field);
});

test.each([
  ['Leaf lacks extension', { leaf: { oid: null } }],
  ['Intermediate lacks extension', { intermediate: { oid: null } }],
  ['Leaf is not issued by', { intermediate: { isAuthority: false } }],
  ['Leaf is not issued by', { leaf: { issuer: null } }],
  ['Leaf is not valid at', { leaf: { notAfter: new Date(Date.now() - 5000) } }],
])('a chain is refused when %s', async (reason, overrides) => {
  const { verifier, signReceipt } = await createTestAppStore(overrides);
  await expectRefusal(verifier.verifyReceipt(await signReceipt(buildAppStoreTransaction())), reason);
});

test('another root, a changed payload and a receipt of the fake store are refused', async () => {
  const { verifier, signReceipt } = await createTestAppStore();
  const untrustedReceipt = await (await createTestAppStore()).signReceipt(buildAppStoreTransaction());
  await expectRefusal(verifier.verifyReceipt(untrustedReceipt), 'Intermediate is not issued by');

  const [header, , signature] = (await signReceipt(buildAppStoreTransaction())).token.split('.');
  const token = [header, untrustedReceipt.token.split('.')[1], signature].join('.');
  await expectRefusal(verifier.verifyReceipt({ token }), 'signature verification failed');

  const fakeReceipt = encodeFakeReceipt(createFakeTransaction('plus_yearly', randomUUID()));
  await expectRefusal(verifier.verifyReceipt(fakeReceipt), 'JWS verification failed');
  await expectRefusal(verifier.verifyNotification({ body: fakeReceipt.token }), 'invalid fields');
});

test.each([
  ['leaf', 'intermediate', { status: 'good' }, 'ok'],
  ['leaf', 'intermediate', { status: 'revoked' }, 'receipt-invalid'],
  ['intermediate', 'root', { status: 'revoked' }, 'receipt-invalid'],
  ['leaf', 'intermediate', { status: 'unknown' }, 'store-unavailable'],
  ['leaf', 'intermediate', { status: 'good', nextUpdate: new Date('2020-01-01') }, 'store-unavailable'],
  ['leaf', 'leaf', { status: 'good' }, 'store-unavailable'],
])('the status of the %s, signed by the %s as %j, gives %s', async (subject, signerName, answer, expectedOutcome) => {
  const { port } = await startLoopbackServer(async (request, response) =>
    response.end(buildOcspResponse(await buffer(request), { ...answer, signer: chain[signerName] })),
  );
  const { chain, verifier, signReceipt } = await createTestAppStore({
    [subject]: { ocspUrl: `http://127.0.0.1:${port}` },
  });
  const verification = verifier.verifyReceipt(await signReceipt(buildAppStoreTransaction()));
  expect(
    await verification.then(
      () => 'ok',
      ({ code }) => code,
    ),
  ).toBe(expectedOutcome);
});
