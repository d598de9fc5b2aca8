// ─── crypto ──────────────────────────────────────────────────────────────────
// Hashes and random codes.

import { createHash, randomInt } from 'node:crypto';

/** SHA-256 in hexadecimal. */
export function hashText(text: string): string {
  return createHash('sha256').update(text).digest('hex');
}

export function generateCode(alphabet: string, length: number): string {
  return Array.from({ length }, () => alphabet.charAt(randomInt(alphabet.length))).join('');
}
