// ─── channelPrivacy ──────────────────────────────────────────────────────────
// Makes a public channel private. Access ends with the commit, and a job removes the non-members' copies of its data.

import { difference } from 'es-toolkit';
import { FieldPath, FieldValue } from 'firebase-admin/firestore';
import { DomainError } from '@domain/common/errors';
import { GENERAL_CHANNEL_ID, type ConversationKey } from '@domain/conversations/conversation';
import { getMembersPath, WORKSPACES_PATH } from '@domain/workspaces/workspace';
import { recordAuditEntry } from '../common/auditLog';
import type { CallableHandler } from '../common/callable';
import { getCollection } from '../common/collections';
import type { Dependencies } from '../common/dependencies';
import { runContendedTransaction } from '../common/optimisticWrites';
import { PUBLIC_AUDIENCE_ID } from '../conversations/audiences';
import { loadChannel } from '../conversations/channels';
import {
  getConversationReference,
  lockChannelVisibility,
  updateConversation,
} from '../conversations/conversationStore';
import { enqueueJob, type JobDefinition, type StepResult } from '../jobs/jobStore';
import { getAudienceField, getSearchEntriesPath } from '../search/searchEntry';
import { removeLostPreviews } from './lostAccess';

const MEMBER_PAGE_SIZE = 100;
const ENTRY_PAGE_SIZE = 400;

interface PrivacyCursor extends ConversationKey {
  phase: 'members' | 'searchEntries';
  lastUserId: string | null;
}

async function clearMemberPage(dependencies: Dependencies, cursor: PrivacyCursor): Promise<StepResult<PrivacyCursor>> {
  const { firestore } = dependencies;
  const { workspaceId, conversationId, lastUserId } = cursor;
  const channel = (await getConversationReference(firestore, cursor).get()).data();
  if (!channel) return { nextCursor: null };
  const query = firestore
    .collection(getMembersPath(workspaceId))
    .orderBy(FieldPath.documentId())
    .select()
    .limit(MEMBER_PAGE_SIZE);
  const userIds = (await (lastUserId === null ? query : query.startAfter(lastUserId)).get()).docs.map(({ id }) => id);
  await Promise.all(
    difference(userIds, channel.memberIds).map((userId) =>
      removeLostPreviews(dependencies, { workspaceId, conversationId, userId }),
    ),
  );
  const nextUserId = userIds[MEMBER_PAGE_SIZE - 1] ?? null;
  return {
    nextCursor: { ...cursor, lastUserId: nextUserId, phase: nextUserId === null ? 'searchEntries' : 'members' },
  };
}

/** Search checks access to each result, but its cursor would reveal to a non-member that an entry matched. */
async function clearEntryPage({ firestore }: Dependencies, cursor: PrivacyCursor): Promise<StepResult<PrivacyCursor>> {
  const publicField = new FieldPath(getAudienceField(PUBLIC_AUDIENCE_ID));
  const { docs } = await firestore
    .collection(getSearchEntriesPath(cursor.workspaceId))
    .where(new FieldPath(getAudienceField(cursor.conversationId)), '==', true)
    .where(publicField, '==', true)
    .select()
    .limit(ENTRY_PAGE_SIZE)
    .get();
  const batch = firestore.batch();
  for (const { ref } of docs) batch.update(ref, publicField, FieldValue.delete());
  await batch.commit();
  return { nextCursor: docs.length === ENTRY_PAGE_SIZE ? cursor : null, processedCount: docs.length };
}

export const channelPrivacyJob: JobDefinition<PrivacyCursor> = {
  kind: 'channelPrivacy',
  runStep: (dependencies, cursor) =>
    (cursor.phase === 'members' ? clearMemberPage : clearEntryPage)(dependencies, cursor),
};

export const makeChannelPrivate: CallableHandler<'makeChannelPrivate'> = (key, context) =>
  runContendedTransaction(context.firestore, async (transaction) => {
    const { firestore, caller } = context;
    const { workspaceId, conversationId } = key;
    await lockChannelVisibility(firestore, transaction, workspaceId);
    const channel = await loadChannel(context, key, transaction);
    if (!channel.isPublic) return;
    if (conversationId === GENERAL_CHANNEL_ID) throw new DomainError('general-channel-protected');
    if (!channel.memberIds.includes(caller.userId))
      throw new DomainError('access-denied', `userId ${caller.userId} has not joined conversationId ${conversationId}`);
    transaction.update(getCollection(firestore, WORKSPACES_PATH).doc(workspaceId), {
      defaultChannelIds: FieldValue.arrayRemove(conversationId),
    });
    updateConversation(context, transaction, channel, { isPublic: false });
    const cursor: PrivacyCursor = { ...key, phase: 'members', lastUserId: null };
    enqueueJob(context, transaction, channelPrivacyJob, `${workspaceId}-${conversationId}`, cursor);
    const event = { workspaceId, actorId: caller.userId, subject: channel.name };
    recordAuditEntry(context, transaction, { ...event, action: 'channelMadePrivate' });
  });
