// ─── convertMentions ─────────────────────────────────────────────────────────
// Replaces the typed names of format 1 by mention tokens, in messages and in every stored copy of their text.

import { escapeRegExp } from 'es-toolkit';
import type { DocumentData, Timestamp } from 'firebase-admin/firestore';
import type { MessagePreview } from '@domain/conversations/conversation';
import { encodeMentions } from '@domain/messages/encodeMentions';
import { getMessagesPath, type Message } from '@domain/messages/message';
import { buildMessagePreview } from '@domain/messages/messagePreview';
import { getMembersPath, type Member } from '@domain/workspaces/workspace';
import { getCollection } from '../common/collections';
import { loadDocumentsById } from '../common/loadDocumentsById';
import { migrateDocuments, type DocumentContext, type FieldConverter, type Migration } from './migration';

/** A client wrote `mentions`, so it can contain any value. */
const USER_ID_PATTERN = /^[a-z\d][\w-]{0,127}$/i;

function getWorkspaceId({ reference }: DocumentContext): string {
  return reference.path.split('/')[1] ?? '';
}

/** Whether `text` may name the member by a former surname, which a token for the first name would not replace. */
function mayContainFormerName(text: string, writtenAt: number, { displayName, updatedAt }: Member): boolean {
  const [firstName = '', ...otherNames] = displayName.split(' ').map(escapeRegExp);
  const pattern = new RegExp(`@${firstName} (?!${otherNames.join(' ')})\\p{Lu}\\p{Ll}`, 'u');
  return updatedAt > writtenAt && pattern.test(text);
}

/** Without `mentionIds`, which a forwarded or reported copy lacks, `text` can name any member. */
async function encodeText(
  text: string,
  writtenAt: number,
  mentionIds: string[] | null,
  context: DocumentContext,
): Promise<string> {
  if (!text.includes('@')) return text;
  const { firestore } = context.dependencies;
  const membersPath = getMembersPath(getWorkspaceId(context));
  const members = mentionIds
    ? [
        ...(
          await loadDocumentsById(
            firestore,
            membersPath,
            mentionIds.map(String).filter((id) => USER_ID_PATTERN.test(id)),
          )
        ).values(),
      ]
    : (await getCollection(firestore, membersPath).get()).docs.map((document) => document.data());
  const targets = members.filter(
    (member) => member.displayName !== '' && !mayContainFormerName(text, writtenAt, member),
  );
  const encodedText = encodeMentions(text, targets).text;
  // The nth occurrence of a shared name is the nth such person, unless that would omit one of them.
  const textWithPickedIds = encodeMentions(text, targets, mentionIds ?? []);
  return targets.every(({ userId }) => textWithPickedIds.mentions.includes(userId) || !encodedText.includes(userId))
    ? textWithPickedIds.text
    : encodedText;
}

export const convertMessageMentions: FieldConverter = async (data, context) => {
  const message = data as { text: string; mentions: string[]; createdAt: Timestamp; forwardedAuthorId?: string };
  const mentionIds = message.forwardedAuthorId === undefined ? message.mentions : null;
  const text = await encodeText(message.text, message.createdAt.toMillis(), mentionIds, context);
  return text === message.text ? null : { text };
};

const convertReports = migrateDocuments<{ messageCopy: { text: string } | null; createdAt: Timestamp }>(
  'reports',
  async ({ messageCopy, createdAt }, context) => {
    if (!messageCopy) return null;
    const text = await encodeText(messageCopy.text, createdAt.toMillis(), null, context);
    return text === messageCopy.text ? null : { 'messageCopy.text': text };
  },
);

async function loadMessage(
  context: DocumentContext,
  conversationId: string,
  messageId: string,
): Promise<Message | undefined> {
  const path = getMessagesPath({ workspaceId: getWorkspaceId(context), conversationId });
  return (await getCollection(context.dependencies.firestore, path).doc(messageId).get()).data();
}

async function loadNewestMessage(
  context: DocumentContext,
  conversationId: string,
  parentId: string | null,
): Promise<Message | undefined> {
  const path = getMessagesPath({ workspaceId: getWorkspaceId(context), conversationId });
  const { docs } = await getCollection(context.dependencies.firestore, path)
    .where('parentId', '==', parentId)
    .where('deletedAt', '==', null)
    .orderBy('createdAt', 'desc')
    .limit(1)
    .get();
  return docs[0]?.data();
}

/** `sourcesByField` maps each preview field of `data` to the message that it shows. */
function getPreviewChanges(
  data: DocumentData,
  sourcesByField: Record<string, Message | undefined>,
): DocumentData | null {
  const changes = Object.entries(sourcesByField).flatMap(([fieldName, message]): [string, string][] => {
    const preview = data[fieldName] as MessagePreview | null;
    if (!preview || message?.deletedAt !== null) return [];
    const { text } = buildMessagePreview(message);
    return text === preview.text ? [] : [[`${fieldName}.text`, text]];
  });
  return changes.length > 0 ? Object.fromEntries(changes) : null;
}

const convertSummaries = migrateDocuments('conversationSummaries', async (summary, context) =>
  getPreviewChanges(summary, { lastMessage: await loadNewestMessage(context, context.reference.id, null) }),
);

const convertThreads = migrateDocuments<{ conversationId: string; parentId: string }>(
  'threads',
  async (thread, context) =>
    getPreviewChanges(thread, {
      parentPreview: await loadMessage(context, thread.conversationId, thread.parentId),
      lastReply: await loadNewestMessage(context, thread.conversationId, thread.parentId),
    }),
);

const convertNotifications = migrateDocuments<{ preview?: MessagePreview; conversationId: string; targetId: string }>(
  'notifications',
  async (notification, context) => {
    const { preview, conversationId, targetId } = notification;
    return preview
      ? getPreviewChanges(notification, { preview: await loadMessage(context, conversationId, targetId) })
      : null;
  },
);

/** These read converted messages, so they follow the scan that applies `convertMessageMentions`. */
export const TEXT_COPY_MIGRATIONS: Migration[] = [
  convertReports,
  convertSummaries,
  convertThreads,
  convertNotifications,
];
