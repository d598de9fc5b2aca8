import { randomUUID } from 'node:crypto';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { error as logError } from 'firebase-functions/logger';
import { TWO_STEP_SECRETS_PATH } from '@functions/auth/secondStep';
import { encryptSecret } from '@functions/common/secretEncryption';
import { createEncryptionKeyCheck, storeKeyFingerprint } from '@functions/security/encryptionKeyCheck';

jest.mock('firebase-functions/logger', () => ({ error: jest.fn() }));

let firestore;
beforeEach(() => {
  const projectId = `demo-key-${randomUUID().slice(0, 8)}`;
  firestore = getFirestore(initializeApp({ projectId }, projectId));
});
afterEach(() => firestore.terminate());

const createDependencies = (keyText) => ({ firestore, getEncryptionKey: () => Buffer.alloc(32, keyText) });
const checkKey = (keyText) =>
  createEncryptionKeyCheck(createDependencies(keyText))().then(
    () => 'ok',
    ({ code }) => code,
  );

test('a changed key is refused and logged until it is restored or the operator accepts it', async () => {
  expect(await checkKey('original')).toBe('ok');
  expect(await checkKey('changed')).toBe('encryption-key-changed');
  expect(await checkKey('original')).toBe('ok');

  const [, fingerprint] = /accept-encryption-key (\w+)/.exec(logError.mock.lastCall[0]);
  await storeKeyFingerprint({ firestore }, fingerprint);
  expect(await checkKey('changed')).toBe('ok');
});

test('data without a fingerprint accepts only the key of its secrets', async () => {
  const encryptedSecret = encryptSecret(createDependencies('original'), 'ana', 'secret');
  await firestore.collection(TWO_STEP_SECRETS_PATH).doc('ana').set({ encryptedSecret });
  expect(await checkKey('changed')).toBe('encryption-key-changed');
  expect(await checkKey('original')).toBe('ok');
});
