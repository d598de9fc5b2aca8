// ─── TaskChip ────────────────────────────────────────────────────────────────
// The chip below a message or a line of notes: the status, owner and due date of a task that was made from it.

import type { ReactElement } from 'react';
import { truncateText } from '@domain/common/text';
import { isTaskOverdue, type TaskSummary } from '@domain/tasks/taskSummary';
import { useTranslation } from '@/context/TranslationContext';
import { useMemberDirectory } from '@/context/WorkspaceContext';
import { useTaskNavigation } from '@/hooks/tasks/useTaskNavigation';
import { useToday } from '@/hooks/tasks/useToday';
import { joinTexts } from '@/utils/bidiText';
import { formatDueDate } from '@/utils/formatDueDate';
import { formatFirstName } from '@/utils/formatNames';
import { MessageChip } from '../messages/MessageChip';

/** Leaves room for the due date on a small phone. */
const MAX_NAME_LENGTH = 12;

export function TaskChip({ task }: { task: TaskSummary }): ReactElement {
  const { t } = useTranslation();
  const { currentMember, membersById } = useMemberDirectory();
  const { openTask } = useTaskNavigation();
  const today = useToday();
  const { id, ownerId, dueAt, status } = task;
  const isOverdue = isTaskOverdue(task, today);
  const detail =
    status === 'open' && dueAt !== null ? formatDueDate(dueAt, today, 'short') : t(`tasks.chipStatuses.${status}`);
  const name = formatFirstName(membersById.get(ownerId));
  const shortName = truncateText(name, MAX_NAME_LENGTH);
  const text = joinTexts([shortName === name ? name : `${shortName}…`, detail]);
  return (
    <MessageChip
      testID="task-chip"
      aria-label={t(isOverdue ? 'tasks.overdueChipLabel' : 'tasks.chipLabel', { text })}
      icon={status === 'done' ? 'checkbox' : 'checkbox-outline'}
      tone={isOverdue ? 'error' : 'text'}
      text={text}
      onPress={() => openTask({ workspaceId: currentMember.workspaceId, taskId: id })}
    />
  );
}
