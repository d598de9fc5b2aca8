// ─── useQuoteJump ───────────────────────────────────────────────────────────
// Navigates to a quote's original: within the enclosing timeline where possible, which leaves the other panes open.

import { use } from 'react';
import { getMessageLocation, type Message } from '@domain/messages/message';
import { showErrorToast } from '@/context/overlayStore';
import { TimelineContext } from '@/context/TimelineContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import { useOpenMessage } from './useOpenMessage';

export function useQuoteJump(): (original: Message) => void {
  const timeline = use(TimelineContext);
  const workspaceId = useWorkspace().id;
  const openMessage = useOpenMessage();
  return (original) => {
    if (timeline && [original.parentId, original.id].includes(timeline.parentId))
      timeline.jumpToMessage(original.id).catch(showErrorToast);
    else openMessage(getMessageLocation(workspaceId, original));
  };
}
