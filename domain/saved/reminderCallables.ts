// ─── reminderCallables ───────────────────────────────────────────────────────
// The contract of a reminder that has its own text.

import * as z from '../common/zod';
import type { CallableContracts } from '../common/contract';
import { messageTextSchema } from '../messages/message';
import { workspaceKeySchema } from '../workspaces/workspaceCallables';

const MAX_REMINDER_TIME = Date.UTC(10000, 0) - 1;

export const reminderCallables = {
  /** Posts `text` in the caller's DM with themselves, and saves that message with a reminder. */
  createReminder: {
    access: 'postMessages',
    isDeduplicated: true,
    request: workspaceKeySchema.extend({ text: messageTextSchema, remindAt: z.int().max(MAX_REMINDER_TIME) }),
    response: z.void(),
  },
} as const satisfies CallableContracts;
