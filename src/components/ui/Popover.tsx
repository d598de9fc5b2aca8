// ─── Popover ─────────────────────────────────────────────────────────────────
// A popover needs an input anchor, which only a browser has.

import type { ReactNode } from 'react';
import type { InputAnchor } from './inputAnchor';

export interface PopoverProps {
  /** The accessible name. */
  label: string;
  anchor: InputAnchor;
  width: number;
  isOpen: boolean;
  /** Must unmount the popover. */
  onClose: () => void;
  children: ReactNode;
}

export function Popover(_props: PopoverProps): ReactNode {
  return null;
}
