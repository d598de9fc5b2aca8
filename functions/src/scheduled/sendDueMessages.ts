// ─── sendDueMessages ─────────────────────────────────────────────────────────
// Sends each due scheduled message, with its author's current access. One transaction creates the message and deletes
// its schedule, so overlapping runs send it once.

import { forEachAsync, groupBy, isEqual, pick, xor } from 'es-toolkit';
import type { QueryDocumentSnapshot, Transaction } from 'firebase-admin/firestore';
import { error as logError } from 'firebase-functions/logger';
import { MINUTE_MS } from '@domain/common/durations';
import { DomainError, type ErrorCode } from '@domain/common/errors';
import { isBroadcastMention } from '@domain/messages/mentions';
import { buildMessage, type MessageContent } from '@domain/messages/message';
import {
  MAX_CHANNEL_MENTIONS_PER_WINDOW,
  MAX_MESSAGES_PER_WINDOW,
  RATE_WINDOW_MINUTES,
} from '@domain/messages/messageCounter';
import { buildMessagePreview } from '@domain/messages/messagePreview';
import { formatMessagePush } from '@domain/notifications/push';
import { SCHEDULED_MESSAGES_COLLECTION_ID, type ScheduledMessage } from '@domain/scheduled/scheduledMessage';
import { loadSystemContext } from '../access/members';
import { getCollectionGroup } from '../common/collections';
import type { Dependencies } from '../common/dependencies';
import { consumeRateLimit, type RateLimit } from '../common/rateLimit';
import { getConversationReference } from '../conversations/conversationStore';
import { getManifestReference } from '../media/attachmentStore';
import { loadNameLookup } from '../messages/loadNameLookup';
import { postMessage } from '../messages/messageWrites';
import { notifyUsers } from '../notifications/notifyUsers';

const MAX_MESSAGES_PER_RUN = 10_000;
/** The limit per run. Messages beyond it are returned, so that one member's backlog delays nobody else. */
const MAX_MESSAGES_PER_AUTHOR = MAX_MESSAGES_PER_WINDOW / RATE_WINDOW_MINUTES;
const CONCURRENCY = 50;
const BROADCAST_RATE_LIMIT: RateLimit = {
  name: 'scheduledBroadcastMention',
  maxAttemptCount: MAX_CHANNEL_MENTIONS_PER_WINDOW,
  windowMs: RATE_WINDOW_MINUTES * MINUTE_MS,
};

type ScheduleSnapshot = QueryDocumentSnapshot<ScheduledMessage>;

/** False once its author has edited or cancelled the schedule, or another run has processed it. */
async function isUnchanged(transaction: Transaction, schedule: ScheduleSnapshot): Promise<boolean> {
  return isEqual((await transaction.get(schedule.ref)).data(), schedule.data());
}

/** A client wrote `scheduledMessage.attachments`, so the metadata comes from the manifest. */
async function loadContent(
  { firestore }: Dependencies,
  transaction: Transaction,
  scheduledMessage: ScheduledMessage,
): Promise<MessageContent> {
  const { id: messageId, authorId, attachmentIds } = scheduledMessage;
  const content = { ...pick(scheduledMessage, ['text', 'mentions', 'quotedId']), attachmentIds, attachments: [] };
  if (attachmentIds.length === 0) return content;
  const manifest = (await transaction.get(getManifestReference(firestore, { ...scheduledMessage, messageId }))).data();
  if (manifest?.uploaderId !== authorId || xor(manifest.attachmentIds, attachmentIds).length > 0)
    throw new DomainError('upload-failed', `The manifest of messageId ${messageId} has other attachmentIds`);
  return {
    ...content,
    attachments: attachmentIds.flatMap((id) => manifest.attachments.filter((file) => file.id === id)),
  };
}

