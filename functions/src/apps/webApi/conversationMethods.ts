// ─── conversationMethods ─────────────────────────────────────────────────────
// The Web API's `conversations.*`. An app finds only the conversations that it is in.

import { compact } from 'es-toolkit';
import { listPersonIds } from '@domain/apps/appId';
import {
  GENERAL_CHANNEL_ID,
  getConversationKey,
  getConversationsPath,
  getDirectPeerId,
  type Conversation,
} from '@domain/conversations/conversation';
import { getMessagesPath, type Message } from '@domain/messages/message';
import { getCollection } from '../../common/collections';
import { loadReadableConversation } from '../../conversations/conversationStore';
import { openDirectConversation } from '../../conversations/directConversations';
import { getMessageReference } from '../../messages/messageStore';
import { getText, listTexts, type JsonObject } from '../../slack/slackJson';
import { encodeEntities } from '../../slack/writeSlackContent';
import { getChannelType } from '../appEvents';
import { isHiddenFromToken, type AppContext } from '../appStore';
import { SlackError } from '../slackError';
import {
  convertMessages,
  convertToSeconds,
  findMessage,
  getCreationRange,
  getMicroseconds,
  parseTs,
} from '../slackMessages';
import { loadPage, parseFlag, parseId, requireConversation, type WebApiMethod } from './methodArguments';

const LISTED_TYPES = { channel: 'public_channel', group: 'private_channel', im: 'im', mpim: 'mpim' };

function convertConversation(conversation: Conversation, appId: string): JsonObject {
  const { id, name, topic, isPublic, memberIds, creatorId, createdAt, archivedAt } = conversation;
  const channelType = getChannelType(conversation);
  return {
    id,
    name: name ?? id,
    name_normalized: name ?? id,
    created: convertToSeconds(createdAt),
    creator: creatorId,
    user: getDirectPeerId(conversation, appId) ?? undefined,
    is_channel: conversation.type === 'channel',
    is_group: false,
    is_im: channelType === 'im',
    is_mpim: channelType === 'mpim',
    is_private: !isPublic,
    is_archived: archivedAt !== null,
    is_general: id === GENERAL_CHANNEL_ID,
    is_member: true,
    num_members: listPersonIds(memberIds).length,
    topic: { value: encodeEntities(topic) },
    purpose: { value: '' },
  };
}

function splitList(value: unknown): string[] {
  return Array.isArray(value) ? listTexts(value) : compact(getText(value).split(/[\s,]+/));
}

export async function openConversation(context: AppContext, userIds: string[]): Promise<Conversation> {
  const key = await openDirectConversation({ workspaceId: context.app.workspaceId, userIds }, context);
  return loadReadableConversation(context, key);
}

function parseBound(args: JsonObject, name: 'oldest' | 'latest'): number | null {
  const text = getText(args[name]);
  const microseconds = text === '' ? 0 : parseTs(text);
  if (microseconds === null) throw new SlackError(`invalid_ts_${name}`);
  return microseconds || null;
}

/** The top level, newest first, or the thread of `parent`, which is the first item of its first page. */
async function listMessages(
  context: AppContext,
  conversation: Conversation,
  parent: Message | null,
  args: JsonObject,
): Promise<JsonObject> {
  const { firestore } = context;
  const key = getConversationKey(conversation);
  const path = getMessagesPath(key);
  const [oldest, latest] = [parseBound(args, 'oldest'), parseBound(args, 'latest')];
  let query = getCollection(firestore, path)
    .where('parentId', '==', parent?.id ?? null)
    .orderBy('createdAt', parent ? 'asc' : 'desc');
  if (oldest !== null) query = query.where('createdAt', '>=', getCreationRange(oldest)[0]);
  if (latest !== null) query = query.where('createdAt', '<', getCreationRange(latest)[1]);
  const margin = parseFlag(args.inclusive) ? 0 : 1;
  const isListed = (message: Message): boolean =>
    !isHiddenFromToken(context, conversation, message.createdAt) &&
    (message.deletedAt === null || Boolean(message.replyCount)) &&
    getMicroseconds(message) >= (oldest ?? -Infinity) + margin &&
    getMicroseconds(message) <= (latest ?? Infinity) - margin;
  const { items, pageFields } = await loadPage(query, path, args, isListed);
  const messages = parent && getText(args.cursor) === '' ? [parent, ...items] : items;
  return { messages: await convertMessages(firestore, key, messages), ...pageFields };
}

export const conversationMethods: Record<string, WebApiMethod> = {
  'conversations.list': async ({ firestore, app }, args) => {
    const types = splitList(args.types || LISTED_TYPES.channel);
    if (types.some((type) => !Object.values(LISTED_TYPES).includes(type))) throw new SlackError('invalid_types');
    const path = getConversationsPath(app.workspaceId);
    const { items, pageFields } = await loadPage(
      getCollection(firestore, path).where('memberIds', 'array-contains', app.id),
      path,
      args,
      (conversation) =>
        types.includes(LISTED_TYPES[getChannelType(conversation)]) &&
        !(parseFlag(args.exclude_archived) && conversation.archivedAt !== null),
    );
    return { channels: items.map((conversation) => convertConversation(conversation, app.id)), ...pageFields };
  },

  'conversations.info': async (context, args) => ({
    channel: convertConversation(await requireConversation(context, args.channel), context.app.id),
  }),

  'conversations.history': async (context, args) =>
    listMessages(context, await requireConversation(context, args.channel), null, args),

  'conversations.replies': async (context, args) => {
    const conversation = await requireConversation(context, args.channel);
    const key = getConversationKey(conversation);
    const message = await findMessage(context.firestore, key, getText(args.ts));
    const parent = message?.parentId
      ? (await getMessageReference(context.firestore, { ...key, messageId: message.parentId }).get()).data()
      : message;
    if (!parent || isHiddenFromToken(context, conversation, parent.createdAt)) throw new SlackError('thread_not_found');
    return listMessages(context, conversation, parent, args);
  },

  'conversations.open': async (context, args) => {
    const userIds = splitList(args.users);
    if (userIds.length === 0 && !args.channel) throw new SlackError('users_list_not_supplied');
    if (!userIds.every(parseId)) throw new SlackError('user_not_found');
    const conversation = await (userIds.length > 0
      ? openConversation(context, userIds)
      : requireConversation(context, args.channel));
    return { channel: convertConversation(conversation, context.app.id) };
  },
};
