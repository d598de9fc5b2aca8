import { getMessageCountersPath, MAX_MESSAGES_PER_WINDOW, MESSAGE_COUNTER_ID } from '@domain/messages/messageCounter';
import {
  chooseMessageAction,
  closeListeners,
  confirmDialog,
  getButton,
  getComposer,
  getConversationRow,
  getConversationUrl,
  getMessageRow,
  getVisibleText,
  listMessageTexts,
  restartApp,
  startSession,
  submitMessage,
} from '../support/browser';
import { CONNECTION_ERROR_PATTERN, expect, REFUSAL_PATTERN, test } from '../support/fixtures';
import { blockServices } from '../support/network';

const listStoredTexts = async (backend, key) => (await backend.listMessages(key)).map(({ text }) => text);

let page;

test.beforeEach(async ({ backend, team, openDevice, expectedErrors }) => {
  // The emulator responds with 400 to a stream that it dropped during the outage.
  expectedErrors.push(CONNECTION_ERROR_PATTERN, REFUSAL_PATTERN);
  await backend.insertMessage(team.general, { authorId: team.bo.userId, text: 'Earlier' });
  page = await openDevice(team.ana, getConversationUrl(team.general));
  await expect(getMessageRow(page, 'Earlier')).toBeVisible();
  await expect.poll(() => page.evaluate(() => Object.keys(localStorage).join())).toContain(':messages:general');
});

test('a message sent offline is pending, then delivered once @acceptance-09', async ({ backend, team }) => {
  await page.context().setOffline(true);
  await submitMessage(page, 'From the plane');
  await expect(getMessageRow(page, 'From the plane')).toContainText('Pending');
  await expect(getVisibleText(page, 'You’re offline')).toBeVisible();
  await page.context().setOffline(false);
  await expect(getMessageRow(page, 'From the plane')).not.toContainText('Pending');
  expect(await listStoredTexts(backend, team.general)).toEqual(['Earlier', 'From the plane']);
  await expect.poll(() => listMessageTexts(page)).toEqual(['Earlier', 'From the plane']);
});

test('with the backend unreachable at start, the cache is readable and three queued messages keep their order', async ({
  backend,
  team,
}) => {
  const expectedTexts = ['Earlier', 'One', 'Two', 'Three'];
  const unblockServices = await blockServices(page);
  for (const text of expectedTexts.slice(1)) await submitMessage(page, text);
  await page.reload();
  await expect.poll(() => listMessageTexts(page)).toEqual(expectedTexts);
  await expect(getVisibleText(page, 'Can’t reach Halyard')).toBeVisible();
  await unblockServices();
  await getButton(page, 'Try again').click();
  await expect.poll(() => listStoredTexts(backend, team.general)).toEqual(expectedTexts);
  await expect(getVisibleText(page, /Pending|Can’t reach Halyard/)).toHaveCount(0);
});

test('a lost acknowledgement gives one message', async ({ backend, team }) => {
  await page.context().setOffline(true);
  await submitMessage(page, 'Only once');
  await expect(getMessageRow(page, 'Only once')).toContainText('Pending');
  const readQueue = () =>
    page.evaluate(() => Object.entries(localStorage).filter(([key]) => /:outbox:(?!write:)/.test(key)));
  const [storedEntry] = await readQueue();
  await page.context().setOffline(false);
  await expect.poll(readQueue).toEqual([]);

  // The state of a device that stopped after the server stored the message, before the acknowledgement arrived.
  await page.evaluate(([key, value]) => localStorage.setItem(key, value), storedEntry);
  await restartApp(page);
  await expect.poll(readQueue).toEqual([]);
  await expect.poll(() => listMessageTexts(page)).toEqual(['Earlier', 'Only once']);
  expect(await listStoredTexts(backend, team.general)).toEqual(['Earlier', 'Only once']);
});

test('a message delivered late follows the ones sent meanwhile, and counts as unread', async ({ team, openDevice }) => {
  await page.context().setOffline(true);
  await submitMessage(page, 'Queued first');
  const boPage = await openDevice(team.bo, getConversationUrl(team.general));
  await submitMessage(boPage, 'Sent meanwhile');
  await expect(getMessageRow(boPage, 'Sent meanwhile')).not.toContainText('Pending');
  await getButton(boPage, 'Back').click();
  await page.context().setOffline(false);
  await getConversationRow(boPage, 'general').getByLabel('1 unread').click();
  for (const device of [page, boPage])
    await expect.poll(() => listMessageTexts(device)).toEqual(['Earlier', 'Sent meanwhile', 'Queued first']);
});

