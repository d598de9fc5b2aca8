import { randomUUID } from 'node:crypto';
import { range, sortBy } from 'es-toolkit';
import { getAuditEntriesPath } from '@domain/audit/auditEntry';
import { SESSION_GRANTS_PATH } from '@domain/auth/sessionGrants';
import { DAY_MS } from '@domain/common/durations';
import { getNotificationsPath } from '@domain/notifications/notification';
import { createTeam } from '@dev/seed/team';
import { AUDIT_EXPORT_PAGE_SIZE } from '@functions/audit/exportAuditLog';
import { recordAuditEntry } from '@functions/common/auditLog';
import { jobDefinitions } from '@functions/jobDefinitions';
import { runJob } from '@functions/jobs/runJob';
import { createPasswordReauthentication } from '../support/authEmulator';
import { backend, fetchPasswordToken, getOutcome, listDocuments, readDocument } from '../support/functions';
import { enableTwoStep, generateTotpCode } from '../support/twoStep';

const DEVICE = { name: 'iPad', platform: 'ios' };

let team, workspaceId, previousEntryIds;

beforeEach(async () => {
  team = await createTeam(backend);
  ({ workspaceId } = team);
  previousEntryIds = (await listDocuments(getAuditEntriesPath(workspaceId))).map(({ id }) => id);
});

async function listNewEntries() {
  const entries = await listDocuments(getAuditEntriesPath(workspaceId));
  return sortBy(
    entries.filter(({ id }) => !previousEntryIds.includes(id)),
    ['createdAt', 'action'],
  );
}

const listGrantedIds = async ({ userId, sessionId }) =>
  (await readDocument(SESSION_GRANTS_PATH, userId)).sessions[sessionId].workspaceIds;
const getLockReason = async (session) =>
  (await backend.callFunction(session, 'listAccountWorkspaces', {})).find(({ id }) => id === workspaceId).lockReason;
const exportCsv = (filter, lastEntryId = null) =>
  backend.callFunction(team.ana, 'exportAuditLog', { workspaceId, filter, lastEntryId });

describe('the audit log', () => {
  test('records each change once, and neither a repeat nor a refusal', async () => {
    const { ana, bo, cy, dee } = team;
    await backend.createSession(bo.userId);
    for (const _ of range(2)) {
      await backend.callFunction(ana, 'updateWorkspace', {
        workspaceId,
        name: 'Southwind',
        membersCanCreateChannels: true,
      });
      await backend.callFunction(ana, 'removeWorkspaceMember', { workspaceId, userId: cy.userId });
    }
    expect(await getOutcome(backend.callFunction(ana, 'leaveWorkspace', { workspaceId }))).toBe('last-admin');
    await backend.callFunction(dee, 'leaveWorkspace', { workspaceId });
    await backend.callFunction(ana, 'startWorkspaceExport', {
      workspaceId,
      reauthentication: await createPasswordReauthentication(ana),
    });
    expect(sortBy(await listNewEntries(), ['action'])).toMatchObject([
      { action: 'exportStarted', actorId: ana.userId, value: 'workspace' },
      { action: 'memberLeft', actorId: dee.userId },
      { action: 'memberRemoved', actorId: ana.userId, targetId: cy.userId },
      { action: 'settingChanged', subject: 'membersCanCreateChannels', value: true },
      { action: 'signedIn', actorId: bo.userId, subject: 'Pixel 9', value: 'password' },
      { action: 'workspaceRenamed', value: 'Southwind' },
    ]);
  });

  test('is filtered into CSV in which a name is never a formula', async () => {
    const { ana } = team;
    const person = await backend.createAccount('=SUM(1,2) "Zoë"');
    const { code } = await backend.callFunction(ana, 'createInvite', { workspaceId, lifetimeDays: 1 });
    await backend.callFunction(person, 'joinWorkspace', { code });
    await backend.callFunction(ana, 'removeWorkspaceMember', { workspaceId, userId: person.userId });
    const filter = {
      category: 'removals',
      userId: person.userId,
      startTime: Date.now() - DAY_MS,
      endTime: Date.now() + DAY_MS,
    };
    const [header, row, end] = (await exportCsv(filter)).csv.split('\r\n');
    expect(header).toMatch(/^\uFEFF"time","category","action","actor_name"/);
    expect(row).toContain(
      `"memberRemoved","${ana.displayName}","${ana.email}","${ana.userId}","'=SUM(1,2) ""Zoë""","${person.email}"`,
    );
    expect(end).toBe('');
    expect((await exportCsv({ userId: person.userId, endTime: Date.now() - DAY_MS })).csv).toBe(`${header}\r\n`);
  });

  test('is downloaded whole when entries of one moment span pages', async () => {
    const { firestore } = backend.dependencies;
    const createdAt = Date.now();
    const batch = firestore.batch();
    for (const value of range(AUDIT_EXPORT_PAGE_SIZE + 3))
      recordAuditEntry({ firestore, clock: { getTime: () => createdAt } }, batch, {
        workspaceId,
        action: 'messagesExpired',
        actorId: null,
        value,
      });
    await batch.commit();
    const first = await exportCsv({ category: 'removals' });
    const second = await exportCsv({ category: 'removals' }, first.lastEntryId);
    expect(second.lastEntryId).toBeNull();
    const rows = (first.csv + second.csv).trim().split('\r\n').slice(1);
    expect([rows.length, new Set(rows).size]).toEqual([AUDIT_EXPORT_PAGE_SIZE + 3, AUDIT_EXPORT_PAGE_SIZE + 3]);
  }, 60_000);
});

