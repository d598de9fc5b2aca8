// ─── ssoCallables ────────────────────────────────────────────────────────────
// Contracts for signing in with company SSO and for configuring it.

import * as z from '../common/zod';
import { signInResultSchema } from '../auth/authCallables';
import { passwordTokenSchema } from '../auth/reauthentication';
import { deviceSchema, LOCK_REASONS } from '../auth/sessionGrants';
import type { CallableContracts } from '../common/contract';
import { inviteCodeSchema } from '../workspaces/inviteCode';
import { workspaceKeySchema } from '../workspaces/workspaceCallables';
import { ssoConnectionInputSchema, ssoDomainSchema, type SsoSetup } from './ssoConnection';
import { ssoProofSchema, ssoStartSchema } from './ssoReturn';

const authorizationSchema = z.object({ authorizationUrl: z.string() });
const admissionSchema = ssoProofSchema.extend({
  inviteCode: inviteCodeSchema.optional(),
  /** Signs in to an account that this provider created, without rejoining its workspace. */
  skipsWorkspace: z.boolean().default(false),
});

export const ssoCallables = {
  checkSsoDomain: {
    access: 'public',
    request: z.object({ domain: ssoDomainSchema }),
    response: z.object({ ssoDomain: z.string().nullable() }),
  },
  startSso: {
    access: 'public',
    request: ssoStartSchema.extend({ domain: ssoDomainSchema }),
    response: authorizationSchema,
  },
  /** After `sso-password-required` or `sso-invite-required` the code stays valid, for a call with that field. */
  exchangeSsoCode: {
    access: 'public',
    isDeduplicated: true,
    request: admissionSchema.extend({
      device: deviceSchema,
      passwordToken: passwordTokenSchema.optional(),
      /** Creates a new account although a password account outside the workspace has the same email. */
      skipsLinking: z.boolean().default(false),
    }),
    response: signInResultSchema,
  },
  startSsoReauthentication: { access: 'session', request: ssoStartSchema, response: authorizationSchema },
  /** A `domain` of null selects the provider that created the account. */
  startSessionSso: {
    access: 'session',
    request: ssoStartSchema.extend({ domain: ssoDomainSchema.nullable() }),
    response: authorizationSchema,
  },
  /** Lets the caller's session open an SSO workspace, and joins the caller to it if needed. */
  addSsoToSession: { access: 'session', isDeduplicated: true, request: admissionSchema, response: workspaceKeySchema },
  leaveLockedWorkspace: { access: 'account', request: workspaceKeySchema, response: z.void() },
  /** Includes the workspaces that the session cannot open. */
  listAccountWorkspaces: {
    access: 'session',
    request: z.object({}),
    response: z.array(
      z.object({
        id: z.string(),
        name: z.string(),
        ssoDomain: z.string().nullable(),
        lockReason: z.enum(LOCK_REASONS).nullable(),
      }),
    ),
  },
  getSsoSetup: { access: 'manageSso', request: workspaceKeySchema, response: z.custom<SsoSetup>() },
  saveSsoConnection: {
    access: 'manageSso',
    request: workspaceKeySchema.extend({ connection: ssoConnectionInputSchema }),
    response: z.void(),
  },
  verifySsoDomain: { access: 'manageSso', request: workspaceKeySchema, response: z.void() },
  startSsoTest: {
    access: 'manageSso',
    request: workspaceKeySchema.extend(ssoStartSchema.shape),
    response: authorizationSchema,
  },
  completeSsoTest: {
    access: 'manageSso',
    isDeduplicated: true,
    request: workspaceKeySchema.extend(ssoProofSchema.shape),
    response: z.void(),
  },
  enableSso: { access: 'manageSso', request: workspaceKeySchema, response: z.void() },
  disableSso: { access: 'manageSso', request: workspaceKeySchema, response: z.void() },
} as const satisfies CallableContracts;
