// ─── importMessages ──────────────────────────────────────────────────────────
// Imports one batch of a conversation's messages: revises the stored ones, inserts the others, and queues their files.

import { chunk, partition, pick, uniq, uniqBy } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';
import type { ConversationKey } from '@domain/conversations/conversation';
import { getImportKey, type ImportKey, type SlackImport } from '@domain/imports/slackImport';
import type { Message } from '@domain/messages/message';
import { getRetentionCutoff } from '@domain/retention/retentionPolicy';
import { getCollection } from '../common/collections';
import type { Dependencies } from '../common/dependencies';
import { getSummaryReference } from '../conversations/conversationStore';
import { insertImportedMessages, isParentStub, type ImportedMessage } from '../derivedData/insertImportedMessages';
import { loadRetentionPolicy } from '../messages/loadRetentionPolicy';
import { getText } from '../slack/slackJson';
import type { ArchiveConversation, ArchivePerson } from './archiveCatalog';
import { readArchiveDay, readPosition, type ArchiveMessage, type Skip } from './archiveMessages';
import { buildParentStub, convertMessage, type ConversionContext } from './convertMessage';
import { findPublicChannelId, getRecordId } from './importedConversations';
import { getAuthorId, loadImportedPeople } from './importedPeople';
import { getQueuedFilesPath, recordSkips, type QueuedFile } from './importStore';
import { reviseMessages, type Revision } from './reviseMessages';
import { getFileSkipReason } from './scanArchive';
import type { ZipEntry, ZipSource } from './zipReader';

const MAX_BATCH_MESSAGE_COUNT = 2000;
const MAX_BATCH_DAY_COUNT = 500;
const MAX_BATCH_SIZE_BYTES = 8e6;
const FILE_BATCH_SIZE = 500;

export interface OpenArchive {
  source: ZipSource;
  people: Map<string, ArchivePerson>;
  uploads: Map<string, ZipEntry>;
  publicChannelNames: Map<string, string>;
  /** The time of its last message. */
  archiveTime: number;
}

export interface BatchPosition {
  dayIndex: number;
  messageIndex: number;
}

interface Batch {
  messages: ArchiveMessage[];
  skips: Skip[];
  noticeCount: number;
  /** Null after the conversation's last message. */
  nextPosition: BatchPosition | null;
}

export async function readBatch({ source }: OpenArchive, days: ZipEntry[], start: BatchPosition): Promise<Batch> {
  const batch: Batch = { messages: [], skips: [], noticeCount: 0, nextPosition: null };
  let sizeBytes = 0;
  for (const [offset, entry] of days.slice(start.dayIndex).entries()) {
    const dayIndex = start.dayIndex + offset;
    if (offset === MAX_BATCH_DAY_COUNT || sizeBytes > MAX_BATCH_SIZE_BYTES)
      return { ...batch, nextPosition: { dayIndex, messageIndex: 0 } };
    sizeBytes += entry.sizeBytes;
    const { messages, skips, noticeCount } = await readArchiveDay(source, entry);
    const startIndex = offset === 0 ? start.messageIndex : 0;
    const messageIndex = startIndex + MAX_BATCH_MESSAGE_COUNT - batch.messages.length;
    batch.messages.push(...messages.slice(startIndex, messageIndex));
    if (messageIndex < messages.length) return { ...batch, nextPosition: { dayIndex, messageIndex } };
    batch.skips.push(...skips);
    batch.noticeCount += noticeCount;
  }
  return batch;
}

/** A superset of the ids that `messages` name, found without converting them. */
function listWords({ pins }: ArchiveConversation, messages: ArchiveMessage[]): string[] {
  const words = messages.flatMap(({ author, fields }) => [
    author.id,
    ...uniq(JSON.stringify(fields).match(/[\w-]+/g) ?? []),
  ]);
  return uniq([...words, ...pins.map(({ userId }) => userId ?? '')]);
}

async function createContext(
  firestore: Firestore,
  workspaceId: string,
  archive: OpenArchive,
  source: ArchiveConversation,
  messages: ArchiveMessage[],
): Promise<ConversionContext> {
  const words = listWords(source, messages);
  const channelIds = new Map<string, string>();
  for (const word of words) {
    const name = archive.publicChannelNames.get(word);
    if (name !== undefined) channelIds.set(word, await findPublicChannelId(firestore, workspaceId, word, name));
  }
  return {
    archiveTime: archive.archiveTime,
    recordId: getRecordId(source, archive.people),
    pins: source.pins,
    archivePeople: archive.people,
    people: await loadImportedPeople(
      firestore,
      workspaceId,
      words.flatMap((word) => archive.people.get(word) ?? []),
    ),
    getConversationId: (channelId) => channelIds.get(channelId),
    getChannelName: (channelId) => archive.publicChannelNames.get(channelId),
  };
}

/** Retention leaves no tombstone, so a message before `expiryTime` would return. None after `lastImportedAt` is stored. */
async function loadTimeBounds(
  { firestore, clock }: Dependencies,
  key: ConversationKey,
): Promise<{ expiryTime: number; lastImportedAt: number }> {
  const [summary, policy] = await Promise.all([
    getSummaryReference(firestore, key).get(),
    loadRetentionPolicy(firestore, key.workspaceId),
  ]);
  const { expiredBeforeAt = 0, lastImportedAt = -1 } = summary.data() ?? {};
  const cutoffTime = getRetentionCutoff(policy, key.conversationId, clock.getTime()) ?? 0;
  return { expiryTime: Math.max(expiredBeforeAt, cutoffTime), lastImportedAt };
}

