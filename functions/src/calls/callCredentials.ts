// ─── callCredentials ─────────────────────────────────────────────────────────
// The signature and the expiry format that Janus's tokens and coturn's credentials have in common.

import { createHmac } from 'node:crypto';
import { SECOND_MS } from '@domain/common/durations';

/** HMAC-SHA1 in base64. */
export function signText(secret: string, text: string): string {
  return createHmac('sha1', secret).update(text).digest('base64');
}

/** In seconds since the epoch. */
export function computeExpiry(lifetimeMs: number): number {
  return Math.floor((Date.now() + lifetimeMs) / SECOND_MS);
}
