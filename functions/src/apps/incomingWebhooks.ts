// ─── incomingWebhooks ────────────────────────────────────────────────────────
// Serves the URLs that need no token: a channel's incoming webhook and a command's `response_url`.

import type { AppKey } from '@domain/apps/app';
import type { Dependencies } from '../common/dependencies';
import { getConversationReference } from '../conversations/conversationStore';
import type { JsonObject } from '../slack/slackJson';
import { applyCommandResponse, getCommandRunReference } from './appCommands';
import { postAppMessage } from './appMessages';
import {
  createResponse,
  parseBody,
  parseJsonObject,
  runAppOperation,
  type AppRequest,
  type AppResponse,
} from './appRequest';
import { loadAppContext, matchesSecret } from './appStore';
import { convertToSlackError, SlackError } from './slackError';

/** A webhook's name and status for an error of the Web API. Any other keeps its name and has status 400. */
const WEBHOOK_ERRORS: Record<string, [string, number]> = {
  channel_not_found: ['channel_not_found', 404],
  expired_url: ['expired_url', 404],
  invalid_form_data: ['invalid_payload', 400],
  invalid_json: ['invalid_payload', 400],
  invalid_token: ['invalid_token', 403],
  is_archived: ['channel_is_archived', 410],
  no_service: ['no_service', 404],
  ratelimited: ['rate_limited', 429],
  request_too_large: ['request_too_large', 413],
  restricted_action: ['action_prohibited', 403],
  used_url: ['used_url', 404],
};

interface WebhookKey extends AppKey {
  conversationId: string;
  secret: string;
}

interface ResponseUrlKey {
  workspaceId: string;
  userId: string;
  runId: string;
  secret: string;
}

async function parseWebhookBody(request: AppRequest): Promise<JsonObject> {
  if (request.method !== 'POST' || request.body.length === 0) throw new SlackError('invalid_json');
  const fields = await parseBody(request);
  if (typeof fields.payload === 'string') return parseJsonObject(fields.payload);
  if (!request.body.toString().trim().startsWith('{')) throw new SlackError('invalid_json');
  return fields;
}

function createWebhookResponse(operation: Promise<unknown>): Promise<AppResponse> {
  return operation.then(
    () => createResponse(200, 'ok'),
    (cause: unknown) => {
      const error = convertToSlackError(cause);
      const [errorName, status] = WEBHOOK_ERRORS[error.errorName] ?? [error.errorName, 400];
      return createResponse(status, errorName, error);
    },
  );
}

async function postToWebhook(dependencies: Dependencies, key: WebhookKey, request: AppRequest): Promise<void> {
  const [context, conversationSnapshot] = await Promise.all([
    loadAppContext(dependencies, key),
    getConversationReference(dependencies.firestore, key).get(),
  ]);
  if (!context) throw new SlackError('no_service');
  const isAuthorized = matchesSecret(key.secret, context.app.webhookHashes[key.conversationId]);
  await runAppOperation(context, { source: 'webhook', isAuthorized, refusalName: 'invalid_token' }, async () => {
    const conversation = conversationSnapshot.data();
    if (!conversation?.memberIds.includes(key.appId)) throw new SlackError('channel_not_found');
    await postAppMessage(context, conversation, await parseWebhookBody(request));
  });
}

async function postToResponseUrl(dependencies: Dependencies, key: ResponseUrlKey, request: AppRequest): Promise<void> {
  const reference = getCommandRunReference(dependencies.firestore, key, key.runId);
  const run = (await reference.get()).data();
  if (!run || run.expiresAt <= dependencies.clock.getTime()) throw new SlackError('expired_url');
  const context = await loadAppContext(dependencies, { workspaceId: key.workspaceId, appId: run.appId });
  if (!context) throw new SlackError('no_service');
  const isAuthorized = context.app.tokenHash !== null && matchesSecret(key.secret, run.secretHash);
  await runAppOperation(context, { source: 'response_url', isAuthorized, refusalName: 'invalid_token' }, async () =>
    applyCommandResponse(context, reference, await parseWebhookBody(request), { isCounted: true }),
  );
}

export function serveWebhook(...parameters: Parameters<typeof postToWebhook>): Promise<AppResponse> {
  return createWebhookResponse(postToWebhook(...parameters));
}

export function serveResponseUrl(...parameters: Parameters<typeof postToResponseUrl>): Promise<AppResponse> {
  return createWebhookResponse(postToResponseUrl(...parameters));
}
