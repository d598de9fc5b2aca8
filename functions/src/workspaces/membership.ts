// ─── membership ──────────────────────────────────────────────────────────────
// Determines the role and channels of a user's admission to a workspace, and creates the membership.

import { uniq } from 'es-toolkit';
import {
  FieldValue,
  type DocumentReference,
  type Firestore,
  type Query,
  type Transaction,
} from 'firebase-admin/firestore';
import { listPersonIds } from '@domain/apps/appId';
import { getPublicProfile, USERS_PATH, type User } from '@domain/auth/user';
import type { Stored } from '@domain/common/documents';
import { MINUTE_MS } from '@domain/common/durations';
import { DomainError } from '@domain/common/errors';
import { GENERAL_CHANNEL_ID, type Conversation } from '@domain/conversations/conversation';
import { buildMemberNameIndex } from '@domain/search/nameIndex';
import {
  getMembersPath,
  MAX_WORKSPACE_MEMBER_COUNT,
  MAX_WORKSPACES_PER_USER,
  WORKSPACES_PATH,
  type Member,
  type PersonRole,
} from '@domain/workspaces/workspace';
import { recordAuditEntry } from '../common/auditLog';
import { getCollection, requireData } from '../common/collections';
import { hashText } from '../common/crypto';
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
  type InviteCandidate,
  type LoadedInvite,
} from './inviteStore';
import type { Removal } from './removals';

/** Longer than a request. It frees the seat of a join that failed. */
const RESERVATION_LIFETIME_MS = 2 * MINUTE_MS;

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
  applicant: InviteCandidate;
  /** The usable invite that the person presented. Null for company SSO. */
  invite: LoadedInvite | null;
  removal: Removal | null;
}

interface Admission {
  workspaceId: string;
  role: PersonRole;
  accessEndsAt: number | null;
  /** The invite that the admission consumes. */
  invite: LoadedInvite | null;
  channels: Conversation[];
  reservation: DocumentReference;
}

/** An invitation for the person's address decides their role, also when they join by a shared link or company SSO. */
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

/**
 * Counts the people and the joins in progress as of this reservation's commit. So simultaneous joins cannot exceed the
 * limit, and none waits for another. `addMember` deletes the reservation.
 */
async function reserveSeat(
  { firestore, clock }: Dependencies,
  workspaceId: string,
  { email }: InviteCandidate,
): Promise<DocumentReference> {
  const time = clock.getTime();
  const reservations = firestore.collection(`${WORKSPACES_PATH}/${workspaceId}/seatReservations`);
  const reservation = reservations.doc(hashText(email));
  const { writeTime } = await reservation.set({ expiresAt: new Date(time + RESERVATION_LIFETIME_MS) });
  const [general, guests, joins] = await firestore.runTransaction(
    (snapshot) =>
      Promise.all([
        snapshot.get(getConversationReference(firestore, { workspaceId, conversationId: GENERAL_CHANNEL_ID })),
        snapshot.get(getGuestsQuery(firestore, workspaceId).count()),
        snapshot.get(reservations.where('expiresAt', '>', new Date(time)).count()),
      ]),
    { readOnly: true, readTime: writeTime },
  );
  const seatCount = listPersonIds(requireData(general).memberIds).length + guests.data().count + joins.data().count;
  if (seatCount <= MAX_WORKSPACE_MEMBER_COUNT) return reservation;
  await reservation.delete();
  throw new DomainError('member-limit');
}

/** Decides a person's role and channels. It needs `runContendedTransaction`, and locks no channel before the commit. */
export async function loadAdmission(
  dependencies: Dependencies,
  transaction: Transaction,
  workspaceId: string,
  request: AdmissionRequest,
): Promise<Admission> {
  const { firestore } = dependencies;
  const [{ defaultChannelIds = [] }, invite] = await Promise.all([
    lockChannelVisibility(firestore, transaction, workspaceId),
    selectInvite(dependencies, workspaceId, request),
  ]);
  const { role = 'member', channelIds = [], accessEndsAt = null } = invite?.recipient ?? {};
  const joinedIds = role === 'guest' ? channelIds : [GENERAL_CHANNEL_ID, ...defaultChannelIds, ...channelIds];
  const [reservation, snapshots] = await Promise.all([
    reserveSeat(dependencies, workspaceId, request.applicant),
    Promise.all(
      uniq(joinedIds).map((conversationId) =>
        getConversationReference(firestore, { workspaceId, conversationId }).get(),
      ),
    ),
  ]);
  const channels = snapshots
    .flatMap((snapshot) => snapshot.data() ?? [])
    // A channel can have become private, or lost the inviter, since the invitation.
    .filter(({ isPublic, memberIds }) => isPublic || memberIds.includes(invite?.inviterId ?? ''))
    .filter(({ id, archivedAt }) => archivedAt === null && !(role === 'guest' && id === GENERAL_CHANNEL_ID));
  return { workspaceId, role, accessEndsAt, invite, channels, reservation };
}

/** `transaction` must have found `user` not to be an active member. */
export function addMember(
  dependencies: Dependencies,
  transaction: Transaction,
  user: User,
  admission: Admission,
): void {
  const { workspaceId, role, accessEndsAt, invite, channels, reservation } = admission;
  writeMembership(dependencies, transaction, user, {
    workspaceId,
    role,
    isOnboarding: true,
    ...(accessEndsAt !== null && { accessEndsAt }),
  });
  for (const channel of channels) appendChannelMember(dependencies, transaction, channel, user.id);
  transaction.delete(reservation);
  if (invite) {
    transaction.update(
      getInviteReference(dependencies.firestore, invite.id),
      { useCount: FieldValue.increment(1), recipient: FieldValue.delete() },
      invite.maxUseCount === undefined ? { exists: true } : { lastUpdateTime: invite.updateTime },
    );
  }
  recordAuditEntry(dependencies, transaction, { workspaceId, action: 'memberJoined', actorId: user.id, value: role });
}
