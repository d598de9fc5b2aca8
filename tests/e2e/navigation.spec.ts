import { range } from 'es-toolkit';
import { getReportsPath } from '@domain/moderation/report';
import { getNotificationsPath } from '@domain/notifications/notification';
import { getThreadsPath } from '@domain/threads/thread';
import { setUploadFault } from '@dev/media/uploadFaults';
import { insertSavedMessage } from '@dev/seed/seedSavedMessages';
import { insertTask } from '@dev/seed/seedTasks';
import { getStackAddress } from '@dev/stack/stackEnvironment';
import { createSparseFile, sendFiles } from '../support/attachments';
import {
  chooseMessageAction,
  getButton,
  getConversationUrl,
  getMessageRow,
  getVisibleText,
  openHomeView,
  restartApp,
} from '../support/browser';
import { CALL_DEVICE_OPTIONS } from '../support/calls';
import { expect, fullBrowserTest as test } from '../support/fixtures';
import { performDoubleTap, scrollMessageList } from '../support/gestures';
import { scrollToRow } from '../support/scrolling';
import { indexConversation } from '../support/searchIndex';
import { getSearchInput, getSearchResults, openSearchTab } from '../support/searchScreen';
import { getTaskRow } from '../support/tasks';

const getTop = async (locator) => Math.round((await locator.boundingBox()).y);

test('Back and a change of tab keep the position of a list', async ({ backend, team, openDevice }) => {
  const { ana, workspaceId } = team;
  const startTime = Date.now() - 60_000;
  await backend.insertMessages(
    team.general,
    range(40).map((index) => ({ authorId: ana.userId, text: `Line ${index}`, createdAt: startTime + index })),
  );
  for (const index of range(20)) await insertTask(backend, ana, { workspaceId, title: `Step ${index}` });
  await insertTask(backend, ana, { workspaceId, title: 'Last' });
  const page = await openDevice(ana, getConversationUrl(team.general));
  await expect(getMessageRow(page, 'Line 39')).toBeInViewport();
  await scrollMessageList(page, -700);
  const row = getMessageRow(page, 'Line 18');
  await row.hover();
  const expectedTop = await getTop(row);
  for (const action of ['Reply in thread', 'Forward', 'Make task']) {
    await chooseMessageAction(page, 'Line 18', action);
    await expect(getButton(page, 'Conversation details')).toBeHidden();
    await getButton(page, 'Back').click();
    await getButton(page, 'Conversation details').hover();
    expect(await getTop(row)).toBe(expectedTop);
  }
  await getButton(page, 'Conversation details').click();
  await expect(getButton(page, /Pinned messages/)).toBeVisible();
  await getButton(page, 'Back').click();
  await getButton(page, 'Conversation details').hover();
  expect(await getTop(row)).toBe(expectedTop);

  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'Tasks' }).click();
  await page.getByTestId('task-list').hover();
  const lastTask = getTaskRow(page, 'Last');
  await scrollToRow(lastTask);
  await lastTask.click();
  await getButton(page, 'Back').click();
  await expect(lastTask).toBeInViewport();
  for (const name of ['Search', 'Tasks']) await page.getByRole('tab', { name }).click();
  await expect(lastTask).toBeInViewport();
});

test('Back keeps the position in Search and Notifications', async ({ backend, team, openDevice }) => {
  const { ana, bo, general } = team;
  const startTime = Date.now();
  await backend.insertMessages(
    general,
    range(10, 28).map((index) => ({
      authorId: bo.userId,
      text: `<@${ana.userId}> topic ${index}`,
      mentions: [ana.userId],
      createdAt: startTime + index,
    })),
  );
  await indexConversation(backend, general);
  const notifications = backend.dependencies.firestore.collection(getNotificationsPath(team.workspaceId, ana.userId));
  await expect.poll(async () => (await notifications.get()).size, { timeout: 60_000 }).toBe(18);
  const page = await openDevice(ana, '/notifications');
  const expectPositionAfterBack = async (rows) => {
    const lastRow = rows.filter({ hasText: 'topic 10' });
    await rows.first().hover();
    await expect(lastRow).not.toBeInViewport();
    await scrollToRow(lastRow);
    await lastRow.hover();
    const expectedTop = await getTop(lastRow);
    await lastRow.click();
    await expect(getMessageRow(page, /topic 10$/)).toBeInViewport();
    await getButton(page, 'Back').click();
    await expect(lastRow).toBeInViewport();
    await expect.poll(() => getTop(lastRow)).toBe(expectedTop);
  };
  await expectPositionAfterBack(page.getByTestId('notification-row').filter({ visible: true }));
  await openSearchTab(page);
  await getSearchInput(page).fill('topic');
  await expectPositionAfterBack(getSearchResults(page));
});

