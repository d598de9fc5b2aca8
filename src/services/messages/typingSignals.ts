// ─── typingSignals ───────────────────────────────────────────────────────────
// Publishes and observes typing signals.

import { SECOND_MS } from '@domain/common/durations';
import type { TimelineKey } from '@domain/messages/message';
import { getTypingSignalsPath, type TypingSignal } from '@domain/messages/typingSignal';
import type { FirebaseClient } from '@/config/firebaseClient';
import { limit, orderBy, query, serverTimestamp, setDoc, where } from '@/config/firebaseSdk';
import { getCollection, getDocumentReference, subscribeToQuery, type Unsubscribe } from '../common/collections';
import { connectivityStore } from '../common/connectivity';

const SIGNAL_INTERVAL_MS = 5 * SECOND_MS;
const SIGNAL_LIFETIME_MS = 7 * SECOND_MS;
const MAX_SIGNAL_COUNT = 3;

/** Returns a function to call at each keystroke. It writes at most once per SIGNAL_INTERVAL_MS. */
export function createTypingPublisher(firebase: FirebaseClient, key: TimelineKey, userId: string): () => void {
  let publishedAt = 0;
  return () => {
    if (Date.now() - publishedAt < SIGNAL_INTERVAL_MS || !connectivityStore.getState().isOnline) return;
    publishedAt = Date.now();
    const reference = getDocumentReference(firebase, getTypingSignalsPath(key), userId);
    // A lost signal only hides the indicator.
    setDoc(reference, { id: userId, parentId: key.parentId, updatedAt: serverTimestamp() }).catch(() => undefined);
  };
}

/**
 * Reports the signals written after the listener opened, each for SIGNAL_LIFETIME_MS from its arrival, so
 * the device's clock does not matter. `since` is a server time that excludes old signals from the query.
 */
export function subscribeToTypingSignals(
  firebase: FirebaseClient,
  key: TimelineKey,
  since: number,
  onChange: (signals: TypingSignal[]) => void,
): Unsubscribe {
  const activeSignals = new Map<string, { signal: TypingSignal; timer: ReturnType<typeof setTimeout> }>();
  let seenAt: number | null = null;
  const emitSignals = (): void =>
    onChange(
      [...activeSignals.values()].map(({ signal }) => signal).filter(({ parentId }) => parentId === key.parentId),
    );
  const activateSignal = (signal: TypingSignal): void => {
    clearTimeout(activeSignals.get(signal.id)?.timer);
    const timer = setTimeout(() => {
      activeSignals.delete(signal.id);
      emitSignals();
    }, SIGNAL_LIFETIME_MS);
    activeSignals.set(signal.id, { signal, timer });
    emitSignals();
  };

  const signalsQuery = query(
    getCollection(firebase, getTypingSignalsPath(key)),
    where('updatedAt', '>', new Date(since)),
    orderBy('updatedAt', 'desc'),
    limit(MAX_SIGNAL_COUNT),
  );
  const unsubscribe = subscribeToQuery(signalsQuery, {
    onData: (signals) => {
      signals.filter(({ updatedAt }) => seenAt !== null && updatedAt > seenAt).forEach(activateSignal);
      seenAt = Math.max(seenAt ?? since, ...signals.map(({ updatedAt }) => updatedAt));
    },
    onError: () => onChange([]),
  });
  return () => {
    unsubscribe();
    for (const { timer } of activeSignals.values()) clearTimeout(timer);
  };
}
