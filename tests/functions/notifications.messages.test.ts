import { range } from 'es-toolkit';
import { FieldValue, WriteBatch } from 'firebase-admin/firestore';
import { CHANNEL_MENTION_ID } from '@domain/messages/mentions';
import { getMembersPath } from '@domain/workspaces/workspace';
import { createTeam } from '@dev/seed/team';
import { getConversationReference } from '@functions/conversations/conversationStore';
import { removeLostPreviews } from '@functions/workspaces/lostAccess';
import { backend } from '../support/functions';
import { writeCreation, writeDeletion, writeEdit } from '../support/messageChanges';
import { listNotifications, postMessage, processChange, setPreferences } from '../support/notifications';
import { registerTestDevice } from '../support/push';

const { firestore } = backend.dependencies;

afterEach(() => jest.restoreAllMocks());

test('only readers whom the text names are notified, until they lose the conversation', async () => {
  const { ana, bo, cy, dee, workspaceId, general } = await createTeam(backend);
  const hiring = await backend.createChannel(workspaceId, 'hiring', ana, [bo, cy], { isPublic: false });
  const mentions = [...[ana, bo, cy, dee].map(({ userId }) => userId), CHANNEL_MENTION_ID, 'unknown', 'a/b'];
  await postMessage(hiring, ana, '@Ana Lee @Bo Kim @Dee Marsh `@Cy Okafor`', { mentions });
  await postMessage(general, ana, '@Bo Kim lunch?', { mentions: [bo.userId] });
  const notifications = await Promise.all([ana, bo, cy, dee].map((user) => listNotifications(general, user)));
  expect(notifications.map(({ length }) => length)).toEqual([0, 2, 0, 0]);

  await backend.callFunction(bo, 'leaveChannel', hiring);
  for (const key of [hiring, general, hiring])
    await removeLostPreviews(backend.dependencies, { ...key, userId: bo.userId });
  expect(await listNotifications(general, bo)).toEqual(['mention: @Bo Kim lunch?']);
});

test('a notification follows edits and deletion, and is pushed once', async () => {
  const { ana, bo, general } = await createTeam(backend);
  const device = await registerTestDevice(backend, bo, { platform: 'ios' });
  const creationChange = await postMessage(general, ana, 'Review');
  const editMessage = async (text, mentions) => {
    await processChange(writeEdit(backend, creationChange, { text, mentions }));
    return listNotifications(general, bo);
  };
  expect(await editMessage('@Bo Kim review', [bo.userId])).toEqual(['mention: @Bo Kim review']);
  expect(await editMessage('Review', [])).toEqual([]);
  expect(await editMessage('@Bo Kim again', [bo.userId])).toEqual(['mention: @Bo Kim again']);
  await setPreferences(general, bo, { conversationLevels: { general: 'muted' } });
  expect(await editMessage('@Bo Kim final', [bo.userId])).toEqual(['mention: @Bo Kim final']);
  await processChange(writeDeletion(backend, creationChange));
  await processChange(creationChange);
  expect(await listNotifications(general, bo)).toEqual([]);
  expect(await device.drainMessages()).toMatchObject([
    { title: 'Ana Lee · #general', body: '@Bo Kim review', target: { ...general, messageId: creationChange.after.id } },
  ]);
});

test.each([
  ['in order', [0, 1, 2, 3, 4]],
  ['in reverse', [4, 3, 2, 1, 0]],
  ['repeatedly', [1, 4, 2, 0, 3, 1, 2, 4, 0]],
])('notifications and pushes are the same when triggers run %s', async (_description, order) => {
  const { ana, bo, workspaceId, general } = await createTeam(backend);
  const device = await registerTestDevice(backend, bo);
  const direct = await backend.callFunction(ana, 'openDirectConversation', { workspaceId, userIds: [bo.userId] });
  const [authorId, mentions] = [ana.userId, [bo.userId]];
  const editedMessageChange = await writeCreation(backend, general, { authorId, text: 'Draft' });
  const deletedMessageChange = await writeCreation(backend, general, {
    authorId,
    mentions,
    text: '@Bo Kim confidential',
  });
  const changes = [
    editedMessageChange,
    deletedMessageChange,
    await writeEdit(backend, editedMessageChange, { mentions, text: '@Bo Kim final' }),
    await writeDeletion(backend, deletedMessageChange),
    await writeCreation(backend, direct, { authorId, text: 'Hello' }),
  ];
  for (const index of order) await processChange(changes[index]);
  expect(await listNotifications(general, bo)).toEqual(['mention: @Bo Kim final']);
  expect((await device.drainBodies()).sort()).toEqual(['@Bo Kim final', 'Hello']);
});

