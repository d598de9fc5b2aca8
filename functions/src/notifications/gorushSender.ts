// ─── gorushSender ────────────────────────────────────────────────────────────
// The PushSender for a self-hosted gorush gateway, through its `POST /api/push`.

import { attempt, chunk, retry } from 'es-toolkit';
import { z } from 'zod';
import { SECOND_MS } from '@domain/common/durations';
import { ANDROID_CHANNEL_ID, type PushAddress } from '@domain/notifications/push';
import type { Settings } from '../settings';
import type { PushDelivery, PushSender } from '../ports/pushSender';

const PLATFORM_CODES = { ios: 1, android: 2 };
/** FCM's limit per multicast message. */
const MAX_TOKEN_COUNT = 500;
const REQUEST_TIMEOUT_MS = 8 * SECOND_MS;
/** A repeated push replaces the first on the device, since both have one collapse id. */
const RETRY_OPTIONS = { retries: 2, delay: 250 };
const INVALID_TOKEN_PATTERN = /BadDeviceToken|Unregistered|not.?registered|entity was not found/i;

const responseSchema = z.object({ logs: z.array(z.object({ token: z.string(), error: z.string() })).nullish() });

/** expo-notifications exposes the custom key `body` as `content.data`. FCM data values must be strings. */
function buildNotifications({ addresses, message, timeToLiveMs }: PushDelivery, iosBundleId: string): object[] {
  const platformFields = {
    ios: {
      topic: iosBundleId,
      push_type: 'alert',
      sound: 'default',
      collapse_id: message.id,
      expiration: Math.ceil((Date.now() + timeToLiveMs) / SECOND_MS),
      data: { body: message },
    },
    android: {
      android: {
        priority: 'high',
        ttl: `${Math.ceil(timeToLiveMs / SECOND_MS)}s`,
        notification: { channel_id: ANDROID_CHANNEL_ID, tag: message.id },
      },
      data: { body: JSON.stringify(message) },
    },
  };
  const buildForPlatform = (platform: PushAddress['platform']): object[] => {
    const platformTokens = addresses.filter((address) => address.platform === platform).map(({ token }) => token);
    return chunk(platformTokens, MAX_TOKEN_COUNT).map((tokens) => ({
      tokens,
      platform: PLATFORM_CODES[platform],
      title: message.title,
      message: message.body,
      priority: 'high',
      ...platformFields[platform],
    }));
  };
  return [...buildForPlatform('ios'), ...buildForPlatform('android')];
}

async function postDelivery(settings: Settings<'pushGateway'>, delivery: PushDelivery): Promise<unknown> {
  const authorization = settings.PUSH_GATEWAY_AUTHORIZATION;
  const response = await fetch(settings.PUSH_GATEWAY_URL, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...(authorization && { Authorization: authorization }) },
    body: JSON.stringify({ notifications: buildNotifications(delivery, settings.IOS_BUNDLE_ID) }),
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  if (!response.ok) throw new Error(`PUSH_GATEWAY_URL returned status ${response.status}`);
  return response.json();
}

export function createGorushSender(readGatewaySettings: () => Settings<'pushGateway'>): PushSender {
  return {
    isConfigured: () => attempt(readGatewaySettings)[1] !== null,
    sendPush: async (delivery) => {
      const settings = readGatewaySettings();
      const { logs } = responseSchema.parse(await retry(() => postDelivery(settings, delivery), RETRY_OPTIONS));
      const failures = (logs ?? []).filter(({ error }) => INVALID_TOKEN_PATTERN.test(error));
      return { invalidTokens: failures.map(({ token }) => token) };
    },
  };
}
