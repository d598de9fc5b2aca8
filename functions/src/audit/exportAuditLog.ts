// ─── exportAuditLog ─────────────────────────────────────────────────────────
// Writes the audit log as CSV, a page for each request.

import { stringify } from 'csv-stringify/sync';
import { uniq } from 'es-toolkit';
import type { Query } from 'firebase-admin/firestore';
import { listAuditConditions } from '@domain/audit/auditCallables';
import { getAuditEntriesPath, type AuditEntry } from '@domain/audit/auditEntry';
import { DomainError } from '@domain/common/errors';
import { getMembersPath } from '@domain/workspaces/workspace';
import { recordAuditEntry } from '../common/auditLog';
import type { CallableHandler } from '../common/callable';
import { getCollection } from '../common/collections';
import { loadDocumentsById } from '../common/loadDocumentsById';

export const AUDIT_EXPORT_PAGE_SIZE = 2000;

const COLUMNS = [
  'time',
  'category',
  'action',
  'actor_name',
  'actor_email',
  'actor_id',
  'target_name',
  'target_email',
  'target_id',
  'subject',
  'value',
];

export const exportAuditLog: CallableHandler<'exportAuditLog'> = async (
  { workspaceId, filter, lastEntryId },
  context,
) => {
  const { firestore, caller } = context;
  const collection = getCollection(firestore, getAuditEntriesPath(workspaceId));
  let query: Query<AuditEntry> = collection.orderBy('createdAt', 'desc').limit(AUDIT_EXPORT_PAGE_SIZE);
  for (const condition of listAuditConditions(filter)) query = query.where(...condition);
  if (lastEntryId !== null) {
    const lastEntry = await collection.doc(lastEntryId).get();
    if (!lastEntry.exists) throw new DomainError('not-found', `lastEntryId ${lastEntryId} does not exist`);
    query = query.startAfter(lastEntry);
  }
  const entries = (await query.get()).docs.map((document) => document.data());
  const members = await loadDocumentsById(
    firestore,
    getMembersPath(workspaceId),
    uniq(entries.flatMap(({ userIds }) => userIds)),
  );
  const listPersonCells = (userId: string | null): (string | null | undefined)[] => {
    const member = userId === null ? undefined : members.get(userId);
    return [member?.displayName, member?.email, userId];
  };
  const rows = entries.map(({ createdAt, category, action, actorId, targetId, subject, value }) => [
    new Date(createdAt).toISOString(),
    category,
    action,
    ...listPersonCells(actorId),
    ...listPersonCells(targetId),
    subject,
    value === null ? null : String(value),
  ]);

  const isFirstPage = lastEntryId === null;
  if (isFirstPage) {
    const batch = firestore.batch();
    recordAuditEntry(context, batch, { workspaceId, action: 'auditLogDownloaded', actorId: caller.userId });
    await batch.commit();
  }
  return {
    // Excel reads UTF-8 only after a BOM. Quotes prevent splitting a cell where the list separator is a semicolon.
    csv: stringify(isFirstPage ? [COLUMNS, ...rows] : rows, {
      bom: isFirstPage,
      escape_formulas: true,
      quoted: true,
      record_delimiter: 'windows',
    }),
    lastEntryId: entries[AUDIT_EXPORT_PAGE_SIZE - 1]?.id ?? null,
  };
};
