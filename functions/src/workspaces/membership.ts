// ─── membership ──────────────────────────────────────────────────────────────
// The writes that make a user a member of a workspace.

import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import { getPublicProfile, USERS_PATH, type User } from '@domain/auth/user';
import { DomainError } from '@domain/common/errors';
import { GENERAL_CHANNEL_ID, type Conversation } from '@domain/conversations/conversation';
import { buildMemberNameIndex } from '@domain/search/nameIndex';
import {
  getMembersPath,
  MAX_WORKSPACE_MEMBER_COUNT,
  MAX_WORKSPACES_PER_USER,
  type Member,
} from '@domain/workspaces/workspace';
import { getCollection, requireData } from '../common/collections';
import type { Dependencies } from '../common/dependencies';
import { appendPublicChannelMember, getConversationReference } from '../conversations/conversationStore';

/**
 * Within this distance of the member limit, joins commit one at a time and cannot exceed it. A wider margin would
 * make a large burst outlast its requests' timeout.
 */
const MEMBER_LIMIT_MARGIN = 10;

export function writeMembership(
  { firestore, clock }: Dependencies,
  transaction: Transaction,
  user: User,
  { workspaceId, role }: Pick<Member, 'workspaceId' | 'role'>,
): void {
  if (user.workspaceIds.length >= MAX_WORKSPACES_PER_USER) throw new DomainError('workspace-limit');
  transaction.update(getCollection(firestore, USERS_PATH).doc(user.id), {
    workspaceIds: FieldValue.arrayUnion(workspaceId),
  });
  transaction.set(getCollection(firestore, getMembersPath(workspaceId)).doc(user.id), {
    ...getPublicProfile(user),
    ...buildMemberNameIndex(user),
    id: user.id,
    userId: user.id,
    workspaceId,
    role,
    status: 'active',
    joinedAt: clock.getTime(),
    updatedAt: FieldValue.serverTimestamp(),
  });
}

export async function loadGeneralChannel(
  { firestore }: Dependencies,
  transaction: Transaction,
  workspaceId: string,
): Promise<Conversation> {
  return requireData(
    await transaction.get(getConversationReference(firestore, { workspaceId, conversationId: GENERAL_CHANNEL_ID })),
  );
}

/**
 * Adds `user`, whom `transaction` has found not to be an active member, to the workspace and its #general.
 * It needs `runContendedTransaction`, and locks no shared document before the commit.
 */
export async function addMember(
  dependencies: Dependencies,
  transaction: Transaction,
  user: User,
  workspaceId: string,
): Promise<void> {
  const key = { workspaceId, conversationId: GENERAL_CHANNEL_ID };
  const general = await getConversationReference(dependencies.firestore, key).get();
  // Every member belongs to #general, so its member list is the workspace's.
  const remainingCount = MAX_WORKSPACE_MEMBER_COUNT - requireData(general).memberIds.length;
  if (remainingCount <= 0) throw new DomainError('member-limit');
  writeMembership(dependencies, transaction, user, { workspaceId, role: 'member' });
  const precondition = remainingCount > MEMBER_LIMIT_MARGIN ? undefined : { lastUpdateTime: general.updateTime };
  appendPublicChannelMember(dependencies, transaction, key, user.id, precondition);
}
