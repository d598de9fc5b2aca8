// ─── taskHandlers ────────────────────────────────────────────────────────────
// The handlers of this area's callables.

import { createTask, deleteTask, updateTask } from './tasks';

export const taskHandlers = {
  createTask,
  deleteTask,
  updateTask,
};
