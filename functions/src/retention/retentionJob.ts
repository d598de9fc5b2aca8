// ─── retentionJob ───────────────────────────────────────────────────────────
// Once a day, and after each change of the policy, deletes the expired data in a workspace's conversations.

import { setTimeout as delay } from 'node:timers/promises';
import { FieldPath, type Transaction } from 'firebase-admin/firestore';
import { getCallKey, getCallsPath, type Call } from '@domain/calls/call';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '@domain/common/durations';
import { getConversationsPath, type ConversationKey } from '@domain/conversations/conversation';
import { getExportsPath } from '@domain/exports/dataExport';
import { getImportsPath, hasRetryableFiles } from '@domain/imports/slackImport';
import { DEFAULT_RETENTION_POLICY, getRetentionCutoff, isRetentionActive } from '@domain/retention/retentionPolicy';
import { WORKSPACES_PATH } from '@domain/workspaces/workspace';
import { getCallReference } from '../calls/callAccess';
import { recordAuditEntry } from '../common/auditLog';
import { getCollection } from '../common/collections';
import type { Dependencies } from '../common/dependencies';
import { deleteExport } from '../exports/exportStore';
import { deleteImport } from '../imports/importStore';
import { enqueueJob, getJobId, getJobReference, type JobDefinition, type StepResult } from '../jobs/jobStore';
import { loadRetentionPolicy } from '../messages/loadRetentionPolicy';
import { getMessageReference } from '../messages/messageStore';
import { synchronizeCard } from '../notes/notesCards';
import { getNotesReference, loadNotes } from '../notes/notesStore';
import { expireMessagePage, type PagePosition } from './expireMessages';

const CONVERSATION_PAGE_SIZE = 25;
const CALL_PAGE_SIZE = 25;
const MAX_STARTED_JOB_COUNT = 500;
/** Each deletion invokes the message trigger, whose instances also serve new messages. */
const PAGE_INTERVAL_MS = SECOND_MS;
const IMPORT_POLL_INTERVAL_MS = 5 * MINUTE_MS;

interface RetentionCursor {
  workspaceId: string;
  /** Every cutoff of a run is relative to this time. */
  startTime: number;
  /** The conversation at which the next step starts. Null is the first. */
  conversationId: string | null;
  position: PagePosition | null;
  expiredCount: number;
}

/** Deletes an ended call with its title and notes, including those that were never posted, once no message shows them. */
async function deleteExpiredCall(dependencies: Dependencies, call: Call): Promise<boolean> {
  const { firestore } = dependencies;
  const key = getCallKey(call);
  const cardIds = Object.entries((await loadNotes(firestore, key)).cardIds);
  const messageIds = [call.id, ...cardIds.map(([, messageId]) => messageId)];
  const cards = await Promise.all(
    messageIds.map((messageId) => getMessageReference(firestore, { ...key, messageId }).get()),
  );
  if (cards.some((card) => card.data()?.deletedAt === null)) return false;
  // The cards' triggers may not have run yet, and need the notes' document.
  for (const [sourceId] of cardIds) await synchronizeCard(dependencies, key, sourceId);
  await firestore.recursiveDelete(getNotesReference(firestore, key));
  await firestore.recursiveDelete(getCallReference(firestore, key));
  return true;
}

/** Resolves to whether further calls may have expired. */
async function deleteExpiredCalls(dependencies: Dependencies, key: ConversationKey, time: number): Promise<boolean> {
  const { firestore } = dependencies;
  const cutoffTime = getRetentionCutoff(
    await loadRetentionPolicy(firestore, key.workspaceId),
    key.conversationId,
    time,
  );
  if (cutoffTime === null) return false;
  const { docs } = await getCollection(firestore, getCallsPath(key))
    .where('endedAt', '<', new Date(cutoffTime))
    .limit(CALL_PAGE_SIZE)
    .get();
  const results = await Promise.all(docs.map((document) => deleteExpiredCall(dependencies, document.data())));
  return docs.length === CALL_PAGE_SIZE && results.includes(true);
}

/**
 * An export, and the archive of an import whose files can be retried, may hold expired text. One from before the
 * policy's last change is deleted. A later one stays for a day, or no export of such a workspace could be downloaded.
 */
