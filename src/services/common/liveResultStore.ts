// ─── liveResultStore ─────────────────────────────────────────────────────────
// The latest result of each live source. A screen reads dozens of them, and a react-query observer for each reader took
// a tenth of its first render.

import { replaceEqualDeep } from '@tanstack/react-query';
import { MINUTE_MS } from '@domain/common/durations';
import type { DomainError } from '@domain/common/errors';
import type { Unsubscribe } from './collections';

/** How long a result without a listener stays, for a screen that is opened again. */
export const UNUSED_RESULT_LIFETIME_MS = 5 * MINUTE_MS;
const EMPTY_RESULT: LiveResult<unknown> = {};

/** Starts with a workspace id or ACCOUNT_SCOPE, by which the data is cleared when access ends. */
export type SourceKey = readonly [scope: string, ...parts: string[]];

export interface LiveResult<Data> {
  /** Undefined until the cache or the server has returned data. */
  data?: Data;
  /** Whether `data` came from a listener that is still open. */
  isSynchronized?: boolean;
  error?: DomainError;
}

interface Entry {
  key: SourceKey;
  result: LiveResult<unknown>;
  derivedResult?: LiveResult<unknown>;
  removalTimer?: ReturnType<typeof setTimeout>;
}

/** Also the key of the source's entry in the device's cache. */
export function getSourceId(key: SourceKey): string {
  return key.join(':');
}

export class LiveResultStore {
  private readonly entries = new Map<string, Entry>();
  private readonly listeners = new Set<() => void>();
  private isNotificationScheduled = false;

  /** `listener` runs in a later task, once for all the snapshots of one server response. */
  readonly subscribe = (listener: () => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  getResult<Data>(key: SourceKey | undefined): LiveResult<Data> {
    return ((key && this.entries.get(getSourceId(key))?.result) ?? EMPTY_RESULT) as LiveResult<Data>;
  }

  /** The parts of `result` that equal those of the previous one keep their identity. */
  setResult<Data>(key: SourceKey, result: LiveResult<Data>): void {
    const sharedResult = replaceEqualDeep(this.getResult(key), result);
    const sourceId = getSourceId(key);
    this.entries.set(sourceId, { ...this.entries.get(sourceId), key, result: sharedResult });
    this.scheduleNotification();
  }

  /** Returns the previous `derivedResult` of `key` if it is equal, so that a reader's memos and effects do not run. */
  shareDerivedResult<Data>(key: SourceKey, derivedResult: LiveResult<Data>): LiveResult<Data> {
    const entry = this.entries.get(getSourceId(key));
    if (!entry) return derivedResult;
    return (entry.derivedResult = replaceEqualDeep(entry.derivedResult ?? entry.result, derivedResult));
  }

  listKeys(...prefix: string[]): SourceKey[] {
    const keys = [...this.entries.values()].map(({ key }) => key);
    return keys.filter((key) => prefix.every((part, index) => key[index] === part));
  }

  removeScope(scope: string): void {
    for (const key of this.listKeys(scope)) {
      this.cancelRemoval(key);
      this.entries.delete(getSourceId(key));
    }
  }

  scheduleRemoval(key: SourceKey): void {
    const sourceId = getSourceId(key);
    const entry = this.entries.get(sourceId);
    if (entry) entry.removalTimer = setTimeout(() => this.entries.delete(sourceId), UNUSED_RESULT_LIFETIME_MS);
  }

  cancelRemoval(key: SourceKey): void {
    clearTimeout(this.entries.get(getSourceId(key))?.removalTimer);
  }

  private scheduleNotification(): void {
    if (this.isNotificationScheduled) return;
    this.isNotificationScheduled = true;
    setTimeout(() => {
      this.isNotificationScheduled = false;
      for (const listener of this.listeners) listener();
    });
  }
}
