// ─── invitations ─────────────────────────────────────────────────────────────
// Invitations for one address each, with a role and channels, and the channels that every new member joins.

import { chunk, difference, sortBy, uniq, without } from 'es-toolkit';
import { DAY_MS } from '@domain/common/durations';
import { DomainError } from '@domain/common/errors';
import { GENERAL_CHANNEL_ID } from '@domain/conversations/conversation';
import { getMembersPath, WORKSPACES_PATH } from '@domain/workspaces/workspace';
import { listVerifiedMembers } from '../access/members';
import { recordAuditEntry } from '../common/auditLog';
import type { CallableHandler, CallContext, MemberCaller } from '../common/callable';
import { getCollection } from '../common/collections';
import { consumeRateLimit, type RateLimit } from '../common/rateLimit';
import { loadAssignableChannels } from './channelAssignment';
import { enqueueInvitationMails } from './invitationMailJob';
import {
  generateInviteCode,
  getInviteReference,
  getInvitesQuery,
  listUsableInvites,
  loadInvite,
  type InviteRecord,
} from './inviteStore';

const INVITATION_LIFETIME_MS = 30 * DAY_MS;
const MAX_IN_FILTER_SIZE = 30;
const CREATE_RATE_LIMIT: RateLimit = { name: 'createInvitations', maxAttemptCount: 50, windowMs: DAY_MS };
const RESEND_RATE_LIMIT: RateLimit = { name: 'resendInvitation', maxAttemptCount: 5, windowMs: DAY_MS };

type Terms = Omit<NonNullable<InviteRecord['recipient']>, 'mailStatus'>;

/** Writes one invitation for each of `termsList`, and queues their mail. An address keeps its pending code. */
async function writeInvitations(
  context: CallContext<MemberCaller>,
  action: 'invitationCreated' | 'invitationResent',
  termsList: Terms[],
  inviterId = context.caller.userId,
): Promise<void> {
  const { firestore, clock, caller, mailSender } = context;
  const { workspaceId } = caller.member;
  const mailStatus = mailSender.isConfigured() ? 'queued' : 'unsent';
  const emailChunks = chunk(
    termsList.map(({ email }) => email),
    MAX_IN_FILTER_SIZE,
  );
  await firestore.runTransaction(async (transaction) => {
    const snapshots = await Promise.all(
      emailChunks.map((emails) =>
        transaction.get(getInvitesQuery(firestore, workspaceId).where('recipient.email', 'in', emails)),
      ),
    );
    const codesByEmail = new Map(
      snapshots.flatMap(({ docs }) => docs).map((document) => [document.data().recipient?.email, document.id]),
    );
    const createdAt = clock.getTime();
    const codes = termsList.map((terms) => {
      const code = codesByEmail.get(terms.email) ?? generateInviteCode();
      transaction.set(getInviteReference(firestore, code), {
        id: code,
        workspaceId,
        inviterId,
        createdAt,
        expiresAt: Math.min(createdAt + INVITATION_LIFETIME_MS, terms.accessEndsAt ?? Infinity),
        revokedAt: null,
        maxUseCount: 1,
        recipient: { ...terms, mailStatus },
      });
      const event = { workspaceId, action, actorId: caller.userId, subject: terms.email, value: terms.role };
      recordAuditEntry(context, transaction, event);
      return code;
    });
    if (mailStatus === 'queued' && codes.length > 0) enqueueInvitationMails(context, transaction, codes);
  });
}

export const createInvitations: CallableHandler<'createInvitations'> = async (request, context) => {
  const { firestore, clock } = context;
  const { workspaceId, role } = request;
  const accessEndsAt = role === 'guest' ? request.accessEndsAt : null;
  if (accessEndsAt !== null && accessEndsAt <= clock.getTime()) throw new DomainError('time-in-past');
  if (role === 'guest' && request.channelIds.length === 0) throw new DomainError('guest-channel-required');
  const channelIds = (await loadAssignableChannels(context, request.channelIds, role)).map(({ id }) => id);
  await consumeRateLimit(context, CREATE_RATE_LIMIT, workspaceId);

  const emails = uniq(request.emails);
  const members = getCollection(firestore, getMembersPath(workspaceId)).where('status', '==', 'active');
  const snapshots = await Promise.all(
    chunk(emails, MAX_IN_FILTER_SIZE).map((chunkEmails) => members.where('email', 'in', chunkEmails).get()),
  );
  const matches = snapshots.flatMap(({ docs }) => docs.map((document) => document.data()));
  const memberEmails = uniq((await listVerifiedMembers(firestore, matches)).map(({ email }) => email));
  const termsList = difference(emails, memberEmails).map((email) => ({ email, role, channelIds, accessEndsAt }));
  await writeInvitations(context, 'invitationCreated', termsList);
  return { invitedCount: termsList.length, memberEmails };
};

export const listInvitations: CallableHandler<'listInvitations'> = async ({ workspaceId }, context) => {
  const invites = await listUsableInvites(context, workspaceId);
  const sortedInvites = sortBy(invites, [({ createdAt }) => -createdAt, ({ recipient }) => recipient?.email]);
  return {
    invitations: sortedInvites.flatMap(({ id, expiresAt, recipient }) =>
      recipient ? { ...recipient, code: id, expiresAt } : [],
    ),
    canSendMail: context.mailSender.isConfigured(),
  };
};

export const resendInvitation: CallableHandler<'resendInvitation'> = async ({ workspaceId, code }, context) => {
  const { recipient, revokedAt, inviterId } = await loadInvite(context, code, workspaceId);
  if (!recipient) throw new DomainError(revokedAt === null ? 'invite-used' : 'invite-revoked');
  await consumeRateLimit(context, RESEND_RATE_LIMIT, code);
  // The inviter stays, since the invitation opens only the private channels that they are in.
  await writeInvitations(context, 'invitationResent', [recipient], inviterId);
};

export const setDefaultChannels: CallableHandler<'setDefaultChannels'> = ({ workspaceId, channelIds }, context) =>
  context.firestore.runTransaction(async (transaction) => {
    const channels = await loadAssignableChannels(context, without(channelIds, GENERAL_CHANNEL_ID), 'member');
    if (channels.some(({ isPublic }) => !isPublic))
      throw new DomainError('invalid-request', 'channelIds includes a private channel');
    transaction.update(getCollection(context.firestore, WORKSPACES_PATH).doc(workspaceId), {
      defaultChannelIds: channels.map(({ id }) => id),
    });
    recordAuditEntry(context, transaction, {
      workspaceId,
      action: 'settingChanged',
      actorId: context.caller.userId,
      subject: 'defaultChannelIds',
      value: ['#general', ...channels.map(({ name }) => `#${name}`)].join(', '),
    });
  });
