// ─── push ────────────────────────────────────────────────────────────────────
// Registers devices with the fake push gateway, and reads what it received.

import { randomUUID } from 'node:crypto';
import type { PushAddress } from '@domain/notifications/push';
import { drainPushes } from '@dev/push/drainPushes';
import type { LocalBackend } from '@dev/seed/localBackend';
import { getStackAddress } from '@dev/stack/stackEnvironment';
import type { TokenClaims } from '@functions/common/callable';

export async function registerTestDevice(
  backend: LocalBackend,
  session: TokenClaims,
  { platform = 'android', token = randomUUID() }: Partial<PushAddress> = {},
) {
  await backend.callFunction(session, 'registerPushToken', { platform, token });
  const drainMessages = () => drainPushes(getStackAddress(), token);
  return { token, drainMessages, drainBodies: async () => (await drainMessages()).map(({ body }) => body) };
}