test('a second tap does not hit what moved under the finger, and a toggle or Back takes both', async ({
  backend,
  team,
  openDevice,
}) => {
  const { ana, workspaceId } = team;
  for (const title of ['First', 'Second', 'Third']) await insertTask(backend, ana, { workspaceId, title });
  const page = await openDevice(ana, '/tasks', { hasTouch: true });
  await performDoubleTap(page.getByRole('checkbox', { name: 'First' }), () =>
    expect(getTaskRow(page, 'First')).toBeHidden(),
  );
  await page.getByRole('checkbox', { name: 'Third' }).tap();
  await expect(page.getByTestId('task-row').filter({ visible: true })).toHaveText([/Second/]);

  await page.getByRole('tab', { name: 'Search' }).tap();
  const fileFilter = page.getByRole('checkbox');
  await performDoubleTap(fileFilter, () => expect(fileFilter).toBeChecked());
  await expect(fileFilter).not.toBeChecked();

  const mousePage = await openDevice(ana, getConversationUrl(team.general));
  const detailsButton = getButton(mousePage, 'Conversation details');
  await detailsButton.click();
  await expect(detailsButton).toBeHidden();
  await performDoubleTap(getButton(mousePage, 'Back'), () => expect(detailsButton).toBeVisible());
  await expect(mousePage.getByRole('tab', { name: 'Notifications' })).toBeVisible();
});

test('a second tap on Saved, a price, Retry or Start voice call has no effect', async ({
  backend,
  team: { ana, workspaceId, general },
  openDevice,
  expectedErrors,
}) => {
  expectedErrors.push(/status of 503/);
  for (const text of ['Third', 'Second', 'First']) {
    const { id: messageId } = await backend.insertMessage(general, { authorId: ana.userId, text });
    await insertSavedMessage(backend, ana.userId, { ...general, messageId });
  }
  const page = await openDevice(ana, '/', { ...CALL_DEVICE_OPTIONS, hasTouch: true });
  const cards = page.getByTestId('message-card').filter({ visible: true });
  const getRemoveButton = (text) => getButton(cards.filter({ hasText: text }), 'Remove from Saved');
  await openHomeView(page, 'Saved');
  await expect(cards).toHaveText([/First/, /Second/, /Third/]);
  await performDoubleTap(getRemoveButton('First'), () => expect(cards).toHaveCount(2));
  await getRemoveButton('Third').tap();
  await expect(cards).toHaveText([/Second/]);

  await restartApp(page, '/settings/plans');
  const balance = page.getByTestId('balance-transcriptionSeconds');
  const priceButton = getButton(page, /^Buy 5 transcription hours/);
  await performDoubleTap(priceButton, async () => {
    await expect(balance).toContainText('5 h');
    await expect(priceButton).toBeEnabled();
  });
  await getButton(page, /^Buy 20 transcription hours/).tap();
  await expect(balance).toContainText('25 h');

  await restartApp(page, getConversationUrl(general));
  const setFault = (mode) => setUploadFault(getStackAddress(), { workspaceId, mode, firstPartNumber: 1 });
  await setFault('fail');
  await sendFiles(page, createSparseFile('plan.zip', 1000), 'The plan');
  await expect(getMessageRow(page, 'The plan')).toContainText('Not sent.');
  await setFault('stall');
  await performDoubleTap(getButton(page, 'Retry'), () => expect(getButton(page, 'Cancel upload')).toBeVisible());

  await page.evaluate(() => {
    globalThis.screenRequestCount = 0;
    navigator.mediaDevices.getDisplayMedia = () => new Promise(() => (globalThis.screenRequestCount += 1));
  });
  // A confirmation of the cancellation would cover this button.
  await performDoubleTap(getButton(page, 'Start voice call'), () =>
    expect(getButton(page, 'Share screen')).toBeEnabled(),
  );
  await getButton(page, 'Hang up').tap();
  await expect(getButton(page, 'Share screen')).toBeHidden();
  expect(await page.evaluate(() => globalThis.screenRequestCount)).toBe(0);
});

test('the lists of threads and reports page to their oldest entry', async ({ backend, team, openDevice }) => {
  const { ana, bo, workspaceId, general } = team;
  const { firestore } = backend.dependencies;
  const batch = firestore.batch();
  for (const index of range(60)) {
    const preview = { kind: 'text', origin: 'user', authorId: ana.userId, text: `Entry ${index}.` };
    batch.set(firestore.doc(`${getThreadsPath(workspaceId)}/${general.conversationId}:m${index}`), {
      ...general,
      parentId: `m${index}`,
      parentPreview: preview,
      lastReply: { ...preview, text: 'Reply' },
      lastReplyAt: index + 1,
      recentReplyTimes: {},
      replyCount: 1,
      followerIds: [ana.userId],
    });
    batch.set(firestore.collection(getReportsPath(workspaceId)).doc(), {
      ...{ messageLocation: null, messageCopy: null, outcome: null, closedById: null, closedAt: null },
      reporterId: ana.userId,
      reportedUserId: bo.userId,
      reason: 'spam',
      details: preview.text,
      createdAt: index + 1,
    });
  }
  await batch.commit();
  const page = await openDevice(ana);
  const scrollToOldest = async () => {
    await getVisibleText(page, 'Entry 59.').hover();
    await scrollToRow(getVisibleText(page, 'Entry 0.'));
  };
  await page.getByRole('tab', { name: 'Threads' }).click();
  await scrollToOldest();
  await restartApp(page, `/w/${workspaceId}/admin/reports`);
  await scrollToOldest();
});
