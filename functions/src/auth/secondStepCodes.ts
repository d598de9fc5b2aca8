// ─── secondStepCodes ─────────────────────────────────────────────────────────
// Generates and checks TOTP secrets (RFC 6238) and recovery codes.

import { scrypt } from 'node:crypto';
import { promisify } from 'node:util';
import { Secret, TOTP } from 'otpauth';
import { RECOVERY_CODE_COUNT, RECOVERY_CODE_LENGTH, TOTP_CODE_LENGTH } from '@domain/auth/twoStep';
import { TYPED_CODE_ALPHABET } from '@domain/common/typedCodes';
import { generateCode } from '../common/crypto';

const TOTP_OPTIONS = { issuer: 'Halyard', algorithm: 'SHA1', digits: TOTP_CODE_LENGTH, period: 30 };
const HASH_LENGTH = 32;

export interface RecoveryCode {
  hash: string;
  usedAt: number | null;
}

/** 160 bits in Base32. */
export function generateTotpSecret(): string {
  return new Secret({ size: 20 }).base32;
}

/** The `otpauth://` URI that an authenticator app scans. */
export function formatTotpUri(secret: string, email: string): string {
  return new TOTP({ ...TOTP_OPTIONS, secret, label: email }).toString();
}

/** The time step within one step of `timestamp` whose code is `code`, or null. */
export function findTotpTimeStep(secret: string, code: string, timestamp: number): number | null {
  const totp = new TOTP({ ...TOTP_OPTIONS, secret });
  const stepOffset = totp.validate({ token: code, timestamp, window: 1 });
  return stepOffset === null ? null : totp.counter({ timestamp }) + stepOffset;
}

/** A code has 50 bits, so the hash is slow and salted with `userId`. */
export async function hashRecoveryCode(userId: string, code: string): Promise<string> {
  return (await promisify<string, string, number, Buffer>(scrypt)(code, userId, HASH_LENGTH)).toString('hex');
}

export async function generateRecoveryCodes(userId: string): Promise<{ codes: string[]; records: RecoveryCode[] }> {
  const codes = Array.from({ length: RECOVERY_CODE_COUNT }, () =>
    generateCode(TYPED_CODE_ALPHABET, RECOVERY_CODE_LENGTH),
  );
  const hashes = await Promise.all(codes.map((code) => hashRecoveryCode(userId, code)));
  return { codes, records: hashes.map((hash) => ({ hash, usedAt: null })) };
}
