// ─── scheduledMessageStore ───────────────────────────────────────────────────
// Firestore reads and writes of the user's scheduled messages.

import {
  deleteDoc,
  getDocFromServer,
  limit,
  orderBy,
  query,
  setDoc,
  updateDoc,
  type DocumentReference,
} from 'firebase/firestore';
import type { Stored } from '@domain/common/documents';
import { DomainError } from '@domain/common/errors';
import type { StoredText } from '@domain/messages/mentions';
import { getScheduledMessagesPath, type ScheduledMessage } from '@domain/scheduled/scheduledMessage';
import type { FirebaseClient } from '@/config/firebaseClient';
import { getCollection, getDocumentReference, subscribeToQuery } from '../common/collections';
import type { LiveSource } from '../common/liveQueries';
import { runRequest, runWrite } from '../common/requests';

const MAX_LISTED_COUNT = 200;

type ScheduleKey = Pick<ScheduledMessage, 'workspaceId' | 'authorId' | 'id'>;
type ScheduleReference = DocumentReference<ScheduledMessage, Stored<ScheduledMessage>>;

function getScheduleReference(firebase: FirebaseClient, { workspaceId, authorId, id }: ScheduleKey): ScheduleReference {
  return getDocumentReference(firebase, getScheduledMessagesPath(workspaceId, authorId), id);
}

/** The returned ones come first, then the others by time. */
export function createScheduledMessagesSource(workspaceId: string, userId: string): LiveSource<ScheduledMessage[]> {
  const path = getScheduledMessagesPath(workspaceId, userId);
  return {
    key: [workspaceId, 'scheduledMessages'],
    isPersistent: true,
    subscribe: (firebase, observer) =>
      subscribeToQuery(query(getCollection(firebase, path), orderBy('sendAt'), limit(MAX_LISTED_COUNT)), observer),
  };
}

/** Settles when the server answers, and stays pending while disconnected. */
export function writeScheduledMessage(firebase: FirebaseClient, message: ScheduledMessage): Promise<void> {
  return setDoc(getScheduleReference(firebase, message), message);
}

/** Throws `schedule-settled` if the write is refused because the document is gone. */
async function changeSchedule(reference: ScheduleReference, startWrite: () => Promise<void>): Promise<void> {
  try {
    await runWrite(startWrite);
  } catch (error) {
    if (!(error instanceof DomainError) || (error.code !== 'access-denied' && error.code !== 'not-found')) throw error;
    const isStored = (await runRequest(() => getDocFromServer(reference))).exists();
    throw isStored ? error : new DomainError('schedule-settled', `${reference.path} does not exist`);
  }
}

export function updateScheduledMessage(
  firebase: FirebaseClient,
  key: ScheduleKey,
  sendAt: number,
  content?: StoredText,
): Promise<void> {
  const reference = getScheduleReference(firebase, key);
  return changeSchedule(reference, () =>
    updateDoc(reference, { ...content, sendAt: new Date(sendAt), failureCode: null }),
  );
}

export function deleteScheduledMessage(firebase: FirebaseClient, key: ScheduleKey): Promise<void> {
  const reference = getScheduleReference(firebase, key);
  return changeSchedule(reference, () => deleteDoc(reference));
}
