// ─── ssoSetup ────────────────────────────────────────────────────────────────
// An admin's steps to company SSO: save the connection, prove the domain, pass a test sign-in, and turn it on or off.

import { randomUUID } from 'node:crypto';
import { pick } from 'es-toolkit';
import { HOUR_MS } from '@domain/common/durations';
import { DomainError } from '@domain/common/errors';
import { getVerificationRecord, type SsoConnectionInput } from '@domain/sso/ssoConnection';
import { WORKSPACES_PATH } from '@domain/workspaces/workspace';
import { ensurePasswordUser } from '../auth/identities';
import { recordAuditEntry } from '../common/auditLog';
import type { CallableHandler } from '../common/callable';
import { getCollection, requireData } from '../common/collections';
import type { Dependencies } from '../common/dependencies';
import { consumeRateLimit, type RateLimit } from '../common/rateLimit';
import { encryptSecret } from '../common/secretEncryption';
import { getCallbackUrl, getConnectionRecords, queryActiveDomain } from './connectionStore';
import { connectProvider } from './connectProvider';
import { confirmIdentity, findLinkedAccount, findMemberByEmail } from './ssoAccounts';
import { redeemSsoCode, startAttempt } from './ssoAttempts';
import { addConfirmationsToSession } from './ssoConfirmations';
import { applySsoPolicy } from './ssoPolicy';

const LOOKUP_RATE_LIMIT: RateLimit = { name: 'ssoSetupLookup', maxAttemptCount: 100, windowMs: HOUR_MS };
const VISIBLE_FIELDS = ['protocol', 'domain', 'metadataUrl', 'metadataFile', 'clientId'] as const;

export const getSsoSetup: CallableHandler<'getSsoSetup'> = async ({ workspaceId }, context) => {
  const callbackUrl = getCallbackUrl(context, workspaceId);
  const record = (await getConnectionRecords(context).doc(workspaceId).get()).data();
  if (!record) return { callbackUrl, connection: null, isDomainVerified: false, isTested: false, isActive: false };
  return {
    callbackUrl,
    connection: pick(record.draft, VISIBLE_FIELDS),
    isDomainVerified: record.verifiedDomain === record.draft.domain,
    isTested: record.testedSessionId === context.caller.sessionId,
    isActive: record.active?.revision === record.draft.revision,
  };
};

async function resolveClientSecret(
  dependencies: Dependencies,
  workspaceId: string,
  { protocol, metadataUrl, clientId, clientSecret }: SsoConnectionInput,
): Promise<string | null> {
  if (protocol === 'saml') return null;
  if (clientSecret !== '') return encryptSecret(dependencies, workspaceId, clientSecret);
  const storedDraft = (await getConnectionRecords(dependencies).doc(workspaceId).get()).data()?.draft;
  // With another metadataUrl, the stored secret would be sent to a server of the admin's choice.
  if (
    storedDraft?.metadataUrl !== metadataUrl ||
    storedDraft.clientId !== clientId ||
    storedDraft.encryptedClientSecret === null
  ) {
    throw new DomainError('sso-client-secret-required');
  }
  return storedDraft.encryptedClientSecret;
}

export const saveSsoConnection: CallableHandler<'saveSsoConnection'> = async ({ workspaceId, connection }, context) => {
  await consumeRateLimit(context, LOOKUP_RATE_LIMIT, context.caller.userId);
  const draft = {
    ...pick(connection, VISIBLE_FIELDS),
    workspaceId,
    revision: randomUUID(),
    encryptedClientSecret: await resolveClientSecret(context, workspaceId, connection),
  };
  await connectProvider(context, draft, draft.metadataFile ? 'sso-metadata-file-invalid' : 'sso-metadata-invalid');
  const reference = getConnectionRecords(context).doc(workspaceId);
  await context.firestore.runTransaction(async (transaction) => {
    const { active = null, verifiedDomain = null } = (await transaction.get(reference)).data() ?? {};
    transaction.set(reference, { id: workspaceId, active, draft, verifiedDomain, testedSessionId: null });
    recordAuditEntry(context, transaction, {
      workspaceId,
      action: 'ssoConfigured',
      actorId: context.caller.userId,
      subject: draft.domain,
    });
  });
};

