import { range } from 'es-toolkit';
import { getNotificationsPath } from '@domain/notifications/notification';
import { getNotificationPreferencesPath } from '@domain/notifications/preferences';
import { PUSH_STORAGE_KEYS } from '@dev/push/pushStorageKeys';
import { getCollection } from '@functions/common/collections';
import {
  chooseMenuItem,
  chooseMessageAction,
  confirmDialog,
  getButton,
  getConversationRow,
  getConversationUrl,
  getMessageRow,
  getVisibleText,
  restartApp,
  submitMessage,
} from '../support/browser';
import { CONNECTION_ERROR_PATTERN, expect, test } from '../support/fixtures';
import { registerTestDevice } from '../support/push';
import { scrollToRow } from '../support/scrolling';

const getTab = (page) => page.getByRole('tab', { name: /Notifications/ });
const getNotificationRow = (page, text) =>
  page.getByTestId('notification-row').filter({ has: page.getByText(text, { exact: true }) });
const setStorageItem = (page, key, value) => page.evaluate((entry) => localStorage.setItem(...entry), [key, value]);

test('a mention notifies, and a tap opens the message @acceptance-04', async ({ backend, team, openDevice }) => {
  const [author, reader, secondDevice] = await Promise.all([
    openDevice(team.ana, getConversationUrl(team.general)),
    openDevice(team.bo),
    openDevice(team.bo),
  ]);
  const mentionBadge = getConversationRow(secondDevice, 'general').getByLabel('1 mention');
  await submitMessage(author, '@Bo Kim by mistake');
  await expect(mentionBadge).toBeVisible();
  await chooseMessageAction(author, /by mistake/, 'Delete');
  await confirmDialog(author, 'Delete');
  await expect(mentionBadge).toBeHidden();

  await submitMessage(author, '@Bo Kim review');
  await expect(mentionBadge).toBeVisible();
  await backend.insertMessages(
    team.general,
    range(6).map((index) => ({ authorId: team.cy.userId, text: `Update ${index} ${'and more '.repeat(50)}` })),
  );
  await getTab(reader).getByLabel('1 unread').click();
  await expect(getNotificationRow(reader, '@Bo Kim review')).toContainText('Mentioned you in #general');
  await getNotificationRow(reader, '@Bo Kim review').click();
  await expect(getMessageRow(reader, /review$/)).toBeInViewport();
  await expect(mentionBadge).toBeHidden();
  await expect(getTab(secondDevice).getByLabel(/unread/)).toBeHidden();
});

test('a thread longer than a page is one row, and filters find older notifications', async ({
  backend,
  team,
  openDevice,
}) => {
  const { ana, bo, cy, general, workspaceId } = team;
  const parent = await backend.insertMessage(general, { authorId: bo.userId, text: 'Ship today?' });
  const mention = { authorId: ana.userId, mentions: [bo.userId] };
  await backend.insertMessage(general, { ...mention, text: '@Bo Kim lunch?' });
  await backend.insertMessage(general, { ...mention, text: '@Bo Kim your call', parentId: parent.id });
  const notifications = getCollection(backend.dependencies.firestore, getNotificationsPath(workspaceId, bo.userId));
  await expect.poll(async () => (await notifications.get()).size).toBe(2);
  const template = (await notifications.where('parentId', '==', parent.id).get()).docs[0].data();
  await Promise.all(
    range(35).map((index) => {
      const reply = {
        id: `reply${index}`,
        type: 'reply',
        actorId: cy.userId,
        createdAt: template.createdAt + 1000 + index,
      };
      return notifications
        .doc(reply.id)
        .set({ ...template, ...reply, preview: { ...template.preview, text: `Reply ${index}` } });
    }),
  );
  const page = await openDevice(bo, '/notifications');
  const rows = page.getByTestId('notification-row').filter({ visible: true });
  const selectFilter = (name) => page.getByRole('tab', { name, exact: true }).first().click();
  await expect(getNotificationRow(page, '@Bo Kim your call')).toContainText('35 more in this thread');
  await expect(rows).toHaveCount(2);
  await selectFilter('Replies');
  await expect(rows).toHaveText([/Reply 34.*34 more in this thread/]);
  await selectFilter('Calls');
  await expect(page.getByText('No missed calls')).toBeVisible();
  await selectFilter('Unread');
  await expect(rows).toHaveCount(2);
  await getNotificationRow(page, '@Bo Kim your call').click();
  await expect(getMessageRow(page, /your call$/)).toBeInViewport();
  await expect.poll(async () => (await notifications.where('read', '==', true).get()).size).toBeGreaterThanOrEqual(36);
});

