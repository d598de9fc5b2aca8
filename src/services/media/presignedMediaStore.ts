// ─── presignedMediaStore ─────────────────────────────────────────────────────
// A MediaStore that transfers bytes directly to and from the object store, through URLs that functions sign.

import DataLoader from 'dataloader';
import { memoize } from 'es-toolkit';
import type { CallableInput, CallableName, CallableResponse } from '@domain/callables';
import { DomainError } from '@domain/common/errors';
import { MAX_SIGNED_URL_COUNT, type MediaReference } from '@domain/media/mediaCallables';
import type { MediaStore, SignedUrl } from './mediaStore';
import type { PartTransferOptions } from './sendParts';

interface PresignedMediaStoreOptions extends PartTransferOptions {
  callFunction: <Name extends CallableName>(name: Name, input: CallableInput<Name>) => Promise<CallableResponse<Name>>;
}

export function createPresignedMediaStore(options: PresignedMediaStoreOptions): MediaStore {
  const { callFunction } = options;
  const getUrlLoader = memoize(
    (workspaceId: string) =>
      new DataLoader<MediaReference, SignedUrl>(
        async (references) => {
          const { urls, lifetimeMs } = await callFunction('signMediaUrls', {
            workspaceId,
            references: [...references],
          });
          return urls.map((url) =>
            url === null ? new DomainError('not-found', 'The file is not readable') : { url, lifetimeMs },
          );
        },
        {
          cache: false,
          maxBatchSize: MAX_SIGNED_URL_COUNT,
          batchScheduleFn: (dispatchBatch) => setTimeout(dispatchBatch),
        },
      ),
  );

  return {
    upload: async (upload, onProgress, signal) => {
      const { workspaceId, conversationId, messageId, attachment } = upload;
      const { sendParts } = await import('./sendParts');
      const { missingParts } = await callFunction('startUpload', {
        workspaceId,
        conversationId,
        messageId,
        attachment,
        thumbnailSizeBytes: upload.thumbnail?.sizeBytes ?? 0,
      });
      await sendParts(options, upload, missingParts, onProgress, signal);
      await callFunction('completeUpload', { workspaceId, attachmentId: attachment.id });
    },
    urlFor: ({ workspaceId, ...reference }) => getUrlLoader(workspaceId).load(reference),
    remove: (id) => callFunction('cancelUpload', id),
  };
}
