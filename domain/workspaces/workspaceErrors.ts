// ─── workspaceErrors ─────────────────────────────────────────────────────────
// The error codes of workspaces, invitations and guests, with their canonical RPC status.

export const WORKSPACE_ERROR_STATUSES = {
  'workspace-name-length': 'invalid-argument',
  'workspace-name-mismatch': 'invalid-argument',
  'workspace-limit': 'resource-exhausted',
  'member-limit': 'resource-exhausted',
  'last-admin': 'failed-precondition',
  'member-not-found': 'not-found',
  'invite-invalid': 'not-found',
  'invite-expired': 'failed-precondition',
  'invite-revoked': 'failed-precondition',
  'invite-used': 'failed-precondition',
  'invite-email-mismatch': 'permission-denied',
  'invite-domain-mismatch': 'permission-denied',
  'invite-email-unverified': 'failed-precondition',
  'invite-domain-invalid': 'invalid-argument',
  'invite-use-count': 'invalid-argument',
  'invitation-address-required': 'invalid-argument',
  'invitation-limit': 'invalid-argument',
  'invitation-channel-limit': 'invalid-argument',
  'guest-channel-required': 'invalid-argument',
  'guest-general-channel': 'failed-precondition',
  'guest-manager-required': 'permission-denied',
  'poster-required': 'permission-denied',
  'poster-limit': 'invalid-argument',
} as const;
