// ─── exportJob ───────────────────────────────────────────────────────────────
// The job that writes an export into one multipart upload. Each step appends whole entries.

import { range } from 'es-toolkit';
import type { UpdateData } from 'firebase-admin/firestore';
import { canReadConversation } from '@domain/access/conversationAccess';
import { hasPermission } from '@domain/access/permissions';
import type { Stored } from '@domain/common/documents';
import { DAY_MS, SECOND_MS } from '@domain/common/durations';
import { getConversationKey, getConversationsPath } from '@domain/conversations/conversation';
import { EXPORT_LIFETIME_DAYS, EXPORT_PERMISSIONS, type DataExport } from '@domain/exports/dataExport';
import type { Member } from '@domain/workspaces/workspace';
import { getMemberReference } from '../access/members';
import { getCollection } from '../common/collections';
import type { Dependencies } from '../common/dependencies';
import { getConversationReference } from '../conversations/conversationStore';
import type { JobDefinition } from '../jobs/jobStore';
import { loadJsonObject, storeJsonObject } from '../media/objectStreams';
import { listConversationEntries, type ConversationPosition } from './conversationEntries';
import { iterateQuery, type ExportContext, type ExportedConversation } from './exportContext';
import { EXPORT_FILES } from './exportFiles';
import { deleteExportObjects, deleteIntermediateObjects, getExportReference, getIntermediateKey } from './exportStore';
import { encodeZipEnd, writeZipEntry, type OutputEntry } from './zipWriter';

const STEP_DURATION_MS = 20 * SECOND_MS;
/** S3 allows 10,000 parts, and some stores require that all but the last are equal. */
const PART_SIZE_BYTES = 16 * 2 ** 20;
/** Names that would escape the export's root directory, or collide with another of its entries. */
const RESERVED_NAME_PATTERN = /^\.|\.$|^__|\.(?:json|csv)$/;

interface Position {
  conversationIndex: number;
  inConversation: ConversationPosition;
  writtenFileNames: string[];
}

interface ExportCursor {
  dataExport: DataExport;
  /** Null once every entry is written. */
  position: Position | null;
  entryCount: number;
  partEtags: string[];
}

export const FIRST_POSITION: Position = { conversationIndex: 0, inConversation: { dayStart: 0 }, writtenFileNames: [] };

async function listReadableConversations(
  { firestore }: Dependencies,
  requester: Member,
): Promise<ExportedConversation[]> {
  const collection = getCollection(firestore, getConversationsPath(requester.workspaceId));
  const conversations = new Map<string, ExportedConversation>();
  const directories = new Set<string>();
  for (const query of [
    collection.where('isPublic', '==', true),
    collection.where('memberIds', 'array-contains', requester.id),
  ]) {
    for await (const conversation of iterateQuery(query)) {
      const { id, name } = conversation;
      if (conversations.has(id) || !canReadConversation(requester, conversation)) continue;
      const directory = name === null || directories.has(name) || RESERVED_NAME_PATTERN.test(name) ? id : name;
      directories.add(directory);
      conversations.set(id, { ...conversation, directory });
    }
  }
  return [...conversations.values()];
}

async function* listEntries(
  context: ExportContext,
  start: Position,
): AsyncGenerator<{ entry?: OutputEntry; nextPosition: Position }> {
  let position = start;
  const isReadable = async (conversation: ExportedConversation): Promise<boolean> => {
    const currentConversation = (
      await getConversationReference(context.firestore, getConversationKey(conversation)).get()
    ).data();
    return currentConversation !== undefined && canReadConversation(context.requester, currentConversation);
  };
  // These come first, while the conversations are as they were listed.
  for (const [path, writeFile] of Object.entries(EXPORT_FILES)) {
    if (position.writtenFileNames.includes(path)) continue;
    position = { ...position, writtenFileNames: [...position.writtenFileNames, path] };
    yield { entry: { path, content: writeFile(context), isCompressible: true }, nextPosition: position };
  }
  for (const conversation of context.conversations.slice(start.conversationIndex)) {
    const entries = (await isReadable(conversation))
      ? listConversationEntries(context, conversation, position.inConversation)
      : [];
    for await (const { entry, nextPosition } of entries)
      yield { entry, nextPosition: { ...position, inConversation: nextPosition } };
    position = {
      ...position,
      conversationIndex: position.conversationIndex + 1,
      inConversation: FIRST_POSITION.inConversation,
    };
    yield { nextPosition: position };
  }
}

/** Continues the upload after the committed steps. A repeated step overwrites the same parts. */
class UploadWriter {
  readonly partEtags: string[];
  private chunks: Buffer[];
  offset: number;

  constructor(
    private readonly dependencies: Dependencies,
    private readonly cursor: ExportCursor,
    tail: Buffer,
  ) {
    this.partEtags = [...cursor.partEtags];
    this.chunks = [tail];
    this.offset = cursor.partEtags.length * PART_SIZE_BYTES + tail.length;
  }

  get tail(): Buffer<ArrayBuffer> {
    return Buffer.concat(this.chunks);
  }

  readonly writeBytes = async (bytes: Buffer): Promise<void> => {
    this.chunks.push(bytes);
    this.offset += bytes.length;
    while (this.offset > (this.partEtags.length + 1) * PART_SIZE_BYTES) await this.putPart();
  };

