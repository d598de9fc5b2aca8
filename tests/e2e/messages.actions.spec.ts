import { range } from 'es-toolkit';
import { getThreadReadStatesPath } from '@domain/threads/thread';
import {
  chooseMenuItem,
  chooseMessageAction,
  confirmDialog,
  getButton,
  getConversationRow,
  getConversationUrl,
  getMessageRow,
  getTextbox,
  getVisibleText,
  restartApp,
  submitMessage,
  WIDE_VIEWPORT,
} from '../support/browser';
import { CONNECTION_ERROR_PATTERN, expect, test } from '../support/fixtures';
import { performLongPress } from '../support/gestures';
import { writeDeletion } from '../support/messageChanges';

const getQuote = (page, text) => getButton(getMessageRow(page, text), /^Go to original/);
const getReaction = (page, name) => page.getByTestId('message-row').getByRole('checkbox', { name });
const getHighlight = (page, text) => getMessageRow(page, text).getByTestId('message-highlight');
const createNotes = (author, count, fields = {}) =>
  range(count).map((index) => ({
    ...fields,
    authorId: author.userId,
    text: `Note ${index}`,
    createdAt: Date.now() - 3_600_000 + index * 5000,
  }));

test('a thread shows unread replies on Home, outlives its parent, and can be unfollowed', async ({
  backend,
  team,
  openDevice,
}) => {
  await backend.insertMessage(team.general, { authorId: team.ana.userId, text: 'Lunch?' });
  const anaPage = await openDevice(team.ana);
  const boPage = await openDevice(team.bo, getConversationUrl(team.general), { viewport: WIDE_VIEWPORT });
  await chooseMessageAction(boPage, 'Lunch?', 'Reply in thread');
  await expect(getVisibleText(boPage, 'No replies yet')).toBeVisible();
  await submitMessage(boPage, 'Noodles');
  await expect(getButton(boPage, /^1 reply/)).toBeVisible();
  await expect(getButton(boPage, 'Unfollow')).toBeVisible();

  await anaPage.getByRole('tab', { name: 'Threads · 1' }).click();
  await anaPage.getByTestId('thread-row').getByLabel('1 unread').click();
  await expect(getMessageRow(anaPage, 'Noodles')).toBeVisible();
  await chooseMessageAction(anaPage, 'Lunch?', 'Delete');
  await confirmDialog(anaPage, 'Delete');
  await submitMessage(anaPage, 'See you there');
  await expect(getButton(getMessageRow(boPage, 'Message deleted'), /^2 replies/)).toBeVisible();
  const { createdAt } = (await backend.listMessages(team.general)).at(-1);
  const readStates = backend.dependencies.firestore.collection(
    getThreadReadStatesPath(team.workspaceId, team.ana.userId),
  );
  await expect.poll(async () => (await readStates.get()).docs[0]?.get('readPosition')).toBe(createdAt);
  await getButton(anaPage, 'Back').click();
  await expect(anaPage.getByRole('tab', { name: 'Threads', exact: true })).toBeVisible();

  await anaPage.getByTestId('thread-row').getByText('Message deleted').click();
  await getButton(anaPage, 'Unfollow').click();
  await expect(getButton(anaPage, 'Follow')).toBeEnabled();
  await getButton(anaPage, 'Back').click();
  await expect(getVisibleText(anaPage, 'No threads yet')).toBeVisible();
});

test('reactions show at once, name their people, and say when they need a connection', async ({
  backend,
  team,
  expectedErrors,
  openDevice,
}) => {
  await backend.insertMessage(team.general, {
    authorId: team.bo.userId,
    text: 'Shipped',
    reactions: { '👍': [team.cy.userId] },
  });
  const page = await openDevice(team.ana, getConversationUrl(team.general), { hasTouch: true });
  const interceptedRequest = new Promise((resolve) => page.route('**/setReaction', resolve, { times: 1 }));
  await performLongPress(page.getByTestId('message-text'));
  await page.getByRole('checkbox', { name: 'React with 👍' }).click();
  await expect(getReaction(page, '👍 2: Cy Okafor, Ana Lee')).toBeChecked();
  await (await interceptedRequest).continue();

  await getButton(getMessageRow(page, 'Shipped'), 'Add reaction').click();
  await getTextbox(page, 'Search emoji').fill('rock');
  await getButton(page, 'Rocket').click();
  await getReaction(page, '👍 2').click();
  await expect
    .poll(async () => (await backend.listMessages(team.general))[0].reactions)
    .toEqual({ '👍': [team.cy.userId], '🚀': [team.ana.userId] });
  await performLongPress(getReaction(page, '👍 1'));
  await expect(page.getByRole('dialog')).toContainText('Cy Okafor');
  await getButton(page, 'Close').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);

  expectedErrors.push(CONNECTION_ERROR_PATTERN);
  await page.context().setOffline(true);
  await getReaction(page, '🚀 1').click();
  await expect(page.getByRole('alert')).toHaveText('You’re offline. This needs a connection.');
  await expect(getReaction(page, '🚀 1')).toBeChecked();
});

