// ─── twoStep ─────────────────────────────────────────────────────────────────
// The codes and limits of two-step verification.

import * as z from '../common/zod';
import { MINUTE_MS } from '../common/durations';
import { createTypedCodePattern, normalizeTypedCode } from '../common/typedCodes';

export const TOTP_CODE_LENGTH = 6;
export const RECOVERY_CODE_COUNT = 10;
export const RECOVERY_CODE_LENGTH = 10;
export const MAX_SECOND_STEP_FAILURE_COUNT = 5;
export const SECOND_STEP_LOCK_DURATION_MS = 15 * MINUTE_MS;

const TOTP_CODE_PATTERN = new RegExp(`^\\d{${TOTP_CODE_LENGTH}}$`);
const RECOVERY_CODE_PATTERN = createTypedCodePattern(RECOVERY_CODE_LENGTH);

export function isTotpCode(code: string): boolean {
  return TOTP_CODE_PATTERN.test(code);
}

const typedCodeSchema = z.string().overwrite(normalizeTypedCode);

export const totpCodeSchema = typedCodeSchema.regex(TOTP_CODE_PATTERN, 'totp-code-format');
export const recoveryCodeSchema = typedCodeSchema.regex(RECOVERY_CODE_PATTERN, 'recovery-code-format');

/** An authenticator code or a recovery code. */
export const secondStepCodeSchema = typedCodeSchema.refine(
  (code) => isTotpCode(code) || RECOVERY_CODE_PATTERN.test(code),
  'second-step-required',
);
