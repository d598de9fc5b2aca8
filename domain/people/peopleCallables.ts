// ─── peopleCallables ─────────────────────────────────────────────────────────
// The contract for changing one's own title and status.

import { z } from 'zod';
import type { CallableContracts } from '../common/contract';
import { workspaceKeySchema } from '../workspaces/workspaceCallables';
import { customStatusSchema, jobTitleSchema } from './memberProfile';

export const peopleCallables = {
  updateMemberProfile: {
    access: 'openWorkspace',
    request: workspaceKeySchema.extend({
      jobTitle: jobTitleSchema.optional(),
      customStatus: customStatusSchema.nullable().optional(),
    }),
    response: z.void(),
  },
} as const satisfies CallableContracts;
