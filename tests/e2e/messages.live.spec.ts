import { range } from 'es-toolkit';
import {
  chooseMenuItem,
  chooseMessageAction,
  closeListeners,
  confirmDialog,
  getButton,
  getComposer,
  getConversationRow,
  getConversationUrl,
  getMessageRow,
  getVisibleText,
  restartApp,
  submitMessage,
} from '../support/browser';
import { expect, test } from '../support/fixtures';
import { performLongPress, scrollMessageList } from '../support/gestures';

const readStorage = (page) => page.evaluate(() => JSON.stringify(localStorage));
const createSeeds = (author, prefix, count, startTime, intervalMs) =>
  range(count).map((index) => ({
    authorId: author.userId,
    text: `${prefix} ${index}`,
    createdAt: startTime + index * intervalMs,
  }));

test('two people chat live, with typing, editing and copying', async ({ team, openDevice }) => {
  const anaPage = await openDevice(team.ana, getConversationUrl(team.general), { hasTouch: true });
  const boPage = await openDevice(team.bo, getConversationUrl(team.general));
  await submitMessage(boPage, 'Ready?');
  await expect(getMessageRow(anaPage, 'Ready?')).toBeVisible();
  // Only a signal written after Bo's listener has opened shows, so Ana keeps typing.
  await expect(async () => {
    await getComposer(anaPage).press('w');
    await expect(boPage.getByText('Ana is typing…')).toBeVisible({ timeout: 1000 });
  }).toPass();
  await getComposer(anaPage).fill('We ship on Thursday');
  await getButton(anaPage, 'Send').click();
  await expect(getMessageRow(boPage, 'We ship on Thursday')).toContainText('Ana Lee');
  await expect(boPage.getByText('Ana is typing…')).toBeHidden();

  await expect(getVisibleText(anaPage, 'Pending')).toHaveCount(0);
  await performLongPress(getVisibleText(anaPage, 'We ship on Thursday'));
  await chooseMenuItem(anaPage, 'Edit');
  await expect(getComposer(anaPage)).toHaveValue('We ship on Thursday');
  await submitMessage(anaPage, 'We ship on Friday');
  await expect(getMessageRow(boPage, 'We ship on Friday')).toContainText('edited');

  await getVisibleText(boPage, 'We ship on Friday').click({ button: 'right' });
  await expect(boPage.getByRole('menuitem', { name: 'Copy text' })).toBeVisible();
  await expect(boPage.getByRole('menuitem', { name: /Edit|Delete/ })).toHaveCount(0);
  await chooseMenuItem(boPage, 'Copy text');
  await expect.poll(() => boPage.evaluate(() => navigator.clipboard.readText())).toBe('We ship on Friday');
});

test('a start opens one listen stream and keeps it', async ({ backend, team, openDevice }) => {
  const page = await openDevice(team.ana);
  await expect(getConversationRow(page, 'general')).toBeVisible();
  await closeListeners(page);
  const requestUrls = [];
  const countRequests = (pattern) => requestUrls.filter((url) => pattern.test(url)).length;
  page.on('request', (request) => requestUrls.push(request.url()));
  await page.goto(getConversationUrl(team.general));
  // Auth restores the user, then the app checks the connection.
  await expect.poll(() => countRequests(/accounts:lookup/)).toBe(2);
  await submitMessage(page, 'Connected');
  await expect.poll(() => backend.listMessages(team.general)).toHaveLength(1);
  expect(countRequests(/Listen\/channel.*&CVER=/)).toBe(1);
});

test('deleted text leaves Home’s preview and another device’s cache', async ({ team, openDevice }) => {
  const anaPage = await openDevice(team.ana, getConversationUrl(team.general));
  const boPage = await openDevice(team.bo, getConversationUrl(team.general));
  await submitMessage(anaPage, 'Good morning');
  await submitMessage(anaPage, 'The door code is secret');
  await expect(getMessageRow(boPage, 'The door code is secret')).toBeVisible();
  await getButton(boPage, 'Back').click();
  await expect.poll(() => readStorage(boPage)).toContain('door code');

  await expect(getVisibleText(anaPage, 'Pending')).toHaveCount(0);
  await chooseMessageAction(anaPage, 'The door code is secret', 'Delete');
  await confirmDialog(anaPage, 'Delete');
  await expect(getMessageRow(anaPage, 'Message deleted')).toBeVisible();
  await expect(getConversationRow(boPage, 'general')).toContainText('Ana: Good morning');
  await expect.poll(() => readStorage(boPage)).not.toContain('door code');
});

test('the composer refuses bad text without losing it, and keeps a draft across a restart', async ({
  backend,
  team,
  openDevice,
}) => {
  const page = await openDevice(team.ana, getConversationUrl(team.general));
  await submitMessage(page, '   ');
  await expect(page.getByText('Type a message first.')).toBeVisible();
  await submitMessage(page, 'a'.repeat(4001));
  await expect(page.getByText('A message can have up to 4,000 characters.')).toBeVisible();
  await expect(page.getByText('4,001 / 4,000')).toBeVisible();
  await expect(getComposer(page)).toHaveValue('a'.repeat(4001));

  await getComposer(page).fill('First line');
  await getComposer(page).press('Shift+Enter');
  await getComposer(page).pressSequentially('second');
  await getComposer(page).dispatchEvent('keydown', { key: 'Enter', isComposing: true });
  await restartApp(page, '/');
  await expect(getConversationRow(page, 'general')).toContainText('Draft: First line');
  await getConversationRow(page, 'general').click();
  await expect(getComposer(page)).toHaveValue('First line\nsecond');
  await getComposer(page).press('Enter');
  await expect(getComposer(page)).toHaveValue('');
  await expect.poll(() => backend.listMessages(team.general)).toMatchObject([{ text: 'First line\nsecond' }]);
});

