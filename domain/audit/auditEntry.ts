// ─── auditEntry ──────────────────────────────────────────────────────────────
// One record of a workspace's audit log. It names people by id, so that a deleted account leaves no name in it.

import type { CollectionPath } from '../common/documents';
import { WORKSPACES_PATH } from '../workspaces/workspace';

export const AUDIT_ENTRIES_COLLECTION_ID = 'auditEntries';

export const AUDIT_CATEGORIES = [
  'signIns',
  'roles',
  'invitations',
  'settings',
  'apps',
  'imports',
  'exports',
  'removals',
] as const;

export type AuditCategory = (typeof AUDIT_CATEGORIES)[number];

/** A released action keeps its name. src/i18n/en/audit.ts has the text of each. */
export const AUDIT_ACTION_CATEGORIES = {
  signedIn: 'signIns',
  secondStepFailed: 'signIns',
  memberSignedOut: 'signIns',
  roleChanged: 'roles',
  guestEndDateChanged: 'roles',
  invitationCreated: 'invitations',
  invitationResent: 'invitations',
  invitationRevoked: 'invitations',
  inviteLinkCreated: 'invitations',
  inviteLinkRevoked: 'invitations',
  memberJoined: 'invitations',
  workspaceRenamed: 'settings',
  settingChanged: 'settings',
  channelPolicyChanged: 'settings',
  channelMadePrivate: 'settings',
  retentionChanged: 'settings',
  channelRetentionChanged: 'settings',
  ssoConfigured: 'settings',
  ssoEnabled: 'settings',
  ssoDisabled: 'settings',
  appCreated: 'apps',
  appChanged: 'apps',
  appSecretReplaced: 'apps',
  appDeleted: 'apps',
  webhookCreated: 'apps',
  webhookDeleted: 'apps',
  importStarted: 'imports',
  importCancelled: 'imports',
  exportStarted: 'exports',
  exportDownloaded: 'exports',
  auditLogDownloaded: 'exports',
  memberRemoved: 'removals',
  memberLeft: 'removals',
  guestExpired: 'removals',
  accountDeleted: 'removals',
  reportedMessageDeleted: 'removals',
  messagesExpired: 'removals',
} as const satisfies Record<string, AuditCategory>;

export type AuditAction = keyof typeof AUDIT_ACTION_CATEGORIES;

export interface AuditEntry {
  id: string;
  action: AuditAction;
  category: AuditCategory;
  /** Null when no person acted, as for a schedule or the operator. */
  actorId: string | null;
  /** The member whom the action affected. */
  targetId: string | null;
  /** The actor and the target, for the filter by person. */
  userIds: string[];
  /** The affected object: the name of a channel, an app, a device or a setting's field, or an invited address. */
  subject: string | null;
  /** The new state, such as a role, a switch or a number of days. */
  value: string | number | boolean | null;
  createdAt: number;
}

export function getAuditEntriesPath(workspaceId: string): CollectionPath<AuditEntry> {
  return `${WORKSPACES_PATH}/${workspaceId}/${AUDIT_ENTRIES_COLLECTION_ID}`;
}
