// ─── conversationEntries ─────────────────────────────────────────────────────
// A conversation in Slack's layout: one file of messages for each UTC day, then the bytes of its files.

import { FieldPath, Timestamp, type Query } from 'firebase-admin/firestore';
import QuickLRU from 'quick-lru';
import type { Stored } from '@domain/common/documents';
import { DAY_MS, SECOND_MS } from '@domain/common/durations';
import { getConversationKey } from '@domain/conversations/conversation';
import { getAttachmentsPath } from '@domain/media/attachment';
import { getMessagesPath, type Message } from '@domain/messages/message';
import { listOptionVoterIds } from '@domain/polls/poll';
import { listReactions } from '@domain/reactions/reactions';
import { getCollection } from '../common/collections';
import { readObjectChunks } from '../media/objectStreams';
import { getShortName } from '@domain/emoji/shortNames';
import type { JsonObject } from '../slack/slackJson';
import { writeSlackContent } from '../slack/writeSlackContent';
import { formatJsonArray, iterateQuery, type ExportContext, type ExportedConversation } from './exportContext';
import type { OutputEntry } from './zipWriter';

const CACHED_PARENT_COUNT = 10_000;
const MAX_NAME_LENGTH = 60;

/** The start of the next day to write, or the last file written. */
export type ConversationPosition = { dayStart: number } | { fileCreatedAt: number; fileId: string };

/** `rank` separates the messages of one millisecond. */
function formatTimestamp(time: number, rank = 0): string {
  const microseconds = (time % SECOND_MS) * 1000 + Math.min(rank, 999);
  return `${Math.floor(time / SECOND_MS)}.${String(microseconds).padStart(6, '0')}`;
}

