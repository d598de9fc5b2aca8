// ─── archiveMessages ─────────────────────────────────────────────────────────
// Reads a day file: its messages with their authors and files.

import { compact, sortBy, uniqBy } from 'es-toolkit';
import { MAX_DISPLAY_NAME_LENGTH } from '@domain/auth/user';
import { idSchema } from '@domain/common/validation';
import { MAX_DAY_FILE_SIZE_MB, type SkippedItem } from '@domain/imports/slackImport';
import { GENERIC_MIME, MAX_FILE_NAME_LENGTH, mimeSchema } from '@domain/media/attachment';
import { encodeEntities } from '../slack/writeSlackContent';
import { findText, getObject, getText, listObjects, type JsonObject } from '../slack/slackJson';
import {
  parseId,
  parseLine,
  parseTime,
  readJsonArray,
  readPersonName,
  SLACKBOT_ID,
  type ArchivePerson,
} from './archiveCatalog';
import type { ZipEntry, ZipSource } from './zipReader';

/** The subtypes that Slack writes about a channel. Any other one is imported as a message. */
const NOTICE_PATTERN =
  /^(?:channel|group|sh_room|app_conversation|tabbed_canvas)_|^(?:(?:un)?pinned_item|bot_(?:add|remove|enable|disable)|message_(?:changed|deleted|replied)|reminder_add|huddle_thread|joiner_notification\w*|tombstone)$/;
const UNKNOWN_AUTHOR_ID = 'unknown';

export type Skip = Omit<SkippedItem, 'id'>;

export interface ArchiveFile {
  slackId: string;
  name: string;
  mime: string;
  sizeBytes: number;
  url: string | null;
}

export interface ArchiveMessage {
  id: string;
  createdAt: number;
  parent: { id: string; createdAt: number } | null;
  /** Has only the fields that the message supplies. */
  author: ArchivePerson;
  files: ArchiveFile[];
  /** Slack's fields, with only the content that is to be shown. */
  fields: JsonObject;
}

export interface ArchiveDay {
  /** Oldest first. */
  messages: ArchiveMessage[];
  noticeCount: number;
  /** The apps that notices name. An old export names them nowhere else. */
  apps: ArchivePerson[];
  skips: Skip[];
}

/** Ids sort like `ts`, which orders the messages of one millisecond. An export of Halyard has the original ids. */
export function readPosition(ts: unknown, originalId?: unknown): ArchiveMessage['parent'] {
  const createdAt = parseTime(ts);
  if (createdAt === null) return null;
  const [seconds = '', fraction = ''] = getText(ts).split('.');
  const slackId = `slack-${seconds.padStart(10, '0')}-${fraction.padEnd(6, '0')}`;
  return { id: typeof originalId === 'string' ? (idSchema.safeParse(originalId).data ?? slackId) : slackId, createdAt };
}

function readAuthor(fields: JsonObject): ArchivePerson {
  const userId = parseId(findText(getObject(fields.comment).user, fields.user));
  if (userId === SLACKBOT_ID) return { id: userId, name: 'Slackbot', email: null, isApp: true };
  const isApp = fields.subtype === 'bot_message' || (userId === null && Boolean(fields.bot_id));
  const appName = parseLine(findText(getObject(fields.bot_profile).name, fields.username), MAX_DISPLAY_NAME_LENGTH);
  return {
    id: userId ?? parseId(findText(fields.bot_id, fields.username)) ?? UNKNOWN_AUTHOR_ID,
    name: readPersonName(getObject(fields.user_profile)) || appName,
    email: null,
    isApp,
  };
}

function readFile(file: JsonObject): ArchiveFile {
  const url = findText(file.url_private_download, file.url_private);
  return {
    slackId: getText(file.id),
    name: parseLine(findText(file.name, file.title, file.id, 'file'), MAX_FILE_NAME_LENGTH),
    mime: mimeSchema.safeParse(file.mimetype).data ?? GENERIC_MIME,
    sizeBytes: typeof file.size === 'number' ? Math.max(file.size, 0) : 0,
    url: /^https?:\/\/\S{1,4000}$/i.test(url) ? url : null,
  };
}

