// ─── useQuotaPrompt ──────────────────────────────────────────────────────────
// Offers the upgrade at the moment when the server rejects an upload for exceeding the storage quota.

import { useEffect } from 'react';
import { showErrorToast } from '@/context/overlayStore';
import { useSession } from '@/context/ServicesContext';
import { useUpgradePrompt } from '../billing/useUpgradePrompt';

export function useQuotaPrompt(): void {
  const { outbox } = useSession();
  const showUpgradePrompt = useUpgradePrompt();
  useEffect(
    () =>
      outbox.store.subscribe(({ entries, heldIds }, previous) => {
        const isRefused = entries.some(
          (entry) =>
            entry.error?.code === 'storage-quota-exceeded' &&
            heldIds.includes(entry.id) &&
            !previous.entries.includes(entry),
        );
        if (isRefused) showUpgradePrompt('storage', () => void outbox.retryUploadsOverQuota().catch(showErrorToast));
      }),
    [showUpgradePrompt, outbox],
  );
}
