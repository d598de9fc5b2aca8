// ─── ssoConfirmations ────────────────────────────────────────────────────────
// Records that a provider has confirmed a member, renews that with a refresh token, and ends it when it expires.

import { memoize } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';
import { warn } from 'firebase-functions/logger';
import { SESSION_GRANTS_PATH } from '@domain/auth/sessionGrants';
import { DAY_MS, HOUR_MS } from '@domain/common/durations';
import { SSO_CONFIRMATION_LIFETIME_DAYS } from '@domain/sso/ssoConnection';
import { rebuildSessionGrants, addSessionProof } from '../auth/sessions';
import {
  getSsoConfirmations,
  SSO_CONFIRMATIONS_COLLECTION_ID,
  type SsoConfirmation,
} from '../auth/ssoConfirmationStore';
import { getCollection, getCollectionGroup } from '../common/collections';
import { hashText } from '../common/crypto';
import type { Dependencies } from '../common/dependencies';
import { decryptSecret, encryptSecret } from '../common/secretEncryption';
import { getConnectionRecords, type SsoConnection } from './connectionStore';
import { connectProvider } from './connectProvider';
import type { ProtocolClient, SsoAssertion } from './protocolClient';

type ConfirmationKey = Pick<SsoConfirmation, 'id' | 'userId'>;
type ProviderLoader = (workspaceId: string) => Promise<{ connection: SsoConnection; client: ProtocolClient } | null>;

const CHECK_INTERVAL_MS = HOUR_MS;
const CHECK_BATCH_SIZE = 25;
const MAX_BATCH_COUNT = 40;

export function writeConfirmation(
  dependencies: Dependencies,
  transaction: Transaction,
  connection: SsoConnection,
  { id, userId }: ConfirmationKey,
  { refreshToken, sessionEndTime = Infinity }: Pick<SsoAssertion, 'refreshToken' | 'sessionEndTime'>,
): void {
  const { workspaceId } = connection;
  const now = dependencies.clock.getTime();
  const expiresAt = Math.min(now + SSO_CONFIRMATION_LIFETIME_DAYS * DAY_MS, sessionEndTime);
  transaction.set(getSsoConfirmations(dependencies, { workspaceId, userId }).doc(id), {
    id,
    workspaceId,
    userId,
    refreshToken:
      refreshToken === null
        ? null
        : { encryptedValue: encryptSecret(dependencies, id, refreshToken), clientKey: getClientKey(connection) },
    nextCheckAt: refreshToken === null ? expiresAt : now + CHECK_INTERVAL_MS,
    expiresAt,
  });
}

/** Lets the session open the workspaces of `ssoConfirmationIds`, beside those that it opens already. */
export function addConfirmationsToSession(
  dependencies: Dependencies,
  caller: { userId: string; sessionId: string },
  ssoConfirmationIds: Record<string, string>,
): Promise<void> {
  return addSessionProof(dependencies, caller, { hasPasswordProof: false, ssoConfirmationIds });
}

function getClientKey({ metadataUrl, clientId }: SsoConnection): string {
  return hashText(JSON.stringify([metadataUrl, clientId]));
}

/** Runs `writeChanges` unless a sign-in or a parallel check has changed `expected`, and returns whether it ran. */
function writeIfUnchanged(
  dependencies: Dependencies,
  expected: SsoConfirmation,
  writeChanges: (transaction: Transaction) => unknown,
): Promise<boolean> {
  return dependencies.firestore.runTransaction(async (transaction) => {
    const storedConfirmation = (
      await transaction.get(getSsoConfirmations(dependencies, expected).doc(expected.id))
    ).data();
    const isUnchanged =
      storedConfirmation?.nextCheckAt === expected.nextCheckAt && storedConfirmation.expiresAt === expected.expiresAt;
    if (isUnchanged) writeChanges(transaction);
    return isUnchanged;
  });
}

