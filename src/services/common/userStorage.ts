// ─── userStorage ─────────────────────────────────────────────────────────────
// The layout of AsyncStorage, and one user's JSON values in it: a cache that may be evicted or dropped,
// and durable values that are never evicted and are migrated.

import AsyncStorage from '@react-native-async-storage/async-storage';
import { attempt, compact, isEqual, noop, once, sortBy, sumBy } from 'es-toolkit';
import * as z from '@domain/common/zod';
import { DomainError } from '@domain/common/errors';
import { subscribeToExternalStorageChanges } from './storageEvents';

/** A change to the shape of a durable value needs the next number, and a migration in session/deviceMigrations.ts. */
export const DEVICE_FORMAT_VERSION = 2;
/** A change to the shape of a cached value needs the next number, which drops the cache. */
const CACHE_VERSION = 2;
export const STORAGE_PREFIX = `halyard:v${DEVICE_FORMAT_VERSION}:`;
const STORAGE_KEY_PATTERN = /^halyard:v(\d+):(?:([^:]+):(cache|durable):)?(.*)$/;
/**
 * Browsers hold about 5.2 million characters and Android 6 MB; the remainder is left to durable values.
 * Sizes are UTF-8 bytes, which Android counts and which are never fewer than the characters.
 */
const MAX_CACHE_BYTES = 2_500_000;
/** Android cannot read back a row above 2 MB. */
const MAX_CACHE_ENTRY_BYTES = 1_500_000;

const cacheEntrySchema = z.object({ savedAt: z.number(), value: z.unknown() });

type CacheEntry = z.output<typeof cacheEntrySchema>;
type CacheIndex = Map<string, { sizeBytes: number; usedAt: number }>;

export interface StorageKeyParts {
  formatVersion: number;
  /** Null for a value of the device, such as the stored session. */
  userId: string | null;
  isCache: boolean;
  key: string;
}

/** Returns undefined for a library's key. */
export function parseStorageKey(storageKey: string): StorageKeyParts | undefined {
  const [, version, userId = null, area, key = ''] = STORAGE_KEY_PATTERN.exec(storageKey) ?? [];
  return version ? { formatVersion: Number(version), userId, isCache: area === 'cache', key } : undefined;
}

/** The current format's key of a user's durable value, or of a device's value if `userId` is null. */
export function buildStorageKey(userId: string | null, key: string): string {
  return STORAGE_PREFIX + (userId === null ? key : `${userId}:durable:${key}`);
}

function getCachePrefix(userId: string | null): string {
  return `${STORAGE_PREFIX}${userId}:cache:${CACHE_VERSION}:`;
}

export function isObsoleteCacheKey(storageKey: string): boolean {
  const parts = parseStorageKey(storageKey);
  return parts?.isCache === true && !storageKey.startsWith(getCachePrefix(parts.userId));
}

/** Corrupt text is treated as a missing value. */
export function parseStoredJson(text: string | null): unknown {
  return attempt((): unknown => JSON.parse(text ?? 'null'))[1];
}

function parseCacheEntry(text: string | null): CacheEntry | undefined {
  return cacheEntrySchema.safeParse(parseStoredJson(text)).data;
}

function countBytes(text: string): number {
  return new TextEncoder().encode(text).length;
}

