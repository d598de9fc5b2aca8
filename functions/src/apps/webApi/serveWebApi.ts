// ─── serveWebApi ─────────────────────────────────────────────────────────────
// Authenticates a bot token and runs one method of the Web API. An error response has status 200, unless it is a rate
// limit.

import type { Dependencies } from '../../common/dependencies';
import { getText, type JsonObject } from '../../slack/slackJson';
import { createResponse, parseBody, runAppOperation, type AppRequest, type AppResponse } from '../appRequest';
import { loadAppContext, matchesSecret } from '../appStore';
import { convertToSlackError, SlackError } from '../slackError';
import { chatMethods } from './chatMethods';
import { conversationMethods } from './conversationMethods';
import { recordMethods } from './recordMethods';
import { userMethods } from './userMethods';

const METHODS = new Map(Object.entries({ ...chatMethods, ...conversationMethods, ...recordMethods, ...userMethods }));
const TOKEN_PATTERN = /^xoxb-([A-Za-z\d][\w-]{0,127})-([A-Z\d]{1,32})-[A-Za-z\d]+$/;

async function runMethod(dependencies: Dependencies, methodName: string, request: AppRequest): Promise<JsonObject> {
  const headerToken = /^Bearer\s+(\S+)/i.exec(request.headers.authorization ?? '')?.[1];
  // A token is never taken from the query, which request logs record.
  const token = headerToken ?? getText((await parseBody(request)).token).trim();
  if (token === '') throw new SlackError('not_authed');
  const [, workspaceId, appId] = TOKEN_PATTERN.exec(token) ?? [];
  const context = workspaceId && appId ? await loadAppContext(dependencies, { workspaceId, appId }) : null;
  if (!context) throw new SlackError('invalid_auth');

  const isAuthorized = matchesSecret(token, context.app.tokenHash);
  const source = isAuthorized ? methodName : 'token';
  return runAppOperation(context, { source, isAuthorized, refusalName: 'invalid_auth' }, async () => {
    const method = METHODS.get(methodName);
    if (!method) throw new SlackError('unknown_method');
    const query = Object.fromEntries(new URLSearchParams(request.url.replace(/^[^?]*/, '')));
    return method(context, { ...query, ...(await parseBody(request)) });
  });
}

export function serveWebApi(...parameters: Parameters<typeof runMethod>): Promise<AppResponse> {
  return runMethod(...parameters).then(
    (fields) => createResponse(200, { ok: true, ...fields }),
    (cause: unknown) => {
      const error = convertToSlackError(cause);
      return createResponse(200, { ok: false, error: error.errorName }, error);
    },
  );
}
