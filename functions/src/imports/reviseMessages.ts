// ─── reviseMessages ──────────────────────────────────────────────────────────
// Applies to imported messages what has changed in Slack since their import: a three-way merge against `importBase`,
// in which a change made in Halyard wins. The message trigger updates what is derived from an edited text.

import { chunk, compact, difference, isEqual, pick, pickBy, range, union } from 'es-toolkit';
import { FieldValue, type Firestore, type Transaction } from 'firebase-admin/firestore';
import type { ConversationKey } from '@domain/conversations/conversation';
import { getMessagesPath, type ImportBase, type Message } from '@domain/messages/message';
import { canAddReaction } from '@domain/reactions/reactions';
import { loadDocumentsById } from '../common/loadDocumentsById';
import type { ImportedMessage } from '../derivedData/insertImportedMessages';
import { getMessageReference } from '../messages/messageStore';
import { deleteMessage } from '../messages/messageWrites';
import { EMPTY_IMPORT_BASE, getPartId } from './convertMessage';

const PAGE_SIZE = 50;

/** What an archive says about one message. A field of `base` that is absent is unchanged. */
export interface Revision {
  id: string;
  base: Partial<ImportBase> & Pick<ImportBase, 'archiveTime'>;
  pinnedById: string | undefined;
  placeholderIds: string[];
  parts: ImportedMessage[];
}

/** An older archive is applied only for an edit, which has a time of its own. Returns null if nothing has changed. */
function getNextBase(storedMessage: Message | undefined, revision: Revision): ImportBase | null {
  if (storedMessage?.origin !== 'import' || storedMessage.deletedAt !== null) return null;
  const base = storedMessage.importBase ?? EMPTY_IMPORT_BASE;
  const archiveBase = { ...base, ...revision.base };
  const nextBase = {
    ...base,
    ...(archiveBase.archiveTime >= base.archiveTime && pick(archiveBase, ['reactions', 'pinTime'])),
    ...((archiveBase.editTime ?? 0) > (base.editTime ?? 0) && pick(archiveBase, ['editTime', 'partCount'])),
  };
  return isEqual(nextBase, base)
    ? null
    : { ...nextBase, archiveTime: Math.max(base.archiveTime, archiveBase.archiveTime) };
}

function mergeReactions(
  storedReactions: Message['reactions'],
  base: ImportBase,
  nextBase: ImportBase,
): Message['reactions'] {
  const subtractReactions = (left: ImportBase, right: ImportBase, emoji: string): string[] =>
    difference(left.reactions[emoji] ?? [], right.reactions[emoji] ?? []);
  const reactions = Object.fromEntries(
    Object.entries(storedReactions).map(([emoji, userIds]) => [
      emoji,
      difference(userIds, subtractReactions(base, nextBase, emoji)),
    ]),
  );
  for (const emoji of Object.keys(nextBase.reactions)) {
    if (canAddReaction(reactions, emoji))
      reactions[emoji] = union(reactions[emoji] ?? [], subtractReactions(nextBase, base, emoji));
  }
  return pickBy(reactions, (userIds) => userIds.length > 0) as Message['reactions'];
}

/** A pin that was made in Halyard has another time than the base's, and stays. */
function mergePin({ pinnedAt }: Message, base: ImportBase, { pinTime }: ImportBase, { pinnedById }: Revision): object {
  if (pinTime !== null && base.pinTime === null && pinnedAt === undefined)
    return { pinnedById, pinnedAt: new Date(pinTime) };
  const isUnpinned = pinTime === null && pinnedAt === base.pinTime;
  return isUnpinned ? { pinnedById: FieldValue.delete(), pinnedAt: FieldValue.delete() } : {};
}

function listPartIds(id: string, { partCount }: ImportBase): string[] {
  return range(partCount).map((index) => getPartId(id, index));
}

