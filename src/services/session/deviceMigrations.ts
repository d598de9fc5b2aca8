// ─── deviceMigrations ────────────────────────────────────────────────────────
// Converts what earlier releases stored on this device to the current format, and drops their caches.
// Each key carries its format version. So an interrupted run continues at the next start, and a value that
// a browser tab with the previous release writes after a run is converted too.

import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  buildStorageKey,
  DEVICE_FORMAT_VERSION,
  isObsoleteCacheKey,
  parseStorageKey,
  type StorageKeyParts,
} from '../common/userStorage';

/** One of a user's durable values. `key` is as `UserStorage.writeDurable` takes it. */
interface DurableRecord {
  key: string;
  value: unknown;
}

type DeviceMigration = (record: DurableRecord) => DurableRecord;

/** The migration at index N converts format N + 1 to format N + 2. It returns a record that it does not know as is. */
const DEVICE_MIGRATIONS: DeviceMigration[] = [];

async function migrateValue(storageKey: string, { formatVersion, userId, key }: StorageKeyParts): Promise<void> {
  const text = await AsyncStorage.getItem(storageKey);
  // Another browser tab has converted it.
  if (text === null) return;
  if (userId === null) {
    await AsyncStorage.setItem(buildStorageKey(null, key), text);
  } else {
    const record = DEVICE_MIGRATIONS.slice(formatVersion - 1).reduce<DurableRecord>(
      (previous, migrateRecord) => migrateRecord(previous),
      { key, value: JSON.parse(text) },
    );
    await AsyncStorage.setItem(buildStorageKey(userId, record.key), JSON.stringify(record.value));
  }
  await AsyncStorage.removeItem(storageKey);
}

/** Must finish before anything reads the device's storage. A value that cannot be converted stays, and is reported. */
export async function migrateDeviceStorage(reportError: (error: unknown) => void): Promise<void> {
  const storageKeys = await AsyncStorage.getAllKeys();
  const obsoleteKeys = storageKeys.filter(isObsoleteCacheKey);
  // First, since a value exists twice while it is converted.
  if (obsoleteKeys.length > 0) await AsyncStorage.multiRemove(obsoleteKeys);
  for (const storageKey of storageKeys) {
    const parts = parseStorageKey(storageKey);
    if (!parts || parts.isCache || parts.formatVersion >= DEVICE_FORMAT_VERSION) continue;
    // The cause is omitted, since a syntax error quotes the stored text.
    await migrateValue(storageKey, parts).catch(() => reportError(new Error(`Cannot migrate key ${storageKey}`)));
  }
}
