// ─── Popover.web ─────────────────────────────────────────────────────────────
// An opaque panel beside its anchor, kept inside the window. Escape or a click outside closes it.

import { autoUpdate, flip, offset, shift, useFloating } from '@floating-ui/react-dom';
import {
  useEffect,
  useLayoutEffect,
  useMemo,
  useState,
  type CSSProperties,
  type KeyboardEvent,
  type MouseEvent,
  type ReactElement,
} from 'react';
import { usePalette } from '@/context/PaletteContext';
import { radii, shadows, spacing } from '@/theme/tokens';
import { moveFocusByKey } from '@/utils/moveFocusByKey';
import { restoreLostFocus } from '@/utils/restoreLostFocus';
import { ModalLayer } from './ModalLayer';
import type { PopoverProps } from './Popover';

const MIDDLEWARE = [offset(spacing.tiny), flip(), shift({ padding: spacing.small, crossAxis: true })];
const MENU_ITEM_SELECTOR = '[role=menuitem]';

function handleKeyDown(event: KeyboardEvent<HTMLElement>): void {
  const { target, currentTarget, key } = event;
  const toolbar = target instanceof Element ? target.closest('[role=toolbar]') : null;
  const menuItems = [...currentTarget.querySelectorAll<HTMLElement>(MENU_ITEM_SELECTOR)];
  if (toolbar && moveFocusByKey(event, [...toolbar.querySelectorAll<HTMLElement>('[tabindex]')], 'horizontal')) return;
  if (menuItems.length === 0 || moveFocusByKey(event, menuItems, 'vertical')) return;
  // A letter selects the next item whose label starts with it.
  const startIndex = menuItems.findIndex((item) => item === target) + 1;
  [...menuItems.slice(startIndex), ...menuItems]
    .find((item) => item.ariaLabel?.[0]?.toLowerCase() === key.toLowerCase())
    ?.focus();
}

export function Popover({ label, anchor, width, isOpen, onClose, children }: PopoverProps): ReactElement {
  const { popover, divider } = usePalette();
  const [panel, setPanel] = useState<HTMLElement | null>(null);
  const reference = useMemo(() => ({ getBoundingClientRect: () => DOMRect.fromRect(anchor) }), [anchor]);
  const { floatingStyles } = useFloating({
    strategy: 'fixed',
    placement: 'bottom-start',
    middleware: MIDDLEWARE,
    elements: { reference, floating: panel },
    whileElementsMounted: autoUpdate,
  });
  useEffect(() => {
    if (!isOpen) onClose();
  }, [isOpen, onClose]);

  // Modal cannot restore the focus itself: the content has taken it before Modal records it.
  const [opener] = useState(document.activeElement);
  useEffect(() => () => restoreLostFocus(opener), [opener]);
  useLayoutEffect(() => {
    (panel?.querySelector<HTMLElement>(`input, ${MENU_ITEM_SELECTOR}`) ?? panel)?.focus({ preventScroll: true });
  }, [panel]);

  const handleContextMenu = (event: MouseEvent): void => {
    if (!(event.target instanceof HTMLInputElement)) event.preventDefault();
  };
  return (
    <ModalLayer label={label} onRequestClose={onClose}>
      <div data-popover onContextMenu={handleContextMenu}>
        <div data-testid="popover-backdrop" onClick={onClose} onContextMenu={onClose} style={backdropStyle} />
        <div
          ref={setPanel}
          data-testid="popover"
          tabIndex={-1}
          onKeyDown={handleKeyDown}
          style={{ ...panelStyle, ...floatingStyles, width, background: popover, borderColor: divider }}
        >
          {children}
        </div>
      </div>
    </ModalLayer>
  );
}

const backdropStyle: CSSProperties = { position: 'fixed', inset: 0 };
const panelStyle: CSSProperties = {
  display: 'flex',
  flexDirection: 'column',
  boxSizing: 'border-box',
  maxWidth: `calc(100vw - ${2 * spacing.small}px)`,
  maxHeight: `calc(100dvh - ${2 * spacing.small}px)`,
  overflow: 'hidden auto',
  borderWidth: 1,
  borderStyle: 'solid',
  borderRadius: radii.medium,
  boxShadow: shadows.overlay,
  outline: 'none',
};
