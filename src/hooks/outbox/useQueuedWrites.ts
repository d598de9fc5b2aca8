// ─── useQueuedWrites ─────────────────────────────────────────────────────────
// The outbox's writes to one collection.

import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useSession } from '@/context/ServicesContext';
import type { DocumentWrite } from '@/services/common/documentWrites';

/**
 * In sending order. Omits the entries of another browser tab: they leave the outbox before this tab's listeners have
 * the change, which would show the old value again.
 */
export function useQueuedWrites(path: string | undefined): DocumentWrite[] {
  return useStore(
    useSession().outbox.store,
    useShallow(({ entries, heldIds }) =>
      (path === undefined ? [] : entries).flatMap((entry) =>
        entry.kind === 'write' && entry.status === 'pending' && heldIds.includes(entry.id)
          ? entry.writes.filter((write) => write.path === path)
          : [],
      ),
    ),
  );
}
