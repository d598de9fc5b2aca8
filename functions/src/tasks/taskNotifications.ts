// ─── taskNotifications ───────────────────────────────────────────────────────
// The notifications of a task. Each belongs to one value of a time field, and lasts while the field has that value.

import type { Firestore } from 'firebase-admin/firestore';
import { getTaskKey, type Task, type TaskEvent, type TaskKey } from '@domain/tasks/task';
import { getMembersPath, WORKSPACES_PATH } from '@domain/workspaces/workspace';
import { getCollection } from '../common/collections';
import type { Dependencies } from '../common/dependencies';
import { notifyUsers, type NotificationEvent } from '../notifications/notifyUsers';
import { getTaskReference } from './taskAccess';

export const EVENT_TIME_FIELDS = ['assignedAt', 'dueNotifiedAt', 'completedAt', 'reopenedAt'] as const;

type EventTimeField = (typeof EVENT_TIME_FIELDS)[number];

/** A push consists of a name, a symbol and the title, so it needs no translation. */
const PUSH_SYMBOLS: Record<TaskEvent, string> = {
  assigned: '📋',
  returned: '↩️',
  due: '⏰',
  completed: '✅',
  reopened: '🔄',
};

function describeEvent(
  task: Task,
  field: EventTimeField,
): { event: TaskEvent; userId: string; actorId: string | null } {
  switch (field) {
    case 'assignedAt':
      return {
        event: task.assignerId === null ? 'returned' : 'assigned',
        userId: task.ownerId,
        actorId: task.assignerId,
      };
    case 'dueNotifiedAt':
      return { event: 'due', userId: task.ownerId, actorId: null };
    case 'completedAt':
      return { event: 'completed', userId: task.creatorId, actorId: task.completerId };
    case 'reopenedAt':
      return { event: 'reopened', userId: task.ownerId, actorId: task.reopenerId };
  }
}

async function loadPushTitle(firestore: Firestore, workspaceId: string, actorId: string | null): Promise<string> {
  if (actorId === null)
    return (await getCollection(firestore, WORKSPACES_PATH).doc(workspaceId).get()).data()?.name ?? '';
  return (await getCollection(firestore, getMembersPath(workspaceId)).doc(actorId).get()).data()?.displayName ?? '';
}

async function buildEvent(
  { firestore, clock }: Dependencies,
  task: Task,
  field: EventTimeField,
): Promise<NotificationEvent> {
  const { event, userId, actorId } = describeEvent(task, field);
  return {
    actorId,
    // The task's readers are notified even if they cannot read, or have muted, the source conversation.
    conversation: null,
    audiences: [{ userIds: [userId], content: { type: 'task', targetId: task.id, event, title: task.title } }],
    push: {
      title: await loadPushTitle(firestore, task.workspaceId, actorId),
      body: `${PUSH_SYMBOLS[event]} ${task.title}`,
      target: { kind: 'task', ...getTaskKey(task) },
    },
    createdAt: clock.getTime(),
  };
}

/** Creates or updates the notification if the stored task's `field` equals `time`, and deletes it otherwise. */
export function updateTaskNotification(
  dependencies: Dependencies,
  key: TaskKey,
  field: EventTimeField,
  time: number,
): Promise<void> {
  const reference = getTaskReference(dependencies.firestore, key);
  return notifyUsers(dependencies, {
    workspaceId: key.workspaceId,
    sourceKey: `${reference.path}:${field}:${time}`,
    loadEvent: async (transaction) => {
      const task = (await transaction.get(reference)).data();
      return task?.[field] === time ? buildEvent(dependencies, task, field) : null;
    },
  });
}
