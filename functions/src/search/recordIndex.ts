// ─── recordIndex ─────────────────────────────────────────────────────────────
// Keeps the search entry of a decision or a task equal to it.

import { compact, uniq } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';
import type { CollectionPath } from '@domain/common/documents';
import { getDecisionsPath, type Decision } from '@domain/decisions/decision';
import type { RecordResult } from '@domain/search/searchCallables';
import { getTasksPath, type Task } from '@domain/tasks/task';
import { getCollection } from '../common/collections';
import { getUserAudienceId } from '../conversations/audiences';
import { buildEntryId, buildIndexFields, getSearchEntriesPath } from './searchEntry';

type SearchableRecord = Decision | Task;

export function getRecordsPath(
  workspaceId: string,
  type: RecordResult['sourceType'],
): CollectionPath<SearchableRecord> {
  return type === 'decision' ? getDecisionsPath(workspaceId) : getTasksPath(workspaceId);
}

export function buildRecordResult(record: SearchableRecord): RecordResult {
  const fields = { recordId: record.id, conversationId: record.sourceConversationId, fileNames: [] };
  if ('statement' in record) {
    const { statement: text, authorId, decidedAt: createdAt, replacedById } = record;
    return { ...fields, sourceType: 'decision', text, authorId, createdAt, isClosed: replacedById !== null };
  }
  const { title, description, ownerId: authorId, createdAt, status } = record;
  const text = compact([title, description]).join('\n');
  return { ...fields, sourceType: 'task', text, authorId, createdAt, isClosed: status === 'done' };
}

/** A repeating task is found once, as its latest occurrence. */
function listRecordAudienceIds(record: SearchableRecord): string[] {
  if ('statement' in record) return record.audienceIds;
  return record.nextTaskId === null ? uniq([...record.audienceIds, ...record.readerIds.map(getUserAudienceId)]) : [];
}

/**
 * `version` is any state of the record, and only locates it. The entry is rebuilt from the stored record, or deleted if
 * there is none.
 */
export async function updateRecordEntry(firestore: Firestore, version: SearchableRecord | null): Promise<void> {
  if (!version) return;
  const { workspaceId, id: recordId } = version;
  const { sourceType, createdAt } = buildRecordResult(version);
  const id = buildEntryId(createdAt, recordId, sourceType, 0);
  const entryReference = getCollection(firestore, getSearchEntriesPath(workspaceId, sourceType)).doc(id);
  const recordReference = getCollection(firestore, getRecordsPath(workspaceId, sourceType)).doc(recordId);
  await firestore.runTransaction(async (transaction) => {
    const record = (await transaction.get(recordReference)).data();
    const audienceIds = record ? listRecordAudienceIds(record) : [];
    if (!record || audienceIds.length === 0) return void transaction.delete(entryReference);
    const result = buildRecordResult(record);
    transaction.set(entryReference, { ...result, ...buildIndexFields(result, audienceIds), id, partCount: 1 });
  });
}
