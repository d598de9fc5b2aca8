// ─── useDataExport ───────────────────────────────────────────────────────────
// The user's export of one scope, and the actions on it.

import type { UseMutationResult } from '@tanstack/react-query';
import type { Reauthentication } from '@domain/auth/reauthentication';
import type { DataExport, ExportScope } from '@domain/exports/dataExport';
import { PLAIN_FILE_METADATA } from '@domain/media/attachment';
import { requestConfirmation } from '@/context/overlayStore';
import { useSession } from '@/context/ServicesContext';
import { useTranslation } from '@/context/TranslationContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import type { LiveResult } from '@/services/common/liveResultStore';
import { callFunction } from '@/services/common/requests';
import { saveAttachment } from '@/services/media/saveAttachment';
import { createExportSource } from '@/services/workspaces/exportSource';
import { useAction } from '../common/useAction';
import { useLiveQuery } from '../common/useLiveQuery';

const START_CALLABLES = { workspace: 'startWorkspaceExport', personal: 'startPersonalExport' } as const;

interface DataExportState extends LiveResult<DataExport | null> {
  startExport: (reauthentication: Reauthentication) => Promise<void>;
  download: UseMutationResult<unknown, Error, DataExport>;
  deletion: UseMutationResult<void, Error, void>;
}

export function useDataExport(scope: ExportScope): DataExportState {
  const { t } = useTranslation();
  const { firebase, userId } = useSession();
  const workspaceId = useWorkspace().id;
  return {
    ...useLiveQuery(createExportSource({ workspaceId, userId }, scope)),
    startExport: (reauthentication) =>
      callFunction(firebase, START_CALLABLES[scope], { workspaceId, reauthentication }),
    download: useAction(async ({ sizeBytes }: DataExport): Promise<unknown> => {
      const { url, fileName: name } = await callFunction(firebase, 'signExportUrl', { workspaceId, scope });
      return saveAttachment(
        { ...PLAIN_FILE_METADATA, id: scope, name, mime: 'application/zip', sizeBytes, hasThumbnail: false },
        url,
      );
    }),
    deletion: useAction(async () => {
      const confirmation = {
        title: t('exports.deleteTitle'),
        description: t('exports.deleteDescription'),
        confirmLabel: t('common.delete'),
      };
      if (await requestConfirmation(confirmation)) await callFunction(firebase, 'deleteExport', { workspaceId, scope });
    }),
  };
}
