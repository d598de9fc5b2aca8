// ─── mentionReindexJob ───────────────────────────────────────────────────────
// Rebuilds the search entries that contain a member's name, after the name has changed or been erased.

import { FieldPath, type Firestore, type Query } from 'firebase-admin/firestore';
import type { MemberKey } from '@domain/workspaces/workspace';
import type { Dependencies } from '../common/dependencies';
import { enqueueJob, type JobDefinition } from '../jobs/jobStore';
import { getSearchEntriesPath } from './searchEntry';
import { replaceMessageEntries } from './searchIndex';

const PAGE_SIZE = 50;

interface ReindexCursor extends MemberKey {
  lastEntryId: string | null;
}

function buildEntryQuery(firestore: Firestore, { workspaceId, userId }: MemberKey): Query {
  return firestore
    .collection(getSearchEntriesPath(workspaceId))
    .where('mentionedUserIds', 'array-contains', userId)
    .orderBy(FieldPath.documentId())
    .select('conversationId', 'messageId');
}

export const mentionReindexJob: JobDefinition<ReindexCursor> = {
  kind: 'mentionReindex',
  runStep: async (dependencies, cursor) => {
    const { workspaceId, lastEntryId } = cursor;
    const query = buildEntryQuery(dependencies.firestore, cursor).limit(PAGE_SIZE);
    const { docs } = await (lastEntryId === null ? query : query.startAfter(lastEntryId)).get();
    await Promise.all(
      docs.map((entry) =>
        replaceMessageEntries(dependencies, {
          workspaceId,
          conversationId: entry.get('conversationId') as string,
          messageId: entry.get('messageId') as string,
        }),
      ),
    );
    const lastEntry = docs[PAGE_SIZE - 1];
    return { nextCursor: lastEntry ? { ...cursor, lastEntryId: lastEntry.id } : null, processedCount: docs.length };
  },
};

export async function enqueueMentionReindex(
  dependencies: Dependencies,
  { workspaceId, userId }: MemberKey,
): Promise<void> {
  const cursor = { workspaceId, userId, lastEntryId: null };
  if ((await buildEntryQuery(dependencies.firestore, cursor).limit(1).get()).empty) return;
  await dependencies.firestore.runTransaction((transaction) =>
    Promise.resolve(enqueueJob(dependencies, transaction, mentionReindexJob, `${workspaceId}-${userId}`, cursor)),
  );
}
