// ─── meetingCallables ────────────────────────────────────────────────────────
// Contracts for naming a call, and for the review that turns its notes into tasks and decisions.

import * as z from '../common/zod';
import { callKeySchema } from '../calls/callCallables';
import type { CallableContracts } from '../common/contract';
import { createLineSchema } from '../common/validation';
import { decisionFieldsSchema } from '../decisions/decisionCallables';
import { meetingLineIdSchema } from '../tasks/recordSource';
import { taskFieldsSchema } from '../tasks/taskCallables';

export const MAX_MEETING_TITLE_LENGTH = 80;
export const MAX_REVIEW_ITEM_COUNT = 50;

/** An empty title removes it. */
export const meetingTitleSchema = createLineSchema(0, MAX_MEETING_TITLE_LENGTH, 'meeting-title-length');

export const meetingCallables = {
  setMeetingTitle: {
    access: 'joinCalls',
    request: callKeySchema.extend({ title: meetingTitleSchema }),
    response: z.void(),
  },
  /** Skips a line that has its task or decision, so a repeat or a second reviewer adds no duplicate. */
  reviewMeeting: {
    access: 'editTasks',
    request: callKeySchema.extend({
      tasks: z
        .array(
          taskFieldsSchema.pick({ title: true, ownerId: true, dueAt: true }).extend({ lineId: meetingLineIdSchema }),
        )
        .max(MAX_REVIEW_ITEM_COUNT),
      decisions: z
        .array(decisionFieldsSchema.pick({ statement: true }).extend({ lineId: meetingLineIdSchema }))
        .max(MAX_REVIEW_ITEM_COUNT),
    }),
    response: z.void(),
  },
} as const satisfies CallableContracts;
