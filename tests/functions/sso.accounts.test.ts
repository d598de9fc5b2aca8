import { FieldValue } from 'firebase-admin/firestore';
import { MINUTE_MS } from '@domain/common/durations';
import { advanceClock, fetchPasswordToken, getOutcome } from '../support/functions';
import {
  authorizeAttempt,
  callFunction,
  createCompany,
  device,
  exchangeCode,
  listGrantedWorkspaces,
  obtainProof,
  setUpSso,
  signInWithSso,
  SSO_START,
  ssoBackend,
} from '../support/sso';
import { enableTwoStep } from '../support/twoStep';

const { firestore } = ssoBackend.dependencies;
let company;
let member;
let workspaceId;

beforeEach(async () => {
  company = await setUpSso(await createCompany());
  ({ member, workspaceId } = company);
});

test('email sign-in is refused, except to continue to the other workspaces', async () => {
  const passwordToken = await fetchPasswordToken(member.email);
  const signIn = (skipsSsoWorkspaces) =>
    callFunction(null, 'exchangePasswordToken', { passwordToken, device, skipsSsoWorkspaces });
  expect(await listGrantedWorkspaces(member)).toEqual([]);
  expect(await getOutcome(signIn(true))).toBe('sso-required');
  const otherWorkspaceId = await ssoBackend.createWorkspace('Book club', member);
  await expect(signIn(false)).rejects.toMatchObject({ values: { domain: company.domain, otherWorkspaceCount: 1 } });
  expect(await listGrantedWorkspaces(await signIn(true))).toEqual([otherWorkspaceId]);

  const { code } = await callFunction(company.admin, 'createInvite', { workspaceId, lifetimeDays: 1 });
  expect(await getOutcome(callFunction(await ssoBackend.createAccount('Cy'), 'joinWorkspace', { code }))).toBe(
    'sso-required',
  );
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
  expect((await signInWithSso(company, { email: nonMember.email })).userId).not.toBe(nonMember.userId);

  const otherCompany = await setUpSso(await createCompany());
  expect(await getOutcome(signInWithSso(otherCompany, { email: member.email }))).toBe('sso-email-outside-domain');
  const sameSubject = await signInWithSso(otherCompany, { email: `bo@${otherCompany.domain}`, subject: member.email });
  expect(sameSubject.userId).not.toBe(member.userId);
  expect(await listGrantedWorkspaces(sameSubject)).toEqual([otherCompany.workspaceId]);
});

test('a first sign-in needs an email in exactly the verified domain', async () => {
  for (const options of [
    { email: `cy@sub.${company.domain}` },
    { email: `cy@not${company.domain}` },
    { email: member.email, isEmailVerified: false },
  ]) {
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
  const createInvite = async () =>
    (await callFunction(company.admin, 'createInvite', { workspaceId, lifetimeDays: 1 })).code;
  const oldCode = await createInvite();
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
  const session = await exchangeCode({ ...proof, inviteCode: await createInvite() });
  expect(session.userId).toBe(member.userId);
  expect(await listGrantedWorkspaces(session)).toEqual([workspaceId]);
});

test('SSO keeps the second step, and re-authenticates only its own account and session', async () => {
  const session = await signInWithSso(company, { email: member.email });
  const { recoveryCodes } = await enableTwoStep(ssoBackend, { ...member, ...session });
  const { challengeToken } = await signInWithSso(company, { email: member.email });
  const otherSession = await callFunction(null, 'completeSecondStep', { challengeToken, code: recoveryCodes[0] });

  const reauthenticate = (email) =>
    authorizeAttempt(workspaceId, callFunction(session, 'startSsoReauthentication', SSO_START), { email });
  const submitProof = (caller, proof, name = 'disableTwoStep') => {
    const reauthentication = { proof: { kind: 'sso', ...proof }, secondStepCode: recoveryCodes[1] };
    return getOutcome(callFunction(caller, name, { reauthentication, newPassword: 'a new password' }));
  };
  expect(await submitProof(session, await obtainProof(company, { email: member.email }))).toBe('sso-refused');
  expect(await submitProof(session, await reauthenticate(`ana@${company.domain}`))).toBe('sso-account-mismatch');
  const proof = await reauthenticate(member.email);
  expect(await submitProof(otherSession, proof)).toBe('sso-refused');
  expect(await submitProof(session, proof, 'changePassword')).toBe('invalid-request');
  expect(await submitProof(session, proof)).toBe('ok');
});
