// ─── exportFiles ─────────────────────────────────────────────────────────────
// The files in the root directory of an export. A feature joins the export with one line in EXPORT_FILES.

import { stringify } from 'csv-stringify/sync';
import { uniq } from 'es-toolkit';
import { SECOND_MS } from '@domain/common/durations';
import { GENERAL_CHANNEL_ID } from '@domain/conversations/conversation';
import { getDecisionsPath } from '@domain/decisions/decision';
import { EMOJI_INDEX_ID, getEmojiImagesPath, getEmojiIndexPath } from '@domain/emoji/customEmoji';
import { getMeetingNotesPath, getNoteSectionsPath, getTranscriptSegmentsPath } from '@domain/notes/meetingNotes';
import { getSavedMessagesPath } from '@domain/saved/savedMessage';
import { getScheduledMessagesPath } from '@domain/scheduled/scheduledMessage';
import { getTasksPath, type Task } from '@domain/tasks/task';
import { getUserGroupsPath } from '@domain/userGroups/userGroup';
import { getMembersPath } from '@domain/workspaces/workspace';
import { getCollection } from '../common/collections';
import { loadDocumentsById } from '../common/loadDocumentsById';
import type { Chunks } from '../media/objectStreams';
import { loadNameLookup } from '../messages/loadNameLookup';
import { createMentionToken } from '@domain/messages/mentions';
import { encodeEntities, writeSlackContent } from '../slack/writeSlackContent';
import {
  formatIsoTime,
  formatJsonArray,
  iterateQuery,
  type ExportContext,
  type ExportedConversation,
  type Records,
} from './exportContext';

const CSV_COLUMNS = ['id', 'title', 'status', 'owner', 'creator', 'due', 'created', 'completed', 'description'];

type FileWriter = (context: ExportContext) => Chunks;

/** `listRecords` must yield only what the requester can read and, for a personal export, only their own. */
function createJsonFile(listRecords: (context: ExportContext) => Records): FileWriter {
  return (context) => formatJsonArray(listRecords(context));
}

function createConversationList(isListed: (conversation: ExportedConversation) => boolean): FileWriter {
  return createJsonFile(({ conversations }) =>
    conversations.filter(isListed).map(({ id, directory, createdAt, creatorId, archivedAt, memberIds, topic }) => ({
      id,
      name: directory,
      created: Math.floor(createdAt / SECOND_MS),
      creator: creatorId,
      is_archived: archivedAt !== null,
      is_general: id === GENERAL_CHANNEL_ID,
      members: memberIds,
      topic: { value: encodeEntities(topic) },
      purpose: { value: '' },
    })),
  );
}

/** A personal export names only the requester and the people of their DMs. */
async function* listUsers({
  firestore,
  workspaceId,
  requester,
  isPersonal,
  conversations,
}: ExportContext): AsyncGenerator<object> {
  const path = getMembersPath(workspaceId);
  const peerIds = conversations.flatMap(({ type, memberIds }) => (type === 'dm' ? memberIds : []));
  const members = isPersonal
    ? (await loadDocumentsById(firestore, path, uniq([requester.id, ...peerIds]))).values()
    : iterateQuery(getCollection(firestore, path));
  for await (const { id, displayName, email, jobTitle = '', role, status } of members) {
    const name = status === 'deleted' ? 'Deleted user' : displayName;
    const hasEmail = email !== '' && (!isPersonal || id === requester.id);
    const profile = { real_name: name, display_name: name, title: jobTitle, ...(hasEmail && { email }) };
    yield {
      id,
      name,
      real_name: name,
      deleted: status !== 'active',
      is_admin: role === 'admin',
      ...(role === 'guest' && { is_restricted: true }),
      is_bot: role === 'app',
      profile,
    };
  }
}

/** The requester's own tasks and, unless the export is personal, the shared tasks of its conversations. */
async function* listReadableTasks({
  firestore,
  workspaceId,
  requester,
  isPersonal,
  conversations,
}: ExportContext): AsyncGenerator<Task> {
  const tasks = getCollection(firestore, getTasksPath(workspaceId));
  const conversationIds = new Set(conversations.map(({ id }) => id));
  for await (const task of iterateQuery(
    isPersonal ? tasks.where('readerIds', 'array-contains', requester.id) : tasks,
  )) {
    const isShared = !task.isPrivate && conversationIds.has(task.sourceConversationId ?? '');
    if (isShared || task.readerIds.includes(requester.id)) yield task;
  }
}

async function* listDecisions({
  firestore,
  workspaceId,
  requester,
  isPersonal,
  conversations,
}: ExportContext): AsyncGenerator<object> {
  const conversationIds = new Set(conversations.map(({ id }) => id));
  for await (const decision of iterateQuery(getCollection(firestore, getDecisionsPath(workspaceId)))) {
    const { id, statement, authorId, creatorId, sourceConversationId } = decision;
    if (!conversationIds.has(sourceConversationId) || (isPersonal && ![authorId, creatorId].includes(requester.id)))
      continue;
    yield {
      id,
      statement,
      author_id: authorId,
      creator_id: creatorId,
      decided: formatIsoTime(decision.decidedAt),
      channel_id: sourceConversationId,
      message_id: decision.sourceMessageId,
      call_id: decision.sourceCallId,
      replaced_by_id: decision.replacedById,
    };
  }
}

