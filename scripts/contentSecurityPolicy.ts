// ─── contentSecurityPolicy ──────────────────────────────────────────────────
// The web app's Content-Security-Policy. It is part of the page, so it applies on any host and in the offline cache.

import { createHash } from 'node:crypto';

const CHARSET_PATTERN = /<meta charset[^>]*>/i;
const INLINE_SCRIPT_PATTERN = /<script(?![^>]*\ssrc=)[^>]*>([^]*?)<\/script>/g;

export interface PolicySources {
  /** Matches the object store. */
  fileSource: string;
  /** Matches Firebase, Sentry, the object store and Janus. The functions name the last two at run time. */
  connectionSource: string;
}

/** Allows files from no other host, since the Firestore SDK requests an image from google.com when offline. */
export function getReleaseSources(bucketUrl: string | undefined): PolicySources {
  const url = bucketUrl?.trim();
  if (url && !(URL.canParse(url) && new URL(url).protocol === 'https:'))
    throw new Error(`S3_BUCKET_URL is "${url}", expected an https URL`);
  return { fileSource: url ? new URL(url).origin : '', connectionSource: 'https: wss:' };
}

export function addContentSecurityPolicy(page: string, { fileSource, connectionSource }: PolicySources): string {
  if (!CHARSET_PATTERN.test(page)) throw new Error('page has no <meta charset> to insert the policy after');
  const scriptHashes = [...page.matchAll(INLINE_SCRIPT_PATTERN)].map(
    ([, code = '']) => `'sha256-${createHash('sha256').update(code).digest('base64')}'`,
  );
  const policy = [
    "default-src 'self'",
    // The QR decoder, the AAC encoder and the PDF renderer's image decoders are WebAssembly.
    ["script-src 'self' 'wasm-unsafe-eval'", ...scriptHashes].join(' '),
    // The AAC encoder starts its worker from a blob.
    "worker-src 'self' blob:",
    // react-native-web and the theme insert style elements.
    "style-src 'self' 'unsafe-inline'",
    "font-src 'self' data:",
    `img-src 'self' blob: data: ${fileSource}`,
    `media-src 'self' blob: data: ${fileSource}`,
    // A download navigates a hidden frame.
    `frame-src blob: ${fileSource}`,
    `connect-src 'self' blob: data: ${connectionSource}`,
    "object-src 'none'",
    "base-uri 'none'",
    "form-action 'none'",
  ].join('; ');
  return page.replace(
    CHARSET_PATTERN,
    (tag) => `${tag}<meta http-equiv="Content-Security-Policy" content="${policy}">`,
  );
}
