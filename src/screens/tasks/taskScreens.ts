// ─── taskScreens ─────────────────────────────────────────────────────────────
// The task screens as one lazy chunk. Metro would move the code that separate chunks share into the initial script.

import { NewTaskScreen } from './NewTaskScreen';
import { TaskEditScreen } from './TaskEditScreen';
import { TaskListScreen } from './TaskListScreen';

export const taskScreens = { NewTaskScreen, TaskEditScreen, TaskListScreen };
