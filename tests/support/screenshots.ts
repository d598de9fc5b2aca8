// ─── screenshots ─────────────────────────────────────────────────────────────
// Defines a test whose screens are captured in every size and colour scheme and checked with axe.

import AxeBuilder from '@axe-core/playwright';
import type { BrowserContextOptions, Page } from '@playwright/test';
import type { LocalBackend } from '@dev/seed/localBackend';
import type { Team } from '@dev/seed/team';
import { PHONE_VIEWPORT, WIDE_VIEWPORT } from './browser';
import { expect, test } from './fixtures';

const VIEWPORTS = { small: { width: 320, height: 568 }, phone: PHONE_VIEWPORT, wide: WIDE_VIEWPORT };
/** Covers both layouts and both colour schemes in two runs. */
const AXE_VARIANTS = ['phone-light', 'wide-dark'];
const SETTLE_DELAY_MS = 500;

interface ScreenshotTestContext {
  backend: LocalBackend;
  team: Team;
  expectedErrors: RegExp[];
  openDevice: (account: { userId: string } | null, url?: string, options?: BrowserContextOptions) => Promise<Page>;
  /** Writes `screenshots/NAME-SIZE-SCHEME.png` for both colour schemes. */
  captureScreen: (page: Page, name: string) => Promise<void>;
}

/** Fails the test at its end if axe reports a serious or critical violation. */
export async function checkAccessibility(page: Page, name: string): Promise<void> {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  const seriousViolations = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect.soft(seriousViolations.map(({ id, nodes }) => `${name}: ${id}: ${nodes[0]?.html}`)).toEqual([]);
}

export function defineScreenshotTest(title: string, runTest: (context: ScreenshotTestContext) => Promise<void>): void {
  for (const [size, viewport] of Object.entries(VIEWPORTS)) {
    test(`${title} @${size}`, ({ backend, team, expectedErrors, openDevice }) =>
      runTest({
        backend,
        team,
        expectedErrors,
        openDevice: (account, url, options) => openDevice(account, url, { viewport, ...options }),
        captureScreen: async (page, name) => {
          for (const colorScheme of ['dark', 'light'] as const) {
            await page.emulateMedia({ colorScheme });
            await page.waitForTimeout(SETTLE_DELAY_MS);
            await page.screenshot({ path: `screenshots/${name}-${size}-${colorScheme}.png` });
            if (AXE_VARIANTS.includes(`${size}-${colorScheme}`)) await checkAccessibility(page, name);
          }
        },
      }));
  }
}