/** A channel lists its pins also for messages before the archive's first day. */
function listPinRevisions({ archiveTime, pins, people }: ConversionContext): Revision[] {
  return uniqBy(pins, ({ ts }) => ts).flatMap(({ ts, userId, pinnedAt }) => {
    const position = readPosition(ts);
    const person = people.get(userId ?? '');
    if (!position || !person) return [];
    return {
      id: position.id,
      base: { archiveTime, pinTime: pinnedAt || position.createdAt },
      pinnedById: getAuthorId(person),
      placeholderIds: person.authorId === null ? [person.placeholderId] : [],
      parts: [],
    };
  });
}

/** The further parts of a stored message are added only to the text that they continue. */
function listInsertedParts(parts: ImportedMessage[], storedMessage: Message | undefined): ImportedMessage[] {
  if (!storedMessage || isParentStub(storedMessage)) return parts;
  return storedMessage.deletedAt === null && storedMessage.editedAt === parts[0]?.history.editedAt
    ? parts.slice(1)
    : [];
}

async function queueFiles(firestore: Firestore, key: ImportKey, queuedFiles: QueuedFile[]): Promise<void> {
  for (const files of chunk(queuedFiles, FILE_BATCH_SIZE)) {
    const batch = firestore.batch();
    for (const file of files) batch.set(getCollection(firestore, getQueuedFilesPath(key)).doc(file.id), file);
    await batch.commit();
  }
}

/** Resolves to the numbers of messages that were not stored before, and of stored ones that changed. */
export async function importBatch(
  dependencies: Dependencies,
  slackImport: SlackImport,
  archive: OpenArchive,
  source: ArchiveConversation,
  conversationId: string,
  batch: Batch,
): Promise<{ addedCount: number; updatedCount: number }> {
  const { firestore } = dependencies;
  const key = getImportKey(slackImport);
  const conversationKey = { workspaceId: key.workspaceId, conversationId };
  const [context, { expiryTime, lastImportedAt }] = await Promise.all([
    createContext(firestore, key.workspaceId, archive, source, batch.messages),
    loadTimeBounds(dependencies, conversationKey),
  ]);
  const { recordId } = context;
  const conversationName = `${source.type === 'direct' ? '' : '#'}${source.name}`;
  const describeTime = (time: number): string =>
    `${conversationName}, ${new Date(time).toISOString().slice(0, 16).replace('T', ' ')} UTC`;
  const skips: (Skip & { id?: string })[] = [...batch.skips];
  // Devices take a message's time for a time that has passed, and would miss every change before it.
  const [pastMessages, futureMessages] = partition(
    batch.messages,
    ({ createdAt }) => createdAt <= dependencies.clock.getTime(),
  );
  for (const { createdAt } of futureMessages)
    skips.push({ reason: 'messageInvalid', description: describeTime(createdAt) });
  const messages = pastMessages
    .filter(({ createdAt }) => createdAt >= expiryTime)
    .map((message) =>
      Object.assign(convertMessage(context, message), pick(message, ['id', 'createdAt', 'parent', 'fields'])),
    );
  if (messages.length < pastMessages.length) skips.push({ reason: 'messageExpired', description: conversationName });

  // An export of Halyard has changes that were not made in Slack, so it revises nothing.
  const revisions = messages.flatMap(({ id, createdAt, fields, base, parts }): Revision | [] => {
    if (!parts[0] || createdAt > lastImportedAt || fields.halyard_id !== undefined) return [];
    const { pinnedById, placeholderIds = [] } = parts[0].history;
    return { id, base, pinnedById, placeholderIds, parts };
  });
  const pinRevisions = batch.nextPosition === null && lastImportedAt >= 0 ? listPinRevisions(context) : [];
  const { updatedCount, storedMessages } = await reviseMessages(
    firestore,
    conversationKey,
    uniqBy([...revisions, ...pinRevisions], ({ id }) => id),
  );

  const queuedFiles: QueuedFile[] = [];
  const insertions = new Map<string, ImportedMessage>();
  for (const { id, createdAt, parent, fields, parts, files } of messages) {
    const insertedParts = listInsertedParts(parts, storedMessages.get(id));
    if (!parts[0]) skips.push({ reason: 'messageInvalid', description: describeTime(createdAt) });
    else if (parent && insertedParts.length > 0 && !insertions.has(parent.id)) {
      const parentAuthor = context.people.get(getText(fields.parent_user_id));
      insertions.set(parent.id, buildParentStub(parent, parentAuthor ? getAuthorId(parentAuthor) : parts[0].authorId));
    }
    for (const part of insertedParts) insertions.set(part.id, part);
    for (const file of files) {
      const entry = archive.uploads.get(file.slackId) ?? null;
      const reason = getFileSkipReason(file, entry !== null);
      const description = `${file.name} (${describeTime(createdAt)})`;
      if (reason) skips.push({ id: file.id, reason, description });
      else queuedFiles.push({ ...file, recordId, entry, description });
    }
  }
  await queueFiles(firestore, key, queuedFiles);
  const insertedMessages = await insertImportedMessages(dependencies, conversationKey, [...insertions.values()]);
  const stubs = insertedMessages.filter(({ history }) => isParentStub(history));
  for (const { id, history } of stubs)
    skips.push({ id: `${recordId}-${id}`, reason: 'parentMissing', description: describeTime(history.createdAt) });
  await recordSkips(firestore, key, skips);
  const sourceIds = new Set(messages.map(({ id }) => id));
  return { addedCount: insertedMessages.filter(({ id }) => sourceIds.has(id)).length, updatedCount };
}