test('a push shows a toast outside its conversation, and opens from a cold start', async ({
  backend,
  team,
  openDevice,
}) => {
  const { ana, bo, workspaceId, general } = team;
  const direct = await backend.callFunction(ana, 'openDirectConversation', { workspaceId, userIds: [bo.userId] });
  const page = await openDevice(bo, '/settings/notifications');
  await getButton(page, 'Turn on').click();
  await expect(getVisibleText(page, 'Notifications are on for this device.')).toBeVisible();
  await backend.insertMessage(direct, { authorId: ana.userId, text: 'Got a minute?' });
  await expect(page.getByRole('alert')).toHaveText('Ana Lee Got a minute?');
  await getButton(page, 'Open').click();
  await expect(getMessageRow(page, 'Got a minute?')).toBeInViewport();

  const pushResponse = page.waitForResponse(
    async (response) => response.url().endsWith('/drain') && (await response.text()).includes('urgent'),
  );
  await backend.insertMessage(direct, { authorId: ana.userId, text: '@Bo Kim it’s urgent', mentions: [bo.userId] });
  await pushResponse;
  const notifications = backend.dependencies.firestore.collection(getNotificationsPath(workspaceId, bo.userId));
  await expect
    .poll(async () => (await notifications.get()).docs.map((document) => document.get('read')))
    .toEqual([true]);
  expect(await page.getByRole('alert').count()).toBe(0);

  const closedDevice = await registerTestDevice(backend, bo);
  const parent = await backend.insertMessage(general, { authorId: bo.userId, text: 'Ship today?' });
  await backend.insertMessage(general, { authorId: ana.userId, text: 'Yes, at noon', parentId: parent.id });
  await expect(page.getByRole('alert')).toContainText('Yes, at noon');
  await setStorageItem(page, PUSH_STORAGE_KEYS.launchMessage, JSON.stringify((await closedDevice.drainMessages())[0]));
  await restartApp(page, '/');
  await expect(getMessageRow(page, 'Yes, at noon')).toBeInViewport();
});

test('the list pages and marks all read, and preferences are saved', async ({
  backend,
  team,
  openDevice,
  expectedErrors,
}) => {
  const { firestore } = backend.dependencies;
  const { workspaceId, ana, bo, general } = team;
  const insertNotification = (index) =>
    firestore.collection(getNotificationsPath(workspaceId, bo.userId)).add({
      ...general,
      type: 'reply',
      targetId: `reply-${index}`,
      parentId: `parent-${index}`,
      userId: bo.userId,
      actorId: ana.userId,
      preview: { kind: 'text', origin: 'user', authorId: ana.userId, text: `Reply ${index}` },
      read: false,
      createdAt: new Date(index * 1000),
    });
  await Promise.all(range(70).map(insertNotification));
  const page = await openDevice(bo, '/notifications', { timezoneId: 'Asia/Tokyo' });
  await getNotificationRow(page, 'Reply 69').hover();
  await scrollToRow(getNotificationRow(page, 'Reply 0'));
  await insertNotification(70);
  await expect(getTab(page).getByLabel('71 unread')).toBeVisible();
  await scrollToRow(getNotificationRow(page, 'Reply 70'), 'up');
  await getButton(page, 'Mark all read').click();
  await expect(page.getByLabel(/unread/i)).toHaveCount(0);

  await getButton(page, 'Notification preferences').click();
  await page.getByRole('switch', { name: 'Replies' }).click();
  await page.getByRole('switch', { name: 'Quiet hours' }).click();
  await page.getByLabel('Until', { exact: true }).pressSequentially('1130');
  const readPreferences = async () =>
    (await firestore.doc(`${getNotificationPreferencesPath(workspaceId)}/${bo.userId}`).get()).data();
  // Writes are sent in order, and a save that waits 5 seconds behind the earlier ones is reported as pending.
  await expect.poll(readPreferences, { timeout: 60_000 }).toMatchObject({ quietHours: { endMinute: 11 * 60 + 30 } });
  await page.getByLabel('My keywords').fill(' outage, pricing page ');
  await getButton(page, 'Save keywords').click();
  await expect(page.getByRole('alert')).toHaveText('Keywords saved.');
  await page.getByRole('switch', { name: 'Email me' }).click();
  await getButton(page, /Pause notifications/).click();
  await chooseMenuItem(page, 'For 1 hour');
  await expect(getButton(page, 'Resume')).toBeVisible();
  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: /Home/ }).click();
  await getConversationRow(page, 'general').click();
  await getButton(page, 'Conversation details').click();
  await getButton(page, /Mentions and replies/).click();
  await chooseMenuItem(page, 'Muted');
  await expect.poll(readPreferences).toMatchObject({
    enabledTypes: { reply: false },
    conversationLevels: { general: 'muted' },
    quietHours: { isEnabled: true, endMinute: 11 * 60 + 30, timeZone: 'Asia/Tokyo' },
    keywords: 'outage, pricing page',
    isEmailEnabled: false,
    pausedUntil: expect.any(Number),
  });

  expectedErrors.push(CONNECTION_ERROR_PATTERN);
  await page.context().setOffline(true);
  await getButton(page, /Notifications.*Muted/).click();
  await chooseMenuItem(page, 'All messages');
  await expect(page.getByRole('alert')).toContainText('Pending.');
  await expect(getButton(page, /Notifications.*All messages/)).toBeVisible();
  await page.goto('about:blank');
  await page.context().setOffline(false);
  await page.goto('/');
  await expect.poll(readPreferences).toMatchObject({ conversationLevels: { general: 'all' } });
});
