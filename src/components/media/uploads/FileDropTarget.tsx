// ─── FileDropTarget ──────────────────────────────────────────────────────────
// A phone has no dragging or pasting of files.

import type { TimelineKey } from '@domain/messages/message';

export function FileDropTarget(_props: { timelineKey: TimelineKey }): null {
  return null;
}
