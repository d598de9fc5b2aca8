import { getThreadId, getThreadsPath, hasUnreadReplies } from '@domain/threads/thread';
import { createTeam } from '@dev/seed/team';
import { listThreadFollowerIds } from '@functions/threads/threadFollowers';
import { updateThread } from '@functions/threads/updateThread';
import { backend, getOutcome, readDocument } from '../support/functions';
import { writeCreation, writeDeletion, writeEdit } from '../support/messageChanges';

let team;
beforeAll(async () => {
  team = await createTeam(backend);
});

const listSortedIds = (...accounts) => accounts.map(({ userId }) => userId).sort();
const runTrigger = (change) => updateThread(backend.dependencies, change);

async function createThread(conversationKey) {
  const parent = await writeCreation(backend, conversationKey, { authorId: team.ana.userId, text: 'Question' });
  const key = { ...conversationKey, parentId: parent.after.id };
  return {
    key,
    parent,
    writeReply: (author, text) =>
      writeCreation(backend, conversationKey, { authorId: author.userId, text, parentId: key.parentId }),
    readThread: () => readDocument(getThreadsPath(key.workspaceId), getThreadId(key)),
    listFollowerIds: () => listThreadFollowerIds(backend.dependencies, conversationKey, key.parentId),
  };
}

test.each([
  ['in order', [0, 1, 2, 3, 4]],
  ['in reverse', [4, 3, 2, 1, 0]],
  ['repeatedly', [2, 4, 0, 3, 1, 2, 2]],
])('a thread has the same state when its triggers run %s', async (_description, order) => {
  const { ana, bo, cy, dee, general } = team;
  const { parent, writeReply, readThread } = await createThread(general);
  const changes = [await writeReply(bo, 'First'), await writeReply(cy, 'Draft'), await writeReply(dee, 'Confidential')];
  changes.push(await writeEdit(backend, changes[1], { text: 'Final' }), await writeDeletion(backend, changes[2]));
  for (const index of order) await runTrigger(changes[index]);

  const thread = await readThread();
  expect(thread).toMatchObject({
    replyCount: 2,
    parentPreview: { text: 'Question' },
    lastReply: { authorId: cy.userId, text: 'Final' },
    followerIds: listSortedIds(ana, bo, cy, dee),
  });
  expect([0, changes[0].after.createdAt].map((position) => hasUnreadReplies(thread, [cy.userId], position))).toEqual([
    true,
    false,
  ]);
  expect(hasUnreadReplies(thread, [cy.userId, changes[0].after.authorId], 0)).toBe(false);
  const storedParent = await backend.readMessage(general, parent.after.id);
  expect(storedParent.replyCount).toBe(2);
  expect(storedParent.replySummary).toEqual({
    lastReplyAt: thread.lastReplyAt,
    authorIds: [cy.userId, changes[0].after.authorId],
  });
  await runTrigger(changes[0]);
  expect(await backend.readMessage(general, parent.after.id)).toEqual(storedParent);
});

test('a deleted parent keeps its thread, which loses its text', async () => {
  const { parent, writeReply, readThread } = await createThread(team.general);
  const reply = await writeReply(team.bo, 'Answer');
  await runTrigger(reply);
  for (const change of [await writeDeletion(backend, parent), parent]) await runTrigger(change);
  expect(await readThread()).toMatchObject({ replyCount: 1, parentPreview: null });
});

test('followers are the participants and volunteers who have not unfollowed or lost access', async () => {
  const { ana, bo, cy, dee, workspaceId } = team;
  const channel = await backend.createChannel(workspaceId, 'hiring', ana, [bo, cy], { isPublic: false });
  const { key, writeReply, listFollowerIds } = await createThread(channel);
  const setFollowed = (account, isFollowed, overrides = {}) =>
    getOutcome(backend.callFunction(account, 'setThreadFollowed', { ...key, isFollowed, ...overrides }));
  const reply = await writeReply(bo, 'Before any trigger');
  expect(await listFollowerIds()).toEqual(listSortedIds(ana, bo));

  await setFollowed(bo, false);
  await setFollowed(cy, true);
  await runTrigger(reply);
  expect(await listFollowerIds()).toEqual(listSortedIds(ana, cy));
  await backend.callFunction(cy, 'leaveChannel', channel);
  expect(await listFollowerIds()).toEqual([ana.userId]);
  expect(await setFollowed(dee, true)).toBe('not-found');
  expect(await setFollowed(ana, true, { parentId: reply.after.id })).toBe('not-found');
});
