import { countBy, identity, range } from 'es-toolkit';
import { getConversationsPath, getSummariesPath } from '@domain/conversations/conversation';
import { listReactions } from '@domain/reactions/reactions';
import { MAX_WORKSPACE_MEMBER_COUNT } from '@domain/workspaces/workspace';
import { getConversationReference } from '@functions/conversations/conversationStore';
import { backend, getOutcome, readDocument } from '../support/functions';
import { runUnderMessageLoad } from '../support/serverLoad';

const BURST_SIZE = 50;

let admin, accounts;
beforeAll(async () => {
  [admin, ...accounts] = await Promise.all(
    range(BURST_SIZE + 1).map((index) => backend.createAccount(`Person ${index}`)),
  );
});

async function createWorkspace() {
  const workspaceId = await backend.createWorkspace('Northwind', admin);
  const { code } = await backend.callFunction(admin, 'createInvite', { workspaceId, lifetimeDays: 1 });
  return { code, general: { workspaceId, conversationId: 'general' } };
}

/** Counts the outcomes of simultaneous calls by `callers`. */
async function runBurst(key, callers, name, buildRequest) {
  const calls = callers.map((caller, index) => getOutcome(backend.callFunction(caller, name, buildRequest(index))));
  return countBy(await runUnderMessageLoad(key, admin, Promise.all(calls)), identity);
}

async function readMemberCounts({ workspaceId, conversationId }) {
  const { memberIds } = await readDocument(getConversationsPath(workspaceId), conversationId);
  return [memberIds.length, (await readDocument(getSummariesPath(workspaceId), conversationId)).memberCount];
}

test('50 people accept an invite, join a channel and react at once', async () => {
  const { code, general } = await createWorkspace();
  expect(await runBurst(general, accounts, 'joinWorkspace', () => ({ code }))).toEqual({ ok: BURST_SIZE });
  expect(await readMemberCounts(general)).toEqual([BURST_SIZE + 1, BURST_SIZE + 1]);

  const channel = await backend.createChannel(general.workspaceId, 'launch', admin);
  expect(await runBurst(channel, [accounts[0], ...accounts], 'joinChannel', () => channel)).toEqual({
    ok: BURST_SIZE + 1,
  });
  expect(await readMemberCounts(channel)).toEqual([BURST_SIZE + 1, BURST_SIZE + 1]);

  const { id: messageId } = await backend.insertMessage(channel, { authorId: admin.userId, text: 'Shipped' });
  const addReactions = (getEmoji) =>
    runBurst(channel, accounts, 'setReaction', (index) => ({
      ...channel,
      messageId,
      emoji: getEmoji(index),
      isActive: true,
    }));
  const readReactions = async () => listReactions((await backend.readMessage(channel, messageId)).reactions);
  expect(await addReactions((index) => String.fromCodePoint(0x1f600 + index))).toEqual({
    ok: 30,
    'reaction-limit': 20,
  });
  const [{ emoji }] = await readReactions();
  expect(await addReactions(() => emoji)).toEqual({ ok: BURST_SIZE });
  expect((await readReactions()).map(({ userIds }) => userIds.length)).toEqual([BURST_SIZE, ...Array(29).fill(1)]);
});

test.each([
  [50, 50, { ok: 50 }],
  [30, 20, { ok: 20, 'member-limit': 10 }],
  [8, 3, { ok: 3, 'member-limit': 5 }],
])(
  '%i simultaneous acceptances fill a workspace with room for %i',
  async (callerCount, remainingCount, expectedOutcomes) => {
    const { code, general } = await createWorkspace();
    const memberIds = range(MAX_WORKSPACE_MEMBER_COUNT - remainingCount - 1).map((index) => `member${index}`);
    await getConversationReference(backend.dependencies.firestore, general).update({
      memberIds: [admin.userId, ...memberIds],
    });
    expect(await runBurst(general, accounts.slice(0, callerCount), 'joinWorkspace', () => ({ code }))).toEqual(
      expectedOutcomes,
    );
    expect((await readMemberCounts(general))[0]).toBe(MAX_WORKSPACE_MEMBER_COUNT);
  },
);
