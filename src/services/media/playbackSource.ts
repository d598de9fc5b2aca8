// ─── playbackSource ──────────────────────────────────────────────────────────
// Supplies a player's URL, and a new one after it has expired.

import { MINUTE_MS } from '@domain/common/durations';
import { DomainError } from '@domain/common/errors';
import type { MessageKey } from '@domain/messages/message';

/** Shorter than a signed URL's lifetime: a URL that fails sooner than this has not expired. */
const MIN_RENEWAL_INTERVAL_MS = 2 * MINUTE_MS;

/** The message whose deletion ends the playing or viewing of a file. */
export type AttachmentOwner = Omit<MessageKey, 'workspaceId'>;

export interface PlaybackSource {
  /** Available at once, but may have expired. */
  cachedUrl: string | undefined;
  /** Rejects unless the file server serves the URL. */
  fetchUrl: () => Promise<string>;
}

export function isRemoteUrl(url: string): boolean {
  return /^https?:/.test(url);
}

/**
 * Players do not report the HTTP status of a failure, so each one calls the returned function. It rejects
 * with `media-unreadable` when a renewed URL has failed too.
 */
export function createUrlRenewer(fetchUrl: PlaybackSource['fetchUrl']): () => Promise<string> {
  let lastRenewalTime = -Infinity;
  return async () => {
    if (Date.now() - lastRenewalTime < MIN_RENEWAL_INTERVAL_MS) throw new DomainError('media-unreadable');
    lastRenewalTime = Date.now();
    return fetchUrl();
  };
}
