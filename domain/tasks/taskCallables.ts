// ─── taskCallables ───────────────────────────────────────────────────────────
// Contracts for creating, editing, deleting and listing tasks.

import * as z from '../common/zod';
import type { CallableContracts } from '../common/contract';
import { DAY_MS } from '../common/durations';
import { createPageSchema, pageRequestSchema } from '../common/pages';
import { trimBlankLines } from '../common/text';
import { createLineSchema, idSchema } from '../common/validation';
import { MAX_MESSAGE_LENGTH } from '../messages/message';
import { recordSourceSchema } from './recordSource';
import { MAX_DUE_YEAR, MAX_TASK_DESCRIPTION_LENGTH, MIN_DUE_YEAR, TASK_RECURRENCES, type Task } from './task';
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
  description: z.string().overwrite(trimBlankLines).max(MAX_TASK_DESCRIPTION_LENGTH, 'task-description-length'),
  recurrence: z.enum(TASK_RECURRENCES).nullable(),
  isPrivate: z.boolean(),
});

export type TaskFields = z.output<typeof taskFieldsSchema>;

export const taskCallables = {
  createTask: {
    access: 'editTasks',
    /** The client chooses `taskId`, so that a repeated call creates one task. */
    request: taskKeySchema.extend({
      /** A task with a source is shared with its conversation unless `isPrivate`. */
      fields: taskFieldsSchema.partial({ description: true, recurrence: true, isPrivate: true }),
      source: recordSourceSchema.nullable(),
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
  /** The shared tasks that the caller can read, by owner id and then by due date. */
  listTasks: {
    access: 'openWorkspace',
    request: pageRequestSchema.extend({
      ownerId: idSchema.nullable().default(null),
      status: z.enum(TASK_STATUSES).default('open'),
    }),
    response: createPageSchema<Task>(),
  },
} as const satisfies CallableContracts;