test('two tabs neither lose nor duplicate each other’s queued messages', async ({ backend, team }) => {
  const secondTab = await page.context().newPage();
  await secondTab.goto(getConversationUrl(team.general));
  await expect(getMessageRow(secondTab, 'Earlier')).toBeVisible();
  await secondTab.evaluate(() => halyardTestControls.preloadComponents());
  await page.context().setOffline(true);
  await submitMessage(page, 'First tab');
  await expect(getMessageRow(secondTab, 'First tab')).toBeVisible();
  await submitMessage(secondTab, 'Second tab');
  await page.context().setOffline(false);
  const expectedTexts = ['Earlier', 'First tab', 'Second tab', 'Later'];
  await expect.poll(() => listStoredTexts(backend, team.general)).toEqual(expectedTexts.slice(0, -1));
  // The emulator can miss a write while a listener reconnects. It reruns the query at the next one.
  await backend.insertMessage(team.general, { authorId: team.bo.userId, text: 'Later' });
  for (const tab of [page, secondTab]) {
    await expect.poll(() => listMessageTexts(tab)).toEqual(expectedTexts);
    await expect(getVisibleText(tab, /Pending|Not sent/)).toHaveCount(0);
  }
  expect(await listStoredTexts(backend, team.general)).toEqual(expectedTexts);
});

test('a rejected message can be retried, edited or discarded', async ({ backend, team }) => {
  const key = await backend.createChannel(team.workspaceId, 'design', team.ana);
  await getButton(page, 'Back').click();
  await getConversationRow(page, 'design').click();
  await expect(getVisibleText(page, 'Send the first one.')).toBeVisible();
  await page.context().setOffline(true);
  for (const text of ['Retry me', 'Edit me', 'Discard me']) await submitMessage(page, text);
  await backend.callFunction(team.ana, 'setChannelArchived', { ...key, isArchived: true });
  await page.context().setOffline(false);
  await expect(getVisibleText(page, 'Not sent, tap to retry')).toHaveCount(3);

  await backend.callFunction(team.ana, 'setChannelArchived', { ...key, isArchived: false });
  await expect(getComposer(page)).toBeVisible();
  await chooseMessageAction(page, 'Discard me', 'Discard');
  await confirmDialog(page, 'Discard');
  await getMessageRow(page, 'Retry me').getByText('Not sent, tap to retry').click();
  await chooseMessageAction(page, 'Edit me', 'Edit');
  await expect(getComposer(page)).toHaveValue('Edit me');
  await submitMessage(page, 'Edited');
  await expect.poll(() => listStoredTexts(backend, key)).toEqual(['Retry me', 'Edited']);
  await expect.poll(() => listMessageTexts(page)).toEqual(['Retry me', 'Edited']);
});

test('sign-out warns about unsent messages, and the next user neither sees nor sends them', async ({
  backend,
  team,
}) => {
  await page.context().setOffline(true);
  await submitMessage(page, 'Private thought');
  await getButton(page, 'Back').click();
  await getButton(page, 'Settings').click();
  await getButton(page, 'Sign out').click();
  await expect(page.getByText('1 message or change hasn’t been sent')).toBeVisible();
  await getButton(page.getByRole('dialog'), 'Sign out').click();
  await getButton(page, 'Email sign-in').waitFor();
  await page.context().setOffline(false);

  await startSession(page, await backend.createSession(team.bo.userId));
  await getConversationRow(page, 'general').click();
  await submitMessage(page, 'From Bo');
  await expect.poll(() => listStoredTexts(backend, team.general)).toEqual(['Earlier', 'From Bo']);
  expect(await page.evaluate(() => JSON.stringify(localStorage) + document.body.textContent)).not.toContain(
    'Private thought',
  );
});

test('Home starts from the cache with only the start script, and queued work continues once the rest loads', async ({
  backend,
  team,
}) => {
  await page.context().setOffline(true);
  await submitMessage(page, 'Queued');
  await expect(getMessageRow(page, 'Queued')).toContainText('Pending');
  await closeListeners(page);
  await page.goto('about:blank');
  await page.context().setOffline(false);

  const html = await (await page.request.get('/')).text();
  const isLazyScript = ({ pathname }) => pathname.endsWith('.js') && !html.includes(pathname);
  await page.route(isLazyScript, (route) => route.abort());
  await page.goto('/');
  await getConversationRow(page, 'general').click();
  await page.unroute(isLazyScript);
  await expect(getMessageRow(page, 'Earlier')).toBeVisible();
  await expect.poll(() => listStoredTexts(backend, team.general)).toEqual(['Earlier', 'Queued']);
});

test('a message past the rate limit says why, and goes out once the window has passed', async ({ backend, team }) => {
  const writeFullCounter = (resetAt) =>
    backend.dependencies.firestore
      .doc(`${getMessageCountersPath(team.workspaceId, team.ana.userId)}/${MESSAGE_COUNTER_ID}`)
      .set({ messageCount: MAX_MESSAGES_PER_WINDOW, channelMentionCount: 0, resetAt });
  await writeFullCounter(new Date());
  await submitMessage(page, 'One too many');
  await expect(getMessageRow(page, 'One too many')).toContainText('You can send or edit 300 messages in 10 minutes');
  await writeFullCounter(new Date(0));
  await getButton(page, 'Not sent, tap to retry').click();
  await expect.poll(() => listStoredTexts(backend, team.general)).toEqual(['Earlier', 'One too many']);
});
