// ─── reauthentication ────────────────────────────────────────────────────────
// Checks that the user of a session is the account's owner, before a sensitive change.

import type { Reauthentication } from '@domain/auth/reauthentication';
import type { CallContext, SessionCaller } from '../common/callable';
import { verifySsoProof } from '../sso/ssoSignIn';
import { verifyAccountPassword } from '../auth/passwordSignIn';
import { verifySecondStep } from '../auth/secondStep';

/** The proof is checked first, so a session alone cannot lock the second step. */
export async function verifyReauthentication(
  context: CallContext<SessionCaller>,
  { proof, secondStepCode }: Reauthentication,
): Promise<void> {
  if (proof.kind === 'sso') await verifySsoProof(context, proof);
  else await verifyAccountPassword(context, context.caller.userId, proof.passwordToken);
  await verifySecondStep(context, context.caller.userId, secondStepCode);
}
