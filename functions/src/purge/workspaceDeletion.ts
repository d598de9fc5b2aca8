// ─── workspaceDeletion ───────────────────────────────────────────────────────
// The part of a workspace's deletion that takes effect at once. A purge job removes its data.

import { limitAsync } from 'es-toolkit';
import { FieldValue } from 'firebase-admin/firestore';
import { error as logError } from 'firebase-functions/logger';
import { USERS_PATH } from '@domain/auth/user';
import { DomainError } from '@domain/common/errors';
import { rebuildSessionGrants } from '../auth/sessions';
import type { CallableHandler } from '../common/callable';
import { getCollection } from '../common/collections';
import { verifyReauthentication } from '../security/reauthentication';
import { listAdminIds } from '../workspaces/memberAdministration';
import { listActivePersonIds, loadGeneralChannel } from '../workspaces/membership';
import { enqueuePurgeJob } from './purgeJob';
import { listAdmissionReferences } from './workspacePurgeSteps';

const MAX_CONCURRENT_TRANSACTION_COUNT = 50;

export const deleteWorkspace: CallableHandler<'deleteWorkspace'> = async (
  { workspaceId, reauthentication },
  context,
) => {
  const { firestore, caller } = context;
  await verifyReauthentication(context, reauthentication);
  const memberIds = await firestore.runTransaction(async (transaction) => {
    const adminIds = await listAdminIds(context, transaction, workspaceId);
    if (!adminIds.includes(caller.userId)) throw new DomainError('admin-required');
    const general = await loadGeneralChannel(context, transaction, workspaceId);
    const personIds = await listActivePersonIds(context, transaction, general);
    for (const reference of await listAdmissionReferences(context, transaction, workspaceId))
      transaction.delete(reference);
    for (const userId of personIds)
      transaction.update(getCollection(firestore, USERS_PATH).doc(userId), {
        workspaceIds: FieldValue.arrayRemove(workspaceId),
      });
    enqueuePurgeJob(context, transaction, 'workspace', workspaceId);
    return personIds;
  });
  const revokeAccess = limitAsync(
    (userId: string) => rebuildSessionGrants(context, userId),
    MAX_CONCURRENT_TRANSACTION_COUNT,
  );
  // The deletion is committed and the purge repeats this step, so a failure is not the caller's.
  await Promise.all(memberIds.map((userId) => revokeAccess(userId))).catch((error: unknown) =>
    logError(`Cannot revoke the access to workspaceId ${workspaceId}`, error),
  );
};
