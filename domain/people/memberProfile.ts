// ─── memberProfile ───────────────────────────────────────────────────────────
// The title and status that a member shows in one workspace.

import * as z from '../common/zod';
import { createLineSchema } from '../common/validation';

export const MAX_JOB_TITLE_LENGTH = 80;
export const MAX_STATUS_TEXT_LENGTH = 100;
export const STATUS_EMOJIS = ['💬', '📅', '🍽️', '🎧', '🏠', '🚆', '🤒', '🌴'] as const;

const MAX_EXPIRY_TIME = Date.UTC(10000, 0);

export const jobTitleSchema = createLineSchema(0, MAX_JOB_TITLE_LENGTH, 'job-title-length');

export const customStatusSchema = z.object({
  emoji: z.enum(STATUS_EMOJIS),
  text: createLineSchema(1, MAX_STATUS_TEXT_LENGTH, 'status-text-length'),
  expiresAt: z.int().max(MAX_EXPIRY_TIME).nullable(),
});

export type CustomStatus = z.output<typeof customStatusSchema>;

/** Each field is absent until the member first sets it. */
export interface MemberProfile {
  jobTitle?: string;
  /** Stays stored after `expiresAt`; readers hide it. */
  customStatus?: CustomStatus | null;
}

export function hasStatusExpired({ expiresAt }: CustomStatus, now: number): boolean {
  return expiresAt !== null && expiresAt <= now;
}
