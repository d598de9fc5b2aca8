// ─── auditLog ───────────────────────────────────────────────────────────────
// A workspace's newest audit entries that match a filter, and all of them as CSV.

import { listAuditConditions, type AuditFilter } from '@domain/audit/auditCallables';
import { getAuditEntriesPath, type AuditEntry } from '@domain/audit/auditEntry';
import type { CallableResponse } from '@domain/callables';
import type { FirebaseClient } from '@/config/firebaseClient';
import { limit, orderBy, query, where } from '@/config/firebaseSdk';
import { getCollection, subscribeToQuery } from '../common/collections';
import type { LiveSource } from '../common/liveQueries';
import { callFunction } from '../common/requests';

export function createAuditEntriesSource(
  workspaceId: string,
  filter: AuditFilter,
  entryLimit: number,
): LiveSource<AuditEntry[]> {
  return {
    key: [workspaceId, 'auditEntries', JSON.stringify(filter), String(entryLimit)],
    isPersistent: false,
    subscribe: (firebase, observer) =>
      subscribeToQuery(
        query(
          getCollection(firebase, getAuditEntriesPath(workspaceId)),
          ...listAuditConditions(filter).map((condition) => where(...condition)),
          orderBy('createdAt', 'desc'),
          limit(entryLimit),
        ),
        observer,
      ),
  };
}

export async function fetchAuditCsv(
  firebase: FirebaseClient,
  workspaceId: string,
  filter: AuditFilter,
): Promise<string> {
  let csv = '';
  let lastEntryId: string | null = null;
  do {
    const page: CallableResponse<'exportAuditLog'> = await callFunction(firebase, 'exportAuditLog', {
      workspaceId,
      filter,
      lastEntryId,
    });
    csv += page.csv;
    lastEntryId = page.lastEntryId;
  } while (lastEntryId !== null);
  return csv;
}
