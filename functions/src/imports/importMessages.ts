// ─── importMessages ──────────────────────────────────────────────────────────
// Imports one batch of a conversation's messages, and queues their files.

import { chunk, uniq } from 'es-toolkit';
import { getImportKey, type SlackImport } from '@domain/imports/slackImport';
import { getCollection } from '../common/collections';
import type { Dependencies } from '../common/dependencies';
import { insertImportedMessages, isParentStub, type ImportedMessage } from '../derivedData/insertImportedMessages';
import { getText } from '../slack/slackJson';
import type { ArchiveConversation, ArchivePerson } from './archiveCatalog';
import { readArchiveDay, type ArchiveMessage, type Skip } from './archiveMessages';
import { buildParentStub, convertMessage } from './convertMessage';
import { findPublicChannelId, getRecordId } from './importedConversations';
import { getAuthorId, loadImportedPeople } from './importedPeople';
import { getQueuedFilesPath, recordSkips, type QueuedFile } from './importStore';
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

/** Resolves to the number of messages that were not stored before. */
export async function importBatch(
  dependencies: Dependencies,
  slackImport: SlackImport,
  archive: OpenArchive,
  source: ArchiveConversation,
  conversationId: string,
  { messages, skips: readSkips }: Batch,
): Promise<number> {
  const { firestore } = dependencies;
  const { workspaceId } = slackImport;
  const key = getImportKey(slackImport);
  const recordId = getRecordId(source, archive.people);
  const words = listWords(source, messages);
  const channelIds = new Map<string, string>();
  for (const word of words) {
    const name = archive.publicChannelNames.get(word);
    if (name !== undefined) channelIds.set(word, await findPublicChannelId(firestore, workspaceId, word, name));
  }
  const context = {
    recordId,
    pins: source.pins,
    archivePeople: archive.people,
    people: await loadImportedPeople(
      firestore,
      workspaceId,
      words.flatMap((word) => archive.people.get(word) ?? []),
    ),
    getConversationId: (channelId: string) => channelIds.get(channelId),
    getChannelName: (channelId: string) => archive.publicChannelNames.get(channelId),
  };
  const findParentAuthorId = ({ fields }: ArchiveMessage): string | undefined => {
    const person = context.people.get(getText(fields.parent_user_id));
    return person && getAuthorId(person);
  };
  const describeTime = (time: number): string =>
    `${source.type === 'direct' ? '' : '#'}${source.name}, ${new Date(time).toISOString().slice(0, 16).replace('T', ' ')} UTC`;
  const skips: (Skip & { id?: string })[] = [...readSkips];
  const queuedFiles: QueuedFile[] = [];
  const convertedMessages = new Map<string, ImportedMessage>();
  for (const message of messages) {
    const { parts, files } = convertMessage(context, message);
    const { parent } = message;
    if (!parts[0]) skips.push({ reason: 'messageInvalid', description: describeTime(message.createdAt) });
    else if (parent && !convertedMessages.has(parent.id))
      convertedMessages.set(parent.id, buildParentStub(parent, findParentAuthorId(message) ?? parts[0].authorId));
    for (const part of parts) convertedMessages.set(part.id, part);
    for (const file of files) {
      const entry = archive.uploads.get(file.slackId) ?? null;
      const reason = getFileSkipReason(file, entry !== null);
      const description = `${file.name} (${describeTime(message.createdAt)})`;
      if (reason) skips.push({ id: file.id, reason, description });
      else queuedFiles.push({ ...file, recordId, entry, description });
    }
  }

  for (const files of chunk(queuedFiles, FILE_BATCH_SIZE)) {
    const batch = firestore.batch();
    for (const file of files) batch.set(getCollection(firestore, getQueuedFilesPath(key)).doc(file.id), file);
    await batch.commit();
  }
  const insertedMessages = await insertImportedMessages(dependencies, { workspaceId, conversationId }, [
    ...convertedMessages.values(),
  ]);
  const stubs = insertedMessages.filter(({ history }) => isParentStub(history));
  for (const { id, history } of stubs)
    skips.push({ id: `${recordId}-${id}`, reason: 'parentMissing', description: describeTime(history.createdAt) });
  await recordSkips(firestore, key, skips);
  const sourceIds = new Set(messages.map(({ id }) => id));
  return insertedMessages.filter(({ id }) => sourceIds.has(id)).length;
}
