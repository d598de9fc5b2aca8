// ─── notesSources ────────────────────────────────────────────────────────────
// The live documents of a call's notes.

import type { CallKey } from '@domain/calls/call';
import {
  getMeetingNotesPath,
  getNoteSectionsPath,
  getTranscriptSegmentsPath,
  type MeetingNotes,
  type NoteSection,
  type TranscriptSegment,
} from '@domain/notes/meetingNotes';
import type { FirebaseClient } from '@/config/firebaseClient';
import { getDocsFromServer, limitToLast, orderBy, query } from '@/config/firebaseSdk';
import { getCollection, getDocumentReference, subscribeToDocument, subscribeToQuery } from '../common/collections';
import type { LiveSource } from '../common/liveQueries';
import { runRequest } from '../common/requests';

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

/** Oldest first: all segments, or the latest `maxSegmentCount`. */
export function createTranscriptSource(key: CallKey, maxSegmentCount?: number): LiveSource<TranscriptSegment[]> {
  const constraints = [orderBy('startedAt'), ...(maxSegmentCount === undefined ? [] : [limitToLast(maxSegmentCount)])];
  return {
    key: [key.workspaceId, 'transcript', key.conversationId, key.callId, String(maxSegmentCount ?? 'all')],
    isPersistent: false,
    subscribe: (firebase, observer) =>
      subscribeToQuery(query(getCollection(firebase, getTranscriptSegmentsPath(key)), ...constraints), observer),
  };
}

/** From the server, since a listener lags behind the transaction that assigns line ids. */
export async function fetchNoteSections(firebase: FirebaseClient, key: CallKey): Promise<NoteSection[]> {
  const { docs } = await runRequest(() => getDocsFromServer(getCollection(firebase, getNoteSectionsPath(key))));
  return docs.map((snapshot) => snapshot.data());
}
