// ─── liveQueries ─────────────────────────────────────────────────────────────
// Runs the Firestore listeners of live sources: one listener per key, however many components read it.

import { throttle } from 'es-toolkit';
import { SECOND_MS } from '@domain/common/durations';
import type { FirebaseClient } from '@/config/firebaseClient';
import { getRestartDelay, subscribeWithSdk, type Observer, type Unsubscribe } from './collections';
import type { DocumentWrite, WriteOverlay } from './documentWrites';
import { getSourceId, LiveResultStore, type LiveResult, type SourceKey } from './liveResultStore';
import { normalizeError } from './normalizeError';
import type { UserStorage } from './userStorage';

/** The scope of data that belongs to no workspace. */
export const ACCOUNT_SCOPE = 'account';

const CACHE_WRITE_INTERVAL_MS = 500;
const RELEASE_DELAY_MS = 2 * SECOND_MS;

export interface LiveSource<Data> {
  key: SourceKey;
  /** Whether the data is kept in the device's cache for offline starts. */
  isPersistent: boolean;
  /** Bounds the cached copy of data that can outgrow a cache entry. */
  selectCachedData?: (data: Data) => Data;
  /** For data that the user's own writes change. */
  overlay?: WriteOverlay<Data>;
  subscribe: (firebase: FirebaseClient, observer: Observer<Data>, previousData: Data | undefined) => Unsubscribe;
}

interface Subscription {
  referenceCount: number;
  /** Null while no listener runs. */
  stop: Unsubscribe | null;
  applyCommittedWrite: (write: DocumentWrite) => void;
}

export function applyOverlay<Data>(
  result: LiveResult<Data>,
  overlay: WriteOverlay<Data>,
  writes: DocumentWrite[],
): LiveResult<Data> {
  return result.data === undefined ? result : { ...result, data: overlay.applyWrites(result.data, writes) };
}

export class LiveQueryRegistry {
  readonly results = new LiveResultStore();
  private readonly subscriptions = new Map<string, Subscription>();

  constructor(
    private readonly firebase: FirebaseClient,
    private readonly storage: UserStorage,
  ) {}

  /** Reads the cached data of the sources with `keys`, without starting them. Resolves to whether all have some. */
  async preloadSources(keys: SourceKey[]): Promise<boolean> {
    const values = await Promise.all(
      keys.map(async (key) => {
        const data = await this.storage.readCache(getSourceId(key));
        if (data !== undefined) this.seedResult(key, data);
        return data;
      }),
    );
    return !values.includes(undefined);
  }

  /** Gives a source `data` to show until its listener has a result, unless it has data already. */
  seedResult<Data>(key: SourceKey, data: Data): void {
    if (this.results.getResult(key).data === undefined) this.results.setResult(key, { data });
  }

  /** Keeps the source's listener open until the returned function is called. */
  retainSource<Data>(source: LiveSource<Data>): Unsubscribe {
    const cacheKey = getSourceId(source.key);
    const subscription = this.subscriptions.get(cacheKey) ?? {
      referenceCount: 0,
      stop: null,
      applyCommittedWrite: (write: DocumentWrite) => this.updateCachedResult(source, write),
    };
    this.results.cancelRemoval(source.key);
    subscription.stop ??= this.startSource(source, cacheKey);
    this.subscriptions.set(cacheKey, subscription);
    subscription.referenceCount += 1;
    // The delay lets the next screen reuse the listener instead of reading its documents again.
    return () =>
      void setTimeout(() => {
        subscription.referenceCount -= 1;
        if (subscription.referenceCount > 0) return;
        subscription.stop?.();
        this.results.scheduleRemoval(source.key);
        this.subscriptions.delete(cacheKey);
      }, RELEASE_DELAY_MS);
  }

  /** Keeps a write visible between its removal from the outbox and a listener's first snapshot. */
  applyCommittedWrite(write: DocumentWrite): void {
    for (const subscription of this.subscriptions.values()) subscription.applyCommittedWrite(write);
  }

  /**
   * The workspace's data is dropped, so a source that is retained again within RELEASE_DELAY_MS must start a new
   * listener.
   */
  clearWorkspace(workspaceId: string): void {
    for (const [cacheKey, subscription] of this.subscriptions) {
      if (!cacheKey.startsWith(`${workspaceId}:`)) continue;
      subscription.stop?.();
      subscription.stop = null;
    }
    this.results.removeScope(workspaceId);
  }

  dispose(): void {
    for (const subscription of this.subscriptions.values()) subscription.stop?.();
  }

  private updateCachedResult<Data>({ key, overlay }: LiveSource<Data>, write: DocumentWrite): void {
    if (overlay?.path !== write.path) return;
    const result = this.results.getResult<Data>(key);
    if (result.data !== undefined && !result.isSynchronized)
      this.results.setResult(key, applyOverlay(result, overlay, [write]));
  }

  private startSource<Data>(source: LiveSource<Data>, cacheKey: string): Unsubscribe {
    const abortController = new AbortController();
    const { signal } = abortController;
    const getResult = (): LiveResult<Data> => this.results.getResult(source.key);
    const setResult = (result: LiveResult<Data>): void => this.results.setResult(source.key, result);
    const persistData = throttle(
      (data: Data) => void this.storage.writeCache(cacheKey, source.selectCachedData?.(data) ?? data),
      CACHE_WRITE_INTERVAL_MS,
    );
    const releaseCacheKey = this.storage.retainCacheKey(cacheKey);
    let unsubscribe: Unsubscribe | undefined;
    let failureCount = 0;

    const startListener = (): void => {
      if (signal.aborted) return;
      const observer: Observer<Data> = {
        onData: (data) => {
          failureCount = 0;
          setResult({ data, isSynchronized: true });
          if (source.isPersistent) persistData(data);
        },
        onError: (cause) => {
          if (!unsubscribe) return;
          unsubscribe();
          unsubscribe = undefined;
          setResult({ data: getResult().data, error: normalizeError(cause) });
          setTimeout(startListener, getRestartDelay(failureCount++));
        },
      };
      unsubscribe = subscribeWithSdk(
        () => source.subscribe(this.firebase, observer, getResult().data),
        observer.onError,
      );
    };

    if (source.isPersistent && getResult().data === undefined) {
      void this.storage.readCache<Data>(cacheKey).then((data) => {
        if (data !== undefined) setResult({ data });
        startListener();
      });
    } else {
      startListener();
    }
    return () => {
      abortController.abort();
      releaseCacheKey();
      unsubscribe?.();
      const result = getResult();
      if (result.isSynchronized) setResult({ data: result.data });
    };
  }
}
