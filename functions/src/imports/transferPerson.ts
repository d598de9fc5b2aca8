// ─── transferPerson ──────────────────────────────────────────────────────────
// Transfers a placeholder's channels, messages and DMs to the member who has claimed it, in bounded steps.

import { groupBy, mapValues, pick, pickBy, union, uniq, without } from 'es-toolkit';
import { FieldValue } from 'firebase-admin/firestore';
import { getConversationMembershipsPath, getConversationsPath } from '@domain/conversations/conversation';
import { getDecisionsPath } from '@domain/decisions/decision';
import { createMentionToken } from '@domain/messages/mentions';
import { getMessagesPath, type Message } from '@domain/messages/message';
import { getSavedMessagesPath } from '@domain/saved/savedMessage';
import { getTasksPath } from '@domain/tasks/task';
import { getMemberReference } from '../access/members';
import { getCollection, getCollectionGroup, requireData } from '../common/collections';
import type { Dependencies } from '../common/dependencies';
import { listAudienceIds } from '../conversations/audiences';
import { getConversationReference, getSummaryReference, updateConversation } from '../conversations/conversationStore';
import { insertImportedMessages, type ImportedMessage } from '../derivedData/insertImportedMessages';
import { getAttachmentReference } from '../media/attachmentStore';
import { getMessageReference } from '../messages/messageStore';
import { rebuildSummary } from '../messages/updateSummary';
import { getSearchEntriesPath, getSearchEntryId } from '../search/searchEntry';
import { replaceMessageEntries } from '../search/searchIndex';
import { getThreadReference } from '../threads/threadFollowers';
import { rebuildThread } from '../threads/updateThread';
import { findAvailableName } from './channelNames';
import { canJoinThroughImport, ensureDirectConversation, getImportedConversationsPath } from './importedConversations';
import { getImportedPeoplePath, type ImportedPerson } from './importedPeople';

const PAGE_SIZE = 100;

/** Resolves to whether it found work. */
type TransferStep = (dependencies: Dependencies, workspaceId: string, person: ImportedPerson) => Promise<boolean>;

const joinChannels: TransferStep = async (dependencies, workspaceId, { id: personId, accessUserId: userId }) => {
  if (userId === null) return false;
  const { firestore } = dependencies;
  const records = getCollection(firestore, getImportedConversationsPath(workspaceId));
  const { docs } = await records.where('pendingPersonIds', 'array-contains', personId).limit(PAGE_SIZE).get();
  for (const record of docs) {
    await firestore.runTransaction(async (transaction) => {
      const member = (await transaction.get(getMemberReference(firestore, { workspaceId, userId }))).data();
      const channel = (
        await transaction.get(getConversationReference(firestore, { workspaceId, ...record.data() }))
      ).data();
      if (channel?.name && canJoinThroughImport(member, record.data(), channel)) {
        // A private channel without members does not reserve its name.
        const isNameReserved = channel.isPublic || channel.memberIds.length > 0;
        const name = isNameReserved
          ? channel.name
          : await findAvailableName(firestore, transaction, { ...channel, name: channel.name });
        updateConversation(dependencies, transaction, channel, { name, memberIds: union(channel.memberIds, [userId]) });
      }
      transaction.update(record.ref, { pendingPersonIds: FieldValue.arrayRemove(personId) });
    });
  }
  return docs.length > 0;
};

/**
 * A message keeps the placeholder in `placeholderIds` until its derived data has been updated, so a step can be
 * repeated.
 */
