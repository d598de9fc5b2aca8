import { MAX_DISPLAY_NAME_LENGTH, MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '@domain/auth/user';
import type { ErrorCode } from '@domain/common/errors';
import {
  MAX_ADDED_MEMBER_COUNT,
  MAX_CHANNEL_COUNT,
  MAX_CHANNEL_NAME_LENGTH,
  MAX_CHANNEL_TOPIC_LENGTH,
  MAX_DM_MEMBER_COUNT,
} from '@domain/conversations/conversation';
import { MAX_SECTION_COUNT, MAX_SECTION_NAME_LENGTH } from '@domain/home/homeLayout';
import { MAX_ATTACHMENT_COUNT, MAX_FILE_SIZE_BYTES } from '@domain/media/attachment';
import { formatFileSize } from '@domain/media/formatMedia';
import { MAX_MENTION_COUNT } from '@domain/messages/mentions';
import { MAX_MESSAGE_LENGTH } from '@domain/messages/message';
import {
  MAX_CHANNEL_MENTIONS_PER_WINDOW,
  MAX_MESSAGES_PER_WINDOW,
  RATE_WINDOW_MINUTES,
} from '@domain/messages/messageCounter';
import { MAX_REPORT_DETAILS_LENGTH } from '@domain/moderation/report';
import { MAX_JOB_TITLE_LENGTH, MAX_STATUS_TEXT_LENGTH } from '@domain/people/memberProfile';
import { MAX_PIN_COUNT } from '@domain/pins/pinCallables';
import { MAX_RETENTION_EXCEPTION_COUNT } from '@domain/retention/retentionPolicy';
import { MAX_SAVED_MESSAGE_COUNT } from '@domain/saved/savedMessage';
import { MAX_NOTE_LENGTH } from '@domain/notes/meetingNotes';
import { MAX_KEYWORDS_LENGTH } from '@domain/notifications/preferences';
import { MAX_SEARCH_QUERY_LENGTH } from '@domain/search/searchCallables';
import { MAX_STATEMENT_LENGTH } from '@domain/decisions/decision';
import { MAX_MEETING_TITLE_LENGTH } from '@domain/meetings/meetingCallables';
import {
  MAX_DUE_YEAR,
  MAX_TASK_DESCRIPTION_LENGTH,
  MAX_TASK_TITLE_LENGTH,
  MAX_TASKS_PER_MESSAGE,
  MIN_DUE_YEAR,
} from '@domain/tasks/task';
import {
  MAX_WORKSPACE_MEMBER_COUNT,
  MAX_WORKSPACE_NAME_LENGTH,
  MAX_WORKSPACES_PER_USER,
  MIN_WORKSPACE_NAME_LENGTH,
} from '@domain/workspaces/workspace';
import { appErrors } from './appErrors';
import { composerErrors } from './composerErrors';
import { importErrors } from './importErrors';
import { invitationErrors } from './invitationErrors';

export const errors = {
  ...appErrors,
  ...invitationErrors,
  internal: 'Something went wrong. Please try again.',
  'server-error': 'Halyard’s server ran into a problem. Please try again in a moment.',
  'server-updating': 'Halyard is updating. Please try again in a few minutes.',
  'client-outdated': 'This version of Halyard is out of date. Update it to continue.',
  offline: 'You’re offline. This needs a connection.',
  unreachable: 'Can’t reach Halyard. Check your connection and try again.',
  'invalid-request': 'That can’t be done. Check what you entered and try again.',
  'time-required': 'Choose a date and time.',
  'time-in-past': 'That time has already passed. Choose a later one.',
  'session-expired': 'You’ve been signed out. Please sign in again.',
  'access-denied': 'You don’t have access to this.',
  'admin-required': 'Only a workspace admin can do this.',
  'not-found': 'This is no longer available.',
  'not-configured': 'This feature isn’t set up on your server yet. Ask whoever runs Halyard for your team.',
  'encryption-key-changed': 'Your server’s encryption key has changed. Tell whoever runs Halyard for your team.',
  'request-in-progress': 'Still working on that. Try again in a moment.',
  'rate-limited': 'Too many attempts. Please wait a while and try again.',
  'device-storage-full': 'This device’s storage is full, so this couldn’t be saved.',

  // auth
  'email-invalid': 'Enter an email address, like ana@example.com.',
  'email-in-use': 'This email already has an account. Sign in instead.',
  'password-required': 'Enter your password.',
  'password-length': `Use ${MIN_PASSWORD_LENGTH} to ${MAX_PASSWORD_LENGTH} characters.`,
  'password-common': 'That password is too common. Choose one that’s harder to guess.',
  'email-link-invalid': 'This link has expired or has already been used.',
  'credentials-invalid': 'The email or password is incorrect.',
  'recent-sign-in-required': 'That took too long. Please enter your password again.',
  'display-name-length': `Enter a name of up to ${MAX_DISPLAY_NAME_LENGTH} characters.`,

  // account security
  'sso-session-restricted':
    'Company SSO covers only your company’s workspace. To do this, first sign in to your other workspaces from the workspace menu.',
  'password-incorrect': 'That password is incorrect.',
  'totp-code-format': 'Enter the 6 digits from your authenticator app.',
  'recovery-code-format': 'Enter a recovery code, like 7K2MQ-X9D4T.',
  'second-step-required': 'Enter the 6 digits from your authenticator app, or a recovery code.',
  'second-step-invalid': 'That code is incorrect or has already been used.',
  'second-step-locked': 'Too many incorrect codes. Try again in {{remainingMinutes}} min.',
  'sign-in-challenge-expired': 'That took too long. Please sign in again.',
  'retention-exception-limit': `A workspace can have up to ${MAX_RETENTION_EXCEPTION_COUNT} exceptions. Remove one first.`,
  'retention-preview-stale': 'Another admin has just changed retention. Check the new numbers and try again.',
  'two-step-admin-required': 'Turn on two-step verification for your own account first.',
  'two-step-already-enabled': 'Two-step verification is already on.',
  'two-step-setup-expired': 'This setup has expired, or was started again on another device. Please start over.',
  'two-step-disabled': 'Two-step verification is off.',
  'screen-lock-required': 'Set up a face, fingerprint or passcode lock in your phone’s settings first.',
  'login-code-expired': 'Code expired, show a new one on your other device',
  'login-code-unrecognized': 'That isn’t a Halyard sign-in code. Scan the one shown in Halyard on your other device.',

  // company SSO
  'sso-required': 'Use company SSO',
  'sso-domain-invalid': 'Enter a domain, like example.com.',
  'sso-domain-unknown': 'No workspace uses company SSO for {{domain}}. Check the spelling, or use email sign-in.',
  'sso-provider-unreachable': 'Your company’s sign-in service isn’t responding. Try again in a moment.',
  'sso-popup-blocked': 'Your browser blocked the sign-in window. Allow pop-ups for Halyard and try again.',
  'sso-cancelled': 'The sign-in window was closed before you finished.',
  'sso-expired': 'That sign-in has expired. Please start again.',
  'sso-refused': 'Your company didn’t confirm the sign-in. Try again, or ask your admin.',
  'sso-email-outside-domain': 'That isn’t a {{domain}} work account. Choose “Use a different work account”.',
  'sso-account-mismatch': 'That work account belongs to another Halyard account. Sign in with your own.',
  'sso-invite-required': 'You’re no longer a member of this workspace. Ask an admin for a new invite.',
  'sso-password-required': 'Enter your password once to link your account.',
  'sso-url-invalid': 'Enter a full address that starts with https://.',
  'sso-metadata-invalid':
    'No provider settings were found at this address. Check it and the protocol. It must be a public https:// address.',
  'sso-metadata-file-invalid': 'Choose the SAML metadata file from your provider: an XML file of up to 200 kB.',
  'sso-client-id-required': 'Enter the client ID from your provider.',
  'sso-client-secret-required': 'Enter the client secret from your provider.',
  'sso-record-missing': 'The record isn’t there yet. DNS changes can take a few hours.',
  'sso-domain-taken': 'Another workspace already uses this domain for company SSO.',
  'sso-test-failed': 'The test sign-in failed: {{reason}}',
  'sso-setup-incomplete': 'Verify the domain and pass the test sign-in first.',
  'sso-admin-lockout':
    'Your email has a separate Halyard account, so you couldn’t sign back in. Ask another admin to turn SSO off.',

  // account deletion
  'deletion-unconfirmed': 'Type DELETE in capital letters.',
  'deletion-preview-stale': 'Your workspaces have changed. Check what will be deleted, then try again.',

  // workspaces
  'workspace-name-length': `Use ${MIN_WORKSPACE_NAME_LENGTH} to ${MAX_WORKSPACE_NAME_LENGTH} characters.`,
  'workspace-name-mismatch': 'That isn’t this workspace’s name.',
  'workspace-creation-restricted': 'This account can’t create workspaces on this server. Ask your team for an invite.',
  'workspace-email-unverified': 'Open the link in your verification email, then try again.',
  'workspace-limit': `You can be in up to ${MAX_WORKSPACES_PER_USER} workspaces.`,
  'member-limit': `This workspace has reached its limit of ${MAX_WORKSPACE_MEMBER_COUNT.toLocaleString('en')} members.`,
  'last-admin': 'A workspace needs an admin. Make someone else an admin first.',
  'member-not-found': 'That person is no longer in this workspace.',
  'invite-invalid': 'That invite code isn’t valid. Check it and try again.',
  'invite-expired': 'This invite has expired. Ask an admin for a new one.',
  'invite-revoked': 'This invite was withdrawn. Ask an admin for a new one.',

  // people
  'job-title-length': `Use up to ${MAX_JOB_TITLE_LENGTH} characters.`,
  'status-text-length': `Enter a status of up to ${MAX_STATUS_TEXT_LENGTH} characters.`,

  // moderation
  'recipient-blocked': '{{name}} isn’t accepting messages or calls from you.',
  'report-reason-required': 'Choose a reason.',
  'report-details-length': `Use up to ${MAX_REPORT_DETAILS_LENGTH.toLocaleString('en')} characters.`,
  'report-about-caller': 'This report is about you, so another admin has to review it.',
  'report-closed': 'Another admin has already closed this report.',

  // conversations
  'section-name-length': `Enter a name of up to ${MAX_SECTION_NAME_LENGTH} characters.`,
  'section-name-taken': 'You already have a section with this name.',
  'section-limit': `You can have up to ${MAX_SECTION_COUNT} sections. Delete one first.`,
  'channel-name-length': `Enter a name of up to ${MAX_CHANNEL_NAME_LENGTH} characters.`,
  'channel-name-characters': 'Use only letters, numbers, hyphens, underscores and full stops.',
  'channel-name-taken': 'A channel with this name already exists.',
  'keywords-length': `Use up to ${MAX_KEYWORDS_LENGTH} characters.`,
  'channel-topic-length': `Use up to ${MAX_CHANNEL_TOPIC_LENGTH} characters.`,
  'channel-limit': `This workspace has reached its limit of ${MAX_CHANNEL_COUNT.toLocaleString('en')} channels.`,
  'channel-creation-restricted': 'Only admins can create channels in this workspace.',
  'channel-manager-required': 'Only an admin or the channel’s creator can do this.',
  'channel-archived': 'This channel is archived.',
  'general-channel-protected': '#general is for everyone. It can’t be left, renamed or archived.',
  'dm-member-limit': `A DM holds up to ${MAX_DM_MEMBER_COUNT} people. Use a private channel for more.`,
  'added-member-limit': `Add up to ${MAX_ADDED_MEMBER_COUNT} people at a time.`,

  // media
  'file-too-large': `A file can be up to ${formatFileSize(MAX_FILE_SIZE_BYTES)}.`,
  'file-copy-failed': '{{name}} couldn’t be opened. Check that it’s downloaded and that your phone has room for it.',
  'file-unavailable': 'The upload was interrupted. Choose the same file again to continue.',
  'attachment-limit': `A message can have up to ${MAX_ATTACHMENT_COUNT} files.`,
  'storage-quota-exceeded': 'Your workspace doesn’t have enough storage.',
  'upload-failed': 'The upload failed. Check your connection and retry.',
  'upload-stalled': 'The upload stopped responding. Check your connection and retry.',
  'photo-location-kept': 'The location in {{name}} can’t be removed here. Save it as a JPEG and try again.',
  'video-location-kept': 'The location in {{name}} can’t be removed here. Convert it to MP4 and try again.',
  'photo-unreadable': 'This picture can’t be opened. Choose a JPEG or PNG.',
  'camera-denied': 'Halyard needs access to your camera. You can allow it in Settings.',

  // billing
  'ai-credits-exhausted': 'Your workspace has no AI credits left.',
  'transcription-exhausted': 'Your workspace has no transcription time left.',
  'plus-required': 'This needs Plus.',
  'plus-already-active': 'This workspace already has Plus. You haven’t been charged.',
  'plus-purchase-in-progress': 'Someone else is buying Plus for this workspace. Try again in a few minutes.',
  'payment-declined': 'Your payment was declined. Check your payment method in the store and try again.',
  'payment-not-allowed': 'Purchases are turned off on this device. You can allow them in its settings.',
  'payment-pending': 'Your payment is waiting for approval. The purchase will be added once it goes through.',
  'product-already-owned': 'Your store account already has this subscription. Another member can buy it instead.',
  'purchase-unconfirmed':
    'Your payment went through, but isn’t confirmed yet. Halyard will finish it when it next connects, so don’t buy it again.',
  'receipt-invalid': 'The store couldn’t confirm this purchase. If you were charged, try Restore purchases.',
  'store-unavailable': 'Can’t reach the store. Try again in a moment.',

  // calls
  'call-access-lost': 'You left the call because you’re no longer in its conversation.',
  'call-alone': 'The call ended because you were the only one in it.',
  'call-connection-lost': 'You left the call because the connection was lost.',
  'call-ended': 'This call has ended.',
  'call-full': 'This call is full. It holds up to {{limit}} people.',
  'call-moved': 'You joined this call on another device.',
  'call-offline': 'Calls need a connection. Try again when you’re online.',
  'call-recipient-blocked': 'You’ve blocked this person. Unblock them to call.',
  'call-recipient-unavailable': 'This person can’t join, because they’re no longer in this conversation.',
  'call-server-unreachable': 'Can’t reach the call server. Try again in a moment, or on another network.',
  'call-time-limit': 'The call reached the Free plan’s time limit.',
  'call-transport-limit':
    'This call is full. Your Halyard server is set up for calls of up to {{limit}} people; larger ones need a media server.',
  'call-unanswered': 'No answer.',
  'call-upgrade-required': 'Calls on the Free plan hold up to {{limit}} people.',
  'recording-during-call': 'You can’t record a voice message during a call.',

  // meeting notes
  'call-participant-required': 'Only people in this call can do that.',
  'note-length': `Your notes can have up to ${MAX_NOTE_LENGTH.toLocaleString('en')} characters.`,
  'notes-empty': 'Write some notes or transcribe the call first.',
  'notes-writer-required': 'Several people wrote these notes. Choose whose lines to report.',
  'speech-capture-failed': 'Your microphone can’t be transcribed right now. No transcription time is used for it.',
  'summary-failed': 'The summary couldn’t be written, and no credit was used. Please try again.',
  'transcription-failed': 'Some of what you said couldn’t be transcribed. No transcription time is used for it.',

  // search
  'search-query-length': `A search can have up to ${MAX_SEARCH_QUERY_LENGTH} characters. Try a few key words.`,

  // tasks
  'task-title-length': `Give the task a title of up to ${MAX_TASK_TITLE_LENGTH} characters.`,
  'task-owner-required': 'Choose who owns this task.',
  'task-due-date-range': `Choose a date between ${MIN_DUE_YEAR} and ${MAX_DUE_YEAR}.`,
  'task-limit': `A message can have up to ${MAX_TASKS_PER_MESSAGE} tasks.`,
  'task-description-length': `Keep the description to ${MAX_TASK_DESCRIPTION_LENGTH} characters.`,
  'task-recurrence-date': 'A repeating task needs a due date.',
  'task-read-only': 'Only its owner and its creator can change this task.',

  // decisions and meetings
  'decision-statement-length': `Say what was decided in up to ${MAX_STATEMENT_LENGTH} characters.`,
  'decision-exists': 'Someone has already marked this as a decision.',
  'decision-not-replaceable': 'Choose an earlier decision that hasn’t been replaced or removed.',
  'decision-read-only': 'Only the people who wrote or marked this decision can change it.',
  'meeting-title-length': `Keep the title to ${MAX_MEETING_TITLE_LENGTH} characters.`,
  'note-line-missing': 'That line is no longer in the notes.',

  ...importErrors,

  // playback and recording
  'file-missing': 'This file is missing from the file server. Ask its sender to share it again.',
  'file-server-unreachable': 'The file server isn’t responding. Try again in a moment.',
  'file-too-large-to-view': 'This file is too large to open here. Save it and use another app.',
  'pdf-password-required': 'This PDF needs a password. Save it and use another app.',
  'media-unreadable': 'This file can’t be opened here. Try again, or save it and use another app.',
  'microphone-blocked':
    'Your browser is blocking the microphone. Allow it in the site settings beside the address bar.',
  'microphone-denied': 'Halyard needs the microphone to record. Allow it in your phone’s settings.',
  'microphone-unavailable': 'No microphone is available. Connect one, or close the app that is using it.',
  'photo-library-denied': 'Allow Halyard to add photos in your phone’s settings, then save again.',
  'recording-empty': 'Nothing was recorded. Try again.',

  // messages
  ...composerErrors,
  'mention-limit': `A message can mention up to ${MAX_MENTION_COUNT} people. Use @channel to reach everyone.`,
  'message-blank': 'Type a message first.',
  'message-deleted': 'This message has been deleted.',
  'reaction-limit': 'This message can’t take any more reactions.',
  'pin-limit': `A conversation can have up to ${MAX_PIN_COUNT} pinned messages. Unpin one first.`,
  'saved-message-limit': `You can save up to ${MAX_SAVED_MESSAGE_COUNT} messages. Remove one from Saved first.`,
  'message-rate-limit': `You can send or edit ${MAX_MESSAGES_PER_WINDOW} messages in ${RATE_WINDOW_MINUTES} minutes. Try again in a few minutes.`,
  'channel-mention-rate-limit': `You can use @channel and @here ${MAX_CHANNEL_MENTIONS_PER_WINDOW} times in ${RATE_WINDOW_MINUTES} minutes. Remove it, or try again in a few minutes.`,
  'message-length': `A message can have up to ${MAX_MESSAGE_LENGTH.toLocaleString('en')} characters.`,
} satisfies Record<ErrorCode, string>;
