// ─── sendSignedRequest ───────────────────────────────────────────────────────
// Sends an event or a command to an app's server with Slack's `v0` signature, through the guarded client.

import { createHmac } from 'node:crypto';
import { SECOND_MS } from '@domain/common/durations';
import { decryptSecret } from '../common/secretEncryption';
import type { JsonObject } from '../slack/slackJson';
import { MAX_BODY_BYTES } from './appRequest';
import type { AppContext } from './appStore';
import { convertToSeconds } from './slackMessages';

/** Slack allows 3 seconds. The remaining time covers the cold start of a serverless app. */
const RESPONSE_TIMEOUT_MS = 5 * SECOND_MS;

/** `failureName` is one of Slack's values of `X-Slack-Retry-Reason`. */
type DeliveryResult = { failureName: null; text: string } | { failureName: string; isRetryAllowed: boolean };

export async function sendSignedRequest(
  context: AppContext,
  url: string,
  content: URLSearchParams | JsonObject,
  headers: Record<string, string> = {},
): Promise<DeliveryResult> {
  const { app, clock, fetchOutbound } = context;
  if (app.encryptedSigningSecret === null) return { failureName: 'token_revoked', isRetryAllowed: false };
  const isForm = content instanceof URLSearchParams;
  const body = isForm ? content.toString() : JSON.stringify(content);
  const timestamp = convertToSeconds(clock.getTime());
  const signature = createHmac('sha256', decryptSecret(context, app.id, app.encryptedSigningSecret))
    .update(`v0:${timestamp}:${body}`)
    .digest('hex');
  try {
    const response = await fetchOutbound(url, {
      method: 'POST',
      headers: {
        ...headers,
        'Content-Type': isForm ? 'application/x-www-form-urlencoded' : 'application/json',
        'X-Slack-Request-Timestamp': String(timestamp),
        'X-Slack-Signature': `v0=${signature}`,
      },
      body,
      redirect: 'manual',
      timeoutMs: RESPONSE_TIMEOUT_MS,
      maxBodyBytes: MAX_BODY_BYTES,
    });
    if (response.ok) return { failureName: null, text: await response.text() };
    return { failureName: 'http_error', isRetryAllowed: response.headers.get('X-Slack-No-Retry') !== '1' };
  } catch (error) {
    const isTimeout = (error as { name?: unknown }).name === 'TimeoutError';
    return { failureName: isTimeout ? 'http_timeout' : 'connection_failed', isRetryAllowed: true };
  }
}
