// ─── appAdministration ───────────────────────────────────────────────────────
// Creates, describes and deletes apps, and changes their name, picture and channels.

import { randomUUID } from 'node:crypto';
import { omit, pick, sortBy } from 'es-toolkit';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import { canReadConversation } from '@domain/access/conversationAccess';
import { MAX_APP_COUNT, type AppKey } from '@domain/apps/app';
import { APP_ID_PREFIX, APP_ID_RANDOM_LENGTH } from '@domain/apps/appId';
import type { AuditAction } from '@domain/audit/auditEntry';
import { DomainError } from '@domain/common/errors';
import { GENERAL_CHANNEL_ID, type ConversationKey } from '@domain/conversations/conversation';
import { buildMemberNameIndex } from '@domain/search/nameIndex';
import { getMembersPath, type Member } from '@domain/workspaces/workspace';
import { getMemberReference } from '../access/members';
import { recordAuditEntry } from '../common/auditLog';
import type { CallableHandler, CallContext, MemberCaller } from '../common/callable';
import { getCollection, requireData } from '../common/collections';
import { generateCode } from '../common/crypto';
import type { Dependencies } from '../common/dependencies';
import { loadDocumentsById } from '../common/loadDocumentsById';
import { runContendedTransaction } from '../common/optimisticWrites';
import {
  computeRemovalChanges,
  getConversationReference,
  loadReadableConversation,
  loadWritableConversation,
  updateConversation,
} from '../conversations/conversationStore';
import { postAppMessage } from './appMessages';
import {
  getAppChannelsQuery,
  getAppReference,
  getAppsPath,
  loadAppContext,
  type AppContext,
  type StoredApp,
} from './appStore';

const APP_ID_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ0123456789';

export async function requireAppContext(dependencies: Dependencies, key: AppKey): Promise<AppContext> {
  const context = await loadAppContext(dependencies, key);
  if (!context) throw new DomainError('not-found', `appId ${key.appId} does not exist`);
  return context;
}

function getAppMemberReference({ firestore }: Dependencies, key: AppKey): ReturnType<typeof getMemberReference> {
  return getMemberReference(firestore, { workspaceId: key.workspaceId, userId: key.appId });
}

/** Runs `writeChange` in a transaction that records `action` in the audit log. Throws `not-found` without the app. */
export function changeApp<Result>(
  context: CallContext<MemberCaller>,
  key: AppKey,
  action: AuditAction,
  writeChange: (transaction: Transaction, app: StoredApp, member: Member) => Result | Promise<Result>,
): Promise<Result> {
  return runContendedTransaction(context.firestore, async (transaction) => {
    const app = requireData(await transaction.get(getAppReference(context.firestore, key)));
    const member = requireData(await transaction.get(getAppMemberReference(context, key)));
    const result = await writeChange(transaction, app, member);
    const { workspaceId, displayName: subject } = member;
    recordAuditEntry(context, transaction, { workspaceId, action, actorId: context.caller.userId, subject });
    return result;
  });
}

export const listApps: CallableHandler<'listApps'> = async ({ workspaceId }, { firestore }) => {
  const apps = (await getCollection(firestore, getAppsPath(workspaceId)).get()).docs.map((document) => document.data());
  const appIds = apps.map(({ id }) => id);
  const members = await loadDocumentsById(firestore, getMembersPath(workspaceId), appIds);
  const summaries = apps.map((app) => ({
    ...pick(app, ['id', 'lastUsedAt', 'recentFailures']),
    name: members.get(app.id)?.displayName ?? '',
  }));
  return sortBy(summaries, [({ name }) => name.toLowerCase()]);
};

export const getAppDetails: CallableHandler<'getAppDetails'> = async (key, context) => {
  const { app, caller: appCaller } = await requireAppContext(context, key);
  const { docs } = await getAppChannelsQuery(context.firestore, key).get();
  const channels = docs
    .map((document) => document.data())
    .map((channel) => ({
      ...pick(channel, ['id', 'isPublic']),
      name: canReadConversation(context.caller.member, channel) ? channel.name : null,
      hasWebhook: Object.hasOwn(app.webhookHashes, channel.id),
    }));
  return {
    ...pick(app, ['id', 'lastUsedAt', 'recentFailures', 'eventUrl', 'eventTypes', 'commands']),
    name: appCaller.member.displayName,
    apiUrl: `${context.getAppSettings().APPS_URL}/api/`,
    hasToken: app.tokenHash !== null,
    channels: sortBy(channels, ['name']),
  };
};

