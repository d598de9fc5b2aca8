// ─── user ────────────────────────────────────────────────────────────────────
// An account, and the rules for its email, password and name.

import * as z from '../common/zod';
import type { CollectionPath } from '../common/documents';
import { createLineSchema } from '../common/validation';

export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 256;
export const MAX_DISPLAY_NAME_LENGTH = 60;

/** The fields that are copied to each of the user's memberships. */
export interface PublicProfile {
  displayName: string;
  avatarUrl: string | null;
  email: string;
}

export interface User extends PublicProfile {
  id: string;
  emailVerified: boolean;
  /** Whether the account has created the one workspace that it may create before its email is verified. */
  hasCreatedUnverifiedWorkspace?: boolean;
  totpEnabled: boolean;
  /** Set by a setup that a workspace requires, until its recovery codes are saved. The workspace opens after that. */
  hasUnsavedRecoveryCodes?: true;
  /** The workspace whose identity provider created the account. It replaces a password. */
  primarySsoWorkspaceId?: string;
  /** Set after too many changes of `displayName`. The rules refuse another until then. */
  renameLockEndsAt?: number;
  workspaceIds: string[];
  createdAt: number;
  deletedAt: number | null;
}

export const USERS_PATH: CollectionPath<User> = 'users';

export const emailSchema = z.string().trim().toLowerCase().max(254, 'email-invalid').pipe(z.email('email-invalid'));
export const currentPasswordSchema = z.string().min(1, 'password-required');
export const newPasswordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH, 'password-length')
  .max(MAX_PASSWORD_LENGTH, 'password-length');
export const displayNameSchema = createLineSchema(1, MAX_DISPLAY_NAME_LENGTH, 'display-name-length');

export function getPublicProfile({ displayName, avatarUrl, email }: PublicProfile): PublicProfile {
  return { displayName, avatarUrl, email };
}
