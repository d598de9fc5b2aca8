// ─── useCallClock ────────────────────────────────────────────────────────────
// The current call's duration, its time-limit warning, and the time until the only participant leaves it automatically.

import { t } from 'i18next';
import { useSyncExternalStore } from 'react';
import { getLimitWarningMinutes } from '@domain/calls/callTiming';
import { MINUTE_MS, SECOND_MS } from '@domain/common/durations';
import { formatDuration } from '@domain/media/formatMedia';
import { useSession } from '@/context/ServicesContext';
import type { CurrentCallState } from '@/services/calls/callState';
import { subscribeToClock } from '../common/useRemainingSeconds';

function useClockValue<Value>(selectValue: (state: CurrentCallState, serverTime: number) => Value): Value {
  const { store } = useSession().calls;
  return useSyncExternalStore(subscribeToClock, () =>
    selectValue(store.getState(), Date.now() + store.getState().clockOffsetMs),
  );
}

/** "12:04", or what precedes the timer: "Connecting…" or "Calling…". */
export function useCallTimerText(): string {
  return useClockValue(({ call }, serverTime) => {
    if (!call) return t('calls.connecting');
    if (call.answeredAt === null) return t('calls.calling');
    return formatDuration(Math.max(0, Math.floor((serverTime - call.answeredAt) / SECOND_MS)));
  });
}

export function useLimitWarningMinutes(): number | null {
  return useClockValue(({ call }, serverTime) => getLimitWarningMinutes((call?.expiresAt ?? Infinity) - serverTime));
}

/** Whole minutes, since a screen reader announces each change. */
export function useAloneRemainingMinutes(): number | null {
  return useClockValue(({ aloneDeadline }) =>
    aloneDeadline === null ? null : Math.max(1, Math.ceil((aloneDeadline - Date.now()) / MINUTE_MS)),
  );
}
