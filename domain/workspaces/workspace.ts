// ─── workspace ───────────────────────────────────────────────────────────────
// A workspace, its members and their limits.

import type { PublicProfile } from '../auth/user';
import type { PurchaseTerm } from '../billing/products';
import type { CollectionPath } from '../common/documents';
import { createLineSchema } from '../common/validation';
import type { MemberProfile } from '../people/memberProfile';
import type { RetentionPolicy } from '../retention/retentionPolicy';
import type { MemberNameIndex } from '../search/nameIndex';

export const MIN_WORKSPACE_NAME_LENGTH = 2;
export const MAX_WORKSPACE_NAME_LENGTH = 50;
export const MAX_WORKSPACE_MEMBER_COUNT = 5000;
export const MAX_WORKSPACES_PER_USER = 50;
export const FREE_STORAGE_QUOTA_BYTES = 10e9;

export interface Workspace {
  id: string;
  name: string;
  ssoConfig: { protocol: 'saml' | 'oidc'; metadataUrl: string; domain: string } | null;
  plan: 'free' | 'plus';
  storageQuotaBytes: number;
  /** A copy of the unexpired subscriptions, from which the app computes entitlements. Absent before the first. */
  subscriptionTerms?: PurchaseTerm[];
  /** The time at which the stored `plan` and `storageQuotaBytes` become stale. */
  entitlementsExpireAt?: number | null;
  membersCanCreateChannels: boolean;
  /** The public channels that a new member joins besides #general. */
  defaultChannelIds?: string[];
  isTwoStepRequired?: boolean;
  retentionPolicy?: RetentionPolicy;
  /** The time of the next deletion of expired messages. Null or absent while nothing expires. */
  retentionDueAt?: number | null;
  channelCount: number;
  createdAt: number;
}

export const PERSON_ROLES = ['member', 'guest', 'admin'] as const;

export type PersonRole = (typeof PERSON_ROLES)[number];
export type Role = PersonRole | 'app';

export interface Member extends PublicProfile, MemberProfile, Partial<MemberNameIndex> {
  /** Equal to `userId`. */
  id: string;
  userId: string;
  workspaceId: string;
  role: Role;
  /**
   * A member document is never deleted: old messages need its name, and clients synchronize by `updatedAt`. A
   * `placeholder` is an imported person or app without an account. `restricted` is never stored: it is the status that
   * a guest receives for a member who is only referenced in their conversations.
   */
  status: 'active' | 'removed' | 'deleted' | 'placeholder' | 'restricted';
  /** The time at which a guest is removed. */
  accessEndsAt?: number;
  /** True from joining until the member dismisses the first-run list. */
  isOnboarding?: boolean;
  joinedAt: number;
  updatedAt: number;
}

export type MemberKey = Pick<Member, 'workspaceId' | 'userId'>;

export const WORKSPACES_PATH: CollectionPath<Workspace> = 'workspaces';

export function getMembersPath(workspaceId: string): CollectionPath<Member> {
  return `${WORKSPACES_PATH}/${workspaceId}/members`;
}

export const workspaceNameSchema = createLineSchema(
  MIN_WORKSPACE_NAME_LENGTH,
  MAX_WORKSPACE_NAME_LENGTH,
  'workspace-name-length',
);

/** Ignores case, spacing and punctuation, which keyboards change. */
export function matchesWorkspaceName(typedName: string, name: string): boolean {
  const normalizeName = (text: string): string =>
    text
      .normalize('NFKC')
      .toLowerCase()
      .replace(/[\s\p{P}\p{Cf}]/gu, '');
  return typedName.trim() !== '' && normalizeName(typedName) === normalizeName(name);
}
