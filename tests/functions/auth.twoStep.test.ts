import { countBy, range } from 'es-toolkit';
import { SESSION_GRANTS_PATH } from '@domain/auth/sessionGrants';
import { MINUTE_MS } from '@domain/common/durations';
import { formatTypedCode } from '@domain/common/typedCodes';
import { createPasswordReauthentication } from '../support/authEmulator';
import { advanceClock, backend, clock, fetchPasswordToken, getOutcome, readDocument } from '../support/functions';
import { enableTwoStep, generateTotpCode, TOTP_STEP_MS } from '../support/twoStep';

const device = { name: 'iPhone', platform: 'ios' };
const submitPassword = async ({ email }, password?) =>
  backend.callFunction(null, 'exchangePasswordToken', {
    passwordToken: await fetchPasswordToken(email, password),
    device,
  });
const submitCode = ({ challengeToken }, code) =>
  getOutcome(backend.callFunction(null, 'completeSecondStep', { challengeToken, code }));
const signInWithCode = async (account, code) => submitCode(await submitPassword(account), code);
const listSessionIds = async ({ userId }) => Object.keys((await readDocument(SESSION_GRANTS_PATH, userId)).sessions);
const createReauthentication = async (account, secondStepCode) => ({
  reauthentication: await createPasswordReauthentication(account, secondStepCode),
});

async function createProtectedAccount() {
  const account = await backend.createAccount('Ana');
  await backend.createSession(account.userId);
  return { ...account, ...(await enableTwoStep(backend, account)) };
}

test('enabling revokes other sessions, stores no plaintext, and cannot be repeated', async () => {
  const account = await createProtectedAccount();
  expect(await submitPassword(account)).toEqual({ challengeToken: expect.any(String), lockRemainingMs: 0 });
  expect(await listSessionIds(account)).toEqual([account.sessionId]);
  expect(new Set(account.recoveryCodes).size).toBe(10);
  const storedText = JSON.stringify(await readDocument('twoStepSecrets', account.userId));
  expect([account.secret, ...account.recoveryCodes].filter((text) => storedText.includes(text))).toEqual([]);
  const request = await createReauthentication(account, account.recoveryCodes[0]);
  expect(await getOutcome(backend.callFunction(account, 'startTwoStepSetup', request))).toBe(
    'two-step-already-enabled',
  );
});

test('an authenticator code, a recovery code and a challenge each work once', async () => {
  const account = await createProtectedAccount();
  const [firstCode, secondCode] = account.recoveryCodes;
  const nextCode = generateTotpCode(account.secret, Date.now() + TOTP_STEP_MS);
  const challenge = await submitPassword(account);
  expect(await submitCode(challenge, account.setupCode)).toBe('second-step-invalid');
  expect(await submitCode(challenge, nextCode)).toBe('ok');
  expect(await submitCode(challenge, secondCode)).toBe('sign-in-challenge-expired');
  expect(await signInWithCode(account, nextCode)).toBe('second-step-invalid');
  expect(await signInWithCode(account, formatTypedCode(firstCode).toLowerCase())).toBe('ok');
  expect(await signInWithCode(account, firstCode)).toBe('second-step-invalid');
  expect(await backend.callFunction(account, 'getRecoveryCodeStatus', {})).toMatchObject({ unusedCount: 9 });
});

test('five failures lock sign-in for 15 minutes, also when they are parallel', async () => {
  const account = await createProtectedAccount();
  const challenge = await submitPassword(account);
  const outcomes = await Promise.all(range(6).map(() => submitCode(challenge, account.setupCode)));
  expect(countBy(outcomes, String)).toEqual({ 'second-step-invalid': 4, 'second-step-locked': 2 });
  advanceClock(14 * MINUTE_MS);
  const lockError = await backend
    .callFunction(null, 'completeSecondStep', { ...challenge, code: account.recoveryCodes[0] })
    .catch((error) => error);
  expect(lockError).toMatchObject({ code: 'second-step-locked', values: { remainingMinutes: 1 } });
  advanceClock(MINUTE_MS);
  expect(await submitCode(challenge, generateTotpCode(account.secret, clock.getTime()))).toBe('ok');
});

test('a challenge ends after 20 minutes, and with a password change', async () => {
  const account = await createProtectedAccount();
  advanceClock(-MINUTE_MS);
  const challenge = await submitPassword(account);
  advanceClock(20 * MINUTE_MS);
  expect(await submitCode(challenge, account.recoveryCodes[0])).toBe('sign-in-challenge-expired');
  advanceClock(-19 * MINUTE_MS);
  const request = await createReauthentication(account, account.recoveryCodes[1]);
  await backend.callFunction(account, 'changePassword', { ...request, newPassword: 'a new password' });
  expect(await submitCode(challenge, account.recoveryCodes[0])).toBe('sign-in-challenge-expired');
});

