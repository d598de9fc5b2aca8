// ─── taskHandlers ────────────────────────────────────────────────────────────
// The handlers of this area's callables.

import { createTask, deleteTask, listTasks, updateTask } from './tasks';

export const taskHandlers = {
  createTask,
  deleteTask,
  listTasks,
  updateTask,
};
