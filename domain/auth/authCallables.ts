// ─── authCallables ───────────────────────────────────────────────────────────
// Contracts for starting and ending a session.

import { z } from 'zod';
import type { CallableContracts } from '../common/contract';
import { idSchema } from '../common/validation';
import { deviceSchema } from './sessionGrants';

const sessionCredentialSchema = z.object({ customToken: z.string(), userId: idSchema, sessionId: idSchema });

export type SessionCredential = z.output<typeof sessionCredentialSchema>;

export const authCallables = {
  exchangePasswordToken: {
    access: 'public',
    request: z.object({ passwordToken: z.string().max(4096), device: deviceSchema }),
    response: sessionCredentialSchema,
  },
  revokeSession: { access: 'session', request: z.object({ sessionId: idSchema }), response: z.void() },
  refreshEmailVerification: {
    access: 'session',
    request: z.object({}),
    response: z.object({ emailVerified: z.boolean() }),
  },
} as const satisfies CallableContracts;
