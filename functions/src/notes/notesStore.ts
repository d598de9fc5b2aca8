// ─── notesStore ──────────────────────────────────────────────────────────────
// Reads and writes the documents of a call's notes, and checks write access to them.

import type { DocumentReference, Firestore, Transaction } from 'firebase-admin/firestore';
import type { Call, CallKey } from '@domain/calls/call';
import type { Stored } from '@domain/common/documents';
import { DomainError } from '@domain/common/errors';
import {
  createEmptyNotes,
  getMeetingNotesPath,
  getNoteSectionsPath,
  getTranscriptSegmentsPath,
  type MeetingNotes,
} from '@domain/notes/meetingNotes';
import { loadReadableCall } from '../calls/callAccess';
import type { CallContext, MemberCaller } from '../common/callable';
import { getCollection } from '../common/collections';

/** A section of the notes, or a segment of the transcript. */
export interface AttributedText {
  userId: string;
  text: string;
}

export function getNotesReference(
  firestore: Firestore,
  key: CallKey,
): DocumentReference<MeetingNotes, Stored<MeetingNotes>> {
  return getCollection(firestore, getMeetingNotesPath(key)).doc(key.callId);
}

export async function loadNotes(firestore: Firestore, key: CallKey, transaction?: Transaction): Promise<MeetingNotes> {
  const reference = getNotesReference(firestore, key);
  return (await (transaction ? transaction.get(reference) : reference.get())).data() ?? createEmptyNotes(key.callId);
}

/** Applies the changes in a transaction unless they are null, and returns the notes as they were before. */
export function updateNotes(
  firestore: Firestore,
  key: CallKey,
  getChanges: (notes: MeetingNotes) => Partial<MeetingNotes> | null,
): Promise<MeetingNotes> {
  return firestore.runTransaction(async (transaction) => {
    const notes = await loadNotes(firestore, key, transaction);
    const changes = getChanges(notes);
    if (changes) transaction.set(getNotesReference(firestore, key), { ...notes, ...changes });
    return notes;
  });
}

export async function loadSectionBody(
  firestore: Firestore,
  key: CallKey,
  authorId: string,
  transaction?: Transaction,
): Promise<string> {
  const reference = getCollection(firestore, getNoteSectionsPath(key)).doc(authorId);
  return (await (transaction ? transaction.get(reference) : reference.get())).data()?.body.trim() ?? '';
}

/** Omits blank sections. */
export async function loadSectionTexts(firestore: Firestore, key: CallKey): Promise<AttributedText[]> {
  const { docs } = await getCollection(firestore, getNoteSectionsPath(key)).get();
  return docs
    .map((section) => ({ userId: section.id, text: section.data().body.trim() }))
    .filter(({ text }) => text !== '');
}

/** Oldest first. */
export async function loadTranscriptTexts(firestore: Firestore, key: CallKey): Promise<AttributedText[]> {
  const { docs } = await getCollection(firestore, getTranscriptSegmentsPath(key)).orderBy('startedAt').get();
  return docs.map((segment) => segment.data()).map(({ speakerId, text }) => ({ userId: speakerId, text }));
}

/** Throws `call-participant-required` unless the caller has joined the call at some time. */
export async function loadJoinedCall(context: CallContext<MemberCaller>, key: CallKey): Promise<Call> {
  const { call } = await loadReadableCall(context, key);
  const { userId } = context.caller;
  if (!call.participantIds.includes(userId))
    throw new DomainError('call-participant-required', `userId ${userId} has not joined callId ${key.callId}`);
  return call;
}
