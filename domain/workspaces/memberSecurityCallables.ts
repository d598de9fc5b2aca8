// ─── memberSecurityCallables ────────────────────────────────────────────────
// Contracts with which an admin inspects and controls how the members sign in.

import * as z from '../common/zod';
import type { CallableContracts } from '../common/contract';
import { idSchema } from '../common/validation';
import { workspaceKeySchema } from './workspaceCallables';

export const MAX_SECURITY_STATUS_COUNT = 50;

const securityStatusSchema = z.object({
  userId: z.string(),
  isTwoStepEnabled: z.boolean(),
  /** Null if the member has never opened the workspace. */
  lastActiveAt: z.number().nullable(),
});

export type MemberSecurityStatus = z.output<typeof securityStatusSchema>;

export const memberSecurityCallables = {
  /** Omits an id that is not an active person's. */
  listMemberSecurity: {
    access: 'manageMembers',
    request: workspaceKeySchema.extend({ userIds: z.array(idSchema).max(MAX_SECURITY_STATUS_COUNT) }),
    response: z.array(securityStatusSchema),
  },
  /** The member's sessions keep their other workspaces. */
  signOutMember: {
    access: 'manageMembers',
    isDeduplicated: true,
    request: workspaceKeySchema.extend({ userId: idSchema }),
    response: z.void(),
  },
  setTwoStepRequired: {
    access: 'manageWorkspace',
    request: workspaceKeySchema.extend({ isTwoStepRequired: z.boolean() }),
    response: z.void(),
  },
} as const satisfies CallableContracts;
