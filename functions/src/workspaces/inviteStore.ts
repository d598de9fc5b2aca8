// ─── inviteStore ─────────────────────────────────────────────────────────────
// The record of an invite code, and its admission checks.

import type { DocumentReference, Firestore, Query, Timestamp } from 'firebase-admin/firestore';
import type { User } from '@domain/auth/user';
import type { CollectionPath, Stored } from '@domain/common/documents';
import { DomainError, type ErrorCode } from '@domain/common/errors';
import { TYPED_CODE_ALPHABET } from '@domain/common/typedCodes';
import type { Invitation, Invite } from '@domain/workspaces/inviteCallables';
import { INVITE_CODE_LENGTH } from '@domain/workspaces/inviteCode';
import { getCollection } from '../common/collections';
import { generateCode } from '../common/crypto';
import type { Dependencies } from '../common/dependencies';
import type { Removal } from './removals';

export interface InviteRecord extends Omit<Invite, 'code'> {
  /** The invite code. */
  id: string;
  workspaceId: string;
  /** Absent when the inviter is unknown, as after their account's deletion. */
  inviterId?: string;
  createdAt: number;
  revokedAt: number | null;
  /** Absent for a shared link. It holds an address, so it is deleted at acceptance and revocation. */
  recipient?: Omit<Invitation, 'code' | 'expiresAt'>;
}

/** Read without a lock, since many people use one link at once. `updateTime` is the precondition of its use. */
export type LoadedInvite = InviteRecord & { updateTime: Timestamp };

export type InviteCandidate = Pick<User, 'email' | 'emailVerified'>;

export const INVITES_PATH: CollectionPath<InviteRecord> = 'invites';

export function generateInviteCode(): string {
  return generateCode(TYPED_CODE_ALPHABET, INVITE_CODE_LENGTH);
}

export function getInviteReference(
  firestore: Firestore,
  code: string,
): DocumentReference<InviteRecord, Stored<InviteRecord>> {
  return getCollection(firestore, INVITES_PATH).doc(code);
}

export function getInvitesQuery(firestore: Firestore, workspaceId: string): Query<InviteRecord, Stored<InviteRecord>> {
  return getCollection(firestore, INVITES_PATH).where('workspaceId', '==', workspaceId);
}

/** Throws `invite-invalid` for an unknown code, and for one of another workspace than `workspaceId`. */
export async function loadInvite(
  { firestore }: Dependencies,
  code: string,
  workspaceId?: string,
): Promise<LoadedInvite> {
  const snapshot = await getInviteReference(firestore, code).get();
  const invite = snapshot.data();
  if (!invite || !snapshot.updateTime || invite.workspaceId !== (workspaceId ?? invite.workspaceId))
    throw new DomainError('invite-invalid');
  return { ...invite, updateTime: snapshot.updateTime };
}

/** A former member needs an invite that was created after their removal. */
export function getInviteError(
  { clock }: Dependencies,
  invite: InviteRecord,
  removal: Removal | null,
): ErrorCode | null {
  const predatesRemoval = removal !== null && invite.createdAt < removal.removedAt;
  if (invite.revokedAt !== null || predatesRemoval) return 'invite-revoked';
  if ((invite.useCount ?? 0) >= (invite.maxUseCount ?? Infinity)) return 'invite-used';
  return invite.expiresAt <= clock.getTime() ? 'invite-expired' : null;
}

export function assertInviteUsable(...parameters: Parameters<typeof getInviteError>): void {
  const errorCode = getInviteError(...parameters);
  if (errorCode) throw new DomainError(errorCode);
}

export function assertInviteAdmits({ recipient, allowedDomains }: InviteRecord, candidate: InviteCandidate): void {
  if (recipient && recipient.email !== candidate.email)
    throw new DomainError('invite-email-mismatch', 'email differs from recipient.email', { email: recipient.email });
  if (allowedDomains?.every((domain) => !candidate.email.endsWith(`@${domain}`)))
    throw new DomainError('invite-domain-mismatch', 'email is outside allowedDomains', {
      domains: allowedDomains.join(', '),
    });
  if ((recipient ?? allowedDomains) && !candidate.emailVerified) throw new DomainError('invite-email-unverified');
}

/** The links and invitations that can still be used, newest first. */
export async function listUsableInvites(dependencies: Dependencies, workspaceId: string): Promise<InviteRecord[]> {
  const { docs } = await getInvitesQuery(dependencies.firestore, workspaceId)
    .where('expiresAt', '>', new Date(dependencies.clock.getTime()))
    .get();
  return docs
    .map((document) => document.data())
    .filter((invite) => getInviteError(dependencies, invite, null) === null)
    .sort((left, right) => right.createdAt - left.createdAt);
}
