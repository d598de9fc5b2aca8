// ─── seedDevices ─────────────────────────────────────────────────────────────
// Gives the demo admin a second signed-in device, issued with a login code.

import type { LocalBackend } from './localBackend';
import type { Team } from './team';

export async function seedDevices(backend: LocalBackend, { ana }: Team): Promise<void> {
  const { code } = await backend.callFunction(ana, 'createLoginCode', {});
  await backend.callFunction(null, 'exchangeLoginCode', { code, device: { name: 'iPad Air', platform: 'ios' } });
}
