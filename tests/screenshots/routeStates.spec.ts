// Opens every route of the route table in each state of the backend, at phone size in light. A screen with the same
// text as in an earlier state is not captured again.

import { kebabCase } from 'es-toolkit';
import { MINUTE_MS } from '@domain/common/durations';
import { joinSimulatedParticipant, removeSimulatedParticipants } from '@dev/calls/simulatedParticipants';
import { insertNoteSection } from '@dev/seed/seedMeetingNotes';
import { insertTask } from '@dev/seed/seedTasks';
import { getConversationRow, restartApp } from '../support/browser';
import { CONNECTION_ERROR_PATTERN, expect, REFUSAL_PATTERN, test } from '../support/fixtures';
import { blockServices, stallServices } from '../support/network';
import { checkAccessibility } from '../support/screenshots';

const SETTLE_DELAY_MS = 150;
const SPINNER_TIMEOUT_MS = 8000;

const capturedScreens = new Set();
const getSpinners = (page) => page.getByRole('progressbar', { name: 'Loading' });
const waitUntilLoaded = (page, name) =>
  expect.soft(getSpinners(page), name).toHaveCount(0, { timeout: SPINNER_TIMEOUT_MS });

/** Advances the page's clock past its request timeouts and retry delays. */
const expireRequests = (page, name) =>
  expect.soft
    .poll(
      async () => {
        const spinnerCount = await getSpinners(page).count();
        if (spinnerCount > 0) await page.clock.fastForward(MINUTE_MS);
        return spinnerCount;
      },
      { message: name, timeout: SPINNER_TIMEOUT_MS },
    )
    .toBe(0);

/** Navigates through the browser's history, which needs no reload. Without `parameters` it visits the signed-out routes. */
async function visitRoutes(page, parameters, onVisit) {
  for (const { name, path, access } of await page.evaluate(() => halyardTestControls.listRoutes())) {
    if ((access === 'signedOut') !== (parameters === null)) continue;
    const url = `/${path}`.replace(/\/:\w+\?/g, '').replace(/:(\w+)/g, (_match, key) => parameters[key] ?? 'missing');
    await page.evaluate((nextUrl) => {
      history.pushState(null, '', nextUrl);
      dispatchEvent(new PopStateEvent('popstate'));
    }, url);
    await page.waitForTimeout(SETTLE_DELAY_MS);
    await onVisit(kebabCase(name));
  }
}

async function captureState(page, name) {
  const content = (await page.locator('body').ariaSnapshot()).replace(/user-\w+@/g, '');
  expect.soft(content, name).toMatch(/heading|progressbar/);
  if (capturedScreens.has(content)) return;
  capturedScreens.add(content);
  await page.screenshot({ path: `screenshots/state-${name}-phone-light.png` });
  await checkAccessibility(page, name);
}

function captureRoutes(page, parameters, state, waitForState) {
  return visitRoutes(page, parameters, async (routeName) => {
    await waitForState?.(page, routeName);
    await captureState(page, `${state}-${routeName}`);
  });
}

/** Returns the path parameters that identify the seeded documents. */
async function seedRouteTargets(backend, { ana, bo, workspaceId, general }) {
  const { id } = await backend.insertMessage(general, { authorId: bo.userId, text: 'Shall we launch on Friday?' });
  await backend.insertMessage(general, { authorId: ana.userId, text: 'Friday works.', parentId: id });
  const taskKey = await insertTask(backend, ana, { workspaceId, title: 'Brief the press' });
  const callKey = await joinSimulatedParticipant(backend, ana, general);
  await joinSimulatedParticipant(backend, bo, general);
  await insertNoteSection(backend, callKey, bo, 'We launch on Friday');
  await backend.callFunction(bo, 'postNotes', callKey);
  await removeSimulatedParticipants(backend, callKey);
  return { ...callKey, ...taskKey, messageId: id, parentId: id, userId: bo.userId };
}

/** Restarts the app under `fault`, so that it has only the device's stored data and its code. */
async function restartWithFault(page, { startFault, isOffline = false }) {
  await page.context().setOffline(false);
  await startFault(page);
  await restartApp(page, '/');
  await page.evaluate(() => halyardTestControls.preloadComponents());
  await page.context().setOffline(isOffline);
}

const OFFLINE_FAULT = { startFault: blockServices, isOffline: true, waitForState: waitUntilLoaded };
const FAULTS = {
  loading: { startFault: stallServices },
  error: { startFault: blockServices, waitForState: expireRequests },
  offline: OFFLINE_FAULT,
};

test.describe.configure({ mode: 'default' });
test.beforeEach(({ expectedErrors }) => expectedErrors.push(CONNECTION_ERROR_PATTERN, REFUSAL_PATTERN));

test('every route: empty @phone', async ({ backend, openDevice }) => {
  await captureRoutes(await openDevice(null), null, 'empty', waitUntilLoaded);
  const account = await backend.createAccount('Ana Lee');
  const workspaceId = await backend.createWorkspace('Northwind', account);
  const page = await openDevice(account);
  await getConversationRow(page, 'general').waitFor();
  const parameters = { workspaceId, conversationId: 'general', userId: account.userId };
  await captureRoutes(page, parameters, 'empty', waitUntilLoaded);
});

for (const [state, fault] of Object.entries(FAULTS)) {
  test(`every route: ${state} @phone`, async ({ backend, team, openDevice }) => {
    const parameters = await seedRouteTargets(backend, team);
    const page = await openDevice(team.ana);
    await getConversationRow(page, 'general').waitFor();
    await page.clock.install();
    await restartWithFault(page, fault);
    await getConversationRow(page, 'general').waitFor();
    await captureRoutes(page, parameters, state, fault.waitForState);

    await page.addInitScript(() => {
      for (const key of Object.keys(localStorage)) if (key.includes(':cache:')) localStorage.removeItem(key);
    });
    await restartWithFault(page, fault);
    await fault.waitForState?.(page, 'start');
    await captureState(page, `${state}-start`);
  });
}

test('every route: offline with cached data @phone', async ({ backend, team, openDevice }) => {
  const parameters = await seedRouteTargets(backend, team);
  const page = await openDevice(team.ana);
  await getConversationRow(page, 'general').waitFor();
  await visitRoutes(page, parameters, (routeName) => waitUntilLoaded(page, routeName));
  await restartWithFault(page, OFFLINE_FAULT);
  await captureRoutes(page, parameters, 'cached', waitUntilLoaded);
});
