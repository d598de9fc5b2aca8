// ─── network ─────────────────────────────────────────────────────────────────
// Network faults between one browser context and the stack.

import type { Page } from '@playwright/test';
import { getStackAddress } from '@dev/stack/stackEnvironment';
import type { StackPorts } from '@dev/stackAddresses';

/** Makes the services unreachable while the web server still answers. Returns the function that undoes it. */
export async function blockServices(
  page: Page,
  services: (keyof StackPorts)[] = ['auth', 'firestore', 'functions'],
): Promise<() => Promise<void>> {
  const { ports } = getStackAddress();
  const pattern = new RegExp(`^http://[\\d.]+:(${services.map((service) => ports[service]).join('|')})/`);
  await page.context().route(pattern, (route) => route.abort('connectionrefused'));
  return () => page.context().unroute(pattern);
}
