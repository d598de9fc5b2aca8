import { FieldValue } from 'firebase-admin/firestore';
import { MINUTE_MS } from '@domain/common/durations';
import { TEST_PASSWORD } from '@dev/testLogins';
import { advanceClock, fetchPasswordToken, getOutcome } from '../support/functions';
import {
  addPasswordToSession,
  addSsoToSession,
  authorizeAttempt,
  callFunction,
  createCompany,
  createInviteCode,
  exchangeCode,
  listGrantedWorkspaces,
  obtainProof,
  obtainReauthenticationProof,
  requestDeletion,
  setUpSso,
  signInWithPassword,
  signInWithSso,
  SSO_START,
  ssoBackend,
} from '../support/sso';
import { enableTwoStep } from '../support/twoStep';

const { auth, firestore } = ssoBackend.dependencies;
let company;
let member;
let workspaceId;

beforeEach(async () => {
  company = await setUpSso(await createCompany());
  ({ member, workspaceId } = company);
});

test('email sign-in says to use SSO, and continues without that workspace also if it is the only one', async () => {
  expect(await listGrantedWorkspaces(member)).toEqual([]);
  await expect(signInWithPassword(member, false)).rejects.toMatchObject({
    code: 'sso-required',
    values: { domain: company.domain },
  });
  const session = await signInWithPassword(member);
  expect(await listGrantedWorkspaces(session)).toEqual([]);
  const otherWorkspaceId = await ssoBackend.createWorkspace('Book club', session);
  expect(await listGrantedWorkspaces(session)).toEqual([otherWorkspaceId]);
});

test('an email’s domain says whether it uses SSO, whether or not the account exists', async () => {
  const checkDomain = async (domain) => (await callFunction(null, 'checkSsoDomain', { domain })).ssoDomain;
  expect(await checkDomain(`nobody@${company.domain}`)).toBe(company.domain);
  expect(await checkDomain(company.admin.email)).toBeNull();
});

test('someone who is invited as a guest stays one when company SSO creates their account', async () => {
  const email = `gus@${company.domain}`;
  const { conversationId } = await ssoBackend.createChannel(workspaceId, 'design', company.admin);
  const terms = { emails: [email], role: 'guest', channelIds: [conversationId], accessEndsAt: null };
  await callFunction(company.admin, 'createInvitations', { workspaceId, ...terms });
  const { userId } = await signInWithSso(company, { email });
  expect((await firestore.doc(`workspaces/${workspaceId}/members/${userId}`).get()).get('role')).toBe('guest');
});

test('an invite names the SSO domain, and SSO then joins the signed-in account', async () => {
  const account = await ssoBackend.createAccount('Cy');
  const code = await createInviteCode(company);
  await expect(callFunction(account, 'joinWorkspace', { code })).rejects.toMatchObject({
    code: 'sso-required',
    values: { domain: company.domain },
  });
  const assertion = { email: `cy@${company.domain}` };
  expect(await getOutcome(addSsoToSession(account, company, { email: member.email }))).toBe('sso-account-mismatch');
  await addSsoToSession(account, company, assertion, { inviteCode: code });
  expect(await listGrantedWorkspaces(account)).toEqual([workspaceId]);
  expect((await signInWithSso(company, assertion)).userId).toBe(account.userId);
});

test('a first sign-in links a password account outside the workspace only with its password', async () => {
  const account = await ssoBackend.createAccount('Cy', `cy@${company.domain}`);
  const proof = await obtainProof(company, { email: account.email });
  await expect(exchangeCode(proof)).rejects.toMatchObject({
    code: 'sso-password-required',
    values: { isSkippable: 1 },
  });
  expect((await exchangeCode({ ...proof, passwordToken: await fetchPasswordToken(account.email) })).userId).toBe(
    account.userId,
  );
});

test('a password added to an SSO session opens the other workspaces', async () => {
  const otherWorkspaceId = await ssoBackend.createWorkspace('Book club', member);
  const session = await signInWithSso(company, { email: member.email });
  expect(await getOutcome(addPasswordToSession(session, company.admin))).toBe('credentials-invalid');
  await addPasswordToSession(session, member);
  expect(await listGrantedWorkspaces(session)).toEqual([workspaceId, otherWorkspaceId]);
});

