// ─── useCallState ────────────────────────────────────────────────────────────
// Subscribes to a part of the state of this device's call.

import { useStore } from 'zustand';
import { useSession } from '@/context/ServicesContext';
import type { CurrentCallState } from '@/services/calls/callState';

export function useCallState<Value>(selectValue: (state: CurrentCallState) => Value): Value {
  return useStore(useSession().calls.store, selectValue);
}
