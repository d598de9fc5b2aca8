// ─── browser ─────────────────────────────────────────────────────────────────
// Chromium settings and page operations that browser tests and benchmarks share.

import { expect, type BrowserContextOptions, type LaunchOptions, type Locator, type Page } from '@playwright/test';
import which from 'which';
import type { SessionCredential } from '@domain/auth/authCallables';
import type { ConversationKey } from '@domain/conversations/conversation';
import { getStackAddress, LOOPBACK_HOST } from '@dev/stack/stackEnvironment';
import { getServiceUrl } from '@dev/stackAddresses';

export const PHONE_VIEWPORT = { width: 390, height: 844 };
export const WIDE_VIEWPORT = { width: 1360, height: 844 };

const DISABLED_FEATURES = [
  // Chromium otherwise spends a second of CPU on the address bar's popups for each new context.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'PreloadTopChromeWebUI',
  // The flag replaces Playwright's own, which turns off these background network users.
  'DialMediaRouteProvider',
  'MediaRouter',
  'OptimizationHints',
  'Translate',
];

/** A short-lived page does not recover the cost of optimizing its code, or of frequent parallel garbage collections. */
const SHORT_LIVED_PAGE_V8_FLAGS = [
  '--no-turbofan',
  '--invocation-count-for-maglev=5000',
  '--single-threaded-gc',
  '--min-semi-space-size=32',
];

/** A full Chromium with its default JavaScript engine. */
export function getLaunchOptions(): LaunchOptions {
  const executablePath = process.env.CHROMIUM_PATH ?? which.sync('chromium', { nothrow: true });
  if (!executablePath)
    throw new Error('Missing prerequisite: "chromium" is not on PATH. Install Chromium or set CHROMIUM_PATH.');
  return {
    executablePath,
    args: [
      `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${LOOPBACK_HOST}`,
      `--disable-features=${DISABLED_FEATURES.join(',')}`,
      '--disable-gpu',
      '--disable-quic',
      '--use-fake-device-for-media-stream',
      '--allow-loopback-in-peer-connection',
    ],
  };
}

/**
 * Saves a quarter of Chromium's CPU time in tests that keep a context for seconds. The headless shell, if it is
 * installed, builds no window for a context.
 */
export function getLowCpuLaunchOptions(): LaunchOptions {
  const { executablePath, args = [] } = getLaunchOptions();
  return {
    executablePath:
      process.env.CHROMIUM_PATH ?? which.sync('chromium-headless-shell', { nothrow: true }) ?? executablePath,
    args: [...args, `--js-flags=${SHORT_LIVED_PAGE_V8_FLAGS.join(' ')}`],
  };
}

export function getContextOptions(): BrowserContextOptions {
  return {
    baseURL: getServiceUrl(getStackAddress(), 'web'),
    viewport: PHONE_VIEWPORT,
    locale: 'en-GB',
    permissions: ['clipboard-read', 'clipboard-write'],
  };
}

export function getConversationUrl({ workspaceId, conversationId }: ConversationKey): string {
  return `/w/${workspaceId}/c/${conversationId}`;
}

/** Signs in without the sign-in screens, on a page that shows the signed-out app. */
export async function startSession(
  page: Page,
  { customToken, userId, sessionId, revocationToken }: SessionCredential,
): Promise<void> {
  await getButton(page, 'Email sign-in').waitFor();
  await page.evaluate(
    (credential) =>
      Promise.all([halyardTestControls.startSession(credential), halyardTestControls.preloadComponents()]),
    { customToken, userId, sessionId, revocationToken },
  );
}

export async function closeListeners(page: Page): Promise<void> {
  await page.evaluate(() => ('halyardTestControls' in globalThis ? halyardTestControls.closeListeners() : undefined));
}

/** Restarts the app, at `url` if given. */
export async function restartApp(page: Page, url?: string): Promise<void> {
  await closeListeners(page);
  await (url === undefined ? page.reload() : page.goto(url));
}

export function getButton(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole('button', { name, exact: true });
}

export function getTextbox(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole('textbox', { name, exact: true });
}

/** Screens below the top of the stack stay in the DOM, so most locators need this filter. */
export function getVisibleText(scope: Page | Locator, text: string | RegExp): Locator {
  return scope.getByText(text).filter({ visible: true });
}

export function getConversationRow(page: Page, name: string): Locator {
  return page.getByTestId('conversation-row').filter({ has: page.getByText(name, { exact: true }), visible: true });
}

/** Opens one of Home's views: a pill on a phone, and a row of the sidebar in the wide layout. */
export async function openHomeView(page: Page, name: string): Promise<void> {
  const options = { name: new RegExp(`^${name}`) };
  await page.getByRole('tab', options).or(page.getByRole('navigation').getByRole('button', options)).click();
}

/** The names of Home's rendered section headers and conversations, from top to bottom. */
export function listHomeRows(page: Page): Promise<string[]> {
  return page
    .locator('[data-home-row]:is([aria-expanded], [data-testid=conversation-row])')
    .filter({ visible: true })
    .evaluateAll((rows) =>
      rows
        .sort((left, right) => left.getBoundingClientRect().top - right.getBoundingClientRect().top)
        .map(
          (row) => row.ariaLabel ?? row.querySelector('[dir]:not([aria-hidden], [aria-hidden] *)')?.textContent ?? '',
        ),
    );
}

export function getMessageRow(page: Page, text: string | RegExp): Locator {
  // A bubble's text is directly followed by its time, so /Item 11/ would also match "Item 1" sent at 19:46.
  const match = page.getByText(text, { exact: true }).filter({ hasNot: page.getByTestId('message-footer') });
  return page.getByTestId('message-row').filter({ has: match, visible: true });
}

export function getComposer(page: Page): Locator {
  return page.getByTestId('composer-input').filter({ visible: true }).last();
}

export async function submitMessage(page: Page, text: string): Promise<void> {
  await getComposer(page).fill(text);
  await getComposer(page).press('Enter');
}

/** The texts of the rendered messages from top to bottom. The list recycles rows, so DOM order is arbitrary. */
export function listMessageTexts(page: Page): Promise<string[]> {
  return page
    .getByTestId('message-text')
    .filter({ visible: true })
    .evaluateAll((elements) =>
      elements
        .sort((left, right) => left.getBoundingClientRect().top - right.getBoundingClientRect().top)
        .map((element) => element.textContent),
    );
}

export async function chooseMenuItem(page: Page, name: string | RegExp): Promise<void> {
  const menuItem = page.getByRole('menuitem', { name, exact: true });
  await menuItem.click();
  await menuItem.waitFor({ state: 'detached' });
}

/** The toolbar takes clicks only while its row is hovered, and a change of another row can move it from the pointer. */
export async function clickToolbarButton(page: Page, messageText: string | RegExp, name: string): Promise<void> {
  const row = getMessageRow(page, messageText);
  await expect(async () => {
    // The previous position's toolbar could cover the row.
    await page.mouse.move(0, 0);
    await row.hover();
    await getButton(row, name).click({ timeout: 5000 });
  }).toPass({ timeout: 30_000 });
}

export async function chooseMessageAction(page: Page, messageText: string | RegExp, action: string): Promise<void> {
  await clickToolbarButton(page, messageText, 'Message actions');
  await chooseMenuItem(page, action);
}

export async function confirmDialog(page: Page, label: string): Promise<void> {
  await getButton(page.getByRole('dialog'), label).click();
}
