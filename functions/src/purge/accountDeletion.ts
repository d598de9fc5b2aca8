// ─── accountDeletion ─────────────────────────────────────────────────────────
// The part of an account's deletion that takes effect at once. A purge job removes the remaining data.

import { difference, without } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';
import { error as logError } from 'firebase-functions/logger';
import { listDeletedWorkspaceIds, type DeletionEffect } from '@domain/auth/accountDeletion';
import { USERS_PATH } from '@domain/auth/user';
import { DomainError } from '@domain/common/errors';
import type { Conversation } from '@domain/conversations/conversation';
import { WORKSPACES_PATH } from '@domain/workspaces/workspace';
import { eraseInvitedAddress, recordAuditEntry } from '../common/auditLog';
import type { CallableHandler, CallContext, SessionCaller } from '../common/callable';
import { getCollection, requireData } from '../common/collections';
import { updateConversation } from '../conversations/conversationStore';
import { revokeAccountAccess } from './accountPurgeSteps';
import { enqueuePurgeJob } from './purgeJob';
import { listAdmissionReferences } from './workspacePurgeSteps';
import { isLastAdmin, listAdminIds, writeFormerMember } from '../workspaces/memberAdministration';
import { getUserMembersQuery } from '../access/members';
import { listActivePersonIds, loadGeneralChannel } from '../workspaces/membership';
import { insertRemovalRecord } from '../workspaces/removals';
import { loadVerifiedEmail } from '../auth/emailVerification';
import { getIdentitiesQuery } from '../auth/identities';
import { verifyReauthentication } from '../security/reauthentication';

interface PlannedEffect extends DeletionEffect {
  general: Conversation;
}

function getOutcome(userId: string, memberIds: string[], adminIds: string[]): DeletionEffect['outcome'] {
  if (memberIds.every((memberId) => memberId === userId)) return 'deleteWorkspace';
  return isLastAdmin(adminIds, userId) ? 'transferRequired' : 'leaveWorkspace';
}

async function planDeletion(context: CallContext<SessionCaller>, transaction: Transaction): Promise<PlannedEffect[]> {
  const { firestore, caller } = context;
  const user = requireData(await transaction.get(getCollection(firestore, USERS_PATH).doc(caller.userId)));
  return Promise.all(
    user.workspaceIds.map(async (workspaceId) => {
      const [workspace, general, adminIds] = await Promise.all([
        transaction.get(getCollection(firestore, WORKSPACES_PATH).doc(workspaceId)),
        loadGeneralChannel(context, transaction, workspaceId),
        listAdminIds(context, transaction, workspaceId),
      ]);
      const outcome = getOutcome(user.id, await listActivePersonIds(context, transaction, general), adminIds);
      return { workspaceId, workspaceName: requireData(workspace).name, outcome, general };
    }),
  );
}

function assertDeletable(effects: DeletionEffect[], acknowledgedWorkspaceIds: string[]): void {
  if (effects.some(({ outcome }) => outcome === 'transferRequired')) throw new DomainError('last-admin');
  const [workspaceId] = difference(listDeletedWorkspaceIds(effects), acknowledgedWorkspaceIds);
  if (workspaceId !== undefined) {
    throw new DomainError('deletion-preview-stale', `acknowledgedWorkspaceIds lacks workspaceId ${workspaceId}`);
  }
}

function markAccountDeleted(context: CallContext<SessionCaller>, acknowledgedWorkspaceIds: string[]): Promise<void> {
  const { firestore, clock } = context;
  const { userId } = context.caller;
  return firestore.runTransaction(async (transaction) => {
    const effects = await planDeletion(context, transaction);
    assertDeletable(effects, acknowledgedWorkspaceIds);
    const deletedWorkspaceIds = listDeletedWorkspaceIds(effects);
    const members = await transaction.get(getUserMembersQuery(firestore, userId));
    const identities = await transaction.get(getIdentitiesQuery(context, userId));
    const admissionReferences = await Promise.all(
      deletedWorkspaceIds.map((workspaceId) => listAdmissionReferences(context, transaction, workspaceId)),
    );

    // `avatarUrl` stays until the purge has deleted its object.
    transaction.update(getCollection(firestore, USERS_PATH).doc(userId), {
      displayName: '',
      email: '',
      workspaceIds: [],
      deletedAt: new Date(clock.getTime()),
    });
    for (const member of members.docs.map((document) => document.data())) {
      if (member.status === 'removed') {
        const identityIds = identities.docs
          .filter((identity) => identity.data().workspaceId === member.workspaceId)
          .map(({ id }) => id);
        insertRemovalRecord(context, transaction, member, identityIds);
      }
      writeFormerMember(context, transaction, member, 'deleted');
    }
    for (const { general } of effects) {
      updateConversation(context, transaction, general, { memberIds: without(general.memberIds, userId) });
    }
    for (const { workspaceId } of effects)
      recordAuditEntry(context, transaction, { workspaceId, action: 'accountDeleted', actorId: userId });
    for (const reference of admissionReferences.flat()) transaction.delete(reference);
    for (const workspaceId of deletedWorkspaceIds) enqueuePurgeJob(context, transaction, 'workspace', workspaceId);
    enqueuePurgeJob(context, transaction, 'account', userId);
  });
}

export const previewAccountDeletion: CallableHandler<'previewAccountDeletion'> = async (_request, context) => {
  const effects = await context.firestore.runTransaction((transaction) => planDeletion(context, transaction), {
    readOnly: true,
  });
  return effects.map(({ workspaceId, workspaceName, outcome }) => ({ workspaceId, workspaceName, outcome }));
};

export const requestAccountDeletion: CallableHandler<'requestAccountDeletion'> = async (
  { reauthentication, acknowledgedWorkspaceIds },
  context,
) => {
  // Checked first as well, since re-authentication consumes a second-step code.
  assertDeletable(await previewAccountDeletion({}, context), acknowledgedWorkspaceIds);
  await verifyReauthentication(context, reauthentication);
  // The purge does not know the address. An unverified one can be another person's.
  const email = await loadVerifiedEmail(context, context.caller.userId);
  if (email !== null) await eraseInvitedAddress(context, email);
  await markAccountDeleted(context, acknowledgedWorkspaceIds);
  // The deletion is committed and the purge repeats this step, so a failure is not the caller's.
  await revokeAccountAccess(context, context.caller.userId).catch((error: unknown) =>
    logError(`Cannot revoke the access of userId ${context.caller.userId}`, error),
  );
};
