// ─── drainPushes ─────────────────────────────────────────────────────────────
// Dequeues the pushes that the fake gateway has queued for one token, oldest first.

import { pushMessageSchema, type PushMessage } from '@domain/notifications/push';
import { getServiceUrl, type StackAddress } from '../stackAddresses';

export async function drainQueue(address: StackAddress, token: string): Promise<unknown[]> {
  const response = await fetch(`${getServiceUrl(address, 'pushGateway')}/devices/${token}/drain`, { method: 'POST' });
  return (await response.json()) as unknown[];
}

/** Omits the silent pushes. */
export async function drainPushes(address: StackAddress, token: string): Promise<PushMessage[]> {
  return (await drainQueue(address, token)).flatMap((payload) => pushMessageSchema.safeParse(payload).data ?? []);
}
