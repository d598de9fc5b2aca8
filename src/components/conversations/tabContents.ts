// ─── tabContents ─────────────────────────────────────────────────────────────
// The contents of a conversation's tabs, and Home's Decisions, as one lazy chunk.

import { ConversationDecisionList, WorkspaceDecisionList } from '../decisions/DecisionList';
import { FilteredFileList } from '../media/ConversationFileList';
import { MeetingList } from '../meetings/MeetingList';
import { ConversationTaskList } from '../tasks/TaskList';

export const tabContents = {
  decisions: ConversationDecisionList,
  tasks: ConversationTaskList,
  meetings: MeetingList,
  files: FilteredFileList,
  workspaceDecisions: WorkspaceDecisionList,
};
