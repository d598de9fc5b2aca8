// ─── archiveCatalog ──────────────────────────────────────────────────────────
// The catalog of a Slack export: its people, its conversations, and the entries that hold their messages and files.

import { attempt, compact, groupBy, sortBy, uniq, uniqBy } from 'es-toolkit';
import { emailSchema, MAX_DISPLAY_NAME_LENGTH } from '@domain/auth/user';
import { DomainError } from '@domain/common/errors';
import { idSchema } from '@domain/common/validation';
import { MAX_LIST_FILE_SIZE_MB } from '@domain/imports/slackImport';
import { MAX_PIN_COUNT } from '@domain/pins/pinCallables';
import { hashText } from '../common/crypto';
import { findText, getObject, getText, listObjects, listTexts, type JsonObject } from '../slack/slackJson';
import {
  joinChunks,
  listZipEntries,
  decodeNameAsCp437,
  readZipEntry,
  type ZipEntry,
  type ZipSource,
} from './zipReader';

/** Each list of conversations, by the type of those that it holds. */
const CONVERSATION_LISTS = {
  'channels.json': 'public',
  'groups.json': 'private',
  'dms.json': 'direct',
  'mpims.json': 'direct',
} as const;
const PEOPLE_LISTS = ['users.json', 'org_users.json'];
const LIST_NAMES = [...Object.keys(CONVERSATION_LISTS), ...PEOPLE_LISTS];
const METADATA_PATTERN = /(?:^|\/)(?:__MACOSX\/|\._)/;
const DAY_PATH_PATTERN = /^(.+)\/\d{4}-\d\d-\d\d\.json$/;
const UPLOAD_PATH_PATTERN = /^__uploads\/([^/]+)\/(?!\.DS_Store$)[^/]+$/;
export const SLACKBOT_ID = 'USLACKBOT';

export interface ArchivePerson {
  id: string;
  /** Empty if the archive has none. */
  name: string;
  email: string | null;
  isApp: boolean;
}

export interface ArchiveConversation {
  id: string;
  type: (typeof CONVERSATION_LISTS)[keyof typeof CONVERSATION_LISTS];
  /** The name of its directory. */
  name: string;
  /** In mrkdwn. */
  topic: string;
  isArchived: boolean;
  creatorId: string | null;
  memberIds: string[];
  pins: { ts: string; userId: string | null; pinnedAt: number }[];
  /** Oldest first. */
  days: ZipEntry[];
}

export interface ArchiveCatalog {
  people: ArchivePerson[];
  conversations: ArchiveConversation[];
  /** The bytes of files, by Slack file id. */
  uploads: [string, ZipEntry][];
  /** Directories with messages that no list names. */
  unlistedDirectories: string[];
}

/** An id that is safe as a document id, or null for a blank value. */
export function parseId(value: unknown): string | null {
  const text = getText(value);
  return text === '' ? null : idSchema.safeParse(text).success ? text : hashText(text);
}

export function parseLine(text: string, maxLength: number): string {
  const line = text.normalize('NFC').replace(/\s+/g, ' ').trim();
  return line.slice(0, maxLength).replace(/\p{Surrogate}$/u, '');
}

/** Converts Slack's seconds to milliseconds. Returns null for anything but a time from 1970 to 2286. */
export function parseTime(value: unknown): number | null {
  const [, seconds, fraction = ''] = /^(\d{1,10})(?:\.(\d{1,9}))?$/.exec(getText(value)) ?? [];
  return seconds === undefined ? null : Number(seconds + fraction.padEnd(3, '0').slice(0, 3));
}

export function readPersonName(profile: JsonObject, user: JsonObject = {}): string {
  const name = findText(profile.real_name, user.real_name, profile.display_name, user.name, profile.name);
  return parseLine(name, MAX_DISPLAY_NAME_LENGTH);
}

/** Resolves to null unless the entry is intact and holds a JSON array. */
export async function readJsonArray(source: ZipSource, entry: ZipEntry): Promise<unknown[] | null> {
  const bytes = await joinChunks(readZipEntry(source, entry)).catch((error: unknown) => {
    if (error instanceof DomainError && error.code === 'import-damaged') return Buffer.alloc(0);
    throw error;
  });
  // The decoder drops a byte order mark.
  const text = new TextDecoder(bytes[0] === 0xff && bytes[1] === 0xfe ? 'utf-16le' : 'utf-8').decode(bytes);
  const [, value] = attempt((): unknown => JSON.parse(text));
  return Array.isArray(value) ? (value as unknown[]) : null;
}

