// ─── sessionGrants ───────────────────────────────────────────────────────────
// A user's signed-in devices and the workspaces that each may open. Rules and callables check this document.

import * as z from '../common/zod';
import type { CollectionPath } from '../common/documents';
import { createLineSchema } from '../common/validation';

export const MAX_DEVICE_NAME_LENGTH = 100;
/** Beyond this count a new sign-in revokes an old session, which bounds the grants document. */
export const MAX_SESSION_COUNT = 50;

export const deviceSchema = z.object({
  name: createLineSchema(1, MAX_DEVICE_NAME_LENGTH, 'invalid-request'),
  platform: z.enum(['ios', 'android', 'web']),
});

export type DeviceDescription = z.output<typeof deviceSchema>;

export interface SessionGrant {
  /** The sign-in that started the session. Further ones can be added to it. */
  method: 'password' | 'qr' | 'sso';
  device: DeviceDescription;
  hasPasswordProof: boolean;
  /** By workspace id, the confirmation of that workspace's identity provider. */
  ssoConfirmationIds: Record<string, string>;
  /** Derived: whether the account's own sign-in is proven, which is its password or the provider that created it. */
  hasAccountAccess: boolean;
  /** The session that showed the login code, when `method` is `qr`. */
  issuerSessionId?: string;
  /** The time at which the first factor of the session was last proven, if not at `createdAt`. */
  authenticatedAt?: number;
  /** The workspaces whose admin has signed this session out. Each needs a new proof. */
  signedOutWorkspaceIds?: string[];
  workspaceIds: string[];
  createdAt: number;
}

/** The reason that a session is denied one of its user's workspaces. */
export const LOCK_REASONS = ['signInRequired', 'signedOut', 'twoStepRequired'] as const;

export type LockReason = (typeof LOCK_REASONS)[number];

/** The reason that a session ended without a sign-out on its own device. */
export const SESSION_END_REASONS = [
  'accountDeleted',
  'expired',
  'passwordChanged',
  'sessionLimit',
  'signedOutRemotely',
  'ssoExpired',
  'twoStepEnabled',
] as const;

export type SessionEndReason = (typeof SESSION_END_REASONS)[number];

export interface SessionGrants {
  /** The user id. */
  id: string;
  sessions: Record<string, SessionGrant>;
  /** The latest remote sign-outs, then the latest other ended sessions. */
  endedSessions: { sessionId: string; reason: SessionEndReason }[];
}

export const SESSION_GRANTS_PATH: CollectionPath<SessionGrants> = 'sessionGrants';

/**
 * Whether `session` may change account-wide settings of an account with `accountWorkspaceIds`. A workspace's admin
 * controls its identity provider, so a session must not affect a workspace that it cannot open.
 * The rules have the same check.
 */
export function canManageAccount(session: SessionGrant, accountWorkspaceIds: string[]): boolean {
  return session.hasAccountAccess || accountWorkspaceIds.every((id) => session.workspaceIds.includes(id));
}
