// ─── push ────────────────────────────────────────────────────────────────────
// Registers devices with the fake push gateway, and reads what it received.

import { randomUUID } from 'node:crypto';
import type { PushAddress } from '@domain/notifications/push';
import { drainPushes } from '@dev/push/drainPushes';
import { PUSH_STORAGE_KEYS } from '@dev/push/pushStorageKeys';
import type { LocalBackend } from '@dev/seed/localBackend';
import { getStackAddress } from '@dev/stack/stackEnvironment';
import type { TokenClaims } from '@functions/common/callable';
import { getContextOptions } from './browser';

/** The `storageState` of a browser context that uses the production push adapter instead of the fake. */
export function getBrowserAdapterState() {
  const localStorage = [{ name: PUSH_STORAGE_KEYS.useBrowserAdapter, value: 'true' }];
  return { cookies: [], origins: [{ origin: getContextOptions().baseURL, localStorage }] };
}

export async function registerTestDevice(
  backend: LocalBackend,
  session: TokenClaims,
  { platform = 'android', token = randomUUID() }: Partial<PushAddress> = {},
) {
  await backend.callFunction(session, 'registerPushToken', { platform, token });
  const drainMessages = () => drainPushes(getStackAddress(), token);
  return { token, drainMessages, drainBodies: async () => (await drainMessages()).map(({ body }) => body) };
}
