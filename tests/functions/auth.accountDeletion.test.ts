import { uniq } from 'es-toolkit';
import { USERS_PATH } from '@domain/auth/user';
import { getPurchasesPath } from '@domain/billing/purchase';
import { MINUTE_MS } from '@domain/common/durations';
import { getAttachmentsPath } from '@domain/media/attachment';
import { getNotificationPreferencesPath } from '@domain/notifications/preferences';
import { getMembersPath } from '@domain/workspaces/workspace';
import { LocalBackend } from '@dev/seed/localBackend';
import { postFiles } from '@dev/seed/seedAttachments';
import { seedDemoWorkspace } from '@dev/seed/seedDemoWorkspace';
import { createTeam } from '@dev/seed/team';
import { handleUserUpdate } from '@functions/auth/userTrigger';
import { PURCHASE_INTENTS_PATH } from '@functions/billing/billingCollections';
import { FINAL_PASS_DELAY_MS } from '@functions/purge/purgeJob';
import { readSettings } from '@functions/settings';
import { insertBlock } from '../support/blocks';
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
import { registerTestDevice } from '../support/push';
import {
  authorizeAttempt,
  callFunction,
  createCompany,
  exchangeCode,
  obtainProof,
  setUpSso,
  signInWithSso,
  SSO_START,
} from '../support/sso';
import { enableTwoStep } from '../support/twoStep';

const { auth, firestore, objectStore } = backend.dependencies;
const PROFILE = {
  displayName: 'Zephyrine Quillfeather',
  jobTitle: 'Lighthouse Keeper',
  statusText: 'Polishing lenses',
};

/** Shared content, which may keep the id of a deleted user. Any other collection needs a purge step. */
const SHARED_COLLECTION_IDS = [
  'auditEntries',
  'importedPeople',
  'attachments',
  'calls',
  'conversationSummaries',
  'conversations',
  'decisions',
  'meetingNotes',
  'members',
  'messages',
  'noteSections',
  'notificationDeliveries',
  'notifications',
  'pendingEmails',
  'searchEntries',
  'tasks',
  'threads',
  'transcriptSegments',
];

async function deleteAccount(account, { email = account.email, secondStepCode = null, ...fields } = {}) {
  const proof = { kind: 'password', passwordToken: await fetchPasswordToken(email) } as const;
  return getOutcome(
    backend.callFunction(account, 'requestAccountDeletion', {
      confirmation: 'DELETE',
      reauthentication: { proof, secondStepCode },
      acknowledgedWorkspaceIds: [],
      ...fields,
    }),
  );
}

async function deleteSsoAccount({ workspaceId }, session, assertion) {
  const attempt = callFunction(session, 'startSsoReauthentication', SSO_START);
  const proof = { kind: 'sso', ...(await authorizeAttempt(workspaceId, attempt, assertion)) };
  return deleteAccount(session, { email: assertion.email, reauthentication: { proof, secondStepCode: null } });
}

async function runDuePurgeJobs(overrides = {}) {
  const dependencies = { ...backend.dependencies, ...overrides };
  await runDueJobs(dependencies);
  advanceClock(FINAL_PASS_DELAY_MS);
  await runDueJobs(dependencies);
}

/** Adds the personal data that the demo seed lacks, and returns a recovery code. */
async function seedPersonalData({ ana, bo, workspaceId }) {
  const { userId } = ana;
  await auth.createUser({ uid: userId });
  await firestore.collection(USERS_PATH).doc(userId).update({ displayName: PROFILE.displayName });
  await backend.callFunction(ana, 'setProfilePhoto', { jpegBase64: '/9j/4AAQ' });
  await handleUserUpdate(backend.dependencies, userId);
  await backend.callFunction(ana, 'updateMemberProfile', {
    workspaceId,
    jobTitle: PROFILE.jobTitle,
    customStatus: { emoji: '💬', text: PROFILE.statusText, expiresAt: null },
  });
  const formerWorkspaceId = await backend.createWorkspace('Former', bo);
  const terms = { role: 'member', channelIds: [], accessEndsAt: null };
  await backend.callFunction(bo, 'createInvitations', {
    ...terms,
    workspaceId: formerWorkspaceId,
    emails: [ana.email],
  });
  const { invitations } = await backend.callFunction(bo, 'listInvitations', { workspaceId: formerWorkspaceId });
  await backend.callFunction(ana, 'joinWorkspace', { code: invitations[0].code });
  await backend.callFunction(ana, 'leaveWorkspace', { workspaceId: formerWorkspaceId });
  for (const [actor, target] of [
    [ana, bo],
    [bo, ana],
  ]) {
    await insertBlock(backend, workspaceId, actor, target);
    const report = { workspaceId, requestId: 'r1', reason: 'other', details: PROFILE.displayName } as const;
    await backend.callFunction(actor, 'createReport', { ...report, target: { userId: target.userId } });
  }
  await firestore.collection(getNotificationPreferencesPath(workspaceId)).doc(userId).set({ pausedUntil: 1 });
  await firestore.collection(getPurchasesPath(workspaceId)).add({ workspaceId, userId });
  await firestore.collection(PURCHASE_INTENTS_PATH).add({ workspaceId, userId });

  const { recoveryCodes } = await enableTwoStep(backend, ana);
  await registerTestDevice(backend, ana);
  await backend.callFunction(ana, 'createLoginCode', {});
  await backend.callFunction(null, 'exchangePasswordToken', {
    passwordToken: await fetchPasswordToken(ana.email),
    device: { name: 'Chrome', platform: 'web' },
  });
  return recoveryCodes[0];
}