test('a conversation opens at the first unread message, and jumps to the latest', async ({
  backend,
  team,
  openDevice,
}) => {
  await backend.insertMessages(team.general, [
    ...createSeeds(team.bo, 'Read', 15, Date.now() - 3_600_000, 1000),
    ...createSeeds(team.bo, 'Unread', 45, Date.now(), 1),
  ]);
  const page = await openDevice(team.ana);
  await getConversationRow(page, 'general').getByLabel('45 unread').click();
  await expect(page.getByText('New messages')).toBeInViewport();
  await expect(getMessageRow(page, 'Unread 0')).toBeInViewport();
  await getButton(page, 'Jump to latest').click();
  await expect(getMessageRow(page, 'Unread 44')).toBeInViewport();
  await expect(getButton(page, 'Jump to latest')).toBeHidden();
  await getButton(page, 'Back').click();
  await expect(getConversationRow(page, 'general').getByLabel(/unread/i)).toBeHidden();
});

test('history pages in without moving the messages on screen, and Tab follows its order', async ({
  backend,
  team,
  openDevice,
}) => {
  await backend.insertMessages(team.general, createSeeds(team.bo, 'Note', 70, Date.now() - 3_600_000, 5000));
  const page = await openDevice(team.ana, getConversationUrl(team.general));
  const readTop = async (text) => (await getMessageRow(page, text).boundingBox())?.y;
  const readContentHeight = () => page.getByTestId('message-list').evaluate(({ scrollHeight }) => scrollHeight);
  await expect(getMessageRow(page, 'Note 69')).toBeInViewport();
  // The rows above the viewport mount after those inside it.
  await expect(getMessageRow(page, 'Note 45')).toBeAttached();
  // Rows are measured over several frames, so the layout is final once two successive readings are equal.
  let initialTop, initialHeight;
  await expect(async () => {
    const previousLayout = [initialTop, initialHeight];
    await page.evaluate(() => new Promise((resolve) => requestAnimationFrame(() => requestIdleCallback(resolve))));
    [initialTop, initialHeight] = [await readTop('Note 54'), await readContentHeight()];
    expect([initialTop, initialHeight]).toEqual(previousLayout);
  }).toPass();
  await scrollMessageList(page, -500);
  await expect.poll(readContentHeight).toBeGreaterThan(initialHeight + 500);
  await expect.poll(async () => Math.abs((await readTop('Note 54')) - initialTop - 500)).toBeLessThan(3);

  await expect(async () => {
    await scrollMessageList(page, -1500);
    await expect(getMessageRow(page, 'Note 0')).toBeInViewport({ timeout: 300 });
  }).toPass();

  const getMenuButton = (index) => getButton(getMessageRow(page, `Note ${index}`), 'Message actions');
  await getMenuButton(0).focus();
  for (const index of range(1, 8)) {
    await page.keyboard.press('Tab');
    await expect(getMenuButton(index)).toBeFocused();
  }
});

for (const [description, messageCount, unreadCount] of [
  ['read', 20, 0],
  ['long unread', 20, 2],
  ['short unread', 8, 8],
]) {
  test(`a ${description} list stays at its end when the keyboard opens or a row grows`, async ({
    backend,
    team,
    openDevice,
  }) => {
    const { ana, bo, general } = team;
    const seeds = createSeeds(bo, 'Row', messageCount, Date.now(), 1);
    const messageId = (await backend.insertMessages(general, seeds)).at(-1);
    await backend.setReadPosition(general, ana.userId, seeds.at(-1).createdAt - unreadCount);
    const page = await openDevice(ana);
    await getConversationRow(page, 'general').getByText(seeds.at(-1).text).click();
    const lastRow = getMessageRow(page, seeds.at(-1).text);
    await expect(lastRow).toBeInViewport({ ratio: 1 });
    // FlashList repeats its initial scroll for 100 ms. A timer in the page fires after FlashList's own.
    await page.evaluate(() => new Promise((resolve) => setTimeout(resolve, 500)));
    await page.setViewportSize({ width: 390, height: 300 });
    await expect(lastRow).toBeInViewport({ ratio: 1 });

    await backend.callFunction(ana, 'setReaction', { ...general, messageId, emoji: '👍', isActive: true });
    await expect(lastRow.getByText('👍')).toBeInViewport({ ratio: 0.8 });
  });
}

test('a picked emoji is inserted at the caret, and typing continues after it', async ({ team, openDevice }) => {
  const page = await openDevice(team.ana, getConversationUrl(team.general));
  await getComposer(page).pressSequentially('ab');
  await getComposer(page).press('ArrowLeft');
  await getButton(page, 'Insert emoji').click();
  await page.getByLabel('Search emoji').fill('rocket');
  await getButton(page, 'Rocket').click();
  await expect(getComposer(page)).toBeFocused();
  await page.keyboard.type('!');
  await expect(getComposer(page)).toHaveValue('a🚀!b');
});
