// ─── janusApi ───────────────────────────────────────────────────────────────
// The functions' requests to Janus. Every failure is a JanusError.

import pTimeout from 'p-timeout';
import { assertJanusSuccess, JanusError, janusResponseSchema, VIDEO_ROOM_PLUGIN } from '@domain/calls/janus';
import { SECOND_MS } from '@domain/common/durations';
import type { Settings } from '../settings';

const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;

const adminResponseSchema = janusResponseSchema.loose();

export async function sendAdminRequest(
  settings: Settings<'janus'>,
  janus: string,
  fields: object = {},
): Promise<Record<string, unknown>> {
  const message = await fetch(settings.JANUS_ADMIN_URL, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ janus, transaction: 'halyard', admin_secret: settings.JANUS_ADMIN_SECRET, ...fields }),
    redirect: 'error',
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  })
    .then(async (response) => {
      if (!response.ok) throw new Error(`HTTP status ${response.status}`);
      return adminResponseSchema.parse(await response.json());
    })
    .catch((error: unknown) => {
      throw new JanusError(`The request to JANUS_ADMIN_URL failed: ${String(error)}`);
    });
  assertJanusSuccess(message);
  return message;
}

/** Sends a VideoRoom request that needs no handle, and returns the plugin's response. */
export async function sendPluginRequest(settings: Settings<'janus'>, request: object): Promise<unknown> {
  return (await sendAdminRequest(settings, 'message_plugin', { plugin: VIDEO_ROOM_PLUGIN, request })).response;
}

/**
 * Sends a message on a client's handle, which the Admin API cannot do.
 * Janus acknowledges it on this socket, and sends the plugin's response to the socket that owns the session.
 */
export async function sendHandleMessage(settings: Settings<'janus'>, fields: object): Promise<void> {
  const { WebSocket } = await import('undici');
  const socket = new WebSocket(settings.JANUS_URL, 'janus-protocol');
  const response = new Promise<string>((resolve, reject) => {
    socket.addEventListener('open', () => socket.send(JSON.stringify({ janus: 'message', ...fields })));
    socket.addEventListener('message', ({ data }) => resolve(String(data)));
    socket.addEventListener('close', ({ code }) => reject(new Error(`WebSocket close code ${code}`)));
  });
  const message = await pTimeout(response, { milliseconds: REQUEST_TIMEOUT_MS })
    .then((text) => janusResponseSchema.parse(JSON.parse(text)))
    .catch((error: unknown) => {
      throw new JanusError(`The request to JANUS_URL failed: ${String(error)}`);
    })
    .finally(() => socket.close());
  assertJanusSuccess(message);
}
