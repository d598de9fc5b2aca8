// ─── meetingNotes ────────────────────────────────────────────────────────────
// The notes of a call: one section for each author, the transcript, and the state that participants share.

import type { CallKey } from '../calls/call';
import type { CollectionPath } from '../common/documents';
import { getConversationsPath, type ConversationKey } from '../conversations/conversation';

export const MAX_NOTE_LENGTH = 20_000;
/** The source id of the summary and the transcript, which share a card. A section's source id is its author's id. */
export const RECAP_SOURCE_ID = 'recap';

export interface MeetingSummary {
  overview: string;
  decisions: string[];
  actionItems: string[];
}

/** Written by functions. Its id is the call's id. */
export interface MeetingNotes {
  id: string;
  /** `exhausted` is off because the balance reached 0. */
  transcriptionStatus: 'off' | 'on' | 'exhausted';
  /** The user who last turned transcription on. */
  transcriptionStarterId: string | null;
  /** The time at which a participant turned transcription off. */
  transcriptionStoppedAt: number | null;
  transcribedSeconds: number;
  summary: MeetingSummary | null;
  summaryCount: number;
  /** The hash of the text that `summary` was made from. */
  summarySourceHash: string | null;
  /** Set while a summary is being generated. */
  summaryStartedAt: number | null;
  /** True from the first card on. Text that is written afterwards gets a card without a further request. */
  isPosted: boolean;
  /** The message id of each source's card, by source id. */
  cardIds: Record<string, string>;
}

/** One participant's text, which nobody else can write. Its id is the author's id. */
export interface NoteSection {
  id: string;
  body: string;
  /** One for each line of `listNoteLines(body)`. */
  lineIds: string[];
  /** Increases by one with each write. */
  revision: number;
  updatedAt: number;
}

export interface TranscriptSegment {
  id: string;
  speakerId: string;
  text: string;
  startedAt: number;
}

/** The state of notes whose document does not exist yet. */
export function createEmptyNotes(callId: string): MeetingNotes {
  return {
    id: callId,
    transcriptionStatus: 'off',
    transcriptionStarterId: null,
    transcriptionStoppedAt: null,
    transcribedSeconds: 0,
    summary: null,
    summaryCount: 0,
    summarySourceHash: null,
    summaryStartedAt: null,
    isPosted: false,
    cardIds: {},
  };
}

/** The content of the recap card whose text is `cardText`. */
export function getRecapContent(cardText: string): 'summary' | 'transcript' {
  return cardText === '' ? 'transcript' : 'summary';
}

export function getMeetingNotesPath({ workspaceId, conversationId }: ConversationKey): CollectionPath<MeetingNotes> {
  return `${getConversationsPath(workspaceId)}/${conversationId}/meetingNotes`;
}

export function getNoteSectionsPath(key: CallKey): CollectionPath<NoteSection> {
  return `${getMeetingNotesPath(key)}/${key.callId}/noteSections`;
}

export function getTranscriptSegmentsPath(key: CallKey): CollectionPath<TranscriptSegment> {
  return `${getMeetingNotesPath(key)}/${key.callId}/transcriptSegments`;
}
