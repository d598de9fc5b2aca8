// ─── messageTasks ────────────────────────────────────────────────────────────
// Keeps a message's `tasks` equal to the shared tasks that were made from it.

import { isEqual, pick, sortBy } from 'es-toolkit';
import { FieldValue, type Firestore, type Transaction } from 'firebase-admin/firestore';
import type { MessageKey } from '@domain/messages/message';
import { getTasksPath, type Task } from '@domain/tasks/task';
import type { TaskSummary } from '@domain/tasks/taskSummary';
import { getCollection } from '../common/collections';
import type { Dependencies } from '../common/dependencies';
import { getMessageReference } from '../messages/messageStore';

export async function listMessageTasks(
  firestore: Firestore,
  transaction: Transaction,
  { workspaceId, conversationId, messageId }: MessageKey,
): Promise<Task[]> {
  const { docs } = await transaction.get(
    getCollection(firestore, getTasksPath(workspaceId))
      .where('sourceMessageId', '==', messageId)
      .where('nextTaskId', '==', null),
  );
  // A message id is unique only within its conversation.
  return docs.map((snapshot) => snapshot.data()).filter((task) => task.sourceConversationId === conversationId);
}

export async function updateMessageTasks({ firestore }: Dependencies, key: MessageKey): Promise<void> {
  const reference = getMessageReference(firestore, key);
  await firestore.runTransaction(async (transaction) => {
    const message = (await transaction.get(reference)).data();
    const sharedTasks = (await listMessageTasks(firestore, transaction, key)).filter(({ isPrivate }) => !isPrivate);
    const tasks = sortBy(sharedTasks, ['createdAt']).map((task): TaskSummary =>
      pick(task, ['id', 'creatorId', 'ownerId', 'dueAt', 'status']),
    );
    if (message && !isEqual(tasks, message.tasks ?? []))
      transaction.update(reference, { tasks, updatedAt: FieldValue.serverTimestamp() });
  });
}
