// ─── importedConversations ───────────────────────────────────────────────────
// Decides which conversation receives a Slack conversation's history, and which users become its members.

import { compact, difference, intersection, union, uniq, xor } from 'es-toolkit';
import { FieldValue, type Firestore, type Transaction } from 'firebase-admin/firestore';
import { hasPermission } from '@domain/access/permissions';
import type { CollectionPath } from '@domain/common/documents';
import {
  MAX_CHANNEL_COUNT,
  MAX_CHANNEL_TOPIC_LENGTH,
  MAX_DM_MEMBER_COUNT,
  type Conversation,
} from '@domain/conversations/conversation';
import type { SlackImport } from '@domain/imports/slackImport';
import { getMembersPath, WORKSPACES_PATH, type Member } from '@domain/workspaces/workspace';
import { getCollection, requireData } from '../common/collections';
import { hashText } from '../common/crypto';
import type { Dependencies } from '../common/dependencies';
import { loadDocumentsById } from '../common/loadDocumentsById';
import { getConversationReference, insertConversation, updateConversation } from '../conversations/conversationStore';
import { getDirectConversationId } from '../conversations/directConversations';
import { readMrkdwn } from '../slack/readMrkdwn';
import { parseLine, type ArchiveConversation, type ArchivePerson } from './archiveCatalog';
import type { Skip } from './archiveMessages';
import { convertChannelName, findAvailableName, listChannelsByName } from './channelNames';
import { getPersonId, loadImportedPeople, type ImportedPerson } from './importedPeople';

export interface ImportedConversation {
  id: string;
  conversationId: string;
  /** The id in Slack. */
  isPublic: boolean;
  /** The members of a channel that imports have handled. A later import does not add again one who has left. */
  personIds: string[];
  /** The imported users who become members when they claim their account. */
  pendingPersonIds: string[];
}

interface Resolution {
  /** Null if the conversation is skipped. */
  conversationId: string | null;
  skips: Skip[];
}

export function getImportedConversationsPath(workspaceId: string): CollectionPath<ImportedConversation> {
  return `${WORKSPACES_PATH}/${workspaceId}/importedConversations`;
}

/** A channel that has become private since an earlier import, or a DM with other people, is another conversation. */
export function getRecordId(
  { id, type, memberIds }: Pick<ArchiveConversation, 'id' | 'type' | 'memberIds'>,
  people: Map<string, ArchivePerson>,
): string {
  const personIds =
    type === 'direct' ? compact(memberIds.map((memberId) => people.get(memberId))).map(getPersonId) : [];
  return hashText([type, id, ...personIds.sort()].join('/')).slice(0, 32);
}

function getOwnConversationId(recordId: string): string {
  return `slack-${recordId}`;
}

/**
 * Membership in Slack grants access neither to a channel that has since become private, nor to any channel for a guest.
 */
export function canJoinThroughImport(
  member: Member | undefined,
  record: Pick<ImportedConversation, 'isPublic'>,
  channel: Pick<Conversation, 'isPublic'>,
): boolean {
  return member !== undefined && hasPermission(member, 'readPublicChannels') && record.isPublic === channel.isPublic;
}

/** A DM with a placeholder is read-only, so that it can move to its real id when the placeholder is claimed. */
export async function ensureDirectConversation(
  dependencies: Dependencies,
  transaction: Transaction,
  workspaceId: string,
  userIds: string[],
): Promise<string> {
  const { firestore } = dependencies;
  const memberIds = uniq(userIds).sort();
  const id = getDirectConversationId(memberIds);
  if ((await transaction.get(getConversationReference(firestore, { workspaceId, conversationId: id }))).exists)
    return id;
  const members = [
    ...(await loadDocumentsById(firestore, getMembersPath(workspaceId), memberIds, transaction)).values(),
  ];
  const hasDepartedMember = members.some(
    ({ status }) => status === 'placeholder' || (status !== 'active' && memberIds.length <= 2),
  );
  const fields = { id, workspaceId, name: null, topic: '', isPublic: false, creatorId: memberIds[0] ?? '' };
  insertConversation(dependencies, transaction, { ...fields, type: 'dm', memberIds, hasDepartedMember });
  return id;
}

