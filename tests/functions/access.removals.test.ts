import { SESSION_GRANTS_PATH } from '@domain/auth/sessionGrants';
import { getConversationMembershipsPath, getConversationsPath } from '@domain/conversations/conversation';
import { getReportsPath } from '@domain/moderation/report';
import { createTeam } from '@dev/seed/team';
import { FINAL_PASS_DELAY_MS } from '@functions/purge/purgeJob';
import { handleMemberStatusChange } from '@functions/workspaces/memberStatusTrigger';
import { findDocumentPaths } from '../support/databaseScan';
import {
  advanceClock,
  backend,
  fetchPasswordToken,
  getOutcome,
  listDocuments,
  readDocument,
} from '../support/functions';
import { runDueJobs } from '../support/jobs';

let ana, bo, cy, dee, workspaceId, general;
beforeEach(async () => {
  ({ ana, bo, cy, dee, workspaceId, general } = await createTeam(backend));
  await callFunction(ana, 'updateWorkspace', { membersCanCreateChannels: true });
});

const callFunction = (caller, name, input = {}) => backend.callFunction(caller, name, { workspaceId, ...input });
const getCallOutcome = (...parameters) => getOutcome(callFunction(...parameters));
const readChannel = ({ conversationId }) => readDocument(getConversationsPath(workspaceId), conversationId);
const createPrivateChannel = (creator, members = []) =>
  backend.createChannel(workspaceId, 'plans', creator, members, { isPublic: false });

test('a channel’s creator or an admin removes a person from it, except from #general', async () => {
  const channel = await createPrivateChannel(bo, [ana, cy, dee]);
  const removeMember = (caller, { userId }, key = channel) =>
    getCallOutcome(caller, 'removeChannelMember', { ...key, userId });
  expect(await removeMember(cy, dee)).toBe('channel-manager-required');
  expect(await removeMember(ana, dee, general)).toBe('general-channel-protected');
  expect([await removeMember(bo, dee), await removeMember(bo, dee), await removeMember(ana, cy)]).toEqual([
    'ok',
    'ok',
    'ok',
  ]);

  expect((await readChannel(channel)).memberIds).toEqual([bo.userId, ana.userId]);
  expect(
    await readDocument(getConversationMembershipsPath(workspaceId, dee.userId), channel.conversationId),
  ).toBeUndefined();
});

test('the last member’s departure archives a private channel and frees its name, and only they restore it', async () => {
  const channel = await createPrivateChannel(ana, [bo]);
  const { conversationId } = channel;
  await callFunction(ana, 'leaveChannel', channel);
  expect((await readChannel(channel)).archivedAt).toBeNull();
  await callFunction(bo, 'leaveChannel', channel);
  expect((await readChannel(channel)).archivedAt).toEqual(expect.any(Number));
  await createPrivateChannel(cy);

  expect(await callFunction(ana, 'listRestorableChannels')).toEqual([]);
  expect(await getCallOutcome(ana, 'restoreChannel', channel)).toBe('not-found');
  expect(await callFunction(bo, 'listRestorableChannels')).toEqual([{ conversationId, name: 'plans' }]);
  for (let attemptCount = 0; attemptCount < 2; attemptCount++)
    expect(await callFunction(bo, 'restoreChannel', channel)).toEqual({ conversationId, name: 'plans-2' });
  expect(await readChannel(channel)).toMatchObject({ archivedAt: null, memberIds: [bo.userId] });
  expect(await callFunction(bo, 'listRestorableChannels')).toEqual([]);
});

test('a removal from the workspace archives the private channel that it empties, and the member learns the reason', async () => {
  const channel = await createPrivateChannel(bo);
  expect(await callFunction(bo, 'getWorkspaceLoss')).toBeNull();
  await callFunction(ana, 'removeWorkspaceMember', { userId: bo.userId });
  await handleMemberStatusChange(backend.dependencies, { workspaceId, userId: bo.userId });

  expect((await readChannel(channel)).archivedAt).toEqual(expect.any(Number));
  expect(await getOutcome(createPrivateChannel(ana))).toBe('ok');
  expect(await callFunction(bo, 'getWorkspaceLoss')).toEqual({ reason: 'removed', workspaceName: 'Northwind' });
});

test('a reported admin cannot close the report, and another admin can', async () => {
  await callFunction(ana, 'setMemberRole', { userId: cy.userId, role: 'admin' });
  await callFunction(bo, 'createReport', {
    requestId: 'r1',
    reason: 'spam',
    details: '',
    target: { userId: ana.userId },
  });
  const [{ id: reportId }] = await listDocuments(getReportsPath(workspaceId));
  expect(await getCallOutcome(ana, 'closeReport', { reportId, outcome: 'dismissed' })).toBe('not-found');
  expect(await getCallOutcome(cy, 'closeReport', { reportId, outcome: 'dismissed' })).toBe('ok');
});

test('a re-authenticated admin deletes a workspace: access ends at once, and the purge leaves no data', async () => {
  const otherWorkspaceId = await backend.createWorkspace('Other', bo);
  const invite = await callFunction(ana, 'createInvite', { lifetimeDays: 1 });
  await backend.insertMessage(general, { authorId: bo.userId, text: 'Hello' });
  const deleteWorkspace = async (caller, { email }) =>
    getCallOutcome(caller, 'deleteWorkspace', {
      reauthentication: {
        proof: { kind: 'password', passwordToken: await fetchPasswordToken(email) },
        secondStepCode: null,
      },
    });
  expect(await deleteWorkspace(bo, bo)).toBe('admin-required');
  expect(await deleteWorkspace(ana, bo)).not.toBe('ok');
  expect(await deleteWorkspace(ana, ana)).toBe('ok');

  const { sessions } = await readDocument(SESSION_GRANTS_PATH, bo.userId);
  expect(sessions[bo.sessionId].workspaceIds).toEqual([otherWorkspaceId]);
  expect(await getCallOutcome(bo, 'joinWorkspace', invite)).toBe('invite-invalid');
  expect(await callFunction(bo, 'getWorkspaceLoss')).toEqual({ reason: 'deleted' });

  await runDueJobs(backend.dependencies);
  advanceClock(FINAL_PASS_DELAY_MS);
  await runDueJobs(backend.dependencies);
  expect(await findDocumentPaths(workspaceId)).toEqual([]);
});
