import { countBy } from 'es-toolkit';
import { DAY_MS, MINUTE_MS } from '@domain/common/durations';
import { getSummariesPath } from '@domain/conversations/conversation';
import { getMembersPath, WORKSPACES_PATH } from '@domain/workspaces/workspace';
import { advanceClock, backend, getOutcome, listDocuments, readDocument } from '../support/functions';

let admin, invitee, workspaceId, code;

beforeEach(async () => {
  [admin, invitee] = await Promise.all([backend.createAccount('Ana'), backend.createAccount('Bo')]);
  workspaceId = await backend.createWorkspace('  North  wind ', admin);
  ({ code } = await backend.callFunction(admin, 'createInvite', { workspaceId, lifetimeDays: 1 }));
});

const joinWorkspace = (typedCode) => getOutcome(backend.callFunction(invitee, 'joinWorkspace', { code: typedCode }));

test('a new workspace is free, has only #general, and its creator is the admin', async () => {
  expect(await readDocument(WORKSPACES_PATH, workspaceId)).toMatchObject({
    name: 'North wind',
    plan: 'free',
    storageQuotaBytes: 10e9,
  });
  expect(await listDocuments(getSummariesPath(workspaceId))).toMatchObject([{ name: 'general', memberCount: 1 }]);
  expect(await listDocuments(getMembersPath(workspaceId))).toMatchObject([{ userId: admin.userId, role: 'admin' }]);
});

test('joining twice, with the code in any case and spacing, gives one membership', async () => {
  expect([
    await joinWorkspace(` ${code.slice(0, 5).toLowerCase()} ${code.slice(5)} `),
    await joinWorkspace(code),
  ]).toEqual(['ok', 'ok']);
  expect(await readDocument(getMembersPath(workspaceId), invitee.userId)).toMatchObject({ role: 'member' });
  expect(await readDocument(getSummariesPath(workspaceId), 'general')).toMatchObject({ memberCount: 2 });
});

test('an admin who opens their own invite stays an admin', async () => {
  await backend.callFunction(admin, 'joinWorkspace', { code });
  expect(await readDocument(getMembersPath(workspaceId), admin.userId)).toMatchObject({ role: 'admin' });
});

test.each([
  ['invite-expired', () => advanceClock(DAY_MS)],
  ['invite-revoked', () => backend.callFunction(admin, 'revokeInvite', { workspaceId, code })],
])('an invite is refused with %s and is no longer listed', async (expectedCode, invalidateInvite) => {
  await invalidateInvite();
  expect(await joinWorkspace(code)).toBe(expectedCode);
  expect(await backend.callFunction(admin, 'listInvites', { workspaceId })).toEqual([]);
});

test('only the workspace’s own admins manage its invites', async () => {
  const listInvites = () => getOutcome(backend.callFunction(invitee, 'listInvites', { workspaceId }));
  const otherWorkspaceId = await backend.createWorkspace('Other', invitee);
  expect(await listInvites()).toBe('access-denied');
  expect(await getOutcome(backend.callFunction(invitee, 'revokeInvite', { workspaceId: otherWorkspaceId, code }))).toBe(
    'invite-invalid',
  );
  await joinWorkspace(code);
  expect(await listInvites()).toBe('admin-required');
});

test('code guessing is limited to 10 attempts in 15 minutes, also in parallel', async () => {
  const outcomes = [];
  for (let index = 0; index < 9; index += 1) outcomes.push(await joinWorkspace('0000000000'));
  outcomes.push(
    ...(await Promise.all([joinWorkspace('0000000001'), joinWorkspace('0000000002')])),
    await joinWorkspace(code),
  );
  expect(countBy(outcomes, String)).toEqual({ 'invite-invalid': 10, 'rate-limited': 2 });
  advanceClock(15 * MINUTE_MS);
  expect(await joinWorkspace(code)).toBe('ok');
});

describe('previewInvite', () => {
  const previewInvite = (typedCode = code) => backend.callFunction(null, 'previewInvite', { code: typedCode });

  test('names the workspace and the inviter to a signed-out caller', async () => {
    expect(await previewInvite()).toEqual({
      workspaceId,
      workspaceName: 'North wind',
      inviterName: 'Ana',
      ssoDomain: null,
    });
  });

  test('does not name an inviter who has left', async () => {
    await joinWorkspace(code);
    await backend.callFunction(admin, 'setMemberRole', { workspaceId, userId: invitee.userId, role: 'admin' });
    await backend.callFunction(admin, 'leaveWorkspace', { workspaceId });
    expect(await previewInvite()).toMatchObject({ inviterName: null });
  });

  test('refuses an unknown, an expired and a revoked code', async () => {
    expect(await getOutcome(previewInvite('ABCDE12345'))).toBe('invite-invalid');
    advanceClock(DAY_MS);
    expect(await getOutcome(previewInvite())).toBe('invite-expired');
    await backend.callFunction(admin, 'revokeInvite', { workspaceId, code });
    expect(await getOutcome(previewInvite())).toBe('invite-revoked');
  });
});
