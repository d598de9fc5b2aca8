// ─── normalizeError ──────────────────────────────────────────────────────────
// Converts whatever an SDK throws to a DomainError.

import { TimeoutError } from 'p-timeout';
import { z } from 'zod';
import { DomainError, isErrorCode, type ErrorCode } from '@domain/common/errors';

const ERROR_CODES_BY_FIREBASE_CODE: Record<string, ErrorCode> = {
  'auth/email-already-in-use': 'email-in-use',
  'auth/invalid-credential': 'credentials-invalid',
  'auth/invalid-email': 'email-invalid',
  'auth/network-request-failed': 'unreachable',
  'auth/too-many-requests': 'rate-limited',
  'auth/user-disabled': 'credentials-invalid',
  'auth/user-not-found': 'credentials-invalid',
  'auth/weak-password': 'password-length',
  'auth/wrong-password': 'credentials-invalid',
  'functions/deadline-exceeded': 'unreachable',
  // The Functions SDK reports a failed fetch as `internal`.
  'functions/internal': 'unreachable',
  'functions/unauthenticated': 'session-expired',
  'functions/unavailable': 'unreachable',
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

export function normalizeError(error: unknown): DomainError {
  if (error instanceof DomainError) return error;
  // Expo throws an AsyncRequireError when it cannot download lazily loaded code.
  if (error instanceof TimeoutError || (error instanceof Error && error.name === 'AsyncRequireError'))
    return new DomainError('unreachable', error.message);
  const { code = '', details } = firebaseErrorSchema.safeParse(error).data ?? {};
  return new DomainError(
    details?.code ?? ERROR_CODES_BY_FIREBASE_CODE[code] ?? 'internal',
    String(error),
    details?.values,
  );
}

export function isConnectionError(error: unknown): boolean {
  const { code } = normalizeError(error);
  return code === 'offline' || code === 'unreachable';
}
