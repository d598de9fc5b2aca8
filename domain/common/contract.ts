// ─── contract ────────────────────────────────────────────────────────────────
// The declaration of one callable function: its access requirement, its request and its response.

import type * as z from './zod';
import type { Permission } from '../access/permissions';

/**
 * `account` is a session that may change account-wide settings: see `canManageAccount`. A permission applies to the
 * workspace in the request's `workspaceId`. `timeoutMs` replaces the function's time limit of one minute.
 * `isDeduplicated` runs a request once and returns the first response to its retries: for a handler that is not
 * idempotent.
 */
export type CallableContract = { response: z.ZodType; timeoutMs?: number; isDeduplicated?: boolean } & (
  | { access: 'public' | 'session' | 'account'; request: z.ZodType }
  | { access: Permission; request: z.ZodType<{ workspaceId: string }> }
);

export type CallableContracts = Record<string, CallableContract>;

export function isWorkspaceContract(
  contract: CallableContract,
): contract is Extract<CallableContract, { access: Permission }> {
  return !['public', 'session', 'account'].includes(contract.access);
}
