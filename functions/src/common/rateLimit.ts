// ─── rateLimit ───────────────────────────────────────────────────────────────
// Fixed-window rate limits that hold under parallel requests.

import type { CollectionPath } from '@domain/common/documents';
import { DomainError } from '@domain/common/errors';
import { getCollection } from './collections';
import { hashText } from './crypto';
import type { Dependencies } from './dependencies';

export interface RateLimit {
  name: string;
  maxAttemptCount: number;
  windowMs: number;
}

const RATE_LIMITS_PATH: CollectionPath<{ id: string; attemptCount: number; expiresAt: number }> = 'rateLimits';

/** Counts one attempt by `subject`, or throws `rate-limited` when the current window is full. */
export async function consumeRateLimit(
  { firestore, clock }: Dependencies,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  const reference = getCollection(firestore, RATE_LIMITS_PATH).doc(hashText(`${limit.name}:${subject}`));
  await firestore.runTransaction(async (transaction) => {
    const now = clock.getTime();
    const stored = (await transaction.get(reference)).data();
    const window =
      stored && stored.expiresAt > now
        ? stored
        : { id: reference.id, attemptCount: 0, expiresAt: now + limit.windowMs };
    if (window.attemptCount >= limit.maxAttemptCount) {
      throw new DomainError('rate-limited', `${limit.name} exceeds maxAttemptCount ${limit.maxAttemptCount}`);
    }
    transaction.set(reference, { ...window, attemptCount: window.attemptCount + 1 });
  });
}