async function* listTasks(context: ExportContext): AsyncGenerator<Record<string, string | null>> {
  const { firestore, workspaceId } = context;
  const names = new Map<string, string>();
  const loadName = async (userId: string): Promise<string> => {
    if (!names.has(userId))
      names.set(userId, (await loadNameLookup(firestore, workspaceId, [createMentionToken(userId)]))(userId) ?? '');
    return names.get(userId) ?? '';
  };
  for await (const task of listReadableTasks(context)) {
    yield {
      id: task.id,
      title: task.title,
      description: task.description,
      recurrence: task.recurrence,
      status: task.status,
      owner: await loadName(task.ownerId),
      owner_id: task.ownerId,
      creator: await loadName(task.creatorId),
      creator_id: task.creatorId,
      due: formatIsoTime(task.dueAt)?.slice(0, 10) ?? null,
      created: formatIsoTime(task.createdAt),
      completed: formatIsoTime(task.completedAt),
      channel_id: task.sourceConversationId,
      message_id: task.sourceMessageId,
    };
  }
}

/** The byte order mark makes Excel read UTF-8, and a value that a spreadsheet would evaluate gets an apostrophe. */
async function* formatTaskTable(context: ExportContext): AsyncGenerator<Buffer> {
  const options = { columns: CSV_COLUMNS, escape_formulas: true, record_delimiter: 'windows' };
  yield Buffer.from(stringify([], { ...options, bom: true, header: true }));
  for await (const task of listTasks(context)) yield Buffer.from(stringify([task], options));
}

async function* listNotes({
  firestore,
  workspaceId,
  requester,
  isPersonal,
  conversations,
}: ExportContext): AsyncGenerator<object> {
  const isExported = (authorId: string): boolean => !isPersonal || authorId === requester.id;
  for (const { id: conversationId, directory } of conversations) {
    // Sections can exist before their notes' document does.
    for (const reference of await getCollection(
      firestore,
      getMeetingNotesPath({ workspaceId, conversationId }),
    ).listDocuments()) {
      const key = { workspaceId, conversationId, callId: reference.id };
      const [notes, sectionSnapshot, segmentSnapshot] = await Promise.all([
        reference.get(),
        getCollection(firestore, getNoteSectionsPath(key)).get(),
        getCollection(firestore, getTranscriptSegmentsPath(key)).orderBy('startedAt').get(),
      ]);
      const sections = sectionSnapshot.docs
        .map((document) => document.data())
        .filter(({ id, body }) => body !== '' && isExported(id))
        .map(({ id, body, updatedAt }) => ({ user: id, text: body, updated: formatIsoTime(updatedAt) }));
      const transcript = segmentSnapshot.docs
        .map((document) => document.data())
        .filter(({ speakerId }) => isExported(speakerId))
        .map(({ speakerId, text, startedAt }) => ({ user: speakerId, text, time: formatIsoTime(startedAt) }));
      const summary = isPersonal ? null : (notes.data()?.summary ?? null);
      if (summary || sections.length > 0 || transcript.length > 0)
        yield { id: reference.id, channel_id: conversationId, channel: directory, summary, sections, transcript };
    }
  }
}

async function* listSavedMessages({ firestore, workspaceId, requester }: ExportContext): AsyncGenerator<object> {
  for await (const savedMessage of iterateQuery(
    getCollection(firestore, getSavedMessagesPath(workspaceId, requester.id)),
  ))
    yield {
      channel_id: savedMessage.conversationId,
      message_id: savedMessage.messageId,
      saved: formatIsoTime(savedMessage.savedAt),
      reminder: formatIsoTime(savedMessage.remindAt),
    };
}

async function* listScheduledMessages({ firestore, workspaceId, requester }: ExportContext): AsyncGenerator<object> {
  for await (const message of iterateQuery(
    getCollection(firestore, getScheduledMessagesPath(workspaceId, requester.id)),
  ))
    yield {
      channel_id: message.conversationId,
      text: writeSlackContent(message).text,
      file_names: message.attachments.map(({ name }) => name),
      send: formatIsoTime(message.sendAt),
    };
}

async function* listUserGroups({ firestore, workspaceId, isPersonal }: ExportContext): AsyncGenerator<object> {
  if (isPersonal) return;
  for await (const { id, handle, description, memberIds } of iterateQuery(
    getCollection(firestore, getUserGroupsPath(workspaceId)),
  ))
    yield { id, handle, description, users: memberIds };
}

async function* listCustomEmojis({ firestore, workspaceId, isPersonal }: ExportContext): AsyncGenerator<object> {
  if (isPersonal) return;
  const index = await getCollection(firestore, getEmojiIndexPath(workspaceId)).doc(EMOJI_INDEX_ID).get();
  for (const { name, imageId } of index.data()?.emojis ?? []) {
    const image = await getCollection(firestore, getEmojiImagesPath(workspaceId)).doc(imageId).get();
    yield { name, url: image.data()?.dataUrl };
  }
}

export const EXPORT_FILES: Record<string, FileWriter> = {
  'users.json': createJsonFile(listUsers),
  'channels.json': createConversationList(({ type, isPublic }) => type === 'channel' && isPublic),
  'groups.json': createConversationList(({ type, isPublic }) => type === 'channel' && !isPublic),
  'dms.json': createConversationList(({ type, memberIds }) => type === 'dm' && memberIds.length <= 2),
  'mpims.json': createConversationList(({ type, memberIds }) => type === 'dm' && memberIds.length > 2),
  'decisions.json': createJsonFile(listDecisions),
  'notes.json': createJsonFile(listNotes),
  'emoji.json': createJsonFile(listCustomEmojis),
  'usergroups.json': createJsonFile(listUserGroups),
  'scheduled.json': createJsonFile(listScheduledMessages),
  'saved.json': createJsonFile(listSavedMessages),
  'tasks.json': createJsonFile(listTasks),
  'tasks.csv': formatTaskTable,
};
