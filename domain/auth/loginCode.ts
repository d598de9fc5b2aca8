// ─── loginCode ───────────────────────────────────────────────────────────────
// The single-use code that signs in another device, and the text of its QR code.

import * as z from '../common/zod';
import { MINUTE_MS } from '../common/durations';
import { parseInput } from '../common/validation';

export const LOGIN_CODE_LIFETIME_MS = MINUTE_MS;

/** Not a URL that the app opens: a link could sign its recipient in to the sender's account. */
const QR_TEXT_PREFIX = 'halyard-login:';

/** 192 bits in Base64url. */
export const loginCodeSchema = z.string().regex(/^[\w-]{32}$/, 'login-code-unrecognized');

export function formatLoginQrText(code: string): string {
  return `${QR_TEXT_PREFIX}${code}`;
}

/** Returns the login code, or throws `login-code-unrecognized` for any other QR code. */
export function parseLoginQrText(text: string): string {
  return parseInput(loginCodeSchema, text.startsWith(QR_TEXT_PREFIX) ? text.slice(QR_TEXT_PREFIX.length) : '');
}
