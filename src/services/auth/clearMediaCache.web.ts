// ─── clearMediaCache.web ─────────────────────────────────────────────────────
// A browser keeps media only in its HTTP cache, which a page cannot clear.

export { asyncNoop as clearDownloadedMedia, noop as clearOutgoingMedia } from 'es-toolkit';
