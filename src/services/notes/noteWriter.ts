// ─── noteWriter ──────────────────────────────────────────────────────────────
// Writes the user's section in a transaction, so that it cannot overwrite an edit from their other device.

import { retry } from 'es-toolkit';
import { getNoteSectionsPath } from '@domain/notes/meetingNotes';
import { mergeNoteBodies } from '@domain/notes/mergeNoteBodies';
import { assignLineIds, listSectionLines } from '@domain/notes/noteLines';
import type { FirebaseClient } from '@/config/firebaseClient';
import { runTransaction, serverTimestamp } from '@/config/firebaseSdk';
import { getDocumentReference } from '../common/collections';
import { runRequest } from '../common/requests';
import { EMPTY_NOTE_VERSION, type NoteWriter } from './noteDraftStore';

/** The rules refuse a section's write within this time of the previous one. */
const MIN_WRITE_INTERVAL_MS = 500;

function runSpacedRequest<Result>(sendRequest: () => Promise<Result>): Promise<Result> {
  const shouldRetry = (error: unknown): boolean => (error as { code?: unknown }).code === 'permission-denied';
  return runRequest(() => retry(sendRequest, { retries: 2, delay: MIN_WRITE_INTERVAL_MS, shouldRetry }));
}

export function createNoteWriter(firebase: FirebaseClient, userId: string): NoteWriter {
  return {
    mergeBodies: mergeNoteBodies,
    updateSection: (key, getBody) =>
      runSpacedRequest(() =>
        runTransaction(firebase.firestore, async (transaction) => {
          const reference = getDocumentReference(firebase, getNoteSectionsPath(key), userId);
          const section = (await transaction.get(reference)).data();
          const storedVersion = section ?? EMPTY_NOTE_VERSION;
          const body = getBody(storedVersion.body);
          if (body === storedVersion.body) return { body, revision: storedVersion.revision };
          const version = { body, revision: storedVersion.revision + 1 };
          const lineIds = assignLineIds(section ? listSectionLines(section) : [], body, version.revision);
          transaction.set(reference, { ...version, id: userId, lineIds, updatedAt: serverTimestamp() });
          return version;
        }),
      ),
  };
}
