// ─── useRenewableUrl ─────────────────────────────────────────────────────────
// Holds one URL of an original while it is valid, and renews it when the view that reads it fails.

import { useEffect, useState } from 'react';
import { createUrlRenewer } from '@/services/media/playbackSource';
import { usePlaybackSource } from './usePlaybackSource';

interface UrlState {
  /** Undefined while loading and after a failure. */
  url?: string;
  error?: unknown;
  loadUrl?: () => Promise<string>;
}

interface RenewableUrl extends Pick<UrlState, 'url' | 'error'> {
  /** Replaces `url`, which is undefined meanwhile. */
  reportFailure: () => void;
  /** For a view that stays mounted: leaves `url` unchanged. Pass a rejection to `reportError`. */
  renewUrl: () => Promise<string>;
  reportError: (error: unknown) => void;
  retryLoad: () => void;
}

/** The component must be remounted when `attachmentId` changes. */
export function useRenewableUrl(attachmentId: string): RenewableUrl {
  const { cachedUrl, fetchUrl } = usePlaybackSource(attachmentId);
  const [renewUrl, setRenewUrl] = useState(() => createUrlRenewer(fetchUrl));
  const [{ url, error, loadUrl }, setState] = useState<UrlState>(
    cachedUrl === undefined ? { loadUrl: fetchUrl } : { url: cachedUrl },
  );
  useEffect(() => {
    loadUrl?.().then(
      (loadedUrl) => setState({ url: loadedUrl }),
      (cause: unknown) => setState({ error: cause }),
    );
  }, [loadUrl]);

  return {
    url,
    error,
    reportFailure: () => setState({ loadUrl: renewUrl }),
    renewUrl,
    reportError: (cause) => setState({ error: cause }),
    retryLoad: () => {
      setRenewUrl(() => createUrlRenewer(fetchUrl));
      setState({ loadUrl: fetchUrl });
    },
  };
}
