// ─── OverlayHost ─────────────────────────────────────────────────────────────
// Renders the toast, confirmation dialog and action menu of the overlay store.

import { Suspense, useEffect, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { overlayStore } from '@/context/overlayStore';
import { createLazyView } from '@/utils/lazyComponents';
import { trackInputAnchor } from './inputAnchor';

const ActionMenu = createLazyView((views) => views.ActionMenu);
const ConfirmationDialog = createLazyView((views) => views.ConfirmationDialog);
const Toast = createLazyView((views) => views.Toast);

export function OverlayHost(): ReactElement {
  const { toast, confirmation, actionMenu } = useStore(overlayStore);
  useEffect(() => trackInputAnchor(), []);
  const closeConfirmation = (isConfirmed: boolean): void => {
    overlayStore.setState({ confirmation: null });
    confirmation?.resolve(isConfirmed);
  };
  return (
    <>
      <Suspense>{actionMenu && <ActionMenu {...actionMenu} />}</Suspense>
      <Suspense>
        {confirmation && <ConfirmationDialog {...confirmation} onClose={closeConfirmation} />}
        {toast && <Toast key={toast.id} {...toast} />}
      </Suspense>
    </>
  );
}
