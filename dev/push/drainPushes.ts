// ─── drainPushes ─────────────────────────────────────────────────────────────
// Takes the pushes that the fake gateway holds for one token, oldest first.

import { pushMessageSchema, type PushMessage } from '@domain/notifications/push';
import { getServiceUrl, type StackAddress } from '../stackAddresses';

export async function drainPushes(address: StackAddress, token: string): Promise<PushMessage[]> {
  const response = await fetch(`${getServiceUrl(address, 'pushGateway')}/devices/${token}/drain`, { method: 'POST' });
  return pushMessageSchema.array().parse(await response.json());
}
