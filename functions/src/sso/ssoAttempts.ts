// ─── ssoAttempts ─────────────────────────────────────────────────────────────
// A sign-in that has been redirected to the identity provider, and the one-time code that its verified response is
// exchanged for.

import { randomBytes, randomUUID } from 'node:crypto';
import type { Transaction } from 'firebase-admin/firestore';
import type { CollectionPath } from '@domain/common/documents';
import { MINUTE_MS } from '@domain/common/durations';
import { DomainError } from '@domain/common/errors';
import type { SsoProof, SsoStart } from '@domain/sso/ssoReturn';
import { getCollection } from '../common/collections';
import { hashText } from '../common/crypto';
import type { Dependencies } from '../common/dependencies';
import { runContendedTransaction } from '../common/optimisticWrites';
import { decryptSecret, encryptSecret } from '../common/secretEncryption';
import { getConnectionRecords, type SsoConnection, type SsoConnectionRecord } from './connectionStore';
import { connectProvider } from './connectProvider';
import type { AuthorizationOptions, AuthorizationRequest, SsoAssertion } from './protocolClient';

/** The permitted use of a code, and the session that may use it. */
type SsoIntent =
  { purpose: 'signIn'; sessionId: null } | { purpose: 'session' | 'test' | 'reauthentication'; sessionId: string };

type SsoBinding = SsoIntent & Omit<SsoStart, 'choosesAccount'> & Pick<SsoConnection, 'workspaceId' | 'revision'>;

export interface SsoAttempt {
  /** The hash of `request.state`. */
  id: string;
  binding: SsoBinding;
  request: AuthorizationRequest;
  expiresAt: number;
}

interface SsoCode {
  /** The hash of the code. */
  id: string;
  binding: SsoBinding;
  encryptedAssertion: string;
  expiresAt: number;
}

export interface VerifiedSignIn {
  connection: SsoConnection;
  assertion: SsoAssertion;
}

const SSO_ATTEMPTS_PATH: CollectionPath<SsoAttempt> = 'ssoAttempts';
const SSO_CODES_PATH: CollectionPath<SsoCode> = 'ssoCodes';
const ATTEMPT_LIFETIME_MS = 10 * MINUTE_MS;
/** Long enough to enter a password or an invite code. */
const CODE_LIFETIME_MS = 5 * MINUTE_MS;

/** Throws `sso-expired` if the connection has changed, or SSO was turned off, since the attempt began. */
export function selectConnection(record: SsoConnectionRecord | undefined, binding: SsoBinding): SsoConnection {
  const connection = binding.purpose === 'test' ? record?.draft : record?.active;
  if (connection?.revision !== binding.revision) {
    throw new DomainError('sso-expired', `revision ${binding.revision} is no longer in use`);
  }
  return connection;
}

/** Stores a new attempt, and returns the provider's URL for it. */
export async function createAttempt(
  dependencies: Dependencies,
  connection: SsoConnection,
  binding: SsoBinding,
  options: AuthorizationOptions,
): Promise<{ authorizationUrl: string }> {
  const request = {
    ...options,
    state: randomUUID(),
    nonce: randomUUID(),
    providerCodeVerifier: randomBytes(32).toString('base64url'),
  };
  const authorizationUrl = await (await connectProvider(dependencies, connection)).buildAuthorizationUrl(request);
  const id = hashText(request.state);
  await getCollection(dependencies.firestore, SSO_ATTEMPTS_PATH)
    .doc(id)
    .create({ id, binding, request, expiresAt: dependencies.clock.getTime() + ATTEMPT_LIFETIME_MS });
  return { authorizationUrl };
}

export function startAttempt(
  dependencies: Dependencies,
  connection: SsoConnection,
  { codeChallenge, platform, choosesAccount }: SsoStart,
  intent: SsoIntent,
): Promise<{ authorizationUrl: string }> {
  const { workspaceId, revision } = connection;
  const options: AuthorizationOptions =
    intent.purpose === 'reauthentication'
      ? { loginMode: 'fresh', requestsRefreshToken: false }
      : { loginMode: choosesAccount || intent.purpose === 'test' ? 'choose' : 'reuse', requestsRefreshToken: true };
  return createAttempt(
    dependencies,
    connection,
    { ...intent, codeChallenge, platform, workspaceId, revision },
    options,
  );
}

/** Deletes and returns the attempt, so that it accepts only one response. */
export function consumeAttempt({ firestore }: Dependencies, state: string): Promise<SsoAttempt | undefined> {
  const reference = getCollection(firestore, SSO_ATTEMPTS_PATH).doc(hashText(state));
  return firestore.runTransaction(async (transaction) => {
    const attempt = (await transaction.get(reference)).data();
    if (attempt) transaction.delete(reference);
    return attempt;
  });
}

export async function issueSsoCode(
  dependencies: Dependencies,
  binding: SsoBinding,
  assertion: SsoAssertion,
): Promise<string> {
  const code = randomUUID();
  const id = hashText(code);
  const encryptedAssertion = encryptSecret(dependencies, id, JSON.stringify(assertion));
  await getCollection(dependencies.firestore, SSO_CODES_PATH)
    .doc(id)
    .create({ id, binding, encryptedAssertion, expiresAt: dependencies.clock.getTime() + CODE_LIFETIME_MS });
  return code;
}

/** Runs `operation` in the transaction that deletes the code. If it throws, the code stays valid. */
export function redeemSsoCode<Result>(
  dependencies: Dependencies,
  { code, codeVerifier }: SsoProof,
  { purpose, sessionId }: SsoIntent,
  operation: (transaction: Transaction, signIn: VerifiedSignIn) => Promise<Result>,
): Promise<Result> {
  const { firestore, clock } = dependencies;
  const reference = getCollection(firestore, SSO_CODES_PATH).doc(hashText(code));
  return runContendedTransaction(firestore, async (transaction) => {
    const storedRecord = (await transaction.get(reference)).data();
    if (!storedRecord || storedRecord.expiresAt <= clock.getTime()) throw new DomainError('sso-expired');
    const { id, binding, encryptedAssertion } = storedRecord;
    if (
      binding.codeChallenge !== hashText(codeVerifier) ||
      binding.purpose !== purpose ||
      binding.sessionId !== sessionId
    ) {
      throw new DomainError('sso-refused', 'code was issued for another codeVerifier, purpose or sessionId');
    }
    const record = (await transaction.get(getConnectionRecords(dependencies).doc(binding.workspaceId))).data();
    const result = await operation(transaction, {
      connection: selectConnection(record, binding),
      assertion: JSON.parse(decryptSecret(dependencies, id, encryptedAssertion)) as SsoAssertion,
    });
    transaction.delete(reference);
    return result;
  });
}
