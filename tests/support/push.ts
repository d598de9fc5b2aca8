// ─── push ────────────────────────────────────────────────────────────────────
// Registers devices with the fake push gateway, and reads what it received.

import { createECDH, randomBytes, randomUUID } from 'node:crypto';
import { decrypt } from 'http_ece';
import type { PushAddress } from '@domain/notifications/push';
import { drainPushes, drainQueue } from '@dev/push/drainPushes';
import { PUSH_STORAGE_KEYS } from '@dev/push/pushStorageKeys';
import type { LocalBackend } from '@dev/seed/localBackend';
import { waitUntil } from '@dev/stack/processSupervisor';
import { getStackAddress } from '@dev/stack/stackEnvironment';
import { getServiceUrl } from '@dev/stackAddresses';
import type { TokenClaims } from '@functions/common/callable';
import { getContextOptions } from './browser';

function createStorageState(name: string, value: string) {
  return { cookies: [], origins: [{ origin: getContextOptions().baseURL, localStorage: [{ name, value }] }] };
}

/** The `storageState` of a browser context that uses the production push adapter and the service worker. */
export function getBrowserAdapterState() {
  return createStorageState(PUSH_STORAGE_KEYS.useBrowserAdapter, 'true');
}

/** The `storageState` of a browser context whose fake push service is turned on. */
export function getFakePushState() {
  return createStorageState(PUSH_STORAGE_KEYS.token, randomUUID());
}

/** A Web Push subscription whose endpoint is the fake gateway. */
export function createTestSubscription(token: string = randomUUID()) {
  const privateKey = createECDH('prime256v1');
  const keys = { p256dh: privateKey.generateKeys('base64url'), auth: randomBytes(16).toString('base64url') };
  const drainRequests = async () =>
    (await drainQueue(getStackAddress(), token)).map(({ headers, ciphertext }) => ({
      headers,
      text: decrypt(Buffer.from(ciphertext, 'base64'), {
        version: 'aes128gcm',
        privateKey,
        authSecret: keys.auth,
      }).toString(),
    }));
  return { endpoint: `${getServiceUrl(getStackAddress(), 'pushGateway')}/endpoints/${token}`, keys, drainRequests };
}

export async function waitForPushToken(backend: LocalBackend, userId: string) {
  const query = backend.dependencies.firestore.collection('pushTokens').where('userId', '==', userId);
  await waitUntil(`the push token of userId ${userId}`, async () => !(await query.get()).empty);
}

export async function registerTestDevice(
  backend: LocalBackend,
  session: TokenClaims,
  { platform = 'android', token = randomUUID() }: Partial<PushAddress> = {},
) {
  await backend.callFunction(session, 'registerPushToken', { platform, token });
  const drainMessages = () => drainPushes(getStackAddress(), token);
  const drainPayloads = () => drainQueue(getStackAddress(), token);
  return {
    token,
    drainPayloads,
    drainMessages,
    drainBodies: async () => (await drainMessages()).map(({ body }) => body),
  };
}
