// ─── appEvents ───────────────────────────────────────────────────────────────
// Sends events for new messages to apps. Each event is a job, which reads the message and the app's access at every
// attempt.

import { randomUUID } from 'node:crypto';
import { canReadConversation } from '@domain/access/conversationAccess';
import type { AppEventType, AppKey } from '@domain/apps/app';
import { DAY_MS, MINUTE_MS } from '@domain/common/durations';
import { DomainError } from '@domain/common/errors';
import type { Conversation } from '@domain/conversations/conversation';
import type { Message, MessageKey } from '@domain/messages/message';
import { getMessagePolicy } from '@domain/messages/messageKinds';
import { WORKSPACES_PATH } from '@domain/workspaces/workspace';
import { getCollection } from '../common/collections';
import { hashText } from '../common/crypto';
import type { Dependencies } from '../common/dependencies';
import { getConversationReference } from '../conversations/conversationStore';
import { enqueueJob, type JobDefinition } from '../jobs/jobStore';
import type { MessageChange } from '../messages/messageChange';
import { getMessageReference } from '../messages/messageStore';
import { getAppsPath, loadAppContext, recordFailure, recordUse, type AppContext } from './appStore';
import { sendSignedRequest } from './sendSignedRequest';
import { convertMessages, convertToSeconds, formatTs } from './slackMessages';

/** Slack's retry schedule. */
const RETRY_DELAYS_MS = [0, MINUTE_MS, 5 * MINUTE_MS];
/** Longer than MAX_EVENT_AGE_MS, after which a trigger is not repeated. */
const RECEIPT_LIFETIME_MS = DAY_MS;

interface EventCursor extends AppKey, MessageKey {
  eventId: string;
  eventType: AppEventType;
  retryNumber: number;
  retryReason: string;
}

export function getChannelType({ type, isPublic, memberIds }: Conversation): 'channel' | 'group' | 'im' | 'mpim' {
  if (type === 'dm') return memberIds.length > 2 ? 'mpim' : 'im';
  return isPublic ? 'channel' : 'group';
}

export const appEventJob: JobDefinition<EventCursor> = {
  kind: 'appEvent',
  runStep: async (dependencies, cursor) => {
    const { firestore } = dependencies;
    const { workspaceId, appId, conversationId, eventId, eventType, retryNumber, retryReason } = cursor;
    const [context, conversationSnapshot, messageSnapshot] = await Promise.all([
      loadAppContext(dependencies, cursor),
      getConversationReference(firestore, cursor).get(),
      getMessageReference(firestore, cursor).get(),
    ]);
    const [conversation, message] = [conversationSnapshot.data(), messageSnapshot.data()];
    if (!context?.app.eventUrl || !conversation || message?.deletedAt !== null) return { nextCursor: null };
    if (!canReadConversation(context.caller.member, conversation)) return { nextCursor: null };

    const [slackMessage] = await convertMessages(firestore, cursor, [message]);
    const envelope = {
      type: 'event_callback',
      team_id: workspaceId,
      api_app_id: appId,
      event_id: eventId,
      event_time: convertToSeconds(message.createdAt),
      authorizations: [
        { enterprise_id: null, team_id: workspaceId, user_id: appId, is_bot: true, is_enterprise_install: false },
      ],
      event: {
        ...slackMessage,
        type: eventType,
        team: workspaceId,
        channel: conversationId,
        channel_type: getChannelType(conversation),
        event_ts: formatTs(message),
      },
    };
    const retryHeaders = { 'X-Slack-Retry-Num': String(retryNumber), 'X-Slack-Retry-Reason': retryReason };
    const result = await sendSignedRequest(context, context.app.eventUrl, envelope, retryNumber ? retryHeaders : {});
    if (result.failureName === null) {
      await recordUse(context);
      return { nextCursor: null };
    }
    await recordFailure(context, eventType, result.failureName);
    const delayMs = RETRY_DELAYS_MS[retryNumber];
    if (delayMs === undefined || !result.isRetryAllowed) return { nextCursor: null };
    return { nextCursor: { ...cursor, retryNumber: retryNumber + 1, retryReason: result.failureName }, delayMs };
  },
};

/** As in Slack, a mention in the app's own DM is only a `message`. */
function isEventOf(eventType: AppEventType, appId: string, conversation: Conversation, message: Message): boolean {
  if (message.authorId === appId || !conversation.memberIds.includes(appId)) return false;
  return eventType === 'message' || (message.mentions.includes(appId) && getChannelType(conversation) !== 'im');
}

export async function enqueueAppEvents(dependencies: Dependencies, change: MessageChange): Promise<void> {
  const { firestore, clock } = dependencies;
  const { workspaceId, conversationId, before, after } = change;
  if (before !== null || !getMessagePolicy(after).isNotified) return;
  const apps = await getCollection(firestore, getAppsPath(workspaceId)).where('eventUrl', '>', '').get();
  const conversation = !apps.empty && (await getConversationReference(firestore, change).get()).data();
  if (!conversation) return;

  const key = { workspaceId, conversationId, messageId: after.id };
  const messageHash = hashText(JSON.stringify(key));
  const cursors = apps.docs.flatMap((document) => {
    const { id: appId, eventTypes } = document.data();
    return eventTypes
      .filter((eventType) => isEventOf(eventType, appId, conversation, after))
      .map((eventType): EventCursor => {
        const eventId = `Ev${hashText(messageHash + appId + eventType).slice(0, 24)}`;
        return { ...key, appId, eventId, eventType, retryNumber: 0, retryReason: '' };
      });
  });
  if (cursors.length === 0) return;
  // A finished job leaves no document, so the receipt prevents a repeated trigger from sending the events again.
  const receipt = firestore.doc(`${WORKSPACES_PATH}/${workspaceId}/appEventReceipts/${messageHash}`);
  await firestore.runTransaction(async (transaction) => {
    if ((await transaction.get(receipt)).exists) return;
    transaction.create(receipt, { expiresAt: new Date(clock.getTime() + RECEIPT_LIFETIME_MS) });
    for (const cursor of cursors) enqueueJob(dependencies, transaction, appEventJob, cursor.eventId, cursor);
  });
}

/** Throws `app-url-unverified` unless `eventUrl` responds with the challenge, as text, form or JSON. */
export async function verifyEventUrl(context: AppContext, eventUrl: string): Promise<void> {
  const challenge = randomUUID();
  const result = await sendSignedRequest(context, eventUrl, { type: 'url_verification', challenge });
  if (result.failureName === null && result.text.includes(challenge)) return;
  throw new DomainError(
    result.failureName === 'token_revoked' ? 'app-credentials-required' : 'app-url-unverified',
    `The verification of eventUrl failed with ${result.failureName ?? 'a wrong challenge'}`,
  );
}
