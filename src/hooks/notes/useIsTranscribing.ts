// ─── useIsTranscribing ───────────────────────────────────────────────────────
// Whether a participant has turned on transcription for a call.

import type { CallKey } from '@domain/calls/call';
import { createMeetingNotesSource } from '@/services/notes/notesSources';
import { useLiveQuery } from '../common/useLiveQuery';

export function useIsTranscribing(callKey: CallKey | null): boolean {
  return useLiveQuery(callKey && createMeetingNotesSource(callKey)).data?.transcriptionStatus === 'on';
}
