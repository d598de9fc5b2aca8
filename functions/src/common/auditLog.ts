// ─── auditLog ────────────────────────────────────────────────────────────────
// The only writer of audit entries. Only the deletion of an account or workspace changes one.

import { uniq } from 'es-toolkit';
import type { DocumentReference } from 'firebase-admin/firestore';
import {
  AUDIT_ACTION_CATEGORIES,
  AUDIT_ENTRIES_COLLECTION_ID,
  getAuditEntriesPath,
  type AuditEntry,
} from '@domain/audit/auditEntry';
import type { Conversation } from '@domain/conversations/conversation';
import { getCollection, getCollectionGroup } from './collections';
import type { Dependencies } from './dependencies';

/** `subject` and `value` must not contain message text, a secret or an invite code. */
export type AuditEvent = { workspaceId: string } & Pick<AuditEntry, 'action' | 'actorId'> &
  Partial<Pick<AuditEntry, 'targetId' | 'subject' | 'value'>>;

/** A Transaction or a WriteBatch. */
interface DocumentCreator {
  create(reference: DocumentReference<AuditEntry>, entry: AuditEntry): unknown;
}

/** `writer` must be the transaction or batch that makes the change. It reads nothing. */
export function recordAuditEntry(
  { firestore, clock }: Pick<Dependencies, 'clock' | 'firestore'>,
  writer: DocumentCreator,
  { workspaceId, action, actorId, targetId = null, subject = null, value = null }: AuditEvent,
): void {
  const reference = getCollection(firestore, getAuditEntriesPath(workspaceId)).doc();
  writer.create(reference, {
    id: reference.id,
    action,
    category: AUDIT_ACTION_CATEGORIES[action],
    actorId,
    targetId,
    userIds: uniq([actorId, targetId].filter((userId) => userId !== null)),
    subject,
    value,
    createdAt: clock.getTime(),
  });
}

/** Every admin reads the log, so a private channel has no `subject`. */
export function getChannelSubject({ isPublic, name }: Conversation): string | null {
  return isPublic ? name : null;
}

/** Erases `email` from the entries of its invitations, in every workspace. */
export async function eraseInvitedAddress({ firestore }: Dependencies, email: string): Promise<void> {
  const { docs } = await getCollectionGroup<AuditEntry>(firestore, AUDIT_ENTRIES_COLLECTION_ID)
    .where('subject', '==', email)
    .get();
  const invitationEntries = docs.filter((document) => document.data().category === 'invitations');
  await Promise.all(invitationEntries.map(({ ref }) => ref.update({ subject: null })));
}
