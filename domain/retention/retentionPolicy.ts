// ─── retentionPolicy ────────────────────────────────────────────────────────
// A workspace's retention period for messages.

import * as z from '../common/zod';
import { DAY_MS } from '../common/durations';

export const MAX_RETENTION_EXCEPTION_COUNT = 500;

/** The period in days. */
export const retentionPeriodSchema = z.union([z.int().min(1).max(3650), z.literal('forever')]);

export type RetentionPeriod = z.output<typeof retentionPeriodSchema>;

export interface RetentionPolicy {
  /** Applies to every DM, and to each channel without an override. */
  period: RetentionPeriod;
  /** The overrides, by conversation id. */
  channelPeriods: Record<string, RetentionPeriod>;
  /** The time of the last change, in epoch milliseconds. */
  changeTime: number;
}

export const DEFAULT_RETENTION_POLICY: RetentionPolicy = { period: 'forever', channelPeriods: {}, changeTime: 0 };

export function hasRetentionException({ channelPeriods }: RetentionPolicy, conversationId: string): boolean {
  return Object.hasOwn(channelPeriods, conversationId);
}

export function getRetentionPeriod(policy: RetentionPolicy, conversationId: string): RetentionPeriod {
  return (
    (hasRetentionException(policy, conversationId) ? policy.channelPeriods[conversationId] : null) ?? policy.period
  );
}

/**
 * A message that was created before the result has expired at `time`. Null if the conversation has no retention limit.
 */
export function getRetentionCutoff(policy: RetentionPolicy, conversationId: string, time: number): number | null {
  const period = getRetentionPeriod(policy, conversationId);
  return period === 'forever' ? null : time - period * DAY_MS;
}

export function isRetentionActive({ period, channelPeriods }: RetentionPolicy): boolean {
  return [period, ...Object.values(channelPeriods)].some((value) => value !== 'forever');
}
