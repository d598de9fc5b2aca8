import {
  closeListeners,
  getButton,
  getComposer,
  getConversationRow,
  getConversationUrl,
  getMessageRow,
  getVisibleText,
  restartApp,
} from '../support/browser';
import { CONNECTION_ERROR_PATTERN, expect, fullBrowserTest as test } from '../support/fixtures';
import { createTestSubscription, getBrowserAdapterState, registerTestDevice } from '../support/push';

const waitForWorker = (page) => page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');

test('the app starts offline from a closed tab, and an update keeps the draft', async ({
  backend,
  team,
  openDevice,
  expectedErrors,
}) => {
  expectedErrors.push(CONNECTION_ERROR_PATTERN);
  await backend.insertMessage(team.general, { authorId: team.bo.userId, text: 'Written online' });
  const url = getConversationUrl(team.general);
  const page = await openDevice(team.ana, url, { storageState: getBrowserAdapterState() });
  const context = page.context();
  await getComposer(page).fill('Half a thought');
  await waitForWorker(page);
  const { errors, data } = await (await context.newCDPSession(page)).send('Page.getAppManifest');
  expect([errors, JSON.parse(data).display]).toEqual([[], 'standalone']);

  // A script at another URL is a new version to the browser.
  await page.evaluate(() => navigator.serviceWorker.register('/service-worker.js?version=2').then(() => undefined));
  await expect(page.getByRole('alert')).toContainText('A new version of Halyard is ready');
  await Promise.all([page.waitForEvent('load'), getButton(page, 'Update').click()]);
  await expect(getComposer(page)).toHaveValue('Half a thought');
  expect(await page.evaluate(() => navigator.serviceWorker.controller.scriptURL)).toContain('version=2');
  await expect(getMessageRow(page, 'Written online')).toBeVisible();
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('Written online'));

  await closeListeners(page);
  await page.close();
  await context.setOffline(true);
  const offlinePage = await context.newPage();
  expect((await offlinePage.goto(url)).fromServiceWorker()).toBe(true);
  await expect(getMessageRow(offlinePage, 'Written online')).toBeVisible();
  await expect(getComposer(offlinePage)).toHaveValue('Half a thought');
  await getButton(offlinePage, 'Conversation details').click();
  await expect(getButton(offlinePage, /Mentions and replies/)).toBeVisible();
  expect(await offlinePage.evaluate(() => [...document.fonts].filter(({ status }) => status === 'error').length)).toBe(
    0,
  );
});

test('a Web Push shows while no tab is open, and reading its message clears the phone', async ({
  backend,
  team,
  openDevice,
}) => {
  const { ana, bo, workspaceId } = team;
  const direct = await backend.callFunction(ana, 'openDirectConversation', { workspaceId, userIds: [bo.userId] });
  const { drainRequests, ...subscription } = createTestSubscription();
  const phone = await registerTestDevice(backend, bo);
  const page = await openDevice(bo, '/', { storageState: getBrowserAdapterState() });
  const context = page.context();
  await waitForWorker(page);
  // The browser's own push service is never contacted.
  await context.addInitScript((json) => {
    if (globalThis.PushManager) PushManager.prototype.subscribe = async () => ({ toJSON: () => json });
  }, subscription);
  await restartApp(page, 'about:blank');
  await context.grantPermissions(['notifications']);
  await page.goto('/settings/notifications');
  await expect(getVisibleText(page, 'Notifications are on for this device.')).toBeVisible();
  await restartApp(page, 'about:blank');

  const devTools = await context.newCDPSession(page);
  const registrationEvent = new Promise((resolve) =>
    devTools.on('ServiceWorker.workerRegistrationUpdated', ({ registrations: [first] }) => first && resolve(first)),
  );
  await devTools.send('ServiceWorker.enable');
  const { registrationId, scopeURL } = await registrationEvent;
  const { origin } = new URL(scopeURL);
  const worker = context.serviceWorkers().at(-1);
  // A query during `showNotification` can make Chromium drop its record of the notification as not displayed.
  await worker.evaluate(() => {
    const showNotification = registration.showNotification.bind(registration);
    globalThis.shownCount = 0;
    registration.showNotification = (...args) =>
      showNotification(...args).then(() => void (globalThis.shownCount += 1));
  });
  const deliverPush = (data) => devTools.send('ServiceWorker.deliverPushMessage', { origin, registrationId, data });
  const showPush = async (data) => {
    const readShownCount = () => worker.evaluate(() => globalThis.shownCount);
    const previousCount = await readShownCount();
    await deliverPush(data);
    await expect.poll(readShownCount).toBe(previousCount + 1);
  };
  const createPush = async (text) => {
    await backend.insertMessage(direct, { authorId: ana.userId, text });
    const requests = [];
    await expect.poll(async () => requests.push(...(await drainRequests()))).toBe(1);
    return requests[0].text;
  };
  const listNotifications = () =>
    worker.evaluate(async () => (await registration.getNotifications()).map(({ title, body }) => `${title}: ${body}`));
  await showPush(await createPush('Got a minute?'));
  await expect.poll(listNotifications).toEqual(['Ana Lee: Got a minute?']);
  await expect.poll(phone.drainBodies).toEqual(['Got a minute?']);
  const message = await worker.evaluate(async () => (await registration.getNotifications())[0].data);
  const revision = JSON.stringify({ revised: message, content: { title: 'Ana Lee', body: 'Got an hour?' } });
  await showPush(revision);
  await expect.poll(listNotifications).toEqual(['Ana Lee: Got an hour?']);

  await page.goto('/');
  await expect(getConversationRow(page, 'Ana Lee')).toBeVisible();
  await worker.evaluate((data) => {
    const click = Object.assign(new Event('notificationclick'), {
      notification: { data, close: () => undefined },
      action: '',
    });
    // Only a real click may focus a window.
    click.waitUntil = (promise) => promise.catch(() => undefined);
    dispatchEvent(click);
  }, message);
  await expect(getMessageRow(page, 'Got a minute?')).toBeInViewport();
  await expect.poll(phone.drainPayloads).toMatchObject([{ badgeCount: 0 }]);
  await expect.poll(listNotifications).toEqual([]);

  await getButton(page, 'Back').click();
  const desktopActivity = backend.dependencies.firestore.doc(
    `workspaces/${workspaceId}/members/${bo.userId}/pushState/desk`,
  );
  await expect.poll(async () => (await desktopActivity.get()).exists).toBe(true);
  await deliverPush(await createPush('At your desk?'));
  await expect(page.getByRole('alert')).toContainText('At your desk?');
  expect([await listNotifications(), await phone.drainBodies()]).toEqual([[], []]);
});
