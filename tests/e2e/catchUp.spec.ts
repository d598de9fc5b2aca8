import { range } from 'es-toolkit';
import { convertToCalendarDate } from '@domain/common/calendarDates';
import { getButton, getComposer, getVisibleText, openHomeView, submitMessage, WIDE_VIEWPORT } from '../support/browser';
import { expect, test } from '../support/fixtures';
import { getTaskRow } from '../support/tasks';

test('Catch up lists what waits, and marks read only on a reply, a button or its key', async ({
  backend,
  team: { ana, bo, workspaceId },
  openDevice,
}) => {
  const createChannel = (name) => backend.createChannel(workspaceId, name, ana, [bo]);
  const [alerts, design, launch] = [
    await createChannel('alerts'),
    await createChannel('design'),
    await createChannel('launch'),
  ];
  const direct = await backend.callFunction(bo, 'openDirectConversation', { workspaceId, userIds: [ana.userId] });
  const postMessage = (key, text, fields = {}) => backend.insertMessage(key, { authorId: bo.userId, text, ...fields });
  for (const index of range(6)) await postMessage(alerts, `Alert ${index}`);
  const source = await postMessage(design, 'Blue it is');
  const mention = await postMessage(launch, `<@${ana.userId}> can you review?`, { mentions: [ana.userId] });
  await postMessage(direct, 'Lunch?');
  await backend.callFunction(bo, 'createDecision', {
    workspaceId,
    source: { conversationId: design.conversationId, messageId: source.id },
    fields: { statement: 'The logo is blue', replacesId: null },
  });
  for (const [taskId, dueAt] of Object.entries({ Due: convertToCalendarDate(Date.now()), Undated: null })) {
    const fields = { title: `${taskId} task`, ownerId: ana.userId, dueAt, status: 'open' };
    await backend.callFunction(ana, 'createTask', { workspaceId, taskId, fields, source: null });
  }

  const page = await openDevice(ana, '/', { viewport: WIDE_VIEWPORT });
  const waitingRows = page.getByTestId('waiting-row');
  const cards = page.getByTestId('unread-card');
  await expect(getComposer(page)).toBeVisible();
  await openHomeView(page, 'Catch up');
  await expect(waitingRows).toHaveText([/Lunch\?/, /in #launch.*can you review/]);
  await expect(page.getByTestId('decision-row')).toHaveText([/The logo is blue/]);
  await expect(getTaskRow(page, 'task')).toHaveText([/Due task/]);
  await expect(cards.first()).toContainText(/6 messages.*Alert 2.*Alert 5/);
  await getButton(page, 'Show earlier messages').click();
  await expect(cards.first()).toContainText('Alert 0');

  for (const [text, reply] of [
    ['Lunch?', 'At noon'],
    ['can you review', 'Reviewed'],
  ]) {
    await getButton(waitingRows.filter({ hasText: text }), 'Reply to Bo Kim').click();
    await submitMessage(page, reply);
    await expect(waitingRows.filter({ hasText: text })).toHaveCount(0);
  }
  await expect
    .poll(async () => (await backend.listMessages(launch)).at(-1))
    .toMatchObject({ text: 'Reviewed', parentId: mention.id });

  await page.keyboard.press('e');
  await expect(cards.filter({ hasText: '#alerts' })).toHaveAttribute('aria-current', 'true');
  await page.keyboard.press('e');
  await expect(cards.filter({ hasText: '#design' })).toHaveAttribute('aria-current', 'true');
  await expect(getButton(page, 'Mark read: #alerts')).toBeHidden();
  await getButton(page, 'Mark read: #design').click();
  await expect(getButton(page, 'Mark read: #design')).toBeHidden();
  await getTaskRow(page, 'Due task').getByRole('checkbox').click();
  await expect(getTaskRow(page, 'Due task')).toBeHidden();

  const phone = await openDevice(ana);
  await phone.getByRole('tab', { name: 'Catch up · 1' }).click();
  await expect(phone.getByTestId('unread-card')).toHaveText([/can you review/]);
  await getButton(phone, 'Mark all read').click();
  await expect(getVisibleText(phone, 'You’re all caught up')).toBeVisible();
});
