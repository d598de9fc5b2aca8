// ─── fixtures ────────────────────────────────────────────────────────────────
// Playwright fixtures. A test fails on any console error, or request beyond loopback, that it has not declared.

import { test as base, expect, type BrowserContext, type BrowserContextOptions, type Page } from '@playwright/test';
import { LocalBackend } from '@dev/seed/localBackend';
import { createTeam, type Team } from '@dev/seed/team';
import { closeListeners, getContextOptions, getLaunchOptions, startSession } from './browser';
import { hideSecondTapOverlay } from './gestures';

const EXTERNAL_URL_PATTERN = /^https?:\/\/(?!127\.0\.0\.1[:/])/;

/**
 * The errors that a browser reports while it is offline or the backend is unreachable, including the SDK's connectivity
 * probe.
 */
export const CONNECTION_ERROR_PATTERN = /net::ERR_|Could not reach Cloud Firestore|cleardot\.gif/;
/** The message that Chromium logs when a server rejects a request. */
export const REFUSAL_PATTERN = /status of 4\d\d/;

/** Errors that the test stack itself can cause in any test. */
const STACK_ERROR_PATTERNS = [
  // An advanced test clock fires the SDK's timeout for a stream that is still opening. The stream opens regardless.
  /Backend didn't respond within 10 seconds/,
  // `closeListeners` terminates Firestore under the running app, whose pending timers then fail.
  /client has already been terminated/,
  // The SDK closes its streams when the user changes, and the emulator rejects a request that races with that.
  /status of 400 .*Firestore\/(Listen|Write)\/channel\?.*&SID=/,
];

interface Fixtures {
  backend: LocalBackend;
  /** A new workspace with four members. */
  team: Team;
  /** Push a pattern to declare an expected console error or external request. */
  expectedErrors: RegExp[];
  /** Opens the app on a new device, signed in as `account` unless it is null. */
  openDevice: (account: { userId: string } | null, url?: string, options?: BrowserContextOptions) => Promise<Page>;
}

export const test = base.extend<Fixtures>({
  backend: ({}, provide) => provide(new LocalBackend()),
  team: async ({ backend }, provide) => provide(await createTeam(backend)),
  expectedErrors: ({}, provide) => provide([]),
  openDevice: async ({ browser, launchOptions, backend, expectedErrors }, provide, testInfo) => {
    const contexts: BrowserContext[] = [];
    const errors: string[] = [];
    await provide(async (account, url = '/', options = {}) => {
      if (options.permissions && launchOptions.executablePath?.includes('headless-shell'))
        throw new Error(`The headless shell cannot grant ${options.permissions.join(', ')}: use fullBrowserTest`);
      const context = await browser.newContext({ ...getContextOptions(), ...options });
      contexts.push(context);
      await hideSecondTapOverlay(context);
      // Replaces the service worker's cache, which only the tests of the installed app fill.
      await context.addInitScript(() =>
        addEventListener('load', () => {
          if (!navigator.serviceWorker?.controller) void globalThis.halyardTestControls?.preloadComponents();
        }),
      );
      // The launch options fail such a request. A route would intercept every request and turn off the HTTP cache.
      context.on('request', (request) => {
        if (EXTERNAL_URL_PATTERN.test(request.url())) errors.push(`Request beyond loopback: ${request.url()}`);
      });
      context.on(
        'console',
        (message) => message.type() === 'error' && errors.push(`${message.text()} (${message.location().url})`),
      );
      // Playwright reports some errors with an empty stack.
      context.on('weberror', (webError) => errors.push(`${webError.error().message}\n${webError.error().stack}`));
      const page = await context.newPage();
      await page.goto(url);
      if (account) await startSession(page, await backend.createSession(account.userId));
      return page;
    });

    const unexpectedErrors = errors.filter(
      (error) => ![...expectedErrors, ...STACK_ERROR_PATTERNS].some((pattern) => pattern.test(error)),
    );
    for (const [index, page] of contexts.flatMap((context) => context.pages()).entries()) {
      if (testInfo.status !== 'passed') await page.screenshot({ path: testInfo.outputPath(`page-${index}.png`) });
      await closeListeners(page);
    }
    await Promise.all(contexts.map((context) => context.close()));
    expect(unexpectedErrors).toEqual([]);
  },
});

/** For tests that use the camera, the microphone or system notifications, which the headless shell refuses. */
export const fullBrowserTest = test.extend({ launchOptions: [getLaunchOptions(), { scope: 'worker' }] });

export { expect };
