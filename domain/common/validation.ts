// ─── validation ──────────────────────────────────────────────────────────────
// Shared schema parts. A schema's error message is an ErrorCode, so forms and functions report the same text.

import * as z from './zod';
import { DomainError, isErrorCode, type ErrorCode } from './errors';

/** A document id that is safe as one path segment and as a map key. */
export const idSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,127}$/);

/** Single-line text: NFC-normalized, trimmed, with runs of whitespace collapsed. */
export function createLineSchema(minLength: number, maxLength: number, errorCode: ErrorCode): z.ZodString {
  return z
    .string()
    .overwrite((text) =>
      text
        .normalize('NFC')
        .replace(/[\s\u0085]+/g, ' ')
        .trim(),
    )
    .min(minLength, errorCode)
    .max(maxLength, errorCode);
}

/** Parses `input`, or throws a DomainError for the first issue. */
export function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const issueMessage = result.error.issues[0]?.message;
  throw new DomainError(isErrorCode(issueMessage) ? issueMessage : 'invalid-request', z.prettifyError(result.error));
}
