// ─── useVoiceDraft ───────────────────────────────────────────────────────────
// A timeline's voice message. Leaving the screen stops the recording, which is restored when the screen opens again.

import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { TimelineKey } from '@domain/messages/message';
import { showErrorToast } from '@/context/overlayStore';
import { useSession } from '@/context/ServicesContext';
import type { UserSession } from '@/services/session/userSession';
import { audioSessionStore, isDeviceInCall } from '@/services/media/audioSession';
import { VoiceDraft, type VoiceDraftState } from '@/services/media/voice/voiceDraft';
import { getDraftKey } from '@/services/messages/draftStore';
import { useIsScreenInLayout } from '../common/useLayout';
import { useDraftQuotedId } from '../messages/useDraft';

const draftsBySession = new WeakMap<UserSession, Record<string, VoiceDraft>>();

function getVoiceDraft(session: UserSession, timelineKey: TimelineKey): VoiceDraft {
  const draftsByKey = draftsBySession.get(session) ?? {};
  draftsBySession.set(session, draftsByKey);
  return (draftsByKey[getDraftKey(timelineKey)] ??= new VoiceDraft(session.outbox, timelineKey, session.userId));
}

interface VoiceDraftBinding {
  draft: VoiceDraft;
  state: VoiceDraftState;
  sendDraft: () => void;
}

export function useVoiceDraft(timelineKey: TimelineKey, onSend: () => void, isBroadcast = false): VoiceDraftBinding {
  const session = useSession();
  const draft = getVoiceDraft(session, timelineKey);
  const quotedId = useDraftQuotedId(timelineKey) ?? null;
  const isInLayout = useIsScreenInLayout();
  const isInCall = useStore(audioSessionStore, isDeviceInCall);
  useEffect(() => () => void draft.stopRecording('interruption'), [draft, isInCall, isInLayout]);

  const sendDraft = (): void =>
    void draft.sendRecording(quotedId, isBroadcast).then((isQueued) => {
      if (!isQueued) return;
      onSend();
      if (quotedId !== null) session.drafts.updateDraft(timelineKey, { quotedId: undefined }).catch(showErrorToast);
    });
  return { draft, state: useStore(draft.store), sendDraft };
}
