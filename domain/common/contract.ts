// ─── contract ────────────────────────────────────────────────────────────────
// The declaration of one callable function: who may call it, its request and its response.

import type { z } from 'zod';

/**
 * `account` is a session that may change account-wide settings: see `canManageAccount`.
 * `member` and `admin` apply to the workspace in the request's `workspaceId`.
 * `timeoutMs` replaces the function's time limit of one minute.
 */
export type CallableContract = { response: z.ZodType; timeoutMs?: number } & (
  | { access: 'public' | 'session' | 'account'; request: z.ZodType }
  | { access: 'member' | 'admin'; request: z.ZodType<{ workspaceId: string }> }
);

export type CallableContracts = Record<string, CallableContract>;
