// ─── appConnections ──────────────────────────────────────────────────────────
// Issues and revokes an app's secrets, and sets the addresses to which its events and commands are sent.

import { randomBytes } from 'node:crypto';
import { omit, sortBy, uniq } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';
import { canReadConversation } from '@domain/access/conversationAccess';
import { MAX_APP_COMMAND_COUNT, type AppKey } from '@domain/apps/app';
import type { AuditAction } from '@domain/audit/auditEntry';
import { DomainError } from '@domain/common/errors';
import type { CallableHandler, CallContext, MemberCaller } from '../common/callable';
import { getCollection } from '../common/collections';
import { hashText } from '../common/crypto';
import { encryptSecret } from '../common/secretEncryption';
import { loadReadableConversation } from '../conversations/conversationStore';
import { changeApp, requireAppContext } from './appAdministration';
import { verifyEventUrl } from './appEvents';
import { generateSecret, getAppChannelsQuery, getAppReference, getAppsPath, type StoredApp } from './appStore';

function updateApp(
  context: CallContext<MemberCaller>,
  key: AppKey,
  action: AuditAction,
  getChanges: (app: StoredApp, transaction: Transaction) => Partial<StoredApp> | Promise<Partial<StoredApp>>,
): Promise<void> {
  return changeApp(context, key, action, async (transaction, app) => {
    transaction.set(getAppReference(context.firestore, key), { ...app, ...(await getChanges(app, transaction)) });
  });
}

/** An app's token, events and commands all give read access to its channels. */
async function assertCanReadAppChannels(
  { firestore, caller }: CallContext<MemberCaller>,
  transaction: Transaction,
  key: AppKey,
): Promise<void> {
  const { docs } = await transaction.get(getAppChannelsQuery(firestore, key));
  if (docs.some((document) => !canReadConversation(caller.member, document.data())))
    throw new DomainError('app-private-channel');
}

export const rotateWebhookUrl: CallableHandler<'rotateWebhookUrl'> = async (key, context) => {
  const { workspaceId, appId, conversationId } = key;
  const { APPS_URL } = context.getAppSettings();
  await loadReadableConversation(context, key);
  await loadReadableConversation(await requireAppContext(context, key), key);
  const secret = generateSecret();
  await updateApp(context, key, 'webhookCreated', ({ webhookHashes }) => ({
    webhookHashes: { ...webhookHashes, [conversationId]: hashText(secret) },
  }));
  return { secret: `${APPS_URL}/services/${workspaceId}/${appId}/${conversationId}/${secret}` };
};

export const revokeWebhookUrl: CallableHandler<'revokeWebhookUrl'> = (key, context) =>
  updateApp(context, key, 'webhookDeleted', ({ webhookHashes }) => ({
    webhookHashes: omit(webhookHashes, [key.conversationId]),
  }));

export const rotateAppCredentials: CallableHandler<'rotateAppCredentials'> = async (key, context) => {
  const token = `xoxb-${key.workspaceId}-${key.appId}-${generateSecret()}`;
  const signingSecret = randomBytes(16).toString('hex');
  await updateApp(context, key, 'appSecretReplaced', async (_app, transaction) => {
    await assertCanReadAppChannels(context, transaction, key);
    return {
      tokenHash: hashText(token),
      encryptedSigningSecret: encryptSecret(context, key.appId, signingSecret),
      tokenIssuedAt: context.clock.getTime(),
    };
  });
  return { token, signingSecret };
};

export const revokeAppCredentials: CallableHandler<'revokeAppCredentials'> = (key, context) =>
  updateApp(context, key, 'appChanged', () => ({ tokenHash: null, encryptedSigningSecret: null, eventUrl: null }));

export const setAppEvents: CallableHandler<'setAppEvents'> = async ({ eventUrl, eventTypes, ...key }, context) => {
  const appContext = await requireAppContext(context, key);
  if (eventUrl !== null && eventUrl !== appContext.app.eventUrl) await verifyEventUrl(appContext, eventUrl);
  await updateApp(context, key, 'appChanged', async (_app, transaction) => {
    if (eventUrl !== null) await assertCanReadAppChannels(context, transaction, key);
    return { eventUrl, eventTypes: uniq(eventTypes) };
  });
};

export const setAppCommand: CallableHandler<'setAppCommand'> = ({ workspaceId, appId, ...command }, context) =>
  updateApp(context, { workspaceId, appId }, 'appChanged', async (app, transaction) => {
    if (app.tokenHash === null) throw new DomainError('app-credentials-required');
    await assertCanReadAppChannels(context, transaction, { workspaceId, appId });
    const { docs } = await transaction.get(getCollection(context.firestore, getAppsPath(workspaceId)));
    const otherCommands = docs.filter(({ id }) => id !== appId).flatMap((document) => document.data().commands);
    if (otherCommands.some(({ name }) => name === command.name)) throw new DomainError('app-command-taken');
    const commands = [...app.commands.filter(({ name }) => name !== command.name), command];
    if (commands.length > MAX_APP_COMMAND_COUNT) throw new DomainError('app-command-limit');
    return { commands: sortBy(commands, ['name']) };
  });

export const removeAppCommand: CallableHandler<'removeAppCommand'> = ({ name, ...key }, context) =>
  updateApp(context, key, 'appChanged', ({ commands }) => ({
    commands: commands.filter((command) => command.name !== name),
  }));
