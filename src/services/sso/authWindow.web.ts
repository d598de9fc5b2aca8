// ─── authWindow.web ──────────────────────────────────────────────────────────
// The popup of a browser sign-in. A provider's Cross-Origin-Opener-Policy disconnects it: `opener` is then null and
// `closed` is true. So the result arrives on a BroadcastChannel, and only the user can report a cancellation.

import { DomainError } from '@domain/common/errors';
import type { AuthWindow } from '@/types/authWindow';
import { openReturnChannel } from './forwardSsoReturn.web';

function openPopup(url: string): Window {
  const popup = window.open(url, '_blank', 'popup,width=500,height=650');
  if (!popup) throw new DomainError('sso-popup-blocked');
  return popup;
}

/** Browsers allow a popup only right after a click, so it opens empty while the provider's URL is requested. */
export function reserveAuthWindow(): AuthWindow {
  let popup = openPopup('');
  return {
    waitForReturnUrl: async ({ authorizationUrl, codeChallenge, confirmReopening }) => {
      if (popup.closed) return null;
      const channel = openReturnChannel(codeChallenge);
      const returnUrl = new Promise<string>((resolve) => {
        channel.onmessage = ({ data }: MessageEvent<string>) => resolve(data);
      });
      try {
        popup.location.replace(authorizationUrl);
        for (;;) {
          const result = await Promise.race([returnUrl, confirmReopening()]);
          if (result !== true) return result || null;
          popup.close();
          popup = openPopup(authorizationUrl);
        }
      } finally {
        channel.close();
      }
    },
    close: () => popup.close(),
  };
}
