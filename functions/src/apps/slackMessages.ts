// ─── slackMessages ───────────────────────────────────────────────────────────
// A message in Slack's format, and the `ts` by which Slack's clients identify it.

import { compact, uniq } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';
import { SECOND_MS } from '@domain/common/durations';
import type { ConversationKey } from '@domain/conversations/conversation';
import { getMessagesPath, type Message, type MessagePosition } from '@domain/messages/message';
import { listReactions } from '@domain/reactions/reactions';
import { getCollection } from '../common/collections';
import { loadDocumentsById } from '../common/loadDocumentsById';
import { getShortName } from '@domain/emoji/shortNames';
import type { JsonObject } from '../slack/slackJson';
import { writeSlackContent } from '../slack/writeSlackContent';

const MICROSECONDS_PER_MS = 1000;

/**
 * The last three digits are a hash of the id, since messages can share a millisecond. Ids that differ only in
 * their last character, as the parts of a long message do, never share them.
 */
export function getMicroseconds({ id, createdAt }: MessagePosition): number {
  const idHash = [...id].reduce((hash, character) => (hash * 31 + character.charCodeAt(0)) % MICROSECONDS_PER_MS, 0);
  return Math.floor(createdAt) * MICROSECONDS_PER_MS + idHash;
}

export function formatTs(position: MessagePosition): string {
  return String(getMicroseconds(position))
    .padStart(7, '0')
    .replace(/\d{6}$/, '.$&');
}

/** Microseconds, or null if `ts` is not a number of seconds. */
export function parseTs(ts: string): number | null {
  const [, seconds, fraction = ''] = /^(\d{1,10})(?:\.(\d*))?$/.exec(ts.trim()) ?? [];
  return seconds === undefined ? null : Number(seconds + fraction.padEnd(6, '0').slice(0, 6));
}

/** The half-open time interval in which a message with these `microseconds` was created. */
export function getCreationRange(microseconds: number): [Date, Date] {
  const time = Math.floor(microseconds / MICROSECONDS_PER_MS);
  return [new Date(time), new Date(time + 1)];
}

export function convertToSeconds(time: number): number {
  return Math.floor(time / SECOND_MS);
}

/** The result can be a deleted message. */
export async function findMessage(firestore: Firestore, key: ConversationKey, ts: string): Promise<Message | null> {
  const microseconds = parseTs(ts);
  if (microseconds === null) return null;
  const [startTime, endTime] = getCreationRange(microseconds);
  const { docs } = await getCollection(firestore, getMessagesPath(key))
    .where('createdAt', '>=', startTime)
    .where('createdAt', '<', endTime)
    .get();
  return docs.map((document) => document.data()).find((message) => getMicroseconds(message) === microseconds) ?? null;
}

/** JSON omits the fields that are undefined. */
function convertMessage(message: Message, parent: Message | undefined): JsonObject {
  const { id, authorId, editedAt, attachments, replyCount = 0 } = message;
  const ts = formatTs(message);
  const reactions = listReactions(message.reactions);
  return {
    type: 'message',
    ts,
    user: authorId,
    ...writeSlackContent(message, message.kind === 'app' ? message.cards : []),
    ...(message.kind === 'deleted' && { subtype: 'tombstone', text: 'This message was deleted.' }),
    ...((message.kind === 'broadcast' || message.isBroadcast) && { subtype: 'thread_broadcast' }),
    ...(message.kind === 'app' && { bot_id: authorId, app_id: authorId }),
    ...(message.kind === 'app' &&
      message.senderName !== null && { subtype: 'bot_message', username: message.senderName }),
    ...(parent && { thread_ts: formatTs(parent), parent_user_id: parent.authorId }),
    ...(replyCount > 0 && { thread_ts: ts, reply_count: replyCount }),
    ...(editedAt !== null && { edited: { user: authorId, ts: formatTs({ id, createdAt: editedAt }) } }),
    ...(attachments.length > 0 && {
      files: attachments.map((file) => ({ id: file.id, name: file.name, mimetype: file.mime, size: file.sizeBytes })),
    }),
    ...(reactions.length > 0 && {
      reactions: reactions.map(({ emoji, userIds }) => ({
        name: getShortName(emoji),
        users: userIds,
        count: userIds.length,
      })),
    }),
  };
}

export async function convertMessages(
  firestore: Firestore,
  key: ConversationKey,
  messages: Message[],
): Promise<JsonObject[]> {
  const parentIds = uniq(compact(messages.map(({ parentId }) => parentId)));
  const parents = await loadDocumentsById(firestore, getMessagesPath(key), parentIds);
  return messages.map((message) => convertMessage(message, parents.get(message.parentId ?? '')));
}
