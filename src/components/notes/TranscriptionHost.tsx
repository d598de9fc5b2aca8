// ─── TranscriptionHost ───────────────────────────────────────────────────────
// On any screen: sends the user's unmuted microphone while their call is transcribed, and announces changes.

import { t } from 'i18next';
import { useEffect, useRef } from 'react';
import { DomainError } from '@domain/common/errors';
import { showToast } from '@/context/overlayStore';
import { useSession } from '@/context/ServicesContext';
import { setSpeechCaptureError } from '@/context/speechCaptureStore';
import { useCallState } from '@/hooks/calls/useCallState';
import { useMeetingNotes, useTranscribeChunk } from '@/hooks/notes/useNotes';

export function TranscriptionHost(): null {
  const { calls, userId } = useSession();
  const transcribeChunk = useTranscribeChunk();
  const callKey = useCallState((state) => state.callKey);
  const callStream = useCallState((state) => (state.isMuted ? null : state.localAudioStream));
  const status = useMeetingNotes(callKey).data?.transcriptionStatus;

  const previousStatus = useRef(status);
  useEffect(() => {
    if (status && (status === 'on' || previousStatus.current === 'on'))
      showToast({ text: t(`notes.transcriptionNotices.${status}`) });
    previousStatus.current = status;
  }, [status]);

  useEffect(() => {
    if (status !== 'on' || !callKey || !callStream) return;
    const abortController = new AbortController();
    const { signal } = abortController;
    const onResult = (error: DomainError | null): void => {
      if (!signal.aborted) setSpeechCaptureError(error);
    };
    import('@/services/notes/captureSpeech')
      .then(({ captureSpeech }) =>
        captureSpeech({
          callStream,
          signal,
          isSpeaking: () => calls.store.getState().activeSpeakerId === userId,
          sendChunk: (request) => transcribeChunk({ ...callKey, ...request }),
          onResult,
        }),
      )
      .catch((error: unknown) => onResult(new DomainError('speech-capture-failed', String(error))));
    return () => {
      abortController.abort();
      setSpeechCaptureError(null);
    };
  }, [callKey, calls, callStream, status, transcribeChunk, userId]);
  return null;
}
