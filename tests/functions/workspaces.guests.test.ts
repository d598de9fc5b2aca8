import { randomUUID } from 'node:crypto';
import { USERS_PATH } from '@domain/auth/user';
import { DAY_MS } from '@domain/common/durations';
import { getConversationMembershipsPath, getSummariesPath } from '@domain/conversations/conversation';
import { getNotificationsPath } from '@domain/notifications/notification';
import { getPresencePath } from '@domain/people/presence';
import { getThreadsPath } from '@domain/threads/thread';
import { getMembersPath } from '@domain/workspaces/workspace';
import { createTeam } from '@dev/seed/team';
import { handleMessageWrite } from '@functions/derivedData/messageTrigger';
import { getSearchEntriesPath } from '@functions/search/searchEntry';
import { removeAllLostPreviews } from '@functions/workspaces/lostAccess';
import { removeExpiredGuests } from '@functions/workspaces/memberAdministration';
import {
  advanceClock,
  backend,
  clock,
  fetchPasswordToken,
  getOutcome,
  listDocuments,
  readDocument,
} from '../support/functions';
import { runDueJobs } from '../support/jobs';

const { dependencies } = backend;
let ana, bo, cy, dee, guest, workspaceId, general, design;

beforeEach(async () => {
  [{ ana, bo, cy, dee, workspaceId, general }, guest] = await Promise.all([
    createTeam(backend),
    backend.createAccount('Gus'),
  ]);
  design = await backend.createChannel(workspaceId, 'design', ana, [bo]);
  await backend.addGuest(ana, guest, design, clock.getTime() + DAY_MS);
});

const callAs = (caller, name, input) => backend.callFunction(caller, name, { workspaceId, ...input });
const getCallOutcome = (caller, name, input) => getOutcome(callAs(caller, name, input));

async function postMessage(key, author, text, fields = {}) {
  const message = await backend.insertMessage(key, { authorId: author.userId, text, ...fields });
  await handleMessageWrite(dependencies, { ...key, messageId: message.id }, null, message);
  return message;
}

async function searchTexts(caller, query) {
  const filters = {
    conversationId: null,
    authorId: null,
    hasFile: false,
    startTime: null,
    endTime: null,
    cursor: null,
  };
  return (await callAs(caller, 'searchMessages', { query, ...filters })).results.map(({ text }) => text);
}

async function listJoinedIds({ userId }) {
  return (await listDocuments(getConversationMembershipsPath(workspaceId, userId))).map(({ id }) => id).sort();
}

/** Gives `account` a notification and a followed thread in `key`, which they have not joined. */
async function createPreviews(key, account) {
  const parent = await postMessage(key, ana, `<@${account.userId}> budget`, { mentions: [account.userId] });
  await callAs(account, 'setThreadFollowed', { ...key, parentId: parent.id, isFollowed: true });
}

async function countPreviews({ userId }) {
  const threads = await listDocuments(getThreadsPath(workspaceId));
  return [
    (await listDocuments(getNotificationsPath(workspaceId, userId))).length,
    threads.filter(({ followerIds }) => followerIds.includes(userId)).length,
  ];
}

