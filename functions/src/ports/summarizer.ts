// ─── summarizer ──────────────────────────────────────────────────────────────
// The interface to a language model that summarizes a meeting.

import type { MeetingSummary } from '@domain/notes/meetingNotes';

export interface Summarizer {
  /** Throws `not-configured` on a deployment without the service. */
  assertConfigured: () => void;
  summarizeMeeting: (meetingText: string) => Promise<MeetingSummary>;
}