test('deletion requires the typed confirmation, the account’s own password and another admin', async () => {
  const { ana, bo, workspaceId } = await createTeam(backend);
  expect(await deleteAccount(bo, { confirmation: 'delete' })).toBe('deletion-unconfirmed');
  expect(await deleteAccount(bo, { email: ana.email })).toBe('credentials-invalid');
  expect(await backend.callFunction(ana, 'previewAccountDeletion', {})).toEqual([
    { workspaceId, workspaceName: 'Northwind', outcome: 'transferRequired' },
  ]);
  expect(await deleteAccount(ana)).toBe('last-admin');

  await backend.callFunction(ana, 'setMemberRole', { workspaceId, userId: bo.userId, role: 'admin' });
  const otherSession = await backend.createSession(ana.userId);
  expect(await deleteAccount(ana)).toBe('ok');
  expect(await getOutcome(backend.callFunction(otherSession, 'createLoginCode', {}))).toBe('session-expired');
  expect(await readDocument(getMembersPath(workspaceId), ana.userId)).toMatchObject({ status: 'deleted', email: '' });

  const newAccount = await backend.createAccount('Ana', ana.email);
  await runDuePurgeJobs();
  expect(newAccount.userId).not.toBe(ana.userId);
  expect(await fetchPasswordToken(ana.email)).toBeDefined();
  expect(await readDocument(USERS_PATH, newAccount.userId)).toMatchObject({ email: ana.email, workspaceIds: [] });
});

test('after the purge, no document holds the email or profile of a user who used every feature', async () => {
  const team = await createTeam(backend);
  const { ana, bo, workspaceId, general } = team;
  await seedDemoWorkspace(backend, team);
  const recoveryCode = await seedPersonalData(team);
  await backend.callFunction(ana, 'setMemberRole', { workspaceId, userId: bo.userId, role: 'admin' });
  const { avatarUrl } = await readDocument(USERS_PATH, ana.userId);
  const personalTerms = [ana.email, avatarUrl, ...Object.values(PROFILE)];
  const memberPath = `${getMembersPath(workspaceId)}/${ana.userId}`;
  expect(await findDocumentPaths(...personalTerms)).toContain(memberPath);

  expect(await deleteAccount(ana)).toBe('second-step-required');
  expect(await deleteAccount(ana, { secondStepCode: recoveryCode })).toBe('ok');
  await runDuePurgeJobs();

  expect(await findDocumentPaths(...personalTerms, `${memberPath}/`)).toEqual([]);
  const collectionIds = uniq((await findDocumentPaths(ana.userId)).map((path) => path.split('/').at(-2)));
  expect(collectionIds.filter((id) => !SHARED_COLLECTION_IDS.includes(id))).toEqual([]);
  expect(await objectStore.getObjectSize(avatarUrl)).toBeNull();
  expect((await auth.getUsers([{ uid: ana.userId }, { email: ana.email }])).users).toEqual([]);
  expect(await backend.listMessages(general)).toContainEqual(expect.objectContaining({ authorId: ana.userId }));
});

test('a sole member’s workspace is deleted too, and an interrupted purge resumes', async () => {
  const account = await backend.createAccount('Sole Member');
  const workspaceId = await backend.createWorkspace('Solo', account);
  const invite = await backend.callFunction(account, 'createInvite', { workspaceId, lifetimeDays: 1 });
  const file = { name: 'notes.txt', content: new Uint8Array(8) };
  await postFiles(backend, account, { workspaceId, conversationId: 'general' }, [file]);
  const [{ url: objectKey }] = await listDocuments(getAttachmentsPath(workspaceId));

  expect(await deleteAccount(account)).toBe('deletion-preview-stale');
  expect(await deleteAccount(account, { acknowledgedWorkspaceIds: [workspaceId] })).toBe('ok');
  const invitee = await backend.createAccount('Invitee');
  expect(await getOutcome(backend.callFunction(invitee, 'joinWorkspace', invite))).toBe('invite-invalid');

  const failingStore = { ...objectStore, deleteObject: () => Promise.reject(new Error('deleteObject failed')) };
  await expect(runDuePurgeJobs({ objectStore: failingStore })).rejects.toThrow('deleteObject failed');
  expect(await objectStore.getObjectSize(objectKey)).toBe(8);
  advanceClock(MINUTE_MS);
  await runDuePurgeJobs();
  expect(await objectStore.getObjectSize(objectKey)).toBeNull();
  expect(await findDocumentPaths(workspaceId, account.userId)).toEqual([]);
});

