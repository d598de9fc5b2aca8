// ─── commonPasswords ─────────────────────────────────────────────────────────
// Rejects common passwords: those of zxcvbn's list, their simple variants, repeats, sequences and keyboard patterns.
// The list is large, so it loads at the first check.

import { DomainError } from '../common/errors';

/** A lower score means fewer than a million guesses. */
const MIN_SCORE = 2;
/** Bounds the duration of a check. */
const MAX_CHECKED_LENGTH = 64;

export async function assertUncommonPassword(password: string): Promise<void> {
  const [{ ZxcvbnFactory }, { dictionary, adjacencyGraphs }] = await Promise.all([
    import('@zxcvbn-ts/core'),
    import('@zxcvbn-ts/language-common'),
  ]);
  const estimator = new ZxcvbnFactory({ dictionary, graphs: adjacencyGraphs, maxLength: MAX_CHECKED_LENGTH });
  const { score } = estimator.check(password);
  if (score < MIN_SCORE) throw new DomainError('password-common', `password has score ${score}, below ${MIN_SCORE}`);
}
