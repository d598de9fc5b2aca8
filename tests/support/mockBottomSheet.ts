// ─── mockBottomSheet ─────────────────────────────────────────────────────────
// Reanimated's mock has no shared value listeners, without which the library's sheet cannot close.

import { useEffect } from 'react';

export function MockBottomSheet({ isOpen, onClose, children }) {
  useEffect(() => {
    if (!isOpen) onClose();
  }, [isOpen]);
  return children;
}