const transferMessages: TransferStep = async (dependencies, workspaceId, { placeholderId, authorId: userId }) => {
  if (userId === null) return false;
  const { firestore } = dependencies;
  const query = getCollectionGroup<Message>(firestore, 'messages').where(
    'placeholderIds',
    'array-contains',
    placeholderId,
  );
  const references = (await query.limit(PAGE_SIZE).get()).docs.map(({ ref }) => ref);
  if (references.length === 0) return false;
  const replaceId = (id: string): string => (id === placeholderId ? userId : id);
  const replaceReactions = ({ reactions }: Pick<Message, 'reactions'>): Message['reactions'] =>
    mapValues(reactions, (userIds) => uniq(userIds.map(replaceId)));
  const messages = await firestore.runTransaction(async (transaction) =>
    (await transaction.getAll(...references)).flatMap((snapshot) => {
      const message = snapshot.data();
      if (!message) return [];
      const authorId = replaceId(message.authorId);
      transaction.update(snapshot.ref, {
        authorId,
        text: message.text.replaceAll(createMentionToken(placeholderId), createMentionToken(userId)),
        mentions: uniq(message.mentions.map(replaceId)),
        reactions: replaceReactions(message),
        ...(message.importBase && {
          importBase: { ...message.importBase, reactions: replaceReactions(message.importBase) },
        }),
        ...(message.pinnedById === placeholderId && { pinnedById: userId }),
        updatedAt: FieldValue.serverTimestamp(),
      });
      for (const attachmentId of message.attachmentIds)
        transaction.update(getAttachmentReference(firestore, { workspaceId, attachmentId }), { uploaderId: authorId });
      return { ...message, authorId };
    }),
  );
  for (const [conversationId, group] of Object.entries(groupBy(messages, (message) => message.conversationId))) {
    const key = { workspaceId, conversationId };
    const threads = groupBy(
      group.filter(({ parentId, replyCount }) => parentId !== null || replyCount !== undefined),
      ({ id, parentId }) => parentId ?? id,
    );
    await Promise.all(group.map(({ id }) => replaceMessageEntries(dependencies, { ...key, messageId: id })));
    await Promise.all(
      Object.entries(threads).map(([parentId, threadMessages]) =>
        rebuildThread(
          firestore,
          { ...key, parentId },
          { participantIds: threadMessages.map(({ authorId }) => authorId) },
        ),
      ),
    );
    await rebuildSummary(firestore, key, {});
  }
  await firestore.runTransaction(async (transaction) => {
    for (const snapshot of await transaction.getAll(...references)) {
      const placeholderIds = snapshot.data()?.placeholderIds;
      if (placeholderIds) transaction.update(snapshot.ref, { placeholderIds: without(placeholderIds, placeholderId) });
    }
  });
  return true;
};

function convertToImported(message: Message): ImportedMessage {
  const { id, authorId, parentId, createdAt } = message;
  const annotations = pick(message, [
    'editedAt',
    'deletedAt',
    'reactions',
    'pinnedById',
    'pinnedAt',
    'missingFiles',
    'placeholderIds',
    'importBase',
    'tasks',
    'decision',
  ]);
  return {
    id,
    authorId,
    parentId,
    isBroadcast: message.isBroadcast,
    kindFields:
      message.kind === 'broadcast'
        ? pick(message, ['kind', 'broadcastSource'])
        : message.kind === 'poll'
          ? pick(message, ['kind', 'poll', 'votes'])
          : message.kind === 'app'
            ? pick(message, ['kind', 'senderName', 'cards'])
            : { kind: message.kind === 'deleted' ? 'deleted' : 'text' },
    content: pick(message, ['text', 'quotedId', 'mentions', 'attachmentIds', 'attachments']),
    history: { ...pickBy(annotations, (value) => value !== undefined), createdAt },
  };
}

/** Updates the tasks, decisions and saved messages of a moved DM to its new id. */
async function moveReferences(
  { firestore }: Dependencies,
  workspaceId: string,
  sourceId: string,
  targetId: string,
): Promise<void> {
  const batch = firestore.batch();
  const target = requireData(
    await getConversationReference(firestore, { workspaceId, conversationId: targetId }).get(),
  );
  for (const path of [getTasksPath(workspaceId), getDecisionsPath(workspaceId)]) {
    for (const record of (await firestore.collection(path).where('sourceConversationId', '==', sourceId).get()).docs) {
      const audienceIds = record.get('isPrivate') ? [] : listAudienceIds(target);
      batch.update(record.ref, { sourceConversationId: targetId, audienceIds });
    }
  }
  const { memberIds } = target;
  for (const userId of memberIds) {
    const savedMessages = firestore.collection(getSavedMessagesPath(workspaceId, userId));
    for (const savedMessageSnapshot of (await savedMessages.where('conversationId', '==', sourceId).get()).docs)
      batch
        .set(savedMessages.doc(savedMessageSnapshot.id.replace(sourceId, targetId)), {
          ...savedMessageSnapshot.data(),
          conversationId: targetId,
        })
        .delete(savedMessageSnapshot.ref);
  }
  await batch.commit();
}

