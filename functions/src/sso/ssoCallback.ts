// ─── ssoCallback ─────────────────────────────────────────────────────────────
// The HTTP endpoint that receives a provider's response, and redirects to the app with a code or an error.

import { warn } from 'firebase-functions/logger';
import { z } from 'zod';
import { DomainError, type ErrorCode } from '@domain/common/errors';
import { truncateText } from '@domain/common/text';
import { getSsoReturnUrl } from '@domain/sso/ssoReturn';
import type { Dependencies, HttpHandler } from '../common/dependencies';
import { getConnectionRecords } from './connectionStore';
import { connectProvider } from './connectProvider';
import { consumeAttempt, createAttempt, issueSsoCode, selectConnection, type SsoAttempt } from './ssoAttempts';

const MAX_REASON_LENGTH = 200;
/** Without an attempt the platform is unknown, so the app cannot show this text. */
const UNKNOWN_ATTEMPT_TEXT = 'This sign-in is no longer valid. Open Halyard and choose Company SSO to start again.';

/** The errors with which a provider denies `offline_access` to a client or, in Keycloak, to a user. */
const SCOPE_ERRORS: unknown[] = ['invalid_scope', 'not_allowed'];

/** `error` is the OAuth error code, such as `invalid_client`. openid-client names the failed check in `cause`. */
const failureSchema = z.object({
  name: z.string(),
  error: z.string().optional(),
  message: z.string(),
  cause: z.unknown().optional(),
});

async function verifyAttempt(
  dependencies: Dependencies,
  { binding, request, expiresAt }: SsoAttempt,
  parameters: URLSearchParams,
): Promise<{ code: string } | { authorizationUrl: string }> {
  if (expiresAt <= dependencies.clock.getTime()) throw new DomainError('sso-expired');
  const record = (await getConnectionRecords(dependencies).doc(binding.workspaceId).get()).data();
  const connection = selectConnection(record, binding);
  const client = await connectProvider(dependencies, connection);
  try {
    return { code: await issueSsoCode(dependencies, binding, await client.verifyResponse(request, parameters)) };
  } catch (error) {
    if (!request.requestsRefreshToken || !SCOPE_ERRORS.includes(failureSchema.safeParse(error).data?.error))
      throw error;
    return createAttempt(dependencies, connection, binding, { loginMode: 'reuse', requestsRefreshToken: false });
  }
}

/** Only an admin's test sign-in receives the reason. */
function reportFailure(
  { binding }: SsoAttempt,
  error: unknown,
): { error: ErrorCode; reason?: string; domain?: string } {
  const failure = failureSchema.safeParse(error).data;
  const cause = failureSchema.safeParse(failure?.cause).data;
  const reason = truncateText(
    failure?.error ?? (cause?.name === 'OperationProcessingError' ? cause : failure)?.message ?? '',
    MAX_REASON_LENGTH,
  );
  warn('An SSO response was refused', { workspaceId: binding.workspaceId, reason });
  if (error instanceof DomainError) return { ...error.values, error: error.code };
  return binding.purpose === 'test' ? { error: 'sso-test-failed', reason } : { error: 'sso-refused' };
}

/** Returns the URL to redirect to, or null if `parameters` match no attempt of `workspaceId`. */
export async function processSsoResponse(
  dependencies: Dependencies,
  workspaceId: string,
  parameters: URLSearchParams,
): Promise<string | null> {
  const attempt = await consumeAttempt(dependencies, parameters.get('state') ?? parameters.get('RelayState') ?? '');
  if (attempt?.binding.workspaceId !== workspaceId) return null;
  const result = await verifyAttempt(dependencies, attempt, parameters).catch((error: unknown) =>
    reportFailure(attempt, error),
  );
  if ('authorizationUrl' in result) return result.authorizationUrl;
  const { platform, codeChallenge } = attempt.binding;
  // In a browser, `codeChallenge` selects the tab that waits for this result.
  const query = new URLSearchParams({ ...result, ...(platform === 'web' && { codeChallenge }) });
  return `${getSsoReturnUrl(platform, dependencies.getSsoSettings().WEB_URL)}?${query.toString()}`;
}

export const handleSsoCallback: HttpHandler = async (dependencies, request, response) => {
  const { pathname, searchParams } = new URL(request.url, dependencies.getSsoSettings().SSO_CALLBACK_URL);
  const parameters = request.method === 'POST' ? new URLSearchParams(String(request.rawBody)) : searchParams;
  const returnUrl = await processSsoResponse(dependencies, pathname.split('/').at(-1) ?? '', parameters);
  response.set('Cache-Control', 'no-store');
  if (returnUrl === null) response.status(400).type('text').send(UNKNOWN_ATTEMPT_TEXT);
  else response.redirect(303, returnUrl);
};