async function expireArchives(dependencies: Dependencies, workspaceId: string, changeTime: number): Promise<void> {
  const { firestore, clock } = dependencies;
  const [dataExports, slackImports] = await Promise.all([
    getCollection(firestore, getExportsPath(workspaceId)).get(),
    getCollection(firestore, getImportsPath(workspaceId)).get(),
  ]);
  const archives = [
    ...dataExports.docs.map((snapshot) => ({
      snapshot,
      deleteArchive: () => deleteExport(dependencies, snapshot.data()),
    })),
    ...slackImports.docs
      .filter((snapshot) => hasRetryableFiles(snapshot.data()))
      .map((snapshot) => ({ snapshot, deleteArchive: () => deleteImport(dependencies, snapshot.data()) })),
  ];
  const latestExpiryTime = clock.getTime() + DAY_MS;
  for (const { snapshot, deleteArchive } of archives) {
    const { createdAt, expiresAt } = snapshot.data();
    if (createdAt < changeTime) await deleteArchive();
    else if (expiresAt > latestExpiryTime) await snapshot.ref.update('expiresAt', new Date(latestExpiryTime));
  }
}

async function finishRun(
  dependencies: Dependencies,
  { workspaceId, expiredCount }: RetentionCursor,
  changeTime: number,
): Promise<StepResult<RetentionCursor>> {
  if (expiredCount === 0) return { nextCursor: null };
  await expireArchives(dependencies, workspaceId, changeTime);
  return {
    nextCursor: null,
    writeChanges: (transaction) =>
      recordAuditEntry(dependencies, transaction, {
        workspaceId,
        action: 'messagesExpired',
        actorId: null,
        value: expiredCount,
      }),
  };
}

export const retentionJob: JobDefinition<RetentionCursor> = {
  kind: 'retention',
  runStep: async (dependencies, cursor) => {
    const { firestore } = dependencies;
    const { workspaceId, startTime } = cursor;
    const policy = await loadRetentionPolicy(firestore, workspaceId);
    // A purged workspace must not get an audit entry.
    if (policy === DEFAULT_RETENTION_POLICY) return { nextCursor: null };
    if (!isRetentionActive(policy)) return finishRun(dependencies, cursor, policy.changeTime);
    // An import writes replies after their parents, which must still exist then.
    const runningImports = await firestore
      .collection(getImportsPath(workspaceId))
      .where('status', '==', 'running')
      .limit(1)
      .get();
    if (!runningImports.empty) return { nextCursor: cursor, delayMs: IMPORT_POLL_INTERVAL_MS };

    const query = firestore
      .collection(getConversationsPath(workspaceId))
      .orderBy(FieldPath.documentId())
      .select()
      .limit(CONVERSATION_PAGE_SIZE + 1);
    const { docs } = await (cursor.conversationId === null ? query : query.startAt(cursor.conversationId)).get();
    let { expiredCount } = cursor;
    for (const [index, { id: conversationId }] of docs.entries()) {
      const nextCursor = { ...cursor, conversationId, position: null, expiredCount };
      // A step ends after it has deleted anything, which bounds its duration.
      if (index === CONVERSATION_PAGE_SIZE || expiredCount > cursor.expiredCount) return { nextCursor };
      if (getRetentionCutoff(policy, conversationId, startTime) === null) continue;
      const key = { workspaceId, conversationId };
      const page = await expireMessagePage(
        firestore,
        key,
        startTime,
        conversationId === cursor.conversationId ? cursor.position : null,
      );
      expiredCount += page.expiredCount;
      if (page.nextPosition !== null) await delay(PAGE_INTERVAL_MS);
      if (page.nextPosition !== null || (await deleteExpiredCalls(dependencies, key, startTime)))
        return { nextCursor: { ...nextCursor, position: page.nextPosition, expiredCount } };
    }
    return finishRun(dependencies, { ...cursor, expiredCount }, policy.changeTime);
  },
};

/** A run in progress restarts, and keeps its count. */
export async function startRetentionJob(
  dependencies: Dependencies,
  transaction: Transaction,
  workspaceId: string,
): Promise<void> {
  const { firestore, clock } = dependencies;
  const runningJob = (await transaction.get(getJobReference(firestore, getJobId(retentionJob, workspaceId)))).data();
  const expiredCount = (runningJob?.cursor as RetentionCursor | undefined)?.expiredCount ?? 0;
  const startTime = clock.getTime();
  enqueueJob(dependencies, transaction, retentionJob, workspaceId, {
    workspaceId,
    startTime,
    conversationId: null,
    position: null,
    expiredCount,
  });
  transaction.update(getCollection(firestore, WORKSPACES_PATH).doc(workspaceId), {
    retentionDueAt: new Date(startTime + DAY_MS),
  });
}

export async function startDueRetentionJobs(dependencies: Dependencies): Promise<void> {
  const { firestore, clock } = dependencies;
  const { docs } = await firestore
    .collection(WORKSPACES_PATH)
    .where('retentionDueAt', '<=', new Date(clock.getTime()))
    .limit(MAX_STARTED_JOB_COUNT)
    .get();
  for (const { id } of docs) {
    await firestore.runTransaction(async (transaction) => {
      if (isRetentionActive(await loadRetentionPolicy(firestore, id, transaction)))
        await startRetentionJob(dependencies, transaction, id);
    });
  }
}
