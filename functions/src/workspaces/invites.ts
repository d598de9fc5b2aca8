// ─── invites ─────────────────────────────────────────────────────────────────
// Issues, lists, revokes, previews and redeems invite codes.

import type { Transaction } from 'firebase-admin/firestore';
import { USERS_PATH } from '@domain/auth/user';
import type { CollectionPath } from '@domain/common/documents';
import { DAY_MS, MINUTE_MS } from '@domain/common/durations';
import { DomainError } from '@domain/common/errors';
import { TYPED_CODE_ALPHABET } from '@domain/common/typedCodes';
import { INVITE_CODE_LENGTH } from '@domain/workspaces/inviteCode';
import { WORKSPACES_PATH } from '@domain/workspaces/workspace';
import { assertWorkspaceOpenable, rebuildSessionGrants } from '../auth/sessions';
import type { CallableHandler } from '../common/callable';
import { getCollection, requireData } from '../common/collections';
import { generateCode } from '../common/crypto';
import type { Dependencies } from '../common/dependencies';
import { runContendedTransaction } from '../common/optimisticWrites';
import { consumeRateLimit, type RateLimit } from '../common/rateLimit';
import { getMemberReference } from '../access/members';
import { addMember } from './membership';
import { deleteRemovalRecords, findRemoval, type Removal } from './removals';

interface InviteRecord {
  /** The invite code. */
  id: string;
  workspaceId: string;
  /** Absent when the inviter is unknown, as after their account's deletion. */
  inviterId?: string;
  createdAt: number;
  expiresAt: number;
  revokedAt: number | null;
}

export const INVITES_PATH: CollectionPath<InviteRecord> = 'invites';
const JOIN_RATE_LIMIT: RateLimit = { name: 'joinWorkspace', maxAttemptCount: 10, windowMs: 15 * MINUTE_MS };
const CREATE_RATE_LIMIT: RateLimit = { name: 'createInvite', maxAttemptCount: 100, windowMs: DAY_MS };

export const createInvite: CallableHandler<'createInvite'> = async ({ workspaceId, lifetimeDays }, context) => {
  await consumeRateLimit(context, CREATE_RATE_LIMIT, workspaceId);
  const code = generateCode(TYPED_CODE_ALPHABET, INVITE_CODE_LENGTH);
  const createdAt = context.clock.getTime();
  const expiresAt = createdAt + lifetimeDays * DAY_MS;
  await getCollection(context.firestore, INVITES_PATH)
    .doc(code)
    .create({ id: code, workspaceId, inviterId: context.caller.userId, createdAt, expiresAt, revokedAt: null });
  return { code, expiresAt };
};

export const listInvites: CallableHandler<'listInvites'> = async ({ workspaceId }, { firestore, clock }) => {
  const snapshot = await getCollection(firestore, INVITES_PATH)
    .where('workspaceId', '==', workspaceId)
    .where('expiresAt', '>', new Date(clock.getTime()))
    .get();
  return snapshot.docs
    .map((document) => document.data())
    .filter(({ revokedAt }) => revokedAt === null)
    .sort((left, right) => right.createdAt - left.createdAt)
    .map(({ id, expiresAt }) => ({ code: id, expiresAt }));
};

export const revokeInvite: CallableHandler<'revokeInvite'> = async ({ workspaceId, code }, { firestore, clock }) => {
  const reference = getCollection(firestore, INVITES_PATH).doc(code);
  if ((await reference.get()).data()?.workspaceId !== workspaceId) throw new DomainError('invite-invalid');
  await reference.update({ revokedAt: new Date(clock.getTime()) });
};

export async function loadInvite(
  { firestore }: Dependencies,
  transaction: Transaction,
  code: string,
): Promise<InviteRecord> {
  const invite = (await transaction.get(getCollection(firestore, INVITES_PATH).doc(code))).data();
  if (!invite) throw new DomainError('invite-invalid');
  return invite;
}

/** A former member needs an invite that was created after their removal. */
export function assertInviteUsable({ clock }: Dependencies, invite: InviteRecord, removal: Removal | null): void {
  const predatesRemoval = removal !== null && invite.createdAt < removal.removedAt;
  if (invite.revokedAt !== null || predatesRemoval) throw new DomainError('invite-revoked');
  if (invite.expiresAt <= clock.getTime()) throw new DomainError('invite-expired');
}

export const previewInvite: CallableHandler<'previewInvite'> = ({ code }, context) =>
  context.firestore.runTransaction(
    async (transaction) => {
      const { firestore } = context;
      const invite = await loadInvite(context, transaction, code);
      assertInviteUsable(context, invite, null);
      const { workspaceId, inviterId } = invite;
      const workspace = requireData(await transaction.get(getCollection(firestore, WORKSPACES_PATH).doc(workspaceId)));
      const inviter =
        inviterId === undefined
          ? undefined
          : (await transaction.get(getMemberReference(firestore, { workspaceId, userId: inviterId }))).data();
      return {
        workspaceId,
        workspaceName: workspace.name,
        inviterName: inviter?.status === 'active' ? inviter.displayName : null,
        ssoDomain: workspace.ssoConfig?.domain ?? null,
      };
    },
    { readOnly: true },
  );

export const joinWorkspace: CallableHandler<'joinWorkspace'> = async ({ code }, context) => {
  const { firestore, caller } = context;
  await consumeRateLimit(context, JOIN_RATE_LIMIT, caller.userId);
  const response = await runContendedTransaction(firestore, async (transaction) => {
    const invite = await loadInvite(context, transaction, code);
    const { workspaceId } = invite;
    const user = requireData(await transaction.get(getCollection(firestore, USERS_PATH).doc(caller.userId)));
    const isMember = user.workspaceIds.includes(workspaceId);
    const member = (await transaction.get(getMemberReference(firestore, { workspaceId, userId: user.id }))).data();
    const removal = await findRemoval(context, transaction, workspaceId, { member, identifiers: [user.email] });
    if (!isMember) assertInviteUsable(context, invite, removal);
    const workspace = requireData(await transaction.get(getCollection(firestore, WORKSPACES_PATH).doc(workspaceId)));
    assertWorkspaceOpenable(caller.session, workspace);
    if (isMember) return { workspaceId };
    await addMember(context, transaction, user, workspaceId);
    // Anyone can register an address without verifying it, which must not lift its owner's removal.
    if (user.emailVerified) deleteRemovalRecords(transaction, removal);
    return { workspaceId };
  });
  await rebuildSessionGrants(context, caller.userId);
  return response;
};
