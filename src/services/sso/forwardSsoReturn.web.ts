// ─── forwardSsoReturn.web ────────────────────────────────────────────────────
// Runs in the sign-in popup: sends the return link to the tab that started the sign-in, and closes the popup.

import { delay } from 'es-toolkit';
import { SECOND_MS } from '@domain/common/durations';
import { SSO_RETURN_PATH } from '@domain/sso/ssoReturn';

/** If the browser refuses to close the window, the app starts in it after this time. */
const CLOSE_TIMEOUT_MS = 2 * SECOND_MS;

export function openReturnChannel(codeChallenge: string): BroadcastChannel {
  return new BroadcastChannel(`${SSO_RETURN_PATH}:${codeChallenge}`);
}

/** Must finish before the navigator mounts, which replaces the URL. */
export async function forwardSsoReturn(): Promise<void> {
  const { href, pathname, searchParams } = new URL(window.location.href);
  if (pathname !== `/${SSO_RETURN_PATH}`) return;
  openReturnChannel(searchParams.get('codeChallenge') ?? '').postMessage(href);
  window.close();
  await delay(CLOSE_TIMEOUT_MS);
}
