// ─── invites ─────────────────────────────────────────────────────────────────
// Issues, lists, revokes and redeems invite codes.

import { USERS_PATH } from '@domain/auth/user';
import type { CollectionPath } from '@domain/common/documents';
import { DAY_MS, MINUTE_MS } from '@domain/common/durations';
import { DomainError } from '@domain/common/errors';
import { TYPED_CODE_ALPHABET } from '@domain/common/typedCodes';
import { GENERAL_CHANNEL_ID } from '@domain/conversations/conversation';
import { INVITE_CODE_LENGTH } from '@domain/workspaces/inviteCode';
import { MAX_WORKSPACE_MEMBER_COUNT } from '@domain/workspaces/workspace';
import { rebuildSessionGrants } from '../auth/sessions';
import { assertAccountAccess, type CallableHandler } from '../common/callable';
import { getCollection, requireData } from '../common/collections';
import { generateCode } from '../common/crypto';
import { consumeRateLimit, type RateLimit } from '../common/rateLimit';
import { getConversationReference, updateConversation } from '../conversations/conversationStore';
import { writeMembership } from './membership';

interface InviteRecord {
  /** The invite code. */
  id: string;
  workspaceId: string;
  createdAt: number;
  expiresAt: number;
  revokedAt: number | null;
}

const INVITES_PATH: CollectionPath<InviteRecord> = 'invites';
const JOIN_RATE_LIMIT: RateLimit = { name: 'joinWorkspace', maxAttemptCount: 10, windowMs: 15 * MINUTE_MS };
const CREATE_RATE_LIMIT: RateLimit = { name: 'createInvite', maxAttemptCount: 100, windowMs: DAY_MS };

export const createInvite: CallableHandler<'createInvite'> = async ({ workspaceId, lifetimeDays }, context) => {
  await consumeRateLimit(context, CREATE_RATE_LIMIT, workspaceId);
  const code = generateCode(TYPED_CODE_ALPHABET, INVITE_CODE_LENGTH);
  const createdAt = context.clock.getTime();
  const expiresAt = createdAt + lifetimeDays * DAY_MS;
  await getCollection(context.firestore, INVITES_PATH)
    .doc(code)
    .create({ id: code, workspaceId, createdAt, expiresAt, revokedAt: null });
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

export const joinWorkspace: CallableHandler<'joinWorkspace'> = async ({ code }, context) => {
  const { firestore, clock, caller } = context;
  await consumeRateLimit(context, JOIN_RATE_LIMIT, caller.userId);
  const response = await firestore.runTransaction(async (transaction) => {
    const invite = (await transaction.get(getCollection(firestore, INVITES_PATH).doc(code))).data();
    if (!invite) throw new DomainError('invite-invalid');
    const { workspaceId } = invite;
    assertAccountAccess(caller, [workspaceId]);
    const user = requireData(await transaction.get(getCollection(firestore, USERS_PATH).doc(caller.userId)));
    if (user.workspaceIds.includes(workspaceId)) return { workspaceId };
    if (invite.revokedAt !== null) throw new DomainError('invite-revoked');
    if (invite.expiresAt <= clock.getTime()) throw new DomainError('invite-expired');

    // Every member belongs to #general, so its member list is the workspace's.
    const general = requireData(
      await transaction.get(getConversationReference(firestore, { workspaceId, conversationId: GENERAL_CHANNEL_ID })),
    );
    if (general.memberIds.length >= MAX_WORKSPACE_MEMBER_COUNT) throw new DomainError('member-limit');
    writeMembership(context, transaction, user, { workspaceId, role: 'member' });
    updateConversation(context, transaction, general, { memberIds: [...general.memberIds, user.id] });
    return { workspaceId };
  });
  await rebuildSessionGrants(context, caller.userId);
  return response;
};