/** The document is deleted last, so a later run completes an interrupted one. */
async function revokeConfirmation(dependencies: Dependencies, confirmation: SsoConfirmation): Promise<void> {
  const reference = getSsoConfirmations(dependencies, confirmation).doc(confirmation.id);
  const expiredConfirmation = { ...confirmation, refreshToken: null, expiresAt: 0 };
  await writeIfUnchanged(dependencies, confirmation, (transaction) => transaction.set(reference, expiredConfirmation));
  await rebuildSessionGrants(dependencies, confirmation.userId);
  await writeIfUnchanged(dependencies, expiredConfirmation, (transaction) => transaction.delete(reference));
}

async function isConfirmationUsed(
  { firestore }: Dependencies,
  { id, workspaceId, userId }: SsoConfirmation,
): Promise<boolean> {
  const grants = (await getCollection(firestore, SESSION_GRANTS_PATH).doc(userId).get()).data();
  return Object.values(grants?.sessions ?? {}).some(({ ssoConfirmationIds }) => ssoConfirmationIds[workspaceId] === id);
}

async function checkConfirmation(
  dependencies: Dependencies,
  dueConfirmation: SsoConfirmation,
  loadProvider: ProviderLoader,
): Promise<void> {
  const now = dependencies.clock.getTime();
  const isExpired = dueConfirmation.expiresAt <= now;
  // The lease prevents a concurrent run from redeeming a rotating refresh token twice, which would revoke it.
  const leasedConfirmation = {
    ...dueConfirmation,
    nextCheckAt: Math.min(now + CHECK_INTERVAL_MS, isExpired ? Infinity : dueConfirmation.expiresAt),
  };
  const reference = getSsoConfirmations(dependencies, dueConfirmation).doc(dueConfirmation.id);
  if (
    !(await writeIfUnchanged(dependencies, dueConfirmation, (transaction) =>
      transaction.set(reference, leasedConfirmation),
    ))
  )
    return;
  if (isExpired || !(await isConfirmationUsed(dependencies, dueConfirmation)))
    return revokeConfirmation(dependencies, leasedConfirmation);

  const provider = await loadProvider(dueConfirmation.workspaceId);
  if (
    !provider?.client.redeemRefreshToken ||
    dueConfirmation.refreshToken?.clientKey !== getClientKey(provider.connection)
  )
    return;
  const nextToken = await provider.client.redeemRefreshToken(
    decryptSecret(dependencies, dueConfirmation.id, dueConfirmation.refreshToken.encryptedValue),
  );
  if (nextToken === null) return revokeConfirmation(dependencies, leasedConfirmation);
  await writeIfUnchanged(dependencies, leasedConfirmation, (transaction) =>
    writeConfirmation(dependencies, transaction, provider.connection, dueConfirmation, { refreshToken: nextToken }),
  );
}

/** A provider's outage ends no session: the check is repeated until the confirmation expires. */
export async function checkSsoConfirmations(dependencies: Dependencies): Promise<void> {
  const { firestore, clock } = dependencies;
  const loadProvider: ProviderLoader = memoize(async (workspaceId: string) => {
    const connection = (await getConnectionRecords(dependencies).doc(workspaceId).get()).data()?.active;
    return connection ? { connection, client: await connectProvider(dependencies, connection) } : null;
  });
  const dueQuery = getCollectionGroup<SsoConfirmation>(firestore, SSO_CONFIRMATIONS_COLLECTION_ID)
    .where('nextCheckAt', '<=', new Date(clock.getTime()))
    .limit(CHECK_BATCH_SIZE);
  for (let batchIndex = 0; batchIndex < MAX_BATCH_COUNT; batchIndex++) {
    const { docs } = await dueQuery.get();
    await Promise.all(
      docs.map((document) =>
        checkConfirmation(dependencies, document.data(), loadProvider).catch((error: unknown) =>
          warn('The check of an SSO confirmation failed', { path: document.ref.path, reason: String(error) }),
        ),
      ),
    );
    if (docs.length < CHECK_BATCH_SIZE) return;
  }
}
