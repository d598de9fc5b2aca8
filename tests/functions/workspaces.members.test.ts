import { SESSION_GRANTS_PATH } from '@domain/auth/sessionGrants';
import { getConversationMembershipsPath, getConversationsPath } from '@domain/conversations/conversation';
import { getTasksPath } from '@domain/tasks/task';
import { getMembersPath } from '@domain/workspaces/workspace';
import { createTeam } from '@dev/seed/team';
import { listPushDevices } from '@functions/notifications/pushTokens';
import { handleMemberStatusChange } from '@functions/workspaces/memberStatusTrigger';
import { backend, getOutcome, listDocuments, readDocument } from '../support/functions';
import { registerTestDevice } from '../support/push';

function setRole(caller, workspaceId, { userId }, role) {
  return getOutcome(backend.callFunction(caller, 'setMemberRole', { workspaceId, userId, role }));
}

function removeMember(caller, workspaceId, { userId }) {
  return getOutcome(backend.callFunction(caller, 'removeWorkspaceMember', { workspaceId, userId }));
}

function leaveWorkspace(caller, workspaceId) {
  return getOutcome(backend.callFunction(caller, 'leaveWorkspace', { workspaceId }));
}

function createInvite(admin, workspaceId) {
  return backend.callFunction(admin, 'createInvite', { workspaceId, lifetimeDays: 1 });
}

async function countAdmins(workspaceId) {
  const members = await listDocuments(getMembersPath(workspaceId));
  return members.filter(({ role, status }) => role === 'admin' && status === 'active').length;
}

async function listMembershipIds(workspaceId, { userId }) {
  return (await listDocuments(getConversationMembershipsPath(workspaceId, userId))).map(({ id }) => id);
}

test('only an admin changes roles and removes members, and the last admin stays', async () => {
  const { ana, bo, cy, workspaceId } = await createTeam(backend);
  expect(await setRole(bo, workspaceId, bo, 'admin')).toBe('admin-required');
  expect(await removeMember(bo, workspaceId, cy)).toBe('admin-required');
  expect(await setRole(ana, workspaceId, ana, 'member')).toBe('last-admin');
  expect(await removeMember(ana, workspaceId, ana)).toBe('last-admin');
  expect(await leaveWorkspace(ana, workspaceId)).toBe('last-admin');
  expect(await removeMember(ana, workspaceId, { userId: 'unknown' })).toBe('member-not-found');

  expect(await setRole(ana, workspaceId, bo, 'admin')).toBe('ok');
  expect(await leaveWorkspace(ana, workspaceId)).toBe('ok');
  expect(await setRole(bo, workspaceId, ana, 'admin')).toBe('member-not-found');
  expect(await leaveWorkspace(bo, workspaceId)).toBe('last-admin');
});

test.each([
  [
    'demote each other',
    (caller, workspaceId, other) => setRole(caller, workspaceId, other, 'member'),
    'admin-required',
  ],
  ['leave', leaveWorkspace, 'last-admin'],
])('one admin remains when two admins %s at once', async (_name, runAction, expectedError) => {
  const { ana, bo, workspaceId } = await createTeam(backend);
  await setRole(ana, workspaceId, bo, 'admin');
  const outcomes = await Promise.all([runAction(ana, workspaceId, bo), runAction(bo, workspaceId, ana)]);
  expect(outcomes.sort()).toEqual([expectedError, 'ok']);
  expect(await countAdmins(workspaceId)).toBe(1);
});

test('removal ends access and pushes at once, and returns open tasks to their creator', async () => {
  const { ana, bo, cy, workspaceId, general } = await createTeam(backend);
  const otherWorkspaceId = await backend.createWorkspace('Other', bo);
  await registerTestDevice(backend, bo);
  const fields = { title: 'Book the venue', ownerId: bo.userId, dueAt: null, status: 'open' } as const;
  await backend.callFunction(cy, 'createTask', { workspaceId, taskId: 't1', fields, source: null });

  expect(await removeMember(ana, workspaceId, bo)).toBe('ok');
  const { sessions } = await readDocument(SESSION_GRANTS_PATH, bo.userId);
  expect(sessions[bo.sessionId].workspaceIds).toEqual([otherWorkspaceId]);
  expect(await getOutcome(backend.callFunction(bo, 'joinChannel', general))).toBe('access-denied');
  expect(await listPushDevices(backend.dependencies, workspaceId, [bo.userId])).toEqual([]);
  expect(await listPushDevices(backend.dependencies, otherWorkspaceId, [bo.userId])).toHaveLength(1);
  expect(await removeMember(ana, workspaceId, bo)).toBe('ok');

  await handleMemberStatusChange(backend.dependencies, { workspaceId, userId: bo.userId });
  expect(await readDocument(getTasksPath(workspaceId), 't1')).toMatchObject({ ownerId: cy.userId });
});

test.each([true, false])(
  'a member who rejoins regains DMs but no private channel (isRemovalHandled: %s)',
  async (isRemovalHandled) => {
    const { ana, bo, workspaceId } = await createTeam(backend);
    const key = { workspaceId, userId: bo.userId };
    const channel = await backend.createChannel(workspaceId, 'hiring', ana, [bo], { isPublic: false });
    const direct = await backend.callFunction(ana, 'openDirectConversation', { workspaceId, userIds: [bo.userId] });
    await setRole(ana, workspaceId, bo, 'admin');
    await removeMember(ana, workspaceId, bo);
    if (isRemovalHandled) await handleMemberStatusChange(backend.dependencies, key);
    expect(await listMembershipIds(workspaceId, bo)).toHaveLength(isRemovalHandled ? 0 : 2);
    expect(await listMembershipIds(workspaceId, ana)).toContain(direct.conversationId);

    await backend.callFunction(bo, 'joinWorkspace', await createInvite(ana, workspaceId));
    await handleMemberStatusChange(backend.dependencies, key);
    expect(await listMembershipIds(workspaceId, bo)).toEqual([direct.conversationId, 'general']);
    const { memberIds } = await readDocument(getConversationsPath(workspaceId), channel.conversationId);
    expect(memberIds).toEqual([ana.userId]);
    expect(await readDocument(getMembersPath(workspaceId), bo.userId)).toMatchObject({ role: 'member' });

    await backend.callFunction(ana, 'addChannelMembers', { ...channel, userIds: [bo.userId] });
    await handleMemberStatusChange(backend.dependencies, key);
    expect(await listMembershipIds(workspaceId, bo)).toContain(channel.conversationId);
  },
);

test('an invite from before the removal does not readmit the member, but still admits others', async () => {
  const { ana, bo, workspaceId } = await createTeam(backend);
  const invite = await createInvite(ana, workspaceId);
  await removeMember(ana, workspaceId, bo);
  expect(await getOutcome(backend.callFunction(bo, 'joinWorkspace', invite))).toBe('invite-revoked');
  expect(await getOutcome(backend.callFunction(await backend.createAccount('Eve'), 'joinWorkspace', invite))).toBe(
    'ok',
  );
});
