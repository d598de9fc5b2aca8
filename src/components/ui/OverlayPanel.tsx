// ─── OverlayPanel ────────────────────────────────────────────────────────────
// The container of every menu and picker. It opens when mounted: as a popover after mouse or keyboard input, and as a
// bottom sheet after touch input.

import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { showErrorToast } from '@/context/overlayStore';
import { PaletteContext, useOverlayPalette } from '@/context/PaletteContext';
import { createLazyView } from '@/utils/lazyComponents';
import { getInputAnchor } from './inputAnchor';
import { useCloseOnBrowserBack } from './useCloseOnBrowserBack';

// Selected on demand, since evaluating their animation, gesture and positioning libraries takes time.
const BottomSheet = createLazyView((views) => views.BottomSheet);
const Popover = createLazyView((views) => views.Popover);

/** Closes the panel and then runs `action`, whose rejection is shown as a toast. */
export type ClosePanel = (action?: () => unknown) => void;

interface OverlayPanelProps {
  /** The accessible name. */
  label: string;
  /** False when the content has its own virtualized list. A sheet then cannot be dragged either. */
  isScrollable?: boolean;
  popoverWidth: number;
  /** Shown above a sheet, which can cover the selected item. */
  preview?: ReactNode;
  /** Must unmount the panel. */
  onClose: () => void;
  children: (closePanel: ClosePanel, isPopover: boolean) => ReactNode;
}

export function OverlayPanel({
  label,
  isScrollable = true,
  popoverWidth,
  preview,
  onClose,
  children,
}: OverlayPanelProps): ReactElement {
  const [anchor] = useState(getInputAnchor);
  const [closeRequest, setCloseRequest] = useState<{ action?: () => unknown } | null>(null);
  const actionRef = useRef<() => unknown>(undefined);
  useEffect(() => {
    actionRef.current = closeRequest?.action;
  }, [closeRequest]);
  // The action runs after the unmount: a closing modal takes the focus back, and iOS presents no picker under it.
  useEffect(
    () => () => void setTimeout(() => void Promise.resolve().then(actionRef.current).catch(showErrorToast)),
    [],
  );
  useCloseOnBrowserBack(onClose);

  const content = (
    <PaletteContext value={useOverlayPalette()}>
      {children((action) => setCloseRequest({ action }), anchor !== null)}
    </PaletteContext>
  );
  const frameProps = { label, isOpen: closeRequest === null, onClose };
  return anchor ? (
    <Popover {...frameProps} anchor={anchor} width={popoverWidth}>
      {content}
    </Popover>
  ) : (
    <BottomSheet {...frameProps} isScrollable={isScrollable} preview={preview}>
      {content}
    </BottomSheet>
  );
}
