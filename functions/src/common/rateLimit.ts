// ─── rateLimit ───────────────────────────────────────────────────────────────
// Fixed-window rate limits that are exact under concurrent requests.

import QuickLRU from 'quick-lru';
import type { CollectionPath } from '@domain/common/documents';
import { SECOND_MS } from '@domain/common/durations';
import { DomainError } from '@domain/common/errors';
import { getCollection } from './collections';
import { hashText } from './crypto';
import type { Dependencies } from './dependencies';

export interface RateLimit {
  name: string;
  maxAttemptCount: number;
  windowMs: number;
}

interface RateWindow {
  attemptCount: number;
  expiresAt: number;
}

const RATE_LIMITS_PATH: CollectionPath<RateWindow & { id: string }> = 'rateLimits';

function countAttempt(storedWindow: RateWindow | undefined, limit: RateLimit, time: number): RateWindow {
  const { attemptCount, expiresAt } =
    storedWindow && storedWindow.expiresAt > time
      ? storedWindow
      : { attemptCount: 0, expiresAt: time + limit.windowMs };
  if (attemptCount >= limit.maxAttemptCount)
    throw new DomainError('rate-limited', `${limit.name} exceeds maxAttemptCount ${limit.maxAttemptCount}`, {
      retryAfterSeconds: Math.ceil((expiresAt - time) / SECOND_MS),
    });
  return { attemptCount: attemptCount + 1, expiresAt };
}

/** Counts one attempt by `subject`, or throws `rate-limited` when the current window is full. */
export async function consumeRateLimit(
  { firestore, clock }: Dependencies,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  const reference = getCollection(firestore, RATE_LIMITS_PATH).doc(hashText(`${limit.name}:${subject}`));
  await firestore.runTransaction(async (transaction) => {
    const storedWindow = (await transaction.get(reference)).data();
    transaction.set(reference, { ...countAttempt(storedWindow, limit, clock.getTime()), id: reference.id });
  });
}

const MAX_LOCAL_SUBJECT_COUNT = 10_000;

/** Like `consumeRateLimit`, but counts in this instance's memory, so a request costs no read or write. */
export function createLocalRateLimiter(limit: RateLimit): (subject: string, time: number) => void {
  const windows = new QuickLRU<string, RateWindow>({ maxSize: MAX_LOCAL_SUBJECT_COUNT });
  return (subject, time) => void windows.set(subject, countAttempt(windows.get(subject), limit, time));
}
