// ─── authWindow.web ──────────────────────────────────────────────────────────
// The popup of a browser sign-in, and the hand-over of its result to the window that opened it.

import { DomainError } from '@domain/common/errors';
import { SSO_RETURN_PATH } from '@domain/sso/ssoReturn';
import type { AuthWindow } from '@/types/authWindow';

const WINDOW_NAME = 'halyard-sso';

/** Browsers allow a popup only right after a click, so it opens empty while the provider's URL is requested. */
export function reserveAuthWindow(): AuthWindow | null {
  const popup = window.open('', WINDOW_NAME, 'popup,width=500,height=650');
  if (!popup) throw new DomainError('sso-popup-blocked');
  return { name: WINDOW_NAME, isClosed: () => popup.closed, close: () => popup.close() };
}

/** Must finish before the navigator mounts, which replaces the URL. */
export async function forwardSsoReturn(): Promise<void> {
  if (window.location.pathname === `/${SSO_RETURN_PATH}`) (await import('expo-web-browser')).maybeCompleteAuthSession();
}
