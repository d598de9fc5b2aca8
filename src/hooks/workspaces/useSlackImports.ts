// ─── useSlackImports ─────────────────────────────────────────────────────────
// The admin's imports, the preview of one, and the actions on them.

import { useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { orderBy } from 'es-toolkit';
import { useStore } from 'zustand';
import type { ImportPreview } from '@domain/imports/importCallables';
import {
  getImportKey,
  type ImportKey,
  type SkippedItem,
  type SkipReason,
  type SlackImport,
} from '@domain/imports/slackImport';
import { requestConfirmation } from '@/context/overlayStore';
import { useSession } from '@/context/ServicesContext';
import { useTranslation } from '@/context/TranslationContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import type { LiveResult } from '@/services/common/liveResultStore';
import { callFunction } from '@/services/common/requests';
import { archiveUploadStore, uploadChosenArchive } from '@/services/workspaces/archiveUpload';
import { createImportsSource, createSkippedItemsSource } from '@/services/workspaces/importSources';
import { useAction, useCallable, type CallableMutation } from '../common/useAction';
import { useLiveQuery, usePagedLiveQuery, type PagedLiveResult } from '../common/useLiveQuery';

const INITIAL_ITEM_LIMIT = 100;

/** Newest first. */
export function useSlackImports(): LiveResult<SlackImport[]> {
  const result = useLiveQuery(createImportsSource({ workspaceId: useWorkspace().id, userId: useSession().userId }));
  return { ...result, data: result.data && orderBy(result.data, ['createdAt'], ['desc']) };
}

export function useImportPreview(key: ImportKey): UseQueryResult<ImportPreview> {
  const { firebase } = useSession();
  return useQuery({
    queryKey: [key.workspaceId, 'importPreview', key.importId],
    queryFn: () => callFunction(firebase, 'getImportPreview', key),
  });
}

export function useSkippedItems(key: ImportKey, reason: SkipReason): PagedLiveResult<SkippedItem> {
  return usePagedLiveQuery((itemLimit) => createSkippedItemsSource(key, reason, itemLimit), INITIAL_ITEM_LIMIT);
}

/** Null unless this device is uploading the archive of `importId`. */
export function useSentBytes(importId: string | undefined): number | null {
  return useStore(archiveUploadStore, ({ upload }) =>
    upload && upload.importId === importId ? upload.sentBytes : null,
  );
}

export function useArchiveUpload(unfinishedImport: SlackImport | undefined): UseMutationResult<void, Error, void> {
  const { firebase } = useSession();
  const workspaceId = useWorkspace().id;
  return useAction(() => uploadChosenArchive(firebase, workspaceId, unfinishedImport));
}

export function useImportCancellation(slackImport: SlackImport): UseMutationResult<void, Error, void> {
  const { t } = useTranslation();
  const { firebase } = useSession();
  const action = slackImport.status === 'running' ? 'stop' : 'discard';
  return useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t(`imports.${action}.title`),
      description: t(`imports.${action}.description`),
      confirmLabel: t(`imports.${action}.label`),
    });
    if (!isConfirmed) return;
    const { upload } = archiveUploadStore.getState();
    if (upload?.importId === slackImport.id) upload.controller.abort();
    await callFunction(firebase, 'cancelImport', getImportKey(slackImport));
  });
}

export function useStartImportMutation(): CallableMutation<'startImport'> {
  return useCallable('startImport');
}

export function useRetryImportFilesMutation(): CallableMutation<'retryImportFiles'> {
  return useCallable('retryImportFiles');
}
