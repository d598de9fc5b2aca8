// ─── directConversations ─────────────────────────────────────────────────────
// Opens the one DM of a set of people. Its id is a hash of their sorted user ids.

import { union } from 'es-toolkit';
import { DomainError } from '@domain/common/errors';
import { MAX_DM_MEMBER_COUNT } from '@domain/conversations/conversation';
import type { ActorHandler } from '../common/callable';
import { hashText } from '../common/crypto';
import { assertNotBlocked } from '../access/blocks';
import { assertActiveMembers } from '../access/members';
import { assertMembersVisible } from '../access/visibleMembers';
import { getConversationReference, insertConversation } from './conversationStore';

export function getDirectConversationId(sortedMemberIds: string[]): string {
  return `dm-${hashText(sortedMemberIds.join(',')).slice(0, 32)}`;
}

export const openDirectConversation: ActorHandler<'openDirectConversation'> = async (
  { workspaceId, userIds },
  context,
) => {
  const { firestore, caller } = context;
  const memberIds = union(userIds, [caller.userId]).sort();
  if (memberIds.length > MAX_DM_MEMBER_COUNT) throw new DomainError('dm-member-limit');
  const key = { workspaceId, conversationId: getDirectConversationId(memberIds) };
  await firestore.runTransaction(async (transaction) => {
    if ((await transaction.get(getConversationReference(firestore, key))).exists) return;
    await assertMembersVisible(context, userIds);
    await assertActiveMembers(context, transaction, workspaceId, memberIds);
    await assertNotBlocked(context, userIds);
    insertConversation(context, transaction, {
      id: key.conversationId,
      workspaceId,
      type: 'dm',
      name: null,
      topic: '',
      isPublic: false,
      memberIds,
      creatorId: caller.userId,
    });
  });
  return key;
};
