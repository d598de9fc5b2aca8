// ─── formatCall ──────────────────────────────────────────────────────────────
// The user text of a call in progress, of a finished call, and of the time limit's warning.

import { t } from 'i18next';
import { PLAN_LIMITS } from '@domain/billing/plans';
import { getCallResult, type CallOutcome, type OngoingCall } from '@domain/calls/callSummaries';
import { MINUTE_MS, SECOND_MS } from '@domain/common/durations';

export function formatOngoingCall({ connectedUserIds }: OngoingCall): string {
  return `${t('calls.inProgress')} · ${t('calls.participantCount', { count: connectedUserIds.length })}`;
}

/** In whole minutes, since "14:00" reads as a time of day. */
export function formatCallDuration({ durationSec }: CallOutcome): string {
  return t('calls.duration', { count: Math.max(1, Math.round(((durationSec ?? 0) * SECOND_MS) / MINUTE_MS)) });
}

export function formatCallOutcome(call: CallOutcome, userId: string): string {
  const result = getCallResult(call, userId);
  if (result === 'missed') return t(`calls.missed.${call.kind}`);
  const details = {
    answered: formatCallDuration(call),
    declined: t('calls.declined'),
    unanswered: t('calls.noAnswer'),
  };
  return `${call.title || t(`calls.kinds.${call.kind}`)} · ${details[result]}`;
}

export function formatLimitWarning(remainingMinutes: number): string {
  return t('calls.limitWarning', { count: remainingMinutes, limit: PLAN_LIMITS.free.maxCallDurationMs / MINUTE_MS });
}