async function sendMessage(dependencies: Dependencies, schedule: ScheduleSnapshot): Promise<void> {
  const scheduledMessage = schedule.data();
  const { id: messageId, workspaceId, conversationId, parentId, authorId, isBroadcast } = scheduledMessage;
  const context = await loadSystemContext(dependencies, { workspaceId, userId: authorId });
  if (scheduledMessage.mentions.some(isBroadcastMention))
    await consumeRateLimit(dependencies, BROADCAST_RATE_LIMIT, authorId);
  let isInserted = false;
  await postMessage(context, { workspaceId, conversationId, parentId, messageId }, async (transaction) => {
    if (!(await isUnchanged(transaction, schedule)))
      throw new DomainError('schedule-settled', `The schedule of messageId ${messageId} has changed`);
    const content = await loadContent(dependencies, transaction, scheduledMessage);
    transaction.delete(schedule.ref);
    isInserted = true;
    return { kindFields: { kind: 'text' }, origin: 'user', content, isBroadcast };
  });
  // A device that lost the acknowledgement can write the schedule again after the message was sent.
  if (!isInserted) await schedule.ref.delete();
}

/** The push reaches only an author who can still read the conversation. Their Scheduled list has the reason. */
async function returnMessage(
  dependencies: Dependencies,
  schedule: ScheduleSnapshot,
  failureCode: ErrorCode,
): Promise<void> {
  const { firestore, clock } = dependencies;
  const scheduledMessage = schedule.data();
  const { workspaceId, conversationId, authorId, sendAt } = scheduledMessage;
  const isReturned = await firestore.runTransaction(async (transaction) => {
    if (!(await isUnchanged(transaction, schedule))) return false;
    transaction.update(schedule.ref, { sendAt: null, failureCode });
    return true;
  });
  if (!isReturned) return;
  const content = { ...pick(scheduledMessage, ['text', 'mentions', 'quotedId']), attachmentIds: [], attachments: [] };
  const preview = buildMessagePreview(buildMessage({ ...scheduledMessage, content }, clock.getTime()));
  const getName = await loadNameLookup(firestore, workspaceId, [preview.text]);
  await notifyUsers(dependencies, {
    workspaceId,
    sourceKey: `${schedule.ref.path}@${sendAt}`,
    loadEvent: async (transaction) => {
      const conversation = (await transaction.get(getConversationReference(firestore, scheduledMessage))).data();
      if (!conversation) return null;
      const { body } = formatMessagePush(conversation, '', preview, getName);
      const target = { kind: 'conversation', workspaceId, conversationId } as const;
      return {
        actorId: null,
        conversation,
        createdAt: clock.getTime(),
        audiences: [{ userIds: [authorId], content: null, preferenceType: 'reminder' }],
        push: { title: 'Your scheduled message wasn’t sent', body, target, isAlwaysShown: true },
      };
    },
  });
}

/** A refusal returns the message. After any other failure it stays due, and the next run repeats it. */
async function processSchedule(dependencies: Dependencies, schedule: ScheduleSnapshot): Promise<void> {
  try {
    await sendMessage(dependencies, schedule);
  } catch (error) {
    if (!(error instanceof DomainError)) throw error;
    if (error.code !== 'schedule-settled') await returnMessage(dependencies, schedule, error.code);
  }
}

export async function sendDueMessages(dependencies: Dependencies): Promise<void> {
  const { docs } = await getCollectionGroup<ScheduledMessage>(dependencies.firestore, SCHEDULED_MESSAGES_COLLECTION_ID)
    .where('sendAt', '<=', new Date(dependencies.clock.getTime()))
    .orderBy('sendAt')
    .limit(MAX_MESSAGES_PER_RUN)
    .get();
  await forEachAsync(
    Object.values(groupBy(docs, ({ ref }) => ref.parent.path)),
    async (schedules) => {
      // In sequence, so that an author's messages keep the order of their times.
      for (const [index, schedule] of schedules.entries())
        await (
          index < MAX_MESSAGES_PER_AUTHOR
            ? processSchedule(dependencies, schedule)
            : returnMessage(dependencies, schedule, 'rate-limited')
        ).catch((error: unknown) => logError(`Scheduled message ${schedule.ref.path} failed`, error));
    },
    { concurrency: CONCURRENCY },
  );
}
