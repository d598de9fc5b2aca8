// ─── invites ─────────────────────────────────────────────────────────────────
// Issues and lists shared links, and revokes, previews and redeems any invite code.

import { pick } from 'es-toolkit';
import { FieldValue } from 'firebase-admin/firestore';
import { USERS_PATH } from '@domain/auth/user';
import { DAY_MS, MINUTE_MS } from '@domain/common/durations';
import type { Invite } from '@domain/workspaces/inviteCallables';
import { WORKSPACES_PATH } from '@domain/workspaces/workspace';
import { getMemberReference } from '../access/members';
import { loadVerifiedEmail } from '../auth/emailVerification';
import { assertWorkspaceOpenable, rebuildSessionGrants } from '../auth/sessions';
import { recordAuditEntry } from '../common/auditLog';
import type { CallableHandler } from '../common/callable';
import { getCollection, requireData } from '../common/collections';
import { runContendedTransaction } from '../common/optimisticWrites';
import { consumeRateLimit, type RateLimit } from '../common/rateLimit';
import {
  assertInviteUsable,
  generateInviteCode,
  getInviteReference,
  listUsableInvites,
  loadInvite,
  type InviteRecord,
} from './inviteStore';
import { addMember, loadAdmission } from './membership';
import { deleteRemovalRecords, findRemoval } from './removals';

const JOIN_RATE_LIMIT: RateLimit = { name: 'joinWorkspace', maxAttemptCount: 10, windowMs: 15 * MINUTE_MS };
const CREATE_RATE_LIMIT: RateLimit = { name: 'createInvite', maxAttemptCount: 100, windowMs: DAY_MS };

function describeLink(invite: InviteRecord): Invite {
  return { code: invite.id, ...pick(invite, ['expiresAt', 'allowedDomains', 'maxUseCount', 'useCount']) };
}

export const createInvite: CallableHandler<'createInvite'> = async (request, context) => {
  const { firestore, clock, caller } = context;
  const { workspaceId, lifetimeDays, allowedDomains = [], maxUseCount } = request;
  await consumeRateLimit(context, CREATE_RATE_LIMIT, workspaceId);
  const createdAt = clock.getTime();
  const invite: InviteRecord = {
    id: generateInviteCode(),
    workspaceId,
    inviterId: caller.userId,
    createdAt,
    expiresAt: createdAt + lifetimeDays * DAY_MS,
    revokedAt: null,
    ...(allowedDomains.length > 0 && { allowedDomains }),
    ...(maxUseCount !== undefined && { maxUseCount }),
  };
  const batch = firestore.batch().create(getInviteReference(firestore, invite.id), invite);
  recordAuditEntry(context, batch, {
    workspaceId,
    action: 'inviteLinkCreated',
    actorId: caller.userId,
    subject: allowedDomains.join(', ') || null,
    value: lifetimeDays,
  });
  await batch.commit();
  return describeLink(invite);
};

export const listInvites: CallableHandler<'listInvites'> = async ({ workspaceId }, context) =>
  (await listUsableInvites(context, workspaceId)).filter(({ recipient }) => !recipient).map(describeLink);

export const revokeInvite: CallableHandler<'revokeInvite'> = async ({ workspaceId, code }, context) => {
  const { firestore, clock, caller } = context;
  const { recipient, revokedAt } = await loadInvite(context, code, workspaceId);
  if (revokedAt !== null) return;
  const batch = firestore.batch().update(getInviteReference(firestore, code), {
    revokedAt: new Date(clock.getTime()),
    recipient: FieldValue.delete(),
  });
  recordAuditEntry(context, batch, {
    workspaceId,
    action: recipient ? 'invitationRevoked' : 'inviteLinkRevoked',
    actorId: caller.userId,
    subject: recipient?.email,
    value: recipient?.role,
  });
  await batch.commit();
};

export const previewInvite: CallableHandler<'previewInvite'> = async ({ code }, context) => {
  const { firestore } = context;
  const invite = await loadInvite(context, code);
  assertInviteUsable(context, invite, null);
  const { workspaceId, inviterId, recipient, allowedDomains } = invite;
  const workspace = requireData(await getCollection(firestore, WORKSPACES_PATH).doc(workspaceId).get());
  const inviter =
    inviterId === undefined
      ? undefined
      : (await getMemberReference(firestore, { workspaceId, userId: inviterId }).get()).data();
  return {
    workspaceId,
    workspaceName: workspace.name,
    inviterName: inviter?.status === 'active' ? inviter.displayName : null,
    ssoDomain: workspace.ssoConfig?.domain ?? null,
    ...(recipient && { email: recipient.email }),
    ...(allowedDomains && { allowedDomains }),
  };
};

export const joinWorkspace: CallableHandler<'joinWorkspace'> = async ({ code }, context) => {
  const { firestore, caller } = context;
  await consumeRateLimit(context, JOIN_RATE_LIMIT, caller.userId);
  // Stores a verification that the account does not record yet.
  await loadVerifiedEmail(context, caller.userId);
  const response = await runContendedTransaction(firestore, async (transaction) => {
    const invite = await loadInvite(context, code);
    const { workspaceId } = invite;
    const user = requireData(await transaction.get(getCollection(firestore, USERS_PATH).doc(caller.userId)));
    const isMember = user.workspaceIds.includes(workspaceId);
    const member = (await transaction.get(getMemberReference(firestore, { workspaceId, userId: user.id }))).data();
    const removal = await findRemoval(context, transaction, workspaceId, { member, identifiers: [user.email] });
    if (!isMember) assertInviteUsable(context, invite, removal);
    const workspace = requireData(await transaction.get(getCollection(firestore, WORKSPACES_PATH).doc(workspaceId)));
    assertWorkspaceOpenable(caller.session, workspace);
    if (isMember) return { workspaceId };
    const admission = await loadAdmission(context, transaction, workspaceId, { applicant: user, invite, removal });
    addMember(context, transaction, user, admission);
    // Anyone can register an address without verifying it, which must not override its owner's removal.
    if (user.emailVerified) deleteRemovalRecords(transaction, removal);
    return { workspaceId };
  });
  await rebuildSessionGrants(context, caller.userId);
  return response;
};