function convertTopic(topic: string): string {
  const lines = readMrkdwn({ getUserId: () => undefined, getChannelName: () => undefined }, topic);
  const words = lines.map(({ spans }) =>
    spans.map(({ text, url }) => (url === null || url.endsWith(text) ? text : `${text} ${url}`)).join(''),
  );
  return parseLine(words.join(' '), MAX_CHANNEL_TOPIC_LENGTH);
}

/**
 * Merging must not expose either channel's private messages to additional users, so private channels need the same
 * members.
 */
async function findMergeTarget(
  firestore: Firestore,
  transaction: Transaction,
  workspaceId: string,
  source: ArchiveConversation,
  people: ImportedPerson[],
  channels: Conversation[],
): Promise<Conversation | undefined> {
  if (source.type === 'public') return channels.find(({ isPublic }) => isPublic);
  const userIds = people.map(({ accessUserId, placeholderId }) => accessUserId ?? placeholderId);
  const target = channels.find(
    ({ isPublic, memberIds }) => !isPublic && memberIds.length > 0 && xor(memberIds, userIds).length === 0,
  );
  if (!target) return undefined;
  const records = getCollection(firestore, getImportedConversationsPath(workspaceId));
  const { docs } = await transaction.get(records.where('conversationId', '==', target.id));
  return docs.some((record) => record.data().pendingPersonIds.length > 0) ? undefined : target;
}

/** The id that a public channel of the archive has, or gets when it is imported. */
export function findPublicChannelId(
  firestore: Firestore,
  workspaceId: string,
  slackId: string,
  name: string,
): Promise<string> {
  const recordId = getRecordId({ id: slackId, type: 'public', memberIds: [] }, new Map());
  const reference = getCollection(firestore, getImportedConversationsPath(workspaceId)).doc(recordId);
  return firestore.runTransaction(
    async (transaction) =>
      (await transaction.get(reference)).data()?.conversationId ??
      (await listChannelsByName(firestore, transaction, workspaceId, name)).find(({ isPublic }) => isPublic)?.id ??
      getOwnConversationId(recordId),
    { readOnly: true },
  );
}

