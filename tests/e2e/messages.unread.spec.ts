import { range } from 'es-toolkit';
import { getReadStatesPath } from '@domain/conversations/conversation';
import {
  closeListeners,
  getButton,
  getConversationRow,
  getConversationUrl,
  getMessageRow,
  getVisibleText,
} from '../support/browser';
import { CONNECTION_ERROR_PATTERN, expect, test } from '../support/fixtures';
import { writeCreation, writeEdit } from '../support/messageChanges';
import { blockServices } from '../support/network';

/** Its timestamps are slightly in the past, so that they follow the reader's joining and precede any later write. */
const createSeeds = (author, prefix, count, overrides = {}) =>
  range(count).map((index) => ({
    authorId: author.userId,
    text: `${prefix} ${index}`,
    createdAt: Date.now() - count + index,
    ...overrides,
  }));
const getUnreadBadge = (page) => getConversationRow(page, 'general').getByLabel(/unread/i);

async function expectDividerAt(page, text) {
  await expect(getVisibleText(page, 'New messages')).toBeInViewport();
  await expect(getMessageRow(page, text)).toBeInViewport();
  await expect(getButton(page, 'Jump to latest')).toBeVisible();
}

test('messages that arrive in a burst, or while the app is closed, stay unread until they are shown', async ({
  backend,
  team,
  openDevice,
}) => {
  const { ana, bo, general } = team;
  await backend.insertMessage(general, { authorId: ana.userId, text: 'Earlier' });
  const page = await openDevice(bo, getConversationUrl(general));
  await expect(getMessageRow(page, 'Earlier')).toBeVisible();
  await backend.insertMessages(general, createSeeds(ana, 'Burst', 25));
  await expectDividerAt(page, 'Burst 0');
  await getButton(page, 'Jump to latest').click();
  await expect(getMessageRow(page, 'Burst 24')).toBeInViewport();
  await backend.insertMessage(general, { authorId: ana.userId, text: 'Watched' });
  await expect(getMessageRow(page, 'Watched')).toBeInViewport({ ratio: 1 });
  await getButton(page, 'Back').click();
  await expect(getConversationRow(page, 'general')).toContainText('Watched');
  await expect(getUnreadBadge(page)).toBeHidden();

  // An edit makes the app synchronize the closed conversation, so its cache ends at the first unread message.
  await writeEdit(backend, await writeCreation(backend, general, { authorId: ana.userId, text: 'Draft' }), {
    text: 'Corrected',
  });
  await expect(getConversationRow(page, 'general')).toContainText('Corrected');
  await backend.insertMessages(general, createSeeds(ana, 'Line one\nLine two\nLong', 12));
  await getConversationRow(page, 'general').filter({ hasText: 'Long 11' }).click();
  await expectDividerAt(page, /Corrected/);
  await getButton(page, 'Jump to latest').click();
  await expect(getMessageRow(page, /Long 11/)).toBeInViewport();
  await getButton(page, 'Back').click();
  await expect(getConversationRow(page, 'general')).toBeVisible();
  await expect(getUnreadBadge(page)).toBeHidden();
  const readState = backend.dependencies.firestore.doc(`${getReadStatesPath(team.workspaceId, bo.userId)}/general`);
  const { createdAt } = (await backend.listMessages(general)).at(-1);
  await expect.poll(async () => (await readState.get()).get('readPosition')).toBe(createdAt);

  await closeListeners(page);
  await backend.insertMessages(general, createSeeds(ana, 'Missed', 25));
  await page.goto(getConversationUrl(general));
  await expectDividerAt(page, 'Missed 0');
  await expect(getMessageRow(page, 'Missed 5')).toBeInViewport();
  await getButton(page, 'Back').click();
  await expect(getUnreadBadge(page)).toHaveText(/^\d+$/);
});

test('a jump to a late mention leaves earlier messages and mentions unread, and offers them', async ({
  backend,
  team,
  openDevice,
}) => {
  const { ana, bo, general } = team;
  const page = await openDevice(bo);
  const seeds = createSeeds(ana, 'Note', 32);
  Object.assign(seeds[0], { text: '@channel first', mentions: ['@channel'] });
  Object.assign(seeds[31], { text: '@channel last', mentions: ['@channel'] });
  const [parentId] = await backend.insertMessages(general, seeds);
  await page
    .getByRole('tab', { name: /Notifications/ })
    .getByLabel('2 unread')
    .click();
  await page.getByTestId('notification-row').filter({ hasText: 'last' }).click();
  await expect(getMessageRow(page, /last/)).toBeInViewport();
  await expect(getButton(page, 'Jump to unread')).toBeVisible();
  await getButton(page, '1 mention').click();
  await expectDividerAt(page, /first/);
  await expect(getButton(page, 'Mark read')).toBeHidden();

  await getButton(page, 'Jump to latest').click();
  await backend.insertMessage(general, {
    authorId: ana.userId,
    text: '@channel in an old thread',
    mentions: ['@channel'],
    parentId,
  });
  await getButton(page, '1 mention').click();
  await expect(getMessageRow(page, /in an old thread/)).toBeInViewport();
});

test('a reply under the author’s own DM message reaches the other person', async ({ backend, team, openDevice }) => {
  const { ana, bo, workspaceId } = team;
  const { conversationId } = await backend.callFunction(ana, 'openDirectConversation', {
    workspaceId,
    userIds: [bo.userId],
  });
  const key = { workspaceId, conversationId };
  const parent = await backend.insertMessage(key, { authorId: ana.userId, text: 'The plan' });
  const page = await openDevice(bo);
  await backend.insertMessage(key, { authorId: ana.userId, text: 'One more thing', parentId: parent.id });
  await expect(getConversationRow(page, 'Ana Lee')).toContainText('One more thing');
  await getConversationRow(page, 'Ana Lee').getByLabel('1 new reply').click();
  await getButton(page, '1 new reply').click();
  await expect(getMessageRow(page, 'One more thing')).toBeInViewport();
  await getButton(page, 'Back').click();

  await backend.insertMessages(key, createSeeds(ana, 'Reply', 25, { parentId: parent.id }));
  await getButton(page, /^26 replies/).click();
  await expectDividerAt(page, 'Reply 0');
});

test('a reader is told when the backend stops answering', async ({ backend, team, openDevice, expectedErrors }) => {
  expectedErrors.push(CONNECTION_ERROR_PATTERN);
  const page = await openDevice(team.bo);
  await expect(getConversationRow(page, 'general')).toBeVisible();
  await closeListeners(page);
  await page.clock.install();
  const firstCheck = page.waitForResponse((response) => /connectionProbes/.test(response.request().postData() ?? ''));
  await page.goto(getConversationUrl(team.general));
  await firstCheck;
  await expect(getVisibleText(page, 'Send the first one.')).toBeVisible();
  const unblockServices = await blockServices(page, ['firestore']);
  await expect(async () => {
    await page.clock.fastForward(16_000);
    await expect(getVisibleText(page, 'Can’t reach Halyard')).toBeVisible({ timeout: 500 });
  }).toPass();
  await backend.insertMessage(team.general, { authorId: team.ana.userId, text: 'Meanwhile' });
  await unblockServices();
  await page.clock.fastForward(16_000);
  await expect(getMessageRow(page, 'Meanwhile')).toBeVisible();
  await expect(getVisibleText(page, 'Can’t reach Halyard')).toBeHidden();
});
