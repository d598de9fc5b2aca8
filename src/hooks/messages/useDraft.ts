// ─── useDraft ────────────────────────────────────────────────────────────────
// The unsent composer content of one timeline.

import { debounce } from 'es-toolkit';
import { useCallback, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import type { TimelineKey } from '@domain/messages/message';
import { useSession } from '@/context/ServicesContext';
import { getDraftKey, type Draft } from '@/services/messages/draftStore';

const PREVIEW_DELAY_MS = 300;

/** Renders the caller at each key. */
export function useDraft(timelineKey: TimelineKey): Draft | undefined {
  return useStore(useSession().drafts.store, (drafts) => drafts[getDraftKey(timelineKey)]);
}

export function useDraftQuotedId(timelineKey: TimelineKey): string | undefined {
  return useStore(useSession().drafts.store, (drafts) => drafts[getDraftKey(timelineKey)]?.quotedId);
}

/** The draft's trimmed text, for a list. It follows an existing draft only after a pause in typing. */
export function useDraftPreview(timelineKey: TimelineKey): string {
  const { drafts } = useSession();
  const draftKey = getDraftKey(timelineKey);
  const subscribe = useCallback(
    (onChange: () => void) => {
      const scheduleChange = debounce(onChange, PREVIEW_DELAY_MS);
      const unsubscribe = drafts.store.subscribe(({ [draftKey]: draft }, { [draftKey]: previousDraft }) => {
        if (draft === previousDraft) return;
        if (draft && previousDraft) scheduleChange();
        else onChange();
      });
      return () => {
        unsubscribe();
        scheduleChange.cancel();
      };
    },
    [draftKey, drafts],
  );
  return useSyncExternalStore(subscribe, () => drafts.getText(timelineKey).trim());
}
