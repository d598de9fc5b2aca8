// ─── membership ──────────────────────────────────────────────────────────────
// The writes that make a user a member of a workspace.

import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import { getPublicProfile, USERS_PATH, type User } from '@domain/auth/user';
import { DomainError } from '@domain/common/errors';
import { getMembersPath, MAX_WORKSPACES_PER_USER, type Member } from '@domain/workspaces/workspace';
import { getCollection } from '../common/collections';
import type { Dependencies } from '../common/dependencies';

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
    id: user.id,
    userId: user.id,
    workspaceId,
    role,
    status: 'active',
    joinedAt: clock.getTime(),
    updatedAt: FieldValue.serverTimestamp(),
  });
}