export const createApp: CallableHandler<'createApp'> = async ({ workspaceId, name }, context) => {
  const { firestore, clock, caller } = context;
  // Throws `not-configured`, since no request could reach the app.
  context.getAppSettings();
  const appId = APP_ID_PREFIX + generateCode(APP_ID_ALPHABET, APP_ID_RANDOM_LENGTH);
  const profile = { displayName: name, email: '', avatarUrl: null };
  await firestore.runTransaction(async (transaction) => {
    const { size } = await transaction.get(firestore.collection(getAppsPath(workspaceId)).select());
    if (size >= MAX_APP_COUNT) throw new DomainError('app-limit');
    transaction.create(getAppReference(firestore, { workspaceId, appId }), {
      id: appId,
      workspaceId,
      tokenHash: null,
      encryptedSigningSecret: null,
      webhookHashes: {},
      eventUrl: null,
      eventTypes: ['app_mention'],
      commands: [],
      lastUsedAt: null,
      recentFailures: [],
    });
    transaction.create(getAppMemberReference(context, { workspaceId, appId }), {
      ...profile,
      ...buildMemberNameIndex(profile),
      id: appId,
      userId: appId,
      workspaceId,
      role: 'app',
      status: 'active',
      joinedAt: clock.getTime(),
      updatedAt: FieldValue.serverTimestamp(),
    });
    recordAuditEntry(context, transaction, {
      workspaceId,
      action: 'appCreated',
      actorId: caller.userId,
      subject: name,
    });
  });
  return { appId };
};

export const renameApp: CallableHandler<'renameApp'> = ({ name, ...key }, context) =>
  changeApp(context, key, 'appChanged', (transaction) => {
    transaction.update(getAppMemberReference(context, key), {
      displayName: name,
      ...buildMemberNameIndex({ displayName: name, email: '' }),
      updatedAt: FieldValue.serverTimestamp(),
    });
  });

export const setAppPicture: CallableHandler<'setAppPicture'> = async ({ jpegBase64, ...key }, context) => {
  const { objectStore } = context;
  await requireAppContext(context, key);
  const objectKey = `avatars/${key.appId}/${randomUUID()}`;
  if (jpegBase64 !== null) await objectStore.putObject(objectKey, Buffer.from(jpegBase64, 'base64'));
  const previousKey = await changeApp(context, key, 'appChanged', (transaction, _app, { avatarUrl }) => {
    const changes = { avatarUrl: jpegBase64 && objectKey, updatedAt: FieldValue.serverTimestamp() };
    transaction.update(getAppMemberReference(context, key), changes);
    return avatarUrl;
  });
  if (previousKey !== null) await objectStore.deleteObject(previousKey);
};

/** An admin can remove an app from a private channel that they cannot read. */
async function writeChannelRemoval(
  context: Dependencies,
  transaction: Transaction,
  key: AppKey & ConversationKey,
): Promise<void> {
  const channel = (await transaction.get(getConversationReference(context.firestore, key))).data();
  if (channel?.type === 'channel' && channel.memberIds.includes(key.appId))
    updateConversation(context, transaction, channel, computeRemovalChanges(context, channel, key.appId));
}

/** The member document keeps the name for old messages, and its trigger removes the app from its other channels. */
export const deleteApp: CallableHandler<'deleteApp'> = async (key, context) => {
  const { firestore, objectStore } = context;
  if (!(await loadAppContext(context, key))) return;
  const pictureKey = await changeApp(context, key, 'appDeleted', async (transaction, _app, { avatarUrl }) => {
    await writeChannelRemoval(context, transaction, { ...key, conversationId: GENERAL_CHANNEL_ID });
    transaction.delete(getAppReference(firestore, key));
    const changes = { status: 'removed', avatarUrl: null, updatedAt: FieldValue.serverTimestamp() } as const;
    transaction.update(getAppMemberReference(context, key), changes);
    return avatarUrl;
  });
  if (pictureKey !== null) await objectStore.deleteObject(pictureKey);
};

export const addAppToChannel: CallableHandler<'addAppToChannel'> = (key, context) =>
  changeApp(context, key, 'appChanged', async (transaction, { webhookHashes }) => {
    const channel = await loadReadableConversation(context, key, transaction);
    if (channel.type !== 'channel')
      throw new DomainError('invalid-request', `conversationId ${channel.id} is not a channel`);
    if (channel.archivedAt !== null) throw new DomainError('channel-archived');
    if (channel.memberIds.includes(key.appId)) return;
    updateConversation(context, transaction, channel, { memberIds: [...channel.memberIds, key.appId] });
    // A URL from before the app's removal stays invalid.
    transaction.update(getAppReference(context.firestore, key), { webhookHashes: omit(webhookHashes, [channel.id]) });
  });

export const removeAppFromChannel: CallableHandler<'removeAppFromChannel'> = (key, context) =>
  changeApp(context, key, 'appChanged', (transaction) => writeChannelRemoval(context, transaction, key));

export const sendAppTestMessage: CallableHandler<'sendAppTestMessage'> = async (key, context) => {
  await loadReadableConversation(context, key);
  const appContext = await requireAppContext(context, key);
  const text = `<@${context.caller.userId}> sent this test from the app’s settings.`;
  await postAppMessage(appContext, await loadWritableConversation(appContext, key), {
    attachments: [{ color: 'good', title: 'Test message', text }],
  });
};
