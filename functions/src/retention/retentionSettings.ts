// ─── retentionSettings ──────────────────────────────────────────────────────
// Previews and applies a change of a workspace's retention policy.

import { chunk, omit, sumBy } from 'es-toolkit';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { DomainError } from '@domain/common/errors';
import { getConversationsPath, type ConversationKey } from '@domain/conversations/conversation';
import { getAttachmentsPath } from '@domain/media/attachment';
import { getMessagesPath } from '@domain/messages/message';
import type { RetentionChange } from '@domain/retention/retentionCallables';
import {
  getRetentionCutoff,
  hasRetentionException,
  isRetentionActive,
  MAX_RETENTION_EXCEPTION_COUNT,
  type RetentionPolicy,
} from '@domain/retention/retentionPolicy';
import { WORKSPACES_PATH } from '@domain/workspaces/workspace';
import { getChannelSubject, recordAuditEntry } from '../common/auditLog';
import type { CallableHandler, CallContext, MemberCaller } from '../common/callable';
import { getCollection, requireData } from '../common/collections';
import { getConversationReference, loadReadableConversation } from '../conversations/conversationStore';
import { verifyReauthentication } from '../security/reauthentication';
import { loadRetentionPolicy } from '../messages/loadRetentionPolicy';
import { startRetentionJob } from './retentionJob';

const MAX_CONCURRENT_COUNT_QUERIES = 100;

/** An admin can remove the override of a private channel that they cannot read, but cannot set one. */
async function buildChangedPolicy(
  context: CallContext<MemberCaller>,
  policy: RetentionPolicy,
  { workspaceId, channelId, period }: RetentionChange,
): Promise<RetentionPolicy> {
  if (channelId === null) return { ...policy, period: period ?? 'forever' };
  if (period !== null || !hasRetentionException(policy, channelId)) {
    const { type } = await loadReadableConversation(context, { workspaceId, conversationId: channelId });
    if (type !== 'channel') throw new DomainError('invalid-request', `channelId ${channelId} is not a channel`);
  }
  const channelPeriods =
    period === null ? omit(policy.channelPeriods, [channelId]) : { ...policy.channelPeriods, [channelId]: period };
  if (Object.keys(channelPeriods).length > MAX_RETENTION_EXCEPTION_COUNT)
    throw new DomainError('retention-exception-limit');
  return { ...policy, channelPeriods };
}

async function countExpiredContent(
  firestore: Firestore,
  key: ConversationKey,
  cutoffTime: number,
): Promise<{ messageCount: number; fileCount: number }> {
  const cutoff = new Date(cutoffTime);
  const messages = firestore
    .collection(getMessagesPath(key))
    .where('deletedAt', '==', null)
    .where('createdAt', '<', cutoff);
  const messageCount = (await messages.count().get()).data().count;
  if (messageCount === 0) return { messageCount, fileCount: 0 };
  const files = firestore
    .collection(getAttachmentsPath(key.workspaceId))
    .where('conversationId', '==', key.conversationId)
    .where('status', '==', 'sent')
    .where('createdAt', '<', cutoff)
    .orderBy('createdAt', 'desc');
  return { messageCount, fileCount: (await files.count().get()).data().count };
}

async function listAffectedIds(
  firestore: Firestore,
  policy: RetentionPolicy,
  { workspaceId, channelId }: RetentionChange,
): Promise<string[]> {
  if (channelId !== null) return [channelId];
  if (policy.period === 'forever') return [];
  const { docs } = await firestore.collection(getConversationsPath(workspaceId)).select().get();
  return docs.map(({ id }) => id).filter((id) => !hasRetentionException(policy, id));
}

export const previewRetention: CallableHandler<'previewRetention'> = async (change, context) => {
  const { firestore, clock } = context;
  const { workspaceId } = change;
  const policy = await buildChangedPolicy(context, await loadRetentionPolicy(firestore, workspaceId), change);
  const counts = [];
  for (const conversationIds of chunk(await listAffectedIds(firestore, policy, change), MAX_CONCURRENT_COUNT_QUERIES)) {
    const requests = conversationIds.flatMap((conversationId) => {
      const cutoffTime = getRetentionCutoff(policy, conversationId, clock.getTime());
      return cutoffTime === null ? [] : [countExpiredContent(firestore, { workspaceId, conversationId }, cutoffTime)];
    });
    counts.push(...(await Promise.all(requests)));
  }
  return {
    messageCount: sumBy(counts, ({ messageCount }) => messageCount),
    fileCount: sumBy(counts, ({ fileCount }) => fileCount),
    conversationCount: counts.filter(({ messageCount }) => messageCount > 0).length,
    policyChangeTime: policy.changeTime,
  };
};

export const setRetention: CallableHandler<'setRetention'> = async (
  { policyChangeTime, reauthentication, ...change },
  context,
) => {
  const { firestore, clock, caller } = context;
  const { workspaceId, channelId, period } = change;
  const loadChangedPolicy = async (transaction?: Transaction): Promise<RetentionPolicy> => {
    const policy = await loadRetentionPolicy(firestore, workspaceId, transaction);
    if (policy.changeTime !== policyChangeTime)
      throw new DomainError(
        'retention-preview-stale',
        `policyChangeTime is ${policyChangeTime}, expected ${policy.changeTime}`,
      );
    return buildChangedPolicy(context, policy, change);
  };
  // Checked first as well, since re-authentication consumes a second-step code.
  await loadChangedPolicy();
  await verifyReauthentication(context, reauthentication);
  const channel =
    channelId === null
      ? null
      : requireData(await getConversationReference(firestore, { workspaceId, conversationId: channelId }).get());
  await firestore.runTransaction(async (transaction) => {
    const retentionPolicy = {
      ...(await loadChangedPolicy(transaction)),
      changeTime: Math.max(clock.getTime(), policyChangeTime + 1),
    };
    const reference = getCollection(firestore, WORKSPACES_PATH).doc(workspaceId);
    if (isRetentionActive(retentionPolicy)) await startRetentionJob(context, transaction, workspaceId);
    else transaction.update(reference, { retentionDueAt: null });
    transaction.update(reference, { retentionPolicy });
    recordAuditEntry(context, transaction, {
      workspaceId,
      actorId: caller.userId,
      ...(channel
        ? { action: 'channelRetentionChanged', subject: getChannelSubject(channel), value: period }
        : { action: 'retentionChanged', value: retentionPolicy.period }),
    });
  });
};