export const verifySsoDomain: CallableHandler<'verifySsoDomain'> = async ({ workspaceId }, context) => {
  await consumeRateLimit(context, LOOKUP_RATE_LIMIT, context.caller.userId);
  const reference = getConnectionRecords(context).doc(workspaceId);
  const { domain } = requireData(await reference.get()).draft;
  const { name, value } = getVerificationRecord(workspaceId, domain);
  const records = await context.resolveTxtRecords(name).catch((error: unknown) => {
    throw new DomainError('sso-record-missing', `The TXT query for ${name} failed: ${String(error)}`);
  });
  if (!records.some((chunks) => chunks.join('').trim() === value)) throw new DomainError('sso-record-missing');
  await reference.update({ verifiedDomain: domain });
};

export const startSsoTest: CallableHandler<'startSsoTest'> = async ({ workspaceId, ...start }, context) => {
  const { draft, verifiedDomain } = requireData(await getConnectionRecords(context).doc(workspaceId).get());
  if (verifiedDomain !== draft.domain) throw new DomainError('sso-setup-incomplete');
  return startAttempt(context, draft, start, { purpose: 'test', sessionId: context.caller.sessionId });
};

/**
 * Links the tested identity to the admin, who can then sign in even if their own email is outside the domain. Their
 * session keeps the workspace when SSO is turned on.
 */
export const completeSsoTest: CallableHandler<'completeSsoTest'> = async ({ workspaceId, ...proof }, context) => {
  const { userId, sessionId } = context.caller;
  const intent = { purpose: 'test', sessionId } as const;
  const { ssoConfirmationIds } = await redeemSsoCode(context, proof, intent, async (transaction, signIn) => {
    if (signIn.connection.workspaceId !== workspaceId) {
      throw new DomainError('sso-refused', `code was not issued for workspaceId ${workspaceId}`);
    }
    const accounts = [
      await findLinkedAccount(context, transaction, signIn),
      await findMemberByEmail(context, transaction, signIn),
    ];
    if (accounts.some((account) => account && account.user.id !== userId))
      throw new DomainError('sso-account-mismatch');
    transaction.update(getConnectionRecords(context).doc(workspaceId), { testedSessionId: sessionId });
    return confirmIdentity(context, transaction, signIn, userId);
  });
  await addConfirmationsToSession(context, context.caller, ssoConfirmationIds);
};

export const enableSso: CallableHandler<'enableSso'> = async ({ workspaceId }, context) => {
  const { firestore, caller } = context;
  const reference = getConnectionRecords(context).doc(workspaceId);
  const { draft, testedSessionId } = requireData(await reference.get());
  if (testedSessionId !== caller.sessionId) throw new DomainError('sso-setup-incomplete');
  await firestore.runTransaction(async (transaction) => {
    const claims = await transaction.get(queryActiveDomain(context, draft.domain));
    if (claims.docs.some(({ id }) => id !== workspaceId)) throw new DomainError('sso-domain-taken');
    transaction.update(reference, { active: draft });
    transaction.update(getCollection(firestore, WORKSPACES_PATH).doc(workspaceId), {
      ssoConfig: pick(draft, ['protocol', 'metadataUrl', 'domain']),
    });
    recordAuditEntry(context, transaction, {
      workspaceId,
      action: 'ssoEnabled',
      actorId: caller.userId,
      subject: draft.domain,
    });
  });
  await applySsoPolicy(context, workspaceId);
};

/** `actorId` is null for the operator. */
export async function deactivateSso(
  dependencies: Dependencies,
  workspaceId: string,
  actorId: string | null,
): Promise<void> {
  const { firestore } = dependencies;
  const batch = firestore.batch();
  recordAuditEntry(dependencies, batch, { workspaceId, action: 'ssoDisabled', actorId });
  await batch
    .update(getConnectionRecords(dependencies).doc(workspaceId), { active: null, testedSessionId: null })
    .update(getCollection(firestore, WORKSPACES_PATH).doc(workspaceId), { ssoConfig: null })
    .commit();
  await applySsoPolicy(dependencies, workspaceId);
}

export const disableSso: CallableHandler<'disableSso'> = async ({ workspaceId }, context) => {
  const { caller } = context;
  const reference = getConnectionRecords(context).doc(workspaceId);
  if (!(await reference.get()).data()?.active) return;
  if (!(await ensurePasswordUser(context, caller.userId, caller.member.email)))
    throw new DomainError('sso-admin-lockout');
  await deactivateSso(context, workspaceId, caller.userId);
};
