// ─── loadSource ──────────────────────────────────────────────────────────────
// Loads the source of a task or a decision.

import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { getCallsPath, type CallKey } from '@domain/calls/call';
import { getLineSourceId, listSummaryLines, listWrittenLines, type MeetingLine } from '@domain/meetings/meetingLines';
import { formatMentions } from '@domain/messages/mentions';
import type { Message } from '@domain/messages/message';
import { getMeetingNotesPath, getNoteSectionsPath, RECAP_SOURCE_ID } from '@domain/notes/meetingNotes';
import { EMPTY_SOURCE_FIELDS, type RecordSource, type SourceFields } from '@domain/tasks/recordSource';
import { getCollection, requireData } from '../common/collections';
import { loadNameLookup } from '../messages/loadNameLookup';
import { getMessageReference, requireUndeletedMessage } from '../messages/messageStore';

interface LoadedSource {
  fields: SourceFields;
  /** Null without a message or a line, and for a line that has been removed. */
  content: { text: string; authorId: string | null; time: number } | null;
}

function getCardCallId(message: Message): string | null {
  if (message.kind === 'call') return message.id;
  return 'notesCallId' in message ? message.notesCallId : null;
}

async function loadLines(
  firestore: Firestore,
  transaction: Transaction,
  key: CallKey,
  sourceId: string,
): Promise<MeetingLine[]> {
  if (sourceId === RECAP_SOURCE_ID) {
    const notes = (await transaction.get(getCollection(firestore, getMeetingNotesPath(key)).doc(key.callId))).data();
    return notes ? [...listSummaryLines(notes, 'decisions'), ...listSummaryLines(notes, 'actionItems')] : [];
  }
  const section = (await transaction.get(getCollection(firestore, getNoteSectionsPath(key)).doc(sourceId))).data();
  return section ? listWrittenLines(section) : [];
}

/** Throws `not-found` or `message-deleted`. The caller's access to the conversation must have been checked. */
export async function loadSource(
  firestore: Firestore,
  transaction: Transaction,
  workspaceId: string,
  { conversationId, messageId, callId, lineId }: RecordSource,
): Promise<LoadedSource> {
  const key = { workspaceId, conversationId };
  const fields = { ...EMPTY_SOURCE_FIELDS, sourceConversationId: conversationId };
  if (messageId !== undefined) {
    const message = requireUndeletedMessage(
      await transaction.get(getMessageReference(firestore, { ...key, messageId })),
    );
    const text = formatMentions(message.text, await loadNameLookup(firestore, workspaceId, [message.text]));
    return {
      fields: {
        ...fields,
        sourceMessageId: messageId,
        sourceParentId: message.parentId,
        sourceCallId: getCardCallId(message),
      },
      content: {
        text: [text, ...message.attachments.map(({ name }) => name)].join('\n'),
        authorId: message.authorId,
        time: message.createdAt,
      },
    };
  }
  if (callId === undefined) return { fields, content: null };
  // A lock on the call would delay its joins.
  const { startedAt } = requireData(await getCollection(firestore, getCallsPath(key)).doc(callId).get());
  const lines = lineId ? await loadLines(firestore, transaction, { ...key, callId }, getLineSourceId(lineId)) : [];
  const line = lines.find(({ id }) => id === lineId);
  return {
    fields: { ...fields, sourceCallId: callId, sourceLineId: lineId ?? null },
    content: line ? { text: line.text, authorId: line.authorId, time: startedAt } : null,
  };
}
