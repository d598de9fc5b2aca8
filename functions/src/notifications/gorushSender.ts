// ─── gorushSender ───────────────────────────────────────────────────────────
// The PushSender for a self-hosted gorush gateway, through its `POST /api/push`.
// Text is never in the field `message`, which gorush writes to its log.

import { attempt, chunk } from 'es-toolkit';
import { error as logError } from 'firebase-functions/logger';
import { z } from 'zod';
import { SECOND_MS } from '@domain/common/durations';
import {
  ANDROID_CHANNEL_IDS,
  CALL_CATEGORY_ID,
  RINGTONE_FILE_NAME,
  type PushMessage,
} from '@domain/notifications/push';
import { getPushGroupId, getPushTag } from '@domain/notifications/pushGroups';
import type { PushDelivery, PushOutcome, PushSender } from '../ports/pushSender';
import type { Settings } from '../settings';

const PLATFORM_CODES = { ios: 1, android: 2 };
/** The default of gorush's `core.max_notification`. */
const MAX_NOTIFICATION_COUNT = 100;
const REQUEST_TIMEOUT_MS = 8 * SECOND_MS;
const INVALID_TOKEN_PATTERN = /BadDeviceToken|ExpiredToken|Unregistered|not.?registered|entity was not found/i;

/** `logs` lists the failures. gorush masks their tokens, so `notif_id` identifies them. */
const responseSchema = z.object({ logs: z.array(z.object({ notif_id: z.string(), error: z.string() })).nullish() });

function buildIosAlert({ id, title, body, target, badgeCount }: PushMessage): object {
  const threadTarget = 'conversationId' in target ? ({ ...target, kind: 'conversation' } as const) : target;
  return {
    push_type: 'alert',
    priority: 'high',
    alert: { title, body },
    badge: badgeCount,
    collapse_id: id,
    'thread-id': getPushGroupId(threadTarget),
    ...(target.kind === 'call'
      ? { category: CALL_CATEGORY_ID, sound: RINGTONE_FILE_NAME, interruption_level: 'time-sensitive' }
      : { sound: 'default' }),
  };
}

/** expo-notifications exposes the custom key `body` as `content.data`. */
function buildIosFields({ payload, timeToLiveMs }: PushDelivery, topic: string): object {
  return {
    platform: PLATFORM_CODES.ios,
    topic,
    // Without it, gorush uses the APNs sandbox, which rejects the token of every release build.
    production: true,
    expiration: Math.ceil((Date.now() + timeToLiveMs) / SECOND_MS),
    data: { body: payload },
    ...('target' in payload
      ? buildIosAlert(payload)
      : { push_type: 'background', priority: 'normal', content_available: true }),
  };
}

/** A data message, which expo-notifications presents. One that FCM presents itself cannot have buttons. */
function buildAndroidFields({ payload, timeToLiveMs }: PushDelivery): object {
  const presentation = 'target' in payload && {
    title: payload.title,
    message: payload.body,
    tag: getPushTag(payload),
    ...(payload.target.kind === 'call'
      ? { channelId: ANDROID_CHANNEL_IDS.call, categoryId: CALL_CATEGORY_ID }
      : { channelId: ANDROID_CHANNEL_IDS.activity }),
  };
  return {
    platform: PLATFORM_CODES.android,
    // FCM lowers the priority of an app whose high-priority messages show nothing.
    android: { priority: presentation ? 'high' : 'normal', ttl: `${Math.ceil(timeToLiveMs / SECOND_MS)}s` },
    data: { ...presentation, body: JSON.stringify(payload) },
  };
}

async function postDeliveries(settings: Settings<'pushGateway'>, deliveries: PushDelivery[]): Promise<PushOutcome[]> {
  const notifications = deliveries.map((delivery, index) => ({
    notif_id: String(index),
    tokens: [delivery.address.token],
    ...(delivery.address.platform === 'ios'
      ? buildIosFields(delivery, settings.IOS_BUNDLE_ID)
      : buildAndroidFields(delivery)),
  }));
  const authorization = settings.PUSH_GATEWAY_AUTHORIZATION;
  const response = await fetch(settings.PUSH_GATEWAY_URL, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...(authorization && { Authorization: authorization }) },
    body: JSON.stringify({ notifications }),
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  if (!response.ok) throw new Error(`PUSH_GATEWAY_URL returned status ${response.status}`);
  const { logs } = responseSchema.parse(await response.json());
  return deliveries.map(({ address }, index) => {
    const error = logs?.find((log) => log.notif_id === String(index))?.error;
    if (error === undefined) return 'sent';
    logError(`The gateway could not push to platform ${address.platform}: ${error}`);
    return INVALID_TOKEN_PATTERN.test(error) ? 'invalid' : 'failed';
  });
}

export function createGorushSender(readGatewaySettings: () => Settings<'pushGateway'>): PushSender {
  const sendChunk = (deliveries: PushDelivery[]): Promise<PushOutcome[]> =>
    postDeliveries(readGatewaySettings(), deliveries).catch((error: unknown) => {
      logError(`The gateway request for ${deliveries.length} pushes failed`, error);
      return deliveries.map(() => 'failed' as const);
    });
  return {
    isConfigured: () => attempt(readGatewaySettings)[1] !== null,
    sendPushes: async (deliveries) =>
      (await Promise.all(chunk(deliveries, MAX_NOTIFICATION_COUNT).map(sendChunk))).flat(),
  };
}
