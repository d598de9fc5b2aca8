// ─── normalizeError ──────────────────────────────────────────────────────────
// Converts any SDK error to a DomainError.

import { TimeoutError } from 'p-timeout';
import * as z from '@domain/common/zod';
import { DomainError, isErrorCode, type ErrorCode } from '@domain/common/errors';

const ERROR_CODES_BY_FIREBASE_CODE: Record<string, ErrorCode> = {
  'auth/email-already-in-use': 'email-in-use',
  'auth/expired-action-code': 'email-link-invalid',
  'auth/invalid-action-code': 'email-link-invalid',
  'auth/invalid-credential': 'credentials-invalid',
  'auth/invalid-email': 'email-invalid',
  'auth/network-request-failed': 'unreachable',
  'auth/too-many-requests': 'rate-limited',
  'auth/user-disabled': 'credentials-invalid',
  'auth/user-not-found': 'credentials-invalid',
  'auth/weak-password': 'password-length',
  'auth/wrong-password': 'credentials-invalid',
  'functions/deadline-exceeded': 'unreachable',
  'functions/unauthenticated': 'session-expired',
  'deadline-exceeded': 'unreachable',
  'not-found': 'not-found',
  'permission-denied': 'access-denied',
  unavailable: 'unreachable',
};

const firebaseErrorSchema = z.object({
  code: z.string(),
  details: z
    .object({ code: z.custom<ErrorCode>(isErrorCode), values: z.record(z.string(), z.union([z.string(), z.number()])) })
    .optional(),
});

function mapFirebaseCode(code: string, message: string): ErrorCode {
  if (!code.startsWith('functions/')) return ERROR_CODES_BY_FIREBASE_CODE[code] ?? 'internal';
  // The SDK reports a failed fetch as `functions/internal`, like a response with status 500. Only the HTTP status at
  // the end of its message distinguishes them.
  return ERROR_CODES_BY_FIREBASE_CODE[code] ?? (message.endsWith('[0]') ? 'unreachable' : 'server-error');
}

export function normalizeError(error: unknown): DomainError {
  if (error instanceof DomainError) return error;
  // Expo throws an AsyncRequireError when it cannot download lazily loaded code.
  if (error instanceof TimeoutError || (error instanceof Error && error.name === 'AsyncRequireError'))
    return new DomainError('unreachable', error.message);
  const { code = '', details } = firebaseErrorSchema.safeParse(error).data ?? {};
  return new DomainError(details?.code ?? mapFirebaseCode(code, String(error)), String(error), details?.values);
}

/** Whether the request failed because the app cannot use the server at present. */
export function isConnectionError(error: unknown): boolean {
  const { code } = normalizeError(error);
  return ['offline', 'unreachable', 'server-updating', 'client-outdated'].includes(code);
}

/** Whether the same request can succeed later: the failure was the connection's or the server's. */
export function isTransientError(error: unknown): boolean {
  const { code } = normalizeError(error);
  return isConnectionError(error) || ['server-error', 'request-in-progress'].includes(code);
}
