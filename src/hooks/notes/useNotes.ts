// ─── useNotes ────────────────────────────────────────────────────────────────
// A call's notes and transcript, and the requests that transcribe, summarize and post them.

import type { UseMutationResult } from '@tanstack/react-query';
import type { CallKey } from '@domain/calls/call';
import type { MeetingNotes, NoteSection, TranscriptSegment } from '@domain/notes/meetingNotes';
import { SUMMARY_TIMEOUT_MS } from '@domain/notes/notesCallables';
import { showToast } from '@/context/overlayStore';
import { useSession } from '@/context/ServicesContext';
import { useTranslation } from '@/context/TranslationContext';
import type { LiveResult } from '@/services/common/liveResultStore';
import { callFunction } from '@/services/common/requests';
import {
  createMeetingNotesSource,
  createNoteSectionsSource,
  createTranscriptSource,
} from '@/services/notes/notesSources';
import { useAction, useCallable, useRequest, type CallableMutation, type RequestFunction } from '../common/useAction';
import { useLiveQuery } from '../common/useLiveQuery';

export function useMeetingNotes(key: CallKey | null): LiveResult<MeetingNotes | null> {
  return useLiveQuery(key && createMeetingNotesSource(key));
}

export function useIsTranscribing(key: CallKey | null): boolean {
  return useMeetingNotes(key).data?.transcriptionStatus === 'on';
}

export function useNoteSections(key: CallKey): LiveResult<NoteSection[]> {
  return useLiveQuery(createNoteSectionsSource(key));
}

export function useTranscript(key: CallKey, maxSegmentCount?: number): LiveResult<TranscriptSegment[]> {
  return useLiveQuery(createTranscriptSource(key, maxSegmentCount));
}

export function useSummarizeNotesMutation(callKey: CallKey): UseMutationResult<void, Error, void> {
  const { t } = useTranslation();
  const { firebase, noteDrafts } = useSession();
  return useAction(async () => {
    await noteDrafts.flushDraft(callKey.callId);
    const { outcome } = await callFunction(firebase, 'summarizeNotes', callKey, SUMMARY_TIMEOUT_MS);
    showToast({ text: t(`notes.summaryOutcomes.${outcome}`) });
  });
}

export function usePostNotesMutation(callKey: CallKey): UseMutationResult<void, Error, void> {
  const { t } = useTranslation();
  const { firebase, noteDrafts } = useSession();
  return useAction(async () => {
    await noteDrafts.flushDraft(callKey.callId);
    await callFunction(firebase, 'postNotes', callKey);
    showToast({ text: t('notes.postedNotice') });
  });
}

export function useSetTranscriptionMutation(): CallableMutation<'setTranscription'> {
  return useCallable('setTranscription');
}

export function useTranscribeChunk(): RequestFunction<'transcribeChunk'> {
  return useRequest('transcribeChunk');
}
