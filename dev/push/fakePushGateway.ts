// ─── fakePushGateway ────────────────────────────────────────────────────────
// A stand-in for gorush and for a browser's push service. `POST /api/push` and `POST /endpoints/TOKEN` queue a push,
// and `POST /devices/TOKEN/drain` empties that queue. A token that starts with `unregistered` is reported as invalid.

import { createECDH } from 'node:crypto';
import type { IncomingMessage, RequestListener } from 'node:http';
import { buffer, json } from 'node:stream/consumers';
import { z } from 'zod';
import { pushDismissalSchema, pushMessageSchema, pushRevisionSchema } from '@domain/notifications/push';
import type { Settings } from '@functions/settings';
import { getStackAddress } from '../stack/stackEnvironment';
import { getServiceUrl } from '../stackAddresses';

const MAX_QUEUE_LENGTH = 100;
const INVALID_TOKEN_PREFIX = 'unregistered';

const payloadSchema = z.union([pushMessageSchema, pushDismissalSchema, pushRevisionSchema]);
const serializedPayloadSchema = z
  .string()
  .transform((text): unknown => JSON.parse(text))
  .pipe(payloadSchema);
const commonShape = { notif_id: z.string(), tokens: z.tuple([z.string()]) };
const notificationSchema = z.discriminatedUnion('platform', [
  z.object({ ...commonShape, platform: z.literal(1), topic: z.string(), data: z.object({ body: payloadSchema }) }),
  z.object({ ...commonShape, platform: z.literal(2), data: z.object({ body: serializedPayloadSchema }) }),
]);
const requestSchema = z.object({ notifications: z.array(notificationSchema).min(1).max(100) });

export function getFakeGatewaySettings(): Settings<'pushGateway'> {
  return {
    PUSH_GATEWAY_URL: `${getServiceUrl(getStackAddress(), 'pushGateway')}/api/push`,
    IOS_BUNDLE_ID: 'app.halyard.chat',
  };
}

export function getLocalWebPushSettings(): Settings<'webPush'> {
  const keyPair = createECDH('prime256v1');
  keyPair.setPrivateKey(Buffer.alloc(32, 'development'));
  return {
    VAPID_PUBLIC_KEY: keyPair.getPublicKey('base64url'),
    VAPID_PRIVATE_KEY: keyPair.getPrivateKey('base64url'),
    WEB_URL: 'https://halyard.test',
  };
}

export function createFakePushGateway(): RequestListener {
  const queuesByToken = new Map<string, object[]>();
  const enqueuePush = (token: string, push: object): unknown =>
    queuesByToken.set(token, [...(queuesByToken.get(token) ?? []), push].slice(-MAX_QUEUE_LENGTH));

  const enqueuePhonePushes = async (request: IncomingMessage): Promise<object> => {
    const { notifications } = requestSchema.parse(await json(request));
    for (const { tokens, data } of notifications) enqueuePush(tokens[0], data.body);
    const logs = notifications
      .filter(({ tokens }) => tokens[0].startsWith(INVALID_TOKEN_PREFIX))
      .map(({ notif_id }) => ({ notif_id, type: 'failed-push', token: '**********', error: 'Unregistered' }));
    return { success: 'ok', counts: notifications.length, logs };
  };

  const routeRequest = async (request: IncomingMessage): Promise<[status: number, body: object]> => {
    if (request.url === '/api/push') return [200, await enqueuePhonePushes(request)];
    const [, route, token = ''] = request.url?.split('/') ?? [];
    if (route === 'endpoints') {
      enqueuePush(token, { headers: request.headers, ciphertext: (await buffer(request)).toString('base64') });
      return [token.startsWith(INVALID_TOKEN_PREFIX) ? 410 : 201, {}];
    }
    if (route !== 'devices') throw new Error(`No route for ${request.url}`);
    const queue = queuesByToken.get(token) ?? [];
    queuesByToken.delete(token);
    return [200, queue];
  };

  return (request, response) => {
    const headers = { 'Content-Type': 'application/json', 'Access-Control-Allow-Origin': '*' };
    routeRequest(request).then(
      ([status, body]) => response.writeHead(status, headers).end(JSON.stringify(body)),
      (error: unknown) => response.writeHead(400, headers).end(JSON.stringify({ code: 400, message: String(error) })),
    );
  };
}
