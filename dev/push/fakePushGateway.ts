// ─── fakePushGateway ─────────────────────────────────────────────────────────
// A stand-in for gorush. `POST /api/push` queues a push per token, and `POST /devices/TOKEN/drain` empties that queue.
// A token that starts with `unregistered` is reported as invalid.

import type { IncomingMessage, RequestListener } from 'node:http';
import { json } from 'node:stream/consumers';
import { z } from 'zod';
import { pushMessageSchema, type PushMessage } from '@domain/notifications/push';
import type { Settings } from '@functions/settings';
import { getStackAddress } from '../stack/stackEnvironment';
import { getServiceUrl } from '../stackAddresses';

const MAX_QUEUE_LENGTH = 100;

const tokensSchema = z.array(z.string()).min(1).max(500);
const serializedMessageSchema = z
  .string()
  .transform((text): unknown => JSON.parse(text))
  .pipe(pushMessageSchema);
const notificationSchema = z.discriminatedUnion('platform', [
  z.object({
    platform: z.literal(1),
    tokens: tokensSchema,
    topic: z.string(),
    data: z.object({ body: pushMessageSchema }),
  }),
  z.object({ platform: z.literal(2), tokens: tokensSchema, data: z.object({ body: serializedMessageSchema }) }),
]);
const requestSchema = z.object({ notifications: z.array(notificationSchema).min(1).max(100) });

export function getFakeGatewaySettings(): Settings<'pushGateway'> {
  return {
    PUSH_GATEWAY_URL: `${getServiceUrl(getStackAddress(), 'pushGateway')}/api/push`,
    IOS_BUNDLE_ID: 'app.halyard.chat',
  };
}

export function createFakePushGateway(): RequestListener {
  const queuesByToken = new Map<string, PushMessage[]>();

  const enqueuePushes = async (request: IncomingMessage): Promise<object> => {
    const { notifications } = requestSchema.parse(await json(request));
    const pushes = notifications.flatMap(({ tokens, data }) => tokens.map((token) => ({ token, message: data.body })));
    for (const { token, message } of pushes)
      queuesByToken.set(token, [...(queuesByToken.get(token) ?? []), message].slice(-MAX_QUEUE_LENGTH));
    const logs = pushes
      .filter(({ token }) => token.startsWith('unregistered'))
      .map(({ token }) => ({ type: 'failed-push', token, error: 'Unregistered' }));
    return { success: 'ok', counts: pushes.length, logs };
  };

  const routeRequest = async (request: IncomingMessage): Promise<object> => {
    if (request.url === '/api/push') return enqueuePushes(request);
    const token = /^\/devices\/([^/]+)\/drain$/.exec(request.url ?? '')?.[1];
    if (token === undefined) throw new Error(`No route for ${request.url}`);
    const queue = queuesByToken.get(token) ?? [];
    queuesByToken.delete(token);
    return queue;
  };

  return (request, response) => {
    const headers = { 'Content-Type': 'application/json', 'Access-Control-Allow-Origin': '*' };
    routeRequest(request).then(
      (body) => response.writeHead(200, headers).end(JSON.stringify(body)),
      (error: unknown) => response.writeHead(400, headers).end(JSON.stringify({ code: 400, message: String(error) })),
    );
  };
}
