import { HOUR_MS } from '@domain/common/durations';
import { getEmojiImagesPath } from '@domain/emoji/customEmoji';
import { getPresencePath } from '@domain/people/presence';
import { getSavedMessagesPath } from '@domain/saved/savedMessage';
import { getUserGroupsPath } from '@domain/userGroups/userGroup';
import { createEmojiImage } from '@dev/seed/seedComposer';
import { createTeam } from '@dev/seed/team';
import { updateBroadcastCopy } from '@functions/threads/broadcastCopies';
import { handleMemberStatusChange } from '@functions/workspaces/memberStatusTrigger';
import { backend, getOutcome, listDocuments } from '../support/functions';
import { writeCreation, writeDeletion, writeEdit } from '../support/messageChanges';
import { listNotifications, postMessage } from '../support/notifications';

let team;
beforeEach(async () => {
  team = await createTeam(backend);
});

const countNotifications = (people) =>
  Promise.all(people.map(async (person) => (await listNotifications(team, person)).length));

test('@here notifies only the members who are online', async () => {
  const { workspaceId, general, ana, bo, cy, dee } = team;
  const presences = backend.dependencies.firestore.collection(getPresencePath(workspaceId));
  await presences.doc(bo.userId).set({ isActive: true, updatedAt: new Date() });
  await presences.doc(cy.userId).set({ isActive: true, updatedAt: new Date(Date.now() - HOUR_MS) });
  await postMessage(general, ana, '@here lunch', { mentions: ['@here'] });
  await postMessage(general, ana, 'Type `@here`', { mentions: ['@here'] });
  expect(await countNotifications([bo, cy, dee])).toEqual([1, 0, 0]);
});

test('a group notifies its current members who can read the conversation, and loses one who leaves', async () => {
  const { workspaceId, ana, bo, cy, dee } = team;
  const request = { workspaceId, handle: '@On Call', description: '', memberIds: [bo.userId, dee.userId] };
  const { groupId } = await backend.callFunction(ana, 'createUserGroup', request);
  for (const handle of ['on-call', 'here'])
    expect(await getOutcome(backend.callFunction(ana, 'createUserGroup', { ...request, handle }))).toBe(
      'group-handle-taken',
    );
  await backend.callFunction(ana, 'updateUserGroup', {
    workspaceId,
    groupId,
    handle: 'oncall',
    addedIds: [cy.userId],
    removedIds: [dee.userId],
  });

  const hiring = await backend.createChannel(workspaceId, 'hiring', ana, [bo, dee], { isPublic: false });
  await postMessage(hiring, ana, `<@${groupId}|on-call> help`, { mentions: [groupId] });
  await postMessage(hiring, ana, 'Names no group', { mentions: [groupId] });
  expect(await countNotifications([bo, cy, dee])).toEqual([1, 0, 0]);

  await backend.callFunction(ana, 'removeWorkspaceMember', { workspaceId, userId: cy.userId });
  await handleMemberStatusChange(backend.dependencies, { workspaceId, userId: cy.userId });
  expect(await listDocuments(getUserGroupsPath(workspaceId))).toMatchObject([
    { handle: 'oncall', memberIds: [bo.userId] },
  ]);
});

test('a reply that is also sent to the channel has one copy, which follows its edits and its deletion', async () => {
  const { general, bo } = team;
  const { id: parentId } = await backend.insertMessage(general, { authorId: bo.userId, text: 'Parent' });
  const listCopies = async () => (await backend.listMessages(general)).filter(({ id }) => id.startsWith('broadcast-'));
  const creationChange = await writeCreation(backend, general, {
    authorId: bo.userId,
    text: 'Done',
    parentId,
    isBroadcast: true,
  });
  const edit = await writeEdit(backend, creationChange, { text: 'Done and live' });
  for (const change of [creationChange, edit, creationChange]) await updateBroadcastCopy(backend.dependencies, change);
  await updateBroadcastCopy(backend.dependencies, await writeEdit(backend, edit, { text: 'Live' }));
  expect(await listCopies()).toMatchObject([
    { kind: 'broadcast', parentId: null, text: 'Live', broadcastSource: { parentId } },
  ]);

  await updateBroadcastCopy(backend.dependencies, await writeDeletion(backend, edit));
  await updateBroadcastCopy(backend.dependencies, creationChange);
  expect(await listCopies()).toMatchObject([{ kind: 'deleted', text: '' }]);
});

test('deleting the copy deletes its reply', async () => {
  const { general, bo } = team;
  const { id: parentId } = await backend.insertMessage(general, { authorId: bo.userId, text: 'Parent' });
  const seed = { authorId: bo.userId, text: 'Secret', parentId, isBroadcast: true };
  await updateBroadcastCopy(backend.dependencies, await writeCreation(backend, general, seed));
  const copy = (await backend.listMessages(general)).at(-1);
  await updateBroadcastCopy(backend.dependencies, await writeDeletion(backend, { ...general, after: copy }));
  expect((await backend.listMessages(general)).map(({ kind }) => kind)).toEqual(['text', 'deleted', 'deleted']);
});

test('a custom emoji needs a free name and an image, and is a reaction while the workspace has it', async () => {
  const { workspaceId, general, ana, bo } = team;
  const imageBase64 = (await createEmojiImage()).toString('base64');
  const addEmoji = (changes) =>
    getOutcome(
      backend.callFunction(ana, 'addCustomEmoji', { workspaceId, name: ':Ship It:', imageBase64, ...changes }),
    );
  expect([await addEmoji(), await addEmoji()]).toEqual(['ok', 'ok']);
  expect(await addEmoji({ name: 'tada' })).toBe('emoji-name-taken');
  expect(await addEmoji({ name: 'x1', imageBase64: btoa('<svg/>') })).toBe('emoji-image-invalid');
  expect(await addEmoji({ name: 'x2', imageBase64: imageBase64.slice(0, 40) })).toBe('emoji-image-invalid');

  const { id: messageId } = await backend.insertMessage(general, { authorId: ana.userId, text: 'Shipped' });
  const setReaction = (emoji, isActive) =>
    getOutcome(backend.callFunction(bo, 'setReaction', { ...general, messageId, emoji, isActive }));
  expect([await setReaction(':ship_it:', true), await setReaction(':other:', true)]).toEqual(['ok', 'emoji-unknown']);
  await backend.callFunction(ana, 'removeCustomEmoji', { workspaceId, name: 'ship_it' });
  expect([await setReaction(':ship_it:', false), await setReaction(':ship_it:', true)]).toEqual([
    'ok',
    'emoji-unknown',
  ]);
  expect(await listDocuments(getEmojiImagesPath(workspaceId))).toEqual([]);
});

test('a reminder with its own text is a saved message in the DM with oneself', async () => {
  const { workspaceId, bo } = team;
  const remindAt = Date.now() + HOUR_MS;
  await backend.callFunction(bo, 'createReminder', { workspaceId, text: 'Call Cy', remindAt });
  const direct = await backend.callFunction(bo, 'openDirectConversation', { workspaceId, userIds: [] });
  const [{ id: messageId, text }] = await backend.listMessages(direct);
  expect(text).toBe('Call Cy');
  expect(await listDocuments(getSavedMessagesPath(workspaceId, bo.userId))).toMatchObject([
    { ...direct, messageId, remindAt },
  ]);
});
