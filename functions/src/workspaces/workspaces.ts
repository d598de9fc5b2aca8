// ─── workspaces ──────────────────────────────────────────────────────────────
// Creates a workspace with its #general channel, and changes its settings.

import { isEqual, pickBy } from 'es-toolkit';
import { USERS_PATH } from '@domain/auth/user';
import { USAGE_ID } from '@domain/billing/usage';
import { DomainError } from '@domain/common/errors';
import { GENERAL_CHANNEL_ID } from '@domain/conversations/conversation';
import { FREE_STORAGE_QUOTA_BYTES, WORKSPACES_PATH } from '@domain/workspaces/workspace';
import { assertAccountAccess } from '../access/callableInvoker';
import { getMemberReference } from '../access/members';
import { loadVerifiedEmail } from '../auth/emailVerification';
import { rebuildSessionGrants } from '../auth/sessions';
import { recordAuditEntry } from '../common/auditLog';
import type { CallableHandler } from '../common/callable';
import { getCollection, requireData } from '../common/collections';
import { getUsageReference } from '../common/usage';
import { insertConversation } from '../conversations/conversationStore';
import { writeMembership } from './membership';

function assertCreatorAllowed(verifiedEmail: string | null, creators: string[] | undefined): void {
  if (creators === undefined) return;
  if (verifiedEmail === null) throw new DomainError('workspace-email-unverified');
  const email = verifiedEmail.toLowerCase();
  if (!creators.some((creator) => email === creator || email.endsWith(`@${creator}`)))
    throw new DomainError('workspace-creation-restricted', 'WORKSPACE_CREATORS does not match the email of the caller');
}

export const createWorkspace: CallableHandler<'createWorkspace'> = async ({ name }, context) => {
  const { firestore, clock, caller } = context;
  const workspaceReference = getCollection(firestore, WORKSPACES_PATH).doc();
  const workspaceId = workspaceReference.id;
  // An SSO session could not open the new workspace.
  assertAccountAccess(caller, [workspaceId]);
  const verifiedEmail = await loadVerifiedEmail(context, caller.userId);
  assertCreatorAllowed(verifiedEmail, context.getWorkspaceSettings().WORKSPACE_CREATORS);
  await firestore.runTransaction(async (transaction) => {
    const userReference = getCollection(firestore, USERS_PATH).doc(caller.userId);
    const user = requireData(await transaction.get(userReference));
    if (verifiedEmail === null) {
      if (user.hasCreatedUnverifiedWorkspace) throw new DomainError('workspace-email-unverified');
      transaction.update(userReference, { hasCreatedUnverifiedWorkspace: true });
    }
    transaction.create(workspaceReference, {
      id: workspaceId,
      name,
      ssoConfig: null,
      plan: 'free',
      storageQuotaBytes: FREE_STORAGE_QUOTA_BYTES,
      membersCanCreateChannels: false,
      channelCount: 1,
      createdAt: clock.getTime(),
    });
    transaction.create(getUsageReference(firestore, workspaceId), {
      id: USAGE_ID,
      storageUsedBytes: 0,
      aiCredits: 0,
      transcriptionSeconds: 0,
    });
    writeMembership(context, transaction, user, { workspaceId, role: 'admin' });
    insertConversation(context, transaction, {
      id: GENERAL_CHANNEL_ID,
      workspaceId,
      type: 'channel',
      name: 'general',
      topic: '',
      isPublic: true,
      memberIds: [user.id],
      creatorId: user.id,
    });
  });
  await rebuildSessionGrants(context, caller.userId);
  return { workspaceId };
};

export const updateWorkspace: CallableHandler<'updateWorkspace'> = ({ workspaceId, ...settings }, context) =>
  context.firestore.runTransaction(async (transaction) => {
    const reference = getCollection(context.firestore, WORKSPACES_PATH).doc(workspaceId);
    const workspace = requireData(await transaction.get(reference));
    const changes = pickBy(settings, (value, field) => value !== undefined && !isEqual(value, workspace[field]));
    if (Object.keys(changes).length === 0) return;
    transaction.update(reference, changes);
    const event = { workspaceId, actorId: context.caller.userId };
    for (const [field, value] of Object.entries(changes)) {
      const details =
        field === 'name'
          ? ({ action: 'workspaceRenamed' } as const)
          : ({ action: 'settingChanged', subject: field } as const);
      recordAuditEntry(context, transaction, { ...event, ...details, value });
    }
  });

export const getWorkspaceLoss: CallableHandler<'getWorkspaceLoss'> = async (
  { workspaceId },
  { firestore, caller: { userId } },
) => {
  const [user, member, workspace] = await Promise.all([
    getCollection(firestore, USERS_PATH).doc(userId).get(),
    getMemberReference(firestore, { workspaceId, userId }).get(),
    getCollection(firestore, WORKSPACES_PATH).doc(workspaceId).get(),
  ]);
  if (requireData(user).workspaceIds.includes(workspaceId)) return null;
  const workspaceName = workspace.data()?.name;
  return workspaceName && member.data()?.status === 'removed'
    ? { reason: 'removed', workspaceName }
    : { reason: 'deleted' };
};
