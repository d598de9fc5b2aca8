// ─── formatCall ──────────────────────────────────────────────────────────────
// The user text of a call in progress, of a finished call, and of the time limit's warning.

import { t } from 'i18next';
import { PLAN_LIMITS } from '@domain/billing/plans';
import type { CallOutcome, OngoingCall } from '@domain/calls/callSummaries';
import { MINUTE_MS } from '@domain/common/durations';
import { formatDuration } from '@domain/media/formatMedia';

export function formatOngoingCall({ connectedUserIds }: OngoingCall): string {
  return `${t('calls.inProgress')} · ${t('calls.participantCount', { count: connectedUserIds.length })}`;
}

export function formatCallOutcome({ kind, durationSec }: CallOutcome): string {
  return durationSec === null
    ? t(`calls.missed.${kind}`)
    : `${t(`calls.kinds.${kind}`)} · ${formatDuration(durationSec)}`;
}

export function formatLimitWarning(remainingMinutes: number): string {
  return t('calls.limitWarning', { count: remainingMinutes, limit: PLAN_LIMITS.free.maxCallDurationMs / MINUTE_MS });
}
