// ─── authCallables ───────────────────────────────────────────────────────────
// Contracts for starting and ending a session.

import * as z from '../common/zod';
import type { CallableContracts } from '../common/contract';
import { idSchema } from '../common/validation';
import { passwordTokenSchema } from './reauthentication';
import { deviceSchema, MAX_SESSION_COUNT, SESSION_END_REASONS } from './sessionGrants';
import { secondStepCodeSchema } from './twoStep';

/** `revocationToken` can end its session and nothing else, so a signed-out device can store it. */
export const sessionRevocationSchema = z.object({
  userId: idSchema,
  sessionId: idSchema,
  revocationToken: z.hex().length(64),
});

export const sessionCredentialSchema = sessionRevocationSchema.extend({ customToken: z.string() });

/** `lockRemainingMs` is 0 unless failed attempts have locked the second step. */
const signInChallengeSchema = z.object({ challengeToken: idSchema, lockRemainingMs: z.number() });

/** The response of every first factor. */
export const signInResultSchema = z.union([sessionCredentialSchema, signInChallengeSchema]);

export type SessionRevocation = z.output<typeof sessionRevocationSchema>;
export type SessionCredential = z.output<typeof sessionCredentialSchema>;
export type SignInResult = z.output<typeof signInResultSchema>;

export const authCallables = {
  exchangePasswordToken: {
    access: 'public',
    isDeduplicated: true,
    request: z.object({
      passwordToken: passwordTokenSchema,
      device: deviceSchema,
      /** After `sso-required`, continues without the workspaces that use SSO. */
      skipsSsoWorkspaces: z.boolean().default(false),
    }),
    response: signInResultSchema,
  },
  /** Lets a session that SSO started open the workspaces without SSO. */
  addPasswordToSession: {
    access: 'session',
    request: z.object({ passwordToken: passwordTokenSchema }),
    response: z.void(),
  },
  completeSecondStep: {
    access: 'public',
    isDeduplicated: true,
    request: z.object({ challengeToken: idSchema, code: secondStepCodeSchema }),
    response: sessionCredentialSchema,
  },
  /** For the caller's own session, or one that it issued with a login code. */
  revokeSession: { access: 'session', request: z.object({ sessionId: idSchema }), response: z.void() },
  getRevocationToken: { access: 'session', request: z.object({}), response: sessionRevocationSchema },
  /** Completes a sign-out that could not reach the server. */
  revokeSessionByToken: { access: 'public', request: sessionRevocationSchema, response: z.void() },
  revokeAccountSessions: {
    access: 'account',
    request: z.object({ sessionIds: z.array(idSchema).max(MAX_SESSION_COUNT) }),
    response: z.void(),
  },
  /** Called by a device whose session has ended, which has no credential left. */
  checkDeviceErasure: {
    access: 'public',
    request: z.object({ userId: idSchema, sessionId: idSchema.nullable() }),
    response: z.object({ isErasureRequired: z.boolean(), endReason: z.enum(SESSION_END_REASONS).nullable() }),
  },
  /** Ends the sessions from before the latest change of the password that `passwordToken` proves. */
  reportPasswordReset: {
    access: 'public',
    request: z.object({ passwordToken: passwordTokenSchema }),
    response: z.void(),
  },
  refreshEmailVerification: {
    access: 'session',
    request: z.object({}),
    response: z.object({ emailVerified: z.boolean() }),
  },
} as const satisfies CallableContracts;
