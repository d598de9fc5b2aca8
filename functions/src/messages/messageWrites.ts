// ─── messageWrites ───────────────────────────────────────────────────────────
// The only server code that creates a message, changes its content or deletes it. The message trigger derives the rest.

import { pick } from 'es-toolkit';
import { FieldValue, type Firestore, type Transaction } from 'firebase-admin/firestore';
import { DomainError } from '@domain/common/errors';
import {
  buildDeletionChanges,
  buildMessage,
  MAX_MESSAGE_LENGTH,
  type Message,
  type MessageContent,
  type MessageKey,
  type MessageLocation,
  type OutgoingMessage,
} from '@domain/messages/message';
import { MAX_STORED_TEXT_LENGTH, measureStoredText } from '@domain/messages/mentions';
import type { MessageKindFields, MessageOrigin } from '@domain/messages/messageKinds';
import type { Actor, CallContext } from '../common/callable';
import { assertCanPostTopLevel, loadWritableConversation } from '../conversations/conversationStore';
import { getMessageReference } from './messageStore';

interface MessagePayload {
  kindFields: Exclude<MessageKindFields, { kind: 'deleted' }>;
  origin: MessageOrigin;
  content: MessageContent;
  isBroadcast?: boolean;
}

type HistoryFieldName =
  | 'editedAt'
  | 'deletedAt'
  | 'reactions'
  | 'replyCount'
  | 'replySummary'
  | 'pinnedById'
  | 'pinnedAt'
  | 'missingFiles'
  | 'placeholderIds'
  | 'importBase'
  | 'tasks'
  | 'decision';

export interface NewMessage extends OutgoingMessage, Omit<MessagePayload, 'kindFields'> {
  /** Only an import inserts a `deleted` one, as the parent of replies. */
  kindFields: MessageKindFields;
  /** The fields that an imported message supplies. Any other message is created at the server's time. */
  history?: Pick<Message, 'createdAt'> & Partial<Pick<Message, HistoryFieldName>>;
}

function assertTextLength(messageId: string, text: string, maxLength = MAX_MESSAGE_LENGTH): void {
  const { length } = text;
  if (length > MAX_STORED_TEXT_LENGTH || measureStoredText(text) > maxLength)
    throw new DomainError('message-length', `text of messageId ${messageId} has length ${length}`);
}

/**
 * Reads nothing, so one transaction can insert many, and checks no access.
 * Without `shouldOverwrite`, the commit fails if `message.id` exists.
 */
export function insertMessage(
  firestore: Firestore,
  transaction: Transaction,
  message: NewMessage,
  { shouldOverwrite = false } = {},
): void {
  const { id, kindFields, origin, content, history } = message;
  // Imported history is inserted again when its DM moves, with the edits that its author has made since.
  assertTextLength(id, content.text, origin === 'import' ? MAX_STORED_TEXT_LENGTH : MAX_MESSAGE_LENGTH);
  const reference = getMessageReference(firestore, { messageId: id, ...message });
  const document = { ...buildMessage(message, FieldValue.serverTimestamp()), ...history, ...kindFields, origin };
  if (shouldOverwrite) transaction.set(reference, document);
  else transaction.create(reference, document);
}

/**
 * Inserts a message by the caller, with the checks that the rules apply to a client's. Does nothing if
 * `location.messageId` exists, so a request can be repeated. `buildPayload` may read and then write.
 */
export async function postMessage(
  context: CallContext<Actor>,
  location: MessageLocation,
  buildPayload: (transaction: Transaction) => MessagePayload | Promise<MessagePayload>,
): Promise<void> {
  const { firestore, caller } = context;
  const { messageId, parentId } = location;
  const conversation = await loadWritableConversation(context, location);
  if (parentId === null) {
    assertCanPostTopLevel(caller, conversation);
  } else {
    const parent = await getMessageReference(firestore, { ...location, messageId: parentId }).get();
    if (parent.data()?.parentId !== null)
      throw new DomainError('not-found', `parentId ${parentId} is not a top-level message`);
  }
  await firestore.runTransaction(async (transaction) => {
    if ((await transaction.get(getMessageReference(firestore, location))).exists) return;
    const payload = await buildPayload(transaction);
    if (payload.isBroadcast) assertCanPostTopLevel(caller, conversation);
    insertMessage(firestore, transaction, { ...location, ...payload, id: messageId, authorId: caller.userId });
  });
}

/** `transaction` must have read the message and found it undeleted. */
export function editMessage(
  firestore: Firestore,
  transaction: Transaction,
  key: MessageKey,
  content: Pick<MessageContent, 'text' | 'mentions'>,
  appFields?: Pick<Message<'app'>, 'cards' | 'images'>,
): void {
  assertTextLength(key.messageId, content.text);
  const time = FieldValue.serverTimestamp();
  transaction.update(getMessageReference(firestore, key), {
    ...pick(content, ['text', 'mentions']),
    ...appFields,
    editedAt: time,
    updatedAt: time,
  });
}

/**
 * `message` must have been read through `transaction`. The tombstone makes devices drop their copy.
 * `shouldRemoveDocument` leaves none, except for a parent that still has replies.
 */
export function deleteMessage(
  firestore: Firestore,
  transaction: Transaction,
  workspaceId: string,
  { id, conversationId, deletedAt, replyCount = 0 }: Message,
  { shouldRemoveDocument = false } = {},
): void {
  const reference = getMessageReference(firestore, { workspaceId, conversationId, messageId: id });
  if (shouldRemoveDocument && replyCount === 0) transaction.delete(reference);
  else if (deletedAt === null)
    transaction.update(reference, buildDeletionChanges(FieldValue.serverTimestamp(), FieldValue.delete()));
}