test('the only admin leaves a workspace that they cannot open, and a member in the domain succeeds them', async () => {
  const session = await signInWithPassword(company.admin);
  const proof = { kind: 'password', passwordToken: await fetchPasswordToken(company.admin.email) };
  await signInWithSso(company, { email: `newer@${company.domain}` });
  expect(await getOutcome(requestDeletion(session, proof))).toBe('last-admin');
  expect(await getOutcome(callFunction(company.admin, 'leaveLockedWorkspace', { workspaceId }))).toBe('last-admin');
  await callFunction(session, 'leaveLockedWorkspace', { workspaceId });
  await callFunction(session, 'leaveLockedWorkspace', { workspaceId });
  const admins = await firestore.collection(`workspaces/${workspaceId}/members`).where('role', '==', 'admin').get();
  expect(admins.docs.map(({ id }) => id)).toEqual([member.userId]);
  expect(await getOutcome(requestDeletion(session, proof))).toBe('ok');
});

test('the owner of an address takes over from someone who claimed it unverified', async () => {
  const email = `ceo@${company.domain}`;
  const claimant = { email, subject: 'claimant', isEmailVerified: false };
  const claimantSession = await signInWithSso(company, claimant);
  const proof = await obtainProof(company, { email });
  expect(await getOutcome(exchangeCode({ ...proof, skipsLinking: true }))).toBe('sso-password-required');
  // The equivalent of a password reset by email.
  await auth.updateUser((await auth.getUserByEmail(email)).uid, { password: TEST_PASSWORD });
  await exchangeCode({ ...proof, passwordToken: await fetchPasswordToken(email) });
  expect(await listGrantedWorkspaces(claimantSession)).toBeUndefined();
  expect(await getOutcome(signInWithSso(company, claimant))).toBe('sso-password-required');
});

test('one workspace’s identity provider reaches no other workspace', async () => {
  const otherWorkspaceId = await ssoBackend.createWorkspace('Book club', member);
  const session = await signInWithSso(company, { email: member.email });
  expect(session.userId).toBe(member.userId);
  expect(await listGrantedWorkspaces(session)).toEqual([workspaceId]);
  expect(await getOutcome(callFunction(session, 'listInvites', { workspaceId: otherWorkspaceId }))).toBe(
    'access-denied',
  );
  expect(await getOutcome(callFunction(session, 'startTwoStepSetup', {}))).toBe('sso-session-restricted');

  const nonMember = await ssoBackend.createAccount('Cy', `cy@${company.domain}`);
  const proof = await obtainProof(company, { email: nonMember.email });
  expect((await exchangeCode({ ...proof, skipsLinking: true })).userId).not.toBe(nonMember.userId);

  const otherCompany = await setUpSso(await createCompany());
  const outcomes = await Promise.all(
    [
      obtainReauthenticationProof(session, company, { email: member.email }),
      callFunction(session, 'leaveLockedWorkspace', { workspaceId: otherWorkspaceId }),
      callFunction(session, 'createWorkspace', { name: 'Side project' }),
    ].map(getOutcome),
  );
  expect(outcomes).toEqual(Array(3).fill('sso-session-restricted'));
  expect(await getOutcome(addSsoToSession(session, otherCompany, { email: `bo@${otherCompany.domain}` }))).toBe(
    'sso-password-required',
  );
  expect(await getOutcome(signInWithSso(otherCompany, { email: member.email }))).toBe('sso-email-outside-domain');
  const sameSubject = await signInWithSso(otherCompany, { email: `bo@${otherCompany.domain}`, subject: member.email });
  expect(sameSubject.userId).not.toBe(member.userId);
  expect(await listGrantedWorkspaces(sameSubject)).toEqual([otherCompany.workspaceId]);
});

