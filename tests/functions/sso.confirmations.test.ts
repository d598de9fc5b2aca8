import { SESSION_GRANTS_PATH } from '@domain/auth/sessionGrants';
import { DAY_MS, HOUR_MS } from '@domain/common/durations';
import { checkSsoConfirmations } from '@functions/sso/ssoConfirmations';
import { advanceClock, listDocuments, readDocument } from '../support/functions';
import { OKTA_ISSUER, refreshTokenState } from '../support/identityProviders';
import {
  addSsoToSession,
  callFunction,
  createCompany,
  device,
  listGrantedWorkspaces,
  runTestSignIn,
  saveConnection,
  setUpSso,
  signInWithSso,
  ssoBackend,
} from '../support/sso';

jest.mock('firebase-functions/logger');

let company;
let email;
let workspaceId;

beforeEach(async () => {
  // The checks then find no confirmation of another test file due.
  advanceClock(-60 * DAY_MS);
  refreshTokenState.isUnavailable = false;
  company = await setUpSso(await createCompany());
  ({ workspaceId } = company);
  email = `noor@${company.domain}`;
});

function runChecksAfter(durationMs) {
  advanceClock(durationMs);
  return checkSsoConfirmations(ssoBackend.dependencies);
}

const listConfirmations = ({ userId }) => listDocuments(`workspaces/${workspaceId}/members/${userId}/ssoConfirmations`);
const countRefreshRequests = () => refreshTokenState.requestedTokens.filter((token) => token.startsWith(email)).length;

test('a refresh token keeps a session beyond 7 days, until the provider disables the person', async () => {
  const session = await signInWithSso(company, { email, hasRefreshToken: true });
  const { code } = await callFunction(session, 'createLoginCode', {});
  const scannedSession = await callFunction(null, 'exchangeLoginCode', { code, device });
  expect(JSON.stringify(await listConfirmations(session))).not.toContain(email);
  await Promise.all([runChecksAfter(5 * DAY_MS), runChecksAfter(0)]);
  await runChecksAfter(5 * DAY_MS);
  expect(countRefreshRequests()).toBe(2);
  expect(await listGrantedWorkspaces(scannedSession)).toEqual([workspaceId]);

  refreshTokenState.disabledSubjects.add(email);
  await runChecksAfter(HOUR_MS);
  const { sessions, endedSessions } = await readDocument(SESSION_GRANTS_PATH, session.userId);
  expect(sessions).toEqual({});
  expect(endedSessions.map(({ reason }) => reason)).toEqual(['ssoExpired', 'ssoExpired']);
  expect(await listConfirmations(session)).toEqual([]);
});

test.each([
  ['no refresh token', {}, false],
  [
    'a refresh token that lasts 30 minutes',
    { hasRefreshToken: true, tokenResponse: { refresh_expires_in: 1800 } },
    false,
  ],
  ['a provider that is unavailable', { hasRefreshToken: true }, true],
])('with %s a session lasts 7 days', async (_name, options, isUnavailable) => {
  const session = await signInWithSso(company, { email, ...options });
  refreshTokenState.isUnavailable = isUnavailable;
  await runChecksAfter(7 * DAY_MS - HOUR_MS / 2);
  expect(await listGrantedWorkspaces(session)).toEqual([workspaceId]);
  await runChecksAfter(HOUR_MS / 2);
  expect(await listGrantedWorkspaces(session)).toBeUndefined();
  expect((await signInWithSso(company, { email })).userId).toBe(session.userId);
});

test('a session with a password loses only the SSO workspace, and SSO restores it', async () => {
  const { member } = company;
  const otherWorkspaceId = await ssoBackend.createWorkspace('Book club', member);
  await addSsoToSession(member, company, { email: member.email });
  await runChecksAfter(7 * DAY_MS);
  expect(await listGrantedWorkspaces(member)).toEqual([otherWorkspaceId]);
  await addSsoToSession(member, company, { email: member.email });
  expect(await listGrantedWorkspaces(member)).toEqual([workspaceId, otherWorkspaceId]);
});

test('a refresh token is sent to no other provider, and is deleted after the last sign-out', async () => {
  const session = await signInWithSso(company, { email, hasRefreshToken: true });
  await saveConnection(company, 'oidc', { metadataUrl: OKTA_ISSUER });
  await runTestSignIn(company, { issuer: OKTA_ISSUER });
  await callFunction(company.admin, 'enableSso', { workspaceId });
  await runChecksAfter(HOUR_MS);
  expect(countRefreshRequests()).toBe(0);
  expect(await listGrantedWorkspaces(session)).toEqual([workspaceId]);

  await callFunction(session, 'revokeSession', { sessionId: session.sessionId });
  await runChecksAfter(HOUR_MS);
  expect(await listConfirmations(session)).toEqual([]);
});

test('a SAML session ends at the provider’s SessionNotOnOrAfter', async () => {
  const samlCompany = await setUpSso(await createCompany(), 'saml');
  const sessionEndTime = ssoBackend.dependencies.clock.getTime() + 8 * HOUR_MS;
  const session = await signInWithSso(samlCompany, { email: `noor@${samlCompany.domain}`, sessionEndTime });
  await runChecksAfter(7 * HOUR_MS);
  expect(await listGrantedWorkspaces(session)).toEqual([samlCompany.workspaceId]);
  await runChecksAfter(HOUR_MS);
  expect((await readDocument(SESSION_GRANTS_PATH, session.userId)).sessions).toEqual({});
});
