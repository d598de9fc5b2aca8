import { range } from 'es-toolkit';
import { getReportsPath } from '@domain/moderation/report';
import { getThreadsPath } from '@domain/threads/thread';
import { insertTask } from '@dev/seed/seedTasks';
import {
  chooseMessageAction,
  getButton,
  getConversationUrl,
  getMessageRow,
  getVisibleText,
  restartApp,
} from '../support/browser';
import { expect, test } from '../support/fixtures';
import { performDoubleTap, scrollMessageList } from '../support/gestures';
import { scrollToRow } from '../support/scrolling';
import { getTaskRow } from '../support/tasks';

const getTop = async (locator) => Math.round((await locator.boundingBox()).y);

test('Back and a change of tab keep the position of a list', async ({ backend, team, openDevice }) => {
  const { ana, workspaceId } = team;
  const startTime = Date.now() - 60_000;
  await backend.insertMessages(
    team.general,
    range(40).map((index) => ({ authorId: ana.userId, text: `Line ${index}`, createdAt: startTime + index })),
  );
  await Promise.all(range(20).map((index) => insertTask(backend, ana, { workspaceId, title: `Step ${index}` })));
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