const continueDirectMove: TransferStep = async (dependencies, workspaceId, { id: personId, directMove }) => {
  if (!directMove) return false;
  const { firestore } = dependencies;
  const source = { workspaceId, conversationId: directMove.sourceId };
  const target = { workspaceId, conversationId: directMove.targetId };
  const { docs } = await getCollection(firestore, getMessagesPath(source)).orderBy('createdAt').limit(PAGE_SIZE).get();
  const messages = docs.map((document) => document.data());
  await insertImportedMessages(dependencies, target, messages.map(convertToImported));
  const batch = firestore.batch();
  for (const message of messages) {
    // The message trigger ignores a removal from a conversation without a summary.
    batch.delete(getMessageReference(firestore, { ...source, messageId: message.id }));
    batch.delete(firestore.collection(getSearchEntriesPath(workspaceId)).doc(getSearchEntryId(message, 'message', 0)));
    if (message.replyCount !== undefined)
      batch.delete(getThreadReference(firestore, { ...source, parentId: message.id }));
    for (const attachmentId of message.attachmentIds)
      batch.update(getAttachmentReference(firestore, { workspaceId, attachmentId }), {
        conversationId: target.conversationId,
      });
  }
  if (messages.length < PAGE_SIZE) {
    await moveReferences(dependencies, workspaceId, directMove.sourceId, directMove.targetId);
    batch.update(firestore.collection(getImportedPeoplePath(workspaceId)).doc(personId), { directMove: null });
  }
  await batch.commit();
  return true;
};

/** A DM's id is a hash of its members, so its messages move to another DM, which may exist. The source closes first. */
const startDirectMove: TransferStep = async (
  dependencies,
  workspaceId,
  { id: personId, placeholderId, accessUserId },
) => {
  if (accessUserId === null) return false;
  const { firestore } = dependencies;
  const query = getCollection(firestore, getConversationsPath(workspaceId)).where(
    'memberIds',
    'array-contains',
    placeholderId,
  );
  return firestore.runTransaction(async (transaction) => {
    const [snapshot] = (await transaction.get(query.limit(1))).docs;
    if (!snapshot) return false;
    const { id: sourceId, memberIds } = snapshot.data();
    const records = await transaction.get(
      firestore.collection(getImportedConversationsPath(workspaceId)).where('conversationId', '==', sourceId),
    );
    const targetId = await ensureDirectConversation(dependencies, transaction, workspaceId, [
      ...without(memberIds, placeholderId),
      accessUserId,
    ]);
    for (const { ref } of records.docs) transaction.update(ref, { conversationId: targetId });
    for (const userId of memberIds)
      transaction.delete(firestore.collection(getConversationMembershipsPath(workspaceId, userId)).doc(sourceId));
    transaction.delete(snapshot.ref).delete(getSummaryReference(firestore, { workspaceId, conversationId: sourceId }));
    transaction.update(firestore.collection(getImportedPeoplePath(workspaceId)).doc(personId), {
      directMove: { sourceId, targetId },
    });
    return true;
  });
};

/** Runs one step for one person of the workspace, and resolves to false if no transfer is pending. */
export async function runTransferStep(dependencies: Dependencies, workspaceId: string): Promise<boolean> {
  const people = getCollection(dependencies.firestore, getImportedPeoplePath(workspaceId));
  // A move ends before another begins, which could have the first one's target as its source.
  const [pendingMoveSnapshot] = (await people.orderBy('directMove.sourceId').limit(1).get()).docs;
  const snapshot = pendingMoveSnapshot ?? (await people.where('isTransferPending', '==', true).limit(1).get()).docs[0];
  if (!snapshot) return false;
  for (const runStep of [continueDirectMove, joinChannels, transferMessages, startDirectMove])
    if (await runStep(dependencies, workspaceId, snapshot.data())) return true;
  await dependencies.firestore.runTransaction(async (transaction) => {
    // A claim during this step needs another pass.
    if (!(await transaction.get(snapshot.ref)).updateTime?.isEqual(snapshot.updateTime)) return;
    transaction.update(snapshot.ref, { isTransferPending: false });
    // Lists of people omit a member without these fields. Forwarded copies still show its name.
    const placeholder = getMemberReference(dependencies.firestore, {
      workspaceId,
      userId: snapshot.data().placeholderId,
    });
    transaction.update(placeholder, { nameKeys: FieldValue.delete(), sortName: FieldValue.delete() });
  });
  return true;
}
