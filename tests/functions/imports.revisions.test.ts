import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@domain/common/durations';
import { getSummaryReference } from '@functions/conversations/conversationStore';
import { createZip, importArchive } from '@dev/seed/slackArchive';
import { createTeam } from '@dev/seed/team';
import { handleMessageWrite } from '@functions/derivedData/messageTrigger';
import { backend } from '../support/functions';
import { writeDeletion, writeEdit } from '../support/messageChanges';
import { listNotifications } from '../support/notifications';
import { listSearchPages } from '../support/searchRequests';
import { createSlackEntries, createSlackMessage, getTs } from '../support/slackExport';

const { dependencies } = backend;

let team, workspaceId, users;

beforeEach(async () => {
  team = await createTeam(backend);
  ({ workspaceId } = team);
  const zedEmail = `zed-${randomUUID()}@example.test`;
  users = createSlackEntries({ anaEmail: team.ana.email, boEmail: team.bo.email, zedEmail })['users.json'];
});

const listMessages = () => backend.listMessages(team.general);
const listTexts = async () => (await listMessages()).map(({ text, kind }) => text || kind);
const markEdited = (index) => ({ edited: { ts: getTs(index) } });
const addReaction = (name, ...userIds) => ({ reactions: [{ name, users: userIds }] });
const countResults = async (query) => (await listSearchPages(team.ana, { workspaceId, query })).flat().length;

/** Imports `messages` into #general, and runs the message trigger for each one that changes. */
async function importMessages(messages, { pinIndexes = [], selection = {} } = {}) {
  const previous = await listMessages();
  const pins = pinIndexes.map((index) => ({ id: getTs(index), user: 'UBO', created: 1_700_000_000 }));
  const zip = await createZip({
    'users.json': users,
    'channels.json': [{ id: 'C1', name: 'general', pins }],
    'general/2021-03-01.json': messages,
    '__uploads/F1/plan.txt': 'plan',
  });
  const result = await importArchive(backend, team.ana, workspaceId, zip, selection);
  for (const after of await listMessages()) {
    const before = previous.find(({ id }) => id === after.id);
    if (before && before.updatedAt !== after.updatedAt)
      await handleMessageWrite(dependencies, team.general, before, after);
  }
  return result;
}

test('applies edits from Slack, except to a message that was edited or deleted in Halyard', async () => {
  const createMessages = (text, fields = {}) => [
    ...[1, 2, 3].map((index) => createSlackMessage(index, 'UBO', text, fields)),
    createSlackMessage(4, 'UBO', `${text} reply`, { ...fields, thread_ts: getTs(1), subtype: 'thread_broadcast' }),
  ];
  await importMessages(createMessages('draft'));
  const [, second, third] = await listMessages();
  for (const { before, after } of [
    await writeEdit(backend, { ...team.general, after: second }, { text: 'ours' }),
    await writeDeletion(backend, { ...team.general, after: third }),
  ])
    await handleMessageWrite(dependencies, team.general, before, after);

  const laterMessages = createMessages('final <@UANA>', markEdited(10));
  expect(await importMessages(laterMessages)).toMatchObject({ addedMessageCount: 0, updatedMessageCount: 2 });
  const text = `final <@${team.ana.userId}>`;
  expect(await listTexts()).toEqual([text, 'ours', 'deleted', `${text} reply`, `${text} reply`]);
  expect([await countResults('draft'), await countResults('final')]).toEqual([0, 2]);
  expect(await listNotifications(team, team.ana)).toEqual([]);

  const messages = await listMessages();
  expect(messages[0]).toMatchObject({ editedAt: Date.UTC(2021, 2, 1, 9, 10), replyCount: 1 });
  for (const archiveMessages of [laterMessages, createMessages('draft')])
    expect((await importMessages(archiveMessages)).updatedMessageCount).toBe(0);
  expect(await listMessages()).toEqual(messages);
});

