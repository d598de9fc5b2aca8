// ─── useVoiceDraft ───────────────────────────────────────────────────────────
// A timeline's voice message. Leaving the screen stops the recording, which is there again on return.

import { memoize } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { EMPTY_MESSAGE_CONTENT, type TimelineKey } from '@domain/messages/message';
import { useSession } from '@/context/ServicesContext';
import { VoiceDraft, type VoiceDraftState } from '@/services/media/voice/voiceDraft';
import { getDraftKey } from '@/services/messages/draftStore';
import { useIsScreenInLayout } from '../common/useLayout';

const getVoiceDraft = memoize((_cacheKey: string) => new VoiceDraft());

interface VoiceDraftBinding {
  draft: VoiceDraft;
  state: VoiceDraftState;
  sendDraft: () => void;
}

export function useVoiceDraft(timelineKey: TimelineKey, onSend: () => void): VoiceDraftBinding {
  const { sessionId, userId, uploadQueue } = useSession();
  const draft = getVoiceDraft(`${sessionId}:${getDraftKey(timelineKey)}`);
  const isInLayout = useIsScreenInLayout();
  useEffect(() => () => void draft.stopRecording('interruption'), [draft, isInLayout]);

  const sendDraft = (): void =>
    void draft.sendRecording(async (recorded) => {
      await uploadQueue.enqueueFiles(
        { ...timelineKey, id: randomUUID(), authorId: userId, content: EMPTY_MESSAGE_CONTENT },
        [recorded],
      );
      onSend();
    });
  return { draft, state: useStore(draft.store), sendDraft };
}
