// ─── pushSender ─────────────────────────────────────────────────────────────
// The interface to a push gateway, or to the push services of browsers.

import type { PushAddress, PushDismissal, PushMessage, PushRevision } from '@domain/notifications/push';

export interface PushDelivery<Address extends PushAddress = PushAddress> {
  address: Address;
  payload: PushMessage | PushDismissal | PushRevision;
  /** The time to live of the push for an offline device. */
  timeToLiveMs: number;
}

/** `invalid`: the address will never accept a push again. `failed`: a later attempt can succeed. */
export type PushOutcome = 'sent' | 'invalid' | 'failed';

export interface PushSender<Address extends PushAddress = PushAddress> {
  isConfigured: () => boolean;
  /** Resolves to one outcome per delivery, in order. It logs failures and does not reject. */
  sendPushes: (deliveries: PushDelivery<Address>[]) => Promise<PushOutcome[]>;
}

export interface WebPushSender extends PushSender<Extract<PushAddress, { platform: 'web' }>> {
  /** The VAPID key that a browser subscribes with. Null unless configured. */
  getPublicKey: () => string | null;
}
