// ─── webPushSender ──────────────────────────────────────────────────────────
// The PushSender for browsers: Web Push with VAPID. A client supplies the endpoint, so it goes through `fetchOutbound`.

import { attempt, limitAsync, mapValues } from 'es-toolkit';
import { error as logError } from 'firebase-functions/logger';
import { SECOND_MS } from '@domain/common/durations';
import type { OutboundFetch } from '../common/outboundHttp';
import type { PushOutcome, WebPushSender } from '../ports/pushSender';
import type { Settings } from '../settings';

const MAX_CONCURRENT_REQUEST_COUNT = 100;
const EXPIRED_STATUSES = [404, 410];

type WebDelivery = Parameters<WebPushSender['sendPushes']>[0][number];

export function createWebPushSender(
  readWebPushSettings: () => Settings<'webPush'>,
  fetchOutbound: OutboundFetch,
): WebPushSender {
  const getPublicKey = (): string | null => attempt(readWebPushSettings)[1]?.VAPID_PUBLIC_KEY ?? null;

  const postDelivery = async ({ address, payload, timeToLiveMs }: WebDelivery): Promise<PushOutcome> => {
    const { VAPID_PUBLIC_KEY: publicKey, VAPID_PRIVATE_KEY: privateKey, WEB_URL: subject } = readWebPushSettings();
    const { generateRequestDetails } = await import('web-push');
    const { endpoint, method, headers, body } = generateRequestDetails(
      { endpoint: address.token, keys: address.keys },
      JSON.stringify(payload),
      { vapidDetails: { subject, publicKey, privateKey }, TTL: Math.ceil(timeToLiveMs / SECOND_MS), urgency: 'high' },
    );
    const { ok, status } = await fetchOutbound(endpoint, {
      method,
      headers: mapValues(headers, String),
      body,
      redirect: 'error',
    });
    if (ok) return 'sent';
    if (EXPIRED_STATUSES.includes(status)) return 'invalid';
    throw new Error(`The endpoint returned status ${status}`);
  };

  const sendPush = (delivery: WebDelivery): Promise<PushOutcome> =>
    postDelivery(delivery).catch((error: unknown) => {
      logError(`A push to host ${new URL(delivery.address.token).host} failed`, error);
      return 'failed';
    });
  return {
    getPublicKey,
    isConfigured: () => getPublicKey() !== null,
    sendPushes: (deliveries) => {
      const sendLimited = limitAsync(sendPush, MAX_CONCURRENT_REQUEST_COUNT);
      return Promise.all(deliveries.map((delivery) => sendLimited(delivery)));
    },
  };
}
