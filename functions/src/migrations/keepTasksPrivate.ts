// ─── keepTasksPrivate ────────────────────────────────────────────────────────
// The tasks of format 1 had only two readers, so they stay private, and their messages show no chip of them.

import { DEFAULT_TASK_FIELDS } from '../tasks/taskFields';
import { migrateDocuments, type FieldConverter } from './migration';

export const keepTasksPrivate = migrateDocuments('tasks', (task) =>
  'isPrivate' in task ? null : { ...DEFAULT_TASK_FIELDS, ...task },
);

export const removePrivateTaskChips: FieldConverter = async (message, { reference, transaction }) => {
  const summaries = (message.tasks ?? []) as { id: string }[];
  if (summaries.length === 0) return null;
  const tasks = reference.firestore.collection(`${reference.path.split('/').slice(0, 2).join('/')}/tasks`);
  const snapshots = await transaction.getAll(...summaries.map(({ id }) => tasks.doc(id)));
  const sharedSummaries = summaries.filter((_summary, index) => snapshots[index]?.get('isPrivate') === false);
  return sharedSummaries.length < summaries.length ? { tasks: sharedSummaries } : null;
};
