// ─── ssoCallables ────────────────────────────────────────────────────────────
// Contracts for signing in with company SSO and for configuring it.

import { z } from 'zod';
import { signInResultSchema } from '../auth/authCallables';
import { passwordTokenSchema } from '../auth/reauthentication';
import { deviceSchema } from '../auth/sessionGrants';
import type { CallableContracts } from '../common/contract';
import { inviteCodeSchema } from '../workspaces/inviteCode';
import { workspaceKeySchema } from '../workspaces/workspaceCallables';
import { ssoConnectionInputSchema, ssoDomainSchema, type SsoSetup } from './ssoConnection';
import { ssoProofSchema, ssoStartSchema } from './ssoReturn';

const authorizationSchema = z.object({ authorizationUrl: z.string() });

export const ssoCallables = {
  startSso: {
    access: 'public',
    request: ssoStartSchema.extend({ domain: ssoDomainSchema }),
    response: authorizationSchema,
  },
  /** After `sso-password-required` or `sso-invite-required` the code stays valid, for a call with that field. */
  exchangeSsoCode: {
    access: 'public',
    request: ssoProofSchema.extend({
      device: deviceSchema,
      passwordToken: passwordTokenSchema.optional(),
      inviteCode: inviteCodeSchema.optional(),
    }),
    response: signInResultSchema,
  },
  startSsoReauthentication: { access: 'session', request: ssoStartSchema, response: authorizationSchema },
  /** The caller's workspaces that need company SSO. */
  listSsoWorkspaces: {
    access: 'account',
    request: z.object({}),
    response: z.array(z.object({ name: z.string(), domain: z.string() })),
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
    request: workspaceKeySchema.extend(ssoProofSchema.shape),
    response: z.void(),
  },
  enableSso: { access: 'manageSso', request: workspaceKeySchema, response: z.void() },
  disableSso: { access: 'manageSso', request: workspaceKeySchema, response: z.void() },
} as const satisfies CallableContracts;
