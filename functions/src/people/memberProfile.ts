// ─── memberProfile ───────────────────────────────────────────────────────────
// Writes the caller's title and status to their member document, which also holds the role and is closed to clients.

import { FieldValue } from 'firebase-admin/firestore';
import { DomainError } from '@domain/common/errors';
import { hasStatusExpired } from '@domain/people/memberProfile';
import { getMembersPath } from '@domain/workspaces/workspace';
import type { CallableHandler } from '../common/callable';
import { getCollection } from '../common/collections';

export const updateMemberProfile: CallableHandler<'updateMemberProfile'> = async (
  { workspaceId, ...changes },
  { firestore, clock, caller },
) => {
  if (changes.customStatus && hasStatusExpired(changes.customStatus, clock.getTime()))
    throw new DomainError('time-in-past');
  await getCollection(firestore, getMembersPath(workspaceId))
    .doc(caller.userId)
    .update({ ...changes, updatedAt: FieldValue.serverTimestamp() });
};
