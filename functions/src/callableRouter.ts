// ─── callableRouter ──────────────────────────────────────────────────────────
// The HTTPS side of all callables: selects one by the request's path, and maps its errors to statuses.

import { HttpsError, type CallableRequest } from 'firebase-functions/https';
import { error as logError } from 'firebase-functions/logger';
import { getRouterName, parseCallablePath, type CallableRouterName } from '@domain/callableRoutes';
import { MINUTE_MS } from '@domain/common/durations';
import { DomainError, ERROR_STATUSES } from '@domain/common/errors';
import { MINIMUM_CLIENT_VERSION } from '@domain/common/serverStatus';
import type { CallableInvoker, TokenClaims } from './common/callable';
import { createLocalRateLimiter, type RateLimit } from './common/rateLimit';

const REQUEST_RATE_LIMIT: RateLimit = { name: 'callable', maxAttemptCount: 600, windowMs: MINUTE_MS };

type RequestHandler = (request: CallableRequest<unknown>) => Promise<unknown>;

function createHttpsError({ code, message, values }: DomainError): HttpsError {
  return new HttpsError(ERROR_STATUSES[code], message, { code, values });
}

/** Passes the token's claims to `handleRequest`. Any error but a DomainError is logged, and sent as `server-error`. */
export function mapRequestErrors(
  handleRequest: (request: CallableRequest<unknown>, claims: TokenClaims | null) => Promise<unknown>,
): RequestHandler {
  return async (request) => {
    const { auth, rawRequest } = request;
    try {
      return await handleRequest(
        request,
        auth ? { userId: auth.uid, sessionId: auth.token.sessionId as string | undefined } : null,
      );
    } catch (error) {
      if (error instanceof DomainError) throw createHttpsError(error);
      const message = `Unhandled error in callable ${rawRequest.path}`;
      logError(message, error);
      throw createHttpsError(new DomainError('server-error', message));
    }
  };
}

export function createCallableRouter(routerName: CallableRouterName, invokeCallable: CallableInvoker): RequestHandler {
  const countRequest = createLocalRateLimiter(REQUEST_RATE_LIMIT);
  return mapRequestErrors(({ data, rawRequest }, claims) => {
    if (claims) countRequest(`${claims.userId}:${claims.sessionId}`, Date.now());
    const { clientVersion, name } = parseCallablePath(rawRequest.path);
    if (clientVersion < MINIMUM_CLIENT_VERSION)
      throw new DomainError('client-outdated', `clientVersion ${clientVersion} is below ${MINIMUM_CLIENT_VERSION}`);
    if (name === null || getRouterName(name) !== routerName)
      throw new DomainError('server-error', `${routerName} serves no callable at path ${rawRequest.path}`);
    return invokeCallable(name, data, claims);
  });
}
