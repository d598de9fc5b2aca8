// ─── linkUrls ────────────────────────────────────────────────────────────────
// Which URLs a message may link to, and which of them belong to the app itself.

import { attempt } from 'es-toolkit';
import punycode from 'punycode.js';

/** Equal to `scheme` in app.json. */
export const APP_URL_SCHEME = 'halyard';

const OPENABLE_URL_PATTERN = new RegExp(`^(?:(?:https?|${APP_URL_SCHEME})://|mailto:)\\S`, 'i');
const ADDRESS_LABEL_PATTERN = /^(?:https?:\/\/|www\.)\S+$|^[^\s/@]+\.(?:com|org|net|io)(?:\/\S*)?$/i;

export function isOpenableUrl(url: string): boolean {
  return OPENABLE_URL_PATTERN.test(url);
}

/** Returns null unless `url`, resolved against `baseUrl`, is a valid http or https URL. */
export function parseWebUrl(url: string, baseUrl?: string): URL | null {
  const [, parsedUrl] = attempt(() => new URL(url, baseUrl));
  return parsedUrl && /^https?:$/.test(parsedUrl.protocol) ? parsedUrl : null;
}

/** In punycode, which exposes a look-alike host. A phone's `URL` leaves the host in Unicode. */
export function getSiteName(url: string): string | null {
  const hostname = parseWebUrl(url)?.hostname.normalize('NFKC').toLowerCase();
  return hostname === undefined ? null : punycode.toASCII(hostname).replace(/^www\./, '');
}

/** Returns the path and query of a link into the app that is served at `webUrl`, or null for any other link. */
export function getAppPath(url: string, webUrl: string): string | null {
  const prefixes = [`${APP_URL_SCHEME}://`, webUrl.replace(/\/?$/, '/').toLowerCase()];
  const prefix = prefixes.find((candidate) => `${url.toLowerCase()}/`.startsWith(candidate));
  return prefix === undefined ? null : `/${url.slice(prefix.length)}`;
}

/** Whether `label` parses as an address on another site than that of `url`. */
export function isMisleadingLabel(label: string, url: string): boolean {
  const address = label.trim();
  return (
    ADDRESS_LABEL_PATTERN.test(address) &&
    getSiteName(address.replace(/^(?:https?:\/\/)?/i, 'https://')) !== getSiteName(url)
  );
}
