// ─── memberStatusTrigger ─────────────────────────────────────────────────────
// Updates conversations and tasks after a member has left, been removed, been deleted or rejoined.

import { chunk } from 'es-toolkit';
import {
  GENERAL_CHANNEL_ID,
  getConversationMembershipsPath,
  getConversationsPath,
  getDirectPeerId,
} from '@domain/conversations/conversation';
import { getTypingSignalsPath } from '@domain/messages/typingSignal';
import { getPresencePath } from '@domain/people/presence';
import type { MemberKey } from '@domain/workspaces/workspace';
import { getCollection } from '../common/collections';
import type { Dependencies } from '../common/dependencies';
import {
  computeRemovalChanges,
  getConversationReference,
  updateConversation,
} from '../conversations/conversationStore';
import { returnOpenTasks } from '../tasks/returnOpenTasks';
import { getMemberReference } from '../access/members';
import { removeFromUserGroups } from './userGroups';

const MAX_CONCURRENT_TRANSACTION_COUNT = 20;

/** A DM keeps its `memberIds`, which determine its id and title. Its membership document and `hasDepartedMember` change. */
function reconcileConversation(dependencies: Dependencies, key: MemberKey, conversationId: string): Promise<void> {
  const { firestore } = dependencies;
  const { workspaceId, userId } = key;
  const conversationKey = { workspaceId, conversationId };
  const memberships = getCollection(firestore, getConversationMembershipsPath(workspaceId, userId));
  const membershipReference = memberships.doc(conversationId);
  return firestore.runTransaction(async (transaction) => {
    const member = (await transaction.get(getMemberReference(firestore, key))).data();
    const conversation = (await transaction.get(getConversationReference(firestore, conversationKey))).data();
    const membership = (await transaction.get(membershipReference)).data();
    if (!member || !conversation) return;
    const peerId = getDirectPeerId(conversation, userId);
    const peer =
      peerId && (await transaction.get(getMemberReference(firestore, { workspaceId, userId: peerId }))).data();

    const isActive = member.status === 'active';
    if (!isActive) transaction.delete(getCollection(firestore, getTypingSignalsPath(conversationKey)).doc(userId));
    if (peer)
      updateConversation(dependencies, transaction, conversation, {
        hasDepartedMember: !isActive || peer.status !== 'active',
      });
    if (conversation.type === 'channel') {
      // The member can rejoin before the event of their removal is handled.
      if (isActive && membership && membership.joinedAt >= member.joinedAt) return;
      updateConversation(
        dependencies,
        transaction,
        conversation,
        computeRemovalChanges(dependencies, conversation, userId),
      );
    } else if (!isActive) {
      transaction.delete(membershipReference);
    } else if (!membership) {
      transaction.set(membershipReference, { id: conversationId, joinedAt: member.joinedAt });
    }
  });
}

export async function handleMemberStatusChange(dependencies: Dependencies, key: MemberKey): Promise<void> {
  const { firestore } = dependencies;
  const { workspaceId, userId } = key;
  const { docs } = await firestore
    .collection(getConversationsPath(workspaceId))
    .where('memberIds', 'array-contains', userId)
    .select()
    .get();
  // #general changes in the same transaction as the status.
  const conversationIds = docs.map(({ id }) => id).filter((id) => id !== GENERAL_CHANNEL_ID);
  for (const chunkIds of chunk(conversationIds, MAX_CONCURRENT_TRANSACTION_COUNT)) {
    await Promise.all(chunkIds.map((conversationId) => reconcileConversation(dependencies, key, conversationId)));
  }

  if ((await getMemberReference(firestore, key).get()).data()?.status === 'active') return;
  await getCollection(firestore, getPresencePath(workspaceId)).doc(userId).delete();
  await removeFromUserGroups(dependencies, key);
  await returnOpenTasks(dependencies, key);
}
