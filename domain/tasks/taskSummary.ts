// ─── taskSummary ─────────────────────────────────────────────────────────────
// The part of a shared task that its source message shows.

export const TASK_STATUSES = ['open', 'done'] as const;

export type TaskStatus = (typeof TASK_STATUSES)[number];

export interface TaskSummary {
  id: string;
  ownerId: string;
  creatorId: string;
  /** A calendar date: see `calendarDates`. */
  dueAt: number | null;
  status: TaskStatus;
}

/** `today` is the reader's calendar date. */
export function isTaskOverdue({ status, dueAt }: TaskSummary, today: number): boolean {
  return status === 'open' && dueAt !== null && dueAt < today;
}