test('merges the reactions and pins of both sides, and ignores those of an older archive', async () => {
  const { ana, bo, cy, dee, general } = team;
  const firstMessages = [
    createSlackMessage(1, 'UBO', 'one', addReaction('+1', 'UANA', 'UZED')),
    createSlackMessage(2, 'UBO', 'two'),
    createSlackMessage(3, 'UBO', 'three'),
    createSlackMessage(4, 'UBO', 'four'),
  ];
  await importMessages(firstMessages, { pinIndexes: [1, 2] });
  const [first, second, third] = (await listMessages()).map(({ id }) => ({ ...general, messageId: id }));
  await backend.callFunction(ana, 'setReaction', { ...first, emoji: '👍', isActive: false });
  await backend.callFunction(cy, 'setReaction', { ...first, emoji: '👍', isActive: true });
  await backend.callFunction(ana, 'setMessagePinned', { ...second, isPinned: false });
  await backend.callFunction(ana, 'setMessagePinned', { ...third, isPinned: true });

  // The pinned fourth message is outside this archive.
  const laterMessages = [
    createSlackMessage(1, 'UBO', 'one', addReaction('+1', 'UANA', 'UBO')),
    createSlackMessage(2, 'UBO', 'two', addReaction('tada', 'UZED')),
    createSlackMessage(3, 'UBO', 'three'),
    createSlackMessage(5, 'UBO', 'five'),
  ];
  const selection = { matches: [{ personId: 'UZED', userId: dee.userId }] };
  expect(await importMessages(laterMessages, { pinIndexes: [2, 3, 4], selection })).toMatchObject({
    addedMessageCount: 1,
    updatedMessageCount: 3,
  });
  const messages = await listMessages();
  expect(messages.map(({ reactions, pinnedById }) => [reactions, pinnedById])).toEqual([
    [{ '👍': [cy.userId, bo.userId] }, undefined],
    [{ '🎉': [dee.userId] }, undefined],
    [{}, ana.userId],
    [{}, bo.userId],
    [{}, undefined],
  ]);
  await importMessages(firstMessages, { pinIndexes: [1, 2] });
  expect(await listMessages()).toEqual(messages);
});

test('an edit changes the number of parts, and adds none to a deleted message', async () => {
  const createMessages = (wordCount, editIndex) =>
    [1, 2].map((index) => createSlackMessage(index, 'UBO', 'word '.repeat(wordCount), markEdited(editIndex)));
  const countWords = async () =>
    (await listMessages()).map(({ text, deletedAt }) => (deletedAt === null ? text.split(' ').length : 0));
  await importMessages(createMessages(1, 10));
  await writeDeletion(backend, { ...team.general, after: (await listMessages())[1] });
  await importMessages(createMessages(1000, 11));
  expect(await countWords()).toEqual([800, 200, 0]);
  await importMessages(createMessages(2, 12));
  expect(await countWords()).toEqual([2, 0, 0]);
  await importMessages(createMessages(900, 13));
  expect(await countWords()).toEqual([800, 100, 0]);
});

test('a reply that was also sent to the channel shows its files there', async () => {
  const files = [{ id: 'F1', name: 'plan.txt' }];
  await importMessages([
    createSlackMessage(1, 'UBO', 'question'),
    createSlackMessage(2, 'UBO', '', { thread_ts: getTs(1), subtype: 'thread_broadcast', files }),
  ]);
  const [, copy, reply] = await listMessages();
  expect(reply.attachments).toMatchObject([{ name: 'plan.txt' }]);
  expect(copy).toMatchObject({ kind: 'broadcast', attachments: reply.attachments });
});

test('skips the messages that retention has deleted or would delete', async () => {
  const messages = [createSlackMessage(1, 'UBO', 'removed'), createSlackMessage(3, 'UBO', 'kept')];
  await getSummaryReference(dependencies.firestore, team.general).update({
    expiredBeforeAt: new Date(Date.UTC(2021, 2, 1, 9, 2)),
  });
  expect((await importMessages(messages)).skipCounts).toEqual({ messageExpired: 1 });
  await dependencies.firestore
    .doc(`workspaces/${workspaceId}`)
    .update({ retentionPolicy: { period: 30, channelPeriods: {}, changeTime: 0 } });
  const recentTs = String(Math.floor((Date.now() - DAY_MS) / 1000));
  await importMessages([createSlackMessage(4, 'UBO', 'expired'), { ts: recentTs, user: 'UBO', text: 'recent' }]);
  expect(await listTexts()).toEqual(['kept', 'recent']);
});

test('skips a message with a future time', async () => {
  const futureTs = String(Math.floor((Date.now() + DAY_MS) / 1000));
  const messages = [createSlackMessage(1, 'UBO', 'past'), { ts: futureTs, user: 'UBO', text: 'future' }];
  expect((await importMessages(messages)).skipCounts).toEqual({ messageInvalid: 1 });
  expect(await listTexts()).toEqual(['past']);
});
