import { MINUTE_MS } from '@domain/common/durations';
import { recordFirestoreTraffic } from '../../bench/firestoreTraffic';
import {
  getButton,
  getComposer,
  getConversationRow,
  getConversationUrl,
  getMessageRow,
  getTextbox,
  getVisibleText,
  restartApp,
} from '../support/browser';
import { expect, REFUSAL_PATTERN, test } from '../support/fixtures';

function setPageVisibility(page, visibilityState) {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}

test('a profile card shows the title, the local time and the status until it expires', async ({
  backend,
  team,
  openDevice,
  expectedErrors,
}) => {
  expectedErrors.push(REFUSAL_PATTERN);
  await backend.insertMessage(team.general, { authorId: team.bo.userId, text: 'Morning' });
  await backend.insertMessage(team.general, {
    authorId: team.cy.userId,
    text: `Ask <@${team.dee.userId}>`,
    mentions: [team.dee.userId],
  });
  const boPage = await openDevice(team.bo, '/settings/profile', { timezoneId: 'Asia/Kathmandu' });
  await getTextbox(boPage, 'Title').fill('Backend Engineer');
  await getButton(boPage, 'Save').click();
  await expect(boPage.getByRole('alert')).toHaveText('Saved');
  await restartApp(boPage, '/settings');
  await getButton(boPage, 'Set a status').click();
  await getTextbox(boPage, 'What’s your status?').fill('At the dentist');
  await boPage.getByRole('radio', { name: 'Choose a time' }).click();
  await boPage.getByLabel('Clear at').fill('2020-01-01T09:00');
  await getButton(boPage, 'Save').click();
  await expect(boPage.getByRole('alert')).toHaveText('That time has already passed. Choose a later one.');
  await expect(getTextbox(boPage, 'What’s your status?')).toHaveValue('At the dentist');
  await boPage.getByRole('radio', { name: '30 minutes' }).click();
  await getButton(boPage, 'Save').click();
  await expect(getButton(boPage, /At the dentist Until /)).toBeVisible();

  const page = await openDevice(team.ana, getConversationUrl(team.general));
  await expect(getMessageRow(page, 'Morning').getByLabel('At the dentist')).toBeVisible();
  await page.getByTestId('message-row').getByText('@Dee Marsh', { exact: true }).click();
  await expect(getVisibleText(page, team.dee.email)).toBeVisible();
  await getButton(page, 'Back').click();
  await page.clock.install();
  await getButton(page, 'View profile of Bo Kim').click();
  for (const text of ['Backend Engineer', 'At the dentist', /^Until /, 'Online'])
    await expect(getVisibleText(page, text)).toBeVisible();
  await page.clock.fastForward(31 * MINUTE_MS);
  await expect(getVisibleText(page, 'At the dentist')).toBeHidden();
  await expect(getVisibleText(page, /^Last seen /)).toBeVisible();
  await expect(async () => {
    const localTime = await page.evaluate(() =>
      new Date().toLocaleTimeString('en-GB', { timeZone: 'Asia/Kathmandu', timeStyle: 'short' }),
    );
    expect(await getVisibleText(page, new RegExp(`day,? 0?${localTime.replace(/^0/, '')}$`)).count()).toBe(1);
  }).toPass();

  await getButton(page, 'Message').click();
  await expect(getComposer(page)).toHaveAccessibleName('Message Bo Kim');
  await restartApp(page, `/w/${team.workspaceId}/people/missing`);
  await expect(page.getByText('That person is no longer in this workspace.')).toBeVisible();

  await getButton(boPage, /At the dentist/).click();
  await getButton(boPage, 'Clear status').click();
  await expect(getButton(boPage, 'Set a status')).toBeVisible();
});

test('a presence dot follows a person’s devices, and a channel reads nobody else’s presence', async ({
  backend,
  team,
  openDevice,
}) => {
  const { ana, bo, workspaceId, general } = team;
  await backend.callFunction(ana, 'openDirectConversation', { workspaceId, userIds: [bo.userId] });
  await backend.insertMessage(general, { authorId: bo.userId, text: 'Morning' });
  const reference = backend.dependencies.firestore.doc(`workspaces/${workspaceId}/presence/${bo.userId}`);
  await reference.set({ isActive: false, timeZone: 'UTC', updatedAt: new Date(0) });
  const page = await openDevice(ana);
  const dot = getConversationRow(page, 'Bo Kim').getByLabel('Online');
  await expect(getConversationRow(page, 'Bo Kim')).toBeVisible();
  await expect(dot).toBeHidden();
  const laptopPage = await openDevice(bo);
  await expect(dot).toBeVisible();
  await setPageVisibility(laptopPage, 'hidden');
  await expect(dot).toBeHidden();
  await setPageVisibility(laptopPage, 'visible');
  await expect(dot).toBeVisible();

  // The write of a second device that goes to the background.
  await reference.update({ isActive: false });
  await expect.poll(async () => (await reference.get()).data().isActive).toBe(true);

  await page.addInitScript(recordFirestoreTraffic);
  await restartApp(page, getConversationUrl(general));
  await expect(getMessageRow(page, 'Morning')).toBeVisible();
  const readTraffic = () => page.evaluate(() => firestoreTraffic.listenResponses.map(({ text }) => text).join());
  await expect.poll(readTraffic).toContain(`/presence/${ana.userId}`);
  expect(await readTraffic()).not.toContain(`/presence/${bo.userId}`);
  await getButton(page, 'Back').click();
  await expect(dot).toBeVisible();
});

test('a favourite comes first on Home, also after a restart', async ({ backend, team, openDevice }) => {
  const { ana, bo, workspaceId } = team;
  await backend.callFunction(ana, 'openDirectConversation', { workspaceId, userIds: [bo.userId] });
  const page = await openDevice(ana);
  const getRowOffset = async (name) => (await getConversationRow(page, name).boundingBox())?.y;
  const getRowDistance = async () => (await getRowOffset('general')) - (await getRowOffset('Bo Kim'));
  const toggleFavorite = async () => {
    await getConversationRow(page, 'Bo Kim').click();
    await getButton(page, 'Conversation details').click();
    await page.getByRole('switch', { name: 'Favourite' }).click();
    await getButton(page, 'Back').click();
    await expect(page).not.toHaveURL(/details$/);
    await getButton(page, 'Back').click();
    await expect(page).toHaveURL('/');
  };
  const favorites = backend.dependencies.firestore.collection(
    `workspaces/${workspaceId}/members/${ana.userId}/favoriteConversations`,
  );

  await toggleFavorite();
  await expect.poll(async () => (await favorites.get()).size).toBe(1);
  await restartApp(page);
  await expect(getButton(page, 'Favourites')).toBeVisible();
  await expect.poll(getRowDistance).toBeGreaterThan(0);
  await toggleFavorite();
  await expect(getButton(page, 'Favourites')).toBeHidden();
  await expect.poll(getRowDistance).toBeLessThan(0);
});
