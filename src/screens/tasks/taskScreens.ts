// ─── taskScreens ─────────────────────────────────────────────────────────────
// The task, decision and review screens as one lazy chunk.
// Metro would move the code that separate chunks share into the initial script.

import { DecisionDetailsScreen } from '../decisions/DecisionDetailsScreen';
import { DecisionEditScreen, NewDecisionScreen } from '../decisions/DecisionFormScreens';
import { MeetingReviewScreen } from '../meetings/MeetingReviewScreen';
import { NewTaskScreen } from './NewTaskScreen';
import { TaskEditScreen } from './TaskEditScreen';
import { TaskListScreen } from './TaskListScreen';

export const taskScreens = {
  DecisionDetailsScreen,
  DecisionEditScreen,
  MeetingReviewScreen,
  NewDecisionScreen,
  NewTaskScreen,
  TaskEditScreen,
  TaskListScreen,
};