/** One path segment that every file system accepts. The message has the exact name. */
function sanitizeFileName(name: string): string {
  const characters = Array.from(name.replace(/[\p{Cc}<>:"/\\|?*]|^\.|[. ]$/gu, '_'));
  return characters.slice(-MAX_NAME_LENGTH).join('').replace(/^\./, '_');
}

function getKindFields(message: Message): JsonObject {
  if (message.kind === 'deleted') return { subtype: 'tombstone', text: 'This message was deleted.' };
  if (message.kind === 'call') return { subtype: 'huddle_thread', text: '', halyard_call: message.call };
  if (message.kind === 'poll') {
    const { options, isMultipleChoice, isClosed } = message.poll;
    const voterIds = listOptionVoterIds(message);
    const lines = options.map((option, index) => `- ${option} (${voterIds[index]?.length})`);
    return {
      ...writeSlackContent({ text: [message.text, ...lines].join('\n'), mentions: [] }),
      halyard_poll: {
        options: options.map((text, index) => ({ text, users: voterIds[index] })),
        is_multiple_choice: isMultipleChoice,
        is_closed: isClosed,
      },
    };
  }
  if (message.kind === 'app')
    return {
      subtype: 'bot_message',
      bot_id: message.authorId,
      username: message.senderName ?? undefined,
      ...writeSlackContent(message, message.cards),
    };
  return {
    ...writeSlackContent(message),
    subtype: message.isBroadcast && 'thread_broadcast',
    halyard_forwarded_from: message.kind === 'forward' ? message.forwardedAuthorId : undefined,
  };
}

/** JSON omits the fields that are undefined. */
function convertMessage(message: Message, ts: string, threadTs: string | undefined): JsonObject {
  const { id, authorId, parentId, editedAt, pinnedAt, attachments, missingFiles = [] } = message;
  const reactions = listReactions(message.reactions).map(({ emoji, userIds }) => ({
    name: getShortName(emoji),
    users: userIds,
    count: userIds.length,
  }));
  const files = [
    ...attachments.map((file) => ({
      id: file.id,
      name: file.name,
      title: file.name,
      mimetype: file.mime,
      size: file.sizeBytes,
    })),
    ...missingFiles.map((file) => ({ ...file, mode: 'tombstone' })),
  ];
  return {
    type: 'message',
    user: authorId,
    ts,
    ...getKindFields(message),
    thread_ts: threadTs,
    reply_count: message.replyCount,
    ...(editedAt !== null && { edited: { user: authorId, ts: formatTimestamp(editedAt) } }),
    ...(reactions.length > 0 && { reactions }),
    ...(files.length > 0 && { files }),
    ...(pinnedAt !== undefined && {
      pinned_to: [message.conversationId],
      pinned_info: {
        channel: message.conversationId,
        pinned_by: message.pinnedById,
        pinned_ts: Math.floor(pinnedAt / SECOND_MS),
      },
    }),
    halyard_id: id,
    halyard_parent_id: parentId ?? undefined,
    halyard_quoted_id: message.quotedId ?? undefined,
  };
}

/** Yields the messages from `dayStart` on, oldest first. A deleted one remains only as the parent of replies. */
async function* listMessages(
  { firestore, isPersonal, requester }: ExportContext,
  conversation: ExportedConversation,
  dayStart: number,
): AsyncGenerator<{ createdAt: number; record: JsonObject }, void> {
  const messages = getCollection(firestore, getMessagesPath(getConversationKey(conversation)));
  const selectFrom = (time: number): Query<Message, Stored<Message>> =>
    (isPersonal ? messages.where('authorId', '==', requester.id) : messages)
      .where('createdAt', '>=', new Date(time))
      .orderBy('createdAt');
  const parentTimestamps = new QuickLRU<string, string | undefined>({ maxSize: CACHED_PARENT_COUNT });
  const loadTimestamp = async (id: string): Promise<string | undefined> => {
    const createdAt = (await messages.doc(id).get()).data()?.createdAt;
    if (createdAt === undefined) return undefined;
    const { docs } = await selectFrom(createdAt)
      .where('createdAt', '<', new Date(createdAt + 1))
      .get();
    return formatTimestamp(
      createdAt,
      Math.max(
        docs.findIndex((document) => document.id === id),
        0,
      ),
    );
  };

  let previous = { createdAt: -1, rank: 0 };
  for await (const message of iterateQuery(selectFrom(dayStart))) {
    const { id, parentId, createdAt, replyCount = 0 } = message;
    previous = { createdAt, rank: createdAt === previous.createdAt ? previous.rank + 1 : 0 };
    const ts = formatTimestamp(createdAt, previous.rank);
    if (replyCount > 0) parentTimestamps.set(id, ts);
    // A reply that was also sent to the channel is written once, in its thread.
    else if (message.kind === 'deleted' || message.kind === 'broadcast') continue;
    if (parentId !== null && !parentTimestamps.has(parentId))
      parentTimestamps.set(parentId, await loadTimestamp(parentId));
    yield { createdAt, record: convertMessage(message, ts, parentTimestamps.get(parentId ?? id)) };
  }
}

/** Each entry's content must be read to its end before the next one is requested. */
export async function* listConversationEntries(
  context: ExportContext,
  conversation: ExportedConversation,
  position: ConversationPosition,
): AsyncGenerator<{ entry: OutputEntry; nextPosition: ConversationPosition }> {
  const { firestore, objectStore, workspaceId, isPersonal, requester } = context;
  if ('dayStart' in position) {
    const messages = listMessages(context, conversation, position.dayStart);
    let next = await messages.next();
    const takeUntil = async function* (endTime: number): AsyncGenerator<JsonObject> {
      for (; !next.done && next.value.createdAt < endTime; next = await messages.next()) yield next.value.record;
    };
    while (!next.done) {
      const { createdAt } = next.value;
      const dayEnd = createdAt - (createdAt % DAY_MS) + DAY_MS;
      const path = `${conversation.directory}/${new Date(createdAt).toISOString().slice(0, 10)}.json`;
      yield {
        entry: { path, content: formatJsonArray(takeUntil(dayEnd)), isCompressible: true },
        nextPosition: { dayStart: dayEnd },
      };
    }
  }

  const files = getCollection(firestore, getAttachmentsPath(workspaceId))
    .where('conversationId', '==', conversation.id)
    .where('status', '==', 'sent')
    .orderBy('createdAt', 'desc')
    .orderBy(FieldPath.documentId(), 'desc');
  const remainingFiles =
    'fileId' in position ? files.startAfter(Timestamp.fromMillis(position.fileCreatedAt), position.fileId) : files;
  for await (const { id, name, url, uploaderId, createdAt } of iterateQuery(remainingFiles)) {
    const sizeBytes = isPersonal && uploaderId !== requester.id ? null : await objectStore.getObjectSize(url);
    if (sizeBytes === null) continue;
    const content = readObjectChunks(objectStore, url, sizeBytes);
    yield {
      entry: { path: `__uploads/${id}/${sanitizeFileName(name)}`, content, isCompressible: false },
      nextPosition: { fileCreatedAt: createdAt, fileId: id },
    };
  }
}