async function listKeys(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

async function listPairs(prefix: string): ReturnType<typeof AsyncStorage.multiGet> {
  const storageKeys = await listKeys(prefix);
  return storageKeys.length === 0 ? [] : AsyncStorage.multiGet(storageKeys);
}

export class UserStorage {
  private readonly cachePrefix: string;
  private readonly durablePrefix: string;
  private cacheIndex: Promise<CacheIndex> | null = null;
  private readonly retainedKeys: string[] = [];
  private readonly unsubscribers: (() => void)[] = [];
  private isClosed = false;

  constructor(
    userId: string,
    private readonly reportError: (error: unknown) => void = noop,
  ) {
    this.cachePrefix = getCachePrefix(userId);
    this.durablePrefix = buildStorageKey(userId, '');
  }

  async readCache<Value>(key: string): Promise<Value | undefined> {
    const text = await AsyncStorage.getItem(this.cachePrefix + key).catch(() => null);
    const usage = (await this.cacheIndex)?.get(this.cachePrefix + key);
    if (usage) usage.usedAt = Date.now();
    return parseCacheEntry(text)?.value as Value | undefined;
  }

  /** Returns the cached values whose key starts with `keyPrefix`. It does not change the order of eviction. */
  async listCache<Value>(keyPrefix: string): Promise<Value[]> {
    const pairs = await listPairs(this.cachePrefix + keyPrefix);
    return compact(pairs.map(([, text]) => parseCacheEntry(text)?.value as Value | undefined));
  }

  async listCacheKeys(): Promise<string[]> {
    return (await listKeys(this.cachePrefix)).map((storageKey) => storageKey.slice(this.cachePrefix.length));
  }

  /** Until the returned function is called, the entry is evicted after all that are not retained. */
  retainCacheKey(key: string): () => void {
    this.retainedKeys.push(this.cachePrefix + key);
    return once(() => void this.retainedKeys.splice(this.retainedKeys.indexOf(this.cachePrefix + key), 1));
  }

  /** A value that does not fit is dropped, together with its stale predecessor. */
  async writeCache(key: string, value: unknown): Promise<void> {
    const storageKey = this.cachePrefix + key;
    const text = JSON.stringify({ savedAt: Date.now(), value } satisfies CacheEntry);
    const index = await this.loadCacheIndex();
    if (this.isClosed) return;
    const sizeBytes = countBytes(text);
    index.delete(storageKey);
    if (sizeBytes > MAX_CACHE_ENTRY_BYTES) return AsyncStorage.removeItem(storageKey);
    const eviction = this.evictLeastRecentlyUsed(index, MAX_CACHE_BYTES - sizeBytes);
    index.set(storageKey, { sizeBytes, usedAt: Date.now() });
    await Promise.all([
      eviction,
      AsyncStorage.setItem(storageKey, text).catch(() => AsyncStorage.removeItem(storageKey)),
    ]);
  }

  /** Replaces each cached value whose key starts with `keyPrefix` by the result of `transformValue`, if that differs. */
  async updateCache<Value>(
    keyPrefix: string,
    transformValue: (value: Value, key: string) => Value | undefined,
  ): Promise<void> {
    const pairs = await listPairs(this.cachePrefix + keyPrefix);
    await Promise.all(
      pairs.map(async ([storageKey, text]) => {
        const key = storageKey.slice(this.cachePrefix.length);
        const value = parseCacheEntry(text)?.value as Value | undefined;
        const nextValue = value === undefined ? value : transformValue(value, key);
        if (!isEqual(nextValue, value)) await this.writeCache(key, nextValue);
      }),
    );
  }

  /** Removes the cache entries whose key satisfies `shouldRemove`. */
  async clearCache(shouldRemove: (key: string) => boolean = () => true): Promise<void> {
    const index = await this.cacheIndex;
    const storageKeys = (await listKeys(this.cachePrefix)).filter((key) =>
      shouldRemove(key.slice(this.cachePrefix.length)),
    );
    for (const storageKey of storageKeys) index?.delete(storageKey);
    await this.removeKeys(storageKeys);
  }

  async readDurable<Value>(key: string, schema: z.ZodType<Value>): Promise<Value | undefined> {
    return this.parseDurable(key, await AsyncStorage.getItem(this.durablePrefix + key), schema);
  }

  /** Returns the durable values whose key starts with `keyPrefix`, by the rest of their key. */
  async listDurable<Value>(keyPrefix: string, schema: z.ZodType<Value>): Promise<Record<string, Value>> {
    const prefix = this.durablePrefix + keyPrefix;
    const pairs = await listPairs(prefix);
    return Object.fromEntries(
      pairs.flatMap(([storageKey, text]) => {
        const value = this.parseDurable(storageKey, text, schema);
        return value === undefined ? [] : [[storageKey.slice(prefix.length), value]];
      }),
    );
  }

  /** Until `close`, reports the rest of each durable key with `keyPrefix` that another browser tab changes. */
  subscribeToDurable(keyPrefix: string, onChange: (keySuffix: string) => Promise<void>): void {
    const prefix = this.durablePrefix + keyPrefix;
    this.unsubscribers.push(
      subscribeToExternalStorageChanges((storageKey) => {
        if (storageKey.startsWith(prefix)) onChange(storageKey.slice(prefix.length)).catch(this.reportError);
      }),
    );
  }

  /** Clears the cache when storage is full, and throws `device-storage-full` if that is not enough. */
  async writeDurable(key: string, value: unknown): Promise<void> {
    this.assertOpen(key);
    const writeValue = (): Promise<void> => AsyncStorage.setItem(this.durablePrefix + key, JSON.stringify(value));
    await writeValue()
      .catch(() => this.clearCache((cacheKey) => !this.isRetained(this.cachePrefix + cacheKey)).then(writeValue))
      .catch(() => this.clearCache().then(writeValue))
      .catch((error: unknown) => {
        throw new DomainError('device-storage-full', `Cannot write key ${key}: ${String(error)}`);
      });
  }

  async removeDurable(key: string): Promise<void> {
    this.assertOpen(key);
    await AsyncStorage.removeItem(this.durablePrefix + key);
  }

  async clearDurable(keptKeys: string[] = []): Promise<void> {
    const storageKeys = await listKeys(this.durablePrefix);
    await this.removeKeys(storageKeys.filter((key) => !keptKeys.includes(key.slice(this.durablePrefix.length))));
  }

  /**
   * Ignores later cache writes, so that a pending timer cannot restore data after sign-out. Later changes of durable
   * values throw `session-expired`, so that no caller treats them as stored.
   */
  close(): void {
    this.isClosed = true;
    for (const unsubscribe of this.unsubscribers) unsubscribe();
  }

  private assertOpen(key: string): void {
    if (this.isClosed) throw new DomainError('session-expired', `Cannot change key ${key} after close()`);
  }

  /** A value that does not match `schema` is reported, and stays stored. */
  private parseDurable<Value>(key: string, text: string | null, schema: z.ZodType<Value>): Value | undefined {
    if (text === null) return undefined;
    const { data, success } = schema.safeParse(parseStoredJson(text));
    if (!success) this.reportError(new Error(`The durable value of key ${key} does not match its schema`));
    return data;
  }

  private async removeKeys(storageKeys: string[]): Promise<void> {
    if (storageKeys.length > 0) await AsyncStorage.multiRemove(storageKeys);
  }

  private loadCacheIndex(): Promise<CacheIndex> {
    this.cacheIndex ??= listKeys(this.cachePrefix).then(async (storageKeys) => {
      const index: CacheIndex = new Map();
      for (const storageKey of storageKeys) {
        const text = await AsyncStorage.getItem(storageKey).catch(() => null);
        index.set(storageKey, { sizeBytes: countBytes(text ?? ''), usedAt: parseCacheEntry(text)?.savedAt ?? 0 });
      }
      return index;
    });
    return this.cacheIndex;
  }

  private isRetained(storageKey: string): boolean {
    return this.retainedKeys.includes(storageKey);
  }

  private evictLeastRecentlyUsed(index: CacheIndex, maxBytes: number): Promise<void> {
    let totalBytes = sumBy([...index.values()], ({ sizeBytes }) => sizeBytes);
    if (totalBytes <= maxBytes) return Promise.resolve();
    const candidates = sortBy([...index], [([storageKey]) => this.isRetained(storageKey), ([, { usedAt }]) => usedAt]);
    const evictedKeys: string[] = [];
    for (const [storageKey, { sizeBytes }] of candidates) {
      if (totalBytes <= maxBytes) break;
      totalBytes -= sizeBytes;
      index.delete(storageKey);
      evictedKeys.push(storageKey);
    }
    return this.removeKeys(evictedKeys);
  }
}
