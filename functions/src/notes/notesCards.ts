// ─── notesCards ──────────────────────────────────────────────────────────────
// The messages that open a call's notes. Each section has its own, by its writer, so that reports, blocks, forwards
// and search attribute its text as they do any message's. Deleting a card erases its source.

import { omit } from 'es-toolkit';
import { FieldValue, type Firestore, type Transaction } from 'firebase-admin/firestore';
import type { CallKey } from '@domain/calls/call';
import { truncateText } from '@domain/common/text';
import { EMPTY_MESSAGE_CONTENT, getMessagesPath, type MessageKey } from '@domain/messages/message';
import { getNoteSectionsPath, getTranscriptSegmentsPath, RECAP_SOURCE_ID } from '@domain/notes/meetingNotes';
import { listNoteLines } from '@domain/notes/noteLines';
import { getCollection } from '../common/collections';
import type { Dependencies } from '../common/dependencies';
import { detachLineDecisions } from '../decisions/deletedSources';
import type { MessageChange } from '../messages/messageChange';
import { getMessageReference } from '../messages/messageStore';
import { editMessage, insertMessage, type NewMessage } from '../messages/messageWrites';
import { deleteTranscriptEntries, indexNotes } from './notesSearch';
import { getNotesReference, loadNotes, loadSectionBody } from './notesStore';

const MAX_EXCERPT_LINE_COUNT = 3;
const MAX_EXCERPT_LENGTH = 200;

/** Null for a source without content. Speech is never quoted, since a card has one author. */
export async function loadExcerpt(
  firestore: Firestore,
  transaction: Transaction,
  key: CallKey,
  sourceId: string,
): Promise<string | null> {
  if (sourceId !== RECAP_SOURCE_ID) {
    const lines = listNoteLines(await loadSectionBody(firestore, key, sourceId, transaction));
    return truncateText(lines.slice(0, MAX_EXCERPT_LINE_COUNT).join('\n'), MAX_EXCERPT_LENGTH) || null;
  }
  const { summary } = await loadNotes(firestore, key, transaction);
  if (summary) return truncateText(summary.overview, MAX_EXCERPT_LENGTH);
  return (await transaction.get(getCollection(firestore, getTranscriptSegmentsPath(key)).limit(1))).empty ? null : '';
}

export function buildCard(key: CallKey & MessageKey, sourceId: string, authorId: string, text: string): NewMessage {
  return {
    ...key,
    id: key.messageId,
    parentId: null,
    authorId,
    origin: 'system',
    kindFields: { kind: sourceId === RECAP_SOURCE_ID ? 'recap' : 'notes', notesCallId: key.callId },
    content: { ...EMPTY_MESSAGE_CONTENT, text },
  };
}

/** The card's id is removed last, so that the content cannot be posted again in between. */
async function eraseSource(firestore: Firestore, key: CallKey & MessageKey, sourceId: string): Promise<void> {
  const isRecap = sourceId === RECAP_SOURCE_ID;
  await detachLineDecisions(firestore, key, sourceId);
  if (isRecap) {
    await firestore.recursiveDelete(firestore.collection(getTranscriptSegmentsPath(key)));
    await deleteTranscriptEntries(firestore, key);
  }
  await firestore.runTransaction(async (transaction) => {
    const notes = await loadNotes(firestore, key, transaction);
    if (notes.cardIds[sourceId] !== key.messageId) return;
    transaction.set(getNotesReference(firestore, key), {
      ...notes,
      ...(isRecap && { summary: null, summarySourceHash: null }),
      cardIds: omit(notes.cardIds, [sourceId]),
    });
    if (isRecap) return;
    // The higher revision replaces the text in its author's editor.
    transaction.update(getCollection(firestore, getNoteSectionsPath(key)).doc(sourceId), {
      body: '',
      lineIds: [],
      revision: FieldValue.increment(1),
      updatedAt: FieldValue.serverTimestamp(),
    });
  });
}

/**
 * Updates a card's excerpt and search entries from its source, or erases the source of a deleted card. A source without
 * a card gets one by `posterId`, if that is given.
 */
export async function synchronizeCard(
  dependencies: Dependencies,
  key: CallKey,
  sourceId: string,
  posterId?: string,
): Promise<void> {
  const { firestore } = dependencies;
  const { cardKey, status } = await firestore.runTransaction(async (transaction) => {
    const notes = await loadNotes(firestore, key, transaction);
    const excerpt = await loadExcerpt(firestore, transaction, key, sourceId);
    const cardId = notes.cardIds[sourceId];
    const cardKey = { ...key, messageId: cardId ?? getCollection(firestore, getMessagesPath(key)).doc().id };
    if (cardId === undefined) {
      if (excerpt === null || posterId === undefined) return { cardKey, status: 'unposted' } as const;
      // A finished call has one card in the timeline, and its notes go to that card's thread.
      const callCard = await transaction.get(getMessageReference(firestore, { ...key, messageId: key.callId }));
      const parentId = callCard.data()?.kind === 'call' ? key.callId : null;
      insertMessage(firestore, transaction, { ...buildCard(cardKey, sourceId, posterId, excerpt), parentId });
      const cardIds = { ...notes.cardIds, [sourceId]: cardKey.messageId };
      transaction.set(getNotesReference(firestore, key), { ...notes, isPosted: true, cardIds });
      return { cardKey, status: 'posted' } as const;
    }
    const card = (await transaction.get(getMessageReference(firestore, cardKey))).data();
    if (card?.deletedAt !== null) return { cardKey, status: 'deleted' } as const;
    const text = excerpt ?? '';
    if (card.text !== text) editMessage(firestore, transaction, cardKey, { text, mentions: [] });
    return { cardKey, status: 'posted' } as const;
  });
  if (status === 'deleted') await eraseSource(firestore, cardKey, sourceId);
  else if (status !== 'unposted') await indexNotes(dependencies, cardKey, sourceId);
}

export async function eraseDeletedNotes(dependencies: Dependencies, change: MessageChange): Promise<void> {
  const { workspaceId, conversationId, before, after } = change;
  if (after.deletedAt === null || (before?.kind !== 'notes' && before?.kind !== 'recap')) return;
  const sourceId = before.kind === 'recap' ? RECAP_SOURCE_ID : before.authorId;
  await synchronizeCard(dependencies, { workspaceId, conversationId, callId: before.notesCallId }, sourceId);
}
