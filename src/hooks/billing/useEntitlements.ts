// ─── useEntitlements ─────────────────────────────────────────────────────────
// The workspace's current entitlements. The component renders again when a subscription expires.

import { useCallback, useMemo, useSyncExternalStore } from 'react';
import { computeEntitlements, type Entitlements } from '@domain/billing/computeEntitlements';
import type { PurchaseTerm } from '@domain/billing/products';
import { MINUTE_MS } from '@domain/common/durations';
import { useWorkspace } from '@/context/WorkspaceContext';

/** A longer timer could overflow, and is paused while the device sleeps. */
const MAX_TIMER_DELAY_MS = MINUTE_MS;

function subscribeToExpiries(expiryTimes: number[], onChange: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const handleTick = (): void => {
    const delays = expiryTimes.map((time) => time - Date.now()).filter((delayMs) => delayMs > 0);
    if (delays.length > 0) timer = setTimeout(handleTick, Math.min(MAX_TIMER_DELAY_MS, ...delays));
    onChange();
  };
  handleTick();
  return () => clearTimeout(timer);
}

/** The latest past expiry among `terms`, or 0. The terms that were active at that time are those active now. */
export function useLatestExpiryTime(terms: PurchaseTerm[] | undefined): number {
  const expiryTimes = useMemo(() => terms?.map(({ expiresAt }) => expiresAt ?? 0) ?? [], [terms]);
  return useSyncExternalStore(
    useCallback((onChange: () => void) => subscribeToExpiries(expiryTimes, onChange), [expiryTimes]),
    () => Math.max(0, ...expiryTimes.filter((time) => time <= Date.now())),
  );
}

export function useEntitlements(): Entitlements {
  const { subscriptionTerms } = useWorkspace();
  const latestExpiryTime = useLatestExpiryTime(subscriptionTerms);
  return useMemo(
    () => computeEntitlements(subscriptionTerms ?? [], latestExpiryTime),
    [latestExpiryTime, subscriptionTerms],
  );
}
