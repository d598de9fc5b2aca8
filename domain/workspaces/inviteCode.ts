// ─── inviteCode ──────────────────────────────────────────────────────────────
// The format of invite codes, and their normalization from typed or pasted text.

import { z } from 'zod';

/** Crockford's Base32, which omits the letters that are mistaken for digits. */
export const INVITE_CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const INVITE_CODE_LENGTH = 10;
export const INVITE_LIFETIME_DAYS = [1, 7, 30] as const;

function normalizeInviteCode(input: string): string {
  const code = /join\/([\w-]+)/i.exec(input)?.[1] ?? input;
  return code
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^\p{L}\p{N}]/gu, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
}

/** Accepts a code in any letter case, with any separators, or a whole invite link. */
export const inviteCodeSchema = z
  .string()
  .overwrite(normalizeInviteCode)
  .regex(new RegExp(`^[${INVITE_CODE_ALPHABET}]{${INVITE_CODE_LENGTH}}$`), 'invite-invalid');

export function formatInviteCode(code: string): string {
  return `${code.slice(0, INVITE_CODE_LENGTH / 2)}-${code.slice(INVITE_CODE_LENGTH / 2)}`;
}