test('a first sign-in needs an email in exactly the verified domain', async () => {
  for (const options of [{ email: `cy@sub.${company.domain}` }, { email: `cy@not${company.domain}` }]) {
    expect(await getOutcome(signInWithSso(company, options))).toBe('sso-email-outside-domain');
  }
});

test('a code works once, with its verifier, for five minutes', async () => {
  const proof = await obtainProof(company, { email: member.email });
  expect(await getOutcome(exchangeCode({ ...proof, codeVerifier: 'x'.repeat(64) }))).toBe('sso-refused');
  await exchangeCode(proof);
  expect(await getOutcome(exchangeCode(proof))).toBe('sso-expired');
  const laterProof = await obtainProof(company, { email: member.email });
  advanceClock(5 * MINUTE_MS);
  expect(await getOutcome(exchangeCode(laterProof))).toBe('sso-expired');
});

test('a member with an unverified email gives their own password once', async () => {
  await firestore.doc(`users/${member.userId}`).update({ emailVerified: false });
  const proof = await obtainProof(company, { email: member.email });
  const linkWithPassword = async ({ email }) =>
    exchangeCode({ ...proof, passwordToken: await fetchPasswordToken(email) });
  expect(await getOutcome(exchangeCode(proof))).toBe('sso-password-required');
  expect(await getOutcome(linkWithPassword(company.admin))).toBe('sso-password-required');
  expect((await linkWithPassword(member)).userId).toBe(member.userId);
  expect((await signInWithSso(company, { email: member.email })).userId).toBe(member.userId);
});

test('a removed member returns only with an invite that is newer than the removal', async () => {
  const oldCode = await createInviteCode(company);
  const oldSession = await signInWithSso(company, { email: member.email });
  await firestore
    .doc(`workspaces/${workspaceId}/members/${member.userId}`)
    .update({ status: 'removed', updatedAt: FieldValue.serverTimestamp() });
  await firestore.doc(`users/${member.userId}`).update({ workspaceIds: [] });

  expect(await getOutcome(callFunction(oldSession, 'joinWorkspace', { code: oldCode }))).toBe('invite-revoked');
  expect(await getOutcome(signInWithSso(company, { email: member.email, subject: 'new' }))).toBe('sso-invite-required');
  const proof = await obtainProof(company, { email: member.email });
  expect(await getOutcome(exchangeCode(proof))).toBe('sso-invite-required');
  expect(await getOutcome(exchangeCode({ ...proof, inviteCode: oldCode }))).toBe('invite-revoked');
  const session = await exchangeCode({ ...proof, inviteCode: await createInviteCode(company) });
  expect(session.userId).toBe(member.userId);
  expect(await listGrantedWorkspaces(session)).toEqual([workspaceId]);
});

test('SSO keeps the second step, and re-authenticates only its own account and session', async () => {
  const session = await signInWithSso(company, { email: member.email });
  const { recoveryCodes } = await enableTwoStep(ssoBackend, { ...member, ...session });
  const { challengeToken } = await signInWithSso(company, { email: member.email });
  const otherSession = await callFunction(null, 'completeSecondStep', { challengeToken, code: recoveryCodes[0] });

  const reauthenticateWithSso = (email) =>
    authorizeAttempt(workspaceId, callFunction(session, 'startSsoReauthentication', SSO_START), { email });
  const submitProof = (caller, proof, name = 'disableTwoStep') => {
    const reauthentication = { proof: { kind: 'sso', ...proof }, secondStepCode: recoveryCodes[1] };
    return getOutcome(callFunction(caller, name, { reauthentication, newPassword: 'a new password' }));
  };
  expect(await submitProof(session, await obtainProof(company, { email: member.email }))).toBe('sso-refused');
  expect(await submitProof(session, await reauthenticateWithSso(`ana@${company.domain}`))).toBe('sso-account-mismatch');
  const proof = await reauthenticateWithSso(member.email);
  expect(await submitProof(otherSession, proof)).toBe('sso-refused');
  expect(await submitProof(session, proof, 'changePassword')).toBe('invalid-request');
  expect(await submitProof(session, proof)).toBe('ok');
});
