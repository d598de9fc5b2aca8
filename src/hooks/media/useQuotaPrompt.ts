// ─── useQuotaPrompt ──────────────────────────────────────────────────────────
// Offers the upgrade at the moment when the server refuses an upload for lack of storage.

import { useEffect } from 'react';
import { useSession } from '@/context/ServicesContext';
import { useUpgradePrompt } from '../billing/useUpgradePrompt';

export function useQuotaPrompt(): void {
  const { uploadQueue } = useSession();
  const showUpgradePrompt = useUpgradePrompt();
  useEffect(
    () =>
      uploadQueue.store.subscribe(({ errors }, previous) => {
        const isRefused = Object.entries(errors).some(
          ([messageId, { code }]) => code === 'storage-quota-exceeded' && !previous.errors[messageId],
        );
        if (isRefused) showUpgradePrompt('storage', () => uploadQueue.retryUploadsOverQuota());
      }),
    [showUpgradePrompt, uploadQueue],
  );
}