/** A part without a document is left to insertImportedMessages. */
function writeEdit(
  firestore: Firestore,
  transaction: Transaction,
  key: ConversationKey,
  storedParts: Message[],
  { parts, base: { editTime }, placeholderIds }: Revision,
): void {
  for (const storedMessage of storedParts) {
    const part = parts.find(({ id }) => id === storedMessage.id);
    if (!part && storedMessage.attachments.length === 0 && !storedMessage.missingFiles) {
      deleteMessage(firestore, transaction, key.workspaceId, storedMessage);
      continue;
    }
    const { text = '', mentions = [] } = part?.content ?? {};
    transaction.update(getMessageReference(firestore, { ...key, messageId: storedMessage.id }), {
      // A part that an earlier edit deleted returns when the text grows again.
      ...(storedMessage.kind === 'deleted' || storedMessage.kind === part?.kindFields.kind ? part?.kindFields : {}),
      deletedAt: null,
      text,
      mentions,
      ...(placeholderIds.length > 0 && { placeholderIds: FieldValue.arrayUnion(...placeholderIds) }),
      editedAt: new Date(editTime ?? 0),
      updatedAt: FieldValue.serverTimestamp(),
    });
  }
}

/** Resolves to the messages that changed, with their `editedAt` afterwards. */
async function revisePage(
  firestore: Firestore,
  transaction: Transaction,
  key: ConversationKey,
  page: Revision[],
  previousMessages: Map<string, Message>,
): Promise<Pick<Message, 'id' | 'editedAt'>[]> {
  const listIds = ({ id, parts }: Revision): string[] =>
    union(
      listPartIds(id, previousMessages.get(id)?.importBase ?? EMPTY_IMPORT_BASE),
      parts.map((part) => part.id),
    );
  const messages = await loadDocumentsById(firestore, getMessagesPath(key), page.flatMap(listIds), transaction);
  return page.flatMap((revision) => {
    const { id, placeholderIds } = revision;
    const storedMessage = messages.get(id);
    const nextBase = getNextBase(storedMessage, revision);
    if (!storedMessage || !nextBase) return [];
    const base = storedMessage.importBase ?? EMPTY_IMPORT_BASE;
    const isEdited =
      nextBase.editTime !== base.editTime &&
      compact(listPartIds(id, base).map((partId) => messages.get(partId))).every(
        ({ editedAt, deletedAt }) => editedAt === base.editTime && deletedAt === null,
      );
    const importBase = isEdited ? nextBase : { ...nextBase, ...pick(base, ['editTime', 'partCount']) };
    if (isEqual({ ...importBase, archiveTime: base.archiveTime }, base)) return [];
    if (isEdited)
      writeEdit(
        firestore,
        transaction,
        key,
        compact(listIds(revision).map((partId) => messages.get(partId))),
        revision,
      );
    const reactions = mergeReactions(storedMessage.reactions, base, nextBase);
    const pinChanges = mergePin(storedMessage, base, nextBase, revision);
    transaction.update(getMessageReference(firestore, { ...key, messageId: id }), {
      ...pinChanges,
      reactions,
      importBase: { ...importBase },
      ...(placeholderIds.length > 0 && { placeholderIds: FieldValue.arrayUnion(...placeholderIds) }),
      updatedAt: FieldValue.serverTimestamp(),
    });
    const hasChanged = isEdited || !isEqual(reactions, storedMessage.reactions) || 'pinnedAt' in pinChanges;
    return hasChanged ? { id, editedAt: isEdited ? nextBase.editTime : storedMessage.editedAt } : [];
  });
}

/** Resolves to the number of messages that changed, and to those that are stored, with their current `editedAt`. */
export async function reviseMessages(
  firestore: Firestore,
  key: ConversationKey,
  revisions: Revision[],
): Promise<{ updatedCount: number; storedMessages: Map<string, Message> }> {
  const storedMessages = await loadDocumentsById(
    firestore,
    getMessagesPath(key),
    revisions.map(({ id }) => id),
  );
  const changedRevisions = revisions.filter((revision) => getNextBase(storedMessages.get(revision.id), revision));
  let updatedCount = 0;
  for (const page of chunk(changedRevisions, PAGE_SIZE)) {
    const updates = await firestore.runTransaction((transaction) =>
      revisePage(firestore, transaction, key, page, storedMessages),
    );
    updatedCount += updates.length;
    for (const { id, editedAt } of updates) {
      const storedMessage = storedMessages.get(id);
      if (storedMessage) storedMessages.set(id, { ...storedMessage, editedAt });
    }
  }
  return { updatedCount, storedMessages };
}
