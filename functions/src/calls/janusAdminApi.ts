// ─── janusAdminApi ───────────────────────────────────────────────────────────
// Sends VideoRoom requests through Janus's Admin API.

import { assertJanusSuccess, JanusError, janusResponseSchema, VIDEO_ROOM_PLUGIN } from '@domain/calls/janus';
import { SECOND_MS } from '@domain/common/durations';
import type { Settings } from '../settings';

const REQUEST_TIMEOUT_MS = 5 * SECOND_MS;

/** Returns the plugin's response. Every failure is a JanusError. */
export async function sendAdminRequest(settings: Settings<'janus'>, request: object): Promise<unknown> {
  const message = await fetch(settings.JANUS_ADMIN_URL, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({
      janus: 'message_plugin',
      transaction: 'halyard',
      admin_secret: settings.JANUS_ADMIN_SECRET,
      plugin: VIDEO_ROOM_PLUGIN,
      request,
    }),
    redirect: 'error',
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  })
    .then(async (response) => {
      if (!response.ok) throw new Error(`HTTP status ${response.status}`);
      return janusResponseSchema.parse(await response.json());
    })
    .catch((error: unknown) => {
      throw new JanusError(`The request to JANUS_ADMIN_URL failed: ${String(error)}`);
    });
  assertJanusSuccess(message);
  return message.response;
}
