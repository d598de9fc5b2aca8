// ─── recordMethods ───────────────────────────────────────────────────────────
// The Web API's `tasks.*` and `decisions.list`, which Slack does not have.

import { randomUUID } from 'node:crypto';
import { clamp, compact, uniq } from 'es-toolkit';
import { isAppId } from '@domain/apps/appId';
import { callableContracts } from '@domain/callables';
import { MAX_PAGE_SIZE, type Page } from '@domain/common/pages';
import { parseInput } from '@domain/common/validation';
import { getConversationsPath } from '@domain/conversations/conversation';
import type { Decision } from '@domain/decisions/decision';
import { buildMessageLink } from '@domain/messages/messageLink';
import { getSourceLocation, type SourcedRecord } from '@domain/tasks/recordSource';
import type { Task } from '@domain/tasks/task';
import { requireData } from '../../common/collections';
import { loadDocumentsById } from '../../common/loadDocumentsById';
import { listDecisions } from '../../decisions/decisions';
import { getText, type JsonObject } from '../../slack/slackJson';
import { getTaskReference } from '../../tasks/taskAccess';
import { createTask, listTasks } from '../../tasks/tasks';
import { assertCanWrite } from '../appMessages';
import { isHiddenFromToken, type AppContext } from '../appStore';
import { SlackError } from '../slackError';
import { convertToSeconds } from '../slackMessages';
import { parseId, requireConversation, requireMessage, type WebApiMethod } from './methodArguments';

function formatCalendarDate(calendarDate: number): string {
  return new Date(calendarDate).toISOString().slice(0, 'YYYY-MM-DD'.length);
}

function parseDueDate(text: string): number | null {
  if (text === '') return null;
  const calendarDate = Date.parse(text);
  if (Number.isNaN(calendarDate) || formatCalendarDate(calendarDate) !== text) throw new SlackError('invalid_due_date');
  return calendarDate;
}

function describeSource({ getAppSettings }: AppContext, record: SourcedRecord): JsonObject {
  const location = getSourceLocation(record);
  return {
    channel: record.sourceConversationId,
    permalink: location && buildMessageLink(getAppSettings().WEB_URL, location),
  };
}

function convertTask(context: AppContext, task: Task): JsonObject {
  const { id, title, description, status, ownerId, creatorId, dueAt, createdAt } = task;
  return {
    id,
    title,
    description,
    status,
    user: ownerId,
    creator: creatorId,
    due_date: dueAt === null ? null : formatCalendarDate(dueAt),
    created: convertToSeconds(createdAt),
    ...describeSource(context, task),
  };
}

function convertDecision(context: AppContext, decision: Decision): JsonObject {
  const { id, statement, authorId, creatorId, decidedAt, replacedById } = decision;
  return {
    id,
    statement,
    user: authorId,
    creator: creatorId,
    replaced_by: replacedById,
    decided: convertToSeconds(decidedAt),
    ...describeSource(context, decision),
  };
}

async function buildPageRequest(context: AppContext, { channel, cursor, limit }: JsonObject): Promise<JsonObject> {
  return {
    workspaceId: context.app.workspaceId,
    conversationId: channel ? (await requireConversation(context, channel)).id : null,
    cursor: getText(cursor) || null,
    pageSize: clamp(parseInt(getText(limit), 10) || MAX_PAGE_SIZE, 1, MAX_PAGE_SIZE),
  };
}

async function listVisibleRecords<Item extends Task | Decision>(
  context: AppContext,
  { items }: Page<Item>,
): Promise<Item[]> {
  const conversationIds = uniq(compact(items.map(({ sourceConversationId }) => sourceConversationId)));
  const conversations = await loadDocumentsById(
    context.firestore,
    getConversationsPath(context.app.workspaceId),
    conversationIds,
  );
  return items.filter(({ sourceConversationId, createdAt }) => {
    const conversation = conversations.get(sourceConversationId ?? '');
    return !conversation || !isHiddenFromToken(context, conversation, createdAt);
  });
}

function getPageFields({ nextCursor }: Page<unknown>): JsonObject {
  return { has_more: nextCursor !== null, response_metadata: { next_cursor: nextCursor ?? '' } };
}

export const recordMethods: Record<string, WebApiMethod> = {
  'tasks.create': async (context, args) => {
    const conversation = await requireConversation(context, args.channel);
    await assertCanWrite(context, conversation);
    const ownerId = parseId(args.user);
    if (!ownerId || isAppId(ownerId)) throw new SlackError('user_not_found');
    const message = args.ts ? await requireMessage(context, conversation, args.ts) : null;
    const request = parseInput(callableContracts.createTask.request, {
      workspaceId: context.app.workspaceId,
      taskId: randomUUID(),
      source: { conversationId: conversation.id, messageId: message?.id },
      fields: {
        title: getText(args.title),
        description: getText(args.description),
        ownerId,
        dueAt: parseDueDate(getText(args.due_date).trim()),
        status: 'open',
      },
    });
    await createTask(request, context);
    return { task: convertTask(context, requireData(await getTaskReference(context.firestore, request).get())) };
  },

  'tasks.list': async (context, args) => {
    const request = {
      ...(await buildPageRequest(context, args)),
      ownerId: getText(args.user) || null,
      status: getText(args.status) || undefined,
    };
    const page = await listTasks(parseInput(callableContracts.listTasks.request, request), context);
    const tasks = await listVisibleRecords(context, page);
    return { tasks: tasks.map((task) => convertTask(context, task)), ...getPageFields(page) };
  },

  'decisions.list': async (context, args) => {
    const request = parseInput(callableContracts.listDecisions.request, await buildPageRequest(context, args));
    const page = await listDecisions(request, context);
    const decisions = await listVisibleRecords(context, page);
    return { decisions: decisions.map((decision) => convertDecision(context, decision)), ...getPageFields(page) };
  },
};
