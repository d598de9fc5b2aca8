// ─── peopleCallables ─────────────────────────────────────────────────────────
// The contract for changing one's own profile, and those through which a guest reads people.

import * as z from '../common/zod';
import type { CallableContracts } from '../common/contract';
import { idSchema } from '../common/validation';
import type { Member } from '../workspaces/workspace';
import { workspaceKeySchema } from '../workspaces/workspaceCallables';
import { customStatusSchema, jobTitleSchema } from './memberProfile';
import type { Presence } from './presence';

const MAX_REQUESTED_MEMBER_COUNT = 30;

export const peopleCallables = {
  updateMemberProfile: {
    access: 'openWorkspace',
    request: workspaceKeySchema.extend({
      jobTitle: jobTitleSchema.optional(),
      customStatus: customStatusSchema.nullable().optional(),
      isOnboarding: z.literal(false).optional(),
    }),
    response: z.void(),
  },
  /**
   * The members among `userIds` who share a conversation with the caller, and only the name of those that such a
   * conversation references.
   */
  getVisibleMembers: {
    access: 'openWorkspace',
    request: workspaceKeySchema.extend({ userIds: z.array(idSchema).max(MAX_REQUESTED_MEMBER_COUNT) }),
    response: z.array(z.custom<Member>()),
  },
  /** A page of the active people who share a conversation with the caller, ordered by `getSortName` and id. */
  searchVisibleMembers: {
    access: 'openWorkspace',
    request: workspaceKeySchema.extend({
      nameKey: z.string().max(200),
      pageSize: z.int().min(1).max(500),
      afterId: idSchema.nullable(),
    }),
    response: z.array(z.custom<Member>()),
  },
  listVisiblePresence: {
    access: 'openWorkspace',
    request: workspaceKeySchema,
    response: z.array(z.custom<Presence>()),
  },
} as const satisfies CallableContracts;