function isExternalFile({ is_external, mode }: JsonObject): boolean {
  return is_external === true || mode === 'external';
}

/**
 * An old export represents a shared file and a comment on it as a notice, with the author's own text in another field.
 */
function readOwnText({ subtype, text, file, comment }: JsonObject): string {
  if (subtype === 'file_comment') return findText(getObject(comment).comment, text);
  return subtype === 'file_share' && file ? getText(getObject(getObject(file).initial_comment).comment) : getText(text);
}

function readMessage(fields: JsonObject): ArchiveMessage | null {
  const position = readPosition(fields.ts, fields.halyard_id);
  const parent = readPosition(fields.thread_ts, fields.halyard_parent_id);
  const allFiles = listObjects(fields.subtype === 'file_comment' ? [] : (fields.files ?? [fields.file]));
  const links = allFiles.filter(isExternalFile).map(readFile);
  const attachments = [
    // Slack's previews of the links in the text are not the author's content.
    ...listObjects(fields.attachments).filter(
      ({ from_url, original_url, is_share }) => is_share || !(from_url ?? original_url),
    ),
    ...links.map(({ name, url }) => ({
      text: url ? `<${encodeEntities(url)}|${encodeEntities(name)}>` : encodeEntities(name),
    })),
  ];
  const text = readOwnText(fields);
  const files = allFiles.filter((file) => !isExternalFile(file)).map(readFile);
  const hasContent =
    text.trim() !== '' || [files, attachments, listObjects(fields.blocks)].some(({ length }) => length > 0);
  if (!position || !hasContent) return null;
  return {
    parent: fields.thread_ts === fields.ts || parent?.id === position.id ? null : parent,
    ...position,
    author: readAuthor(fields),
    files,
    fields: Object.assign(fields, { text, attachments }),
  };
}

function readAddedApp({ subtype, bot_id, text }: JsonObject): ArchivePerson | null {
  const id = subtype === 'bot_add' ? parseId(bot_id) : null;
  const name = parseLine(/\|([^<>|]+)>$/.exec(getText(text))?.[1] ?? '', MAX_DISPLAY_NAME_LENGTH);
  return id === null ? null : { id, name, email: null, isApp: true };
}

export async function readArchiveDay(source: ZipSource, entry: ZipEntry): Promise<ArchiveDay> {
  const day: ArchiveDay = { messages: [], noticeCount: 0, apps: [], skips: [] };
  const isTooLarge = entry.sizeBytes > MAX_DAY_FILE_SIZE_MB * 1e6;
  const items = isTooLarge ? null : await readJsonArray(source, entry);
  if (!items)
    return { ...day, skips: [{ reason: isTooLarge ? 'dayTooLarge' : 'dayUnreadable', description: entry.path }] };

  const notices: JsonObject[] = [];
  const invalidNumbers: number[] = [];
  for (const [index, fields] of items.map(getObject).entries()) {
    const isNotice = NOTICE_PATTERN.test(getText(fields.subtype));
    const message = isNotice ? null : readMessage(fields);
    if (isNotice) notices.push(fields);
    else if (message) day.messages.push(message);
    else invalidNumbers.push(index + 1);
  }
  const description = parseLine(`${entry.path}, item ${invalidNumbers.join(', ')}`, MAX_FILE_NAME_LENGTH);
  return {
    messages: sortBy(
      uniqBy(day.messages, ({ id }) => id),
      ['createdAt', ({ parent }) => parent !== null],
    ),
    noticeCount: notices.length,
    apps: compact(notices.map(readAddedApp)),
    skips: invalidNumbers.length > 0 ? [{ reason: 'messageInvalid', description }] : [],
  };
}
