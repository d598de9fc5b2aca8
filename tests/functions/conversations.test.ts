import { getConversationMembershipsPath, getSummariesPath } from '@domain/conversations/conversation';
import { createTeam } from '@dev/seed/team';
import { handleMemberStatusChange } from '@functions/workspaces/memberStatusTrigger';
import { backend, getOutcome, readDocument } from '../support/functions';

let ana, bo, cy, workspaceId, general;

beforeAll(async () => {
  ({ ana, bo, cy, workspaceId, general } = await createTeam(backend));
});

const getCallOutcome = (...args) => getOutcome(backend.callFunction(...args));
const readSummary = ({ conversationId }) => readDocument(getSummariesPath(workspaceId), conversationId);

test('members create channels only while the workspace allows it', async () => {
  expect(await getOutcome(backend.createChannel(workspaceId, 'ideas', bo))).toBe('channel-creation-restricted');
  expect(await getCallOutcome(bo, 'updateWorkspace', { workspaceId, membersCanCreateChannels: true })).toBe(
    'admin-required',
  );
  await backend.callFunction(ana, 'updateWorkspace', { workspaceId, membersCanCreateChannels: true });
  expect(await getOutcome(backend.createChannel(workspaceId, 'ideas', bo))).toBe('ok');
});

test('a channel name is unique however it is typed, also in a race and in a rename', async () => {
  const outcomes = await Promise.all(
    ['# Launch Plan', 'launch-plan'].map((name) => getOutcome(backend.createChannel(workspaceId, name, ana))),
  );
  expect(outcomes.sort()).toEqual(['channel-name-taken', 'ok']);
  const key = await backend.createChannel(workspaceId, 'other', ana);
  expect(await getCallOutcome(ana, 'updateChannel', { ...key, name: 'General' })).toBe('channel-name-taken');
});

test('joining and leaving a public channel update its count and the member’s list', async () => {
  const key = await backend.createChannel(workspaceId, 'public', ana);
  const readMembership = () => readDocument(getConversationMembershipsPath(workspaceId, bo.userId), key.conversationId);
  await backend.callFunction(bo, 'joinChannel', key);
  expect(await readSummary(key)).toMatchObject({ memberCount: 2, memberIds: [] });
  expect(await readMembership()).toBeDefined();
  await backend.callFunction(bo, 'leaveChannel', key);
  expect(await readSummary(key)).toMatchObject({ memberCount: 1 });
  expect(await readMembership()).toBeUndefined();
});

test('a private channel admits only workspace members whom a member adds', async () => {
  const key = await backend.createChannel(workspaceId, 'private', ana, [], { isPublic: false });
  const nonMember = await backend.createAccount('Eli');
  expect(await getCallOutcome(bo, 'joinChannel', key)).toBe('not-found');
  expect(await getCallOutcome(bo, 'addChannelMembers', { ...key, userIds: [bo.userId] })).toBe('not-found');
  expect(await getCallOutcome(ana, 'addChannelMembers', { ...key, userIds: [nonMember.userId] })).toBe(
    'member-not-found',
  );
  await backend.callFunction(ana, 'addChannelMembers', { ...key, userIds: [bo.userId] });
  expect((await readSummary(key)).memberIds).toEqual([ana.userId, bo.userId]);
});

test('any member sets the topic, but renaming and archiving need an admin or the creator', async () => {
  const key = await backend.createChannel(workspaceId, 'managed', ana, [bo]);
  await backend.callFunction(bo, 'updateChannel', { ...key, topic: 'Roadmap' });
  expect(await getCallOutcome(bo, 'updateChannel', { ...key, name: 'renamed' })).toBe('channel-manager-required');
  expect(await getCallOutcome(bo, 'setChannelArchived', { ...key, isArchived: true })).toBe('channel-manager-required');
  await backend.callFunction(ana, 'setChannelArchived', { ...key, isArchived: true });
  expect(await getCallOutcome(cy, 'joinChannel', key)).toBe('channel-archived');
  expect(await readSummary(key)).toMatchObject({ name: 'managed', topic: 'Roadmap', archivedAt: expect.any(Number) });
});

test.each([
  ['leaveChannel', {}],
  ['updateChannel', { name: 'lobby' }],
  ['setChannelArchived', { isArchived: true }],
])('%s is refused for #general', async (name, changes) => {
  expect(await getCallOutcome(ana, name, { ...general, ...changes })).toBe('general-channel-protected');
});

test('a set of people has one DM, whoever opens it, and it admits nobody else', async () => {
  const openDirect = (caller, otherAccounts) =>
    backend.callFunction(caller, 'openDirectConversation', {
      workspaceId,
      userIds: otherAccounts.map(({ userId }) => userId),
    });
  const pair = await openDirect(ana, [bo]);
  expect(await openDirect(bo, [ana, bo, ana])).toEqual(pair);
  expect(await openDirect(ana, [cy, bo])).toEqual(await openDirect(cy, [ana, bo]));
  expect((await readSummary(await openDirect(ana, [ana]))).memberIds).toEqual([ana.userId]);
  expect(await getCallOutcome(ana, 'addChannelMembers', { ...pair, userIds: [cy.userId] })).toBe('invalid-request');
});

test('a one-to-one DM is read-only while its other person is not a member, and a group DM is not', async () => {
  const [pair, group] = await Promise.all(
    [[cy.userId], [bo.userId, cy.userId]].map((userIds) =>
      backend.callFunction(ana, 'openDirectConversation', { workspaceId, userIds }),
    ),
  );
  const tryReaction = async (key) => {
    await handleMemberStatusChange(backend.dependencies, { workspaceId, userId: cy.userId });
    const { id: messageId } = await backend.insertMessage(key, { authorId: ana.userId, text: 'Hello' });
    return getCallOutcome(ana, 'setReaction', { ...key, messageId, emoji: '🎉', isActive: true });
  };
  await backend.callFunction(ana, 'removeWorkspaceMember', { workspaceId, userId: cy.userId });
  expect([await tryReaction(pair), await tryReaction(group)]).toEqual(['member-not-found', 'ok']);

  const { code } = await backend.callFunction(ana, 'createInvite', { workspaceId, lifetimeDays: 1 });
  await backend.callFunction(cy, 'joinWorkspace', { code });
  expect(await tryReaction(pair)).toBe('ok');
});
