// ─── taskCallables ───────────────────────────────────────────────────────────
// Contracts for creating, editing and deleting a task.

import { z } from 'zod';
import type { CallableContracts } from '../common/contract';
import { DAY_MS } from '../common/durations';
import { createLineSchema, idSchema } from '../common/validation';
import { MAX_MESSAGE_LENGTH } from '../messages/message';
import { MAX_DUE_YEAR, MIN_DUE_YEAR } from './task';
import { TASK_STATUSES } from './taskSummary';

const taskKeySchema = z.object({ workspaceId: idSchema, taskId: idSchema });

export const taskFieldsSchema = z.object({
  /** Bounds the size only. The form and the handlers apply `taskTitleSchema`, whose segmenter loads lazily. */
  title: createLineSchema(1, MAX_MESSAGE_LENGTH, 'task-title-length'),
  ownerId: z.string('task-owner-required').min(1, 'task-owner-required').pipe(idSchema),
  dueAt: z
    .int()
    .gte(Date.UTC(MIN_DUE_YEAR, 0), 'task-due-date-range')
    .lt(Date.UTC(MAX_DUE_YEAR + 1, 0), 'task-due-date-range')
    .refine((dueAt) => dueAt % DAY_MS === 0)
    .nullable(),
  status: z.enum(TASK_STATUSES),
});

export type TaskFields = z.output<typeof taskFieldsSchema>;

export const taskCallables = {
  createTask: {
    access: 'editTasks',
    /** The client chooses `taskId`, so that a repeated call creates one task. */
    request: taskKeySchema.extend({
      fields: taskFieldsSchema,
      source: z.object({ conversationId: idSchema, messageId: idSchema }).nullable(),
    }),
    response: z.void(),
  },
  updateTask: {
    access: 'editTasks',
    /** Omitted fields keep their values, so that edits of different fields by two people both apply. */
    request: taskKeySchema.extend({ changes: taskFieldsSchema.partial() }),
    response: z.void(),
  },
  deleteTask: { access: 'editTasks', request: taskKeySchema, response: z.void() },
} as const satisfies CallableContracts;
