import { countBy, range } from 'es-toolkit';
import { getAuditEntriesPath } from '@domain/audit/auditEntry';
import { USERS_PATH } from '@domain/auth/user';
import { DAY_MS } from '@domain/common/durations';
import { getConversationMembershipsPath, getSummariesPath } from '@domain/conversations/conversation';
import { parseAddressList } from '@domain/workspaces/parseAddressList';
import { getMembersPath } from '@domain/workspaces/workspace';
import { findPasswordUser } from '@functions/auth/identities';
import { advanceClock, backend, getOutcome, listDocuments, readDocument } from '../support/functions';
import { runDueJobs } from '../support/jobs';

const { dependencies } = backend;
let admin, invitee, workspaceId, design, sendMail, isConfigured;

beforeEach(async () => {
  [admin, invitee] = await Promise.all([backend.createAccount('Ana <b>'), backend.createAccount('Bo')]);
  workspaceId = await backend.createWorkspace('Northwind', admin);
  design = await backend.createChannel(workspaceId, 'design', admin);
  sendMail = jest.spyOn(dependencies.mailSender, 'sendMail').mockResolvedValue('sent');
  isConfigured = jest.spyOn(dependencies.mailSender, 'isConfigured').mockReturnValue(true);
});
afterEach(() => jest.restoreAllMocks());

const callAsAdmin = (name, input) => backend.callFunction(admin, name, { workspaceId, ...input });
const listInvitations = async () => (await callAsAdmin('listInvitations')).invitations;
const joinWorkspace = (account, code) => getOutcome(backend.callFunction(account, 'joinWorkspace', { code }));
const readMember = ({ userId }) => readDocument(getMembersPath(workspaceId), userId);
const listMails = (email) => sendMail.mock.calls.map(([mail]) => mail).filter(({ to }) => to === email);

async function listJoinedIds({ userId }) {
  return (await listDocuments(getConversationMembershipsPath(workspaceId, userId))).map(({ id }) => id).sort();
}

async function createInvitation(terms = {}) {
  const defaults = { emails: [invitee.email], role: 'member', channelIds: [], accessEndsAt: null };
  await callAsAdmin('createInvitations', { ...defaults, ...terms });
  return (await listInvitations())[0].code;
}

async function setVerified({ userId }, emailVerified) {
  await dependencies.auth.updateUser((await findPasswordUser(dependencies, userId)).uid, { emailVerified });
  await dependencies.firestore.collection(USERS_PATH).doc(userId).update({ emailVerified: false });
}

test('30 pasted addresses become members of the default channels, by the links in their mail', async () => {
  const accounts = await Promise.all(range(30).map((index) => backend.createAccount(`Person ${index}`)));
  const formats = [(email) => `${email}, `, (email) => `Lee, Sam <${email}>; `, (email) => `${email.toUpperCase()}\n`];
  const text = accounts.map(({ email }, index) => formats[index % 3](email)).join('');
  const { emails, invalidEntries } = parseAddressList(`${text}${accounts[0].email}\n${admin.email}\nsam@nowhere`);
  await callAsAdmin('setDefaultChannels', { channelIds: [design.conversationId] });
  const response = await callAsAdmin('createInvitations', {
    emails,
    role: 'member',
    channelIds: [],
    accessEndsAt: null,
  });
  expect([response, invalidEntries]).toEqual([{ invitedCount: 30, memberEmails: [admin.email] }, ['sam@nowhere']]);

  await runDueJobs(dependencies);
  expect(countBy(await listInvitations(), ({ mailStatus }) => mailStatus)).toEqual({ sent: 30 });
  expect(listMails(accounts[0].email)).toMatchObject([{ html: expect.stringContaining('Ana &lt;b&gt; invited you') }]);
  const outcomes = await Promise.all(
    accounts.map((account) => joinWorkspace(account, /http\S+/.exec(listMails(account.email)[0].text)[0])),
  );
  expect(countBy(outcomes, String)).toEqual({ ok: 30 });
  expect(await Promise.all(accounts.map(listJoinedIds))).toEqual(
    accounts.map(() => [design.conversationId, 'general'].sort()),
  );
  expect((await listDocuments(getSummariesPath(workspaceId))).map(({ memberCount }) => memberCount)).toEqual([31, 31]);
  expect(await listInvitations()).toEqual([]);
}, 120_000);

