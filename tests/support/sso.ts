// ─── sso ─────────────────────────────────────────────────────────────────────
// Runs the SSO setup and sign-in of the functions against the in-process providers.

import { randomUUID } from 'node:crypto';
import { SESSION_GRANTS_PATH } from '@domain/auth/sessionGrants';
import { DomainError } from '@domain/common/errors';
import { LocalBackend } from '@dev/seed/localBackend';
import { hashText } from '@functions/common/crypto';
import { processSsoResponse } from '@functions/sso/ssoCallback';
import { clock, fetchPasswordToken, readDocument } from './functions';
import { createProviderResponse, fetchFromProvider, OIDC_CLIENT, PROVIDER_URLS } from './identityProviders';

const codeVerifier = 'v'.repeat(64);

export const ssoBackend = new LocalBackend({ clock, fetchOutbound: fetchFromProvider });
export const callFunction = ssoBackend.callFunction.bind(ssoBackend);
export const device = { name: 'iPhone', platform: 'ios' };
export const SSO_START = { codeChallenge: hashText(codeVerifier), platform: 'ios' };

export async function submitResponse(workspaceId, parameters) {
  const returnUrl = await processSsoResponse(ssoBackend.dependencies, workspaceId, parameters);
  if (returnUrl === null) throw new DomainError('not-found');
  const { code, error, reason } = Object.fromEntries(new URL(returnUrl).searchParams);
  if (error) throw new DomainError(error, reason);
  return { code, codeVerifier };
}

export async function authorizeAttempt(workspaceId, attempt, options) {
  return submitResponse(workspaceId, await createProviderResponse((await attempt).authorizationUrl, options));
}

export const startSignIn = ({ domain }) => callFunction(null, 'startSso', { ...SSO_START, domain });
export const obtainProof = (company, options) => authorizeAttempt(company.workspaceId, startSignIn(company), options);
export const exchangeCode = (request) => callFunction(null, 'exchangeSsoCode', { ...request, device });
export const signInWithSso = (company, options) => obtainProof(company, options).then(exchangeCode);

export function saveConnection({ admin, workspaceId, domain }, protocol = 'oidc', overrides = {}) {
  const connection = { protocol, domain, metadataUrl: PROVIDER_URLS[protocol], ...OIDC_CLIENT, ...overrides };
  return callFunction(admin, 'saveSsoConnection', { workspaceId, connection });
}

export async function runTestSignIn({ admin, workspaceId, domain }, options = {}) {
  const attempt = callFunction(admin, 'startSsoTest', { ...SSO_START, workspaceId });
  const proof = await authorizeAttempt(workspaceId, attempt, { email: `ana@${domain}`, ...options });
  await callFunction(admin, 'completeSsoTest', { ...proof, workspaceId });
}

/** A workspace without SSO. The email of `member` is in `domain`, and that of `admin` is not. */
export async function createCompany(domain = `${randomUUID()}.test`) {
  const admin = await ssoBackend.createAccount('Ana');
  const member = await ssoBackend.createAccount('Bo', `${randomUUID()}@${domain}`);
  return { admin, member, domain, workspaceId: await ssoBackend.createWorkspace('Tidewater', admin, [member]) };
}

export async function setUpSso(company, protocol = 'oidc') {
  const { admin, workspaceId } = company;
  await saveConnection(company, protocol);
  await callFunction(admin, 'verifySsoDomain', { workspaceId });
  await runTestSignIn(company);
  await callFunction(admin, 'enableSso', { workspaceId });
  return company;
}

/** Undefined for a revoked session. */
export async function listGrantedWorkspaces({ userId, sessionId }) {
  return (await readDocument(SESSION_GRANTS_PATH, userId)).sessions[sessionId]?.workspaceIds;
}

export async function signInWithPassword({ email }, skipsSsoWorkspaces = true) {
  const passwordToken = await fetchPasswordToken(email);
  return callFunction(null, 'exchangePasswordToken', { passwordToken, device, skipsSsoWorkspaces });
}

/** A `domain` of null selects the provider that created the account. */
export async function addSsoToSession(session, { workspaceId, domain }, options, request = {}) {
  const attempt = callFunction(session, 'startSessionSso', { ...SSO_START, domain });
  const proof = await authorizeAttempt(workspaceId, attempt, options);
  return callFunction(session, 'addSsoToSession', { ...proof, ...request });
}

export async function addPasswordToSession(session, { email }) {
  return callFunction(session, 'addPasswordToSession', { passwordToken: await fetchPasswordToken(email) });
}

export async function obtainReauthenticationProof(session, { workspaceId }, options) {
  const attempt = callFunction(session, 'startSsoReauthentication', SSO_START);
  return { kind: 'sso', ...(await authorizeAttempt(workspaceId, attempt, options)) };
}

export function requestDeletion(session, proof, acknowledgedWorkspaceIds = []) {
  const reauthentication = { proof, secondStepCode: null };
  return callFunction(session, 'requestAccountDeletion', {
    confirmation: 'DELETE',
    reauthentication,
    acknowledgedWorkspaceIds,
  });
}

export async function createInviteCode({ admin, workspaceId }) {
  return (await callFunction(admin, 'createInvite', { workspaceId, lifetimeDays: 1 })).code;
}
