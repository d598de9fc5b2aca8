// ─── seedTasks ───────────────────────────────────────────────────────────────
// Tasks of every group and filter in the demo workspace.

import { randomUUID } from 'node:crypto';
import { convertToCalendarDate } from '@domain/common/calendarDates';
import { DAY_MS } from '@domain/common/durations';
import type { ConversationKey } from '@domain/conversations/conversation';
import type { MessageKey } from '@domain/messages/message';
import type { RecordSource } from '@domain/tasks/recordSource';
import type { TaskKey } from '@domain/tasks/task';
import type { TaskFields } from '@domain/tasks/taskCallables';
import type { LocalBackend, SeededAccount } from './localBackend';
import type { DemoWorkspace } from './seedConversations';

type TaskSeed = Partial<TaskFields> & { workspaceId: string; title: string; source?: RecordSource };

/** By default the task is open, undated and owned by `creator`. */
export async function insertTask(
  backend: LocalBackend,
  creator: SeededAccount,
  { workspaceId, source, ...fields }: TaskSeed,
): Promise<TaskKey> {
  const key = { workspaceId, taskId: randomUUID() };
  await backend.callFunction(creator, 'createTask', {
    ...key,
    fields: { ownerId: creator.userId, dueAt: null, status: 'open', ...fields },
    source: source ?? null,
  });
  return key;
}

export async function seedTasks(backend: LocalBackend, demo: DemoWorkspace): Promise<void> {
  const { ana, bo, cy, dee, workspaceId, launch, design, hiring, anaAndDee } = demo;
  const today = convertToCalendarDate(Date.now());
  const findMessage = async (key: ConversationKey, excerpt: string): Promise<MessageKey | undefined> => {
    const message = (await backend.listMessages(key)).find(({ text }) => text.includes(excerpt));
    return message && { ...key, messageId: message.id };
  };
  const assignTask = (
    [creator, owner]: [SeededAccount, SeededAccount],
    title: string,
    dayOffset: number | null,
    source?: MessageKey,
  ): Promise<TaskKey> => {
    const dueAt = dayOffset === null ? null : today + dayOffset * DAY_MS;
    return insertTask(backend, creator, { workspaceId, title, ownerId: owner.userId, dueAt, source });
  };

  await assignTask([ana, ana], 'Send the press list to Dee', -1, await findMessage(anaAndDee, 'warm welcome'));
  await assignTask([cy, ana], 'Update the pricing page', 0, await findMessage(design, 'pricing page'));
  await assignTask([bo, ana], 'Review the launch plan', 3, await findMessage(launch, 'launch plan is ready'));
  await assignTask(
    [bo, ana],
    'Book the second interview and share the brief',
    9,
    await findMessage(hiring, 'second one'),
  );
  await assignTask([ana, ana], 'Plan the summer offsite', null);
  await assignTask([ana, dee], 'Send the embargo note', 1, await findMessage(launch, 'embargo note'));
  await assignTask([ana, cy], 'Collapse the comparison table on phones', null, await findMessage(design, 'collapsed'));
  const doneKey = await assignTask([ana, bo], 'Fix the typo on the receipt', 0, await findMessage(launch, 'One typo'));
  await backend.callFunction(bo, 'updateTask', { ...doneKey, changes: { status: 'done' } });
}
