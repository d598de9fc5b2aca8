// ─── methodArguments ─────────────────────────────────────────────────────────
// The arguments that Web API methods share: a channel, a message, a flag and a page.

import { clamp } from 'es-toolkit';
import type { DocumentData, Query } from 'firebase-admin/firestore';
import { canReadConversation } from '@domain/access/conversationAccess';
import { idSchema } from '@domain/common/validation';
import {
  channelNameSchema,
  getConversationKey,
  getConversationsPath,
  type Conversation,
} from '@domain/conversations/conversation';
import type { Message } from '@domain/messages/message';
import { getCollection } from '../../common/collections';
import { getText, type JsonObject } from '../../slack/slackJson';
import { isHiddenFromToken, type AppContext } from '../appStore';
import { SlackError } from '../slackError';
import { findMessage } from '../slackMessages';

const DEFAULT_PAGE_SIZE = 100;
const MAX_PAGE_SIZE = 1000;
/** Fills a page despite a few documents that are not listed, and shows whether another page follows. */
const EXTRA_READ_COUNT = 20;

/** Resolves to the fields of the response beside `ok`. */
export type WebApiMethod = (context: AppContext, args: JsonObject) => Promise<JsonObject>;

export function parseFlag(value: unknown): boolean {
  return ['true', '1'].includes(String(value).toLowerCase());
}

export function parseId(value: unknown): string | undefined {
  return idSchema.safeParse(getText(value).trim()).data;
}

/** `channel` is an id or a name. Null if it names nothing, and `not_in_channel` for a public channel without the app. */
export async function findConversation(context: AppContext, channel: unknown): Promise<Conversation | null> {
  const { firestore, app, caller } = context;
  const conversations = getCollection(firestore, getConversationsPath(app.workspaceId));
  const [id, name] = [parseId(channel), channelNameSchema.safeParse(getText(channel)).data];
  const idMatch = id === undefined ? undefined : (await conversations.doc(id).get()).data();
  const candidates =
    idMatch || name === undefined
      ? [idMatch]
      : (await conversations.where('name', '==', name).get()).docs.map((document) => document.data());
  const conversation = candidates.find((candidate) => candidate && canReadConversation(caller.member, candidate));
  if (!conversation && candidates.some((candidate) => candidate?.isPublic)) throw new SlackError('not_in_channel');
  return conversation ?? null;
}

export async function requireConversation(context: AppContext, channel: unknown): Promise<Conversation> {
  const conversation = await findConversation(context, channel);
  if (!conversation) throw new SlackError('channel_not_found');
  return conversation;
}

export async function requireMessage(context: AppContext, conversation: Conversation, ts: unknown): Promise<Message> {
  const message = await findMessage(context.firestore, getConversationKey(conversation), getText(ts));
  if (message?.deletedAt !== null || isHiddenFromToken(context, conversation, message.createdAt))
    throw new SlackError('message_not_found');
  return message;
}

interface Page<Model> {
  items: Model[];
  pageFields: { has_more: boolean; response_metadata: { next_cursor: string } };
}

/**
 * Reads the page that `limit` and `cursor` name. A cursor is the id of the last document read, in `collectionPath`. As
 * in Slack, a page can be short when `isListed` rejects many documents.
 */
export async function loadPage<Model, StoredModel extends DocumentData>(
  query: Query<Model, StoredModel>,
  collectionPath: string,
  { limit, cursor }: JsonObject,
  isListed: (model: Model) => boolean = () => true,
): Promise<Page<Model>> {
  const pageSize = clamp(parseInt(getText(limit), 10) || DEFAULT_PAGE_SIZE, 1, MAX_PAGE_SIZE);
  const readCount = pageSize + EXTRA_READ_COUNT;
  let pageQuery = query.limit(readCount);
  if (getText(cursor) !== '') {
    const lastId = parseId(Buffer.from(getText(cursor), 'base64url').toString());
    const lastDocument = lastId === undefined ? null : await query.firestore.doc(`${collectionPath}/${lastId}`).get();
    if (!lastDocument?.exists) throw new SlackError('invalid_cursor');
    pageQuery = pageQuery.startAfter(lastDocument);
  }
  const { docs } = await pageQuery.get();
  const listedDocuments = docs.filter((document) => isListed(document.data()));
  const lastDocument = listedDocuments.length > pageSize ? listedDocuments[pageSize - 1] : docs[readCount - 1];
  return {
    items: listedDocuments.slice(0, pageSize).map((document) => document.data()),
    pageFields: {
      has_more: lastDocument !== undefined,
      response_metadata: { next_cursor: Buffer.from(lastDocument?.id ?? '').toString('base64url') },
    },
  };
}
