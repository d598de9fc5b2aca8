// ─── reauthentication ────────────────────────────────────────────────────────
// What a signed-in user presents before a sensitive change: a first factor, and the second step if it is on.

import { z } from 'zod';
import { ssoProofSchema } from '../sso/ssoReturn';
import { secondStepCodeSchema } from './twoStep';

/** The ID token of the Firebase password user. */
export const passwordTokenSchema = z.string().max(4096);

const passwordProofSchema = z.object({ kind: z.literal('password'), passwordToken: passwordTokenSchema });

const identityProofSchema = z.discriminatedUnion('kind', [
  passwordProofSchema,
  ssoProofSchema.extend({ kind: z.literal('sso') }),
]);

export const reauthenticationSchema = z.object({
  proof: identityProofSchema,
  secondStepCode: secondStepCodeSchema.nullable(),
});

export type IdentityProof = z.output<typeof identityProofSchema>;
export type Reauthentication = z.output<typeof reauthenticationSchema>;