/** The entries of the export by their path inside it, at any directory depth of the ZIP. */
function selectExportEntries(allEntries: ZipEntry[]): Map<string, ZipEntry> {
  const entries = allEntries.filter(({ path }) => !METADATA_PATTERN.test(path));
  const roots = uniq(
    entries.flatMap(({ path }) => {
      const nameIndex = path.lastIndexOf('/') + 1;
      return LIST_NAMES.includes(path.slice(nameIndex)) && !path.includes('__uploads/') ? path.slice(0, nameIndex) : [];
    }),
  );
  const [root] = sortBy(
    roots.map((path) => ({ path })),
    [({ path }) => path.length],
  );
  if (!root) throw new DomainError('import-not-export');
  if (roots.some((path) => !path.startsWith(root.path))) throw new DomainError('import-several-exports');
  return new Map(
    entries
      .filter(({ path }) => path.startsWith(root.path))
      .map((entry) => [entry.path.slice(root.path.length), { ...entry, path: entry.path.slice(root.path.length) }]),
  );
}

function readPerson(user: JsonObject): ArchivePerson | null {
  const id = parseId(user.id);
  const profile = getObject(user.profile);
  const isApp = user.is_bot === true || id === SLACKBOT_ID;
  const email = isApp ? null : (emailSchema.safeParse(profile.email).data ?? null);
  return id === null ? null : { id, name: readPersonName(profile, user), email, isApp };
}

function readConversation(channel: JsonObject, type: ArchiveConversation['type']): ArchiveConversation | null {
  const id = parseId(findText(channel.id, channel.name));
  if (id === null) return null;
  const descriptions = [channel.topic, channel.purpose].map((field) => findText(getObject(field).value, field));
  return {
    id,
    // Some export tools list private channels in channels.json.
    type: type === 'public' && channel.is_private === true ? 'private' : type,
    name: findText(channel.name, channel.id).normalize('NFC'),
    topic: uniq(compact(descriptions)).join(' · '),
    isArchived: channel.is_archived === true,
    creatorId: parseId(channel.creator),
    memberIds: uniq(compact(listTexts(channel.members).map(parseId))),
    pins: listObjects(channel.pins)
      .slice(0, MAX_PIN_COUNT)
      .map((pin) => ({ ts: getText(pin.id), userId: parseId(pin.user), pinnedAt: parseTime(pin.created) ?? 0 })),
    days: [],
  };
}

/** Throws a DomainError that has the reason that the file cannot be imported. */
export async function readArchiveCatalog(source: ZipSource): Promise<ArchiveCatalog> {
  const entries = selectExportEntries(await listZipEntries(source));
  const readList = async (name: string): Promise<JsonObject[]> => {
    const entry = entries.get(name);
    if (!entry) return [];
    if (entry.sizeBytes > MAX_LIST_FILE_SIZE_MB * 1e6) throw new DomainError('import-list-too-large', name, { name });
    const items = await readJsonArray(source, entry);
    if (!items) throw new DomainError('import-list-invalid', `${name} is not a JSON array`, { name });
    return listObjects(items);
  };
  if (!Object.keys(CONVERSATION_LISTS).some((name) => entries.has(name))) throw new DomainError('import-not-export');

  let people: ArchivePerson[] = [];
  for (const name of PEOPLE_LISTS) people = people.concat(compact((await readList(name)).map(readPerson)));
  let listedConversations: ArchiveConversation[] = [];
  for (const [name, type] of Object.entries(CONVERSATION_LISTS))
    listedConversations = listedConversations.concat(
      compact((await readList(name)).map((channel) => readConversation(channel, type))),
    );

  const dayEntries = [...entries.values()].filter(
    ({ path }) => DAY_PATH_PATTERN.test(path) && !UPLOAD_PATH_PATTERN.test(path),
  );
  const groups = groupBy(dayEntries, ({ path }) => path.slice(0, path.lastIndexOf('/') + 1));
  const daysByDirectory = new Map(Object.entries(groups));
  // A directory that a public and a private conversation both name is assigned to the private one.
  const conversations = uniqBy(listedConversations.reverse(), ({ id }) => id).map((conversation) => {
    const { id, name } = conversation;
    const directory = [name, decodeNameAsCp437(name), id]
      .map((text) => `${text}/`)
      .find((path) => daysByDirectory.has(path));
    const days = sortBy(daysByDirectory.get(directory ?? '') ?? [], ['path']);
    daysByDirectory.delete(directory ?? '');
    return { ...conversation, days };
  });
  return {
    people: uniqBy(people, ({ id }) => id),
    conversations: conversations.reverse(),
    uploads: [...entries].flatMap(([path, entry]): [string, ZipEntry][] => {
      const fileId = UPLOAD_PATH_PATTERN.exec(path)?.[1];
      return fileId === undefined ? [] : [[fileId, entry]];
    }),
    unlistedDirectories: [...daysByDirectory.keys()].sort(),
  };
}
