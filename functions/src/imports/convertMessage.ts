// ─── convertMessage ──────────────────────────────────────────────────────────
// Converts a message of an archive to the messages that are stored for it.

import { chunk, compact, isEqual, pick, range, union } from 'es-toolkit';
import { MAX_DISPLAY_NAME_LENGTH } from '@domain/auth/user';
import { MAX_EMOJI_NAME_LENGTH } from '@domain/emoji/customEmoji';
import { MAX_ATTACHMENT_COUNT } from '@domain/media/attachment';
import { EMPTY_MESSAGE_CONTENT, type ImportBase, type Message } from '@domain/messages/message';
import { canAddReaction } from '@domain/reactions/reactions';
import { hashText } from '../common/crypto';
import type { ImportedMessage } from '../derivedData/insertImportedMessages';
import { readSlackContent } from '../slack/readSlackContent';
import { convertShortName } from '@domain/emoji/shortNames';
import { getObject, getText, listObjects, listTexts } from '../slack/slackJson';
import { buildBroadcastCopy } from '../threads/broadcastCopies';
import { parseId, parseLine, parseTime, type ArchiveConversation, type ArchivePerson } from './archiveCatalog';
import type { ArchiveFile, ArchiveMessage } from './archiveMessages';
import { getAuthorId, type ImportedPerson } from './importedPeople';

const PART_NUMBER_LENGTH = 5;

export const EMPTY_IMPORT_BASE: ImportBase = {
  archiveTime: 0,
  editTime: null,
  partCount: 1,
  pinTime: null,
  reactions: {},
};

export interface ConversionContext {
  archiveTime: number;
  recordId: string;
  pins: ArchiveConversation['pins'];
  archivePeople: Map<string, ArchivePerson>;
  /** Contains every user that the message references, its author included. */
  people: Map<string, ImportedPerson>;
  getChannelName: (slackChannelId: string) => string | undefined;
  getConversationId: (slackChannelId: string) => string | undefined;
}

export interface ConvertedMessage {
  /** Several for a long text or many files, and none if no content remains. */
  parts: ImportedMessage[];
  files: (ArchiveFile & { id: string; messageId: string })[];
  base: ImportBase;
}

export function getPartId(messageId: string, index: number): string {
  return index === 0 ? messageId : `${messageId.slice(0, 100)}-${String(index).padStart(PART_NUMBER_LENGTH, '0')}`;
}

/** Represents a parent that is deleted or outside the archive. It is dropped if the parent is stored. */
export function buildParentStub(
  { id, createdAt }: { id: string; createdAt: number },
  authorId: string,
): ImportedMessage {
  const history = { createdAt, deletedAt: createdAt };
  return { id, authorId, parentId: null, kindFields: { kind: 'deleted' }, content: EMPTY_MESSAGE_CONTENT, history };
}

export function convertMessage(context: ConversionContext, message: ArchiveMessage): ConvertedMessage {
  const { id, createdAt, author, fields } = message;
  const placeholderIds = new Set<string>();
  const getUserId = (slackId: string | null): string | undefined => {
    const person = context.people.get(parseId(slackId) ?? '');
    if (person?.authorId === null) placeholderIds.add(person.placeholderId);
    return person && getAuthorId(person);
  };
  const authorId = getUserId(author.id);
  if (authorId === undefined) throw new Error(`The author ${author.id} of messageId ${id} is not registered`);

  const reactions: Message['reactions'] = {};
  for (const { name, users } of listObjects(fields.reactions)) {
    const emoji = convertShortName(parseLine(getText(name), MAX_EMOJI_NAME_LENGTH));
    const userIds = compact(listTexts(users).map(getUserId));
    if (userIds.length > 0 && canAddReaction(reactions, emoji))
      reactions[emoji] = union(reactions[emoji] ?? [], userIds);
  }
  const pinInfo = getObject(fields.pinned_info);
  const pin =
    context.pins.find(({ ts }) => ts === fields.ts) ??
    (listTexts(fields.pinned_to).length > 0 && {
      userId: getText(pinInfo.pinned_by),
      pinnedAt: parseTime(pinInfo.pinned_ts),
    });
  const pinFields = pin ? { pinnedById: getUserId(pin.userId) ?? authorId, pinnedAt: pin.pinnedAt || createdAt } : null;

  const registeredPerson = context.archivePeople.get(author.id);
  const senderName = parseLine(getText(fields.username), MAX_DISPLAY_NAME_LENGTH);
  const textParts = readSlackContent({ getUserId, ...context }, fields);
  // Files start at the first part, so an edit of the text never moves them.
  const fileGroups = chunk(message.files, MAX_ATTACHMENT_COUNT);
  const files = message.files.map((file, index) => ({
    ...file,
    // The ids of a message's files sort in their order.
    id: hashText(`${context.recordId}/${id}`).slice(0, 28) + String(index).padStart(PART_NUMBER_LENGTH, '0'),
    messageId: getPartId(id, Math.floor(index / MAX_ATTACHMENT_COUNT)),
  }));
  const partCount = Math.max(fileGroups.length, textParts.length);
  const editTime = parseTime(getObject(fields.edited).ts);
  const base = {
    archiveTime: context.archiveTime,
    editTime,
    partCount,
    pinTime: pinFields?.pinnedAt ?? null,
    reactions,
  };
  const hasBase = !isEqual({ ...base, archiveTime: 0 }, EMPTY_IMPORT_BASE);

  const parts = range(partCount).map((index): ImportedMessage => {
    const { text = '', mentions = [], cards = [] } = textParts[index] ?? {};
    const missingFiles = files
      .filter(({ messageId }) => messageId === getPartId(id, index))
      .map((file) => ({ id: file.id, name: file.name }));
    return {
      id: getPartId(id, index),
      authorId,
      parentId: message.parent?.id ?? null,
      kindFields:
        author.isApp || registeredPerson?.isApp
          ? {
              kind: 'app',
              cards,
              senderName: senderName === '' || senderName === registeredPerson?.name ? null : senderName,
            }
          : { kind: 'text' },
      content: {
        ...EMPTY_MESSAGE_CONTENT,
        text,
        mentions,
        quotedId: index === 0 ? parseId(fields.halyard_quoted_id) : null,
      },
      history: {
        createdAt,
        editedAt: editTime,
        ...(index === 0 && { reactions, ...pinFields, ...(hasBase && { importBase: base }) }),
        ...(missingFiles.length > 0 && { missingFiles }),
        ...(placeholderIds.size > 0 && { placeholderIds: [...placeholderIds] }),
      },
    };
  });
  const [reply] = parts;
  if (fields.subtype !== 'thread_broadcast' || !reply?.parentId || reply.kindFields.kind !== 'text')
    return { parts, files, base };
  const copy = {
    ...buildBroadcastCopy(id, reply.parentId, reply.content),
    authorId,
    history: pick(reply.history, ['createdAt', 'missingFiles', 'placeholderIds']),
  };
  return { parts: [{ ...reply, isBroadcast: true }, ...parts.slice(1), copy], files, base };
}
