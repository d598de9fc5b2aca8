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
import { getContextOptions, restartApp } from './browser';

/** The `storageState` of a browser context that uses the production push adapter and the service worker. */
export function getBrowserAdapterState() {
  const localStorage = [{ name: PUSH_STORAGE_KEYS.useBrowserAdapter, value: 'true' }];
  return { cookies: [], origins: [{ origin: getContextOptions().baseURL, localStorage }] };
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

/** Restarts a signed-in page with the fake push service turned on, so that it shows the server's pushes as toasts. */
export async function enablePushes(page, backend: LocalBackend, userId: string) {
  await page.evaluate((entry) => localStorage.setItem(...entry), [PUSH_STORAGE_KEYS.token, randomUUID()]);
  await restartApp(page);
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