async function resolveChannel(
  dependencies: Dependencies,
  transaction: Transaction,
  { workspaceId, creatorId: importerId }: SlackImport,
  source: ArchiveConversation,
  people: Map<string, ImportedPerson>,
  { id, record }: { id: string; record: ImportedConversation | undefined },
): Promise<Resolution> {
  const { firestore, clock } = dependencies;
  const description = `#${source.name}`;
  const listedPeople = compact(source.memberIds.map((slackId) => people.get(slackId)));
  const listedIds = listedPeople.map((person) => person.id);
  const handledIds = new Set(record?.personIds);
  const newPeople = listedPeople.filter((person) => !handledIds.has(person.id));
  const formerPendingIds = difference(record?.pendingPersonIds ?? [], listedIds);
  const accessUserIds = uniq(compact(newPeople.map(({ accessUserId }) => accessUserId)));
  const members = await loadDocumentsById(firestore, getMembersPath(workspaceId), accessUserIds, transaction);
  const originalName = convertChannelName(source.name);
  const sameNameChannels = record ? [] : await listChannelsByName(firestore, transaction, workspaceId, originalName);
  const existingConversation = record
    ? requireData(await transaction.get(getConversationReference(firestore, { workspaceId, ...record })))
    : await findMergeTarget(firestore, transaction, workspaceId, source, newPeople, sameNameChannels);
  const skips: Skip[] = [];
  const conversationId = existingConversation?.id ?? getOwnConversationId(id);
  const isPublic = source.type === 'public';
  const channel = existingConversation ?? { id: conversationId, isPublic };
  const memberIds = accessUserIds.filter((userId) => canJoinThroughImport(members.get(userId), { isPublic }, channel));

  if (existingConversation) {
    // An admin can write any archive, so an import grants only the access to a private channel that the admin could
    // grant in the app.
    const canAddMembers =
      existingConversation.isPublic || importerId === null || existingConversation.memberIds.includes(importerId);
    const hasUnlistedReader =
      difference(
        existingConversation.memberIds,
        listedPeople.map(({ accessUserId }) => accessUserId),
      ).length > 0 ||
      (formerPendingIds.length > 0 && !canAddMembers);
    if (!existingConversation.isPublic && hasUnlistedReader)
      return { conversationId: null, skips: [{ reason: 'membersDiffer', description }] };
    if (record && !canAddMembers && newPeople.length > 0)
      return { conversationId, skips: [{ reason: 'membersWithheld', description }] };
    const topic = record || existingConversation.topic !== '' ? existingConversation.topic : convertTopic(source.topic);
    updateConversation(dependencies, transaction, existingConversation, {
      topic,
      memberIds: union(existingConversation.memberIds, memberIds),
    });
  } else {
    const workspaceReference = getCollection(firestore, WORKSPACES_PATH).doc(workspaceId);
    if (requireData(await transaction.get(workspaceReference)).channelCount >= MAX_CHANNEL_COUNT)
      return { conversationId: null, skips: [{ reason: 'channelLimit', description }] };
    const name =
      sameNameChannels.length === 0
        ? originalName
        : await findAvailableName(firestore, transaction, {
            workspaceId,
            id: conversationId,
            name: originalName,
          });
    if (name !== originalName) skips.push({ reason: 'channelRenamed', description: `${description} → #${name}` });
    transaction.update(workspaceReference, { channelCount: FieldValue.increment(1) });
    insertConversation(dependencies, transaction, {
      id: conversationId,
      workspaceId,
      type: 'channel',
      name,
      topic: convertTopic(source.topic),
      isPublic,
      memberIds,
      creatorId: people.get(source.creatorId ?? '')?.accessUserId ?? '',
      archivedAt: source.isArchived ? clock.getTime() : null,
    });
  }
  const pendingIds = newPeople.filter(({ accessUserId }) => accessUserId === null).map((person) => person.id);
  transaction.set(getCollection(firestore, getImportedConversationsPath(workspaceId)).doc(id), {
    id,
    conversationId,
    isPublic,
    personIds: difference(union([...handledIds], listedIds), formerPendingIds),
    pendingPersonIds: union(intersection(record?.pendingPersonIds ?? [], listedIds), pendingIds),
  });
  return { conversationId, skips };
}

/** Creates or updates the conversation that receives `source`. Its people must have been registered. `isResolved` is true after its first batch. */
export function resolveConversation(
  dependencies: Dependencies,
  slackImport: SlackImport,
  source: ArchiveConversation,
  archivePeople: Map<string, ArchivePerson>,
  isResolved: boolean,
): Promise<Resolution> {
  const { firestore } = dependencies;
  const { workspaceId } = slackImport;
  const reference = getCollection(firestore, getImportedConversationsPath(workspaceId)).doc(
    getRecordId(source, archivePeople),
  );
  return firestore.runTransaction(async (transaction): Promise<Resolution> => {
    const record = (await transaction.get(reference)).data();
    if (record && (source.type === 'direct' || isResolved)) return { conversationId: record.conversationId, skips: [] };
    const namedPeople = [...source.memberIds, source.creatorId ?? ''].flatMap(
      (slackId) => archivePeople.get(slackId) ?? [],
    );
    const people = await loadImportedPeople(firestore, workspaceId, namedPeople, transaction);
    if (source.type !== 'direct')
      return resolveChannel(dependencies, transaction, slackImport, source, people, { id: reference.id, record });

    const userIds = compact(source.memberIds.map((id) => people.get(id))).map(
      (person) => person.accessUserId ?? person.placeholderId,
    );
    if (userIds.length === 0 || uniq(userIds).length > MAX_DM_MEMBER_COUNT)
      return { conversationId: null, skips: [{ reason: 'directMembersInvalid', description: source.name }] };
    const conversationId = await ensureDirectConversation(dependencies, transaction, workspaceId, userIds);
    transaction.set(reference, {
      id: reference.id,
      conversationId,
      isPublic: false,
      personIds: [],
      pendingPersonIds: [],
    });
    return { conversationId, skips: [] };
  });
}
