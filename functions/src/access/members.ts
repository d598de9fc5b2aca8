// ─── members ─────────────────────────────────────────────────────────────────
// References to member documents, a user's workspaces, and checks on the members that a request names.

import type { DocumentReference, Firestore, Query, Transaction } from 'firebase-admin/firestore';
import { USERS_PATH } from '@domain/auth/user';
import type { Stored } from '@domain/common/documents';
import { DomainError } from '@domain/common/errors';
import {
  getMembersPath,
  WORKSPACES_PATH,
  type Member,
  type MemberKey,
  type Workspace,
} from '@domain/workspaces/workspace';
import type { Actor, CallContext } from '../common/callable';
import { getCollection, getCollectionGroup, requireData } from '../common/collections';
import type { Dependencies } from '../common/dependencies';
import { loadDocumentsById } from '../common/loadDocumentsById';

export function getMemberReference(
  firestore: Firestore,
  { workspaceId, userId }: MemberKey,
): DocumentReference<Member, Stored<Member>> {
  return getCollection(firestore, getMembersPath(workspaceId)).doc(userId);
}

/** The user's member documents of any status, in all workspaces. */
export function getUserMembersQuery(firestore: Firestore, userId: string): Query<Member, Stored<Member>> {
  return getCollectionGroup<Member>(firestore, 'members').where('userId', '==', userId);
}

export async function loadUserWorkspaces({ firestore }: Dependencies, userId: string): Promise<Workspace[]> {
  const { workspaceIds } = requireData(await getCollection(firestore, USERS_PATH).doc(userId).get());
  return [...(await loadDocumentsById(firestore, WORKSPACES_PATH, workspaceIds)).values()];
}

/** The context in which the system acts with the current access of a member. Throws `not-found` for an unknown one. */
export async function loadSystemContext(dependencies: Dependencies, key: MemberKey): Promise<CallContext<Actor>> {
  const member = requireData(await getMemberReference(dependencies.firestore, key).get());
  return { ...dependencies, caller: { type: 'system', userId: key.userId, member } };
}

/** Throws `member-not-found` unless every id in the non-empty `userIds` is an active member. */
export async function loadActiveMembers(
  { firestore }: Dependencies,
  transaction: Transaction,
  workspaceId: string,
  userIds: string[],
): Promise<Member[]> {
  const members = getCollection(firestore, getMembersPath(workspaceId));
  const snapshots = await transaction.getAll(...userIds.map((userId) => members.doc(userId)));
  const inactiveSnapshot = snapshots.find((snapshot) => snapshot.data()?.status !== 'active');
  if (inactiveSnapshot)
    throw new DomainError('member-not-found', `userId ${inactiveSnapshot.id} is not an active member`);
  return snapshots.map(requireData);
}

export async function assertActiveMembers(...parameters: Parameters<typeof loadActiveMembers>): Promise<void> {
  await loadActiveMembers(...parameters);
}

/**
 * The active `members` whose ownership of their address is proven: they verified it, or the workspace's provider
 * assigned it. Anyone with a shared link can join under another person's address.
 */
export async function listVerifiedMembers(firestore: Firestore, members: Member[]): Promise<Member[]> {
  const activeMembers = members.filter(({ status }) => status === 'active');
  const users = await loadDocumentsById(
    firestore,
    USERS_PATH,
    activeMembers.map(({ id }) => id),
  );
  return activeMembers.filter(({ id, workspaceId }) => {
    const user = users.get(id);
    return user !== undefined && (user.emailVerified || user.primarySsoWorkspaceId === workspaceId);
  });
}
