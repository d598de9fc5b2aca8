import { range } from 'es-toolkit';
import { CHANNEL_MENTION_ID } from '@domain/messages/mentions';
import { createTeam } from '@dev/seed/team';
import { insertConversation } from '@functions/conversations/conversationStore';
import { handleMessageChange } from '@functions/derivedData/messageTrigger';
import { backend } from '../support/functions';
import { writeCreation } from '../support/messageChanges';
import { listNotifications } from '../support/notifications';
import { countReads } from '../support/serverLoad';

let team;
beforeEach(async () => {
  team = await createTeam(backend);
});

const writeMessage = (key, author, fields = {}) =>
  writeCreation(backend, key, { authorId: author.userId, text: 'Budget', ...fields });
const countTriggerReads = (change) => countReads(() => handleMessageChange(backend.dependencies, change));

// The cost estimate in docs/operating/cost.md is based on these counts.
test('the trigger of a message reads a few documents, and a few more for each notified person', async () => {
  const { workspaceId, general, ana, bo } = team;
  const direct = await backend.callFunction(ana, 'openDirectConversation', { workspaceId, userIds: [bo.userId] });
  const parent = await writeMessage(general, bo);
  const readCounts = {
    channel: await countTriggerReads(parent),
    direct: await countTriggerReads(await writeMessage(direct, ana)),
    reply: await countTriggerReads(await writeMessage(general, ana, { parentId: parent.after.id })),
    channelMention: await countTriggerReads(
      await writeMessage(general, ana, { text: '@channel Budget', mentions: [CHANNEL_MENTION_ID] }),
    ),
  };
  const maxCounts = { channel: 12, direct: 15, reply: 32, channelMention: 22 };
  expect(Object.entries(readCounts).filter(([name, count]) => count === 0 || count > maxCounts[name])).toEqual([]);
});

test.each([2, 30])(
  'a reply after 1,000 others and before %i more reads few of them, and notifies only earlier followers',
  async (laterCount) => {
    const { general, ana, bo, cy, dee } = team;
    const parentId = (await writeMessage(general, ana)).after.id;
    const startTime = Date.now() - 5000;
    await backend.insertMessages(
      general,
      range(1000).map((index) => ({ authorId: bo.userId, text: 'Earlier', parentId, createdAt: startTime + index })),
    );
    await handleMessageChange(backend.dependencies, await writeMessage(general, ana, { parentId, text: 'Indexed' }));
    const reply = await writeMessage(general, cy, { parentId });
    const laterSeeds = range(laterCount).map((index) => ({
      authorId: [bo, dee][index % 2].userId,
      text: 'Later',
      parentId,
      createdAt: reply.after.createdAt + 5 + index,
    }));
    await backend.insertMessages(general, laterSeeds);

    expect(await countTriggerReads(reply)).toBeLessThan(100 + 2 * laterCount);
    expect(await listNotifications(team, bo)).toContain('reply: Budget');
    expect(await listNotifications(team, dee)).toEqual([]);
  },
);

test('a search in 200 private channels reads their ids once, and follows joining and leaving', async () => {
  const { workspaceId, ana, bo } = team;
  await backend.dependencies.firestore.runTransaction(async (transaction) => {
    for (const id of range(200).map((index) => `private${index}`)) {
      const fields = { id, workspaceId, name: id, topic: '', memberIds: [ana.userId], creatorId: ana.userId };
      insertConversation(backend.dependencies, transaction, { ...fields, type: 'channel', isPublic: false });
    }
  });
  for (const index of range(40))
    await handleMessageChange(
      backend.dependencies,
      await writeMessage({ workspaceId, conversationId: `private${5 * index}` }, ana),
    );
  const listResults = async (caller) =>
    (await backend.callFunction(caller, 'searchMessages', { workspaceId, query: 'budget', resultType: 'message' }))
      .results;
  expect(await listResults(ana)).toHaveLength(20);
  expect(await countReads(() => listResults(ana))).toBeLessThanOrEqual(100);

  const key = { workspaceId, conversationId: 'private0' };
  expect(await listResults(bo)).toEqual([]);
  await backend.callFunction(ana, 'addChannelMembers', { ...key, userIds: [bo.userId] });
  expect(await listResults(bo)).toHaveLength(1);
  await backend.callFunction(bo, 'leaveChannel', key);
  expect(await listResults(bo)).toEqual([]);
});