test('a member who is signed out keeps other workspaces, and returns only with a new proof', async () => {
  const { ana, bo } = team;
  const otherId = await backend.createWorkspace('Own', bo);
  const earlierLoginCode = await backend.callFunction(bo, 'createLoginCode', {});
  await backend.callFunction(ana, 'signOutMember', { workspaceId, userId: bo.userId });
  const derivedCredential = await backend.callFunction(null, 'exchangeLoginCode', {
    ...earlierLoginCode,
    device: DEVICE,
  });
  expect([await listGrantedIds(bo), await listGrantedIds(derivedCredential)]).toEqual([[otherId], [otherId]]);
  expect(await getLockReason(bo)).toBe('signedOut');

  await backend.callFunction(bo, 'addPasswordToSession', { passwordToken: await fetchPasswordToken(bo.email) });
  expect([await listGrantedIds(bo), await listGrantedIds(derivedCredential)]).toEqual([
    [workspaceId, otherId],
    [otherId],
  ]);
  expect((await listNewEntries()).map(({ action }) => action)).toEqual(['memberSignedOut', 'signedIn']);
  const nonMember = await backend.createAccount('Non-member');
  expect(await getOutcome(backend.callFunction(ana, 'signOutMember', { workspaceId, userId: nonMember.userId }))).toBe(
    'member-not-found',
  );
});

test('required two-step verification closes the workspace until its setup is finished', async () => {
  const { ana, bo, cy } = team;
  const setRequired = async (isTwoStepRequired) => {
    await backend.callFunction(ana, 'setTwoStepRequired', { workspaceId, isTwoStepRequired });
    await runJob(backend.dependencies, jobDefinitions, `grantRebuild-${workspaceId}`);
  };
  expect(await getOutcome(setRequired(true))).toBe('two-step-admin-required');
  await enableTwoStep(backend, ana);
  await setRequired(true);
  expect(await Promise.all([ana, bo, await backend.createSession(cy.userId)].map(listGrantedIds))).toEqual([
    [workspaceId],
    [],
    [],
  ]);
  expect(await getLockReason(bo)).toBe('twoStepRequired');
  const userIds = [ana.userId, bo.userId, (await backend.createAccount('Non-member')).userId];
  expect(await backend.callFunction(ana, 'listMemberSecurity', { workspaceId, userIds })).toEqual([
    { userId: ana.userId, isTwoStepEnabled: true, lastActiveAt: null },
    { userId: bo.userId, isTwoStepEnabled: false, lastActiveAt: null },
  ]);

  const { secret } = await backend.callFunction(bo, 'startTwoStepSetup', {
    reauthentication: await createPasswordReauthentication(bo),
  });
  const { recoveryCodes } = await backend.callFunction(bo, 'enableTwoStep', { code: generateTotpCode(secret) });
  expect(await listGrantedIds(bo)).toEqual([]);
  await backend.callFunction(bo, 'confirmRecoveryCodesSaved', {});
  expect(await listGrantedIds(bo)).toEqual([workspaceId]);
  await backend.callFunction(bo, 'disableTwoStep', {
    reauthentication: await createPasswordReauthentication(bo, recoveryCodes[0]),
  });
  expect(await listGrantedIds(bo)).toEqual([]);
  await setRequired(false);
  expect(await listGrantedIds(bo)).toEqual([workspaceId]);
}, 60_000);

test('an open report notifies the admins whom it does not concern, and neither it nor the log holds the text', async () => {
  const { ana, bo, cy, dee, general } = team;
  await backend.callFunction(ana, 'setMemberRole', { workspaceId, userId: bo.userId, role: 'admin' });
  const { id: messageId } = await backend.insertMessage(general, { authorId: bo.userId, text: 'Offensive' });
  const request = {
    workspaceId,
    requestId: randomUUID(),
    target: { conversationId: 'general', messageId },
    reason: 'spam',
    details: 'Offensive',
  };
  for (const _ of range(2)) await backend.callFunction(cy, 'createReport', request);
  const listNotifications = () =>
    Promise.all([ana, bo, cy, dee].map(({ userId }) => listDocuments(getNotificationsPath(workspaceId, userId))));
  const notifications = await listNotifications();
  expect(notifications).toMatchObject([[{ type: 'report', reason: 'spam', read: false }], [], [], []]);

  await backend.callFunction(ana, 'closeReport', {
    workspaceId,
    reportId: notifications[0][0].targetId,
    outcome: 'messageDeleted',
  });
  expect(await listNotifications()).toEqual([[], [], [], []]);
  const entries = await listNewEntries();
  expect(entries.at(-1)).toMatchObject({ action: 'reportedMessageDeleted', targetId: bo.userId });
  expect(JSON.stringify([notifications, entries])).not.toContain('Offensive');
});

test('a wrong two-step code at sign-in is recorded', async () => {
  const { bo } = team;
  await enableTwoStep(backend, bo);
  const passwordToken = await fetchPasswordToken(bo.email);
  const { challengeToken } = await backend.callFunction(null, 'exchangePasswordToken', {
    passwordToken,
    device: DEVICE,
  });
  const attempt = backend.callFunction(null, 'completeSecondStep', { challengeToken, code: 'AAAAA-AAAAA' });
  expect(await getOutcome(attempt)).toBe('second-step-invalid');
  expect(await listNewEntries()).toMatchObject([{ action: 'secondStepFailed', actorId: bo.userId }]);
});
