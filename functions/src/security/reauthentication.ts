// ─── reauthentication ────────────────────────────────────────────────────────
// Checks that the person behind a session is the account's owner, before a sensitive change.

import type { IdentityProof, Reauthentication } from '@domain/auth/reauthentication';
import { DomainError } from '@domain/common/errors';
import type { CallContext, SessionCaller } from '../common/callable';
import { verifySsoProof } from '../sso/ssoSignIn';
import { findPasswordUser } from '../auth/identities';
import { verifyPasswordToken } from '../auth/passwordSignIn';
import { verifySecondStep } from '../auth/secondStep';

async function verifyIdentityProof(context: CallContext<SessionCaller>, proof: IdentityProof): Promise<void> {
  if (proof.kind === 'sso') return verifySsoProof(context, proof);
  const [provenUser, passwordUser] = await Promise.all([
    verifyPasswordToken(context, proof.passwordToken),
    findPasswordUser(context, context.caller.userId),
  ]);
  if (provenUser.uid !== passwordUser?.uid) {
    throw new DomainError('credentials-invalid', 'passwordToken belongs to another account');
  }
}

/** The proof is checked first, so a session alone cannot lock the second step. */
export async function verifyReauthentication(
  context: CallContext<SessionCaller>,
  { proof, secondStepCode }: Reauthentication,
): Promise<void> {
  await verifyIdentityProof(context, proof);
  await verifySecondStep(context, context.caller.userId, secondStepCode);
}