test('regenerating and disabling need the owner’s password and the second step', async () => {
  const account = await createProtectedAccount();
  const otherAccount = await backend.createAccount('Bo');
  const callWithProof = async (name, proofAccount, code) =>
    backend.callFunction(account, name, await createReauthentication(proofAccount, code));
  for (const name of ['regenerateRecoveryCodes', 'disableTwoStep']) {
    expect(await getOutcome(callWithProof(name, otherAccount, account.recoveryCodes[0]))).toBe('credentials-invalid');
    expect(await getOutcome(callWithProof(name, account, null))).toBe('second-step-required');
  }
  const { recoveryCodes } = await callWithProof('regenerateRecoveryCodes', account, account.recoveryCodes[0]);
  expect(await signInWithCode(account, account.recoveryCodes[1])).toBe('second-step-invalid');
  await callWithProof('disableTwoStep', account, recoveryCodes[0]);
  expect(await submitPassword(account)).toHaveProperty('customToken');
  expect(await readDocument('twoStepSecrets', account.userId)).toBeUndefined();
});

test('a password change keeps only the caller’s session, also after the next sign-in', async () => {
  advanceClock(-MINUTE_MS);
  const account = await backend.createAccount('Ana');
  advanceClock(MINUTE_MS);
  await backend.createSession(account.userId);
  const request = await createReauthentication(account, null);
  await backend.callFunction(account, 'changePassword', { ...request, newPassword: 'a new password' });
  expect(await listSessionIds(account)).toEqual([account.sessionId]);
  expect(await fetchPasswordToken(account.email)).toBeUndefined();
  await submitPassword(account, 'a new password');
  expect(await listSessionIds(account)).toContain(account.sessionId);
});

describe('the setup', () => {
  let account, otherDevice;
  const startSetup = async (proofAccount = account, caller = account) =>
    backend.callFunction(caller, 'startTwoStepSetup', await createReauthentication(proofAccount, null));
  const submitSetupCode = (secret, caller = account) =>
    backend.callFunction(caller, 'enableTwoStep', { code: generateTotpCode(secret, clock.getTime()) });
  const replaceCodes = (caller = account) =>
    backend.callFunction(caller, 'regenerateRecoveryCodes', { reauthentication: null });

  beforeEach(async () => {
    account = await backend.createAccount('Ana');
    otherDevice = await backend.createSession(account.userId);
  });

  test('needs the owner’s password, given on the same device within 30 minutes', async () => {
    expect(await getOutcome(backend.callFunction(account, 'startTwoStepSetup', {}))).toBe('invalid-request');
    expect(await getOutcome(startSetup(await backend.createAccount('Bo')))).toBe('credentials-invalid');
    const { secret } = await startSetup();
    expect(await backend.callFunction(otherDevice, 'getTwoStepSetup', {})).toBeNull();
    expect(await getOutcome(submitSetupCode(secret, otherDevice))).toBe('two-step-setup-expired');
    advanceClock(30 * MINUTE_MS);
    expect(await getOutcome(submitSetupCode(secret))).toBe('two-step-setup-expired');
  });

  test('keeps its key when it is opened or started again, and says when another device has replaced it', async () => {
    const setup = await startSetup();
    expect(await backend.callFunction(account, 'getTwoStepSetup', {})).toEqual(setup);
    expect(await startSetup()).toEqual(setup);
    await startSetup(account, otherDevice);
    expect(await getOutcome(submitSetupCode(setup.secret))).toBe('two-step-setup-expired');
  });

  test('gives its session new recovery codes until the user has saved a set', async () => {
    const { secret } = await startSetup();
    const lostResponse = await submitSetupCode(secret);
    expect((await submitSetupCode(secret)).recoveryCodes).toHaveLength(10);
    expect(await backend.callFunction(account, 'getRecoveryCodeStatus', {})).toMatchObject({ isSaved: false });
    expect(await getOutcome(replaceCodes(await backend.createSession(account.userId)))).toBe('recent-sign-in-required');
    const { recoveryCodes } = await replaceCodes();

    await backend.callFunction(account, 'confirmRecoveryCodesSaved', {});
    expect(await backend.callFunction(account, 'getRecoveryCodeStatus', {})).toMatchObject({ isSaved: true });
    expect(await getOutcome(replaceCodes())).toBe('recent-sign-in-required');
    expect(await getOutcome(submitSetupCode(secret))).toBe('two-step-already-enabled');
    expect(await signInWithCode(account, lostResponse.recoveryCodes[0])).toBe('second-step-invalid');
    expect(await signInWithCode(account, recoveryCodes[0])).toBe('ok');
  });
});
