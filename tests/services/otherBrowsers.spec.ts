import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { Builder, By, Key, until } from 'selenium-webdriver';
import { DriverService } from 'selenium-webdriver/remote/index.js';
import which from 'which';
import { assertCommandsExist } from '@dev/stack/processSupervisor';
import { getStackAddress, LOOPBACK_HOST } from '@dev/stack/stackEnvironment';
import { getServiceUrl } from '@dev/stackAddresses';
import { TEST_PASSWORD } from '@dev/testLogins';
import { getConversationUrl, getMessageRow, submitMessage } from '../support/browser';
import { expect, test } from '../support/fixtures';

// Playwright drives only its own builds of these engines, so the system's builds are driven through WebDriver.
const ENGINES = {
  Firefox: { command: 'geckodriver', capabilities: { browserName: 'firefox' } },
  WebKit: { command: 'WebKitWebDriver', capabilities: { browserName: 'MiniBrowser' } },
};
const ELEMENT_TIMEOUT_MS = 60_000;

let displayServer, display;

// WebKitGTK has no headless mode.
test.beforeAll(async () => {
  assertCommandsExist({
    Xvfb: 'the Debian package xvfb',
    geckodriver: 'Firefox and geckodriver',
    WebKitWebDriver: 'the Debian package webkit2gtk-driver',
  });
  displayServer = spawn('Xvfb', ['-displayfd', '1', '-screen', '0', '1400x900x24'], {
    stdio: ['ignore', 'pipe', 'ignore'],
  });
  const [displayNumber] = await once(displayServer.stdout, 'data');
  display = `:${String(displayNumber).trim()}`;
});
test.afterAll(() => displayServer.kill());

for (const [engineName, { command, capabilities }] of Object.entries(ENGINES))
  test(`${engineName} signs in, sends, receives and restarts`, async ({ openDevice, team }, testInfo) => {
    const port = getStackAddress().ports.webDriver;
    const service = new DriverService(which.sync(command), {
      hostname: LOOPBACK_HOST,
      port,
      args: [`--port=${port}`],
      // GLib's default network monitor reports a namespace without a default route as offline.
      env: { ...process.env, DISPLAY: display, GIO_USE_NETWORK_MONITOR: 'base' },
    });
    const driver = new Builder()
      .usingServer(await service.start())
      .withCapabilities(capabilities)
      .build();
    const findElement = (locator) => driver.wait(until.elementLocated(locator), ELEMENT_TIMEOUT_MS);
    const findText = (selector, text) => findElement(By.xpath(`//*[${selector}][contains(., '${text}')]`));
    try {
      await driver.get(getServiceUrl(getStackAddress(), 'web'));
      await (await findText('@role="button"', 'Email sign-in')).click();
      await (await findElement(By.css('input[aria-label="Email"]'))).sendKeys(team.ana.email);
      await (await findElement(By.css('input[aria-label="Password"]'))).sendKeys(TEST_PASSWORD, Key.ENTER);
      await (await findText('@data-testid="conversation-row"', 'general')).click();

      const page = await openDevice(team.bo, getConversationUrl(team.general));
      await (await findElement(By.css('[data-testid="composer-input"]'))).sendKeys(`From ${engineName}`, Key.ENTER);
      await expect(getMessageRow(page, `From ${engineName}`)).toBeVisible();
      await submitMessage(page, 'From Chromium');
      expect(await (await findText('@data-testid="message-text"', 'From Chromium')).isDisplayed()).toBe(true);

      await driver.navigate().refresh();
      expect(await (await findText('@data-testid="message-text"', `From ${engineName}`)).isDisplayed()).toBe(true);
    } finally {
      await driver
        .takeScreenshot()
        .then((image) => writeFile(testInfo.outputPath(`${engineName}.png`), image, 'base64'))
        .finally(() => driver.quit())
        .finally(() => service.kill());
    }
  });
