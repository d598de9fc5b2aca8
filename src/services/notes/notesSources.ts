// ─── notesSources ────────────────────────────────────────────────────────────
// The live documents of a call's notes.

import type { CallKey } from '@domain/calls/call';
import {
  getMeetingNotesPath,
  getNoteSectionsPath,
  type MeetingNotes,
  type NoteSection,
} from '@domain/notes/meetingNotes';
import { getCollection, getDocumentReference, subscribeToDocument, subscribeToQuery } from '../common/collections';
import type { LiveSource } from '../common/liveQueries';

export function createMeetingNotesSource(key: CallKey): LiveSource<MeetingNotes | null> {
  return {
    key: [key.workspaceId, 'meetingNotes', key.conversationId, key.callId],
    isPersistent: false,
    subscribe: (firebase, observer) =>
      subscribeToDocument(getDocumentReference(firebase, getMeetingNotesPath(key), key.callId), observer),
  };
}

export function createNoteSectionsSource(key: CallKey): LiveSource<NoteSection[]> {
  return {
    key: [key.workspaceId, 'noteSections', key.conversationId, key.callId],
    isPersistent: false,
    subscribe: (firebase, observer) => subscribeToQuery(getCollection(firebase, getNoteSectionsPath(key)), observer),
  };
}
