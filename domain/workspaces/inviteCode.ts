// ─── inviteCode ──────────────────────────────────────────────────────────────
// The format of invite codes, and their normalization from typed or pasted text.

import * as z from '../common/zod';
import { createTypedCodePattern, formatTypedCode, normalizeTypedCode } from '../common/typedCodes';

export const INVITE_CODE_LENGTH = 10;
export const INVITE_LIFETIME_DAYS = [1, 7, 30] as const;
export const MAX_INVITED_ADDRESS_COUNT = 500;
export const MAX_INVITATION_CHANNEL_COUNT = 20;
export const MAX_INVITE_DOMAIN_COUNT = 10;

/** Accepts a code in any letter case, with any separators, or a whole invite link. */
export const inviteCodeSchema = z
  .string()
  .overwrite((input) => normalizeTypedCode(/join\/([\w-]+)/i.exec(input)?.[1] ?? input))
  .regex(createTypedCodePattern(INVITE_CODE_LENGTH), 'invite-invalid');

export function formatInviteLink(webUrl: string, code: string): string {
  return `${webUrl.replace(/\/$/, '')}/join/${formatTypedCode(code)}`;
}
