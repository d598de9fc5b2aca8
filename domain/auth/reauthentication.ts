// ─── reauthentication ────────────────────────────────────────────────────────
// The credentials for a sensitive change by a signed-in user: a first factor, and the second step if it is on.

import * as z from '../common/zod';
import { ssoProofSchema } from '../sso/ssoReturn';
import type { SessionGrant } from './sessionGrants';
import { secondStepCodeSchema } from './twoStep';
import type { User } from './user';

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

/**
 * The workspace whose identity provider re-authenticates `session`, or undefined if the password does. A provider
 * authenticates the whole account only if it created the account, or if the account has no other workspace.
 */
export function getReauthenticationWorkspaceId(session: SessionGrant, user: User): string | undefined {
  if (session.hasPasswordProof) return undefined;
  return user.primarySsoWorkspaceId ?? (user.workspaceIds.length === 1 ? session.workspaceIds[0] : undefined);
}
