// ─── slackError ──────────────────────────────────────────────────────────────
// An error with Slack's name for it, and the names of the errors that shared operations throw.

import { DomainError, type ErrorCode } from '@domain/common/errors';

const NAMES_BY_ERROR_CODE: Partial<Record<ErrorCode, string>> = {
  'access-denied': 'restricted_action',
  'channel-archived': 'is_archived',
  'dm-member-limit': 'too_many_users',
  'member-not-found': 'user_not_found',
  'message-deleted': 'message_not_found',
  'message-length': 'msg_too_long',
  'not-configured': 'service_unavailable',
  'not-found': 'channel_not_found',
  'rate-limited': 'ratelimited',
  'reaction-limit': 'too_many_reactions',
  'recipient-blocked': 'restricted_action',
  'task-description-length': 'invalid_description',
  'task-due-date-range': 'invalid_due_date',
  'task-limit': 'too_many_tasks',
  'task-title-length': 'invalid_title',
};

export class SlackError extends Error {
  constructor(
    readonly errorName: string,
    readonly retryAfterSeconds?: number,
  ) {
    super(`The request failed with errorName ${errorName}`);
  }
}

/** Rethrows an unexpected `error`. */
export function convertToSlackError(error: unknown): SlackError {
  if (error instanceof SlackError) return error;
  if (!(error instanceof DomainError)) throw error;
  const { retryAfterSeconds } = error.values;
  return new SlackError(
    NAMES_BY_ERROR_CODE[error.code] ?? 'invalid_arguments',
    typeof retryAfterSeconds === 'number' ? retryAfterSeconds : undefined,
  );
}
