// ─── deviceMigrations ────────────────────────────────────────────────────────
// Converts the values that earlier releases stored on this device to the current format, and drops their caches. Each
// key carries its format version. So an interrupted run continues at the next start, and a value that a browser tab
// with the previous release writes after a run is converted too.

import AsyncStorage from '@react-native-async-storage/async-storage';
import type { MentionTarget } from '@domain/messages/mentions';
import type { OutgoingMessage } from '@domain/messages/message';
import {
  buildStorageKey,
  DEVICE_FORMAT_VERSION,
  isObsoleteCacheKey,
  parseStorageKey,
  parseStoredJson,
  type StorageKeyParts,
} from '../common/userStorage';

/** One of a user's durable values. `key` is as `UserStorage.writeDurable` takes it. */
interface DurableRecord {
  key: string;
  value: unknown;
}

/** `members` are those of the obsolete caches. */
type DeviceMigration = (record: DurableRecord, members: MentionTarget[]) => Promise<DurableRecord>;

/** Format 1 had one queue for messages and one for uploads, and stored a mention as `@name`. */
async function mergeQueuesIntoOutbox({ key, value }: DurableRecord, members: MentionTarget[]): Promise<DurableRecord> {
  const [, queueName, messageId] = /^(queue|upload):(.+)$/.exec(key) ?? [];
  if (!queueName) return { key, value };
  // A rejected message is sent again, since the current rules reject every message of a format 1 app.
  const { isDraft, isRejected, ...message } = value as OutgoingMessage & Record<string, unknown>;
  const { text, mentions } = message.content;
  const targets = mentions.flatMap((mentionId) => members.find(({ userId }) => userId === mentionId) ?? []);
  const { textParser } = await import('../messages/textParser');
  const content = { ...message.content, text: textParser.encodeMentions(text, targets).text };
  const state = { status: isDraft ? 'draft' : 'pending', error: null, isUploaded: queueName === 'queue' };
  return {
    key: `outbox:${messageId}`,
    value: { kind: 'message', files: {}, incompleteIds: [], isCorrected: false, ...message, content, ...state },
  };
}

/** The migration at index N converts format N + 1 to format N + 2. It returns an unknown record unchanged. */
const DEVICE_MIGRATIONS: DeviceMigration[] = [mergeQueuesIntoOutbox];

async function migrateValue(
  storageKey: string,
  { formatVersion, userId, key }: StorageKeyParts,
  members: MentionTarget[],
): Promise<void> {
  const text = await AsyncStorage.getItem(storageKey);
  // Another browser tab has converted it.
  if (text === null) return;
  if (userId === null) {
    await AsyncStorage.setItem(buildStorageKey(null, key), text);
  } else {
    let record: DurableRecord = { key, value: JSON.parse(text) };
    for (const migrateRecord of DEVICE_MIGRATIONS.slice(formatVersion - 1))
      record = await migrateRecord(record, members);
    await AsyncStorage.setItem(buildStorageKey(userId, record.key), JSON.stringify(record.value));
  }
  await AsyncStorage.removeItem(storageKey);
}

async function readCachedMembers(cacheKeys: string[]): Promise<MentionTarget[]> {
  const texts = await Promise.all(
    cacheKeys.filter((key) => key.endsWith(':members')).map((key) => AsyncStorage.getItem(key).catch(() => null)),
  );
  return texts.flatMap((text) => (parseStoredJson(text) as { value?: MentionTarget[] } | null)?.value ?? []);
}

/** Must finish before anything reads the device's storage. A value that cannot be converted stays, and is reported. */
export async function migrateDeviceStorage(reportError: (error: unknown) => void): Promise<void> {
  const storageKeys = await AsyncStorage.getAllKeys();
  const obsoleteKeys = storageKeys.filter(isObsoleteCacheKey);
  const members = await readCachedMembers(obsoleteKeys);
  // First, since a value exists twice while it is converted.
  if (obsoleteKeys.length > 0) await AsyncStorage.multiRemove(obsoleteKeys);
  for (const storageKey of storageKeys) {
    const parts = parseStorageKey(storageKey);
    if (!parts || parts.isCache || parts.formatVersion >= DEVICE_FORMAT_VERSION) continue;
    // The cause is omitted, since a syntax error quotes the stored text.
    await migrateValue(storageKey, parts, members).catch(() =>
      reportError(new Error(`Cannot migrate key ${storageKey}`)),
    );
  }
}
