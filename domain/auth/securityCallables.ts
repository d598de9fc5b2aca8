// ─── securityCallables ───────────────────────────────────────────────────────
// Contracts for login codes, two-step verification and changing the password.

import * as z from '../common/zod';
import type { CallableContracts } from '../common/contract';
import { sessionCredentialSchema } from './authCallables';
import { loginCodeSchema } from './loginCode';
import { reauthenticationSchema } from './reauthentication';
import { deviceSchema } from './sessionGrants';
import { totpCodeSchema } from './twoStep';
import { newPasswordSchema } from './user';

const reauthenticatedRequestSchema = z.object({ reauthentication: reauthenticationSchema });
const twoStepSetupSchema = z.object({ secret: z.string(), uri: z.string() });
const recoveryCodesSchema = z.object({ recoveryCodes: z.array(z.string()) });

export const securityCallables = {
  createLoginCode: { access: 'session', request: z.object({}), response: z.object({ code: loginCodeSchema }) },
  exchangeLoginCode: {
    access: 'public',
    isDeduplicated: true,
    request: z.object({ code: loginCodeSchema, device: deviceSchema }),
    response: sessionCredentialSchema,
  },
  startTwoStepSetup: { access: 'account', request: reauthenticatedRequestSchema, response: twoStepSetupSchema },
  /** The unfinished setup that the caller's session has started, if any. */
  getTwoStepSetup: { access: 'account', request: z.object({}), response: twoStepSetupSchema.nullable() },
  enableTwoStep: { access: 'account', request: z.object({ code: totpCodeSchema }), response: recoveryCodesSchema },
  disableTwoStep: {
    access: 'account',
    isDeduplicated: true,
    request: reauthenticatedRequestSchema,
    response: z.void(),
  },
  /** `reauthentication` is not needed while the status has `canReplaceWithoutProof`. */
  regenerateRecoveryCodes: {
    access: 'account',
    request: z.object({ reauthentication: reauthenticationSchema.nullable() }),
    response: recoveryCodesSchema,
  },
  confirmRecoveryCodesSaved: { access: 'account', request: z.object({}), response: z.void() },
  getRecoveryCodeStatus: {
    access: 'account',
    request: z.object({}),
    response: z.object({ unusedCount: z.number(), isSaved: z.boolean(), canReplaceWithoutProof: z.boolean() }),
  },
  /** Only the current password is proof: an identity provider must not be able to replace it. */
  changePassword: {
    access: 'account',
    isDeduplicated: true,
    request: z.object({
      reauthentication: reauthenticationSchema.refine(({ proof }) => 'passwordToken' in proof),
      newPassword: newPasswordSchema,
    }),
    response: z.void(),
  },
} as const satisfies CallableContracts;
