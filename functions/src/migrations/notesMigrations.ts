// ─── notesMigrations ─────────────────────────────────────────────────────────
// Migrates meeting notes from format 1, which has one card for all writers and no line ids, to format 2.

import { FieldPath, FieldValue, type Firestore } from 'firebase-admin/firestore';
import type { CallKey } from '@domain/calls/call';
import { RECAP_SOURCE_ID } from '@domain/notes/meetingNotes';
import { assignLineIds } from '@domain/notes/noteLines';
import { getMessageReference } from '../messages/messageStore';
import { insertMessage } from '../messages/messageWrites';
import { rebuildSummary } from '../messages/updateSummary';
import { buildCard, loadExcerpt } from '../notes/notesCards';
import { indexNotes, indexTranscript } from '../notes/notesSearch';
import { loadNotes, loadSectionTexts } from '../notes/notesStore';
import { migrateDocuments, type Migration } from './migration';

export const addNoteLineIds = migrateDocuments<{ body: string; revision: number }>('noteSections', (section) =>
  'lineIds' in section ? null : { lineIds: assignLineIds([], section.body, section.revision) },
);

/** The card keeps its author's section, or without one becomes the recap. Returns the ids of all cards by source id. */
async function splitCard(firestore: Firestore, key: CallKey, messageId: string): Promise<Record<string, string>> {
  const cardReference = getMessageReference(firestore, { ...key, messageId });
  const card = (await cardReference.get()).data();
  if (card?.deletedAt !== null) return {};
  const writerIds = (await loadSectionTexts(firestore, key)).map(({ userId }) => userId);
  const keptSourceId = writerIds.includes(card.authorId) ? card.authorId : RECAP_SOURCE_ID;
  const cardIds = { [keptSourceId]: messageId };
  for (const sourceId of [...writerIds, RECAP_SOURCE_ID]) {
    await firestore.runTransaction(async (transaction) => {
      const excerpt = await loadExcerpt(firestore, transaction, key, sourceId);
      const newKey = { ...key, messageId: `${messageId}-${sourceId}` };
      const authorId = sourceId === RECAP_SOURCE_ID ? card.authorId : sourceId;
      const newCard = buildCard(newKey, sourceId, authorId, excerpt ?? '');
      if (sourceId === keptSourceId) {
        transaction.update(cardReference, { ...newCard.kindFields, text: newCard.content.text });
      } else if (excerpt !== null) {
        cardIds[sourceId] = newKey.messageId;
        if ((await transaction.get(getMessageReference(firestore, newKey))).exists) return;
        // An imported message notifies nobody, and the earlier time places it before the read positions.
        const history = { createdAt: card.createdAt - 1 };
        insertMessage(firestore, transaction, { ...newCard, origin: 'import', history });
      }
    });
  }
  await rebuildSummary(firestore, key, {});
  return cardIds;
}

/** One call per step, since its transcript can need many transactions. */
export const splitNotesCards: Migration = async (dependencies, cursor) => {
  const { firestore } = dependencies;
  const query = firestore.collectionGroup('meetingNotes').orderBy(FieldPath.documentId()).limit(1);
  const [snapshot] = (await (cursor === null ? query : query.startAfter(cursor)).get()).docs;
  if (!snapshot) return { nextCursor: null };
  const [, workspaceId = '', , conversationId = ''] = snapshot.ref.path.split('/');
  const key = { workspaceId, conversationId, callId: snapshot.id };
  const { messageId } = snapshot.data() as { messageId?: string | null };
  if (messageId !== undefined) {
    const cardIds = messageId === null ? {} : await splitCard(firestore, key, messageId);
    await snapshot.ref.update({ cardIds, isPosted: Object.keys(cardIds).length > 0, messageId: FieldValue.delete() });
  }
  for (const [sourceId, cardId] of Object.entries((await loadNotes(firestore, key)).cardIds))
    await indexNotes(dependencies, { ...key, messageId: cardId }, sourceId);
  await indexTranscript(dependencies, key);
  return { nextCursor: snapshot.ref.path, processedCount: 1 };
};
