// ─── runWithProof ────────────────────────────────────────────────────────────
// Repeats a request whose outcome is unknown with the proof of identity that it carried. A new proof can be
// unobtainable, since the request may have changed the password or deleted the account.

import type { ErrorCode } from '@domain/common/errors';
import { isTransientError, normalizeError } from '../common/normalizeError';

const STALE_PROOF_CODES: ErrorCode[] = ['recent-sign-in-required', 'second-step-invalid', 'sso-expired'];

let retainedProof: { proofKey: string; proof: unknown } | null = null;

/** `proofKey` identifies what `obtainProof` would prove, and from which input. */
export async function runWithProof<Proof, Result>(
  proofKey: string,
  obtainProof: () => Promise<Proof>,
  operation: (proof: Proof) => Promise<Result>,
): Promise<Result> {
  const previousProof = retainedProof?.proofKey === proofKey ? retainedProof : null;
  retainedProof = null;
  const proof = previousProof ? (previousProof.proof as Proof) : await obtainProof();
  try {
    return await operation(proof);
  } catch (error) {
    if (previousProof && STALE_PROOF_CODES.includes(normalizeError(error).code))
      return runWithProof(proofKey, obtainProof, operation);
    if (isTransientError(error)) retainedProof = { proofKey, proof };
    throw error;
  }
}
