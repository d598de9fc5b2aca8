// ─── appCommands ─────────────────────────────────────────────────────────────
// Sends a member's slash command to its app, and applies the app's responses.

import { randomUUID } from 'node:crypto';
import { attempt } from 'es-toolkit';
import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import { getCommandRunsPath, type CommandRun } from '@domain/apps/app';
import { isAppId } from '@domain/apps/appId';
import type { Stored } from '@domain/common/documents';
import { MINUTE_MS } from '@domain/common/durations';
import { DomainError } from '@domain/common/errors';
import type { Conversation } from '@domain/conversations/conversation';
import { EMPTY_MESSAGE_CONTENT } from '@domain/messages/message';
import { getMembersPath, type MemberKey } from '@domain/workspaces/workspace';
import type { CallableHandler } from '../common/callable';
import { getCollection, requireData } from '../common/collections';
import { hashText } from '../common/crypto';
import { loadDocumentsById } from '../common/loadDocumentsById';
import { consumeRateLimit, type RateLimit } from '../common/rateLimit';
import {
  loadReadableConversation,
  assertCanPostTopLevel,
  loadWritableConversation,
} from '../conversations/conversationStore';
import { getMessageReference } from '../messages/messageStore';
import { postMessage } from '../messages/messageWrites';
import type { JsonObject } from '../slack/slackJson';
import { encodeEntities } from '../slack/writeSlackContent';
import { parsePayload, postAppMessage, readMessageParts } from './appMessages';
import { parseJsonObject } from './appRequest';
import {
  generateSecret,
  getAppsPath,
  loadAppContext,
  recordFailure,
  recordUse,
  type AppContext,
  type StoredApp,
} from './appStore';
import { sendSignedRequest } from './sendSignedRequest';
import { convertToSlackError, SlackError } from './slackError';

const RUN_LIFETIME_MS = 30 * MINUTE_MS;
const MAX_RESPONSE_COUNT = 5;
/** Keeps a run within Firestore's document size. */
const MAX_PRIVATE_REPLY_COUNT = 40;
const COMMAND_RATE_LIMIT: RateLimit = { name: 'runAppCommand', maxAttemptCount: 30, windowMs: MINUTE_MS };

type RunReference = DocumentReference<CommandRun, Stored<CommandRun>>;

export function getCommandRunReference(firestore: Firestore, owner: MemberKey, runId: string): RunReference {
  return getCollection(firestore, getCommandRunsPath(owner)).doc(runId);
}

async function listCommandApps(firestore: Firestore, { workspaceId, memberIds }: Conversation): Promise<StoredApp[]> {
  const apps = await loadDocumentsById(firestore, getAppsPath(workspaceId), memberIds.filter(isAppId));
  return [...apps.values()].filter(({ commands, tokenHash }) => commands.length > 0 && tokenHash !== null);
}

/** A response is private to the member unless its `response_type` is `in_channel`. */
export async function applyCommandResponse(
  context: AppContext,
  reference: RunReference,
  fields: JsonObject,
  { isCounted }: { isCounted: boolean },
): Promise<void> {
  const { firestore, app } = context;
  const isDeletion = String(fields.delete_original) === 'true';
  const isReplacement = isDeletion || String(fields.replace_original) === 'true';
  const isPublic = fields.response_type === 'in_channel' && !isDeletion;
  const parts = isDeletion ? [] : await readMessageParts(context, parsePayload(fields));
  const { conversationId, parentId } = requireData(await reference.get());
  const conversation = await loadReadableConversation(context, { workspaceId: app.workspaceId, conversationId });
  await firestore.runTransaction(async (transaction) => {
    const { responseCount, privateReplies } = requireData(await transaction.get(reference));
    if (isCounted && responseCount >= MAX_RESPONSE_COUNT) throw new SlackError('used_url');
    const replies = [...(isReplacement ? [] : privateReplies), ...(isPublic ? [] : parts)];
    transaction.update(reference, {
      responseCount: responseCount + Number(isCounted),
      privateReplies: replies.slice(-MAX_PRIVATE_REPLY_COUNT),
    });
  });
  if (isPublic) await postAppMessage(context, conversation, fields, parentId);
}