  async putPart(): Promise<void> {
    const { objectKey: key, uploadId } = this.cursor.dataExport;
    const { tail } = this;
    const part = await this.dependencies.objectStore.putPart(
      { key, uploadId },
      this.partEtags.length + 1,
      tail.subarray(0, PART_SIZE_BYTES),
    );
    this.partEtags.push(part.etag);
    this.chunks = [tail.subarray(PART_SIZE_BYTES)];
  }
}

async function openWriter(dependencies: Dependencies, cursor: ExportCursor): Promise<UploadWriter> {
  const { dataExport } = cursor;
  const { stepCount } = dataExport;
  const tail =
    stepCount === 0
      ? Buffer.alloc(0)
      : await dependencies.objectStore.readObject(getIntermediateKey(dataExport, 'tail', stepCount - 1));
  return new UploadWriter(dependencies, cursor, tail);
}

async function appendEntries(
  dependencies: Dependencies,
  cursor: ExportCursor,
  start: Position,
  requester: Member,
): Promise<ExportCursor> {
  const { objectStore, clock } = dependencies;
  const { dataExport } = cursor;
  const { workspaceId, scope, stepCount } = dataExport;
  const conversationsKey = getIntermediateKey(dataExport, 'conversations');
  if (stepCount === 0)
    await storeJsonObject(objectStore, conversationsKey, await listReadableConversations(dependencies, requester));
  const conversations = await loadJsonObject<ExportedConversation[]>(objectStore, conversationsKey);
  const context = { ...dependencies, workspaceId, requester, conversations, isPersonal: scope === 'personal' };
  const writer = await openWriter(dependencies, cursor);
  const deadline = clock.getTime() + STEP_DURATION_MS;
  const headers: Buffer[] = [];
  let position: Position | null = null;
  for await (const { entry, nextPosition } of listEntries(context, start)) {
    if (entry) headers.push(await writeZipEntry(entry, writer.offset, dataExport.createdAt, writer.writeBytes));
    if (clock.getTime() <= deadline) continue;
    position = nextPosition;
    break;
  }
  await objectStore.putObject(getIntermediateKey(dataExport, 'directory', stepCount), Buffer.concat(headers));
  await objectStore.putObject(getIntermediateKey(dataExport, 'tail', stepCount), writer.tail);
  if (stepCount > 1) await objectStore.deleteObject(getIntermediateKey(dataExport, 'tail', stepCount - 2));
  const progress = {
    processedCount: position?.conversationIndex ?? conversations.length,
    totalCount: conversations.length,
  };
  return {
    dataExport: { ...dataExport, ...progress, stepCount: stepCount + 1 },
    position,
    entryCount: cursor.entryCount + headers.length,
    partEtags: writer.partEtags,
  };
}

async function completeArchive(
  dependencies: Dependencies,
  cursor: ExportCursor,
): Promise<UpdateData<Stored<DataExport>>> {
  const { objectStore, clock } = dependencies;
  const { dataExport, entryCount } = cursor;
  const { objectKey: key, uploadId, stepCount } = dataExport;
  let sizeBytes = await objectStore.getObjectSize(key);
  if (sizeBytes === null) {
    const writer = await openWriter(dependencies, cursor);
    const directoryOffset = writer.offset;
    for (const stepIndex of range(stepCount))
      await writer.writeBytes(await objectStore.readObject(getIntermediateKey(dataExport, 'directory', stepIndex)));
    await writer.writeBytes(encodeZipEnd(entryCount, directoryOffset, writer.offset));
    await writer.putPart();
    await objectStore.completeUpload(
      { key, uploadId },
      writer.partEtags.map((etag, index) => ({ partNumber: index + 1, etag })),
    );
    sizeBytes = writer.offset;
  }
  await deleteIntermediateObjects(dependencies, dataExport);
  return {
    status: 'ready',
    sizeBytes,
    stepCount: 0,
    expiresAt: new Date(clock.getTime() + EXPORT_LIFETIME_DAYS * DAY_MS),
  };
}

export const exportJob: JobDefinition<ExportCursor> = {
  kind: 'export',
  runStep: async (dependencies, cursor) => {
    const { firestore } = dependencies;
    const { dataExport, position } = cursor;
    const { id, workspaceId, requesterId, scope, objectKey } = dataExport;
    const reference = getExportReference(firestore, workspaceId, id);
    const isCurrent = (await reference.get()).data()?.objectKey === objectKey;
    const requester = (await getMemberReference(firestore, { workspaceId, userId: requesterId }).get()).data();
    let nextCursor: ExportCursor | null = null;
    let changes: UpdateData<Stored<DataExport>> = { status: 'failed' };
    if (!isCurrent || !requester || !hasPermission(requester, EXPORT_PERMISSIONS[scope]))
      await deleteExportObjects(dependencies, dataExport);
    else if (position === null) changes = await completeArchive(dependencies, cursor);
    else {
      nextCursor = await appendEntries(dependencies, cursor, position, requester);
      const { processedCount, totalCount, stepCount } = nextCursor.dataExport;
      changes = { processedCount, totalCount, stepCount };
    }
    return {
      nextCursor,
      writeChanges: async (transaction) => {
        if ((await transaction.get(reference)).data()?.objectKey === objectKey) transaction.update(reference, changes);
      },
    };
  },
};
