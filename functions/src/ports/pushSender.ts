// ─── pushSender ──────────────────────────────────────────────────────────────
// The interface to a push gateway.

import type { PushAddress, PushMessage } from '@domain/notifications/push';

export interface PushDelivery {
  addresses: PushAddress[];
  message: PushMessage;
  /** How long APNs and FCM keep the push for an offline device. */
  timeToLiveMs: number;
}

export interface PushSender {
  isConfigured: () => boolean;
  /** `invalidTokens` are those that APNs or FCM no longer accepts. */
  sendPush: (delivery: PushDelivery) => Promise<{ invalidTokens: string[] }>;
}
