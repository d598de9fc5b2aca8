// ─── appMessages ─────────────────────────────────────────────────────────────
// Checks a Slack payload against Slack's limits, converts it, and posts it as an app's message.

import { randomUUID } from 'node:crypto';
import { attempt, sumBy } from 'es-toolkit';
import { MAX_DISPLAY_NAME_LENGTH } from '@domain/auth/user';
import { MINUTE_MS } from '@domain/common/durations';
import { truncateText } from '@domain/common/text';
import { idSchema } from '@domain/common/validation';
import { getConversationKey, getSummariesPath, type Conversation } from '@domain/conversations/conversation';
import { MAX_MENTION_COUNT } from '@domain/messages/mentions';
import { EMPTY_MESSAGE_CONTENT, type MessageKey } from '@domain/messages/message';
import { getMembersPath } from '@domain/workspaces/workspace';
import { loadDocumentsById } from '../common/loadDocumentsById';
import { createLocalRateLimiter } from '../common/rateLimit';
import { assertCanPost } from '../conversations/conversationStore';
import { insertMessage } from '../messages/messageWrites';
import { buildMessageParts, type MessagePart } from '../slack/buildMessageParts';
import { getLineText } from '../slack/markupLines';
import { readSlackLines } from '../slack/readSlackContent';
import { getText, type JsonObject } from '../slack/slackJson';
import { listImageSources, locateImages } from './appImages';
import type { AppContext } from './appStore';
import { SlackError } from './slackError';
import { findMessage } from './slackMessages';

const MAX_TEXT_LENGTH = 40_000;
const MAX_BLOCK_COUNT = 50;
const MAX_CARD_COUNT = 100;
/** Holds MAX_TEXT_LENGTH, and keeps the last character of each part's id a letter. */
const MAX_PART_COUNT = 20;

export const MAX_POSTS_PER_MINUTE = 120;

const countPost = createLocalRateLimiter({
  name: 'postAppMessage',
  maxAttemptCount: MAX_POSTS_PER_MINUTE,
  windowMs: MINUTE_MS,
});

/** A form, and some clients' JSON, carries a list as JSON text. */
function parseList(value: unknown, errorName: string): unknown[] | undefined {
  if (value === undefined || value === null || value === '') return undefined;
  const list = typeof value === 'string' ? attempt((): unknown => JSON.parse(value))[1] : value;
  if (!Array.isArray(list)) throw new SlackError(errorName);
  return list as unknown[];
}

/** Returns `fields` with `blocks` and `attachments` as lists or undefined. */
export function parsePayload(fields: JsonObject): JsonObject {
  const blocks = parseList(fields.blocks, 'invalid_blocks_format');
  const attachments = parseList(fields.attachments, 'invalid_attachments');
  if (getText(fields.text).length > MAX_TEXT_LENGTH) throw new SlackError('msg_too_long');
  if (blocks && blocks.length > MAX_BLOCK_COUNT) throw new SlackError('invalid_blocks');
  if (attachments && attachments.length > MAX_CARD_COUNT) throw new SlackError('too_many_attachments');
  return { ...fields, blocks, attachments, mrkdwn: fields.mrkdwn !== false && fields.mrkdwn !== 'false' };
}

/** `payload` is a result of `parsePayload`. Throws `no_text` rather than return no part. */
export async function readMessageParts({ firestore, app }: AppContext, payload: JsonObject): Promise<MessagePart[]> {
  const [userIds, channelIds] = [new Set<string>(), new Set<string>()];
  // The first pass collects the ids that the markup names. Without any, its result is final.
  let lines = readSlackLines(
    { getUserId: (id) => void userIds.add(id), getChannelName: (id) => void channelIds.add(id) },
    payload,
  );
  if (sumBy(lines, (line) => getLineText(line).length + 1) - 1 > MAX_TEXT_LENGTH) throw new SlackError('msg_too_long');
  if (userIds.size + channelIds.size > 0) {
    const listValidIds = (ids: Set<string>): string[] =>
      [...ids].filter((id) => idSchema.safeParse(id).success).slice(0, MAX_MENTION_COUNT);
    const [members, channels] = await Promise.all([
      loadDocumentsById(firestore, getMembersPath(app.workspaceId), listValidIds(userIds)),
      loadDocumentsById(firestore, getSummariesPath(app.workspaceId), listValidIds(channelIds)),
    ]);
    const getChannelName = (id: string): string | undefined =>
      (channels.get(id)?.isPublic && channels.get(id)?.name) || undefined;
    lines = readSlackLines(
      { getUserId: (id) => members.get(id)?.id, getChannelName, getConversationId: (id) => id },
      payload,
    );
  }
  const parts = buildMessageParts(lines);
  if (parts.length === 0) throw new SlackError('no_text');
  if (parts.length > MAX_PART_COUNT) throw new SlackError('msg_too_long');
  return parts;
}

/** The `ts` of a reply names its thread. */
async function findParentId(context: AppContext, conversation: Conversation, threadTs: string): Promise<string | null> {
  if (threadTs === '') return null;
  const message = await findMessage(context.firestore, getConversationKey(conversation), threadTs);
  if (!message) throw new SlackError('thread_not_found');
  return message.parentId ?? message.id;
}

export async function assertCanWrite(context: AppContext, conversation: Conversation): Promise<void> {
  await assertCanPost(context, conversation);
  countPost(`${context.app.id}:${conversation.id}`, context.clock.getTime());
}

/** Posts all parts or none, and resolves to the key of the first. `thread_ts` takes precedence over `defaultParentId`. */
export async function postAppMessage(
  context: AppContext,
  conversation: Conversation,
  fields: JsonObject,
  defaultParentId: string | null = null,
): Promise<MessageKey> {
  const { firestore, app } = context;
  const key = getConversationKey(conversation);
  const payload = parsePayload(fields);
  await assertCanWrite(context, conversation);
  const parts = await readMessageParts(context, payload);
  const parentId = (await findParentId(context, conversation, getText(payload.thread_ts))) ?? defaultParentId;
  const senderName = truncateText(getText(payload.username).replace(/\s+/g, ' ').trim(), MAX_DISPLAY_NAME_LENGTH);
  const imageSources = listImageSources(payload);
  // The parts share their creation time, so their ids order them.
  const idPrefix = randomUUID();
  const getPartId = (index: number): string => idPrefix + (10 + index).toString(36);
  await firestore.runTransaction((transaction) => {
    for (const [index, { text, mentions, cards }] of parts.entries()) {
      const images = locateImages(imageSources, text);
      insertMessage(firestore, transaction, {
        ...key,
        id: getPartId(index),
        parentId,
        authorId: app.id,
        origin: 'app',
        kindFields: { kind: 'app', senderName: senderName || null, cards, ...(images.length > 0 && { images }) },
        content: { ...EMPTY_MESSAGE_CONTENT, text, mentions },
      });
    }
    return Promise.resolve();
  });
  return { ...key, messageId: getPartId(0) };
}
