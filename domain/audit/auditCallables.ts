// ─── auditCallables ─────────────────────────────────────────────────────────
// The filter of the audit log, and the contract of its download.

import * as z from '../common/zod';
import type { CallableContracts } from '../common/contract';
import { idSchema } from '../common/validation';
import { workspaceKeySchema } from '../workspaces/workspaceCallables';
import { AUDIT_CATEGORIES } from './auditEntry';

/** The end of the year 9999, which is the last time that Firestore accepts. */
const MAX_TIME = 253_402_300_799_999;

const timeSchema = z.int().min(-MAX_TIME).max(MAX_TIME).nullable().default(null);

const auditFilterSchema = z.object({
  category: z.enum(AUDIT_CATEGORIES).nullable().default(null),
  /** Matches the actor and the target. */
  userId: idSchema.nullable().default(null),
  startTime: timeSchema,
  /** Exclusive. */
  endTime: timeSchema,
});

export type AuditFilter = z.output<typeof auditFilterSchema>;

type AuditCondition = [field: string, operator: '==' | 'array-contains' | '>=' | '<', value: string | Date];

/** The `where` clauses of `filter`, for both SDKs. */
export function listAuditConditions({ category, userId, startTime, endTime }: AuditFilter): AuditCondition[] {
  const conditions: (AuditCondition | false)[] = [
    category !== null && ['category', '==', category],
    userId !== null && ['userIds', 'array-contains', userId],
    startTime !== null && ['createdAt', '>=', new Date(Math.max(startTime, 0))],
    endTime !== null && ['createdAt', '<', new Date(Math.max(endTime, 0))],
  ];
  return conditions.filter((condition) => condition !== false);
}

export const auditCallables = {
  /** One page of the CSV file, newest first. `lastEntryId` continues it, and is null after the last page. */
  exportAuditLog: {
    access: 'readAuditLog',
    request: workspaceKeySchema.extend({ filter: auditFilterSchema, lastEntryId: idSchema.nullable() }),
    response: z.object({ csv: z.string(), lastEntryId: z.string().nullable() }),
  },
} as const satisfies CallableContracts;