describe('a guest', () => {
  test('reads the people of their channels, and only the name of someone whom a message there mentions', async () => {
    await postMessage(design, ana, `Ask <@${cy.userId}>`, { mentions: [cy.userId] });
    for (const { userId } of [bo, dee])
      await dependencies.firestore.collection(getPresencePath(workspaceId)).doc(userId).set({ isActive: true });
    const searchNames = async (nameKey, afterId = null) =>
      (await callAs(guest, 'searchVisibleMembers', { nameKey, pageSize: 2, afterId })).map(
        ({ displayName }) => displayName,
      );
    expect([await searchNames(''), await searchNames('', bo.userId), await searchNames('dee')]).toEqual([
      ['Ana Lee', 'Bo Kim'],
      ['Gus'],
      [],
    ]);
    expect(await callAs(guest, 'getVisibleMembers', { userIds: [bo.userId, cy.userId, dee.userId] })).toMatchObject([
      { id: bo.userId, email: bo.email, status: 'active' },
      { displayName: 'Cy Okafor', email: '', status: 'restricted' },
    ]);
    expect(await callAs(guest, 'listVisiblePresence')).toMatchObject([{ id: bo.userId }]);
  });

  test('reaches nobody outside their channels', async () => {
    const listOutcomes = async ({ userId }) => {
      await dependencies.firestore.collection(getMembersPath(workspaceId)).doc(userId).update({ avatarUrl: 'photo' });
      const fields = { title: 'Review', ownerId: userId, dueAt: null, status: 'open' };
      const report = { requestId: randomUUID(), target: { userId }, reason: 'spam', details: '' };
      return [
        await getCallOutcome(guest, 'openDirectConversation', { userIds: [userId] }),
        await getCallOutcome(guest, 'createTask', { taskId: randomUUID(), fields, source: null }),
        await getCallOutcome(guest, 'createReport', report),
        (await callAs(guest, 'signMediaUrls', { references: [{ variant: 'avatar', id: userId }] })).urls[0],
      ];
    };
    expect(await listOutcomes(bo)).toEqual(['ok', 'ok', 'ok', expect.any(String)]);
    expect(await listOutcomes(dee)).toEqual(['member-not-found', 'member-not-found', 'member-not-found', null]);
  });

  test('finds and hears of messages only in their channels', async () => {
    await postMessage(general, ana, `Budget for <@${guest.userId}> @channel`, { mentions: [guest.userId, '@channel'] });
    await postMessage(design, ana, 'Budget of the logo');
    expect(await searchTexts(guest, 'budget')).toEqual(['Budget of the logo']);
    await postMessage(design, guest, `Hello <@${dee.userId}>`, { mentions: [dee.userId] });
    expect(await countPreviews(guest)).toEqual([0, 0]);
    expect(await listDocuments(getNotificationsPath(workspaceId, dee.userId))).toMatchObject([
      { conversationId: 'general' },
    ]);
  });

  test('is added only by a channel’s manager, and never to #general', async () => {
    const other = await backend.createChannel(workspaceId, 'other', ana, [bo]);
    const addGuest = (caller, key) => getCallOutcome(caller, 'addChannelMembers', { ...key, userIds: [guest.userId] });
    expect([await addGuest(ana, general), await addGuest(bo, other), await addGuest(ana, other)]).toEqual([
      'guest-general-channel',
      'guest-manager-required',
      'ok',
    ]);
  });

  test('is removed at their end date', async () => {
    await removeExpiredGuests(dependencies);
    expect(await getCallOutcome(guest, 'listVisiblePresence')).toBe('ok');
    advanceClock(DAY_MS);
    await removeExpiredGuests(dependencies);
    expect(await getCallOutcome(guest, 'listVisiblePresence')).toBe('access-denied');
    expect(await readDocument(USERS_PATH, guest.userId)).toMatchObject({ workspaceIds: [] });
  });

  test('keeps their channels when only the end date is set, and the end date when only the channels are', async () => {
    const finance = await backend.createChannel(workspaceId, 'finance', ana);
    const accessEndsAt = clock.getTime() + 2 * DAY_MS;
    await callAs(ana, 'setMemberRole', { userId: guest.userId, role: 'guest', accessEndsAt });
    expect(await listJoinedIds(guest)).toEqual([design.conversationId]);
    await callAs(ana, 'setMemberRole', { userId: guest.userId, role: 'guest', channelIds: [finance.conversationId] });
    expect(await listJoinedIds(guest)).toEqual([finance.conversationId]);
    expect(await readDocument(getMembersPath(workspaceId), guest.userId)).toMatchObject({ accessEndsAt });
  });

  test('joins #general and loses their end date on becoming a member', async () => {
    await callAs(ana, 'setMemberRole', { userId: guest.userId, role: 'member' });
    expect(await listJoinedIds(guest)).toEqual([design.conversationId, 'general'].sort());
    expect(await readDocument(getMembersPath(workspaceId), guest.userId)).not.toHaveProperty('accessEndsAt');
  });

  test('loses the workspace when it is deleted', async () => {
    const passwordToken = await fetchPasswordToken(ana.email);
    await callAs(ana, 'deleteWorkspace', {
      reauthentication: { proof: { kind: 'password', passwordToken }, secondStepCode: null },
    });
    expect(await readDocument(USERS_PATH, guest.userId)).toMatchObject({ workspaceIds: [] });
  });
});

