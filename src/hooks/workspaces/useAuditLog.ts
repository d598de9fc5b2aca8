// ─── useAuditLog ────────────────────────────────────────────────────────────
// The filtered audit log of the open workspace, and its download.

import type { UseMutationResult } from '@tanstack/react-query';
import type { AuditFilter } from '@domain/audit/auditCallables';
import type { AuditEntry } from '@domain/audit/auditEntry';
import { showToast } from '@/context/overlayStore';
import { useSession } from '@/context/ServicesContext';
import { useTranslation } from '@/context/TranslationContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import { saveTextFile } from '@/services/common/saveTextFile';
import { createAuditEntriesSource, fetchAuditCsv } from '@/services/workspaces/auditLog';
import { useAction } from '../common/useAction';
import { usePagedLiveQuery, type PagedLiveResult } from '../common/useLiveQuery';

const INITIAL_ENTRY_LIMIT = 50;

export function useAuditLog(
  filter: AuditFilter,
): PagedLiveResult<AuditEntry> & { download: UseMutationResult<boolean, Error, void> } {
  const { t } = useTranslation();
  const { firebase } = useSession();
  const workspaceId = useWorkspace().id;
  const entries = usePagedLiveQuery(
    (entryLimit) => createAuditEntriesSource(workspaceId, filter, entryLimit),
    INITIAL_ENTRY_LIMIT,
  );
  const download = useAction(
    async () => {
      const fileName = `halyard-audit-log-${new Date().toISOString().slice(0, 19).replaceAll(':', '')}.csv`;
      return saveTextFile(fileName, await fetchAuditCsv(firebase, workspaceId, filter), 'text/csv');
    },
    (isSaved) => isSaved && showToast({ text: t('common.saved') }),
  );
  return { ...entries, download };
}
