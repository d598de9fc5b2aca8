// ─── network ─────────────────────────────────────────────────────────────────
// Network faults between one browser context and the stack.

import type { Page } from '@playwright/test';
import { getStackAddress } from '@dev/stack/stackEnvironment';
import type { StackPorts } from '@dev/stackAddresses';

function getServicePattern(services: (keyof StackPorts)[] = ['auth', 'firestore', 'functions']): RegExp {
  const { ports } = getStackAddress();
  return new RegExp(`^http://[\\d.]+:(${services.map((service) => ports[service]).join('|')})/`);
}

/** Leaves every new request to the backend unanswered. */
export async function stallServices(page: Page): Promise<void> {
  await page.context().route(getServicePattern(), () => undefined);
}

/** Makes the services unreachable while the web server still responds. Returns the function that undoes it. */
export async function blockServices(page: Page, services?: (keyof StackPorts)[]): Promise<() => Promise<void>> {
  const pattern = getServicePattern(services);
  await page.context().route(pattern, (route) => route.abort('connectionrefused'));
  return () => page.context().unroute(pattern);
}
