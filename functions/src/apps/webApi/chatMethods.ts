// ─── chatMethods ─────────────────────────────────────────────────────────────
// The Web API's `chat.*` and `reactions.add`.

import { getConversationKey, type Conversation } from '@domain/conversations/conversation';
import { getMessageLocation, type Message, type MessageKey } from '@domain/messages/message';
import { buildMessageLink } from '@domain/messages/messageLink';
import { hasReacted } from '@domain/reactions/reactions';
import { getMemberReference } from '../../access/members';
import { requireData } from '../../common/collections';
import { setReaction } from '../../messageActions/setReaction';
import { getMessageReference, requireUndeletedMessage } from '../../messages/messageStore';
import { deleteMessage, editMessage } from '../../messages/messageWrites';
import { convertShortName } from '@domain/emoji/shortNames';
import { getText, type JsonObject } from '../../slack/slackJson';
import { writeSlackContent } from '../../slack/writeSlackContent';
import { listImageSources, locateImages } from '../appImages';
import { assertCanWrite, parsePayload, postAppMessage, readMessageParts } from '../appMessages';
import type { AppContext } from '../appStore';
import { SlackError } from '../slackError';
import { convertMessages, formatTs } from '../slackMessages';
import { openConversation } from './conversationMethods';
import { findConversation, parseId, requireConversation, requireMessage, type WebApiMethod } from './methodArguments';

interface MessageTarget {
  conversation: Conversation;
  message: Message;
  key: MessageKey;
}

async function requireTarget(context: AppContext, channel: unknown, ts: unknown): Promise<MessageTarget> {
  const conversation = await requireConversation(context, channel);
  const message = await requireMessage(context, conversation, ts);
  return { conversation, message, key: { ...getConversationKey(conversation), messageId: message.id } };
}

async function describeMessage({ firestore }: AppContext, key: MessageKey): Promise<JsonObject> {
  const message = requireData(await getMessageReference(firestore, key).get());
  const [slackMessage] = await convertMessages(firestore, key, [message]);
  return { channel: key.conversationId, ts: formatTs(message), text: slackMessage?.text, message: slackMessage };
}

/** A user id as `channel` names the app's DM with that person. */
async function requireDestination(context: AppContext, channel: unknown): Promise<Conversation> {
  const conversation = await findConversation(context, channel);
  if (conversation) return conversation;
  const { firestore, app } = context;
  const userId = parseId(channel);
  if (!userId || !(await getMemberReference(firestore, { workspaceId: app.workspaceId, userId }).get()).exists)
    throw new SlackError('channel_not_found');
  return openConversation(context, [userId]);
}

export const chatMethods: Record<string, WebApiMethod> = {
  'chat.postMessage': async (context, args) =>
    describeMessage(context, await postAppMessage(context, await requireDestination(context, args.channel), args)),

  'chat.update': async (context, args) => {
    const { firestore, app } = context;
    const { conversation, message, key } = await requireTarget(context, args.channel, args.ts);
    if (message.authorId !== app.id || message.kind !== 'app') throw new SlackError('cant_update_message');
    await assertCanWrite(context, conversation);
    // As in Slack, omitted attachments stay, and so does the body unless `text` or `blocks` replaces it.
    const storedContent = writeSlackContent(message, message.cards);
    const { text, blocks, attachments = storedContent.attachments, mrkdwn } = parsePayload(args);
    const payload = {
      ...(text === undefined && blocks === undefined ? storedContent : { text, blocks }),
      attachments,
      mrkdwn,
    };
    const [part, ...otherParts] = await readMessageParts(context, payload);
    if (!part || otherParts.length > 0) throw new SlackError('msg_too_long');
    await firestore.runTransaction(async (transaction) => {
      const currentMessage = requireUndeletedMessage(await transaction.get(getMessageReference(firestore, key)));
      const storedImages = (currentMessage.kind === 'app' && currentMessage.images) || [];
      const images = locateImages([...storedImages, ...listImageSources(payload)], part.text);
      editMessage(firestore, transaction, key, part, { cards: part.cards, images });
    });
    return describeMessage(context, key);
  },

  'chat.delete': async (context, args) => {
    const { firestore, app } = context;
    const { message, key } = await requireTarget(context, args.channel, args.ts);
    if (message.authorId !== app.id) throw new SlackError('cant_delete_message');
    await firestore.runTransaction(async (transaction) => {
      const currentMessage = requireUndeletedMessage(await transaction.get(getMessageReference(firestore, key)));
      deleteMessage(firestore, transaction, app.workspaceId, currentMessage);
    });
    return { channel: key.conversationId, ts: formatTs(message) };
  },

  'chat.getPermalink': async (context, args) => {
    const { message, key } = await requireTarget(context, args.channel, args.message_ts);
    const location = getMessageLocation(key.workspaceId, message);
    return { channel: key.conversationId, permalink: buildMessageLink(context.getAppSettings().WEB_URL, location) };
  },

  'reactions.add': async (context, args) => {
    const { message, key } = await requireTarget(context, args.channel, args.timestamp);
    const emoji = convertShortName(getText(args.name).replace(/^:|:$/g, ''));
    if (emoji.startsWith(':')) throw new SlackError('invalid_name');
    if (hasReacted(message.reactions, emoji, context.app.id)) throw new SlackError('already_reacted');
    await setReaction({ ...key, emoji, isActive: true }, context);
    return {};
  },
};
