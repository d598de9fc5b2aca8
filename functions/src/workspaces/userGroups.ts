// ─── userGroups ──────────────────────────────────────────────────────────────
// Creates, changes and deletes user groups.

import { randomUUID } from 'node:crypto';
import { difference, union } from 'es-toolkit';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import { DomainError } from '@domain/common/errors';
import { GROUP_ID_PREFIX } from '@domain/messages/mentions';
import {
  getUserGroupsPath,
  MAX_GROUP_MEMBER_COUNT,
  MAX_USER_GROUP_COUNT,
  type UserGroup,
} from '@domain/userGroups/userGroup';
import type { MemberKey } from '@domain/workspaces/workspace';
import { assertActiveMembers } from '../access/members';
import type { CallableHandler } from '../common/callable';
import { getCollection, requireData } from '../common/collections';
import type { Dependencies } from '../common/dependencies';

async function writeGroup(
  dependencies: Dependencies,
  transaction: Transaction,
  workspaceId: string,
  group: UserGroup,
  addedIds: string[],
): Promise<void> {
  const groups = getCollection(dependencies.firestore, getUserGroupsPath(workspaceId));
  const otherGroups = (await transaction.get(groups)).docs.filter(({ id }) => id !== group.id);
  if (otherGroups.length >= MAX_USER_GROUP_COUNT) throw new DomainError('group-limit');
  if (otherGroups.some((other) => other.data().handle === group.handle)) throw new DomainError('group-handle-taken');
  const memberIds = union(group.memberIds, addedIds);
  if (memberIds.length > MAX_GROUP_MEMBER_COUNT) throw new DomainError('group-member-limit');
  if (addedIds.length > 0) await assertActiveMembers(dependencies, transaction, workspaceId, addedIds);
  transaction.set(groups.doc(group.id), { ...group, memberIds });
}

export const createUserGroup: CallableHandler<'createUserGroup'> = async (
  { workspaceId, handle, description, memberIds },
  context,
) => {
  const group = { id: GROUP_ID_PREFIX + randomUUID(), handle, description, memberIds: [] };
  await context.firestore.runTransaction((transaction) =>
    writeGroup(context, transaction, workspaceId, group, memberIds),
  );
  return { groupId: group.id };
};

export const updateUserGroup: CallableHandler<'updateUserGroup'> = (
  { workspaceId, groupId, addedIds, removedIds, ...changes },
  context,
) =>
  context.firestore.runTransaction(async (transaction) => {
    const reference = getCollection(context.firestore, getUserGroupsPath(workspaceId)).doc(groupId);
    const storedGroup = requireData(await transaction.get(reference));
    const group = { ...storedGroup, ...changes, memberIds: difference(storedGroup.memberIds, removedIds) };
    await writeGroup(context, transaction, workspaceId, group, addedIds);
  });

export const deleteUserGroup: CallableHandler<'deleteUserGroup'> = async ({ workspaceId, groupId }, { firestore }) => {
  await getCollection(firestore, getUserGroupsPath(workspaceId)).doc(groupId).delete();
};

export async function removeFromUserGroups(
  { firestore }: Dependencies,
  { workspaceId, userId }: MemberKey,
): Promise<void> {
  const groups = getCollection(firestore, getUserGroupsPath(workspaceId));
  const { docs } = await groups.where('memberIds', 'array-contains', userId).get();
  await Promise.all(docs.map(({ ref }) => ref.update({ memberIds: FieldValue.arrayRemove(userId) })));
}
