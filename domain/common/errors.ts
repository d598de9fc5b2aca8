// ─── errors ──────────────────────────────────────────────────────────────────
// Every error code that the app or a function reports, with its canonical RPC status.

import { WORKSPACE_ERROR_STATUSES } from '../workspaces/workspaceErrors';

export const ERROR_STATUSES = {
  internal: 'internal',
  offline: 'unavailable',
  unreachable: 'unavailable',
  'server-error': 'internal',
  'server-updating': 'unavailable',
  'client-outdated': 'failed-precondition',
  'invalid-request': 'invalid-argument',
  'time-required': 'invalid-argument',
  'time-in-past': 'invalid-argument',
  'session-expired': 'unauthenticated',
  'access-denied': 'permission-denied',
  'admin-required': 'permission-denied',
  'not-found': 'not-found',
  'not-configured': 'failed-precondition',
  'encryption-key-changed': 'unavailable',
  'request-in-progress': 'unavailable',
  'rate-limited': 'resource-exhausted',
  'device-storage-full': 'resource-exhausted',

  // auth
  'email-invalid': 'invalid-argument',
  'email-in-use': 'already-exists',
  'password-required': 'invalid-argument',
  'password-length': 'invalid-argument',
  'password-common': 'invalid-argument',
  'email-link-invalid': 'failed-precondition',
  'credentials-invalid': 'unauthenticated',
  'recent-sign-in-required': 'unauthenticated',
  'display-name-length': 'invalid-argument',

  // account security
  'sso-session-restricted': 'permission-denied',
  'password-incorrect': 'unauthenticated',
  'totp-code-format': 'invalid-argument',
  'recovery-code-format': 'invalid-argument',
  'second-step-required': 'invalid-argument',
  'second-step-invalid': 'unauthenticated',
  'second-step-locked': 'resource-exhausted',
  'sign-in-challenge-expired': 'unauthenticated',
  'two-step-admin-required': 'failed-precondition',
  'retention-preview-stale': 'failed-precondition',
  'retention-exception-limit': 'resource-exhausted',
  'two-step-already-enabled': 'failed-precondition',
  'two-step-setup-expired': 'failed-precondition',
  'two-step-disabled': 'failed-precondition',
  'screen-lock-required': 'failed-precondition',
  'login-code-expired': 'failed-precondition',
  'login-code-unrecognized': 'invalid-argument',

  // company SSO
  'sso-required': 'permission-denied',
  'sso-domain-invalid': 'invalid-argument',
  'sso-domain-unknown': 'not-found',
  'sso-provider-unreachable': 'failed-precondition',
  'sso-popup-blocked': 'failed-precondition',
  'sso-cancelled': 'cancelled',
  'sso-expired': 'unauthenticated',
  'sso-refused': 'unauthenticated',
  'sso-email-outside-domain': 'permission-denied',
  'sso-account-mismatch': 'permission-denied',
  'sso-invite-required': 'permission-denied',
  'sso-password-required': 'unauthenticated',
  'sso-url-invalid': 'invalid-argument',
  'sso-metadata-invalid': 'invalid-argument',
  'sso-metadata-file-invalid': 'invalid-argument',
  'sso-client-id-required': 'invalid-argument',
  'sso-client-secret-required': 'invalid-argument',
  'sso-record-missing': 'failed-precondition',
  'sso-domain-taken': 'already-exists',
  'sso-test-failed': 'failed-precondition',
  'sso-setup-incomplete': 'failed-precondition',
  'sso-admin-lockout': 'failed-precondition',

  // account deletion
  'deletion-unconfirmed': 'invalid-argument',
  'deletion-preview-stale': 'failed-precondition',

  ...WORKSPACE_ERROR_STATUSES,

  // people
  'job-title-length': 'invalid-argument',
  'status-text-length': 'invalid-argument',

  // moderation
  'recipient-blocked': 'permission-denied',
  'report-reason-required': 'invalid-argument',
  'report-details-length': 'invalid-argument',
  'report-about-caller': 'permission-denied',
  'report-closed': 'failed-precondition',

  // conversations
  'section-name-length': 'invalid-argument',
  'section-name-taken': 'already-exists',
  'section-limit': 'resource-exhausted',
  'channel-name-length': 'invalid-argument',
  'channel-name-characters': 'invalid-argument',
  'channel-name-taken': 'already-exists',
  'channel-topic-length': 'invalid-argument',
  'keywords-length': 'invalid-argument',
  'channel-limit': 'resource-exhausted',
  'channel-creation-restricted': 'permission-denied',
  'channel-manager-required': 'permission-denied',
  'channel-archived': 'failed-precondition',
  'general-channel-protected': 'failed-precondition',
  'dm-member-limit': 'invalid-argument',
  'added-member-limit': 'invalid-argument',

  // media
  'file-too-large': 'invalid-argument',
  'file-copy-failed': 'not-found',
  'file-unavailable': 'not-found',
  'attachment-limit': 'invalid-argument',
  'storage-quota-exceeded': 'resource-exhausted',
  'upload-failed': 'aborted',
  'upload-stalled': 'deadline-exceeded',
  'photo-location-kept': 'invalid-argument',
  'video-location-kept': 'invalid-argument',
  'photo-unreadable': 'invalid-argument',
  'camera-denied': 'permission-denied',

  // billing
  'ai-credits-exhausted': 'resource-exhausted',
  'transcription-exhausted': 'resource-exhausted',
  'plus-required': 'failed-precondition',
  'plus-already-active': 'already-exists',
  'plus-purchase-in-progress': 'aborted',
  'payment-declined': 'failed-precondition',
  'payment-not-allowed': 'permission-denied',
  'payment-pending': 'failed-precondition',
  'product-already-owned': 'already-exists',
  'purchase-unconfirmed': 'unavailable',
  'receipt-invalid': 'invalid-argument',
  'store-unavailable': 'unavailable',

  // calls
  'call-access-lost': 'permission-denied',
  'call-alone': 'deadline-exceeded',
  'call-connection-lost': 'unavailable',
  'call-ended': 'failed-precondition',
  'call-full': 'resource-exhausted',
  'call-moved': 'aborted',
  'call-offline': 'unavailable',
  'call-recipient-blocked': 'failed-precondition',
  'call-recipient-unavailable': 'failed-precondition',
  'call-server-unreachable': 'unavailable',
  'call-time-limit': 'deadline-exceeded',
  'call-transport-limit': 'resource-exhausted',
  'call-unanswered': 'deadline-exceeded',
  'call-upgrade-required': 'resource-exhausted',
  'recording-during-call': 'failed-precondition',

  // apps
  'app-command-description-length': 'invalid-argument',
  'app-command-failed': 'failed-precondition',
  'app-command-limit': 'resource-exhausted',
  'app-command-name': 'invalid-argument',
  'app-command-taken': 'already-exists',
  'app-command-unknown': 'not-found',
  'app-credentials-required': 'failed-precondition',
  'app-limit': 'resource-exhausted',
  'app-private-channel': 'failed-precondition',
  'app-url-invalid': 'invalid-argument',
  'app-url-unverified': 'failed-precondition',

  // meeting notes
  'call-participant-required': 'permission-denied',
  'note-length': 'invalid-argument',
  'notes-empty': 'failed-precondition',
  'notes-writer-required': 'invalid-argument',
  'speech-capture-failed': 'unavailable',
  'summary-failed': 'unavailable',
  'transcription-failed': 'unavailable',

  // search
  'search-query-length': 'invalid-argument',

  // tasks
  'task-title-length': 'invalid-argument',
  'task-owner-required': 'invalid-argument',
  'task-due-date-range': 'invalid-argument',
  'task-limit': 'resource-exhausted',
  'task-description-length': 'invalid-argument',
  'task-recurrence-date': 'invalid-argument',
  'task-read-only': 'permission-denied',

  // decisions and meetings
  'decision-statement-length': 'invalid-argument',
  'decision-exists': 'already-exists',
  'decision-not-replaceable': 'failed-precondition',
  'decision-read-only': 'permission-denied',
  'meeting-title-length': 'invalid-argument',
  'note-line-missing': 'not-found',

  // imports
  'import-not-zip': 'invalid-argument',
  'import-damaged': 'invalid-argument',
  'import-encrypted': 'invalid-argument',
  'import-compression': 'invalid-argument',
  'import-not-export': 'invalid-argument',
  'import-several-exports': 'invalid-argument',
  'import-list-invalid': 'invalid-argument',
  'import-list-too-large': 'invalid-argument',
  'import-too-large': 'invalid-argument',
  'import-too-many-entries': 'invalid-argument',
  'import-expansion': 'invalid-argument',
  'import-running': 'failed-precondition',

  // playback and recording
  'file-missing': 'not-found',
  'file-server-unreachable': 'unavailable',
  'file-too-large-to-view': 'failed-precondition',
  'pdf-password-required': 'failed-precondition',
  'media-unreadable': 'unavailable',
  'microphone-blocked': 'permission-denied',
  'microphone-denied': 'permission-denied',
  'microphone-unavailable': 'unavailable',
  'photo-library-denied': 'permission-denied',
  'recording-empty': 'invalid-argument',

  // messages
  'mention-limit': 'invalid-argument',
  'mention-ambiguous': 'invalid-argument',
  'mention-everyone-denied': 'permission-denied',
  'group-handle-invalid': 'invalid-argument',
  'group-handle-taken': 'already-exists',
  'group-description-length': 'invalid-argument',
  'group-member-limit': 'resource-exhausted',
  'group-limit': 'resource-exhausted',
  'emoji-name-invalid': 'invalid-argument',
  'emoji-name-taken': 'already-exists',
  'emoji-image-invalid': 'invalid-argument',
  'emoji-limit': 'resource-exhausted',
  'emoji-unknown': 'not-found',
  'poll-question-length': 'invalid-argument',
  'poll-option-length': 'invalid-argument',
  'poll-option-count': 'invalid-argument',
  'poll-option-duplicate': 'invalid-argument',
  'schedule-too-far': 'invalid-argument',
  'schedule-settled': 'failed-precondition',
  'command-unknown': 'not-found',
  'command-not-schedulable': 'invalid-argument',
  'reminder-repeating': 'invalid-argument',
  'command-channel-only': 'failed-precondition',
  'reminder-unreadable': 'invalid-argument',
  'reminder-self-only': 'invalid-argument',
  'invite-unreadable': 'invalid-argument',
  'general-not-leavable': 'failed-precondition',
  'message-blank': 'invalid-argument',
  'message-deleted': 'failed-precondition',
  'reaction-limit': 'resource-exhausted',
  'pin-limit': 'resource-exhausted',
  'saved-message-limit': 'resource-exhausted',
  'message-rate-limit': 'resource-exhausted',
  'channel-mention-rate-limit': 'resource-exhausted',
  'message-length': 'invalid-argument',
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

/** Values that are interpolated into the user text of an error. */
export type ErrorValues = Record<string, string | number>;

export function isErrorCode(value: unknown): value is ErrorCode {
  return typeof value === 'string' && Object.hasOwn(ERROR_STATUSES, value);
}

/** An expected failure. `code` selects the user text; `message` is for logs. */
export class DomainError extends Error {
  readonly code: ErrorCode;
  readonly values: ErrorValues;

  constructor(code: ErrorCode, message: string = code, values: ErrorValues = {}) {
    super(message);
    this.name = 'DomainError';
    this.code = code;
    this.values = values;
  }
}
