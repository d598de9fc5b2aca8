// ─── notesCard ───────────────────────────────────────────────────────────────
// The message that opens a call's notes. Its text is an excerpt, and the notes' search entries lead to it.

import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { getCallKey, type Call, type CallKey } from '@domain/calls/call';
import { DomainError } from '@domain/common/errors';
import { truncateText } from '@domain/common/text';
import { EMPTY_MESSAGE_CONTENT, getMessagesPath, type Message } from '@domain/messages/message';
import type { MeetingNotes } from '@domain/notes/meetingNotes';
import { listNoteLines } from '@domain/notes/noteLines';
import { loadSystemContext } from '../access/members';
import type { CallableHandler } from '../common/callable';
import { getCollection } from '../common/collections';
import type { Dependencies } from '../common/dependencies';
import { loadWritableConversation } from '../conversations/conversationStore';
import { getMessageReference } from '../messages/messageStore';
import { editMessage, insertMessage } from '../messages/messageWrites';
import { indexNotes, indexTranscript } from './notesSearch';
import {
  getNotesReference,
  loadJoinedCall,
  loadNotes,
  loadSectionTexts,
  loadTranscriptTexts,
  type AttributedText,
} from './notesStore';

const MAX_EXCERPT_LINE_COUNT = 3;
const MAX_EXCERPT_LENGTH = 200;

interface CardState {
  notes: MeetingNotes;
  /** Null before the notes are posted, and after the card is deleted. */
  card: Message | null;
  excerpt: string;
}

/** The sections, or without any, the start of the transcript. */
async function loadLeadingTexts(
  firestore: Firestore,
  key: CallKey,
  transaction?: Transaction,
): Promise<AttributedText[]> {
  const sections = await loadSectionTexts(firestore, key, transaction);
  return sections.length > 0 ? sections : loadTranscriptTexts(firestore, key, transaction, MAX_EXCERPT_LINE_COUNT);
}

async function loadCardState(firestore: Firestore, key: CallKey, transaction: Transaction): Promise<CardState> {
  const notes = await loadNotes(firestore, key, transaction);
  const { messageId, summary } = notes;
  const message =
    messageId === null
      ? undefined
      : (await transaction.get(getMessageReference(firestore, { ...key, messageId }))).data();
  const lines = summary
    ? [summary.overview]
    : (await loadLeadingTexts(firestore, key, transaction)).flatMap(({ text }) => listNoteLines(text));
  return {
    notes,
    card: message?.deletedAt === null ? message : null,
    excerpt: truncateText(lines.slice(0, MAX_EXCERPT_LINE_COUNT).join('\n'), MAX_EXCERPT_LENGTH),
  };
}

/** Idempotent while the card exists. */
function createCard(firestore: Firestore, key: CallKey, authorId: string): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const { notes, card, excerpt } = await loadCardState(firestore, key, transaction);
    if (card) return;
    if (excerpt === '') throw new DomainError('notes-empty', `callId ${key.callId} has no text to post`);
    const { id } = getCollection(firestore, getMessagesPath(key)).doc();
    insertMessage(firestore, transaction, {
      ...key,
      id,
      parentId: null,
      authorId,
      origin: 'system',
      kindFields: { kind: 'notes', notesCallId: key.callId },
      content: { ...EMPTY_MESSAGE_CONTENT, text: excerpt },
    });
    transaction.set(getNotesReference(firestore, key), { ...notes, messageId: id });
  });
}

/** Brings the card's excerpt and the search entries up to date with the sections and the summary. */
export async function refreshNotesCard(dependencies: Dependencies, key: CallKey): Promise<void> {
  const { firestore } = dependencies;
  const { messageId } = await loadNotes(firestore, key);
  if (messageId === null) return;
  await firestore.runTransaction(async (transaction) => {
    const { card, excerpt } = await loadCardState(firestore, key, transaction);
    if (!card || card.text === excerpt) return;
    editMessage(firestore, transaction, { ...key, messageId: card.id }, { text: excerpt, mentions: [] });
  });
  await indexNotes(dependencies, key);
}

export const postNotes: CallableHandler<'postNotes'> = async (key, context) => {
  await loadJoinedCall(context, key);
  await loadWritableConversation(context, key);
  await createCard(context.firestore, key, context.caller.userId);
  await Promise.all([indexNotes(context, key), indexTranscript(context, key)]);
};

/** When a call ends, posts notes that nobody has posted, and indexes the complete transcript. */
export async function finalizeCallNotes(dependencies: Dependencies, call: Call | null): Promise<void> {
  if (!call || call.endedAt === null) return;
  const { firestore } = dependencies;
  const key = getCallKey(call);
  if ((await loadNotes(firestore, key)).messageId === null) {
    const [firstText] = await loadLeadingTexts(firestore, key);
    if (!firstText) return;
    try {
      await loadWritableConversation(await loadSystemContext(dependencies, { ...key, userId: firstText.userId }), key);
    } catch (error) {
      // The author can no longer post here, which a retry would not change.
      if (error instanceof DomainError) return;
      throw error;
    }
    await createCard(firestore, key, firstText.userId);
  }
  await Promise.all([indexNotes(dependencies, key), indexTranscript(dependencies, key)]);
}
