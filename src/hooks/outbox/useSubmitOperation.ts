// ─── useSubmitOperation ──────────────────────────────────────────────────────
// Queues a change in the outbox, and shows whether it is applied or pending.

import { showToast, type ToastOptions } from '@/context/overlayStore';
import { useSession } from '@/context/ServicesContext';
import { useTranslation } from '@/context/TranslationContext';
import type { Operation } from '@/services/outbox/outboxEntry';

/**
 * The returned function resolves to whether the server has applied `operation`, and rejects on a prompt refusal.
 * A pending change shows its own text in place of the text of `successToast`.
 */
export function useSubmitOperation(): (operation: Operation, successToast?: ToastOptions) => Promise<boolean> {
  const { t } = useTranslation();
  const { outbox } = useSession();
  return async (operation, successToast) => {
    const isApplied = await outbox.submitOperation(operation);
    if (!isApplied) showToast({ ...successToast, text: t('outbox.changePending') });
    else if (successToast) showToast(successToast);
    return isApplied;
  };
}