test('a message is forwarded to a person and marked unread', async ({ backend, team, openDevice }) => {
  for (const text of ['First', 'Budget approved', 'Last'])
    await backend.insertMessage(team.general, { authorId: team.bo.userId, text });
  const page = await openDevice(team.ana, getConversationUrl(team.general));
  await getMessageRow(page, 'Budget approved').getByTestId('message-text').click({ button: 'right' });
  await chooseMenuItem(page, 'Forward');
  await getButton(page, 'Send to Cy Okafor').click();
  await expect(getButton(page, 'Sent to Cy Okafor')).toBeVisible();
  await getButton(page, 'Back').click();

  await chooseMessageAction(page, 'Budget approved', 'Mark unread');
  await expect(getVisibleText(page, 'Marked as unread')).toBeVisible();
  await backend.insertMessage(team.general, { authorId: team.bo.userId, text: 'One more' });
  await expect(getMessageRow(page, 'One more')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getConversationRow(page, 'general').getByLabel('3 unread')).toBeVisible();
  await getConversationRow(page, 'Cy Okafor').click();
  await expect(getMessageRow(page, 'Budget approved')).toContainText('Forwarded from Bo Kim');
});

test('quotes and copied links reach their message inside a long thread', async ({ backend, team, openDevice }) => {
  const { ana, bo, general } = team;
  const { id: parentId } = await backend.insertMessage(general, {
    authorId: bo.userId,
    text: 'Agenda',
    createdAt: Date.now() - 7_200_000,
  });
  await backend.insertMessages(general, createNotes(bo, 34, { parentId }));
  await backend.insertMessage(general, { authorId: bo.userId, text: 'See the top', parentId, quotedId: parentId });
  const page = await openDevice(ana, `${getConversationUrl(general)}/thread/${parentId}`);
  await getQuote(page, 'See the top').click();
  await expect(getHighlight(page, 'Agenda')).toBeInViewport({ ratio: 1 });

  await chooseMessageAction(page, 'Note 2', 'Copy link');
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toContain('/thread/');
  await chooseMessageAction(page, 'Note 1', 'Quote');
  await expect(getButton(page, 'Remove quote')).toBeVisible();
  await submitMessage(page, 'Agreed');
  await expect(getButton(page, 'Remove quote')).toBeHidden();
  await getQuote(page, 'Agreed').click();
  await expect(getHighlight(page, 'Note 1')).toBeInViewport({ ratio: 1 });

  await restartApp(page, await page.evaluate(() => navigator.clipboard.readText()));
  await expect(getHighlight(page, 'Note 2')).toBeInViewport({ ratio: 1 });
});

test('a quote jumps 300 messages back and highlights its original @acceptance-05', async ({
  backend,
  team,
  openDevice,
}) => {
  const { ana, bo, general } = team;
  // Imported messages cost their triggers no work, which would delay those of the next test.
  const noteIds = await backend.insertMessages(general, createNotes(bo, 330, { origin: 'import' }));
  await backend.insertMessage(general, { authorId: ana.userId, text: 'As you said', quotedId: noteIds[30] });
  const page = await openDevice(ana, getConversationUrl(general));
  await getQuote(page, 'As you said').click();
  await expect(getHighlight(page, 'Note 30')).toBeInViewport({ ratio: 1 });
  await getButton(page, 'Jump to latest').click();
  await expect(getMessageRow(page, 'As you said')).toBeInViewport();

  const readStorage = () => page.evaluate(() => Object.values(localStorage).join());
  await expect.poll(readStorage).toContain('"Note 30"');
  await writeDeletion(backend, { ...general, before: null, after: await backend.readMessage(general, noteIds[30]) });
  await expect(getMessageRow(page, 'As you said')).toContainText('Original unavailable');
  await expect.poll(readStorage).not.toContain('"Note 30"');
});
