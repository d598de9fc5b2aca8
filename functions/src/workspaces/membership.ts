// ─── membership ──────────────────────────────────────────────────────────────
// Decides on what terms a user is admitted to a workspace, and makes them a member.

import { uniq, without } from 'es-toolkit';
import {
  FieldValue,
  type DocumentSnapshot,
  type Firestore,
  type Precondition,
  type Query,
  type Transaction,
} from 'firebase-admin/firestore';
import { listPersonIds } from '@domain/apps/appId';
import { getPublicProfile, USERS_PATH, type User } from '@domain/auth/user';
import type { Stored } from '@domain/common/documents';
import { DomainError } from '@domain/common/errors';
import { GENERAL_CHANNEL_ID, type Conversation } from '@domain/conversations/conversation';
import { buildMemberNameIndex } from '@domain/search/nameIndex';
import {
  getMembersPath,
  MAX_WORKSPACE_MEMBER_COUNT,
  MAX_WORKSPACES_PER_USER,
  type Member,
  type PersonRole,
} from '@domain/workspaces/workspace';
import { recordAuditEntry } from '../common/auditLog';
import { getCollection, requireData } from '../common/collections';
import type { Dependencies } from '../common/dependencies';
import {
  appendChannelMember,
  getConversationReference,
  lockChannelVisibility,
} from '../conversations/conversationStore';
import {
  assertInviteAdmits,
  getInviteError,
  getInviteReference,
  getInvitesQuery,
  type Applicant,
  type LoadedInvite,
} from './inviteStore';
import type { Removal } from './removals';

/**
 * Within this distance of the member limit, joins commit one at a time and cannot exceed it. A wider margin would
 * make a large burst outlast its requests' timeout.
 */
const MEMBER_LIMIT_MARGIN = 10;

export function writeMembership(
  { firestore, clock }: Dependencies,
  transaction: Transaction,
  user: User,
  { workspaceId, ...terms }: Pick<Member, 'workspaceId' | 'role' | 'accessEndsAt' | 'isOnboarding'>,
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
    ...terms,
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

/** Guests are the only active people outside #general. */
export function getGuestsQuery(firestore: Firestore, workspaceId: string): Query<Member, Stored<Member>> {
  return getCollection(firestore, getMembersPath(workspaceId)).where('role', '==', 'guest');
}

/** The ids of the workspace's active people. `general` is its #general. */
export async function listActivePersonIds(
  { firestore }: Dependencies,
  transaction: Transaction,
  general: Conversation,
): Promise<string[]> {
  const guests = await transaction.get(getGuestsQuery(firestore, general.workspaceId));
  return [...listPersonIds(general.memberIds), ...guests.docs.map(({ id }) => id)];
}

interface AdmissionRequest {
  applicant: Applicant;
  /** The usable invite that the person presented. Null for company SSO. */
  invite: LoadedInvite | null;
  removal: Removal | null;
}

interface Admission {
  workspaceId: string;
  role: PersonRole;
  accessEndsAt: number | null;
  /** The invite that the admission uses up. */
  invite: LoadedInvite | null;
  channels: { channel: Conversation; precondition?: Precondition }[];
}

/** An invitation for the person's address decides their role, also when they come by a shared link or company SSO. */
async function selectInvite(
  dependencies: Dependencies,
  workspaceId: string,
  { applicant, invite, removal }: AdmissionRequest,
): Promise<LoadedInvite | null> {
  if (invite) assertInviteAdmits(invite, applicant);
  if (invite?.recipient) return invite;
  const { docs } = await getInvitesQuery(dependencies.firestore, workspaceId)
    .where('recipient.email', '==', applicant.email)
    .get();
  const invitation = docs
    .map((document) => ({ ...document.data(), updateTime: document.updateTime }))
    .find((candidate) => getInviteError(dependencies, candidate, removal) === null);
  // Leaving the address unverified must not make a guest a member.
  if (!invitation || (!applicant.emailVerified && invitation.recipient?.role !== 'guest')) return invite;
  assertInviteAdmits(invitation, applicant);
  return invitation;
}

/** Decides a person's role and channels. It needs `runContendedTransaction`, and locks no channel before the commit. */
export async function loadAdmission(
  dependencies: Dependencies,
  transaction: Transaction,
  workspaceId: string,
  request: AdmissionRequest,
): Promise<Admission> {
  const { firestore } = dependencies;
  const [{ defaultChannelIds = [] }, invite, guestCount] = await Promise.all([
    lockChannelVisibility(firestore, transaction, workspaceId),
    selectInvite(dependencies, workspaceId, request),
    getGuestsQuery(firestore, workspaceId).count().get(),
  ]);
  const { role = 'member', channelIds = [], accessEndsAt = null } = invite?.recipient ?? {};
  const joinedIds = role === 'guest' ? channelIds : [GENERAL_CHANNEL_ID, ...defaultChannelIds, ...channelIds];
  const loadSnapshot = (conversationId: string): Promise<DocumentSnapshot<Conversation>> =>
    getConversationReference(firestore, { workspaceId, conversationId }).get();
  const [general, snapshots] = await Promise.all([
    loadSnapshot(GENERAL_CHANNEL_ID),
    Promise.all(without(uniq(joinedIds), GENERAL_CHANNEL_ID).map(loadSnapshot)),
  ]);
  const memberCount = listPersonIds(requireData(general).memberIds).length + guestCount.data().count;
  const remainingCount = MAX_WORKSPACE_MEMBER_COUNT - memberCount;
  if (remainingCount <= 0) throw new DomainError('member-limit');

  const channels: Admission['channels'] = snapshots
    .flatMap((snapshot) => snapshot.data() ?? [])
    // A channel can have become private, or lost the inviter, since the invitation.
    .filter(({ isPublic, memberIds }) => isPublic || memberIds.includes(invite?.inviterId ?? ''))
    .filter(({ archivedAt }) => archivedAt === null)
    .map((channel) => ({ channel }));
  if (role !== 'guest') {
    const precondition = remainingCount > MEMBER_LIMIT_MARGIN ? undefined : { lastUpdateTime: general.updateTime };
    channels.push({ channel: requireData(general), precondition });
  }
  return { workspaceId, role, accessEndsAt, invite, channels };
}

/** `transaction` must have found `user` not to be an active member. */
export function addMember(
  dependencies: Dependencies,
  transaction: Transaction,
  user: User,
  admission: Admission,
): void {
  const { workspaceId, role, accessEndsAt, invite, channels } = admission;
  writeMembership(dependencies, transaction, user, {
    workspaceId,
    role,
    isOnboarding: true,
    ...(accessEndsAt !== null && { accessEndsAt }),
  });
  for (const { channel, precondition } of channels)
    appendChannelMember(dependencies, transaction, channel, user.id, precondition);
  if (invite) {
    transaction.update(
      getInviteReference(dependencies.firestore, invite.id),
      { useCount: FieldValue.increment(1), recipient: FieldValue.delete() },
      invite.maxUseCount === undefined ? { exists: true } : { lastUpdateTime: invite.updateTime },
    );
  }
  recordAuditEntry(dependencies, transaction, { workspaceId, action: 'memberJoined', actorId: user.id, value: role });
}