test('a reply notifies each follower once, also from concurrent triggers', async () => {
  const { ana, bo, cy, general } = await createTeam(backend);
  const device = await registerTestDevice(backend, ana);
  const parentId = (await postMessage(general, ana, 'Plan')).after.id;
  const first = await writeCreation(backend, general, { authorId: bo.userId, text: 'First', parentId });
  await Promise.all([processChange(first), processChange(first)]);
  await postMessage(general, cy, '@Bo Kim second', { parentId, mentions: [bo.userId] });
  await processChange(writeEdit(backend, first, { text: 'Edited' }));
  expect(await listNotifications(general, ana)).toEqual(['reply: @Bo Kim second', 'reply: Edited']);
  expect(await listNotifications(general, bo)).toEqual(['mention: @Bo Kim second']);
  await processChange(first);
  expect(await listNotifications(general, cy)).toEqual([]);
  expect(await device.drainBodies()).toEqual(['First', '@Bo Kim second']);
});

test('replies under the author’s own DM message notify the other member, until they unfollow', async () => {
  const { ana, bo, workspaceId } = await createTeam(backend);
  const direct = await backend.callFunction(ana, 'openDirectConversation', { workspaceId, userIds: [bo.userId] });
  const parentId = (await postMessage(direct, ana, 'Plan')).after.id;
  const first = await writeCreation(backend, direct, { authorId: ana.userId, text: 'First', parentId });
  await postMessage(direct, ana, 'Second', { parentId });
  await processChange(first);
  await backend.callFunction(bo, 'setThreadFollowed', { ...direct, parentId, isFollowed: false });
  await postMessage(direct, ana, 'Third', { parentId });
  expect(await listNotifications(direct, bo)).toEqual(['reply: First', 'reply: Second']);
});

test('among 1,000 members an ordinary message writes only for those it pushes to, and @channel reaches all', async () => {
  const { ana, bo, cy, workspaceId, general } = await createTeam(backend);
  const userIds = range(996).map((index) => `member-${index}`);
  const batch = firestore.batch();
  for (const userId of userIds)
    batch.set(firestore.doc(`${getMembersPath(workspaceId)}/${userId}`), { userId, role: 'member', status: 'active' });
  await batch
    .update(getConversationReference(firestore, general), { memberIds: FieldValue.arrayUnion(...userIds) })
    .commit();
  const device = await registerTestDevice(backend, bo);
  const countWrites = async (text, mentions = []) => {
    const change = await writeCreation(backend, general, { authorId: ana.userId, text, mentions });
    const spies = ['create', 'set', 'update', 'delete'].map((method) =>
      jest.spyOn(WriteBatch.prototype, method).mockClear(),
    );
    await processChange(change);
    return spies.flatMap(({ mock }) => mock.calls).length;
  };

  expect(await countWrites('Unheard')).toBe(0);
  for (const user of [bo, cy]) await setPreferences(general, user, { conversationLevels: { general: 'all' } });
  // The delivery record, the queued push and its removal, and the badge of the one person with a device.
  expect(await countWrites('Heard')).toBe(3 + 1);
  // Also an entry and a queued email for each member, in three batches.
  expect(await countWrites('@channel hello', [CHANNEL_MENTION_ID])).toBe(999 * 2 + 3 * 3 + 1);
  expect(await listNotifications(general, { userId: userIds.at(-1) })).toEqual(['mention: @channel hello']);
  expect(await device.drainBodies()).toEqual(['Heard', '@channel hello']);
});