test('an SSO user re-authenticates at the provider, and the next sign-in creates a new account', async () => {
  const company = await setUpSso(await createCompany());
  const email = `leaver@${company.domain}`;
  const session = await signInWithSso(company, { email });
  expect(await deleteSsoAccount(company, session, { email })).toBe('ok');
  await runDuePurgeJobs();
  expect(await findDocumentPaths(email)).toEqual([]);

  advanceClock(-FINAL_PASS_DELAY_MS);
  expect((await signInWithSso(company, { email })).userId).not.toBe(session.userId);
});

test('a removal from an SSO workspace outlasts the account, without its email or subject, until a new invite', async () => {
  const company = await setUpSso(await createCompany());
  const { admin, workspaceId, domain } = company;
  const createInvite = async () => (await callFunction(admin, 'createInvite', { workspaceId, lifetimeDays: 1 })).code;
  const assertion = { email: `removed@${domain}`, subject: `subject-${domain}` };
  const oldCode = await createInvite();
  const session = await signInWithSso(company, assertion);
  await callFunction(admin, 'removeWorkspaceMember', { workspaceId, userId: session.userId });
  expect(await deleteSsoAccount(company, session, assertion)).toBe('ok');
  await runDuePurgeJobs();
  advanceClock(-FINAL_PASS_DELAY_MS);
  expect(await findDocumentPaths(assertion.email, assertion.subject)).toEqual([]);

  for (const changes of [{}, { email: `renamed@${domain}` }, { subject: 'new' }]) {
    expect(await getOutcome(signInWithSso(company, { ...assertion, ...changes }))).toBe('sso-invite-required');
  }
  expect(await getOutcome(signInWithSso(company, { email: `colleague@${domain}` }))).toBe('ok');
  const proof = await obtainProof(company, assertion);
  expect(await getOutcome(exchangeCode({ ...proof, inviteCode: oldCode }))).toBe('invite-revoked');
  expect(await getOutcome(exchangeCode({ ...proof, inviteCode: await createInvite() }))).toBe('ok');
  expect(await listDocuments(`workspaces/${workspaceId}/removalRecords`)).toEqual([]);
});

test('a removal before SSO was turned on also outlasts the account', async () => {
  const company = await createCompany();
  const { admin, member, workspaceId } = company;
  const oldInvite = await callFunction(admin, 'createInvite', { workspaceId, lifetimeDays: 1 });
  await callFunction(admin, 'removeWorkspaceMember', { workspaceId, userId: member.userId });
  expect(await deleteAccount(member)).toBe('ok');

  const newAccount = await backend.createAccount('Bo', member.email);
  expect(await getOutcome(callFunction(newAccount, 'joinWorkspace', oldInvite))).toBe('invite-revoked');
  await setUpSso(company);
  expect(await getOutcome(signInWithSso(company, { email: member.email }))).toBe('sso-invite-required');
});

test('a former member’s deletion never skips the removal record, and its devices are told to erase their data', async () => {
  const keylessBackend = new LocalBackend({ getEncryptionKey: () => readSettings('encryption', {}) });
  const { bo, workspaceId } = await createTeam(backend);
  await keylessBackend.callFunction(bo, 'leaveWorkspace', { workspaceId });
  const keylessDeletion = keylessBackend.callFunction(bo, 'requestAccountDeletion', {
    confirmation: 'DELETE',
    reauthentication: {
      proof: { kind: 'password', passwordToken: await fetchPasswordToken(bo.email) },
      secondStepCode: null,
    },
    acknowledgedWorkspaceIds: [],
  });
  expect(await getOutcome(keylessDeletion)).toBe('not-configured');
  expect(await deleteAccount(bo)).toBe('ok');

  const checkErasure = () => backend.callFunction(null, 'checkDeviceErasure', { userId: bo.userId, sessionId: null });
  expect(await checkErasure()).toEqual({ isErasureRequired: true, endReason: 'accountDeleted' });
  await runDuePurgeJobs();
  expect(await checkErasure()).toEqual({ isErasureRequired: true, endReason: 'accountDeleted' });
});
