// ─── rebuildSearchIndex ──────────────────────────────────────────────────────
// Replaces the word prefixes of format 1 by the current search terms, and indexes the tasks.

import { FieldPath, type QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { getDocumentConverter } from '@domain/common/documents';
import type { Task } from '@domain/tasks/task';
import type { Dependencies } from '../common/dependencies';
import { updateRecordEntry } from '../search/recordIndex';
import { replaceMessageEntries } from '../search/searchIndex';
import type { Migration } from './migration';

const PAGE_SIZE = 50;

/** Unlike `migrateDocuments`, it commits each document alone: the terms of a page could exceed a commit's 10 MiB. */
function reindexDocuments(
  collectionId: string,
  reindexDocument: (dependencies: Dependencies, snapshot: QueryDocumentSnapshot) => Promise<unknown>,
): Migration {
  return async (dependencies, cursor) => {
    const query = dependencies.firestore.collectionGroup(collectionId).orderBy(FieldPath.documentId()).limit(PAGE_SIZE);
    const { docs } = await (cursor === null ? query : query.startAfter(cursor)).get();
    await Promise.all(docs.map((snapshot) => reindexDocument(dependencies, snapshot)));
    return { nextCursor: docs[PAGE_SIZE - 1]?.ref.path ?? null, processedCount: docs.length };
  };
}

/** These read converted messages and tasks, and follow `splitNotesCards`, which indexes notes in their own collection. */
export const SEARCH_INDEX_MIGRATIONS: Migration[] = [
  reindexDocuments('searchEntries', (dependencies, entry) =>
    entry.get('sourceType') === 'message'
      ? replaceMessageEntries(dependencies, {
          workspaceId: entry.ref.path.split('/')[1] ?? '',
          conversationId: entry.get('conversationId') as string,
          messageId: entry.get('messageId') as string,
        })
      : entry.ref.delete(),
  ),
  reindexDocuments('tasks', ({ firestore }, task) =>
    updateRecordEntry(firestore, getDocumentConverter<Task>().fromFirestore(task)),
  ),
];
