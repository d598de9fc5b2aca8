// ─── clearMediaCache.web ─────────────────────────────────────────────────────
// A browser keeps media only in its HTTP cache, which a page cannot clear.

import { asyncNoop, noop } from 'es-toolkit';

export const clearDownloadedMedia = asyncNoop;
export const clearOutgoingMedia = noop;
