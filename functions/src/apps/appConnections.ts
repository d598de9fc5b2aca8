// ─── appConnections ──────────────────────────────────────────────────────────
// Issues and revokes an app's secrets, and sets the addresses to which its events and commands go.

import { randomBytes } from 'node:crypto';
import { sortBy, uniq } from 'es-toolkit';
import { FieldPath, FieldValue } from 'firebase-admin/firestore';
import { MAX_APP_COMMAND_COUNT } from '@domain/apps/app';
import { DomainError } from '@domain/common/errors';
import type { CallableHandler } from '../common/callable';
import { getCollection, requireData } from '../common/collections';
import { hashText } from '../common/crypto';
import { encryptSecret } from '../common/secretEncryption';
import { loadReadableConversation } from '../conversations/conversationStore';
import { requireAppContext } from './appAdministration';
import { verifyEventUrl } from './appEvents';
import { generateSecret, getAppReference, getAppsPath } from './appStore';

export const rotateWebhookUrl: CallableHandler<'rotateWebhookUrl'> = async (key, context) => {
  const { workspaceId, appId, conversationId } = key;
  const { APPS_URL } = context.getAppSettings();
  await loadReadableConversation(context, key);
  await loadReadableConversation(await requireAppContext(context, key), key);
  const secret = generateSecret();
  const field = new FieldPath('webhookHashes', conversationId);
  await getAppReference(context.firestore, key).update(field, hashText(secret));
  return { secret: `${APPS_URL}/services/${workspaceId}/${appId}/${conversationId}/${secret}` };
};

export const revokeWebhookUrl: CallableHandler<'revokeWebhookUrl'> = async (key, context) => {
  await requireAppContext(context, key);
  const field = new FieldPath('webhookHashes', key.conversationId);
  await getAppReference(context.firestore, key).update(field, FieldValue.delete());
};

export const rotateAppCredentials: CallableHandler<'rotateAppCredentials'> = async (key, context) => {
  await requireAppContext(context, key);
  const token = `xoxb-${key.workspaceId}-${key.appId}-${generateSecret()}`;
  const signingSecret = randomBytes(16).toString('hex');
  await getAppReference(context.firestore, key).update({
    tokenHash: hashText(token),
    encryptedSigningSecret: encryptSecret(context, key.appId, signingSecret),
  });
  return { token, signingSecret };
};

export const revokeAppCredentials: CallableHandler<'revokeAppCredentials'> = async (key, context) => {
  await requireAppContext(context, key);
  const changes = { tokenHash: null, encryptedSigningSecret: null, eventUrl: null };
  await getAppReference(context.firestore, key).update(changes);
};

export const setAppEvents: CallableHandler<'setAppEvents'> = async ({ eventUrl, eventTypes, ...key }, context) => {
  const appContext = await requireAppContext(context, key);
  if (eventUrl !== null && eventUrl !== appContext.app.eventUrl) await verifyEventUrl(appContext, eventUrl);
  await getAppReference(context.firestore, key).update({ eventUrl, eventTypes: uniq(eventTypes) });
};

export const setAppCommand: CallableHandler<'setAppCommand'> = ({ workspaceId, appId, ...command }, { firestore }) =>
  firestore.runTransaction(async (transaction) => {
    const { docs } = await transaction.get(getCollection(firestore, getAppsPath(workspaceId)));
    const snapshot = docs.find(({ id }) => id === appId);
    if (!snapshot) throw new DomainError('not-found', `appId ${appId} does not exist`);
    if (snapshot.data().tokenHash === null) throw new DomainError('app-credentials-required');
    const otherCommands = docs.filter(({ id }) => id !== appId).flatMap((document) => document.data().commands);
    if (otherCommands.some(({ name }) => name === command.name)) throw new DomainError('app-command-taken');
    const commands = [...snapshot.data().commands.filter(({ name }) => name !== command.name), command];
    if (commands.length > MAX_APP_COMMAND_COUNT) throw new DomainError('app-command-limit');
    transaction.update(snapshot.ref, { commands: sortBy(commands, ['name']) });
  });

export const removeAppCommand: CallableHandler<'removeAppCommand'> = ({ name, ...key }, { firestore }) =>
  firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(getAppReference(firestore, key));
    transaction.update(snapshot.ref, {
      commands: requireData(snapshot).commands.filter((command) => command.name !== name),
    });
  });
