// ─── serveAppRequest ─────────────────────────────────────────────────────────
// The one HTTP function that apps call. It routes by path, as Slack's hosts do.

import type { Dependencies, HttpHandler } from '../common/dependencies';
import { createResponse, type AppRequest, type AppResponse } from './appRequest';
import { serveResponseUrl, serveWebhook } from './incomingWebhooks';
import { serveWebApi } from './webApi/serveWebApi';

const SEGMENT = '([A-Za-z\\d][\\w-]{0,127})';
const SECRET_PATH_PATTERN = new RegExp(`/(services|commands)/${SEGMENT}/${SEGMENT}/${SEGMENT}/${SEGMENT}/?$`);
const METHOD_PATH_PATTERN = /\/api\/+([\w.]{1,64})\/?$/;

export async function routeAppRequest(dependencies: Dependencies, request: AppRequest): Promise<AppResponse> {
  const [path = ''] = request.url.split('?', 1);
  const [, prefix, workspaceId = '', ownerId = '', subjectId = '', secret = ''] = SECRET_PATH_PATTERN.exec(path) ?? [];
  if (prefix === 'services')
    return serveWebhook(dependencies, { workspaceId, appId: ownerId, conversationId: subjectId, secret }, request);
  if (prefix === 'commands')
    return serveResponseUrl(dependencies, { workspaceId, userId: ownerId, runId: subjectId, secret }, request);
  const methodName = METHOD_PATH_PATTERN.exec(path)?.[1];
  return methodName ? serveWebApi(dependencies, methodName, request) : createResponse(404, 'no_service');
}

export const serveAppRequest: HttpHandler = async (dependencies, { method, url, headers, rawBody }, response) => {
  // The platform sets no `rawBody` for a request without a body.
  const body = (rawBody as Buffer | undefined) ?? Buffer.alloc(0);
  const result = await routeAppRequest(dependencies, { method, url, headers, body });
  response.status(result.status).set(result.headers).set('X-Content-Type-Options', 'nosniff').send(result.body);
};
