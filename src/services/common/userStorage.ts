// ─── userStorage ─────────────────────────────────────────────────────────────
// One user's JSON values in AsyncStorage: an evictable cache, and durable values that are never evicted.

import AsyncStorage from '@react-native-async-storage/async-storage';
import { attempt, compact, sumBy } from 'es-toolkit';
import { z } from 'zod';
import { DomainError } from '@domain/common/errors';

export const STORAGE_PREFIX = 'halyard:v1:';
/** Browsers hold about 5.2 million characters and Android 6 MB; the remainder is left to durable values. */
const MAX_CACHE_LENGTH = 2_500_000;
/** Android cannot read back a row above 2 MB. */
const MAX_CACHE_ENTRY_LENGTH = 900_000;

const cacheEntrySchema = z.object({ savedAt: z.number(), value: z.unknown() });

type CacheEntry = z.output<typeof cacheEntrySchema>;
type CacheIndex = Map<string, { length: number; usedAt: number }>;

/** Corrupt text reads as a missing value. */
export function parseStoredJson(text: string | null): unknown {
  return attempt((): unknown => JSON.parse(text ?? 'null'))[1];
}

function parseCacheEntry(text: string | null): CacheEntry | undefined {
  return cacheEntrySchema.safeParse(parseStoredJson(text)).data;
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
  private isClosed = false;

  constructor(userId: string) {
    this.cachePrefix = `${STORAGE_PREFIX}${userId}:cache:`;
    this.durablePrefix = `${STORAGE_PREFIX}${userId}:durable:`;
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

  /** A value that does not fit is dropped, together with its stale predecessor. */
  async writeCache(key: string, value: unknown): Promise<void> {
    const storageKey = this.cachePrefix + key;
    const text = JSON.stringify({ savedAt: Date.now(), value } satisfies CacheEntry);
    const index = await this.loadCacheIndex();
    if (this.isClosed) return;
    if (text.length > MAX_CACHE_ENTRY_LENGTH) return AsyncStorage.removeItem(storageKey);
    index.delete(storageKey);
    const eviction = this.evictLeastRecentlyUsed(index, MAX_CACHE_LENGTH - text.length);
    index.set(storageKey, { length: text.length, usedAt: Date.now() });
    await Promise.all([
      eviction,
      AsyncStorage.setItem(storageKey, text).catch(() => AsyncStorage.removeItem(storageKey)),
    ]);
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

  /** Returns the valid durable values whose key starts with `keyPrefix`, by the rest of their key. */
  async listDurable<Value>(keyPrefix: string, schema: z.ZodType<Value>): Promise<Record<string, Value>> {
    const prefix = this.durablePrefix + keyPrefix;
    const pairs = await listPairs(prefix);
    return Object.fromEntries(
      pairs.flatMap(([key, text]) => {
        const result = schema.safeParse(parseStoredJson(text));
        return result.success ? [[key.slice(prefix.length), result.data]] : [];
      }),
    );
  }

  /** Gives up the cache when storage is full, and throws `device-storage-full` if that is not enough. */
  async writeDurable(key: string, value: unknown): Promise<void> {
    if (this.isClosed) return;
    const writeValue = (): Promise<void> => AsyncStorage.setItem(this.durablePrefix + key, JSON.stringify(value));
    await writeValue()
      .catch(() => this.clearCache().then(writeValue))
      .catch((error: unknown) => {
        throw new DomainError('device-storage-full', `Cannot write key ${key}: ${String(error)}`);
      });
  }

  removeDurable(key: string): Promise<void> {
    return AsyncStorage.removeItem(this.durablePrefix + key);
  }

  async clearDurable(): Promise<void> {
    await this.removeKeys(await listKeys(this.durablePrefix));
  }

  /** Ignores later writes, so that a pending timer cannot restore data after sign-out. */
  close(): void {
    this.isClosed = true;
  }

  private async removeKeys(storageKeys: string[]): Promise<void> {
    if (storageKeys.length > 0) await AsyncStorage.multiRemove(storageKeys);
  }

  private loadCacheIndex(): Promise<CacheIndex> {
    this.cacheIndex ??= listKeys(this.cachePrefix).then(async (storageKeys) => {
      const index: CacheIndex = new Map();
      for (const storageKey of storageKeys) {
        const text = await AsyncStorage.getItem(storageKey).catch(() => null);
        index.set(storageKey, { length: text?.length ?? 0, usedAt: parseCacheEntry(text)?.savedAt ?? 0 });
      }
      return index;
    });
    return this.cacheIndex;
  }

  private evictLeastRecentlyUsed(index: CacheIndex, maxLength: number): Promise<void> {
    const oldestFirst = [...index].sort(([, left], [, right]) => left.usedAt - right.usedAt);
    let totalLength = sumBy(oldestFirst, ([, { length }]) => length);
    const evictedKeys: string[] = [];
    for (const [storageKey, { length }] of oldestFirst) {
      if (totalLength <= maxLength) break;
      totalLength -= length;
      index.delete(storageKey);
      evictedKeys.push(storageKey);
    }
    return this.removeKeys(evictedKeys);
  }
}