export const listAppCommands: CallableHandler<'listAppCommands'> = async (key, context) => {
  const apps = await listCommandApps(context.firestore, await loadReadableConversation(context, key));
  const appIds = apps.map(({ id }) => id);
  const members = await loadDocumentsById(context.firestore, getMembersPath(key.workspaceId), appIds);
  return apps.flatMap(({ id, commands }) =>
    commands.map(({ name, description }) => ({ name, description, appName: members.get(id)?.displayName ?? '' })),
  );
};

export const runAppCommand: CallableHandler<'runAppCommand'> = async ({ name, text, ...timeline }, context) => {
  const { firestore, clock, caller } = context;
  const { workspaceId, conversationId, parentId } = timeline;
  const conversation = await loadWritableConversation(context, timeline);
  if (parentId === null) assertCanPostTopLevel(caller, conversation);
  const parent = parentId && (await getMessageReference(firestore, { ...timeline, messageId: parentId }).get());
  if (parent && parent.data()?.parentId !== null)
    throw new DomainError('not-found', `parentId ${parentId} is not a top-level message`);
  const [match] = (await listCommandApps(firestore, conversation)).flatMap(({ id, commands }) =>
    commands.filter((command) => command.name === name).map(({ url }) => ({ appId: id, url })),
  );
  const appContext = match && (await loadAppContext(context, { workspaceId, appId: match.appId }));
  if (!appContext) throw new DomainError('app-command-unknown', `No app in the conversation has command ${name}`);
  await consumeRateLimit(context, COMMAND_RATE_LIMIT, caller.userId);

  const [runId, secret] = [randomUUID(), generateSecret()];
  const reference = getCommandRunReference(firestore, caller.member, runId);
  await reference.create({
    id: runId,
    appId: match.appId,
    conversationId,
    parentId,
    secretHash: hashText(secret),
    responseCount: 0,
    privateReplies: [],
    expiresAt: clock.getTime() + RUN_LIFETIME_MS,
  });
  const command = `/${name}`;
  const form = new URLSearchParams({
    command,
    text: encodeEntities(text.trim()),
    team_id: workspaceId,
    team_domain: workspaceId,
    channel_id: conversationId,
    channel_name: conversation.name ?? 'directmessage',
    user_id: caller.userId,
    user_name: caller.member.displayName,
    api_app_id: match.appId,
    is_enterprise_install: 'false',
    trigger_id: runId,
    response_url: `${context.getAppSettings().APPS_URL}/commands/${workspaceId}/${caller.userId}/${runId}/${secret}`,
  });
  const result = await sendSignedRequest(appContext, match.url, form);
  if (result.failureName !== null) {
    await recordFailure(appContext, command, result.failureName);
    const values = { name: appContext.caller.member.displayName };
    throw new DomainError('app-command-failed', `command ${command} failed with ${result.failureName}`, values);
  }
  await recordUse(appContext);
  if (result.text.trim() === '') return { runId };

  const fields = attempt(() => parseJsonObject(result.text))[1] ?? { text: result.text };
  if (fields.response_type === 'in_channel')
    await postMessage(context, { ...timeline, messageId: runId }, () => ({
      kindFields: { kind: 'text' },
      origin: 'system',
      content: { ...EMPTY_MESSAGE_CONTENT, text: `${command} ${text}`.trim() },
    }));
  await applyCommandResponse(appContext, reference, fields, { isCounted: false }).catch(async (cause: unknown) => {
    const { errorName } = convertToSlackError(cause);
    // An acknowledgement needs no text.
    if (errorName !== 'no_text') await recordFailure(appContext, command, errorName);
  });
  return { runId };
};
