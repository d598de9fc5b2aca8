// ─── noteWriter ──────────────────────────────────────────────────────────────
// Writes the user's section in a transaction, so that it cannot overwrite an edit from their other device.

import { runTransaction, serverTimestamp } from 'firebase/firestore';
import { getNoteSectionsPath } from '@domain/notes/meetingNotes';
import { mergeNoteBodies } from '@domain/notes/mergeNoteBodies';
import { assignLineIds, listSectionLines } from '@domain/notes/noteLines';
import type { FirebaseClient } from '@/config/firebaseClient';
import { getDocumentReference } from '../common/collections';
import { runRequest } from '../common/requests';
import { EMPTY_NOTE_VERSION, type NoteWriter } from './noteDraftStore';

export function createNoteWriter(firebase: FirebaseClient, userId: string): NoteWriter {
  return {
    mergeBodies: mergeNoteBodies,
    updateSection: (key, getBody) =>
      runRequest(() =>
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
