// ─── sendDueReminders ────────────────────────────────────────────────────────
// Notifies of every due reminder. Its delivery record makes a repeated run notify nobody twice.

import { forEachAsync, groupBy, sortBy } from 'es-toolkit';
import type { QueryDocumentSnapshot, Transaction } from 'firebase-admin/firestore';
import { error as logError } from 'firebase-functions/logger';
import { floorToMinute, MINUTE_MS } from '@domain/common/durations';
import { getMessageLocation } from '@domain/messages/message';
import { buildMessagePreview } from '@domain/messages/messagePreview';
import { formatMessagePush, formatReminderPush } from '@domain/notifications/push';
import { SAVED_MESSAGES_COLLECTION_ID, type SavedMessage } from '@domain/saved/savedMessage';
import { getMembersPath } from '@domain/workspaces/workspace';
import { getCollection, getCollectionGroup } from '../common/collections';
import type { Dependencies } from '../common/dependencies';
import { getConversationReference } from '../conversations/conversationStore';
import { loadNameLookup } from '../messages/loadNameLookup';
import { getMessageReference } from '../messages/messageStore';
import { notifyUsers, type NotificationEvent } from '../notifications/notifyUsers';

const MAX_REMINDERS_PER_RUN = 10_000;
/** The limit per run. */
const MAX_REMINDERS_PER_USER = 50;
const CONCURRENCY = 50;

type ReminderSnapshot = QueryDocumentSnapshot<SavedMessage>;

/** False once the user has changed the reminder or an overlapping run has sent it. */
async function isStillPending(transaction: Transaction, reminder: ReminderSnapshot): Promise<boolean> {
  return (await transaction.get(reminder.ref)).data()?.remindAt === reminder.data().remindAt;
}

async function loadReminderEvent(
  { firestore, clock }: Dependencies,
  transaction: Transaction,
  reminder: ReminderSnapshot,
): Promise<NotificationEvent | null> {
  const savedMessage = reminder.data();
  const { workspaceId, conversationId, userId } = savedMessage;
  const message = (await transaction.get(getMessageReference(firestore, savedMessage))).data();
  const conversation = (await transaction.get(getConversationReference(firestore, savedMessage))).data();
  if (!conversation || message?.deletedAt !== null) return null;

  const { id: targetId, authorId, parentId, createdAt: messageCreatedAt } = message;
  const author = (await getCollection(firestore, getMembersPath(workspaceId)).doc(authorId).get()).data();
  const preview = buildMessagePreview(message);
  const getName = await loadNameLookup(firestore, workspaceId, [preview.text]);
  return {
    actorId: null,
    conversation,
    createdAt: clock.getTime(),
    audiences: [
      {
        userIds: [userId],
        content: { type: 'reminder', targetId, conversationId, parentId, preview, messageCreatedAt },
        isUpdateOnly: !(await isStillPending(transaction, reminder)),
      },
    ],
    push: {
      ...formatReminderPush(formatMessagePush(conversation, author?.displayName ?? '', preview, getName)),
      target: { kind: 'message', ...getMessageLocation(workspaceId, message) },
    },
  };
}

async function sendReminder(dependencies: Dependencies, reminder: ReminderSnapshot): Promise<void> {
  const { workspaceId, remindAt } = reminder.data();
  await notifyUsers(dependencies, {
    workspaceId,
    sourceKey: `${reminder.ref.path}@${remindAt}`,
    loadEvent: (transaction) => loadReminderEvent(dependencies, transaction, reminder),
  });
  await dependencies.firestore.runTransaction(async (transaction) => {
    if (await isStillPending(transaction, reminder)) transaction.update(reminder.ref, { remindAt: null });
  });
}

/**
 * Defers `reminder` to a run with remaining capacity. A reminder that its owner has changed meanwhile stays as it is.
 */
function postponeReminder({ clock }: Dependencies, reminder: ReminderSnapshot, runCount: number): Promise<unknown> {
  const remindAt = new Date(floorToMinute(clock.getTime()) + runCount * MINUTE_MS);
  return reminder.ref.update({ remindAt }, { lastUpdateTime: reminder.updateTime });
}

/**
 * Processes the members' reminders round-robin, so that one member's backlog delays nobody else. A failed one stays
 * pending.
 */
export async function sendDueReminders(dependencies: Dependencies): Promise<void> {
  const { docs } = await getCollectionGroup<SavedMessage>(dependencies.firestore, SAVED_MESSAGES_COLLECTION_ID)
    .where('remindAt', '<=', new Date(dependencies.clock.getTime()))
    .orderBy('remindAt')
    .limit(MAX_REMINDERS_PER_RUN)
    .get();
  const rankedReminders = Object.values(groupBy(docs, (reminder) => reminder.data().userId)).flatMap((reminders) =>
    reminders.map((reminder, rank) => ({ reminder, rank })),
  );
  await forEachAsync(
    sortBy(rankedReminders, ['rank']),
    async ({ reminder, rank }) => {
      const runCount = Math.floor(rank / MAX_REMINDERS_PER_USER);
      await (
        runCount === 0 ? sendReminder(dependencies, reminder) : postponeReminder(dependencies, reminder, runCount)
      ).catch((error: unknown) => logError(`Reminder ${reminder.ref.path} failed`, error));
    },
    { concurrency: CONCURRENCY },
  );
}
