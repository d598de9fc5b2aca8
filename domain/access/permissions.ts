// ─── permissions ─────────────────────────────────────────────────────────────
// The permissions of each role in its workspace. Contracts, routes and checks name a permission, never a role.

import type { Member, Role } from '../workspaces/workspace';

const MEMBER_PERMISSIONS = [
  // Read the joined conversations, edit the own profile, report and leave.
  'openWorkspace',
  'readPublicChannels',
  // Read every member's profile and presence.
  'readDirectory',
  // Also react, pin, upload and write notes.
  'postMessages',
  // Use `@channel` and `@here`.
  'mentionEveryone',
  'openDirectConversations',
  // Subject to the workspace's `membersCanCreateChannels`.
  'createChannels',
  // Set the topic of a joined channel and add people to it; rename or archive a channel that the member created.
  'editChannels',
  'joinCalls',
  // An app can respond with any data that it can read.
  'runAppCommands',
  'editTasks',
  'makePurchases',
  // Spend the workspace's AI credits and transcription time.
  'spendCredits',
] as const;

const ADMIN_PERMISSIONS = [
  'manageWorkspace',
  'manageChannels',
  'manageMembers',
  'manageUserGroups',
  'manageEmoji',
  'manageInvites',
  'manageReports',
  'manageSso',
  'manageApps',
  'importHistory',
  'exportWorkspace',
  'readAuditLog',
] as const;

export type Permission = (typeof MEMBER_PERMISSIONS | typeof ADMIN_PERMISSIONS)[number];

/** The fields of a member that determine their access. */
export type Principal = Pick<Member, 'userId' | 'role' | 'status'>;

/** `hasPermission` in firestore.rules repeats the permissions that rules check. */
export const ROLE_PERMISSIONS: Record<Role, readonly Permission[]> = {
  // A guest's DMs and tasks are limited to the people with whom they share a conversation.
  guest: ['openWorkspace', 'postMessages', 'openDirectConversations', 'joinCalls', 'editTasks'],
  member: MEMBER_PERMISSIONS,
  admin: [...MEMBER_PERMISSIONS, ...ADMIN_PERMISSIONS],
  app: ['readDirectory', 'postMessages', 'mentionEveryone', 'openDirectConversations', 'editTasks'],
};

/** False for a former member, and for a role that this release does not define. */
export function hasPermission({ role, status }: Principal, permission: Permission): boolean {
  return status === 'active' && Object.hasOwn(ROLE_PERMISSIONS, role) && ROLE_PERMISSIONS[role].includes(permission);
}

export function getPermissionError(
  member: Principal,
  permission: Permission,
): 'access-denied' | 'admin-required' | null {
  if (hasPermission(member, permission)) return null;
  return ROLE_PERMISSIONS.member.includes(permission) ? 'access-denied' : 'admin-required';
}
