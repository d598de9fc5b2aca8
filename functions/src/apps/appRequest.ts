// ─── appRequest ──────────────────────────────────────────────────────────────
// An app's HTTP request and its response: the body's formats, the request limit, and the record of the outcome.

import type { IncomingHttpHeaders } from 'node:http';
import { attempt, isPlainObject } from 'es-toolkit';
import { MINUTE_MS } from '@domain/common/durations';
import { createLocalRateLimiter } from '../common/rateLimit';
import type { JsonObject } from '../slack/slackJson';
import { recordFailure, recordUse, type AppContext } from './appStore';
import { convertToSlackError, SlackError } from './slackError';

export const MAX_BODY_BYTES = 256 * 1024;

const countRequest = createLocalRateLimiter({ name: 'serveAppRequest', maxAttemptCount: 600, windowMs: MINUTE_MS });

export interface AppRequest {
  method: string;
  /** The path below the function's name, with the query. */
  url: string;
  headers: IncomingHttpHeaders;
  body: Buffer;
}

export interface AppResponse {
  status: number;
  headers: Record<string, string>;
  body: string;
}

export function parseJsonObject(text: string): JsonObject {
  const [, value] = attempt((): unknown => JSON.parse(text));
  if (!isPlainObject(value)) throw new SlackError('invalid_json');
  return value;
}

/** JSON is recognized by its first character, since `curl -d` labels it as a form. */
export async function parseBody({ headers, body }: AppRequest): Promise<JsonObject> {
  if (body.length > MAX_BODY_BYTES) throw new SlackError('request_too_large');
  const contentType = headers['content-type'] ?? '';
  // Unlike `toString`, the decoder drops a byte order mark.
  const text = new TextDecoder().decode(body).trim();
  if (text === '') return {};
  if (/^[{[]/.test(text) || /^application\/json/i.test(contentType)) return parseJsonObject(text);
  if (!/^multipart\/form-data/i.test(contentType)) return Object.fromEntries(new URLSearchParams(text));
  const form = await new Response(new Uint8Array(body), { headers: { 'content-type': contentType } })
    .formData()
    .catch(() => Promise.reject(new SlackError('invalid_form_data')));
  return Object.fromEntries(form as unknown as Iterable<[string, unknown]>);
}

export function createResponse(status: number, body: string | JsonObject, error?: SlackError): AppResponse {
  const isText = typeof body === 'string';
  const headers = { 'Content-Type': `${isText ? 'text/plain' : 'application/json'}; charset=utf-8` };
  const text = isText ? body : JSON.stringify(body);
  return error?.retryAfterSeconds === undefined
    ? { status, headers, body: text }
    : { status: 429, headers: { ...headers, 'Retry-After': String(error.retryAfterSeconds) }, body: text };
}

/**
 * Runs `operation` and records its outcome for the admins. Without `isAuthorized` it throws `refusalName` instead, and
 * does not count the request, so an unauthorized caller cannot exhaust an app's limit.
 */
export async function runAppOperation<Result>(
  context: AppContext,
  { source, isAuthorized, refusalName }: { source: string; isAuthorized: boolean; refusalName: string },
  operation: () => Promise<Result>,
): Promise<Result> {
  try {
    if (!isAuthorized) throw new SlackError(refusalName);
    countRequest(context.app.id, context.clock.getTime());
    const result = await operation();
    await recordUse(context);
    return result;
  } catch (cause) {
    const error = convertToSlackError(cause);
    await recordFailure(context, source, error.errorName);
    throw error;
  }
}
