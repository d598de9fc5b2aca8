// ─── useVoiceDraft ───────────────────────────────────────────────────────────
// A timeline's voice message. Leaving the screen stops the recording, which is there again on return.

import { memoize } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { EMPTY_MESSAGE_CONTENT, type TimelineKey } from '@domain/messages/message';
import { showErrorToast } from '@/context/overlayStore';
import { useSession } from '@/context/ServicesContext';
import { callStore, isDeviceInCall } from '@/services/calls/callStore';
import { VoiceDraft, type VoiceDraftState } from '@/services/media/voice/voiceDraft';
import { getDraftKey } from '@/services/messages/draftStore';
import { useIsScreenInLayout } from '../common/useLayout';
import { useDraft } from '../messages/useDraft';

const getVoiceDraft = memoize((_cacheKey: string) => new VoiceDraft());

interface VoiceDraftBinding {
  draft: VoiceDraft;
  state: VoiceDraftState;
  sendDraft: () => void;
}

export function useVoiceDraft(timelineKey: TimelineKey, onSend: () => void): VoiceDraftBinding {
  const { sessionId, userId, drafts, uploadQueue } = useSession();
  const draft = getVoiceDraft(`${sessionId}:${getDraftKey(timelineKey)}`);
  const quotedId = useDraft(timelineKey)?.quotedId ?? null;
  const isInLayout = useIsScreenInLayout();
  const isInCall = useStore(callStore, isDeviceInCall);
  useEffect(() => () => void draft.stopRecording('interruption'), [draft, isInCall, isInLayout]);

  const sendDraft = (): void =>
    void draft.sendRecording(async (recorded) => {
      const content = { ...EMPTY_MESSAGE_CONTENT, quotedId };
      await uploadQueue.enqueueFiles({ ...timelineKey, id: randomUUID(), authorId: userId, content }, [recorded]);
      onSend();
      if (quotedId !== null) drafts.updateDraft(timelineKey, { quotedId: undefined }).catch(showErrorToast);
    });
  return { draft, state: useStore(draft.store), sendDraft };
}