test('a member who becomes a guest keeps the chosen channels, and no preview of the others', async () => {
  const finance = await backend.createChannel(workspaceId, 'finance', ana);
  await createPreviews(finance, bo);
  expect(await countPreviews(bo)).toEqual([1, 1]);
  await callAs(ana, 'setMemberRole', { userId: bo.userId, role: 'guest', channelIds: [design.conversationId] });
  await removeAllLostPreviews(dependencies, { workspaceId, userId: bo.userId });
  expect(await listJoinedIds(bo)).toEqual([design.conversationId]);
  expect(await countPreviews(bo)).toEqual([0, 0]);
});

test('in an announcement channel the others react and reply, but start nothing', async () => {
  const setPolicy = (caller) => getCallOutcome(caller, 'setChannelPolicy', { ...design, posterIds: [ana.userId] });
  expect([await setPolicy(bo), await setPolicy(ana)]).toEqual(['channel-manager-required', 'ok']);
  const key = { ...design, messageId: (await postMessage(design, ana, 'We ship on Friday')).id };
  const listOutcomes = async (caller) => [
    await getCallOutcome(caller, 'setReaction', { ...key, emoji: '👍', isActive: true }),
    await getCallOutcome(caller, 'createForwardedMessage', {
      ...key,
      targetConversationId: design.conversationId,
      targetMessageId: randomUUID(),
    }),
    await getCallOutcome(caller, 'setMessagePinned', { ...key, isPinned: true }),
    await getCallOutcome(caller, 'updateChannel', { ...design, topic: 'News' }),
  ];
  expect(await listOutcomes(bo)).toEqual(['ok', 'poster-required', 'poster-required', 'poster-required']);
  expect(await listOutcomes(ana)).toEqual(['ok', 'ok', 'ok', 'ok']);
});

test('@channel notifies nobody when a guest uses it, or a member in a channel that restricts it', async () => {
  const mention = { mentions: ['@channel'] };
  await postMessage(design, guest, '@channel one', mention);
  await callAs(ana, 'setChannelPolicy', { ...design, isMentionRestricted: true });
  await postMessage(design, bo, '@channel two', mention);
  await postMessage(design, ana, '@channel three', mention);
  expect(await Promise.all([ana, bo, guest].map(async (account) => (await countPreviews(account))[0]))).toEqual([
    0, 1, 1,
  ]);
});

test('a channel that becomes private leaves the search, notifications and threads of non-members', async () => {
  await callAs(ana, 'setDefaultChannels', { channelIds: [design.conversationId] });
  await createPreviews(design, cy);
  expect([await searchTexts(bo, 'budget'), await searchTexts(cy, 'budget')].flat()).toHaveLength(2);
  expect(await getCallOutcome(ana, 'makeChannelPrivate', general)).toBe('general-channel-protected');
  await callAs(ana, 'makeChannelPrivate', design);
  expect(await searchTexts(cy, 'budget')).toEqual([]);
  expect(await getCallOutcome(cy, 'joinChannel', design)).toBe('not-found');

  await runDueJobs(dependencies);
  expect(await countPreviews(cy)).toEqual([0, 0]);
  expect((await listDocuments(getSearchEntriesPath(workspaceId))).filter((entry) => entry['audience:*'])).toEqual([]);
  expect(await searchTexts(bo, 'budget')).toHaveLength(1);
  expect((await readDocument(getSummariesPath(workspaceId), design.conversationId)).memberIds).toHaveLength(3);
});
