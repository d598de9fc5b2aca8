// ─── useCallClock ────────────────────────────────────────────────────────────
// The current call's duration and time-limit warning, on the server's clock.

import { t } from 'i18next';
import { useSyncExternalStore } from 'react';
import { getLimitWarningMinutes } from '@domain/calls/callTiming';
import { SECOND_MS } from '@domain/common/durations';
import { formatDuration } from '@domain/media/formatMedia';
import { callStore } from '@/services/calls/callStore';
import { subscribeToClock } from '../common/useRemainingSeconds';

function getServerTime(): number {
  return Date.now() + callStore.getState().clockOffsetMs;
}

/** "12:04", or what precedes the timer: "Connecting…" or "Calling…". */
export function useCallTimerText(): string {
  return useSyncExternalStore(subscribeToClock, () => {
    const { call } = callStore.getState();
    if (!call) return t('calls.connecting');
    if (call.answeredAt === null) return t('calls.calling');
    return formatDuration(Math.max(0, Math.floor((getServerTime() - call.answeredAt) / SECOND_MS)));
  });
}

export function useLimitWarningMinutes(): number | null {
  return useSyncExternalStore(subscribeToClock, () =>
    getLimitWarningMinutes((callStore.getState().call?.expiresAt ?? Infinity) - getServerTime()),
  );
}