test('an invitation admits only its verified address, once, with its role and channels', async () => {
  const hiring = await backend.createChannel(workspaceId, 'hiring', admin, [], { isPublic: false });
  const code = await createInvitation({ role: 'admin', channelIds: [hiring.conversationId] });
  expect(await joinWorkspace(await backend.createAccount('Cy'), code)).toBe('invite-email-mismatch');
  await setVerified(invitee, false);
  expect(await joinWorkspace(invitee, code)).toBe('invite-email-unverified');
  await setVerified(invitee, true);
  expect([await joinWorkspace(invitee, code), await joinWorkspace(invitee, code)]).toEqual(['ok', 'ok']);
  expect(await readMember(invitee)).toMatchObject({ role: 'admin', isOnboarding: true });
  expect(await readDocument(getSummariesPath(workspaceId), hiring.conversationId)).toMatchObject({
    memberIds: [admin.userId, invitee.userId],
    memberCount: 2,
  });
  expect(await joinWorkspace(await backend.createAccount('Dee'), code)).toBe('invite-used');
});

test('someone who is invited as a guest stays one when they use a shared link', async () => {
  await createInvitation({ role: 'guest', channelIds: [design.conversationId] });
  const { code } = await callAsAdmin('createInvite', { lifetimeDays: 1 });
  await setVerified(invitee, false);
  expect(await joinWorkspace(invitee, code)).toBe('invite-email-unverified');
  await setVerified(invitee, true);
  await joinWorkspace(invitee, code);
  expect([(await readMember(invitee)).role, await listJoinedIds(invitee)]).toEqual(['guest', [design.conversationId]]);
});

test.each([
  ['guest-channel-required', { role: 'guest' }],
  ['guest-general-channel', { role: 'guest', channelIds: ['general'] }],
  ['time-in-past', { role: 'guest', accessEndsAt: 1000 }],
  ['not-found', { channelIds: ['unknown'] }],
])('an invitation is refused with %s', async (expectedCode, terms) => {
  expect(await getOutcome(createInvitation(terms))).toBe(expectedCode);
});

test('resending renews the same link, and revoking ends it', async () => {
  const code = await createInvitation();
  await runDueJobs(dependencies);
  advanceClock(29 * DAY_MS);
  await callAsAdmin('resendInvitation', { code });
  await runDueJobs(dependencies);
  advanceClock(29 * DAY_MS);
  expect(listMails(invitee.email)).toHaveLength(2);
  expect(await listInvitations()).toMatchObject([{ code }]);
  await callAsAdmin('revokeInvite', { code });
  expect(await joinWorkspace(invitee, code)).toBe('invite-revoked');
  expect(await getOutcome(callAsAdmin('resendInvitation', { code }))).toBe('invite-revoked');
  const entries = (await listDocuments(getAuditEntriesPath(workspaceId))).filter(
    ({ subject }) => subject === invitee.email,
  );
  expect(entries.map(({ action }) => action).sort()).toEqual([
    'invitationCreated',
    'invitationResent',
    'invitationRevoked',
  ]);
});

test('without a mail server an invitation is listed as unsent, and its link works', async () => {
  isConfigured.mockReturnValue(false);
  const code = await createInvitation();
  expect(await callAsAdmin('listInvitations')).toMatchObject({
    canSendMail: false,
    invitations: [{ mailStatus: 'unsent' }],
  });
  expect(await callAsAdmin('listInvites')).toEqual([]);
  expect(await joinWorkspace(invitee, code)).toBe('ok');
});

test('a link for a domain needs a verified address in exactly that domain', async () => {
  const createLink = async (domain) =>
    (await callAsAdmin('createInvite', { lifetimeDays: 1, allowedDomains: [domain] })).code;
  expect(await joinWorkspace(invitee, await createLink('ample.test'))).toBe('invite-domain-mismatch');
  const code = await createLink('Example.test');
  await setVerified(invitee, false);
  expect(await joinWorkspace(invitee, code)).toBe('invite-email-unverified');
  await setVerified(invitee, true);
  expect(await joinWorkspace(invitee, code)).toBe('ok');
});

test('a link for 3 people admits 3 of 6 who use it at once', async () => {
  const accounts = await Promise.all(range(6).map((index) => backend.createAccount(`Person ${index}`)));
  const { code } = await callAsAdmin('createInvite', { lifetimeDays: 1, maxUseCount: 3 });
  const outcomes = await Promise.all(accounts.map((account) => joinWorkspace(account, code)));
  expect(countBy(outcomes, String)).toEqual({ ok: 3, 'invite-used': 3 });
});
