// ─── TaskListPrefetch ────────────────────────────────────────────────────────
// Keeps the first rows of "Mine" loaded, so that the Tasks tab opens without a request, and offline too.

import { useConversationList, useMemberDirectory } from '@/context/WorkspaceContext';
import { useLiveQuery } from '@/hooks/common/useLiveQuery';
import { createTaskListSource, INITIAL_TASK_LIMIT } from '@/services/tasks/taskStore';

export function TaskListPrefetch(): null {
  const { currentMember } = useMemberDirectory();
  // The listener starts after those of Home have delivered their first results, so that it cannot delay them.
  const { isSynchronized } = useConversationList();
  useLiveQuery(isSynchronized ? createTaskListSource(currentMember, 'mine', INITIAL_TASK_LIMIT) : null);
  return null;
}
